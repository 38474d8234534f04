import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { addLocalDays } from '@sureline/core/streak';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses, writeCourse } from '../../../test/support/content.js';
import { getUtcDate } from '../../utcDate.js';
import { assignDailyLessons } from './daily.js';
import { syncLibrary } from './syncLibrary.js';

const server = await startServerWithCourses();
after(() => server.close());

const guest = await server.createGuest();
const getAsGuest = (path) => server.request('get', path, guest);
const getDaily = (dayOffset) => getAsGuest(`/daily?date=${addLocalDays(getUtcDate(), dayOffset)}`);
const listWeekIds = ({ lessonId, upcoming }) => [
  lessonId,
  ...upcoming.map((daily) => daily.lessonId),
];

async function importCourse(course) {
  await writeCourse(server.contentDirectory, course);
  await syncLibrary(server.pool, server.contentDirectory);
}

describe('catalogue', () => {
  test('courses carry lesson summaries without steps or pictures', async () => {
    const [{ lessons }] = (await getAsGuest('/courses')).body;
    assert.deepEqual(Object.keys(lessons[0]).sort(), [
      'courseId',
      'focus',
      'id',
      'isCalm',
      'isFree',
      'minutes',
      'order',
      'title',
      'version',
    ]);
  });

  test('a free lesson carries its steps', async () => {
    const { steps } = (await getAsGuest('/lessons/free-1')).body;
    assert.deepEqual(
      steps.map(({ kind }) => kind),
      ['ink', 'final'],
    );
  });

  test('a locked lesson gets 403, but its picture is open', async () => {
    assert.deepEqual(getOutcome(await getAsGuest('/lessons/kids-1')), [403, 'premium_required']);
    assert.equal((await getAsGuest('/lessons/kids-1/picture')).body.length, 1);
  });

  test('the first lesson of a starting course is open', async () => {
    await importCourse({
      id: 'start',
      audience: 'kids',
      startFor: 'some',
      lessons: ['start-b', 'start-a'],
    });
    assert.equal((await getAsGuest('/lessons/start-b')).status, 200);
    assert.equal((await getAsGuest('/lessons/start-a')).status, 403);
  });

  for (const publishedAt of ['2999-01-01', null]) {
    test(`a course with publishedAt ${publishedAt} is hidden`, async () => {
      await importCourse({ id: 'hidden', isFree: true, publishedAt, lessons: ['hidden-1'] });
      assert.ok(!(await getAsGuest('/courses')).body.some(({ id }) => id === 'hidden'));
      assert.equal((await getAsGuest('/lessons/hidden-1')).status, 404);
      assert.equal((await getAsGuest('/lessons/hidden-1/picture')).status, 404);
    });
  }
});

describe('daily lesson', () => {
  test('a free user in any time zone can download the week ahead', async () => {
    for (const dayOffset of [-1, 0, 1]) {
      const lessonIds = listWeekIds((await getDaily(dayOffset)).body);
      assert.equal(new Set(lessonIds).size, 8);
      for (const id of lessonIds) assert.equal((await getAsGuest(`/lessons/${id}`)).status, 200);
    }
  });

  test('a date that is not today anywhere is refused', async () => {
    for (const dayOffset of [-2, 2, 9, 400]) {
      assert.deepEqual(getOutcome(await getDaily(dayOffset)), [400, 'date_out_of_range']);
    }
  });

  test('every general lesson is assigned before any repeats, and no kids’ lesson is', async () => {
    const courses = (await getAsGuest('/courses')).body;
    await assignDailyLessons(server.pool, courses, addLocalDays(getUtcDate(), 10));
    const { rows } = await server.pool.query(
      'SELECT lesson_id FROM daily_assignments ORDER BY date',
    );
    const lessonIds = rows.map((row) => row.lesson_id);

    assert.equal(new Set(lessonIds.slice(0, 16)).size, 16);
    assert.deepEqual(lessonIds.slice(16), lessonIds.slice(0, 4));
    assert.ok(lessonIds.every((id) => /^(free|paid)-/.test(id)));
  });

  test('no lesson above level 2 is assigned', async () => {
    const courses = (await getAsGuest('/courses')).body.map((course) => ({
      ...course,
      level: course.id === 'free' ? 2 : 3,
    }));
    const dailies = await assignDailyLessons(server.pool, courses, addLocalDays(getUtcDate(), 30));
    const lessonIds = new Set(dailies.map(({ lessonId }) => lessonId));
    assert.deepEqual(lessonIds, new Set(['free-1', 'free-2']));
  });

  test('an assignment outside the coming week unlocks nothing', async () => {
    await server.pool.query(
      `INSERT INTO daily_assignments VALUES ('2020-01-01', 'kids-2'), ('2999-01-01', 'kids-2')`,
    );
    await server.pool.query('UPDATE library_revision SET revision = revision + 1');
    assert.equal((await getAsGuest('/lessons/kids-2')).status, 403);
  });

  test('adding a course changes no announced daily', async () => {
    const expected = (await getDaily(0)).body;
    await importCourse({ id: 'added', lessons: ['added-1', 'added-2', 'added-3'] });
    assert.deepEqual((await getDaily(0)).body, expected);
  });

  test('removing a daily’s lesson replaces that day only', async () => {
    const [removedId, ...expectedIds] = listWeekIds((await getDaily(0)).body);
    await server.pool.query('UPDATE lessons SET is_removed = true WHERE id = $1', [removedId]);
    const [replacementId, ...upcomingIds] = listWeekIds((await getDaily(0)).body);
    assert.equal((await getAsGuest(`/lessons/${replacementId}`)).status, 200);
    assert.deepEqual(upcomingIds, expectedIds);
  });
});
