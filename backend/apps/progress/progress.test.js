import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PROGRESS_STATUSES, mergeProgress } from '@sureline/core/progress';
import { addLocalDays } from '@sureline/core/streak';
import fc from 'fast-check';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { buildAttempt, buildProgress } from '../../../test/support/records.js';
import { queryRows } from '../../database/pool.js';
import { getUtcDate } from '../../utcDate.js';

const server = await startServerWithCourses();
after(() => server.close());

const today = getUtcDate();
const putProgress = ({ token }, fields) =>
  server.request('put', '/progress', { token, body: buildProgress('free-1', fields) });
const getUser = async (session) => (await server.request('get', `/me?date=${today}`, session)).body;

test('concurrent updates store what mergeProgress computes on a device', async () => {
  const update = fc.record({
    status: fc.constantFrom(...PROGRESS_STATUSES),
    bestScore: fc.nat(100),
    stars: fc.nat(3),
    stepIndex: fc.nat(10),
    updatedAt: fc.nat().map((time) => new Date(time).toISOString()),
  });
  const property = fc.asyncProperty(
    fc.array(update, { minLength: 2, maxLength: 5 }),
    async (updates) => {
      const guest = await server.createGuest();
      await Promise.all(updates.map((fields) => putProgress(guest, fields)));
      const expected = updates
        .map((fields) => buildProgress('free-1', fields))
        .reduce(mergeProgress);
      assert.deepEqual((await server.request('get', '/progress', guest)).body, [expected]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('a repeated attempt is stored once', async () => {
  const guest = await server.createGuest();
  const attempt = buildAttempt();
  await Promise.all([putProgress(guest, { attempt }), putProgress(guest, { attempt })]);
  const query = 'SELECT faults FROM lesson_attempts WHERE user_id = $1';
  assert.deepEqual(await queryRows(server.pool, query, [guest.user.id]), [
    { faults: attempt.faults },
  ]);
});

test('work on a locked lesson is accepted', async () => {
  const guest = await server.createGuest();
  assert.equal((await server.request('get', '/lessons/kids-1', guest)).status, 403);
  assert.equal((await putProgress(guest, { lessonId: 'kids-1' })).status, 200);
});

test('an unknown lesson gets 404', async () => {
  const response = await putProgress(await server.createGuest(), { lessonId: 'unknown' });
  assert.deepEqual(getOutcome(response), [404, 'not_found']);
});

test('late and repeated dailies add up to the same streak', async () => {
  const guest = await server.createGuest();
  for (const offset of [0, -2, 0, -1, -5])
    await putProgress(guest, { dailyDate: addLocalDays(today, offset) });
  const { streakDays, lastDailyDate } = await getUser(guest);
  assert.deepEqual({ streakDays, lastDailyDate }, { streakDays: 3, lastDailyDate: today });
});

test('an unfinished daily does not count', async () => {
  const guest = await server.createGuest();
  await putProgress(guest, { status: 'in_progress', dailyDate: today });
  assert.deepEqual((await getUser(guest)).dailyDates, []);
});

test('a device clock far ahead saves the work without a future date', async () => {
  const guest = await server.createGuest();
  const { body } = await putProgress(guest, {
    dailyDate: '2999-01-01',
    updatedAt: '2999-01-01T00:00:00Z',
  });
  assert.equal(body.status, 'completed');
  assert.ok(body.updatedAt < '2999');
  assert.deepEqual((await getUser(guest)).dailyDates, []);
});

test('out-of-range values get 400', async () => {
  const guest = await server.createGuest();
  for (const fields of [
    { bestScore: 101 },
    { stars: 4 },
    { stepIndex: 2 ** 40 },
    { dailyDate: '2027-02-30' },
    { dailyDate: '0000-01-01' },
    { updatedAt: '0000-01-01T00:00:00Z' },
    { updatedAt: '9999-12-31T23:59:59-23:00' },
  ]) {
    const { status, body } = await putProgress(guest, fields);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(fields)]);
  }
});
