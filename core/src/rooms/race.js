import { MAIN_LAYER_ID, countPoints } from '../drawing/index.js';
import { getSum } from '../geometry/index.js';
import { buildLessonPicture } from '../lessons/index.js';
import { MAX_RACE_STEP_POINTS, MAX_RACE_STEP_STROKES } from './limits.js';

const MIN_DRAWN_COVERAGE = 50;
const MIN_DRAWN_ACCURACY = 10;

const MIN_OFFERED_STEPS = 3;
const MIN_OFFERED_GUIDES = 9;
const MAX_OFFERED_GUIDES = 28;
const OFFERED_CATEGORIES = ['doodling', 'sketching', 'drawing'];

/** Ink whose three channels are all 0xc0 or more shows only on top of a fill. */
const HIGHLIGHT_COLOR_PATTERN = /^#([c-f][0-9a-f]){3}/i;

/** Returns `lesson` without its colouring and highlight steps, because a race has no lasso. */
export function buildRaceLesson(lesson) {
  const isLineStep = (step) => step.kind === 'ink' && !HIGHLIGHT_COLOR_PATTERN.test(step.color);
  const steps = lesson.steps.filter((step) => !step.scored || isLineStep(step));
  return { ...lesson, steps, picture: buildLessonPicture({ backdrop: lesson.backdrop, steps }) };
}

/** Returns the steps that `race:step` refers to by index. The Final step is not raced. */
export function getRaceSteps(raceLesson) {
  return raceLesson.steps.filter((step) => step.scored);
}

/** Returns whether `raceLesson` is short enough to race, and complete as line art. */
export function isOfferedForRace(raceLesson, course) {
  const steps = getRaceSteps(raceLesson);
  const visibleSteps = steps.filter((step) => step.layerId === MAIN_LAYER_ID);
  const countGuides = (countedSteps) => getSum(countedSteps.map((step) => step.guidePaths.length));
  return (
    !raceLesson.isCalm &&
    OFFERED_CATEGORIES.includes(course.category) &&
    visibleSteps.length >= MIN_OFFERED_STEPS &&
    countGuides(visibleSteps) >= MIN_OFFERED_GUIDES &&
    countGuides(steps) <= MAX_OFFERED_GUIDES
  );
}

/** A racer can win only if this holds for scoreStep's result of every step. */
export function isRaceStepDrawn({ coverage, accuracy }) {
  return coverage >= MIN_DRAWN_COVERAGE && accuracy >= MIN_DRAWN_ACCURACY;
}

/** Returns the most recent of `strokes` that fit one `race:step` event. */
export function selectRaceStrokes(strokes) {
  const selected = strokes.slice(-MAX_RACE_STEP_STROKES);
  while (countPoints(selected) > MAX_RACE_STEP_POINTS) selected.shift();
  return selected;
}
