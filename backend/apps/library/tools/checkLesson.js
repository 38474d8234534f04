import { flattenPath, getBounds } from '@sureline/core/geometry';
import { prefixProblems } from '../ContentError.js';
import { compareRendering } from './compareRendering.js';

const MIN_SCORED_STEP_COUNT = 4;
const MIN_MINUTES = 2;
const MAX_MINUTES = 8;
const MAX_GUIDES_PER_STEP = 24;
const MIN_REGION_SIZE = 20;

function checkLength(scoredStepCount, minutes) {
  const problems = [];
  if (scoredStepCount < MIN_SCORED_STEP_COUNT) {
    problems.push(`has ${scoredStepCount} scored steps; the minimum is ${MIN_SCORED_STEP_COUNT}`);
  }
  if (minutes < MIN_MINUTES || minutes > MAX_MINUTES) {
    problems.push(`takes about ${minutes} min; the range is ${MIN_MINUTES}-${MAX_MINUTES}`);
  }
  return problems;
}

function checkRegionSize(path) {
  const { minX, minY, width, height } = getBounds(flattenPath(path)[0]);
  if (Math.max(width, height) >= MIN_REGION_SIZE) return [];
  const position = `(${Math.round(minX)}, ${Math.round(minY)})`;
  return [
    `the region at ${position} is under ${MIN_REGION_SIZE} units across; enlarge it or use a dot`,
  ];
}

function checkStep({ label, kind, guidePaths }) {
  const problems = kind === 'fill' ? guidePaths.flatMap(checkRegionSize) : [];
  if (guidePaths.length > MAX_GUIDES_PER_STEP) {
    problems.push(`has ${guidePaths.length} guides; the maximum is ${MAX_GUIDES_PER_STEP}`);
  }
  return prefixProblems(`step "${label}"`, problems);
}

/** Returns the problems of an imported `lesson`, which also carries its `filePath` and `source`. */
export async function checkLesson(lesson) {
  const scoredSteps = lesson.steps.filter((step) => step.scored);
  return prefixProblems(lesson.filePath, [
    ...checkLength(scoredSteps.length, lesson.minutes),
    ...scoredSteps.flatMap(checkStep),
    ...(await compareRendering(lesson)),
  ]);
}
