import { addLocalDays } from '@sureline/core/streak';
import { acquireLock, queryRows, runTransaction } from '../../database/pool.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';

const UPCOMING_DAY_COUNT = 7;
/** Everyone shares one daily, and it is the first lesson that Home offers a beginner. */
const MAX_DAILY_LEVEL = 2;

/** Lists every local date that coexists with `utcDate`, and the week after the latest of them. */
function listOpenDates(utcDate) {
  return Array.from({ length: 3 + UPCOMING_DAY_COUNT }, (_, index) =>
    addLocalDays(utcDate, index - 1),
  );
}

/**
 * Returns the DailyAssignment of each open date, creating the missing ones from the least recently
 * assigned lessons. An assignment changes only if its lesson stops being eligible.
 */
export function assignDailyLessons(pool, courses, utcDate) {
  const dates = listOpenDates(utcDate);
  const eligibleIds = courses
    .filter((course) => course.audience === 'general' && course.level <= MAX_DAILY_LEVEL)
    .flatMap((course) => course.lessons.map(({ id }) => id));

  return runTransaction(pool, async (client) => {
    await acquireLock(client, 'dailyAssignments');
    // The tables decide what is ineligible, because `courses` can be older than another process's.
    await client.query(
      `DELETE FROM daily_assignments USING lessons, courses
       WHERE date = ANY($1) AND lessons.id = lesson_id AND courses.id = course_id
         AND (lessons.is_removed OR courses.summary ->> 'audience' <> 'general'
           OR coalesce(published_at, 'infinity') > $2)`,
      [dates, utcDate],
    );
    for (const date of dates) {
      await client.query(
        `INSERT INTO daily_assignments (date, lesson_id)
         SELECT $1, candidate.id FROM unnest($2::text[]) candidate (id)
         LEFT JOIN daily_assignments earlier ON earlier.lesson_id = candidate.id
         GROUP BY candidate.id ORDER BY max(earlier.date) NULLS FIRST, md5(candidate.id) LIMIT 1
         ON CONFLICT (date) DO NOTHING`,
        [date, eligibleIds],
      );
    }
    return queryRows(
      client,
      `SELECT date, lesson_id AS "lessonId" FROM daily_assignments
       WHERE date = ANY($1) ORDER BY date`,
      [dates],
    );
  });
}

/** Returns the GET /daily response for the local date `date`, which must be today somewhere. */
export function selectDaily(dailyAssignments, date) {
  if (dailyAssignments.length === 0) throw createNotFoundError('daily lesson');
  const index = dailyAssignments.findIndex((assignment) => assignment.date === date);
  const upcoming = dailyAssignments.slice(index + 1, index + 1 + UPCOMING_DAY_COUNT);
  if (index === -1 || upcoming.length < UPCOMING_DAY_COUNT) {
    const message = 'The date on your device looks wrong. Check it to get today’s lesson.';
    throw createFieldError(400, 'date_out_of_range', 'date', message);
  }
  return { ...dailyAssignments[index], upcoming };
}
