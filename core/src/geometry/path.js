import svgpath from 'svgpath';
import { clamp } from './statistics.js';

const FLATNESS_TOLERANCE = 0.1;
const MAX_CURVE_SEGMENT_COUNT = 128;

/** Returns the points after `p0` of a polyline within FLATNESS_TOLERANCE of the cubic Bézier. */
function flattenCubic(p0, p1, p2, p3) {
  const secondDifference = Math.max(
    Math.hypot(p0.x - 2 * p1.x + p2.x, p0.y - 2 * p1.y + p2.y),
    Math.hypot(p1.x - 2 * p2.x + p3.x, p1.y - 2 * p2.y + p3.y),
  );
  // Wang's formula gives the number of uniform subdivisions that meets a flatness bound.
  const requiredCount = Math.ceil(Math.sqrt((0.75 * secondDifference) / FLATNESS_TOLERANCE));
  const segmentCount = clamp(requiredCount, 1, MAX_CURVE_SEGMENT_COUNT);
  const points = [];
  for (let index = 1; index <= segmentCount; index++) {
    const t = index / segmentCount;
    const u = 1 - t;
    points.push({
      x: u * u * (u * p0.x + 3 * t * p1.x) + t * t * (3 * u * p2.x + t * p3.x),
      y: u * u * (u * p0.y + 3 * t * p1.y) + t * t * (3 * u * p2.y + t * p3.y),
    });
  }
  return points;
}

function flattenQuadratic(start, control, end) {
  const toCubicControl = (point) => ({
    x: (point.x + 2 * control.x) / 3,
    y: (point.y + 2 * control.y) / 3,
  });
  return flattenCubic(start, toCubicControl(start), toCubicControl(end), end);
}

function flattenSegment([command, ...values], current, subpathStart) {
  const getPoint = (index) => ({ x: values[2 * index], y: values[2 * index + 1] });
  switch (command.toUpperCase()) {
    case 'H':
      return [{ x: values[0], y: current.y }];
    case 'V':
      return [{ x: current.x, y: values[0] }];
    case 'Q':
      return flattenQuadratic(current, getPoint(0), getPoint(1));
    case 'C':
      return flattenCubic(current, getPoint(0), getPoint(1), getPoint(2));
    case 'Z':
      return [{ ...subpathStart }];
    default:
      return [getPoint(0)];
  }
}

/**
 * Converts SVG path data to one polyline for each subpath. A closed subpath repeats its first point.
 *
 * @throws {Error} when `pathData` is not valid SVG path data
 */
export function flattenPath(pathData) {
  const path = svgpath(pathData);
  if (path.err) throw new Error(`Invalid SVG path data: ${path.err}`);

  const polylines = [];
  path
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'M') polylines.push([]);
      const polyline = polylines[polylines.length - 1];
      polyline.push(...flattenSegment(segment, { x, y }, polyline[0]));
    });
  return polylines;
}

/** Formats `points` as SVG path data to 0.1 units. A single point gives a zero-length line. */
export function formatPolylinePath(points, { isClosed = false } = {}) {
  if (points.length === 0) return '';
  const roundCoordinate = (value) => Math.round(value * 10) / 10;
  const vertices = points.length === 1 ? [points[0], points[0]] : points;
  const pairs = vertices.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`);
  return `M${pairs.join('L')}${isClosed ? 'Z' : ''}`;
}
