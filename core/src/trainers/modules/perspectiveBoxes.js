import {
  findMaxBy,
  getDistance,
  getMean,
  getRootMeanSquare,
  getSum,
  interpolatePoint,
} from '../../geometry/index.js';
import {
  getHeading,
  movePoint,
  placeFrame,
  toCanvasPoints,
  toDegrees,
  toRadians,
  wrapAngle,
} from '../analysis/frames.js';
import { fitLine, orientStroke } from '../analysis/lineFit.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createDotMark, createPathMark } from '../marks.js';

// A corner is a bit mask of the axes along which it lies away from the nearest corner, 0.
// An edge is `[corner, axis]`: it runs from that corner towards the vanishing point of that axis.
const [LEFT, RIGHT, DOWN] = [1, 2, 4];
const AXES = [LEFT, RIGHT, DOWN];
const NEAR_EDGES = AXES.map((axis) => [0, axis]);
const TOP_EDGES = [
  [LEFT, RIGHT],
  [RIGHT, LEFT],
];
const BOTTOM_EDGES = [
  [DOWN, LEFT],
  [DOWN, RIGHT],
];
const SIDE_EDGES = [
  [LEFT, DOWN],
  [RIGHT, DOWN],
];
const HIDDEN_EDGES = [
  [LEFT | DOWN, RIGHT],
  [RIGHT | DOWN, LEFT],
];

// Where the vanishing points are off the canvas, two given edges of each axis determine them.
const LEVELS = [
  { isHorizonVisible: true, given: [...SIDE_EDGES, ...TOP_EDGES], missing: BOTTOM_EDGES },
  { isHorizonVisible: true, given: SIDE_EDGES, missing: [...BOTTOM_EDGES, ...TOP_EDGES] },
  { maxRoll: 0, given: [...SIDE_EDGES, ...BOTTOM_EDGES], missing: TOP_EDGES },
  { maxRoll: 20, given: [SIDE_EDGES[0], ...BOTTOM_EDGES], missing: [...TOP_EDGES, SIDE_EDGES[1]] },
  {
    maxRoll: 60,
    given: [...SIDE_EDGES, ...BOTTOM_EDGES],
    missing: [...TOP_EDGES, ...HIDDEN_EDGES],
  },
];

/** Returns, for each axis, its vanishing point relative to the nearest corner and the box's depth. */
function createProjection(random, isHorizonVisible) {
  const shift = random.nextFloat(-70, 70);
  const [spread, y, depths] = isHorizonVisible
    ? [440, -random.nextFloat(190, 240), [0.8, 1.1]]
    : [950, -random.nextFloat(480, 600), [0.38, 0.5]];
  // A very distant third vanishing point keeps the verticals parallel: two-point perspective.
  const [downY, downDepth] = isHorizonVisible ? [40000, 0.0072] : [1500, 0.36];
  return [
    { x: shift - spread, y, depth: random.nextFloat(...depths) },
    { x: shift + spread, y, depth: random.nextFloat(...depths) },
    { x: 0, y: downY, depth: downDepth * random.nextFloat(0.9, 1.1) },
  ];
}

/** Projects `corner`: in homogeneous coordinates each step adds its weighted vanishing point. */
function projectCorner(corner, projection) {
  const steps = projection.filter((_step, index) => corner & AXES[index]);
  const weight = 1 + getSum(steps.map(({ depth }) => depth));
  return {
    x: getSum(steps.map(({ x, depth }) => x * depth)) / weight,
    y: getSum(steps.map(({ y, depth }) => y * depth)) / weight,
  };
}

function getInstruction({ isHorizonVisible, missing }) {
  if (isHorizonVisible)
    return 'From each big dot, aim at a vanishing point and stop at the corner.';
  if (missing.includes(HIDDEN_EDGES[0]))
    return 'Close the top, then draw the back of the base as if the box were glass.';
  return 'Start from the big dots. Matching edges draw closer as they go away.';
}

