import { addLocalDays } from '@sureline/core/streak';
import { daysInWeek } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { acquireLock, queryRows, runTransaction } from '../../database/pool.js';

function getMonday(date) {
  return addLocalDays(date, 1 - getISODay(parseISO(date)));
}

/**
 * Schedules an unpublished course for the Monday of the first week after `today` in which no other
 * course is published, and returns that date.
 */
export function queueCourse(pool, courseId, today) {
  return runTransaction(pool, async (client) => {
    await acquireLock(client, 'library');
    const courses = await queryRows(
      client,
      'SELECT id, published_at AS "publishedAt" FROM courses WHERE NOT is_removed',
    );
    const course = courses.find(({ id }) => id === courseId);
    if (!course) throw new Error(`Course "${courseId}" is not imported. Run import-content first.`);
    if (course.publishedAt && course.publishedAt <= today) {
      throw new Error(`Course "${courseId}" was already published on ${course.publishedAt}.`);
    }

    const takenMondays = courses
      .filter((other) => other !== course && other.publishedAt)
      .map((other) => getMonday(other.publishedAt));
    let monday = addLocalDays(getMonday(today), daysInWeek);
    while (takenMondays.includes(monday)) monday = addLocalDays(monday, daysInWeek);

    await client.query('UPDATE courses SET queued_date = $2 WHERE id = $1', [courseId, monday]);
    return monday;
  });
}
