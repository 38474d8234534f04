import { userInfo } from 'node:os';
import pg from 'pg';

function getServerUrl() {
  const { DATABASE_URL, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  return `postgres://${encodeURIComponent(PGUSER || userInfo().username)}@127.0.0.1:5432`;
}

/** Returns the URL of `databaseName` on the server that DATABASE_URL names (default: local). */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function connectAdminClient() {
  try {
    const connectionString = getDatabaseUrl('postgres');
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(
      `Cannot reach PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL ` +
        'to postgres://user:password@host:5432 with a user who may create databases.',
      { cause },
    );
  }
}

/** Runs `callback(client)` on a connection to the server's maintenance database. */
export async function withAdminClient(callback) {
  const client = await connectAdminClient();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(adminClient) {
  const { rows } = await adminClient.query('SELECT datname FROM pg_database');
  return rows.map(({ datname }) => datname);
}

export async function createDatabaseIfMissing(adminClient, name, templateName = 'template0') {
  if ((await listDatabaseNames(adminClient)).includes(name)) return;
  await adminClient.query(
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(adminClient, name) {
  await adminClient.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
