import { getPointWidth } from '../../drawing/index.js';
import {
  clamp,
  findMaxBy,
  getMean,
  getRootMeanSquare,
  getStandardDeviation,
  interpolate,
} from '../../geometry/index.js';
import { placeFrame, toCanvasPoints } from '../analysis/frames.js';
import { orientStroke } from '../analysis/lineFit.js';
import { dividePolyline, getOutlineDistance, sampleCurve } from '../analysis/sampling.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createArrowMark, createPathMark, createPolygonMark } from '../marks.js';

// `getWeight` maps the fraction of the line to a weight from 0 (lightest) to 1 (heaviest).
const PROFILES = {
  fadeOut: { title: 'Start heavy, finish light', getWeight: (fraction) => 1 - fraction },
  fadeIn: { title: 'Start light, finish heavy', getWeight: (fraction) => fraction },
  swell: { title: 'Light, heavy, light', getWeight: (fraction) => Math.sin(Math.PI * fraction) },
  waist: {
    title: 'Heavy, light, heavy',
    getWeight: (fraction) => Math.cos(Math.PI * fraction) ** 2,
  },
  doubleSwell: {
    title: 'Swell twice in one line',
    getWeight: (fraction) => Math.sin(2 * Math.PI * fraction) ** 2,
  },
};
const PROFILE_IDS_BY_LEVEL = [
  ['fadeOut', 'fadeIn'],
  ['fadeOut', 'fadeIn', 'swell'],
  ['swell', 'waist'],
  ['swell', 'waist', 'doubleSwell'],
  ['waist', 'doubleSwell'],
];
const INTERVAL_COUNT = 40;
/** Samples left out at each end, where pressure ramps as the pen lands and lifts. */
const END_SAMPLE_COUNT = 3;
/** Number of samples over which a change of pressure is measured. */
const CHANGE_SPAN = 3;
const PRESSURE_RANGE = [0.1, 0.9];
/** The ribbon is exactly the ink of an ideal stroke with this brush. */
const BRUSH = { width: 110, hasPressure: true };
/** Pens differ in sensitivity, so the drawn range may be scaled by a gain within these bounds. */
const GAIN_RANGE = [0.8, 1.7];

function generateExercise({ random, level, heading }) {
  const profile = PROFILES[random.pickItem(PROFILE_IDS_BY_LEVEL[level - 1])];
  const length = random.nextFloat(640, 760);
  const localLine = sampleCurve(
    (fraction) => ({
      x: length * fraction,
      y: 0,
      p: interpolate(...PRESSURE_RANGE, profile.getWeight(fraction)),
    }),
    INTERVAL_COUNT,
  );
  const createEdge = (side) =>
    localLine.map((point) => ({ x: point.x, y: (side * getPointWidth(BRUSH, point)) / 2 }));
  const localRibbon = [...createEdge(-1), ...createEdge(1).reverse()];
  const frame = placeFrame(random, localRibbon, heading);
  const ribbon = toCanvasPoints(localRibbon, frame);
  const line = toCanvasPoints(localLine, frame).map((point, index) => ({
    ...point,
    p: localLine[index].p,
  }));
  return {
    title: profile.title,
    instruction: 'Fill the ribbon in one stroke. Press harder where it is wider.',
    marks: [createPolygonMark('area', ribbon), createPathMark('hint', line), createArrowMark(line)],
    idealStrokes: [line],
    brushWidth: BRUSH.width,
    target: { ribbon },
  };
}

const trimEnds = (samples) => samples.slice(END_SAMPLE_COUNT, -END_SAMPLE_COUNT);

function getCenteredPressures(samples) {
  const pressures = samples.map(({ p }) => p ?? 0);
  const mean = getMean(pressures);
  return pressures.map((value) => value - mean);
}

function findSteepestChange(pressures) {
  const changes = pressures.slice(CHANGE_SPAN).map((value, index) => ({
    index: index + 1,
    size: Math.abs(value - pressures[index]),
  }));
  return findMaxBy(changes, ({ size }) => size);
}

function measureAttempt({ idealStrokes: [line], target: { ribbon } }, [points]) {
  const samples = dividePolyline(orientStroke(points, line[0], line.at(-1)), INTERVAL_COUNT);
  const drawn = getCenteredPressures(trimEnds(samples));
  const ideal = getCenteredPressures(trimEnds(line));

  const contrast = getStandardDeviation(drawn) / getStandardDeviation(ideal);
  const gain = clamp(1 / contrast, ...GAIN_RANGE);
  const residuals = drawn.map((value, index) => value * gain - ideal[index]);
  const mismatch = getRootMeanSquare(residuals) / getStandardDeviation(ideal);

  const steepest = findSteepestChange(drawn);
  const excessChange = Math.max(0, steepest.size * gain - findSteepestChange(ideal).size);
  return {
    metrics: [
      createMetric('Weight', 'Heavy and light in the right places.', [
        createDeviation(contrast < 0.5 ? 'flat' : 'mistimed', mismatch, 0.35),
      ]),
      createMetric('Taper', 'No sudden jumps.', [
        createDeviation('abruptTaper', excessChange, 0.14, {
          spot: trimEnds(samples)[steepest.index],
        }),
      ]),
      createMetric('Line', 'Right down the middle.', [
        createDeviation('offRibbon', getOutlineDistance(samples, line, 3), 36),
      ]),
    ],
    marks: [createPolygonMark('ideal', ribbon)],
  };
}

export const pressure = {
  exerciseNoun: 'line',
  exerciseCount: 8,
  isDirectional: true,
  needsPressure: true,
  generateExercise,
  measureAttempt,
  advice: {
    flat: 'The weight hardly changed. Go from a feather touch to a firm press.',
    mistimed: 'The heavy part missed the wide part. Let the ribbon lead your hand.',
    abruptTaper: 'The weight jumps here. Ease in and out, like a plane landing.',
    offRibbon: 'It left the ribbon. Follow the middle from end to end.',
  },
};
