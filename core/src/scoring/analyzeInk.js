import {
  clamp,
  decimatePolyline,
  getDistance,
  getMean,
  getPolylineLength,
  getSum,
  getWeightedMean,
} from '../geometry/index.js';
import { analyzeMotion, JITTER_DISTANCE } from './confidence.js';
import { buildScores, getDistanceAccuracy } from './formulas.js';
import { couldBeAttemptAt, matchGuides } from './matchGuides.js';
import { createSampledCurve, findNearest, getEndpoints, getSize } from './sampledCurve.js';
import { measureSpan } from './span.js';
import { getGuideTurns, getGuideWeight } from './stepModel.js';

const TARGET_SAMPLE_COUNT = 100;
const MAX_SAMPLE_COUNT = 600;
const MIN_SPACING = 2;
const MAX_SPACING = 12;
const MAX_JUNCTION_GAP = 10;

const MAX_DAB_LENGTH = 25;
const MAX_DAB_SHARE = 0.2;
const FULL_CREDIT_SHARE = 0.25;
const FULL_CREDIT_LENGTH = 150;
const MAX_FREE_INK_RATIO = 1.4;
const ZERO_CREDIT_INK_RATIO = 2.6;

/** Returns true when the stroke joins two different turns or ends of `guide`. */
function isWholeSide(curve, guide, tolerance) {
  const [start, end] = getEndpoints(curve);
  const radius = Math.min(tolerance, getDistance(start, end) / 2);
  const vertices = [...getGuideTurns(guide), ...getEndpoints(guide)];
  return [start, end].every((point) =>
    vertices.some((vertex) => getDistance(point, vertex) < radius),
  );
}

/** Returns 1 for a stroke that draws a fair part of `guide`, falling to 0 for a dab. */
function getExtentFactor(curve, guide, inkLength, tolerance) {
  const fullCreditLength = Math.min(FULL_CREDIT_SHARE * guide.length, FULL_CREDIT_LENGTH);
  if (guide.isDot || inkLength >= fullCreditLength) return 1;
  if (isWholeSide(curve, guide, tolerance)) return 1;
  const isDab = inkLength <= Math.min(MAX_DAB_LENGTH, MAX_DAB_SHARE * guide.length);
  return isDab ? 0 : inkLength / fullCreditLength;
}

/** Returns 1 when there is enough movement to show confidence, falling to 0 for a dab. */
export function getMovementFactor(extentFactor) {
  return Math.min(1, 2 * extentFactor);
}

/** Returns 1 for a stroke about as long as the guide that it traced, falling to 0 for a scribble. */
function getEconomyFactor(spans, inkLength, tolerance) {
  if (spans[0].guide.isDot) return 1;
  const tracedLength = getSum(spans.map((span) => span.tracedShare * span.guide.length));
  const excessRatio = inkLength / (tracedLength + tolerance) - MAX_FREE_INK_RATIO;
  return clamp(1 - excessRatio / (ZERO_CREDIT_INK_RATIO - MAX_FREE_INK_RATIO), 0, 1);
}

/** Lists where `guides` make the hand turn, including the junctions from one guide to the next. */
function listTurns(guides) {
  const junctions = guides.flatMap((guide) =>
    getEndpoints(guide).filter((end) =>
      guides.some((other) => other !== guide && findNearest(other, end, 0, MAX_JUNCTION_GAP)),
    ),
  );
  return [...guides.flatMap(getGuideTurns), ...junctions];
}

/** A stroke that is too short for its nearest guide was aimed at a short one nearby, if any fits. */
function matchIntendedGuides(curve, inkLength, model) {
  const { tolerance } = model;
  const isLongEnoughFor = (guide) => getExtentFactor(curve, guide, inkLength, tolerance) === 1;
  const nearestMatch = matchGuides(curve, model);
  if (isLongEnoughFor(nearestMatch.guides[0])) return nearestMatch;
  const guides = model.guides.filter(
    (guide) => !guide.isDot && couldBeAttemptAt(guide, curve, tolerance) && isLongEnoughFor(guide),
  );
  return guides.length > 0 ? matchGuides(curve, { guides, tolerance }) : nearestMatch;
}

/** Measures an ink stroke, given as sanitized non-empty `points`, against a step with guides. */
export function analyzeInk(points, model) {
  const { tolerance } = model;
  // Decimation removes the length that jitter adds while the pen rests.
  const path = decimatePolyline(points, JITTER_DISTANCE / 2);
  const inkLength = getPolylineLength(decimatePolyline(path, JITTER_DISTANCE));
  const spacing = clamp(inkLength / TARGET_SAMPLE_COUNT, MIN_SPACING, MAX_SPACING);
  const curve = createSampledCurve(path, spacing, MAX_SAMPLE_COUNT);

  const { guides, projections, meanDistance } = matchIntendedGuides(curve, inkLength, model);
  const [guide] = guides;
  const reach = tolerance + 2 * meanDistance;
  const spans = guides.map((followed) => measureSpan(curve, followed, tolerance, reach));

  // Pressing or circling on a dot is not a movement to judge.
  const isDotMark = guide.isDot && getSize(curve) <= tolerance;
  const motion = analyzeMotion(isDotMark ? [] : points, listTurns(guides));
  const extentFactor = getExtentFactor(curve, guide, inkLength, tolerance);
  const economyFactor = getEconomyFactor(spans, inkLength, tolerance);
  const lineAccuracy = getDistanceAccuracy(meanDistance, tolerance) * economyFactor;
  const isDab = extentFactor === 0;
  const coverage = getWeightedMean(
    spans.map((span) => 100 * getMean(span.coveredFlags)),
    guides.map((followed) => getGuideWeight(followed, tolerance)),
  );

  return {
    scores: buildScores({
      accuracy: lineAccuracy * extentFactor,
      coverage,
      confidence: motion.confidence * getMovementFactor(extentFactor),
    }),
    guide,
    curve,
    projections,
    spans,
    motion,
    meanDistance,
    inkLength,
    lineAccuracy,
    extentFactor,
    economyFactor,
    isDab,
  };
}
