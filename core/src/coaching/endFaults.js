/** Faults at the ends of a stroke: overshooting, stopping short and leaving a shape open. */
import { clamp, getDistance, getMean, interpolatePoint } from '../geometry/index.js';
import { MAX_SINGLE_STROKE_LENGTH } from '../scoring/lifts.js';
import { findNearest, getDistancePastEnd, getEndpoints } from '../scoring/sampledCurve.js';
import { isWholeSpan } from '../scoring/span.js';
import { getGuideCorners } from '../scoring/stepModel.js';

const END_ERROR_RATIO = 0.6;
const MIN_END_ERROR = 12;
const MAX_END_ERROR = 22;
const MAX_PIECE_SHARE = 0.7;

function getEndThreshold(tolerance) {
  return clamp(END_ERROR_RATIO * tolerance, MIN_END_ERROR, MAX_END_ERROR);
}

/** Returns the share (0-1) of the main guide drawn by this stroke and the pieces that it adds to. */
export function getDrawnShare({ analysis, earlierAttempts, tolerance }) {
  const [span] = analysis.spans;
  const earlierSpans = earlierAttempts
    .filter(({ meanDistance }) => meanDistance <= tolerance)
    .flatMap(({ spans }) => spans)
    .filter((other) => other.guide === span.guide && !(isWholeSpan(span) && isWholeSpan(other)));
  const spans = [span, ...earlierSpans];
  return getMean(
    span.tracedFlags.map((_flag, index) => (spans.some((s) => s.tracedFlags[index]) ? 1 : 0)),
  );
}

/** Returns the distance from either end of `curve` to the quarter of it at the other end. */
export function getClosureGap(curve) {
  const [start, end] = getEndpoints(curve);
  const count = Math.ceil(curve.samples.length / 4);
  return Math.min(
    ...curve.samples.slice(-count).map((sample) => getDistance(sample, start)),
    ...curve.samples.slice(0, count).map((sample) => getDistance(sample, end)),
  );
}

/** Returns true when the pen lifted at a corner, or part of the way along a long contour. */
function isDeliberateLift({ guide, curve }, drawnShare, tolerance) {
  if (guide.length >= MAX_SINGLE_STROKE_LENGTH && drawnShare < MAX_PIECE_SHARE) return true;
  const [start, end] = getEndpoints(curve);
  const radius = Math.min(getEndThreshold(tolerance), ((1 - drawnShare) * guide.length) / 2);
  const isAtAny = (vertices, point) =>
    vertices.some((vertex) => getDistance(vertex, point) <= radius);
  const corners = getGuideCorners(guide);
  return isAtAny(corners, end) || (isAtAny(corners, start) && isAtAny(getEndpoints(guide), end));
}

function measureOvershoots({ analysis, tolerance }, shift) {
  const { curve, projections } = analysis;
  return [curve.samples.length - 1, 0].flatMap((sampleIndex) => {
    const { guide, index } = projections[sampleIndex];
    if (guide.isClosed) return [];
    const spot = curve.samples[sampleIndex];
    const unshifted = findNearest(guide, { x: spot.x - shift.x, y: spot.y - shift.y }, index);
    const distance = Math.min(
      getDistancePastEnd(guide, projections[sampleIndex]),
      getDistancePastEnd(guide, unshifted),
    );
    const variant = sampleIndex === 0 ? 'earlyStart' : undefined;
    return [{ fault: 'overshoot', variant, severity: distance / getEndThreshold(tolerance), spot }];
  });
}

/** Returns the finding for a closed guide of which `missingLength` is undrawn. */
function measureOpening({ analysis, earlierAttempts, tolerance }, missingLength, isDeliberate) {
  const { guide, curve, spans } = analysis;
  const [start, end] = getEndpoints(curve);
  // Near a point or in a narrow shape, the undrawn part also lies alongside the ink.
  const isOnlyStroke =
    spans.length === 1 && earlierAttempts.every((other) => other.guide !== guide);
  const visibleGap = isOnlyStroke ? Math.min(getClosureGap(curve), guide.length - curve.length) : 0;
  return {
    fault: 'unclosed',
    variant: isDeliberate ? 'lastSide' : undefined,
    severity: Math.max(missingLength, visibleGap) / getEndThreshold(tolerance),
    spot: getDistance(start, end) <= tolerance ? interpolatePoint(start, end, 0.5) : end,
  };
}

function measureShortfall(context, shift) {
  const { analysis, tolerance } = context;
  const { guide, curve } = analysis;
  const drawnShare = getDrawnShare(context);
  // The player moves on after a nearly whole stroke, so its gap is named even at a corner.
  const isWhole = isWholeSpan(analysis.spans[0]);
  const isDeliberate = isDeliberateLift(analysis, drawnShare, tolerance);
  if (isDeliberate && !isWhole) return [];

  const missingLength = (1 - drawnShare) * guide.length;
  if (guide.isClosed) return [measureOpening(context, missingLength, isDeliberate)];
  if (missingLength === 0) return [];

  const threshold = getEndThreshold(tolerance);
  const [start, end] = getEndpoints(curve);
  const getGap = (point) => Math.min(...getEndpoints(guide).map((tip) => getDistance(tip, point)));
  const isLateStart = getGap(end) < (isWhole ? getGap(start) : threshold);
  const spot = isLateStart ? start : end;
  const gap = isWhole ? Math.min(missingLength, getGap(spot)) : missingLength;
  const finding = {
    fault: 'stoppedShort',
    severity: (gap - Math.hypot(shift.x, shift.y)) / threshold,
    spot,
  };
  if (isLateStart) return [{ ...finding, variant: 'lateStart' }];
  const isUnfinished = isDeliberate || drawnShare < MAX_PIECE_SHARE;
  return [isUnfinished ? { ...finding, variant: 'unfinished' } : finding];
}

/** Lists the findings at the stroke's ends. `shift`, the whole stroke's drift, is discounted. */
export function measureEndFaults(context, shift) {
  return [...measureOvershoots(context, shift), ...measureShortfall(context, shift)];
}
