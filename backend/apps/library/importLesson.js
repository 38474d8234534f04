import { flattenPath, getPolylineLength, getSum } from '@sureline/core/geometry';
import { buildLessonPicture } from '@sureline/core/lessons';
import { parseFields, runWithLocation } from './ContentError.js';
import { buildBackdrop } from './backdrop.js';
import { lessonSettingsSchema } from './schemas.js';
import { buildSteps, removeAlpha } from './steps.js';
import { readIllustration } from './svg/readIllustration.js';

const FINAL_STEP_SECONDS = 30;
const SECONDS_PER_STEP = 7;
const SECONDS_PER_GUIDE = 2;
const UNITS_PER_SECOND = 300;

function estimateMinutes(steps) {
  const polylines = steps.flatMap((step) => step.guidePaths).flatMap((path) => flattenPath(path));
  const totalLength = getSum(polylines.map((polyline) => getPolylineLength(polyline)));
  const seconds =
    FINAL_STEP_SECONDS +
    steps.length * SECONDS_PER_STEP +
    polylines.length * SECONDS_PER_GUIDE +
    totalLength / UNITS_PER_SECOND;
  return Math.round(seconds / 60);
}

function buildPalette(steps) {
  const colors = steps
    .filter((step) => step.layerId === 'main')
    .flatMap((step) => step.guideColors ?? [step.color]);
  return [...new Set(colors.map(removeAlpha))];
}

/** Converts a lesson file from `readLibrary` to a Lesson record, or throws a ContentError. */
export function importLesson({ id, courseId, order, version, filePath, source }) {
  return runWithLocation(filePath, () => {
    const { settings, elements } = readIllustration(source);
    const { title, focus, calm, free } = parseFields(lessonSettingsSchema, settings, '<svg>');
    const backdropElements = elements.filter((element) => element.isBackdrop);
    const drawnElements = elements.filter((element) => !element.isBackdrop);
    const steps = buildSteps(id, drawnElements);
    return {
      id,
      courseId,
      order,
      version,
      title,
      focus,
      minutes: estimateMinutes(steps),
      isCalm: calm,
      isFree: free,
      palette: buildPalette(steps),
      backdrop: buildBackdrop(backdropElements),
      // On the card, unlike on the canvas, the drawn shapes hide the backdrop lines behind them.
      picture: buildLessonPicture({ backdrop: buildBackdrop(elements), steps }),
      steps,
    };
  });
}
