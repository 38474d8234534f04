import { seedAccounts } from './accounts.js';
import { seedClassroom } from './classroom.js';
import { seedFamily } from './family.js';

/** A seed takes the server's context, is idempotent, and returns a line to print for each login. */
const SEEDS = [seedAccounts, seedFamily, seedClassroom];

export async function seedTestLogins(context) {
  const logins = [];
  for (const seed of SEEDS) logins.push(...(await seed(context)));
  return logins;
}
