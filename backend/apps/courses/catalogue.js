import { gzipJson } from '../../http/gzippedJson.js';
import { getUtcDate } from '../../utcDate.js';
import { assignDailyLessons } from './daily.js';
import { getLibraryRevision, listPublishedCourses } from './queries.js';

const cacheByPool = new WeakMap();

/**
 * Returns the published library. It is cached until the library revision or the UTC date changes,
 * and callers must not modify it.
 *
 * @returns {Promise<{
 *   courses: object[],
 *   entriesByLessonId: Map<string, {lesson: object, course: object}>,
 *   dailyAssignments: {date: string, lessonId: string}[],
 *   getGzippedJson: (key: string, loadValue: Function) => Promise<Buffer>,
 * }>}
 */
export async function getCatalogue(pool) {
  const today = getUtcDate();
  const key = `${today}:${await getLibraryRevision(pool)}`;
  if (cacheByPool.get(pool)?.key !== key) {
    const promise = loadCatalogue(pool, today);
    cacheByPool.set(pool, { key, promise });
    promise.catch(() => cacheByPool.delete(pool));
  }
  return cacheByPool.get(pool).promise;
}

async function loadCatalogue(pool, today) {
  const courses = await listPublishedCourses(pool, today);
  const entriesByLessonId = new Map(
    courses.flatMap((course) => course.lessons.map((lesson) => [lesson.id, { lesson, course }])),
  );
  const dailyAssignments = await assignDailyLessons(pool, courses, today);

  const responseBodies = new Map();
  async function getGzippedJson(key, loadValue) {
    if (!responseBodies.has(key)) responseBodies.set(key, await gzipJson(await loadValue()));
    return responseBodies.get(key);
  }
  return { courses, entriesByLessonId, dailyAssignments, getGzippedJson };
}
