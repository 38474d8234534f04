/** Faults in what the stroke attempted. Each one outranks any fault in how well it was drawn. */
import { findMaxBy, getDistance, getMean } from '../geometry/index.js';
import { countNeedlessLifts } from '../scoring/lifts.js';
import { getAlignment, getEndpoints } from '../scoring/sampledCurve.js';
import { isWholeSpan } from '../scoring/span.js';
import { describeGuideDirection } from './directions.js';

const MAX_SCRIBBLE_ECONOMY = 0.7;
const MAX_DAB_EXTENT = 1 / 3;
const MIN_SCRATCH_LIFT_COUNT = 2;
const MIN_BACKTRACK_REVERSAL_COUNT = 2;
const MIN_BACKTRACK_SHARE = 0.03;
const MIN_PARALLEL_ALIGNMENT = 0.8;

/** Returns the stroke sample that is farthest from the guide. */
export function findFarthestSample({ curve, projections }) {
  return findMaxBy(curve.samples, (_sample, index) => projections[index].distance);
}

function listAlignments({ curve, projections }) {
  return projections.map((nearest, index) =>
    getAlignment(curve, index, nearest.guide, nearest.index),
  );
}

function detectOffGuide({ analysis, tolerance }) {
  if (analysis.meanDistance <= tolerance) return null;
  const variant = analysis.guide.isDot && analysis.inkLength < tolerance ? 'missedDot' : undefined;
  return { fault: 'offGuide', variant, spot: findFarthestSample(analysis) };
}

function detectShortStrokes({ analysis, earlierAttempts, tolerance }) {
  const { guide, spans, curve } = analysis;
  if (isWholeSpan(spans[0])) return null;
  const pieces = [...earlierAttempts, analysis].filter(
    (attempt) => attempt.meanDistance <= tolerance && !isWholeSpan(attempt.spans[0]),
  );
  if (countNeedlessLifts(guide, pieces, tolerance) < MIN_SCRATCH_LIFT_COUNT) return null;
  return { fault: 'chickenScratch', spot: curve.samples[0] };
}

function detectDab({ analysis, earlierAttempts }) {
  if (analysis.extentFactor > MAX_DAB_EXTENT) return null;
  const isTouchUp = earlierAttempts.some(
    ({ guide, spans }) => guide === analysis.guide && isWholeSpan(spans[0]),
  );
  return {
    fault: 'dab',
    variant: isTouchUp ? 'touchUp' : undefined,
    spot: analysis.curve.samples[0],
  };
}

/** Detects chicken scratch without lifts: the pen runs both ways along the guide. */
function detectBacktracking({ analysis }) {
  const { reversals } = analysis.motion;
  if (reversals.length < MIN_BACKTRACK_REVERSAL_COUNT) return null;
  const alignments = listAlignments(analysis);
  const forwardCount = alignments.filter((value) => value > MIN_PARALLEL_ALIGNMENT).length;
  const backwardCount = alignments.filter((value) => value < -MIN_PARALLEL_ALIGNMENT).length;
  if (Math.min(forwardCount, backwardCount) < MIN_BACKTRACK_SHARE * alignments.length) return null;
  return { fault: 'chickenScratch', variant: 'backtracking', spot: reversals[0] };
}

function detectScribble({ analysis }) {
  if (analysis.economyFactor > MAX_SCRIBBLE_ECONOMY) return null;
  return { fault: 'scribble', spot: findFarthestSample(analysis) };
}

function isDrawnBackwards(analysis, tolerance) {
  const [start, end] = getEndpoints(analysis.curve);
  const [guideStart, guideEnd] = getEndpoints(analysis.guide);
  const forwardError = getDistance(start, guideStart) + getDistance(end, guideEnd);
  const backwardError = getDistance(start, guideEnd) + getDistance(end, guideStart);
  // Tangents are ambiguous where a letter retraces itself, so the ends decide whenever they can.
  const doEndsDecide =
    Math.min(forwardError, backwardError) < 2 * tolerance &&
    Math.abs(forwardError - backwardError) > 2 * tolerance;
  return doEndsDecide ? backwardError < forwardError : getMean(listAlignments(analysis)) < 0;
}

function detectWrongDirection({ analysis, isDirected, tolerance }) {
  if (!isDirected || analysis.guide.isDot || !isDrawnBackwards(analysis, tolerance)) return null;
  const detail = describeGuideDirection(analysis.guide);
  return { fault: 'wrongDirection', detail, spot: getEndpoints(analysis.curve)[1] };
}

/** Checks only the preceding guide, so that one skipped stroke gives one hint. */
function detectWrongOrder({ analysis, earlierAttempts, guides, isDirected }) {
  const precedingGuide = guides[guides.indexOf(analysis.guide) - 1];
  if (!isDirected || !precedingGuide) return null;
  const hasDrawn = (attempts, guide) =>
    attempts.some(({ spans }) => spans.some((span) => span.guide === guide));
  const isRedraw = hasDrawn(earlierAttempts, analysis.guide);
  if (isRedraw || hasDrawn([...earlierAttempts, analysis], precedingGuide)) return null;
  return { fault: 'wrongOrder', spot: analysis.curve.samples[0] };
}

/** Returns the first finding that applies, or null. */
export function findAttemptFault(context) {
  return (
    detectOffGuide(context) ??
    detectShortStrokes(context) ??
    detectDab(context) ??
    detectBacktracking(context) ??
    detectScribble(context) ??
    detectWrongDirection(context) ??
    detectWrongOrder(context)
  );
}
