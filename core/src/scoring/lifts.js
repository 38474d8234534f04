import { getDistance } from '../geometry/index.js';
import { getEndpoints } from './sampledCurve.js';
import { isWholeSpan } from './span.js';
import { getGuideTurns } from './stepModel.js';

/** The longest line that a hand is expected to draw without repositioning. */
export const MAX_SINGLE_STROKE_LENGTH = 900;

/**
 * Counts the lifts between the `attempts` that draw `guide` in pieces. One lift is free at each
 * corner or tight curve, and one for each MAX_SINGLE_STROKE_LENGTH of the guide.
 */
export function countNeedlessLifts(guide, attempts, tolerance) {
  const ownAttempts = attempts.filter((attempt) => attempt.guide === guide);
  const pieceCount = ownAttempts.filter(({ spans }) => !isWholeSpan(spans[0])).length;
  const liftCount = Math.min(pieceCount, ownAttempts.length - 1);
  if (liftCount <= 0) return 0;

  const endpoints = ownAttempts.flatMap(({ curve }) => getEndpoints(curve));
  const jointCount = getGuideTurns(guide)
    .filter((turn) => getDistance(turn, guide.samples[0]) > guide.spacing)
    .filter((turn) => endpoints.some((point) => getDistance(point, turn) <= tolerance)).length;
  const freeLiftCount = jointCount + Math.floor(guide.length / MAX_SINGLE_STROKE_LENGTH);
  return Math.max(0, liftCount - freeLiftCount);
}
