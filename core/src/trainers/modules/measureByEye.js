import { findMaxBy, getBounds, getRootMeanSquare, interpolatePoint } from '../../geometry/index.js';
import {
  getHeading,
  movePoint,
  toDegrees,
  toLocalPoints,
  toRadians,
  wrapAngle,
} from '../analysis/frames.js';
import { fitLine } from '../analysis/lineFit.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createArrowMark, createDotMark, createPathMark } from '../marks.js';

const FRACTIONS = [
  { value: 1 / 2, name: 'halfway' },
  { value: 1 / 4, name: 'a quarter of the way' },
  { value: 1 / 3, name: 'a third of the way' },
  { value: 2 / 3, name: 'two thirds of the way' },
  { value: 2 / 5, name: 'two fifths of the way' },
];
const MAX_TILT_BY_LEVEL = [0, 6, 12, 18, 24];
const TICK_HALF_LENGTH = 60;
const ANGLE_ARM_LENGTH = 340;
const MIN_MARK_LENGTH = 60;

function createTick(center, lineHeading, halfLength) {
  return [-1, 1].map((side) => movePoint(center, lineHeading + Math.PI / 2, side * halfLength));
}

function createCenteredLine(center, heading, length) {
  return [-1, 1].map((side) => movePoint(center, heading, (side * length) / 2));
}

function generateDivision(random, level, tilt) {
  const fraction = random.pickItem(FRACTIONS.slice(Math.max(0, level - 3), level));
  const length = random.nextFloat(620, 800);
  const heading = 3 * tilt;
  const line = createCenteredLine({ x: random.nextFloat(460, 540), y: 500 }, heading, length);
  const getPoint = (value) => interpolatePoint(line[0], line[1], value);
  return {
    title: `Mark ${fraction.name} along`,
    instruction: 'Measure from the dot, then cross the line with one short stroke.',
    marks: [
      ...[0.1, 0.9].map((value) =>
        createPathMark('hint', createTick(getPoint(value), heading, 40)),
      ),
      createPathMark('given', line),
      createDotMark('target', line[0]),
    ],
    idealStrokes: [createTick(getPoint(fraction.value), heading, TICK_HALF_LENGTH)],
    target: { task: 'division', frame: { ...getPoint(fraction.value), angle: heading }, length },
  };
}

function generateLength(random, _level, tilt) {
  const length = random.nextFloat(280, 520);
  const sample = createCenteredLine({ x: random.nextFloat(480, 640), y: 200 }, 0, length);
  const track = createCenteredLine({ x: 500, y: 620 }, tilt, 800);
  const middleTick = createTick(interpolatePoint(sample[0], sample[1], 0.5), 0, 40);
  return {
    title: 'Copy this length',
    instruction: 'Start on the dot and draw a line just as long as the one above.',
    marks: [
      createPathMark('hint', middleTick),
      createPathMark('hint', createTick(movePoint(track[0], tilt, length / 2), tilt, 40)),
      createPathMark('given', sample),
      createPathMark('axis', track),
      createArrowMark(track),
    ],
    idealStrokes: [[track[0], movePoint(track[0], tilt, length)]],
    target: { task: 'length', length },
  };
}

function generateAngle(random) {
  const side = random.pickItem([-1, 1]);
  const elevation = toRadians(random.nextFloat(20, 70));
  const heading = Math.atan2(-Math.sin(elevation), side * Math.cos(elevation));
  const sampleVertex = { x: 500 - side * 400, y: 430 };
  const vertex = { x: 500 - side * random.nextFloat(-20, 100), y: 880 };
  const createBase = (point) => [point, movePoint(point, 0, side * ANGLE_ARM_LENGTH)];
  const createArm = (point, length) => [point, movePoint(point, heading, length)];
  return {
    title: 'Copy this angle',
    instruction: 'Start on the dot and draw a line with the same slope.',
    marks: [
      createPathMark('hint', createArm(vertex, ANGLE_ARM_LENGTH / 3)),
      createPathMark('frame', createBase(sampleVertex)),
      createPathMark('given', createArm(sampleVertex, ANGLE_ARM_LENGTH)),
      createPathMark('frame', createBase(vertex)),
      createDotMark('start', vertex),
    ],
    idealStrokes: [createArm(vertex, ANGLE_ARM_LENGTH)],
    target: { task: 'angle', heading, side },
  };
}

function generateExercise({ random, level }) {
  const tilt = toRadians(MAX_TILT_BY_LEVEL[level - 1] * random.nextFloat(-1, 1));
  return random.pickItem([generateDivision, generateLength, generateAngle])(random, level, tilt);
}

