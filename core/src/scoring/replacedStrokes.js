import { AMBER_SCORE } from './formulas.js';
import { couldBeAttemptAt } from './matchGuides.js';
import { getMeanDistance } from './sampledCurve.js';

const MIN_REDRAW_COVERAGE = 80;
const OVERLAP_MARGIN = 1.5;

/** Two attempts at the same part of a guide lie no further apart than their errors explain. */
function overlapsAttempt(attempt, other) {
  const maxDistance = OVERLAP_MARGIN * (attempt.meanDistance + other.meanDistance + 1);
  return getMeanDistance(attempt.curve, other.curve) <= maxDistance;
}

function isRedrawOf(attempt, other) {
  if (other.strokeIndex <= attempt.strokeIndex || other.guide !== attempt.guide) return false;
  if (attempt.lineAccuracy >= AMBER_SCORE && !overlapsAttempt(attempt, other)) return false;
  // A dab never counts, but only a stroke over most of its guide replaces it.
  return !attempt.isDab || other.scores.coverage >= MIN_REDRAW_COVERAGE;
}

/**
 * Lists the `attempts` that a later one of `counted` redrew. The player removes their ink, so a fair
 * stroke is not listed when it or its redraw may have been meant for a guide that is still undrawn.
 */
export function findReplacedStrokeIndexes(attempts, counted, { guides, tolerance }) {
  const countedIndexes = new Set(counted.map(({ strokeIndex }) => strokeIndex));
  const undrawnGuides = guides.filter((guide) => counted.every((other) => other.guide !== guide));
  const isAmbiguous = (attempt) =>
    undrawnGuides.some((guide) => couldBeAttemptAt(guide, attempt.curve, tolerance));

  return attempts
    .filter(({ strokeIndex }) => !countedIndexes.has(strokeIndex))
    .filter((attempt) => {
      const redraw = counted.find((other) => isRedrawOf(attempt, other));
      if (!redraw) return false;
      return attempt.scores.score < AMBER_SCORE || !(isAmbiguous(attempt) || isAmbiguous(redraw));
    })
    .map(({ strokeIndex }) => strokeIndex);
}
