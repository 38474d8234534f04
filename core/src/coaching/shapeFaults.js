/** Faults in the shape of a stroke, read from its signed distance to the guide. */
import {
  findMaxBy,
  getDistance,
  getMean,
  getMedian,
  getRootMeanSquare,
  getSum,
} from '../geometry/index.js';
import { findNearest, getEndpoints } from '../scoring/sampledCurve.js';
import { getGuideCorners, getGuideTurns } from '../scoring/stepModel.js';
import { describeVector, isClockwise } from './directions.js';
import { findExtrema, fitQuadraticTrend, smoothValues, subtractShift } from './offsetProfile.js';

// The error at which each fault is worth naming, as a share of the tolerance.
const DRIFT_RATIO = 0.25;
const BOW_RATIO = 0.33;
const TILT_RATIO = 0.6;
const WOBBLE_RATIO = 0.22;
const PROPORTION_RATIO = 1;
const CORNER_RATIO = 0.25;
const MIN_VISIBLE_ERROR = 6;

const MIN_SWING_COUNT = 4;
const MIN_SWING_SLOPE = 0.11;
const MAX_SWING_LENGTH = 160;
const TURN_RADIUS = 12;
const MIN_WOBBLE_SHARE = 0.2;
const MAX_BOW_END_SHARE = 0.5;

function getThreshold(ratio, tolerance) {
  return Math.max(MIN_VISIBLE_ERROR, ratio * tolerance);
}

function findFarthestEntry(profile) {
  return findMaxBy(profile, ({ offset }) => Math.abs(offset));
}

function describeOffset({ normalX, normalY }, offset) {
  return describeVector({ x: normalX * offset, y: normalY * offset });
}

/** Measures repeated short swings from side to side in the `residuals` of the best smooth fit. */
function measureWobble({ analysis, tolerance }, profile, residuals) {
  const { spacing } = analysis.curve;
  const threshold = getThreshold(WOBBLE_RATIO, tolerance);
  const values = smoothValues(residuals, spacing);
  const extrema = findExtrema(values, 0.75 * threshold);
  const turns = analysis.spans.flatMap(({ guide }) => getGuideTurns(guide));
  const isAtTurn = ({ point }) => turns.some((turn) => getDistance(turn, point) <= TURN_RADIUS);
  const swings = extrema
    .slice(1)
    .map((to, index) => {
      const entries = profile.slice(extrema[index], to + 1);
      const size = Math.abs(values[to] - values[extrema[index]]);
      return { to, entries, size, sampleCount: entries.length - 1 };
    })
    .filter(({ sampleCount }) => sampleCount * spacing <= MAX_SWING_LENGTH)
    .filter(({ size, sampleCount }) => size >= MIN_SWING_SLOPE * sampleCount * spacing)
    // The offset leaps at the guide's turns and crossings, even under a steady hand.
    .filter(({ entries }) => !entries.some((entry) => entry.isJump || isAtTurn(entry)));
  const share = getSum(swings.map(({ sampleCount }) => sampleCount)) / values.length;
  if (swings.length < MIN_SWING_COUNT || share < MIN_WOBBLE_SHARE) return [];

  const severity = getMean(swings.map(({ size }) => size)) / threshold;
  return [
    { fault: 'wobble', severity, spot: profile[findMaxBy(swings, ({ size }) => size).to].point },
  ];
}

/** Measures a stroke of the right shape that is displaced by `shift`. */
function measureShift({ tolerance }, profile, shift) {
  return {
    fault: 'drift',
    severity: Math.hypot(shift.x, shift.y) / getThreshold(DRIFT_RATIO, tolerance),
    detail: describeVector(shift).side,
    spot: findFarthestEntry(profile).point,
  };
}

