import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { findDuplicateIds, scanLibrary } from '../readLibrary.js';
import { checkLesson } from './checkLesson.js';
import { findDuplicatePictures, findReusedInstructions } from './duplicates.js';
import { importCourses } from './importCourses.js';

async function findUnlistedFiles(contentDirectory, course) {
  const courseDirectory = path.join(contentDirectory, course.id);
  const listedNames = course.lessonFiles.map(({ filePath }) => path.basename(filePath));
  return (await readdir(courseDirectory))
    .filter((name) => /^[^.].*\.svg$/i.test(name) && !listedNames.includes(name))
    .map((name) => `${path.join(courseDirectory, name)}: is not listed in course.json`);
}

/**
 * Imports and checks `courseIds` (default: every course), and returns {courses, problems}. Lesson
 * ids are compared with the whole library; pictures and instructions only within `courseIds`.
 */
export async function checkLibrary(contentDirectory, courseIds) {
  const { courses, problems: importProblems } = await importCourses(contentDirectory, courseIds);
  const lessons = courses.flatMap((course) => course.lessons);
  const library = await scanLibrary(contentDirectory);
  const libraryFiles = library.courses.flatMap((course) => course.lessonFiles);
  const problemLists = await Promise.all([
    importProblems,
    ...courses.map((course) => findUnlistedFiles(contentDirectory, course)),
    ...lessons.map(checkLesson),
    findDuplicateIds(lessons, libraryFiles),
    findDuplicatePictures(lessons),
    findReusedInstructions(lessons),
  ]);
  return { courses, problems: problemLists.flat() };
}
