import { CANVAS_SIZE, findMaxBy, flattenPath, getDistance } from '../../geometry/index.js';
import { toCanvasPoints } from '../analysis/frames.js';
import { orientStroke } from '../analysis/lineFit.js';
import { dividePolyline, getCentroid, getOutlineDistance } from '../analysis/sampling.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createDotMark, createPathMark } from '../marks.js';
import { scalePoints } from '../shapes.js';

// Right halves of figures, from the top of the axis (y = -50) to its bottom, simplest first.
const FIGURES = [
  { name: 'leaf', path: 'M0-50C34-26 46 22 0 50' },
  { name: 'kite', path: 'M0-50L36-16L0 50' },
  { name: 'raindrop', path: 'M0-50C10-24 36-4 36 18C36 38 18 50 0 50' },
  { name: 'heart', path: 'M0-26C8-56 48-52 46-16C44 12 14 30 0 50' },
  { name: 'shield', path: 'M0-50Q18-36 40-38C42 4 34 34 0 50' },
  { name: 'pear', path: 'M0-50C20-50 14-22 26-8C50 18 40 50 0 50' },
  { name: 'toadstool', path: 'M0-50C28-50 46-28 46-4H15Q14 26 22 50H0' },
  { name: 'vase', path: 'M0-50H22C4-22 42-14 42 12C42 30 26 38 20 50H0' },
  { name: 'goblet', path: 'M0-50H36C38-18 26-2 7 4V36L30 50H0' },
  { name: 'fir tree', path: 'M0-50L28-14H14L44 30H10V50H0' },
  { name: 'butterfly', path: 'M0-20C16-58 56-52 44-18Q38-2 20 2C54 18 30 66 0 26' },
];
const FIGURES_PER_LEVEL = 3;
const AXIS_FRAME = { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2, angle: 0 };
const INTERVAL_COUNT = 48;
/** Width or height is the cause when correcting both leaves at most this share of the distance. */
const MAX_REMAINING_SHARE = 0.75;

function generateExercise({ random, level, isLeftHanded }) {
  const firstIndex = 2 * (level - 1);
  const figure = random.pickItem(FIGURES.slice(firstIndex, firstIndex + FIGURES_PER_LEVEL));
  // The given half sits opposite the drawing hand, which would otherwise cover it.
  const scaleX = random.nextFloat(6.6, 8.6) * (isLeftHanded ? -1 : 1);
  const half = scalePoints(flattenPath(figure.path)[0], scaleX, random.nextFloat(6.2, 7.4));
  const ideal = toCanvasPoints(half, AXIS_FRAME);
  const widest = findMaxBy(half, ({ x }) => Math.abs(x));
  const rung = toCanvasPoints([{ x: -widest.x, y: widest.y }, widest], AXIS_FRAME);
  const axis = [60, CANVAS_SIZE - 60].map((y) => ({ x: AXIS_FRAME.x, y }));
  return {
    title: `Finish the ${figure.name}`,
    instruction: 'Draw its other half in one stroke, from dot to dot.',
    marks: [
      createPathMark('hint', rung),
      createPathMark('axis', axis),
      createPathMark('given', toCanvasPoints(scalePoints(half, -1, 1), AXIS_FRAME)),
      createDotMark('start', ideal[0]),
      createDotMark('target', ideal.at(-1)),
    ],
    idealStrokes: [ideal],
    target: { reflection: dividePolyline(ideal, INTERVAL_COUNT) },
  };
}

/** Undoes `widthError` and `heightError` in `samples`, keeping both ends on the axis in place. */
function correctSamples(samples, widthError, heightError) {
  return samples.map(({ x, y }, index) => ({
    x: AXIS_FRAME.x + (x - AXIS_FRAME.x) / (1 + widthError),
    y: y + heightError * (Math.PI / 2) * Math.sin((Math.PI * index) / INTERVAL_COUNT),
  }));
}

function measureAttempt({ idealStrokes: [ideal], target: { reflection } }, [points]) {
  const samples = dividePolyline(orientStroke(points, ideal[0], ideal.at(-1)), INTERVAL_COUNT);
  const drawnCenter = getCentroid(samples);
  const idealCenter = getCentroid(reflection);
  const widthError = (drawnCenter.x - AXIS_FRAME.x) / (idealCenter.x - AXIS_FRAME.x) - 1;
  const heightError = idealCenter.y - drawnCenter.y;
  const width = createDeviation(widthError > 0 ? 'tooWide' : 'tooNarrow', widthError, 0.16);
  const height = createDeviation(heightError > 0 ? 'tooHigh' : 'tooLow', heightError, 27);

  // A wrong width or height also moves the outline, and is then the more useful thing to name.
  const spot = findMaxBy(samples, (sample, index) => getDistance(sample, reflection[index]));
  const distance = getOutlineDistance(samples, reflection, 4);
  const corrected = correctSamples(samples, widthError, heightError);
  const isExplained =
    getOutlineDistance(corrected, reflection, 4) <= MAX_REMAINING_SHARE * distance;
  const cause = findMaxBy([width, height], ({ severity }) => severity);
  const outline = createDeviation(isExplained ? cause.mistakeId : 'offShape', distance, 28, {
    spot,
  });
  return {
    metrics: [
      createMetric('Match', 'A true reflection.', [outline]),
      createMetric('Width', 'Both sides are equally wide.', [width]),
      createMetric('Height', 'Both sides sit level.', [height]),
    ],
  };
}

export const mirror = {
  exerciseNoun: 'figure',
  exerciseCount: 6,
  hasTurns: true,
  generateExercise,
  measureAttempt,
  advice: {
    tooWide: 'Your half is wider. Compare the space on each side of the dotted line.',
    tooNarrow: 'Your half is narrower. Compare the space on each side of the dotted line.',
    tooHigh: 'Your half sits higher. Look straight across to find each turn.',
    tooLow: 'Your half sits lower. Look straight across to find each turn.',
    offShape: 'The halves differ in shape. Keep glancing at the other side as you draw.',
  },
};
