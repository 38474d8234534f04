import simplify from 'simplify-js';
import { getDistance, interpolatePoint } from './points.js';

const CLOSED_GAP = 1;

/** Returns the arc length from the first point to each point of `points`. */
export function getCumulativeLengths(points) {
  const lengths = points.length === 0 ? [] : [0];
  for (let index = 1; index < points.length; index++) {
    lengths.push(lengths[index - 1] + getDistance(points[index - 1], points[index]));
  }
  return lengths;
}

export function getPolylineLength(points) {
  return getCumulativeLengths(points).pop() ?? 0;
}

/** Returns true when `points` has a length and ends where it starts. A dot is not closed. */
export function isClosedPolyline(points) {
  return (
    points.length > 2 &&
    getDistance(points[0], points[points.length - 1]) <= CLOSED_GAP &&
    getPolylineLength(points) > CLOSED_GAP
  );
}

/**
 * Interpolates `points` at each of the ascending `targets`. `keys` holds one non-decreasing value
 * for each point, such as its arc length or time. Targets outside `keys` give the end points.
 */
export function samplePolyline(points, keys, targets) {
  const lastIndex = points.length - 1;
  let index = 0;
  return targets.map((target) => {
    while (index < lastIndex && keys[index + 1] < target) index++;
    const nextIndex = index < lastIndex ? index + 1 : index;
    const span = keys[nextIndex] - keys[index];
    const fraction = span > 0 && target > keys[index] ? (target - keys[index]) / span : 0;
    return interpolatePoint(points[index], points[nextIndex], fraction);
  });
}

/** Returns `intervalCount + 1` evenly spaced values from `start` to `end`. */
export function divideRange(start, end, intervalCount) {
  const values = [start];
  for (let index = 1; index <= intervalCount; index++) {
    values.push(start + ((end - start) * index) / intervalCount);
  }
  return values;
}

/** Returns the point at arc length `length` along a non-empty polyline. */
export function getPointAtLength(points, length) {
  return samplePolyline(points, getCumulativeLengths(points), [length])[0];
}

/**
 * Returns evenly spaced points along `points`, both ends included, at most `spacing` apart unless
 * that would exceed `maxPointCount`. A polyline of zero length gives one point.
 */
export function resamplePolyline(points, spacing, maxPointCount = 100000) {
  if (points.length === 0) return [];
  const lengths = getCumulativeLengths(points);
  const totalLength = lengths[lengths.length - 1];
  const intervalCount = Math.min(Math.ceil(totalLength / spacing), maxPointCount - 1);
  return samplePolyline(points, lengths, divideRange(0, totalLength, intervalCount));
}

/** Returns the subset of `points` that stays within `tolerance` of it (Ramer-Douglas-Peucker). */
export function simplifyPolyline(points, tolerance) {
  return simplify(points, tolerance, true);
}

/** Keeps both ends of `points`, and each point at least `minDistance` from the last one kept. */
export function decimatePolyline(points, minDistance) {
  const kept = points.slice(0, 1);
  let anchor = points[0];
  for (let index = 1; index < points.length; index++) {
    if (index === points.length - 1 || getDistance(anchor, points[index]) >= minDistance) {
      anchor = points[index];
      kept.push(anchor);
    }
  }
  return kept;
}
