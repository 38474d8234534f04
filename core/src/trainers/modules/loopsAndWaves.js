import { getMean, getRootMeanSquare, getStandardDeviation, getSum } from '../../geometry/index.js';
import { placeFrame, toCanvasPoints, toDegrees, toRadians } from '../analysis/frames.js';
import { fitTrend } from '../analysis/leastSquares.js';
import { orientStroke } from '../analysis/lineFit.js';
import { dividePolyline, sampleCurve } from '../analysis/sampling.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createDotMark, createPathMark } from '../marks.js';

const LEVELS = [
  { repeatCount: 3, height: 200, shear: 0 },
  { repeatCount: 3, height: 260, shear: 0 },
  { repeatCount: 4, height: 220, shear: 0 },
  { repeatCount: 4, height: 220, shear: 0.2 },
  { repeatCount: 5, height: 200, shear: 0.25 },
];
const SAMPLE_REPEAT_COUNT = 2;
const PATTERN_WIDTH = 840;
const POINTS_PER_REPEAT = 32;
/** Horizontal swing as a fraction of the period. Above 1 / 2π the line crosses itself. */
const SWING_BY_PATTERN = { waves: 0, loops: 0.4 };

function generateExercise({ random, level }) {
  const { repeatCount, shear, height: baseHeight } = LEVELS[level - 1];
  const pattern = random.pickItem(Object.keys(SWING_BY_PATTERN));
  const height = baseHeight * random.nextFloat(0.9, 1.1) * (pattern === 'waves' ? 0.75 : 1);
  const totalCount = SAMPLE_REPEAT_COUNT + repeatCount;
  const swing = (SWING_BY_PATTERN[pattern] * PATTERN_WIDTH) / totalCount;
  const localPoints = sampleCurve((fraction) => {
    const phase = 2 * Math.PI * totalCount * fraction;
    const rise = (height * (1 - Math.cos(phase))) / 2;
    return { x: PATTERN_WIDTH * fraction + swing * Math.sin(phase) + shear * rise, y: -rise };
  }, totalCount * POINTS_PER_REPEAT);

  const points = toCanvasPoints(localPoints, placeFrame(random, localPoints, 0));
  const startIndex = SAMPLE_REPEAT_COUNT * POINTS_PER_REPEAT;
  const ideal = points.slice(startIndex);
  const baseline = [ideal[0], ideal.at(-1)];
  const topLine = baseline.map(({ x, y }) => ({ x, y: y - height }));
  return {
    title: `Carry on with ${repeatCount} more ${pattern}`,
    instruction: 'Keep the size, the slant and the beat, in one stroke.',
    marks: [
      createPathMark('hint', baseline),
      createPathMark('hint', topLine),
      createPathMark('given', points.slice(0, startIndex + 1)),
      createDotMark('start', ideal[0]),
      createDotMark('target', ideal.at(-1)),
    ],
    idealStrokes: [ideal],
    target: { height, repeatCount, pattern: describePattern(ideal, height) },
  };
}

/** Returns the alternating low and high points of `points`, ignoring turns under `minSwing`. */
function findExtremes(points, minSwing) {
  const extremes = [];
  let candidate = points[0];
  let sign = 1;
  for (const point of points) {
    const advance = sign * (point.y - candidate.y);
    if (advance > 0) {
      candidate = point;
    } else if (-advance > minSwing) {
      extremes.push(candidate);
      candidate = point;
      sign = -sign;
    }
  }
  return [...extremes, candidate];
}

/** Splits `points` into repeats (low, high, low). `backtrack` is the share of leftward travel. */
function describePattern(points, height) {
  const extremes = findExtremes(points, height / 5);
  const repeats = [];
  for (let index = 1; index < extremes.length - 1; index += 2) {
    const [before, peak, after] = extremes.slice(index - 1, index + 2);
    const rise = (before.y + after.y) / 2 - peak.y;
    repeats.push({
      peak,
      rise,
      width: after.x - before.x,
      middleY: peak.y + rise / 2,
      slant: toDegrees(Math.atan2(peak.x - (before.x + after.x) / 2, rise)),
    });
  }
  const shear = Math.tan(toRadians(getMean(repeats.map(({ slant }) => slant))));
  const uprightXs = points.map(({ x, y }) => x + shear * y);
  const steps = uprightXs.slice(1).map((x, index) => x - uprightXs[index]);
  const travel = Math.max(1, getSum(steps.map(Math.abs)));
  return { repeats, backtrack: -getSum(steps.filter((step) => step < 0)) / travel };
}

function measureAttempt({ idealStrokes: [ideal], target }, [points]) {
  const oriented = orientStroke(points, ideal[0], ideal.at(-1));
  const samples = dividePolyline(oriented, 2 * ideal.length);
  const drawn = describePattern(samples, target.height);
  const model = target.pattern.repeats[0];
  // A stroke without one full repeat is measured as a single repeat of no size.
  const repeats = drawn.repeats.length > 0 ? drawn.repeats : [{ ...model, rise: 0, width: 0 }];

  const sizeTrend = fitTrend(repeats.map(({ rise }) => rise / model.rise - 1));
  const driftTrend = fitTrend(repeats.map(({ middleY }) => (middleY - model.middleY) / model.rise));
  const widths = repeats.map(({ width }) => width / model.width);
  const slantError = getMean(repeats.map(({ slant }) => slant)) - model.slant;
  const missingShare = Math.max(0, 1 - drawn.repeats.length / target.repeatCount);
  const spot = repeats.at(-1).peak;
  return {
    metrics: [
      createMetric('Size', 'All the same size.', [
        createDeviation(sizeTrend.end < 0 ? 'shrinking' : 'growing', sizeTrend.end, 0.23, { spot }),
        createDeviation('unevenSize', getRootMeanSquare(sizeTrend.residuals), 0.12),
      ]),
      createMetric('Slant', 'Level, with a matching slant.', [
        createDeviation('drifting', driftTrend.end, 0.25, { spot }),
        createDeviation('leaning', slantError, 13),
      ]),
      createMetric('Rhythm', 'A lovely steady beat.', [
        createDeviation('unevenRhythm', getStandardDeviation(widths), 0.25),
        createDeviation('unevenRhythm', getMean(widths) - 1, 0.35),
        createDeviation('unfinished', missingShare, 0.3),
        createDeviation('otherPattern', drawn.backtrack - target.pattern.backtrack, 0.1),
      ]),
    ],
  };
}

export const loopsAndWaves = {
  exerciseNoun: 'pattern',
  exerciseCount: 6,
  hasTurns: true,
  generateExercise,
  measureAttempt,
  advice: {
    shrinking: 'They shrink as they go. Make the last one as tall as the first.',
    growing: 'They grow as they go. Keep the last one as small as the first.',
    unevenSize: 'Some are taller than others. Aim each one at the same height.',
    drifting: 'The row drifts off its line. Glance at the end dot as you go.',
    leaning: 'They lean differently from the sample. Trace over it in the air first.',
    unevenRhythm: 'The spacing changes. Count a steady beat as you draw.',
    unfinished: 'There is room for more. Keep going down to the end dot.',
    otherPattern: 'The pattern changed shape. Follow the sample with your eyes first.',
  },
};
