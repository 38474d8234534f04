import { getMean } from '../geometry/index.js';
import { getDistancePastEnd, getTangent } from '../scoring/sampledCurve.js';

const SMOOTHING_RADIUS = 5;
const MAX_ADVANCE_RATIO = 3;
/** Keeps the shift fit stable on a straight guide, where a shift along the line is unobservable. */
const RIDGE_WEIGHT = 0.03;

/** Returns true when the nearest point leaps to another part of the guide, as at a crossing. */
function isProjectionJump(previous, nearest, strokeSpacing) {
  const { guide, index } = nearest;
  const maxAdvance = MAX_ADVANCE_RATIO * Math.max(strokeSpacing, guide.spacing);
  return guide !== previous.guide || Math.abs(index - previous.index) * guide.spacing > maxAdvance;
}

/**
 * Lists the signed distance from the guide at each stroke sample that runs alongside it. The normal
 * points to the right of the pen's travel, so the sign also holds where a guide retraces itself.
 *
 * @returns {{point: object, normalX: number, normalY: number, offset: number, isJump: boolean}[]}
 */
export function buildOffsetProfile({ curve, projections }) {
  const profile = [];
  projections.forEach((nearest, index) => {
    if (!nearest.guide.isClosed && getDistancePastEnd(nearest.guide, nearest) > 0) return;
    const tangent = getTangent(nearest.guide, nearest.index);
    const heading = getTangent(curve, index);
    const sign = tangent.x * heading.x + tangent.y * heading.y < 0 ? -1 : 1;
    const normalX = -tangent.y * sign;
    const normalY = tangent.x * sign;
    const offset = nearest.offsetX * normalX + nearest.offsetY * normalY;
    const isJump = isProjectionJump(projections[index - 1] ?? nearest, nearest, curve.spacing);
    profile.push({ point: curve.samples[index], normalX, normalY, offset, isJump });
  });
  return profile;
}

/** Fits the translation of the guide that best explains `profile`, by ridge least squares. */
export function fitShift(profile) {
  let xx = RIDGE_WEIGHT * (profile.length + 1);
  let yy = xx;
  let xy = 0;
  let xOffset = 0;
  let yOffset = 0;
  profile.forEach(({ normalX, normalY, offset }) => {
    xx += normalX * normalX;
    yy += normalY * normalY;
    xy += normalX * normalY;
    xOffset += normalX * offset;
    yOffset += normalY * offset;
  });
  const determinant = xx * yy - xy * xy;
  return {
    x: (xOffset * yy - yOffset * xy) / determinant,
    y: (yOffset * xx - xOffset * xy) / determinant,
  };
}

/** Returns the offsets of `profile` that remain once `shift` is taken away. */
export function subtractShift(profile, shift) {
  return profile.map(
    ({ normalX, normalY, offset }) => offset - normalX * shift.x - normalY * shift.y,
  );
}

/**
 * Projects `offsets` onto the first three Legendre polynomials.
 *
 * @returns `mean`; `rise`, from the first offset to the last; `sag`, from the ends to the middle;
 *   and the `residuals` that these three leave
 */
export function fitQuadraticTrend(offsets) {
  const getLinear = (index) => (2 * index + 1) / offsets.length - 1;
  const linears = offsets.map((_offset, index) => getLinear(index));
  const quadratics = linears.map((linear) => 1.5 * linear * linear - 0.5);
  const mean = getMean(offsets);
  const slope = 3 * getMean(offsets.map((offset, index) => (offset - mean) * linears[index]));
  const bend = 5 * getMean(offsets.map((offset, index) => (offset - mean) * quadratics[index]));
  const residuals = offsets.map(
    (offset, index) => offset - mean - slope * linears[index] - bend * quadratics[index],
  );
  return { mean, rise: 2 * slope, sag: -1.5 * bend, residuals };
}

/** Averages `values`, which are `spacing` apart, over SMOOTHING_RADIUS to remove digitiser noise. */
export function smoothValues(values, spacing) {
  const radius = Math.round(SMOOTHING_RADIUS / spacing);
  return values.map((_value, index) =>
    getMean(values.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}

/** Returns the indexes of the alternating peaks and troughs of `values` at least `minSwing` apart. */
export function findExtrema(values, minSwing) {
  const extrema = [];
  let lowIndex = 0;
  let highIndex = 0;
  let direction = 0;
  values.forEach((value, index) => {
    if (value < values[lowIndex]) lowIndex = index;
    if (value > values[highIndex]) highIndex = index;
    if (direction <= 0 && value - values[lowIndex] >= minSwing) {
      extrema.push(lowIndex);
      highIndex = index;
      direction = 1;
    } else if (direction >= 0 && values[highIndex] - value >= minSwing) {
      extrema.push(highIndex);
      lowIndex = index;
      direction = -1;
    }
  });
  return direction === 0 ? [] : [...extrema, direction > 0 ? highIndex : lowIndex];
}
