import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPracticeWeek } from './practiceWeek.js';

process.env.TZ = 'America/New_York';

const TODAY = '2026-11-02';

const createActivity = (finishedAt, fields) => ({
  kind: 'lesson',
  finishedAt,
  durationMs: 60_000,
  ...fields,
});

test('practice counts on its local day, across a clock change', () => {
  const activities = ['2026-11-01T04:10:00Z', '2026-11-02T04:50:00Z'].map((time) =>
    createActivity(time),
  );
  const { days } = buildPracticeWeek(activities, TODAY);
  assert.deepEqual(
    days.map(({ minutes }) => minutes),
    [0, 0, 0, 0, 0, 2, 0],
  );
});

test('practice before the seventh day is left out', () => {
  assert.equal(buildPracticeWeek([createActivity('2026-10-27T03:00:00Z')], TODAY).minutes, 0);
});

test('a short game counts as one minute and no lesson', () => {
  const game = createActivity('2026-11-02T15:00:00Z', { kind: 'game', durationMs: 5000 });
  const { minutes, lessonCount } = buildPracticeWeek([game], TODAY);
  assert.deepEqual({ minutes, lessonCount }, { minutes: 1, lessonCount: 0 });
});
