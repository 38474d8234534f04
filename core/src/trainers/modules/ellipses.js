import { findMaxBy, getMean, getRootMeanSquare, interpolatePoint } from '../../geometry/index.js';
import { fitLoop, sampleEllipse } from '../analysis/ellipseFit.js';
import {
  getHeading,
  movePoint,
  placeFrame,
  toCanvasPoints,
  toDegrees,
  toLocalPoints,
  toRadians,
  wrapAngle,
} from '../analysis/frames.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createDotMark, createPathMark, createPolygonMark } from '../marks.js';
import { createTrapezoid } from '../shapes.js';

// The degree of an ellipse is the viewing angle of its circle: asin(minor radius / major radius).
const LEVELS = [
  { variants: ['frame'], degrees: [35, 42], maxTilt: 10 },
  { variants: ['frame'], degrees: [28, 42], maxTilt: 40 },
  { variants: ['frame', 'plane'], degrees: [24, 42], maxTilt: 60 },
  { variants: ['plane', 'axis'], degrees: [20, 42], maxTilt: 90 },
  { variants: ['plane', 'axis'], degrees: [17, 42], maxTilt: 90 },
];
const TITLE_BY_VARIANT = {
  frame: 'Fill the frame, around the axis',
  plane: 'Touch all four sides of the plane',
  axis: 'Swing through the three dots',
};
const AXIS_OVERHANG = 90;
/** Half-widths of k·r and r/k keep the slanted sides of a trapezoid tangent to its ellipse. */
const PLANE_TAPER = 0.84;

function generateExercise({ random, level }) {
  const { variants, degrees, maxTilt } = LEVELS[level - 1];
  const variant = random.pickItem(variants);
  const majorRadius = random.nextFloat(270, 330);
  const minorRadius = majorRadius * Math.sin(toRadians(random.nextFloat(...degrees)));
  const taper = variant === 'plane' ? PLANE_TAPER : 1;
  const localCorners = createTrapezoid(majorRadius * taper, majorRadius / taper, minorRadius);
  const localAxis = [-1, 1].map((side) => ({ x: 0, y: side * (minorRadius + AXIS_OVERHANG) }));
  const tilt = toRadians(random.nextFloat(-maxTilt, maxTilt));
  const frame = placeFrame(random, [...localCorners, ...localAxis], tilt);

  const ellipse = { ...frame, majorRadius, minorRadius };
  const outline = sampleEllipse(ellipse);
  const corners = toCanvasPoints(localCorners, frame);
  const dots = [
    movePoint(frame, tilt, majorRadius),
    movePoint(frame, tilt - Math.PI / 2, minorRadius),
    movePoint(frame, tilt, -majorRadius),
  ];
  const boundaryMarks =
    variant === 'axis'
      ? dots.map((dot) => createDotMark('target', dot))
      : [createPolygonMark('frame', corners)];
  return {
    title: TITLE_BY_VARIANT[variant],
    instruction: 'Go round twice without lifting.',
    marks: [
      createPathMark('hint', outline.slice(0, outline.length / 3)),
      createPathMark('axis', toCanvasPoints(localAxis, frame)),
      ...boundaryMarks,
    ],
    idealStrokes: [[...outline, ...outline.slice(1)]],
    target: { ellipse, corners },
  };
}

const getDegree = (ellipse) => toDegrees(Math.asin(ellipse.minorRadius / ellipse.majorRadius));

/** For each side of the clockwise polygon `corners`, returns how far `samples` stay inside it. */
function measureClearances(samples, corners) {
  return corners.map((corner, index) => {
    const nextCorner = corners[(index + 1) % corners.length];
    const sideFrame = { ...corner, angle: getHeading(corner, nextCorner) };
    const clearance = Math.min(...toLocalPoints(samples, sideFrame).map(({ y }) => y));
    return { clearance, spot: interpolatePoint(corner, nextCorner, 0.5) };
  });
}

/** Names the residual shape of `loop` by its fourth harmonic: positive is a rhombus, negative a box. */
function classifyShape({ residuals, phases }) {
  const harmonic = getMean(residuals.map((value, index) => value * Math.cos(4 * phases[index])));
  if (Math.abs(harmonic) < 0.35 * getRootMeanSquare(residuals)) return 'uneven';
  return harmonic > 0 ? 'pointy' : 'sausage';
}

function measureAttempt({ target: { ellipse, corners } }, [points]) {
  const loop = fitLoop(points);
  const tilt = Math.abs(toDegrees(wrapAngle(loop.ellipse.angle - ellipse.angle, Math.PI)));
  const degreeError = getDegree(loop.ellipse) - getDegree(ellipse);
  const sides = measureClearances(loop.samples, corners);
  const { clearance, spot } = findMaxBy(sides, (side) => Math.abs(side.clearance));
  return {
    metrics: [
      createMetric('Shape', 'Round and even.', [
        createDeviation(classifyShape(loop), getRootMeanSquare(loop.residuals), 0.036),
        createDeviation('uneven', loop.backtrack, 0.12),
        createDeviation('gap', loop.gapDegrees, 20, { spot: loop.gapSpot }),
      ]),
      createMetric('Tilt', 'True to its axis.', [
        createDeviation('tilted', tilt, 7, {
          detail: `It leans ${Math.round(tilt)}° off the axis.`,
        }),
      ]),
      createMetric('Fit', 'A snug fit.', [
        createDeviation(degreeError > 0 ? 'tooRound' : 'tooThin', degreeError, 8),
        createDeviation(clearance > 0 ? 'floating' : 'spilling', clearance, 45, { spot }),
      ]),
    ],
    marks: [createPathMark('ideal', sampleEllipse(ellipse))],
  };
}

export const ellipses = {
  exerciseNoun: 'ellipse',
  exerciseCount: 8,

  generateExercise,
  measureAttempt,
  advice: {
    pointy: 'The ends came out pointy. Swing round them: an ellipse has no corners.',
    sausage: 'The long sides went straight, like a sausage. Keep them gently curving.',
    uneven: 'The outline is a little uneven. Find the rhythm in the air, then land.',
    gap: 'It is still open. Keep going for a second lap.',
    tilted: 'The dotted line should cut it into twins.',
    tooRound: 'It is rounder than this one. Flatten your swing.',
    tooThin: 'It is thinner than this one. Open up your swing.',
    floating: 'One side falls short. Reach right out to the edge.',
    spilling: 'One side swings out too far. Just brush the edge.',
  },
};
