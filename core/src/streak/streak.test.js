import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addLocalDays, getLocalDate, getStreakDays } from './index.js';

process.env.TZ = 'America/New_York';

test('completing today’s daily after yesterday’s adds one', () => {
  assert.equal(getStreakDays(['2027-01-07'], '2027-01-08'), 1);
  assert.equal(getStreakDays(['2027-01-07', '2027-01-08'], '2027-01-08'), 2);
});

test('a lapsed or empty streak is 0', () => {
  assert.equal(getStreakDays(['2027-01-05', '2027-01-06'], '2027-01-08'), 0);
  assert.equal(getStreakDays([], '2027-01-08'), 0);
});

test('a daily after a missed day restarts the streak at 1', () => {
  assert.equal(getStreakDays(['2027-01-05', '2027-01-06', '2027-01-08'], '2027-01-08'), 1);
});

test('the order and repetition of dates make no difference', () => {
  assert.equal(
    getStreakDays(['2027-01-01', '2026-12-30', '2026-12-31', '2027-01-01'], '2027-01-01'),
    3,
  );
});

test('two dailies on the 25-hour day of a clock change and one the next day add two', () => {
  const instants = ['2026-11-01T00:10-04:00', '2026-11-01T23:50-05:00', '2026-11-02T09:00-05:00'];
  const dates = instants.map((instant) => getLocalDate(new Date(instant)));
  assert.deepEqual(dates, ['2026-11-01', '2026-11-01', '2026-11-02']);
  assert.equal(getStreakDays(['2026-10-31', ...dates], '2026-11-02'), 3);
});

test('the streak is kept when westward travel moves the local date back', () => {
  assert.equal(getStreakDays(['2027-01-06', '2027-01-07', '2027-01-08'], '2027-01-07'), 3);
});

test('a far-future date from a wrong clock does not affect the streak', () => {
  assert.equal(getStreakDays(['2027-01-07', '2027-01-08', '2030-01-01'], '2027-01-08'), 2);
  assert.equal(getStreakDays(['2030-01-01'], '2027-01-08'), 0);
});

test('addLocalDays counts calendar days across clock changes and leap days', () => {
  assert.equal(addLocalDays('2026-11-01', 1), '2026-11-02');
  assert.equal(addLocalDays('2026-03-09', -1), '2026-03-08');
  assert.equal(addLocalDays('2028-02-28', 2), '2028-03-01');
});
