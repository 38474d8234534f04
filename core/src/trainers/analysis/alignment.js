import {
  divideRange,
  findMaxBy,
  getCumulativeLengths,
  samplePolyline,
} from '../../geometry/index.js';
import { solveLeastSquares } from './leastSquares.js';
import { dividePolyline, getCentroid } from './sampling.js';

const POINT_COUNT = 72;
/** The search for the start point compares every MATCH_STRIDE-th point. */
const MATCH_STRIDE = 6;
/** A larger rotation would match a symmetric shape with a different corner of itself. */
const MAX_ROTATION = Math.PI / 4;
const IDENTITY_MATRIX = [1, 0, 0, 1];

const transformPoints = (points, [a, b, c, d], offset = { x: 0, y: 0 }) =>
  points.map(({ x, y }) => ({ x: a * x + b * y + offset.x, y: c * x + d * y + offset.y }));

const centerPoints = (points, { x, y } = getCentroid(points)) =>
  transformPoints(points, IDENTITY_MATRIX, { x: -x, y: -y });

/** Samples the closed `outline` at arc lengths that are equal once it is mapped by `matrix`. */
function sampleOutline(outline, matrix) {
  const lengths = getCumulativeLengths(transformPoints(outline, matrix));
  const targets = divideRange(0, lengths.at(-1), POINT_COUNT).slice(0, POINT_COUNT);
  return samplePolyline(outline, lengths, targets);
}

/** Returns `drawn` reordered to pair with `model`, trying each start point in both directions. */
function matchPoints(model, drawn) {
  const getIndex = (start, step, index) => (start + step * index + POINT_COUNT) % POINT_COUNT;
  const candidates = [1, -1].flatMap((step) => drawn.map((_point, start) => ({ start, step })));
  const best = findMaxBy(candidates, ({ start, step }) => {
    let dot = 0;
    let cross = 0;
    let squaredNorm = 0;
    for (let index = 0; index < POINT_COUNT; index += MATCH_STRIDE) {
      const { x, y } = drawn[getIndex(start, step, index)];
      dot += model[index].x * x + model[index].y * y;
      cross += model[index].x * y - model[index].y * x;
      squaredNorm += x * x + y * y;
    }
    const isUpright = Math.abs(Math.atan2(cross, dot)) <= MAX_ROTATION;
    return (isUpright ? Math.hypot(dot, cross) : dot) / Math.sqrt(squaredNorm);
  });
  return model.map((_point, index) => drawn[getIndex(best.start, best.step, index)]);
}

/** Returns the 2×2 matrix, row by row, that best maps the centred `model` to the centred `drawn`. */
function fitMatrix(model, drawn) {
  const rows = model.map(({ x, y }) => [x, y]);
  const getCoordinates = (axis) => drawn.map((point) => point[axis]);
  return ['x', 'y'].flatMap((axis) => solveLeastSquares(rows, getCoordinates(axis)));
}

/**
 * Fits an affine map from the closed polyline `outline` to the stroke `points`.
 *
 * `drawn` and `fitted` are centred, closed polylines of corresponding points. `rotation` (radians),
 * `scale` and `stretch` (0 for none) decompose the map. `placed` is `outline` at the stroke's
 * position and size, neither rotated nor stretched.
 */
export function alignOutline(outline, points) {
  const drawnSamples = dividePolyline([...points, points[0]], POINT_COUNT).slice(0, POINT_COUNT);
  const modelSamples = sampleOutline(outline, IDENTITY_MATRIX);
  const firstModel = centerPoints(modelSamples);
  const drawn = matchPoints(firstModel, centerPoints(drawnSamples));

  // A stretch changes arc lengths and so the pairing; a second fit uses the stretched lengths.
  const model = centerPoints(sampleOutline(outline, fitMatrix(firstModel, drawn)));
  const matrix = fitMatrix(model, drawn);

  // A 2×2 matrix is the sum of a rotation scaled by `scale` and a reflection scaled by `distortion`.
  const [a, b, c, d] = matrix;
  const scale = Math.max(1e-6, Math.hypot(a + d, c - b) / 2);
  const distortion = Math.hypot(a - d, c + b) / 2;
  const centeredOutline = centerPoints(outline, getCentroid(modelSamples));
  return {
    drawn: [...drawn, drawn[0]],
    fitted: transformPoints([...model, model[0]], matrix),
    placed: transformPoints(centeredOutline, [scale, 0, 0, scale], getCentroid(drawnSamples)),
    rotation: Math.atan2(c - b, a + d),
    scale,
    stretch: (2 * distortion) / scale,
    isWider: a > d,
  };
}
