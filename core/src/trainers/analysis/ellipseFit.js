import {
  getDistance,
  getPolylineLength,
  getRootMeanSquare,
  getSum,
  interpolatePoint,
} from '../../geometry/index.js';
import { toCanvasPoints, toDegrees, toLocalPoints, wrapAngle } from './frames.js';
import { solveLeastSquares } from './leastSquares.js';
import { dividePolyline, getCentroid, sampleCurve } from './sampling.js';

// An ellipse is a frame with two radii: `{x, y, angle, majorRadius, minorRadius}`.

const INTERVAL_COUNT = 96;

/** Returns one lap of `ellipse` as a closed polyline. */
export function sampleEllipse(ellipse, intervalCount = 72) {
  const getPoint = (fraction) => ({
    x: ellipse.majorRadius * Math.cos(2 * Math.PI * fraction),
    y: -ellipse.minorRadius * Math.sin(2 * Math.PI * fraction),
  });
  return toCanvasPoints(sampleCurve(getPoint, intervalCount), ellipse);
}

/** Fits the conic ax² + bxy + cy² + dx + ey = 1. If that is no ellipse, returns the mean circle. */
function fitEllipse(samples) {
  const centroid = getCentroid(samples);
  const scale = Math.max(
    1,
    getRootMeanSquare(samples.map((point) => getDistance(point, centroid))),
  );
  const rows = samples.map((point) => {
    const x = (point.x - centroid.x) / scale;
    const y = (point.y - centroid.y) / scale;
    return [x * x, x * y, y * y, x, y];
  });
  const [a, b, c, d, e] = solveLeastSquares(rows, new Array(rows.length).fill(1));

  const determinant = 4 * a * c - b * b;
  if (!(a > 0 && determinant > 0.1)) {
    return { ...centroid, angle: 0, majorRadius: scale, minorRadius: scale };
  }
  const centerX = (b * e - 2 * c * d) / determinant;
  const centerY = (b * d - 2 * a * e) / determinant;
  const constant = 1 - (d * centerX + e * centerY) / 2;
  const eigenvalueGap = Math.hypot(a - c, b);
  return {
    x: centroid.x + centerX * scale,
    y: centroid.y + centerY * scale,
    angle: Math.atan2(-b, c - a) / 2,
    majorRadius: scale * Math.sqrt((2 * constant) / (a + c - eigenvalueGap)),
    minorRadius: scale * Math.sqrt((2 * constant) / (a + c + eigenvalueGap)),
  };
}

/**
 * Describes a stroke of one or more laps that is meant to be an ellipse.
 * `phases` are the parametric angles of `samples`. `residuals` are their signed distances from the
 * fitted `ellipse`, as fractions of its mean radius. `backtrack` is the share of angular travel
 * against the main direction.
 */
export function fitLoop(points) {
  const samples = dividePolyline(points, INTERVAL_COUNT);
  const ellipse = fitEllipse(samples);
  const { majorRadius, minorRadius } = ellipse;
  const meanRadius = (majorRadius + minorRadius) / 2;

  const phases = [];
  const residuals = [];
  for (const { x, y } of toLocalPoints(samples, ellipse)) {
    const phase = Math.atan2(y / minorRadius, x / majorRadius);
    const gradient = Math.hypot(Math.cos(phase) / majorRadius, Math.sin(phase) / minorRadius);
    phases.push(phase);
    residuals.push((Math.hypot(x / majorRadius, y / minorRadius) - 1) / gradient / meanRadius);
  }

  const steps = phases.slice(1).map((phase, index) => wrapAngle(phase - phases[index]));
  const sweep = Math.abs(getSum(steps));
  const travel = getSum(steps.map(Math.abs));
  return {
    samples,
    sampleSpacing: getPolylineLength(samples) / INTERVAL_COUNT,
    ellipse,
    meanRadius,
    phases,
    residuals,
    turnSign: Math.sign(getSum(steps)),
    backtrack: travel === 0 ? 0 : 1 - sweep / travel,
    gapDegrees: Math.max(0, 360 - toDegrees(sweep)),
    gapSpot: interpolatePoint(samples[0], samples.at(-1), 0.5),
  };
}
