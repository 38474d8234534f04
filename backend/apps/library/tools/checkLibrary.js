import { prefixProblems } from '../ContentError.js';
import { findDuplicateIds, scanLibrary } from '../readLibrary.js';
import { importCourses } from './importCourses.js';

const MIN_SCORED_STEP_COUNT = 4;
const MIN_MINUTES = 2;
const MAX_MINUTES = 8;

function checkLength({ steps, minutes }) {
  const problems = [];
  const scoredStepCount = steps.filter((step) => step.scored).length;
  if (scoredStepCount < MIN_SCORED_STEP_COUNT) {
    problems.push(`has ${scoredStepCount} scored steps; the minimum is ${MIN_SCORED_STEP_COUNT}`);
  }
  if (minutes < MIN_MINUTES || minutes > MAX_MINUTES) {
    problems.push(`takes about ${minutes} min; the range is ${MIN_MINUTES}-${MAX_MINUTES}`);
  }
  return problems;
}

/** Checks `courseIds` (default: every course), and returns {lessonCount, problems}. */
export async function checkLibrary(contentDirectory, courseIds) {
  const { courses, problems } = await importCourses(contentDirectory, courseIds);
  const lessons = courses.flatMap((course) => course.lessons);
  const library = await scanLibrary(contentDirectory);
  problems.push(
    ...findDuplicateIds(
      lessons,
      library.courses.flatMap((course) => course.lessonFiles),
    ),
  );
  for (const lesson of lessons)
    problems.push(...prefixProblems(lesson.filePath, checkLength(lesson)));
  return { lessonCount: lessons.length, problems };
}
