import { getMean } from '../geometry/index.js';
import { findNearestForEach, getDistancePastEnd } from './sampledCurve.js';

const WHOLE_SHARE = 0.8;
const MIN_INK_RATIO = 0.8;
const SAME_LINE_DISTANCE = 4;

/** Keeps the `flags` of the guide samples that are about as near to the stroke as any other. */
function keepNearestSide(flags, nearestPoints, curve, guide) {
  const projections = findNearestForEach(guide, curve.samples);
  return flags.map((flag, index) => {
    const nearest = nearestPoints[index];
    return flag && nearest.distance <= projections[nearest.index].distance + SAME_LINE_DISTANCE
      ? 1
      : 0;
  });
}

/**
 * Measures the part of `guide` that the stroke `curve` drew. `coveredFlags` marks each guide sample
 * within `tolerance` of the stroke. `tracedFlags` marks each one that the stroke ran alongside,
 * no farther away than `reach`; unlike coverage, it stops where the stroke stops.
 */
export function measureSpan(curve, guide, tolerance, reach = tolerance) {
  const nearestPoints = findNearestForEach(curve, guide.samples, reach);
  const coveredFlags = nearestPoints.map((nearest) => (nearest?.distance <= tolerance ? 1 : 0));
  const alongsideFlags = nearestPoints.map((nearest) =>
    nearest && (guide.isDot || getDistancePastEnd(curve, nearest) <= guide.spacing / 2) ? 1 : 0,
  );
  // One side of a narrow shape also runs alongside the other, but is too short to have drawn both.
  const isTooShort =
    !guide.isDot && curve.length < MIN_INK_RATIO * getMean(alongsideFlags) * guide.length;
  const tracedFlags = isTooShort
    ? keepNearestSide(alongsideFlags, nearestPoints, curve, guide)
    : alongsideFlags;
  return { guide, coveredFlags, tracedFlags, tracedShare: getMean(tracedFlags) };
}

/** Returns true when `span` is an attempt at its whole guide and not at a piece of it. */
export function isWholeSpan(span) {
  return span.tracedShare >= WHOLE_SHARE;
}
