import { clamp } from './statistics.js';

/** Side of the square coordinate space that holds every stroke and guide. */
export const CANVAS_SIZE = 1000;

export function getDistance(a, b) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Returns the point at `fraction` (0-1) from `a` to `b`, with `t` and `p` where both have them. */
export function interpolatePoint(a, b, fraction) {
  const point = { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
  if (a.t !== undefined && b.t !== undefined) point.t = a.t + (b.t - a.t) * fraction;
  if (a.p !== undefined && b.p !== undefined) point.p = a.p + (b.p - a.p) * fraction;
  return point;
}

/** Returns the fraction (0-1) along the segment `start`-`end` that is nearest to `point`. */
function projectOntoSegment(point, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) return 0;
  return clamp(((point.x - start.x) * dx + (point.y - start.y) * dy) / squaredLength, 0, 1);
}

export function getDistanceToSegment(point, start, end) {
  return getDistance(point, interpolatePoint(start, end, projectOntoSegment(point, start, end)));
}

/** Returns the change of heading at `vertex` in radians (-π to π); positive is clockwise on screen. */
export function getTurnAngle(previous, vertex, next) {
  const inX = vertex.x - previous.x;
  const inY = vertex.y - previous.y;
  const outX = next.x - vertex.x;
  const outY = next.y - vertex.y;
  const cross = inX * outY - inY * outX;
  const dot = inX * outX + inY * outY;
  return cross === 0 && dot === 0 ? 0 : Math.atan2(cross, dot);
}

/** Returns the axis-aligned bounding box of a non-empty array of points. */
export function getBounds(points) {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY, width: maxX - minX, height: maxY - minY };
}