function generateExercise({ random, level }) {
  const { isHorizonVisible = false, maxRoll = 0, given, missing } = LEVELS[level - 1];
  const projection = createProjection(random, isHorizonVisible);
  const localCorners = Array.from({ length: 8 }, (_item, mask) => projectCorner(mask, projection));
  const visiblePoints = [...localCorners, ...(isHorizonVisible ? projection.slice(0, 2) : [])];
  const frame = placeFrame(random, visiblePoints, toRadians(maxRoll * random.nextFloat(-1, 1)));
  const corners = toCanvasPoints(localCorners, frame);
  const vanishingPoints = toCanvasPoints(projection, frame);

  const createEdge = ([corner, axis]) => ({
    start: corners[corner],
    end: corners[corner | axis],
    vanishingPoint: vanishingPoints[AXES.indexOf(axis)],
    nearHeading: getHeading(corners[0], corners[axis]),
  });
  const edges = missing.map(createEdge);
  const horizon = vanishingPoints.slice(0, 2);
  const horizonMarks = [
    createPathMark('axis', horizon),
    ...horizon.map((point) => createDotMark('anchor', point)),
  ];
  return {
    title: `Add the ${edges.length} missing edges`,
    instruction: getInstruction(LEVELS[level - 1]),
    marks: [
      ...(isHorizonVisible ? horizonMarks : []),
      ...edges.map(({ start, end }) =>
        createPathMark('hint', [start, interpolatePoint(start, end, 0.5)]),
      ),
      ...[...NEAR_EDGES, ...given]
        .map(createEdge)
        .map(({ start, end }) => createPathMark('given', [start, end])),
      ...edges.map(({ start }) => createDotMark('start', start)),
    ],
    idealStrokes: edges.map(({ start, end }) => [start, end]),
    target: { edges },
  };
}

/** Pairs each of `edges` with the nearest unused stroke, so that edges may be drawn in any order. */
function matchStrokes(edges, strokes) {
  const unused = [...strokes];
  return edges.map(({ start, end }) => {
    const middle = interpolatePoint(start, end, 0.5);
    const points = findMaxBy(
      unused,
      (stroke) => -getDistance(middle, interpolatePoint(stroke[0], stroke.at(-1), 0.5)),
    );
    unused.splice(unused.indexOf(points), 1);
    return fitLine(orientStroke(points, start, end));
  });
}

/** `convergence` is 1 for a true aim, 0 for an edge parallel to its near edge, negative beyond. */
function classifyAim(convergence) {
  if (convergence < -0.25) return 'diverging';
  return convergence < 1 ? 'tooParallel' : 'overConverging';
}

function measureAttempt({ target: { edges } }, strokes) {
  const lines = matchStrokes(edges, strokes);
  const aims = edges.map(({ start, end, vanishingPoint, nearHeading }, index) => {
    const line = lines[index];
    const error = wrapAngle(line.heading - getHeading(line.start, vanishingPoint));
    return {
      spot: line.middle,
      degrees: Math.abs(toDegrees(error)),
      convergence: 1 + error / wrapAngle(getHeading(start, end) - nearHeading),
      // A lateral miss at the far corner is an error of aim, so only the length counts here.
      cornerMiss: Math.hypot(getDistance(line.start, start), line.length - getDistance(start, end)),
    };
  });
  const worst = findMaxBy(aims, ({ degrees }) => degrees);
  const aimError = getRootMeanSquare(aims.map(({ degrees }) => degrees));
  const crookedness = getMean(lines.map((line) => getRootMeanSquare(line.offsets) / line.length));
  return {
    metrics: [
      createMetric('Aim', 'Every edge finds its vanishing point.', [
        createDeviation(classifyAim(worst.convergence), aimError, 6.5, {
          spot: worst.spot,
          detail: `This edge is ${Math.round(worst.degrees)}° off.`,
        }),
      ]),
      createMetric('Edges', 'Clean, solid edges.', [
        createDeviation('missedCorner', getMean(aims.map(({ cornerMiss }) => cornerMiss)), 50),
        createDeviation('crooked', crookedness, 0.05),
      ]),
    ],
    marks: edges.flatMap(({ start, vanishingPoint }, index) => {
      const { middle, heading } = lines[index];
      const reach = getDistance(middle, vanishingPoint);
      return [
        createPathMark('extension', [middle, movePoint(middle, heading, reach)]),
        createPathMark('ideal', [start, vanishingPoint]),
      ];
    }),
  };
}

export const perspectiveBoxes = {
  exerciseNoun: 'box',
  exerciseCount: 4,
  generateExercise,
  measureAttempt,
  advice: {
    diverging: 'Matching edges spread apart. They should close in.',
    tooParallel: 'Matching edges run too parallel. Tip them together.',
    overConverging: 'Matching edges close in too soon. Aim further away.',
    missedCorner: 'Some edges miss their corners. Spot the far corner before you draw.',
    crooked: 'Some edges bend. Draw each in one quick, straight stroke.',
  },
};
