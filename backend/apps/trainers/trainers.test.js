import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addResultToHistory, RECENT_RESULT_COUNT } from '@sureline/core/trainers';
import { getOutcome } from '../../../test/support/api.js';
import { startTestServer } from '../../../test/support/server.js';
import { createTrainerResult } from '../../../test/support/trainers/results.js';

const server = await startTestServer();
after(() => server.close());

const postResult = ({ token }, body) =>
  server.request('post', '/trainers/results', { token, body });
const getHistory = async (session) =>
  (await server.request('get', '/trainers/history', session)).body;
const requestHistoryOf = ({ user }, viewer) =>
  server.request('get', `/trainers/history?userId=${user.id}`, viewer);

test('the stored history equals what addResultToHistory computes on a device', async () => {
  const guest = await server.createGuest();
  // Results arrive newest first, and the oldest holds the personal best.
  const results = Array.from({ length: RECENT_RESULT_COUNT + 5 }, (_item, index) =>
    createTrainerResult({
      trainerId: index < 2 ? 'mirror' : 'dotToDot',
      finishedAt: new Date(Date.UTC(2025, 0, 31 - index)).toISOString(),
      points: 100 + index,
      difficulty: 1.06,
      attempts: [{ score: 70, direction: 5, mistakeId: 'arcing' }, { score: 95 }],
    }),
  );
  for (const result of results) await postResult(guest, result);
  assert.deepEqual(await getHistory(guest), results.reduce(addResultToHistory, {}));
});

test('a result sent several times at once is stored once', async () => {
  const guest = await server.createGuest();
  const result = createTrainerResult();
  const responses = await Promise.all([1, 2, 3].map(() => postResult(guest, result)));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [204, 204, 204],
  );
  assert.equal((await getHistory(guest)).circles.roundCount, 1);
});

test('a result from a clock set in the future does not stay the latest', async () => {
  const guest = await server.createGuest();
  await postResult(guest, createTrainerResult({ finishedAt: '2999-01-01T00:00:00Z' }));
  const [stored] = (await getHistory(guest)).circles.results;
  assert.ok(Date.parse(stored.finishedAt) <= Date.now());
});

test('an invalid result is refused and not stored', async () => {
  const guest = await server.createGuest();
  const invalidFields = [
    { id: 'round-1' },
    { trainerId: 'juggling' },
    { score: 101 },
    { points: 1e9 },
    { difficulty: 7 },
    { attempts: [] },
    { attempts: [{ score: 80, direction: 8 }] },
    { attempts: [{ score: 80, mistakeId: '\0' }] },
  ];
  for (const fields of invalidFields) {
    const response = await postResult(guest, createTrainerResult(fields));
    assert.equal(response.status, 400, JSON.stringify(fields));
  }
  assert.deepEqual(await getHistory(guest), {});
});

test("a child's adult reads the results that the child saved", async () => {
  const parent = await server.createAdult();
  const child = await server.createChild(parent.user.id);
  const result = createTrainerResult();
  await postResult(child, result);
  assert.deepEqual((await requestHistoryOf(child, parent)).body.circles.results, [result]);
});

test("an unrelated adult cannot read a child's results", async () => {
  const [parent, stranger] = [await server.createAdult(), await server.createAdult()];
  const child = await server.createChild(parent.user.id);
  assert.deepEqual(getOutcome(await requestHistoryOf(child, stranger)), [404, 'not_found']);
});

test("a guest's results join the account that the guest signs in to, without duplicates", async () => {
  const [guest, adult] = [await server.createGuest(), await server.createAdult()];
  const sharedResult = createTrainerResult();
  await postResult(adult, sharedResult);
  await postResult(guest, sharedResult);
  await postResult(guest, createTrainerResult());

  const body = { email: adult.email, password: adult.password };
  await server.request('post', '/auth/signin', { token: guest.token, body });
  assert.equal((await getHistory(adult)).circles.roundCount, 2);
});
