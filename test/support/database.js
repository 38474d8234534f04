import { hash, randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import pWaitFor from 'p-wait-for';
import { syncLibrary } from '../../backend/apps/courses/syncLibrary.js';
import { CONTENT_DIRECTORY } from '../../backend/apps/library/index.js';
import { MIGRATIONS_DIRECTORY, migrateDatabase } from '../../backend/database/migrate.js';
import { createPool } from '../../backend/database/pool.js';
import { createLogger } from '../../backend/logger.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
  withAdminClient,
} from '../../dev/server/databases.js';

const BLOCKED_QUERY_TIMEOUT_MS = 30_000;

const getShortHash = (text) => hash('sha256', text).slice(0, 10);

function hashMigrations() {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY).sort();
  const sources = fileNames.map((name) => readFileSync(path.join(MIGRATIONS_DIRECTORY, name)));
  return getShortHash([...fileNames, ...sources].join('\n'));
}

/** Creates or updates the template named `prefix` + migrations hash, and returns that name. */
async function prepareTemplate(adminClient, prefix, hasLibrary) {
  const templateName = prefix + hashMigrations();
  for (const name of await listDatabaseNames(adminClient)) {
    if (name.startsWith(prefix) && name !== templateName) await dropDatabase(adminClient, name);
  }
  await createDatabaseIfMissing(adminClient, templateName);

  const logger = createLogger({ logLevel: 'error' });
  const pool = createPool(
    { databaseUrl: getDatabaseUrl(templateName), databasePoolSize: 1 },
    logger,
  );
  try {
    await migrateDatabase({ pool, logger });
    if (hasLibrary) await syncLibrary(pool, CONTENT_DIRECTORY);
  } finally {
    await pool.end();
  }
  return templateName;
}

/**
 * Creates a migrated database, with the lessons of content/ if `hasLibrary`. It is cloned from a
 * template that each checkout keeps between runs. Returns `{url, drop}`.
 */
export async function createTestDatabase({ hasLibrary = false } = {}) {
  const name = `sureline_test_${getShortHash(randomUUID())}`;
  const templateKind = hasLibrary ? 'library' : 'empty';
  const prefix = `sureline_template_${getShortHash(MIGRATIONS_DIRECTORY)}_${templateKind}_`;
  await withAdminClient(async (client) => {
    // A template cannot be cloned while it has connections. The lock ends with this session.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [prefix]);
    await createDatabaseIfMissing(client, name, await prepareTemplate(client, prefix, hasLibrary));
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => withAdminClient((client) => dropDatabase(client, name)),
  };
}

/** Resolves once another connection waits for a lock that `client` holds. */
export function waitForBlockedQuery(client) {
  const query = 'SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  return pWaitFor(async () => (await client.query(query)).rowCount > 0, {
    timeout: BLOCKED_QUERY_TIMEOUT_MS,
  });
}
