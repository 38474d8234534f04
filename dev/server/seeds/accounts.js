import { hashSecret } from '../../../backend/apps/accounts/secrets.js';
import { findAccountByEmail, insertUser } from '../../../backend/apps/accounts/users.js';
import { grantPremium } from '../../../backend/apps/billing/queries.js';

export const TEST_PASSWORD = 'steady-hands';
export const TEST_GRANT = { plan: 'yearly', expiresAt: '2100-01-01T00:00:00Z' };

/** Creates a confirmed account with TEST_PASSWORD unless `email` has one. Returns its user id. */
export async function seedAccount(pool, { email, displayName, isPremium = false }) {
  const account = await findAccountByEmail(pool, email);
  if (account) return account.id;
  const passwordHash = await hashSecret(TEST_PASSWORD);
  const userId = await insertUser(pool, {
    kind: 'adult',
    email,
    emailConfirmed: true,
    displayName,
    passwordHash,
  });
  if (isPremium) await grantPremium(pool, userId, TEST_GRANT);
  return userId;
}

export async function seedAccounts({ pool }) {
  const accounts = [
    { email: 'free@sureline.test', displayName: 'Free Tester' },
    { email: 'premium@sureline.test', displayName: 'Premium Tester', isPremium: true },
  ];
  for (const account of accounts) await seedAccount(pool, account);
  return accounts.map(({ email }) => `${email} / ${TEST_PASSWORD}`);
}
