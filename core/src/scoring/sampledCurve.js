import {
  getBounds,
  getDistance,
  getMean,
  getPolylineLength,
  resamplePolyline,
} from '../geometry/index.js';

const TANGENT_ARM_LENGTH = 5;

/** Resamples a non-empty `polyline` evenly, which is what the searches below depend on. */
export function createSampledCurve(polyline, maxSpacing, maxSampleCount) {
  const samples = resamplePolyline(polyline, maxSpacing, maxSampleCount);
  const length = getPolylineLength(polyline);
  const spacing = samples.length > 1 ? length / (samples.length - 1) : maxSpacing;
  return { samples, length, spacing, bounds: getBounds(samples) };
}

/** Returns the unit direction of `curve` at sample `index`, or a zero vector on a dot. */
export function getTangent({ samples, spacing }, index) {
  const arm = Math.ceil(TANGENT_ARM_LENGTH / spacing);
  const before = samples[index > arm ? index - arm : 0];
  const after = samples[index + arm < samples.length ? index + arm : samples.length - 1];
  const dx = after.x - before.x;
  const dy = after.y - before.y;
  const length = Math.sqrt(dx * dx + dy * dy) || 1;
  return { x: dx / length, y: dy / length };
}

/** Returns the cosine of the angle between two curves at the given sample indexes. */
export function getAlignment(curve, index, otherCurve, otherIndex) {
  const tangent = getTangent(curve, index);
  const otherTangent = getTangent(otherCurve, otherIndex);
  return tangent.x * otherTangent.x + tangent.y * otherTangent.y;
}

/** Projects (`x`, `y`) onto the two segments that meet at sample `index`. */
function refineNearest(samples, index, x, y) {
  const vertex = samples[index];
  const toX = x - vertex.x;
  const toY = y - vertex.y;
  let offsetX = toX;
  let offsetY = toY;
  for (let neighbor = index - 1; neighbor <= index + 1; neighbor += 2) {
    if (neighbor < 0 || neighbor >= samples.length) continue;
    const dx = samples[neighbor].x - vertex.x;
    const dy = samples[neighbor].y - vertex.y;
    const fraction = (toX * dx + toY * dy) / (dx * dx + dy * dy);
    if (!(fraction > 0 && fraction <= 1)) continue;
    const normalX = toX - fraction * dx;
    const normalY = toY - fraction * dy;
    if (normalX * normalX + normalY * normalY < offsetX * offsetX + offsetY * offsetY) {
      offsetX = normalX;
      offsetY = normalY;
    }
  }
  return { index, offsetX, offsetY, distance: Math.sqrt(offsetX * offsetX + offsetY * offsetY) };
}

/**
 * Finds the point of `curve` nearest to `point`, or null when none is within `maxDistance`.
 *
 * The distance changes by at most `spacing` from one sample to the next, so a sample that is n
 * spacings farther than the best so far rules out the next n samples. `hintIndex`, usually the
 * result for the previous point, makes that bound tight from the start.
 *
 * @returns {{index: number, distance: number, offsetX: number, offsetY: number} | null} the nearest
 *   sample's index, and the vector from the curve to `point`
 */
export function findNearest(curve, { x, y }, hintIndex = 0, maxDistance = Infinity) {
  const { samples, spacing, bounds } = curve;
  if (x < bounds.minX - maxDistance || x > bounds.maxX + maxDistance) return null;
  if (y < bounds.minY - maxDistance || y > bounds.maxY + maxDistance) return null;

  const { sqrt } = Math;
  const hintX = samples[hintIndex].x - x;
  const hintY = samples[hintIndex].y - y;
  let bestIndex = hintIndex;
  let bestDistance = Math.min(sqrt(hintX * hintX + hintY * hintY), maxDistance + spacing);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const dx = sample.x - x;
    const dy = sample.y - y;
    const distance = sqrt(dx * dx + dy * dy);
    if (distance < bestDistance) {
      bestDistance = distance;
      bestIndex = index;
    } else {
      const skipCount = (distance - bestDistance) / spacing;
      if (skipCount >= samples.length) break;
      index += skipCount | 0;
    }
  }
  if (bestDistance >= maxDistance + spacing) return null;
  const nearest = refineNearest(samples, bestIndex, x, y);
  return nearest.distance <= maxDistance ? nearest : null;
}

/** Runs findNearest for each of `points`, which follow one another along a path. */
export function findNearestForEach(curve, points, maxDistance = Infinity) {
  let hintIndex = 0;
  return points.map((point) => {
    const nearest = findNearest(curve, point, hintIndex, maxDistance);
    if (nearest) hintIndex = nearest.index;
    return nearest;
  });
}

/** Returns the mean distance from the samples of `curve` to `targetCurve`. */
export function getMeanDistance(curve, targetCurve) {
  return getMean(findNearestForEach(targetCurve, curve.samples).map(({ distance }) => distance));
}

/** Returns the indexes of the samples of `curve` within `radius` of `point`. */
export function findSamplesWithin({ samples, spacing }, point, radius) {
  const indexes = [];
  for (let index = 0; index < samples.length; index++) {
    const distance = getDistance(samples[index], point);
    if (distance <= radius) indexes.push(index);
    else index += Math.floor((distance - radius) / spacing);
  }
  return indexes;
}

/** Returns the longer side of the curve's bounding box. */
export function getSize({ bounds }) {
  return Math.max(bounds.width, bounds.height);
}

export function getEndpoints({ samples }) {
  return [samples[0], samples[samples.length - 1]];
}

/** Returns how far the point behind `nearest` lies past an end of `curve`; 0 alongside it. */
export function getDistancePastEnd(curve, nearest) {
  if (nearest.index > 0 && nearest.index < curve.samples.length - 1) return 0;
  if (curve.samples.length === 1) return nearest.distance;
  const tangent = getTangent(curve, nearest.index);
  const advance = nearest.offsetX * tangent.x + nearest.offsetY * tangent.y;
  return Math.max(0, nearest.index === 0 ? -advance : advance);
}
