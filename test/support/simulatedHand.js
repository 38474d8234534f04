/** A seeded model of a drawing hand and its digitiser, for tests and benchmarks. */
import {
  findCorners,
  flattenPath,
  getCumulativeLengths,
  getDistance,
  getSum,
  samplePolyline,
} from '@sureline/core/geometry';
import { createRandom } from '@sureline/core/random';

const RAMP_LENGTH = 30;
const MIN_SPEED_FACTOR = 0.25;
const WAVE_COUNT = 3;
const LIFT_MS = 250;

/** Returns a smooth random function of arc length with standard deviation `amplitude`. */
function createSmoothNoise(random, amplitude, minWavelength, maxWavelength) {
  const waves = Array.from({ length: WAVE_COUNT }, () => ({
    frequency: (2 * Math.PI) / random.nextFloat(minWavelength, maxWavelength),
    phase: random.nextFloat(0, 2 * Math.PI),
  }));
  const scale = amplitude * Math.sqrt(2 / WAVE_COUNT);
  return (length) =>
    scale * getSum(waves.map(({ frequency, phase }) => Math.sin(frequency * length + phase)));
}

/** Converts a numeric `offset` to a vector perpendicular to the polyline's first segment. */
function getOffsetVector(polyline, offset) {
  if (typeof offset !== 'number') return offset;
  const [start] = polyline;
  const next = polyline.find((point) => getDistance(start, point) > 0);
  if (!next) return { x: 0, y: offset };
  const scale = offset / getDistance(start, next);
  return { x: (start.y - next.y) * scale, y: (next.x - start.x) * scale };
}

/**
 * Draws along `polyline`, easing in and out and slowing at its corners.
 *
 * @param {object} [options]
 * @param {number | string} [options.seed]
 * @param {number} [options.speed] cruising speed in units per second
 * @param {number} [options.noise] standard deviation of the hand's smooth error, in units
 * @param {number | {x: number, y: number}} [options.offset] displacement of the whole stroke
 * @param {number} [options.sampleRate] points per second
 * @param {boolean} [options.reverse] draws from the end to the start
 * @param {number} [options.jitter] standard deviation of the digitiser's error, in units
 * @param {number} [options.pixelSize] grid to which coordinates are rounded; 0 for none
 * @param {number} [options.startTime] time of the first point in milliseconds
 * @param {(fraction: number) => number} [options.getSpeedFactor] scales speed along the stroke
 */
export function tracePolyline(polyline, options = {}) {
  const { seed = 1, speed = 500, noise = 1, offset = 0, sampleRate = 120 } = options;
  const { reverse = false, jitter = 0, pixelSize = 0, startTime = 0 } = options;
  const { getSpeedFactor = () => 1 } = options;
  const random = createRandom(seed);
  const path = reverse ? [...polyline].reverse() : polyline;
  const lengths = getCumulativeLengths(path);
  const totalLength = lengths.at(-1);
  const stops = [0, totalLength, ...findCorners(path).map(({ arcLength }) => arcLength)];
  const getSpeedError = createSmoothNoise(random, 0.06, 150, 500);

  const targets = [0];
  for (let length = 0; length < totalLength;) {
    const stopDistance = Math.min(...stops.map((stop) => Math.abs(stop - length)));
    const easing = Math.min(1, Math.sqrt(stopDistance / RAMP_LENGTH));
    const factor =
      (1 + getSpeedError(length)) *
      Math.max(MIN_SPEED_FACTOR, easing * getSpeedFactor(length / totalLength));
    length = Math.min(totalLength, length + (speed * factor) / sampleRate);
    targets.push(length);
  }

  const shift = getOffsetVector(polyline, offset);
  const getErrorX = createSmoothNoise(random, noise, 250, 900);
  const getErrorY = createSmoothNoise(random, noise, 250, 900);
  const quantizeCoordinate = (value) => {
    const measured = random.nextGaussian(value, jitter);
    return pixelSize > 0 ? Math.round(measured / pixelSize) * pixelSize : measured;
  };
  return samplePolyline(path, lengths, targets).map(({ x, y }, index) => ({
    x: quantizeCoordinate(x + shift.x + getErrorX(targets[index])),
    y: quantizeCoordinate(y + shift.y + getErrorY(targets[index])),
    t: startTime + Math.round((index * 1000) / sampleRate),
  }));
}

/** Draws the first subpath of `pathData`, with the options of tracePolyline. */
export function tracePath(pathData, options) {
  return tracePolyline(flattenPath(pathData)[0], options);
}

/** Draws every guide of `step` in order, and returns complete Stroke records. */
export function traceStep(step, options = {}) {
  const { seed = 1 } = options;
  let { startTime = 0 } = options;
  return step.guidePaths.map((pathData, index) => {
    const points = tracePath(pathData, { ...options, seed: `${seed}-${index}`, startTime });
    startTime = points.at(-1).t + LIFT_MS;
    return {
      id: `stroke-${seed}-${step.index ?? 0}-${index}`,
      kind: step.kind === 'fill' ? 'fill' : 'ink',
      points,
      width: step.brushWidth ?? 8,
      color: step.guideColors?.[index] ?? step.color ?? '#212529',
      hasPressure: false,
      layerId: step.layerId ?? 'main',
      ...(step.index !== undefined && { stepIndex: step.index }),
      ...(step.guideDepths && { depth: step.guideDepths[index] }),
    };
  });
}
