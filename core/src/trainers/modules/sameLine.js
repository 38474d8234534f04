import {
  getDistance,
  getMean,
  getPolylineLength,
  getRootMeanSquare,
} from '../../geometry/index.js';
import { placeFrame, toCanvasPoints } from '../analysis/frames.js';
import { orientStroke } from '../analysis/lineFit.js';
import {
  dividePolyline,
  getOrderedDistances,
  getOutlineDistance,
  sampleCurve,
} from '../analysis/sampling.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createArrowMark, createDotMark, createPathMark } from '../marks.js';

const PASS_COUNT = 6;
const INTERVAL_COUNT = 20;
const LENGTH_BY_LEVEL = [360, 520, 700, 560, 700];
const ARC_HEIGHT_BY_LEVEL = [0, 0, 0, 90, 150];

function generateExercise({ random, level, heading }) {
  const length = LENGTH_BY_LEVEL[level - 1] * random.nextFloat(0.9, 1.1);
  const arcHeight = ARC_HEIGHT_BY_LEVEL[level - 1] * random.pickItem([-1, 1]);
  const localLine = sampleCurve(
    (fraction) => ({ x: length * fraction, y: 4 * arcHeight * fraction * (1 - fraction) }),
    INTERVAL_COUNT,
  );
  const line = toCanvasPoints(localLine, placeFrame(random, localLine, heading));
  const isArc = arcHeight !== 0;
  const dots = isArc ? [line[INTERVAL_COUNT / 2], line.at(-1)] : [line.at(-1)];
  return {
    title: `Draw one ${isArc ? 'arc' : 'line'}, six times over`,
    instruction: 'Join the dots, then go over your own line five more times.',
    marks: [
      createPathMark('hint', line.slice(0, INTERVAL_COUNT / 2)),
      createArrowMark(line),
      ...dots.map((dot) => createDotMark('target', dot)),
    ],
    idealStrokes: new Array(PASS_COUNT).fill(line),
    target: { line },
  };
}

function measureAttempt({ target: { line } }, strokes) {
  // The first pass is the reference, in the direction in which it was drawn.
  const first = dividePolyline(strokes[0], INTERVAL_COUNT);
  const start = first[0];
  const end = first.at(-1);
  const repeats = strokes
    .slice(1)
    .map((points) => dividePolyline(orientStroke(points, start, end), INTERVAL_COUNT));

  const spread = getRootMeanSquare(repeats.flatMap((pass) => getOrderedDistances(pass, first, 2)));
  const startSpread = getMean(repeats.map((pass) => getDistance(pass[0], start)));
  const endSpread = getMean(repeats.map((pass) => getDistance(pass.at(-1), end)));
  const lengthError = getPolylineLength(first) / getPolylineLength(line) - 1;
  const lineDistance = getOutlineDistance(first, orientStroke(line, start, end), 2);
  return {
    metrics: [
      createMetric('Spread', 'They read as one line.', [
        createDeviation('spreading', spread, 20, { spot: first[INTERVAL_COUNT / 2] }),
        createDeviation('frayedEnd', endSpread, 70, { spot: end }),
      ]),
      createMetric('Starts', 'Every pass starts together.', [
        createDeviation('frayedStart', startSpread, 26, { spot: start }),
      ]),
      createMetric('Line', 'A good first line.', [
        createDeviation('offDots', lineDistance, 32),
        createDeviation('offDots', lengthError, 0.2),
      ]),
    ],
    marks: [createPathMark('ideal', first)],
  };
}

export const sameLine = {
  exerciseNoun: 'line',
  exerciseCount: 4,
  isDirectional: true,
  generateExercise,
  measureAttempt,
  advice: {
    frayedStart: 'The passes fray at the start. Place your pen carefully before each one.',
    frayedEnd: 'The passes finish apart. That tightens with practice: keep them confident.',
    spreading: 'The passes spread out on the way. Repeat the same arm movement each time.',
    offDots: 'The first line strayed from the dots. Rehearse it before you begin.',
  },
};
