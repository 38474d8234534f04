import {
  divideRange,
  findMaxBy,
  getCumulativeLengths,
  getDistanceToSegment,
  getMean,
  getRootMeanSquare,
  samplePolyline,
} from '../../geometry/index.js';

/** Returns `intervalCount + 1` points at equal arc lengths along a non-empty polyline. */
export function dividePolyline(points, intervalCount) {
  const lengths = getCumulativeLengths(points);
  return samplePolyline(points, lengths, divideRange(0, lengths.at(-1), intervalCount));
}

/** Evaluates `getPoint(fraction)` at `intervalCount + 1` fractions from 0 to 1. */
export function sampleCurve(getPoint, intervalCount) {
  return divideRange(0, 1, intervalCount).map(getPoint);
}

export function getCentroid(points) {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

/** Returns the index of the vertex nearest to `point`, and the distance to its two segments. */
export function findNearestVertex(polyline, point) {
  const vertex = findMaxBy(polyline, ({ x, y }) => -((x - point.x) ** 2 + (y - point.y) ** 2));
  const index = polyline.indexOf(vertex);
  const distance = Math.min(
    getDistanceToSegment(point, vertex, polyline[index - 1] ?? vertex),
    getDistanceToSegment(point, vertex, polyline[index + 1] ?? vertex),
  );
  return { index, distance };
}

/**
 * Returns the distance from each of `points` to `reference`, a polyline with as many points. Only
 * segments within `searchRadius` indexes are searched, so parts drawn out of order do not match.
 */
export function getOrderedDistances(points, reference, searchRadius) {
  return points.map((point, index) => {
    const neighbors = reference.slice(Math.max(0, index - searchRadius), index + searchRadius + 1);
    return findNearestVertex(neighbors, point).distance;
  });
}

/** Returns the two-way root mean square distance between polylines of equal point count. */
export function getOutlineDistance(a, b, searchRadius) {
  return getRootMeanSquare([
    ...getOrderedDistances(a, b, searchRadius),
    ...getOrderedDistances(b, a, searchRadius),
  ]);
}
