import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryRows } from '../../backend/database/pool.js';
import { startServerWithCourses } from '../support/content.js';
import { createPopulatedAccount, dumpRows, listTableNames, saveSampleWork } from './accountData.js';

const TABLES_WITHOUT_USER_DATA = [
  'courses',
  'daily_assignments',
  'lessons',
  'library_revision',
  'migrations',
  'rate_limits',
  'socket_io_attachments',
];
const USER_COLUMN_PATTERN =
  /(user|owner|author|host|child|pupil|teacher|parent|participant|reporter)_ids?$/;

const server = await startServerWithCourses();
after(() => server.close());

const foreignKeys = await queryRows(
  server.pool,
  `SELECT conrelid::regclass::text AS "table", attname AS "column",
     confrelid::regclass::text AS "referencedTable", confdeltype IN ('c', 'n') AS "clearsOnDelete"
   FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
   WHERE contype = 'f'`,
);

function listUserTables() {
  // Iterating a Set also visits the members added along the way.
  const tables = new Set(['users']);
  for (const name of tables) {
    for (const key of foreignKeys) if (key.referencedTable === name) tables.add(key.table);
  }
  return [...tables];
}

test('every table references users, directly or not, or is listed as holding no user data', async () => {
  const knownTables = [...listUserTables(), ...TABLES_WITHOUT_USER_DATA];
  const tableNames = await listTableNames(server.pool);
  assert.deepEqual(
    tableNames.filter((name) => !knownTables.includes(name)),
    [],
  );
});

test('every foreign key to user data cascades or is set to null on delete', () => {
  const userKeys = foreignKeys.filter((key) => listUserTables().includes(key.referencedTable));
  assert.ok(userKeys.length > 0);
  assert.deepEqual(
    userKeys.filter((key) => !key.clearsOnDelete),
    [],
  );
});

test('every column that names a user is a foreign key', async () => {
  const columns = await queryRows(
    server.pool,
    `SELECT table_name || '.' || column_name AS name FROM information_schema.columns
     WHERE table_schema = 'public'`,
  );
  const keyNames = foreignKeys.map(({ table, column }) => `${table}.${column}`);
  const userColumns = columns.filter(({ name }) => USER_COLUMN_PATTERN.test(name));
  assert.ok(userColumns.length > 0);
  assert.deepEqual(
    userColumns.filter(({ name }) => !keyNames.includes(name)),
    [],
  );
});

test('deleting an account restores every table to its state before the account existed', async () => {
  const dumpDataRows = async () =>
    (await dumpRows(server.pool)).filter((row) => listUserTables().includes(row.split(' ')[0]));
  await createPopulatedAccount(server);
  const expectedRows = await dumpDataRows();
  const { adult } = await createPopulatedAccount(server);

  await server.request('delete', '/me', adult);

  assert.deepEqual(await dumpDataRows(), expectedRows);
});

test('no row of any table mentions a deleted account or its child', async () => {
  const { adult, child } = await createPopulatedAccount(server);
  const identifiers = [adult.user.id, adult.email, child.user.id];
  await server.request('post', '/auth/signin', { body: { email: adult.email, password: 'wrong' } });

  await server.request('delete', '/me', adult);

  const rows = await dumpRows(server.pool);
  assert.deepEqual(
    rows.filter((row) => identifiers.some((identifier) => row.includes(identifier))),
    [],
  );
});

test('a guest who signs in brings their rows of every table', async () => {
  async function listOwnedTables({ user }) {
    const rows = (await dumpRows(server.pool)).filter((row) => row.includes(user.id));
    return new Set(rows.map((row) => row.split(' ')[0]));
  }
  const adult = await server.createAdult();
  const guest = await server.createGuest();
  await saveSampleWork(server, guest);
  const expectedTables = await listOwnedTables(guest);

  const { email, password } = adult;
  await server.request('post', '/auth/signin', { token: guest.token, body: { email, password } });

  assert.deepEqual(await listOwnedTables(adult), expectedTables);
});
