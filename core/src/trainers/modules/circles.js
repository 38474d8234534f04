import { findMaxBy, getDistance, getRootMeanSquare, getTurnAngle } from '../../geometry/index.js';
import { fitLoop, sampleEllipse } from '../analysis/ellipseFit.js';
import { placeFrame, toCanvasPoints } from '../analysis/frames.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createDotMark, createPathMark, createPolygonMark } from '../marks.js';
import { createRectangle } from '../shapes.js';

const RADIUS_RANGE_BY_LEVEL = [
  [180, 230],
  [180, 270],
  [170, 310],
  [160, 350],
  [150, 390],
];
/** Length of the chords that measure curvature, as a fraction of the radius. */
const CURVATURE_ARM = 0.45;
/** A stretch is flat when it has less than this share of the circle's curvature. */
const FLAT_CURVATURE = 0.3;
/** Flat stretches within this fraction of the radius belong to one side. */
const FLAT_SIDE_REACH = 0.7;
const OBVIOUS_ELONGATION = 0.22;
/** Radial distance between the two ends, as a fraction of the radius. */
const OBVIOUS_END_OFFSET = 0.12;

function generateExercise({ random, level }) {
  const radius = random.nextFloat(...RADIUS_RANGE_BY_LEVEL[level - 1]);
  const box = createRectangle(radius, radius);
  const center = placeFrame(random, box, 0);
  const isBoxed = random.nextFloat() < 0.7 - 0.1 * level;
  const angle = isBoxed ? -Math.PI / 2 : random.nextFloat(-Math.PI, 0);
  const circle = sampleEllipse({ ...center, angle, majorRadius: radius, minorRadius: radius });
  const promptMarks = isBoxed
    ? [createPolygonMark('frame', toCanvasPoints(box, center))]
    : [createDotMark('anchor', center), createDotMark('start', circle[0])];
  return {
    title: isBoxed ? 'Fill the box with a circle' : 'Circle the centre, through the dot',
    instruction: isBoxed
      ? 'Touch all four sides, and close it without lifting.'
      : 'Start on the big dot and go all the way round.',
    marks: [createPathMark('hint', circle.slice(0, circle.length / 3)), ...promptMarks],
    idealStrokes: [circle],
    target: { center, radius },
  };
}

/** Returns the flattest point of `loop`, or null if flat stretches are absent or spread all round. */
function findFlatSpot({ samples, sampleSpacing, meanRadius, turnSign }) {
  const armCount = Math.max(1, Math.round((CURVATURE_ARM * meanRadius) / sampleSpacing));
  const expectedTurn = (armCount * sampleSpacing) / meanRadius;
  const stretches = samples.slice(armCount, -armCount).map((spot, index) => ({
    spot,
    turn: turnSign * getTurnAngle(samples[index], spot, samples[index + 2 * armCount]),
  }));
  const flatStretches = stretches.filter(({ turn }) => turn < FLAT_CURVATURE * expectedTurn);
  if (flatStretches.length === 0) return null;
  const { spot } = findMaxBy(flatStretches, ({ turn }) => -turn);
  const nearby = flatStretches.filter(
    (other) => getDistance(other.spot, spot) < FLAT_SIDE_REACH * meanRadius,
  );
  return nearby.length > flatStretches.length / 2 ? spot : null;
}

/** Returns the most visible cause of a shape error, which then names all of it, or null. */
function findShapeCause(loop, elongation) {
  if (elongation >= OBVIOUS_ELONGATION) return { mistakeId: 'egg' };
  const endOffset = Math.abs(loop.residuals[0] - loop.residuals.at(-1));
  if (endOffset >= OBVIOUS_END_OFFSET) return { mistakeId: 'spiral', spot: loop.gapSpot };
  const spot = findFlatSpot(loop);
  return spot && { mistakeId: 'flatSide', spot };
}

function measureAttempt({ target: { center, radius } }, [points]) {
  const loop = fitLoop(points);
  const { ellipse, meanRadius } = loop;
  const elongation = 1 - ellipse.minorRadius / ellipse.majorRadius;
  const sizeError = meanRadius / radius - 1;
  const cause = findShapeCause(loop, elongation);
  return {
    metrics: [
      createMetric('Shape', 'Beautifully round.', [
        { ...createDeviation('egg', elongation, 0.17), ...cause },
        { ...createDeviation('lumpy', getRootMeanSquare(loop.residuals), 0.035), ...cause },
        createDeviation('lumpy', loop.backtrack, 0.12),
      ]),
      createMetric('Size', 'Just the right size.', [
        createDeviation(sizeError > 0 ? 'tooLarge' : 'tooSmall', sizeError, 0.13),
        createDeviation('offCenter', getDistance(ellipse, center) / radius, 0.2),
      ]),
      createMetric('Closure', 'Neatly closed.', [
        createDeviation('gap', loop.gapDegrees, 19, { spot: loop.gapSpot }),
      ]),
    ],
  };
}

export const circles = {
  exerciseNoun: 'circle',
  exerciseCount: 8,
  generateExercise,
  measureAttempt,
  advice: {
    egg: 'It came out a little egg-shaped. Circle twice in the air before you land.',
    flatSide: 'One side went flat. Keep turning at the same rate all the way round.',
    lumpy: 'The edge is a little bumpy. Go faster and let your arm swing.',
    spiral: 'The two ends miss each other. Look at your starting point as you come round.',
    gap: 'There is a gap. Carry on past your starting point before you lift.',
    tooLarge: 'It grew a little large. Picture the far side before you start.',
    tooSmall: 'It is a little small. Swing wider on the far side.',
    offCenter: 'It slid off centre. Keep your eyes on the middle as you go round.',
  },
};
