import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@sureline/core/accounts';
import { queryRow } from '../../database/pool.js';
import { hashSecret, verifySecret } from './secrets.js';

export const MAX_CODE_ATTEMPTS = 5;

/** Returns a new code, which replaces the user's previous code for `purpose`. */
export async function issueCode(database, userId, purpose) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database.query(
    `INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (user_id, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [userId, purpose, await hashSecret(code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/**
 * Returns whether `code` is valid, and deletes it if so. Takes the pool, because a transaction's
 * rollback would undo the count of a failed attempt.
 */
export async function redeemCode(pool, { userId, purpose, code }) {
  const stored = await queryRow(
    pool,
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND purpose = $2 AND attempt_count < $3 AND expires_at > now()
     RETURNING code_hash AS "codeHash"`,
    [userId, purpose, MAX_CODE_ATTEMPTS],
  );
  if (!(await verifySecret(stored?.codeHash, code))) return false;
  const { rowCount } = await pool.query(
    'DELETE FROM email_codes WHERE user_id = $1 AND code_hash = $2',
    [userId, stored.codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredCodes(database) {
  await database.query('DELETE FROM email_codes WHERE expires_at <= now()');
}
