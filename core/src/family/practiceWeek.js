import { millisecondsInMinute } from 'date-fns/constants';
import { getSum } from '../geometry/index.js';
import { addLocalDays, getLocalDate } from '../streak/index.js';

export const PRACTICE_WEEK_DAYS = 7;

/**
 * Groups `activities` (`{kind: 'lesson' | 'game', finishedAt, durationMs}`) into the seven local
 * days that end with the date `today`. Minutes round up, so that any practice shows.
 */
export function buildPracticeWeek(activities, today) {
  const days = Array.from({ length: PRACTICE_WEEK_DAYS }, (_value, index) => {
    const date = addLocalDays(today, index + 1 - PRACTICE_WEEK_DAYS);
    const dayActivities = activities.filter(
      ({ finishedAt }) => getLocalDate(new Date(finishedAt)) === date,
    );
    const durationMs = getSum(dayActivities.map((activity) => activity.durationMs));
    return {
      date,
      minutes: Math.ceil(durationMs / millisecondsInMinute),
      lessonCount: dayActivities.filter(({ kind }) => kind === 'lesson').length,
    };
  });
  const sumField = (field) => getSum(days.map((day) => day[field]));
  return {
    days,
    minutes: sumField('minutes'),
    lessonCount: sumField('lessonCount'),
  };
}
