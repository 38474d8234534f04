import {
  findMaxBy,
  getDistance,
  getPolylineLength,
  getRootMeanSquare,
  getSum,
} from '../../geometry/index.js';
import { getHeading, toLocalPoints } from './frames.js';
import { dividePolyline, sampleCurve } from './sampling.js';

const INTERVAL_COUNT = 20;

function createBendTemplate(peakFraction) {
  const getOffset = (fraction) =>
    Math.min(fraction / peakFraction, (1 - fraction) / (1 - peakFraction));
  return { peakFraction, offsets: sampleCurve(getOffset, INTERVAL_COUNT) };
}

// Lateral offset profiles of unit height: an even arc, and straight runs that bend near the end.
const ARC_TEMPLATE = {
  peakFraction: 0.5,
  offsets: sampleCurve((fraction) => 4 * fraction * (1 - fraction), INTERVAL_COUNT),
};
const TEMPLATES = [ARC_TEMPLATE, createBendTemplate(0.75), createBendTemplate(0.85)];

function fitTemplate(offsets, template) {
  const height =
    getSum(offsets.map((offset, index) => offset * template.offsets[index])) /
    getSum(template.offsets.map((offset) => offset * offset));
  const residuals = offsets.map((offset, index) => offset - height * template.offsets[index]);
  return { template, height, residual: getRootMeanSquare(residuals) };
}

/**
 * Describes a stroke that is meant to be straight.
 * `heading` ignores both ends, where a pen hooks. `offsets` are lateral distances from the chord.
 * `detour` is the path length in excess of the chord, as a fraction of the chord.
 */
export function fitLine(points) {
  const samples = dividePolyline(points, INTERVAL_COUNT);
  const start = samples[0];
  const end = samples.at(-1);
  const length = Math.max(1, getDistance(start, end));
  const chordFrame = { x: start.x, y: start.y, angle: getHeading(start, end) };
  return {
    samples,
    start,
    middle: samples[INTERVAL_COUNT / 2],
    end,
    length,
    heading: getHeading(samples[3], samples[INTERVAL_COUNT - 3]),
    offsets: toLocalPoints(samples, chordFrame).map(({ y }) => y),
    detour: Math.max(0, getPolylineLength(samples) / length - 1),
  };
}

/** Splits the offsets of a fitted `line` into one bend and the remaining wobble, in canvas units. */
export function measureBend(line) {
  const fits = TEMPLATES.map((template) => fitTemplate(line.offsets, template));
  const { template, height, residual } = findMaxBy(fits, (fit) => -fit.residual);
  return {
    height: Math.abs(height),
    isLate: template !== ARC_TEMPLATE,
    spot: line.samples[Math.round(template.peakFraction * INTERVAL_COUNT)],
    wobble: residual,
  };
}

/** Returns `points` in the order that runs from the end nearer `start` to the end nearer `end`. */
export function orientStroke(points, start, end) {
  const first = points[0];
  const last = points.at(-1);
  const forwardDistance = getDistance(first, start) + getDistance(last, end);
  const backwardDistance = getDistance(first, end) + getDistance(last, start);
  return backwardDistance < forwardDistance ? [...points].reverse() : points;
}
