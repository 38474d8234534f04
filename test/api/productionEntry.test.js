import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { execaNode } from 'execa';
import pWaitFor from 'p-wait-for';
import pg from 'pg';
import { getOutcome } from '../support/api.js';
import { writeCourse } from '../support/content.js';
import { createTestDatabase, waitForBlockedQuery } from '../support/database.js';
import { buildProgress } from '../support/records.js';
import { spawnServer } from '../support/spawnServer.js';

const OPERATOR_ENTRY = new URL('../../backend/commands/index.js', import.meta.url);

const contentDirectory = await mkdtemp(path.join(tmpdir(), 'sureline-content-'));
await writeCourse(contentDirectory, { id: 'free', isFree: true, lessons: ['free-1'] });
await writeCourse(contentDirectory, { id: 'draft', publishedAt: null, lessons: ['draft-1'] });

const database = await createTestDatabase();
const client = new pg.Client(database.url);
await client.connect();
await client.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');

const environment = {
  DATABASE_URL: database.url,
  CONTENT_DIRECTORY: contentDirectory,
  SMTP_URL: '',
};
const servers = await Promise.all([spawnServer(environment), spawnServer(environment)]);
const [{ request, logMessages }, secondServer] = servers;
const { body: guest } = await request('post', '/auth/signin', { body: { guest: true } });

after(async () => {
  await Promise.all([client.end(), ...servers.map((server) => server.stop())]);
  await Promise.all([database.drop(), rm(contentDirectory, { recursive: true })]);
});

const runOperator = (...args) =>
  execaNode(OPERATOR_ENTRY, args, { env: environment, reject: false });

test('two processes started together on an empty database both serve the lessons', async () => {
  for (const server of servers) {
    assert.equal((await server.request('get', '/lessons/free-1', guest)).status, 200);
  }
});

test('without SMTP the server says so and offers guests only', async () => {
  const credentials = { email: 'ada@sureline.test', password: 'a long password' };
  assert.match(logMessages.join(), /SMTP_URL is not set/);
  assert.deepEqual((await request('get', '/auth/options')).body, { mailEnabled: false });
  assert.deepEqual(getOutcome(await request('post', '/auth/register', { body: credentials })), [
    403,
    'mail_disabled',
  ]);
});

test('it has no dev store, receipt verifier or test login', async () => {
  const response = await request('post', '/billing/receipts', {
    token: guest.token,
    body: { receipt: 'any' },
  });
  assert.deepEqual(getOutcome(response), [403, 'billing_disabled']);
  assert.equal((await request('get', '/dev-store/plans')).status, 404);
  assert.deepEqual((await client.query('SELECT id FROM users')).rows, [{ id: guest.user.id }]);
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  await client.query('BEGIN; LOCK lesson_progress');
  const response = secondServer.request('put', '/progress', {
    token: guest.token,
    body: buildProgress('free-1'),
  });
  await waitForBlockedQuery(client);

  const stopped = secondServer.stop();
  await pWaitFor(() => secondServer.logMessages.includes('Shutting down'));
  await client.query('COMMIT');

  assert.equal((await response).status, 200);
  assert.equal((await stopped).exitCode, 0);
});

describe('operator commands', () => {
  test('grant-premium takes effect on the running server', async () => {
    await runOperator('grant-premium', guest.user.id, '--plan', 'weekly');
    assert.equal((await request('get', '/billing/entitlement', guest)).body.plan, 'weekly');
  });

  test('queue-course prints the date that it stored', async () => {
    const { stdout } = await runOperator('queue-course', 'draft');
    const { rows } = await client.query(
      `SELECT published_at::text FROM courses WHERE id = 'draft'`,
    );
    assert.equal(stdout, `Course "draft" will be published on ${rows[0].published_at}.`);
  });

  test('import-content stores valid courses and exits with 1 for an invalid one', async () => {
    await writeCourse(contentDirectory, { id: 'new', isFree: true, lessons: ['new-1'] });
    await writeFile(path.join(contentDirectory, 'free/free-1.svg'), '<unfinished');
    const { exitCode, stderr } = await runOperator('import-content');
    assert.equal(exitCode, 1);
    assert.match(stderr, /free-1\.svg/);
    assert.equal((await request('get', '/lessons/new-1', guest)).status, 200);
  });
});
