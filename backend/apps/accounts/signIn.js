import { transaction } from '../../database/pool.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { verifyCode, verifyPassword } from './credentials.js';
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
  return transaction(pool, async (client) => {
    const userId = await insertUser(client, { kind: 'guest', displayName: 'Guest', skillLevel });
    return createSession(client, userId);
  });
}

export async function signInWithPassword(context, { email, password }, caller) {
  const { ipAddress } = caller;
  const account = await verifyPassword(context.pool, { email, password, ipAddress });
  return completeSignIn(context, account.id, caller);
}

export async function signInWithCode(context, { email, code }, caller) {
  const { ipAddress } = caller;
  const account = await verifyCode(context.pool, { email, code, purpose: 'signin', ipAddress });
  // Anyone can register an unconfirmed address. Its real owner must not inherit that person's
  // password and tokens.
  if (!account.emailConfirmed) await replaceCredentials(context.pool, account.id, null);
  return completeSignIn(context, account.id, caller);
}

export async function resetPassword(context, { email, code, password }, caller) {
  const { pool } = context;
  const { ipAddress } = caller;
  const account = await verifyCode(pool, { email, code, purpose: 'reset', ipAddress });
  await replaceCredentials(pool, account.id, await hashSecret(password));
  await createRateLimit(pool, LIMITS.passwordFailures).reset(email);
  return completeSignIn(context, account.id, caller);
}

function replaceCredentials(pool, userId, passwordHash) {
  return transaction(pool, async (client) => {
    await updateUser(client, userId, { passwordHash, emailConfirmed: true });
    await revokeUserTokens(client, userId);
  });
}

/** Creates the session, after merging the caller into the account if the caller is a guest. */
function completeSignIn({ pool, domains }, userId, { session }) {
  return transaction(pool, async (client) => {
    const isGuest = session !== null && (await lockGuest(client, session.user.id));
    if (!isGuest) return createSession(client, userId);

    const guestId = session.user.id;
    for (const domain of domains) await domain.mergeGuest?.(client, { guestId, userId });
    await deleteUser(client, guestId);
    return { ...(await createSession(client, userId)), mergedGuestId: guestId };
  });
}
