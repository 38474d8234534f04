import { randomUUID } from 'node:crypto';
import { createPinVerifier, verifyPin } from '@sureline/core/family';
import { queryRow } from '../../database/pool.js';
import { createFieldError } from '../../http/errors.js';
import { verifyPassword } from '../accounts/credentials.js';

export function findPinVerifier(database, userId) {
  return queryRow(database, 'SELECT salt, hash FROM family_pins WHERE user_id = $1', [userId]);
}

/** Stores `pin` and returns its verifier. Replacing a PIN requires the account's `password`. */
export async function setPin(pool, user, { pin, password, ipAddress }) {
  const hasPassword = password !== undefined;
  if (hasPassword) await verifyPassword(pool, { email: user.email, password, ipAddress });
  const { salt, hash } = createPinVerifier(pin, randomUUID());
  const verifier = await queryRow(
    pool,
    `INSERT INTO family_pins (user_id, salt, hash) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET salt = $2, hash = $3 WHERE $4 RETURNING salt, hash`,
    [user.id, salt, hash, hasPassword],
  );
  if (verifier) return verifier;

  // A device repeats its first PIN when the response was lost.
  const storedVerifier = await findPinVerifier(pool, user.id);
  if (verifyPin(pin, storedVerifier)) return storedVerifier;
  const message = 'You already have a PIN. Enter your password to change it.';
  throw createFieldError(400, 'password_required', 'password', message);
}
