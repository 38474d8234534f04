import { getBounds, getDistance } from '@sureline/core/geometry';
import {
  getHeading,
  toCanvasPoints,
  toLocalPoints,
} from '../../../core/src/trainers/analysis/frames.js';
import { getLengthFractions } from './attempts.js';

/** Maps each point through `transform(localPoint, lengthFraction)` in `frame`, keeping t and p. */
export function warpPoints(points, frame, transform) {
  const fractions = getLengthFractions(points);
  const localPoints = toLocalPoints(points, frame).map((point, index) => {
    const { x = point.x, y = point.y } = transform(point, fractions[index]);
    return { x, y };
  });
  return toCanvasPoints(localPoints, frame).map(({ x, y }, index) => {
    const { t, p } = points[index];
    return { x, y, t, p };
  });
}

export const CANVAS_FRAME = { x: 0, y: 0, angle: 0 };
export const getUprightFrame = ({ x, y }) => ({ x, y, angle: 0 });
export const getChordFrame = (points) => ({
  ...points[0],
  angle: getHeading(points[0], points.at(-1)),
});

export function getCenter(points) {
  const { minX, minY, width, height } = getBounds(points);
  return { x: minX + width / 2, y: minY + height / 2 };
}

export const stretchPoints = (points, frame, scaleX, scaleY) =>
  warpPoints(points, frame, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));

export const rotatePoints = (points, pivot, angle) =>
  warpPoints(
    points,
    getUprightFrame(pivot),
    (point) => toCanvasPoints([point], { x: 0, y: 0, angle })[0],
  );

/** Moves each point sideways from the chord by `getOffset(lengthFraction, chordLength)`. */
export function offsetPoints(points, getOffset) {
  const chordLength = getDistance(points[0], points.at(-1));
  return warpPoints(points, getChordFrame(points), ({ y }, fraction) => ({
    y: y + getOffset(fraction, chordLength),
  }));
}

/** Keeps the first `fraction` of the length of `points`. */
export function truncatePoints(points, fraction) {
  const fractions = getLengthFractions(points);
  return points.filter((_point, index) => fractions[index] < fraction);
}