/** Names a smooth `trend` as a bow, a tilt or a drift along one side. */
function measureTrend({ analysis, tolerance }, profile, { mean, rise, sag }) {
  const { guide, curve } = analysis;
  const isSimpleLine = !guide.isClosed && getGuideCorners(guide).length === 0;
  const middle = profile[profile.length >> 1];
  const farthest = findFarthestEntry(profile);
  const endOffset = mean - (2 * sag) / 3;
  const isBowed =
    Math.abs(endOffset) <= MAX_BOW_END_SHARE * Math.max(Math.abs(endOffset + sag), Math.abs(sag));
  if (isSimpleLine && isBowed && Math.abs(sag) > Math.abs(rise) / 2) {
    const severity = Math.abs(sag) / getThreshold(BOW_RATIO, tolerance);
    return {
      fault: 'bow',
      severity,
      detail: describeOffset(middle, sag).heading,
      spot: middle.point,
    };
  }
  // A line that crosses its guide is tilted; one that stays on one side has drifted.
  if (isSimpleLine && Math.abs(mean) < Math.abs(rise) / 4) {
    const severity = Math.abs(rise) / getThreshold(TILT_RATIO, tolerance);
    return { fault: 'tilt', severity, spot: farthest.point };
  }
  const closedSide = mean > 0 === isClockwise(curve.samples) ? 'inside' : 'outside';
  return {
    fault: 'drift',
    severity: Math.abs(mean) / getThreshold(DRIFT_RATIO, tolerance),
    detail: guide.isClosed ? closedSide : describeOffset(farthest, farthest.offset).side,
    spot: farthest.point,
  };
}

/** Returns true when the `projections` of part of a stroke fall on both sides of `corner`. */
function doesPassCorner(projections, guide, corner) {
  const cornerIndex = findNearest(guide, corner).index;
  const period = guide.samples.length - 1;
  const advances = projections
    .filter((nearest) => nearest.guide === guide)
    .map(({ index }) => index - cornerIndex)
    .map((advance) => (guide.isClosed ? advance - period * Math.round(advance / period) : advance));
  return advances.some((advance) => advance < -1) && advances.some((advance) => advance > 1);
}

/** Measures by how much the stroke misses each corner, beyond what its sides' error explains. */
function measureCorners({ analysis, tolerance }, profile, shift) {
  const { curve, guide, projections } = analysis;
  const corners = getGuideCorners(guide);
  if (corners.length === 0) return [];

  const sideError = getMedian(subtractShift(profile, shift).map(Math.abs));
  const reach = Math.ceil(tolerance / curve.spacing);
  return corners.flatMap((corner) => {
    const target = { x: corner.x + shift.x, y: corner.y + shift.y };
    const nearest = findNearest(curve, target, 0, 3 * tolerance);
    const spot = nearest && curve.samples[nearest.index];
    if (!spot || getEndpoints(curve).some((end) => getDistance(end, spot) < tolerance)) return [];
    const nearby = projections.slice(Math.max(0, nearest.index - reach), nearest.index + reach + 1);
    if (!doesPassCorner(nearby, guide, corner)) return [];
    // Sides that are off by d meet d / cos(angle / 2) from the corner; resampling also cuts it.
    const explained = sideError / Math.cos(corner.angle / 2) + curve.spacing / 4;
    const severity = (nearest.distance - explained) / getThreshold(CORNER_RATIO, tolerance);
    return [{ fault: 'roundedCorner', severity, spot }];
  });
}

/** Measures how much wider or taller than its guide a whole round shape came out. */
function measureProportion({ analysis, tolerance }, profile) {
  const { guide, curve, spans } = analysis;
  const isRoundShape = guide.isClosed && getGuideCorners(guide).length === 0;
  if (!isRoundShape || spans.length > 1 || spans[0].tracedShare < 1) return [];
  const excessWidth =
    curve.bounds.width - guide.bounds.width - (curve.bounds.height - guide.bounds.height);
  const severity = Math.abs(excessWidth) / getThreshold(PROPORTION_RATIO, tolerance);
  const detail = excessWidth > 0 ? 'wide' : 'tall';
  return [{ fault: 'proportion', severity, detail, spot: findFarthestEntry(profile).point }];
}

/** Lists the shape findings of a stroke with the offset `profile` and fitted `shift`. */
export function measureShapeFaults(context, profile, shift) {
  if (profile.length === 0) return [];
  const trend = fitQuadraticTrend(profile.map(({ offset }) => offset));
  const shiftResiduals = subtractShift(profile, shift);
  const isShifted = getRootMeanSquare(shiftResiduals) < getRootMeanSquare(trend.residuals);
  return [
    isShifted ? measureShift(context, profile, shift) : measureTrend(context, profile, trend),
    ...measureWobble(context, profile, isShifted ? shiftResiduals : trend.residuals),
    ...measureCorners(context, profile, shift),
    ...measureProportion(context, profile),
  ];
}
