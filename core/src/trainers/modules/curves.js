import {
  divideRange,
  findMaxBy,
  getMean,
  getPolylineLength,
  getTurnAngle,
} from '../../geometry/index.js';
import {
  getHeading,
  movePoint,
  placeFrame,
  toCanvasPoints,
  toDegrees,
  toLocalPoints,
} from '../analysis/frames.js';
import { orientStroke } from '../analysis/lineFit.js';
import { dividePolyline, findNearestVertex } from '../analysis/sampling.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createArrowMark, createDotMark, createPathMark } from '../marks.js';
import { scalePoints } from '../shapes.js';

const LEVELS = [
  { bendCount: 1, chordLength: 560 },
  { bendCount: 1, chordLength: 720 },
  { bendCount: 2, chordLength: 700 },
  { bendCount: 2, chordLength: 800 },
  { bendCount: 3, chordLength: 820 },
];
const INTERVAL_COUNT = 72;
/** Number of samples on each side of a point over which its turn is measured. */
const TURN_ARM = 2;
/** Many smooth curves pass through the same dots: a span may lose this share of its bulge freely. */
const FREE_FLATNESS = 0.3;

/** Returns a sine-generated curve along the x axis: its heading swings `bendCount` times. */
function createMeander({ bendCount, chordLength }, maxHeading) {
  const points = [{ x: 0, y: 0 }];
  for (let index = 0; index < INTERVAL_COUNT; index++) {
    const phase = (bendCount * Math.PI * (index + 0.5)) / INTERVAL_COUNT;
    points.push(movePoint(points[index], maxHeading * Math.cos(phase), 1));
  }
  return scalePoints(points, chordLength / points.at(-1).x);
}

function generateExercise({ random, level, heading }) {
  const settings = LEVELS[level - 1];
  const localCurve = createMeander(
    settings,
    random.nextFloat(0.95, 1.2) * random.pickItem([-1, 1]),
  );
  const curve = toCanvasPoints(localCurve, placeFrame(random, localCurve, heading));
  const apexOffset = INTERVAL_COUNT / settings.bendCount / 2;
  const apexIndexes = divideRange(apexOffset, INTERVAL_COUNT - apexOffset, settings.bendCount - 1);
  const dotIndexes = [0, ...apexIndexes, INTERVAL_COUNT];
  return {
    title: `Flow through all ${dotIndexes.length} dots`,
    instruction: 'One smooth curve. Glide through each dot without stopping.',
    marks: [
      createPathMark('hint', curve.slice(0, INTERVAL_COUNT / 2)),
      createArrowMark(curve),
      ...dotIndexes.slice(1).map((index) => createDotMark('target', curve[index])),
    ],
    idealStrokes: [curve],
    target: { curve, dotIndexes },
  };
}

/** Returns the point whose turn most exceeds the turns on either side, with the excess in degrees. */
function findKink(samples) {
  const vertices = samples.slice(TURN_ARM, -TURN_ARM);
  const turns = vertices.map((vertex, index) =>
    getTurnAngle(samples[index], vertex, samples[index + 2 * TURN_ARM]),
  );
  const reach = 2 * TURN_ARM;
  const candidates = turns.slice(reach, -reach).map((turn, index) => ({
    spot: vertices[index + reach],
    degrees: Math.abs(toDegrees(turn - (turns[index] + turns[index + 2 * reach]) / 2)),
  }));
  return findMaxBy(candidates, ({ degrees }) => degrees);
}

/** Returns the mean signed offset from their chord of the points from `startIndex` to `endIndex`. */
function measureBulge(points, startIndex, endIndex) {
  const start = points[startIndex];
  const chordFrame = { ...start, angle: getHeading(start, points[endIndex]) };
  const span = toLocalPoints(points.slice(startIndex, endIndex + 1), chordFrame);
  return getMean(span.map(({ y }) => y));
}

function measureAttempt({ target: { curve, dotIndexes } }, [points]) {
  const samples = dividePolyline(orientStroke(points, curve[0], curve.at(-1)), INTERVAL_COUNT);
  const passages = dotIndexes.map((index) => ({
    ...findNearestVertex(samples, curve[index]),
    dot: curve[index],
  }));
  const widestMiss = findMaxBy(passages, ({ distance }) => distance);
  const kink = findKink(samples);
  const kinkDegrees = Math.max(0, kink.degrees - findKink(curve).degrees);

  // Inner spans hold an inflection and have no net bulge, so only the outer two can be flat.
  const outerSpans = [0, dotIndexes.length - 2].map((index) => {
    const [from, to] = [passages[index].index, passages[index + 1].index];
    const idealBulge = measureBulge(curve, dotIndexes[index], dotIndexes[index + 1]);
    return {
      flatness: Math.max(0, 1 - FREE_FLATNESS - measureBulge(samples, from, to) / idealBulge),
      spot: samples[Math.round((from + to) / 2)],
    };
  });
  const flattest = findMaxBy(outerSpans, ({ flatness }) => flatness);
  const excessLengthRatio = getPolylineLength(samples) / getPolylineLength(curve) - 1;
  return {
    metrics: [
      createMetric('Dots', 'Through every dot.', [
        createDeviation('missedDot', widestMiss.distance, 40, { spot: widestMiss.dot }),
      ]),
      createMetric('Flow', 'Smooth and flowing.', [
        createDeviation('kink', kinkDegrees, 25, { spot: kink.spot }),
        createDeviation('flatStretch', flattest.flatness, 0.42, { spot: flattest.spot }),
        createDeviation('wandering', Math.max(0, excessLengthRatio), 0.2),
      ]),
    ],
  };
}

export const curves = {
  exerciseNoun: 'curve',
  exerciseCount: 8,
  isDirectional: true,
  hasTurns: true,
  generateExercise,
  measureAttempt,
  advice: {
    kink: 'There is a kink. Start turning before the dot, not on it.',
    flatStretch: 'One stretch went straight. Let the curve keep bending between the dots.',
    missedDot: 'It slipped past a dot. Look one dot ahead as you draw.',
    wandering: 'It took the long way round. Look for the simplest curve through the dots.',
  },
};
