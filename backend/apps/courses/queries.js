import { queryRow, queryRows } from '../../database/pool.js';

/** Returns whether the lesson was ever imported. */
export async function hasLesson(database, lessonId) {
  return (await queryRow(database, 'SELECT 1 FROM lessons WHERE id = $1', [lessonId])) !== null;
}

/** Returns complete Lesson records in the order of `lessonIds`, even unpublished or removed ones. */
export async function listLessons(database, lessonIds) {
  const rows = await queryRows(
    database,
    `SELECT summary || content AS lesson
     FROM unnest($1::text[]) WITH ORDINALITY requested (id, index) JOIN lessons USING (id)
     ORDER BY index`,
    [lessonIds],
  );
  return rows.map(({ lesson }) => lesson);
}

export async function findLesson(database, lessonId) {
  return (await listLessons(database, [lessonId]))[0] ?? null;
}

export async function getLibraryRevision(database) {
  return (await queryRow(database, 'SELECT revision FROM library_revision')).revision;
}

/** Returns the Course records published on or before `date`. */
export async function listPublishedCourses(database, date) {
  const rows = await queryRows(
    database,
    `SELECT courses.summary, courses.published_at AS "publishedAt",
       jsonb_agg(lessons.summary ORDER BY lessons.summary -> 'order') AS lessons
     FROM courses JOIN lessons ON lessons.course_id = courses.id AND NOT lessons.is_removed
     WHERE NOT courses.is_removed AND courses.published_at <= $1
     GROUP BY courses.id
     ORDER BY courses.summary -> 'level', courses.summary -> 'order', courses.id`,
    [date],
  );
  return rows.map(({ summary, ...fields }) => ({ ...summary, ...fields }));
}