function createLengthDeviation(error, tolerance) {
  const bias = error < 0 ? 'short' : 'long';
  const detail = `That is ${Math.round(Math.abs(error) * 100)}% too ${bias}.`;
  return createDeviation(bias, error, tolerance, { detail });
}

// Each task returns its deviations, the signed estimate first.
const MEASURE_BY_TASK = {
  division(line, { frame, length }) {
    const samples = toLocalPoints(line.samples, frame);
    const crossing = findMaxBy(samples, ({ y }) => -Math.abs(y));
    return [
      createLengthDeviation(crossing.x / length, 0.04),
      createDeviation('notCrossing', crossing.y, 50),
      createDeviation('notCrossing', getBounds(samples).width, 130),
    ];
  },
  length(line, { length }) {
    return [createLengthDeviation(line.length / length - 1, 0.1)];
  },
  angle(line, { heading, side }) {
    const error = -side * toDegrees(wrapAngle(line.heading - heading, Math.PI));
    const bias = error > 0 ? 'steep' : 'shallow';
    const detail = `That is ${Math.round(Math.abs(error))}° too ${bias}.`;
    return [createDeviation(bias, error, 6, { detail })];
  },
};

const HABITS = {
  short: { mistakeId: 'alwaysShort', oppositeBias: 'long' },
  long: { mistakeId: 'alwaysLong', oppositeBias: 'short' },
  steep: { mistakeId: 'alwaysSteep', oppositeBias: 'shallow' },
  shallow: { mistakeId: 'alwaysShallow', oppositeBias: 'steep' },
};
/** Severity from which an estimate counts as biased, although it may still score well. */
const MIN_BIAS_SEVERITY = 0.3;
const HABIT_WINDOW = 12;

/** A bias is a habit when it occurred twice in `recentAttempts` and its opposite never did. */
function isHabit(bias, recentAttempts) {
  const biases = recentAttempts.slice(-HABIT_WINDOW).map((attempt) => attempt.bias);
  const repeatCount = biases.filter((other) => other === bias).length;
  return repeatCount >= 2 && !biases.includes(HABITS[bias].oppositeBias);
}

/** A copied length lies on top of its ideal, so a tick shows where the ideal ends. */
function createOverlay(task, [start, end]) {
  const endTicks =
    task === 'length' ? [createTick(end, getHeading(start, end), TICK_HALF_LENGTH)] : [];
  return [[start, end], ...endTicks].map((points) => createPathMark('ideal', points));
}

function measureAttempt({ target, idealStrokes: [ideal] }, [points], recentAttempts) {
  const line = fitLine(points);
  const [estimate, ...placement] = MEASURE_BY_TASK[target.task](line, target);
  const bias = estimate.severity >= MIN_BIAS_SEVERITY ? estimate.mistakeId : undefined;
  const mistakeId =
    bias && isHabit(bias, recentAttempts) ? HABITS[bias].mistakeId : estimate.mistakeId;
  return {
    metrics: [
      createMetric('Eye', 'A very good eye.', [{ ...estimate, mistakeId }, ...placement]),
      createMetric('Line', 'A clean, clear mark.', [
        createDeviation('crooked', getRootMeanSquare(line.offsets) / line.length, 0.07),
        createDeviation('crooked', line.detour, 0.3),
        createDeviation('tiny', Math.max(0, MIN_MARK_LENGTH - line.length), 8),
      ]),
    ],
    marks: createOverlay(target.task, ideal),
    bias,
  };
}

export const measureByEye = {
  exerciseNoun: 'measure',
  exerciseCount: 8,
  generateExercise,
  measureAttempt,
  advice: {
    short: 'Pick your finishing point before you move.',
    long: 'Pick your finishing point before you move.',
    steep: 'Picture the slope as the hand of a clock.',
    shallow: 'Picture the slope as the hand of a clock.',
    alwaysShort: 'You tend to come up short, so go a little further than feels right.',
    alwaysLong: 'You tend to go long, so stop a little sooner than feels right.',
    alwaysSteep: 'You tend to go steep, so aim a little flatter than feels right.',
    alwaysShallow: 'You tend to go flat, so aim a little steeper than feels right.',
    tiny: 'That mark is too small to measure. Make it a little longer.',
    notCrossing: 'Draw a short stroke straight across the line.',
    crooked: 'The mark bends, so it is hard to measure. Make it one straight stroke.',
  },
};
