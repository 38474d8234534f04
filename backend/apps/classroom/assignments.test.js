import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addLocalDays } from '@sureline/core/streak';
import { getOutcome } from '../../../test/support/api.js';
import { createTestClass } from '../../../test/support/classroom.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { buildAttempt, buildProgress } from '../../../test/support/records.js';
import { createTrainerResult } from '../../../test/support/trainers/results.js';
import { getUtcDate } from '../../utcDate.js';

const LOCKED_LESSON_ID = 'kids-1';

const server = await startServerWithCourses();
after(() => server.close());

async function saveProgress({ pupils, signInPupil }, pupilIndex, lessonId, fields) {
  const { token } = await signInPupil(pupils[pupilIndex]);
  await server.request('put', '/progress', { token, body: buildProgress(lessonId, fields) });
}

async function listResults({ request }) {
  return (await request('get', '/progress')).body.rows.map(({ results }) => results[0]);
}

async function createClassWithLapsedPremium() {
  const schoolClass = await createTestClass(server);
  const teacherId = schoolClass.teacher.user.id;
  await server.grantPremium(teacherId);
  const { body: assignment } = await schoolClass.assignWork('lesson', LOCKED_LESSON_ID);
  await server.grantPremium(teacherId, { expiresAt: '2020-01-01T00:00:00Z' });
  return {
    ...schoolClass,
    assignment,
    pupilSession: await schoolClass.signInPupil(schoolClass.pupils[0]),
  };
}

for (const [kind, targetId] of [
  ['lesson', LOCKED_LESSON_ID],
  ['course', 'kids'],
  ['trainer', 'ellipses'],
]) {
  test(`a free teacher cannot assign a premium ${kind}`, async () => {
    const { assignWork } = await createTestClass(server);
    assert.deepEqual(getOutcome(await assignWork(kind, targetId)), [403, 'premium_required']);
  });
}

test('an unknown target gets 404', async () => {
  const { assignWork } = await createTestClass(server);
  assert.deepEqual(getOutcome(await assignWork('course', 'free-1')), [404, 'not_found']);
});

test('a due date outside the allowed range is refused', async () => {
  const { assignWork } = await createTestClass(server);
  for (const dayCount of [-5, 100]) {
    assert.equal(
      (await assignWork('lesson', 'free-1', addLocalDays(getUtcDate(), dayCount))).status,
      400,
    );
  }
});

test('assigning a target twice keeps one assignment with the new due date', async () => {
  const { assignWork, request } = await createTestClass(server);
  const dueDate = addLocalDays(getUtcDate(), 7);
  await assignWork('lesson', 'free-1');
  await assignWork('lesson', 'free-1', dueDate);
  assert.deepEqual(
    (await request('get', '/progress')).body.assignments.map((assignment) => assignment.dueDate),
    [dueDate],
  );
});

test('a pupil gets only their own class’s assignments, with their own status', async () => {
  await (await createTestClass(server)).assignWork('trainer', 'circles');
  const schoolClass = await createTestClass(server);
  await schoolClass.assignWork('lesson', 'free-1');
  await schoolClass.assignWork('lesson', 'free-2');
  await saveProgress(schoolClass, 0, 'free-1');
  await saveProgress(schoolClass, 1, 'free-2');

  const { body } = await server.request(
    'get',
    '/assignments',
    await schoolClass.signInPupil(schoolClass.pupils[0]),
  );

  assert.deepEqual(
    body.map(({ targetId, isDone }) => [targetId, isDone]),
    [
      ['free-2', false],
      ['free-1', true],
    ],
  );
});

test('an assigned lesson stays open after the teacher’s premium ends', async () => {
  const { pupilSession } = await createClassWithLapsedPremium();
  assert.equal(
    (await server.request('get', `/lessons/${LOCKED_LESSON_ID}`, pupilSession)).status,
    200,
  );
});

test('without premium, an assigned premium lesson locks after its due date', async () => {
  const { assignment, pupilSession } = await createClassWithLapsedPremium();
  await server.pool.query('UPDATE assignments SET due_date = due_date - 3 WHERE id = $1', [
    assignment.id,
  ]);
  assert.equal(
    (await server.request('get', `/lessons/${LOCKED_LESSON_ID}`, pupilSession)).status,
    403,
  );
  assert.deepEqual((await server.request('get', '/assignments', pupilSession)).body, []);
});

test('without premium, the due date of a premium lesson cannot be extended', async () => {
  const { assignment, request } = await createClassWithLapsedPremium();
  const response = await request('patch', `/assignments/${assignment.id}`, {
    dueDate: addLocalDays(getUtcDate(), 7),
  });
  assert.deepEqual(getOutcome(response), [403, 'premium_required']);
});

test('a course is completed when all of its lessons are', async () => {
  const schoolClass = await createTestClass(server);
  await schoolClass.assignWork('course', 'free');
  await saveProgress(schoolClass, 0, 'free-1', { bestScore: 100 });
  await saveProgress(schoolClass, 0, 'free-2', { bestScore: 90 });
  await saveProgress(schoolClass, 1, 'free-1', { bestScore: 40 });

  assert.deepEqual(await listResults(schoolClass), [
    { status: 'completed', doneCount: 2, totalCount: 2, score: 95, stars: 3 },
    { status: 'in_progress', doneCount: 1, totalCount: 2, score: 40, stars: 1 },
    { status: 'not_started', doneCount: 0, totalCount: 2, score: null, stars: 0 },
  ]);
});

test('a trainer is completed only by a round played after it was assigned', async () => {
  const schoolClass = await createTestClass(server);
  await schoolClass.assignWork('trainer', 'circles');
  for (const [index, offsetMs] of [-60_000, 1000].entries()) {
    const { token } = await schoolClass.signInPupil(schoolClass.pupils[index]);
    const body = createTrainerResult({
      trainerId: 'circles',
      finishedAt: new Date(Date.now() + offsetMs).toISOString(),
    });
    await server.request('post', '/trainers/results', { token, body });
  }
  assert.deepEqual(
    (await listResults(schoolClass)).map(({ status }) => status),
    ['not_started', 'completed', 'not_started'],
  );
});

test('the common fault is the one that the most pupils make', async () => {
  const schoolClass = await createTestClass(server);
  for (const [index, faults] of [{ wobble: 9 }, { unclosed: 1 }, { unclosed: 2 }].entries()) {
    await saveProgress(schoolClass, index, 'free-1', { attempt: buildAttempt({ faults }) });
  }
  assert.deepEqual((await schoolClass.request('get', '/progress')).body.commonFault, {
    faultId: 'unclosed',
    pupilCount: 2,
  });
});
