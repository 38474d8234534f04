import { runTransaction } from '../../database/pool.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { assertMailEnabled, mailCode } from './codeMail.js';
import { verifyPassword } from './credentials.js';
import { hashSecret } from './secrets.js';
import { createSession } from './signIn.js';
import { renewToken } from './tokens.js';
import { findUserProfile, insertUser, lockGuest, updateUser } from './users.js';

const DEFAULT_DISPLAY_NAME = 'Artist';

/** Creates an account. A calling guest is upgraded in place, keeping its id, token and data. */
export async function registerAccount(context, { password, ...profile }, { session, ipAddress }) {
  const { pool } = context;
  const { email } = profile;
  assertMailEnabled(context);

  // An upgraded guest repeats the request when the first response was lost.
  if (session?.user.email === email) {
    await verifyPassword(pool, { email, password, ipAddress });
    return resumeSession(pool, session);
  }

  const result = await saveAccount(pool, session, {
    ...profile,
    kind: 'adult',
    displayName: profile.displayName ?? DEFAULT_DISPLAY_NAME,
    passwordHash: await hashSecret(password),
  });
  // The account is usable without the mail, and the user can ask for another code.
  await mailCode(context, { email, purpose: 'confirm', ipAddress }).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
  });
  return result;
}

async function saveAccount(pool, session, fields) {
  try {
    return await runTransaction(pool, async (client) => {
      const isGuest = session !== null && (await lockGuest(client, session.user.id));
      if (!isGuest) return createSession(client, await insertUser(client, fields));
      await updateUser(client, session.user.id, fields);
      await renewToken(client, session.tokenId);
      return resumeSession(client, session);
    });
  } catch (error) {
    if (error.constraint !== 'users_email_key') throw error;
    const message = 'That address already has an account. Sign in instead.';
    throw createFieldError(409, 'email_taken', 'email', message);
  }
}

async function resumeSession(database, { token, user }) {
  return { token, user: await findUserProfile(database, user.id) };
}
