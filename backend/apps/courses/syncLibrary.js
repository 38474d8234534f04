import { readdir } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { acquireLock, runTransaction } from '../../database/pool.js';
import { loadLessons, scanLibrary } from '../library/index.js';
import { flagRemoved, readStoredLibrary, upsertCourse, upsertLesson } from './importQueries.js';

/**
 * Makes the stored library match `contentDirectory`, importing only the lessons that changed.
 * A course that fails to import keeps its stored version, and its causes are in `problems`.
 *
 * @returns {Promise<{importedCount: number, removedCount: number, problems: string[]}>}
 */
export async function syncLibrary(pool, contentDirectory) {
  const { courses, problems } = await scanLibrary(contentDirectory);
  const directoryNames = await readdir(contentDirectory);

  return runTransaction(pool, async (client) => {
    await acquireLock(client, 'library');
    const stored = await readStoredLibrary(client);
    const owningFiles = resolveLessonIds(courses, stored);

    const readableCourses = courses.filter((course) => course.problems.length === 0);
    const importResults = await loadLessons(
      readableCourses.flatMap((course) => listChangedFiles(course, stored)),
    );

    const syncedCourses = [];
    let importedCount = 0;
    for (const course of readableCourses) {
      const lessons = course.lessonFiles.map((file) =>
        buildLesson(file, { course, stored, owningFiles, importResults }),
      );
      const courseProblems = lessons.flatMap((lesson) => lesson.problems ?? []);
      problems.push(...courseProblems);
      if (courseProblems.length > 0) continue;
      await storeChanges(client, { course, lessons, stored });
      syncedCourses.push(course);
      importedCount += lessons.filter(({ content }) => content).length;
    }

    const removed = findRemoved({ stored, syncedCourses, directoryNames });
    await flagRemoved(client, removed);
    return { importedCount, removedCount: removed.lessonIds.length, problems };
  });
}

/** Maps each lesson id to the file that owns it. Among duplicates, the stored course's file wins. */
function resolveLessonIds(courses, stored) {
  const owningFiles = new Map();
  for (const file of courses.flatMap((course) => course.lessonFiles)) {
    const isStored = stored.lessons.get(file.id)?.courseId === file.courseId;
    if (isStored || !owningFiles.has(file.id)) owningFiles.set(file.id, file);
  }
  return owningFiles;
}

function listChangedFiles(course, stored) {
  return course.lessonFiles.filter((file) => {
    const storedSummary = stored.lessons.get(file.id);
    // The stored isCalm includes the course's flag, so it is valid only while that flag is the same.
    return (
      storedSummary?.version !== file.version ||
      stored.manifests.get(storedSummary.courseId).isCalm !== course.isCalm
    );
  });
}

/** Returns `{summary, content}` or `{problems}`. `content` is undefined for an unchanged file. */
function buildLesson(file, { course, stored, owningFiles, importResults }) {
  const { id, filePath, order } = file;
  const owningFile = owningFiles.get(id);
  if (owningFile !== file) {
    return { problems: [`${filePath}: lesson id "${id}" is taken by ${owningFile.courseId}`] };
  }
  if (!importResults.has(file)) {
    return { summary: { ...stored.lessons.get(id), courseId: course.id, order } };
  }

  const { lesson, problems } = importResults.get(file);
  if (problems) return { problems };
  const { palette, backdrop, picture, steps, ...summary } = lesson;
  return {
    summary: { ...summary, isCalm: summary.isCalm || course.isCalm },
    content: { palette, backdrop, picture, steps },
  };
}

async function storeChanges(client, { course, lessons, stored }) {
  const { lessonFiles, problems, ...manifest } = course;
  if (!isDeepStrictEqual(manifest, stored.manifests.get(course.id))) {
    await upsertCourse(client, manifest);
  }
  for (const lesson of lessons) {
    if (!isDeepStrictEqual(lesson.summary, stored.lessons.get(lesson.summary.id))) {
      await upsertLesson(client, lesson);
    }
  }
}

function findRemoved({ stored, syncedCourses, directoryNames }) {
  const courseIds = [...stored.manifests.keys()].filter((id) => !directoryNames.includes(id));
  const affectedCourseIds = new Set([...courseIds, ...syncedCourses.map(({ id }) => id)]);
  const listedIds = new Set(
    syncedCourses.flatMap((course) => course.lessonFiles).map(({ id }) => id),
  );
  const lessonIds = [...stored.lessons.values()]
    .filter(({ id, courseId }) => affectedCourseIds.has(courseId) && !listedIds.has(id))
    .map(({ id }) => id);
  return { courseIds, lessonIds };
}
