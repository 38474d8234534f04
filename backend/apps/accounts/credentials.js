import { queryRow } from '../../database/pool.js';
import { createFieldError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { redeemCode } from './codes.js';
import { LIMITS } from './limits.js';
import { verifySecret } from './secrets.js';
import { findAccountByEmail } from './users.js';

function createPasswordError() {
  const message = 'That e-mail address and password don’t match.';
  return createFieldError(400, 'invalid_credentials', 'password', message);
}

/** Returns the account of `email` if `password` matches; otherwise throws a 400 or a 429. */
export async function verifyPassword(pool, { email, password, ipAddress }) {
  const account = await verifyWithRateLimit(pool, {
    email,
    ipAddress,
    failureLimit: LIMITS.passwordFailures,
    isValid: (candidate) => verifySecret(candidate?.passwordHash, password),
  });
  if (account) return account;
  throw createPasswordError();
}

/**
 * Throws if the password of `account` has changed since it was verified. The lock makes a later
 * change wait for the transaction, so that it revokes the token issued there.
 */
export async function lockPassword(client, { id, passwordHash }) {
  const query = 'SELECT 1 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE';
  if (!(await queryRow(client, query, [id, passwordHash]))) throw createPasswordError();
}

/** Redeems `code` and returns the account of `email`; otherwise throws a 400 or a 429. */
export async function verifyCode(pool, { email, code, purpose, ipAddress }) {
  const account = await verifyWithRateLimit(pool, {
    email,
    ipAddress,
    failureLimit: LIMITS.codeFailures,
    isValid: (candidate) => redeemCode(pool, { userId: candidate?.id, purpose, code }),
  });
  if (account) return account;
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  throw createFieldError(400, 'invalid_code', 'code', message);
}

/** Counts the attempt first and refunds it on success, so that parallel guesses are all counted. */
async function verifyWithRateLimit(pool, { email, ipAddress, failureLimit, isValid }) {
  const ipLimit = createRateLimit(pool, LIMITS.failuresPerIp);
  const emailLimit = createRateLimit(pool, failureLimit);
  await ipLimit.consume(ipAddress);
  await emailLimit.consume(email);
  const account = await findAccountByEmail(pool, email);
  if (!(await isValid(account))) return null;
  await Promise.all([ipLimit.refund(ipAddress), emailLimit.reset(email)]);
  return account;
}
