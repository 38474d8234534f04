import {
  CONTENT_DIRECTORY,
  importLessons,
  scanLibrary,
  writeLessonBundle,
} from '../apps/library/index.js';

const { courses, problems } = await scanLibrary(CONTENT_DIRECTORY);
const results = await importLessons(courses.flatMap((course) => course.lessonFiles));
const lessons = results.flatMap((result) => result.lesson ?? []);
problems.push(...results.flatMap((result) => result.problems ?? []));

await writeLessonBundle(lessons);
for (const problem of problems) console.error(problem);
console.log(`Lessons bundled: ${lessons.length}.`);
if (problems.length > 0) process.exitCode = 1;
