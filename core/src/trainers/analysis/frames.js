import { CANVAS_SIZE, getBounds } from '../../geometry/index.js';

// A frame is a local coordinate system: `{x, y}` is its origin and `angle` its x axis in radians.

const CANVAS_MARGIN = 80;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the heading from `start` to `end` in radians; positive is clockwise on screen. */
export function getHeading(start, end) {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** Wraps `angle` to ±period / 2. A period of π compares undirected lines. */
export function wrapAngle(angle, period = 2 * Math.PI) {
  return angle - period * Math.round(angle / period);
}

export function movePoint(point, angle, distance) {
  return { x: point.x + distance * Math.cos(angle), y: point.y + distance * Math.sin(angle) };
}

/** Converts `points` from the coordinates of `frame` to canvas coordinates. */
export function toCanvasPoints(points, frame) {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  return points.map(({ x, y }) => ({
    x: frame.x + x * cos - y * sin,
    y: frame.y + x * sin + y * cos,
  }));
}

/** Converts `points` from canvas coordinates to the coordinates of `frame`. */
export function toLocalPoints(points, frame) {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  return points.map(({ x, y }) => ({
    x: (x - frame.x) * cos + (y - frame.y) * sin,
    y: (y - frame.y) * cos - (x - frame.x) * sin,
  }));
}

/** Returns a frame at `angle`, with a random origin that keeps `localPoints` on the canvas. */
export function placeFrame(random, localPoints, angle) {
  const bounds = getBounds(toCanvasPoints(localPoints, { x: 0, y: 0, angle }));
  const pickOrigin = (min, size) => {
    const freeSpace = Math.max(0, CANVAS_SIZE - 2 * CANVAS_MARGIN - size);
    return (CANVAS_SIZE - size) / 2 - min + freeSpace * random.nextFloat(-0.3, 0.3);
  };
  return {
    x: pickOrigin(bounds.minX, bounds.width),
    y: pickOrigin(bounds.minY, bounds.height),
    angle,
  };
}
