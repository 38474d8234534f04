import {
  divideRange,
  getBounds,
  getCumulativeLengths,
  samplePolyline,
} from '@sureline/core/geometry';
import { createRandom } from '@sureline/core/random';
import { tracePolyline } from '../simulatedHand.js';

const STEADY_HAND = { speed: 1000, sampleRate: 60, noise: 1.5, jitter: 0.4 };

/** Returns the arc length at each of `points` as a fraction of the whole. */
export function getLengthFractions(points) {
  const lengths = getCumulativeLengths(points);
  return lengths.map((length) => length / lengths.at(-1));
}

/** Copies the pressure profile of `ideal`, if it has one, onto `points` by arc length. */
function copyPressure(points, ideal) {
  if (ideal[0].p === undefined) return points;
  const samples = samplePolyline(ideal, getLengthFractions(ideal), getLengthFractions(points));
  return points.map((point, index) => ({ ...point, p: samples[index].p }));
}

/** Draws each of `polylines` with a steady hand. `options` are those of tracePolyline. */
function drawPolylines(polylines, { seed = 1, ...options } = {}) {
  return polylines.map((polyline, index) => {
    const points = tracePolyline(polyline, {
      ...STEADY_HAND,
      ...options,
      seed: `${seed}:${index}`,
    });
    return { points: copyPressure(points, polyline) };
  });
}

export const drawIdealAttempt = (exercise, options) =>
  drawPolylines(exercise.idealStrokes, options);

/** Applies a `mistake` of mistakes.js to every stroke of a good attempt. */
export function applyMistake(mistake, { exercise, strokes, seed }) {
  const side = seed % 2 === 0 ? 1 : -1;
  return strokes.map(({ points }, index) => ({
    points: mistake({ exercise, points, index, side }),
  }));
}

/** Returns a stroke through `polyline` at constant speed and pressure, so confidence is high. */
function createSteadyStroke(polyline) {
  const lengths = getCumulativeLengths(polyline);
  return { points: polyline.map(({ x, y }, index) => ({ x, y, t: lengths[index], p: 0.5 })) };
}

/** Returns a dab of `length` units at the start of each ideal stroke, in its direction. */
export function drawDabs(exercise, length) {
  return exercise.idealStrokes.map((ideal) =>
    createSteadyStroke(samplePolyline(ideal, getCumulativeLengths(ideal), [0, length])),
  );
}

/** Replaces each ideal stroke with `unitPolyline` (0-1 on both axes), scaled to its bounding box. */
function drawOverIdealStrokes(exercise, unitPolyline) {
  const padding = 20;
  return exercise.idealStrokes.map((ideal) => {
    const { minX, minY, width, height } = getBounds(ideal);
    return createSteadyStroke(
      unitPolyline.map(({ x, y }) => ({
        x: minX - padding + x * (width + 2 * padding),
        y: minY - padding + y * (height + 2 * padding),
      })),
    );
  });
}

export function drawScribbles(exercise, seed) {
  const random = createRandom(seed);
  const createVertex = () => ({ x: random.nextFloat(), y: random.nextFloat() });
  return drawOverIdealStrokes(exercise, Array.from({ length: 12 }, createVertex));
}

const UNIT_ELLIPSE = divideRange(0, 2 * Math.PI, 32).map((angle) => ({
  x: (1 + Math.cos(angle)) / 2,
  y: (1 + Math.sin(angle)) / 2,
}));
const UNIT_SQUARE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: 0, y: 0 },
];

/** Draws a neat shape of the right size and position: a rectangle for a round one, else an ellipse. */
export function drawWrongShapes(exercise) {
  const isRound = ['circles', 'ellipses'].includes(exercise.trainerId);
  return drawOverIdealStrokes(exercise, isRound ? UNIT_SQUARE : UNIT_ELLIPSE);
}
