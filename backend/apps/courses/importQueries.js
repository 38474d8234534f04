import { queryRows } from '../../database/pool.js';

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the stored manifests and LessonSummary records that are not removed, by id. */
export async function readStoredLibrary(database) {
  const courses = await queryRows(
    database,
    'SELECT summary, manifest_date AS "publishedAt" FROM courses WHERE NOT is_removed',
  );
  const lessons = await queryRows(database, 'SELECT summary FROM lessons WHERE NOT is_removed');
  return {
    manifests: indexById(courses.map(({ summary, publishedAt }) => ({ ...summary, publishedAt }))),
    lessons: indexById(lessons.map(({ summary }) => summary)),
  };
}

/** A changed `publishedAt` in the manifest overrides the date set by queue-course. */
export async function upsertCourse(database, { publishedAt, ...summary }) {
  await database.query(
    `INSERT INTO courses AS stored (id, summary, manifest_date) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET
       summary = $2, manifest_date = $3, is_removed = false,
       queued_date = CASE WHEN stored.manifest_date IS NOT DISTINCT FROM $3
         THEN stored.queued_date END`,
    [summary.id, summary, publishedAt],
  );
}

/** Keeps the stored content when `content` is undefined. */
export async function upsertLesson(database, { summary, content }) {
  await database.query(
    `INSERT INTO lessons (id, course_id, summary, content)
     VALUES ($1, $2, $3, coalesce($4, (SELECT content FROM lessons WHERE id = $1)))
     ON CONFLICT (id) DO UPDATE
     SET course_id = $2, summary = $3, content = excluded.content, is_removed = false`,
    [summary.id, summary.courseId, summary, content],
  );
}

export async function flagRemoved(database, { courseIds, lessonIds }) {
  if (courseIds.length + lessonIds.length === 0) return;
  await database.query('UPDATE courses SET is_removed = true WHERE id = ANY($1)', [courseIds]);
  await database.query('UPDATE lessons SET is_removed = true WHERE id = ANY($1)', [lessonIds]);
}
