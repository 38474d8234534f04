import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase({ pool, logger }) {
  const client = await pool.connect().catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${reason}`, { cause });
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
