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
 *   dailyLessonIds: string[],
 *   getCachedValue: (key: string, loadValue: () => Promise) => Promise,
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
  const dailyLessonIds = dailyAssignments.map(({ lessonId }) => lessonId);

  const promisesByKey = new Map();
  function getCachedValue(key, loadValue) {
    if (!promisesByKey.has(key)) {
      const promise = loadValue();
      promisesByKey.set(key, promise);
      promise.catch(() => promisesByKey.delete(key));
    }
    return promisesByKey.get(key);
  }
  const getGzippedJson = (key, loadValue) =>
    getCachedValue(`gzip:${key}`, async () => gzipJson(await loadValue()));

  return {
    courses,
    entriesByLessonId,
    dailyAssignments,
    dailyLessonIds,
    getCachedValue,
    getGzippedJson,
  };
}
