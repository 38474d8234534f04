import { runTransaction } from '../../database/pool.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { lockPassword, verifyCode, verifyPassword } from './credentials.js';
import { LIMITS } from './limits.js';
import { hashSecret } from './secrets.js';
import { issueToken, revokeUserTokens } from './tokens.js';
import { deleteUser, findUserProfile, insertUser, lockGuest, updateUser } from './users.js';

// In this module `caller` is `{session, ipAddress}`. `session` is null without a valid token.

/** Returns the `{token, user}` response of a sign-in. `tokenOptions` are those of issueToken. */
export async function createSession(database, userId, tokenOptions) {
  const token = await issueToken(database, userId, tokenOptions);
  return { token, user: await findUserProfile(database, userId) };
}

export function signInAsGuest({ pool }, { skillLevel }) {
  return runTransaction(pool, async (client) => {
    const userId = await insertUser(client, { kind: 'guest', displayName: 'Guest', skillLevel });
    return createSession(client, userId);
  });
}

export async function signInWithPassword({ pool, domains }, { email, password }, caller) {
  const { ipAddress, session } = caller;
  const account = await verifyPassword(pool, { email, password, ipAddress });
  return runTransaction(pool, async (client) => {
    await lockPassword(client, account);
    return completeSignIn(client, account.id, { domains, session });
  });
}

export async function signInWithCode({ pool, domains }, { email, code }, caller) {
  const { ipAddress, session } = caller;
  const account = await verifyCode(pool, { email, code, purpose: 'signin', ipAddress });
  return runTransaction(pool, async (client) => {
    // Anyone can register an unconfirmed address. Its real owner must not inherit that person's
    // password and tokens.
    if (!account.emailConfirmed) await replaceCredentials(client, account.id, null);
    return completeSignIn(client, account.id, { domains, session });
  });
}

export async function resetPassword({ pool, domains }, { email, code, password }, caller) {
  const { ipAddress, session } = caller;
  const account = await verifyCode(pool, { email, code, purpose: 'reset', ipAddress });
  await createRateLimit(pool, LIMITS.passwordFailures).reset(email);
  const passwordHash = await hashSecret(password);
  return runTransaction(pool, async (client) => {
    await replaceCredentials(client, account.id, passwordHash);
    return completeSignIn(client, account.id, { domains, session });
  });
}

async function replaceCredentials(client, userId, passwordHash) {
  await updateUser(client, userId, { passwordHash, emailConfirmed: true });
  await revokeUserTokens(client, userId);
}

/** Creates a session for `userId`. If the caller's `session` is a guest's, merges that guest first. */
async function completeSignIn(client, userId, { domains, session }) {
  const isGuest = session !== null && (await lockGuest(client, session.user.id));
  if (!isGuest) return createSession(client, userId);

  const guestId = session.user.id;
  for (const domain of domains) await domain.mergeGuest?.(client, { guestId, userId });
  await deleteUser(client, guestId);
  return { ...(await createSession(client, userId)), mergedGuestId: guestId };
}
