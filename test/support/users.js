import { randomUUID } from 'node:crypto';
import { hashSecret } from '../../backend/apps/accounts/secrets.js';
import { createSession } from '../../backend/apps/accounts/signIn.js';
import { insertUser } from '../../backend/apps/accounts/users.js';
import { grantPremium } from '../../backend/apps/billing/queries.js';
import { TEST_GRANT, TEST_PASSWORD } from '../../dev/server/seeds/accounts.js';

/**
 * Returns factories that insert signed-in users directly, without using up a rate limit. Each
 * accepts the fields of insertUser and resolves to `{token, user}`.
 */
export function createUserHelpers(pool) {
  const createUser = async (fields) => createSession(pool, await insertUser(pool, fields));

  return {
    createGuest: (fields) => createUser({ kind: 'guest', displayName: 'Guest', ...fields }),

    /** The result also has `email` and `password`. */
    async createAdult({
      email = `${randomUUID()}@sureline.test`,
      password = TEST_PASSWORD,
      ...fields
    } = {}) {
      const session = await createUser({
        kind: 'adult',
        displayName: 'Adult',
        email,
        emailConfirmed: true,
        passwordHash: await hashSecret(password),
        ...fields,
      });
      return { ...session, email, password };
    },

    createChild: (ownerId, fields) =>
      createUser({ kind: 'child', displayName: 'Child', ownerId, ...fields }),

    /** A past `grant.expiresAt` ends an earlier grant. */
    grantPremium: (userId, grant) => grantPremium(pool, userId, { ...TEST_GRANT, ...grant }),
  };
}
