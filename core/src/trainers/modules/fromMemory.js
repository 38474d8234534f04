import { flattenPath, getDistance } from '../../geometry/index.js';
import { alignOutline } from '../analysis/alignment.js';
import { placeFrame, toCanvasPoints, toDegrees, toRadians } from '../analysis/frames.js';
import { getOutlineDistance, dividePolyline } from '../analysis/sampling.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createPathMark } from '../marks.js';
import { scalePoints } from '../shapes.js';

// Closed outlines within ±50 units, simplest first.
const FIGURES = [
  { name: 'triangle', path: 'M0-44L48 42H-48Z' },
  { name: 'sail', path: 'M-34-50Q22-14 40 46H-34Z' },
  { name: 'arrowhead', path: 'M0-48L44 46L0 18L-44 46Z' },
  { name: 'boot', path: 'M-38-46H2V8H46V46H-38Z' },
  { name: 'moon', path: 'M26-48C-56-50-56 50 26 48C-16 28-16-28 26-48Z' },
  { name: 'arrow', path: 'M-48-15H6V-40L50 0L6 40V15H-48Z' },
  { name: 'fish', path: 'M-50 0Q-14-50 26-8L50-30V30L26 8Q-14 50-50 0Z' },
  { name: 'crown', path: 'M-48-32L-22 2L0-42L22 2L48-32L38 38H-38Z' },
  { name: 'keyhole', path: 'M-12 2A27 27 0 1 1 12 2L32 48H-32Z' },
  { name: 'lightning bolt', path: 'M18-50L-38 10H-6L-18 50L38-12H6Z' },
  { name: 'T-shirt', path: 'M-16-40Q0-26 16-40L50-22L40-2L26-8V44H-26V-8L-40-2L-50-22Z' },
];
const FIGURES_PER_LEVEL = 3;
const MAX_TILT_BY_LEVEL = [0, 0, 10, 20, 30];
const PREVIEW_DURATION_MS = 3000;
/** Size is not judged, but a drawing under this fraction of the model is too small to measure. */
const MIN_SCALE = 0.4;

function generateExercise({ random, level }) {
  const firstIndex = 2 * (level - 1);
  const figure = random.pickItem(FIGURES.slice(firstIndex, firstIndex + FIGURES_PER_LEVEL));
  const [unitOutline] = flattenPath(figure.path);
  const localOutline = scalePoints(unitOutline, random.nextFloat(5, 6.2), random.nextFloat(5, 6.2));
  const tilt = toRadians(MAX_TILT_BY_LEVEL[level - 1] * random.nextFloat(-1, 1));
  const outline = toCanvasPoints(localOutline, placeFrame(random, localOutline, tilt));
  return {
    title: `Now draw the ${figure.name}`,
    instruction: 'One outline without lifting, anywhere on the paper.',
    preview: {
      title: `Remember this ${figure.name}`,
      instruction: 'Notice how wide it is, how tall, and which way it leans.',
      marks: [createPathMark('area', outline), createPathMark('given', outline)],
      durationMs: PREVIEW_DURATION_MS,
    },
    marks: [createPathMark('hint', dividePolyline(outline, 100).slice(0, 25))],
    idealStrokes: [outline],
    target: { outline },
  };
}

function measureAttempt({ target: { outline } }, [points]) {
  const alignment = alignOutline(outline, points);
  const { scale } = alignment;
  const tilt = Math.abs(toDegrees(alignment.rotation));
  const distance = getOutlineDistance(alignment.drawn, alignment.fitted, 3);
  return {
    metrics: [
      createMetric('Shape', 'Well remembered.', [
        createDeviation('offShape', distance / scale, 15),
        createDeviation('open', getDistance(points[0], points.at(-1)) / scale, 150),
        createDeviation('tiny', Math.max(0, MIN_SCALE - scale), 0.08),
      ]),
      createMetric('Proportion', 'The proportions are right.', [
        createDeviation('stretched', alignment.stretch, 0.22, {
          detail: `It came out ${alignment.isWider ? 'wider' : 'taller'} than the original.`,
        }),
      ]),
      createMetric('Tilt', 'It stands just as it did.', [
        createDeviation('tilted', tilt, 10, { detail: `It turned by ${Math.round(tilt)}°.` }),
      ]),
    ],
    marks: [createPathMark('ideal', alignment.placed)],
  };
}

export const fromMemory = {
  exerciseNoun: 'shape',
  exerciseCount: 5,
  hasTurns: true,
  generateExercise,
  measureAttempt,
  advice: {
    stretched: 'Compare width with height as you look.',
    tilted: 'Check one edge against the side of the paper.',
    offShape: 'Some of the outline changed. Count the corners while you look.',
    open: 'The outline is still open. Finish where you began.',
    tiny: 'It is very small. Draw it about as big as you saw it.',
  },
};
