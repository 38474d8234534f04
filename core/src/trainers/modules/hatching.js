import {
  findMaxBy,
  getMean,
  getRootMeanSquare,
  getStandardDeviation,
  interpolate,
} from '../../geometry/index.js';
import {
  getHeading,
  placeFrame,
  toCanvasPoints,
  toDegrees,
  toLocalPoints,
  wrapAngle,
} from '../analysis/frames.js';
import { fitTrend } from '../analysis/leastSquares.js';
import { fitLine } from '../analysis/lineFit.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createArrowMark, createPathMark, createPolygonMark } from '../marks.js';

// In the patch's frame, lines run along x and follow each other along y, from the first sample at 0.
// `taper` is the length of the patch's far side relative to its near side.
const LEVELS = [
  { lineCount: 5, spacing: 80, length: 340, taper: 1 },
  { lineCount: 6, spacing: 68, length: 400, taper: 1 },
  { lineCount: 7, spacing: 58, length: 460, taper: 0.85 },
  { lineCount: 8, spacing: 52, length: 520, taper: 0.7 },
  { lineCount: 9, spacing: 46, length: 560, taper: 0.55 },
];
const SAMPLE_COUNT = 3;
/** Change of heading at a line's end, in degrees, that any pen lift can cause. */
const FREE_HOOK_DEGREES = 15;

function getHalfLength({ length, taper, depth }, y) {
  return (length / 2) * interpolate(1, taper, y / depth);
}

function generateExercise({ random, level, heading }) {
  const { lineCount, spacing, length, taper } = LEVELS[level - 1];
  const depth = spacing * (SAMPLE_COUNT + lineCount - 1);
  const patch = { length: length * random.nextFloat(0.92, 1.08), taper, depth };
  const createRow = (y) => [-1, 1].map((side) => ({ x: side * getHalfLength(patch, y), y }));
  const outline = [...createRow(-spacing / 2), ...createRow(depth + spacing / 2).reverse()];
  const frame = placeFrame(random, outline, heading);
  const rows = Array.from({ length: SAMPLE_COUNT + lineCount }, (_row, index) =>
    toCanvasPoints(createRow(index * spacing), frame),
  );
  const idealStrokes = rows.slice(SAMPLE_COUNT);
  return {
    title: `Fill the patch with ${lineCount} more lines`,
    instruction: 'Match the angle and the gaps, from edge to edge.',
    marks: [
      createPolygonMark('area', toCanvasPoints(outline, frame)),
      ...rows.slice(0, SAMPLE_COUNT).map((row) => createPathMark('given', row)),
      ...idealStrokes.slice(0, 2).map((row) => createPathMark('hint', row)),
      createArrowMark(idealStrokes[0]),
    ],
    idealStrokes,
    target: { frame, patch, spacing },
  };
}

function measureHook({ samples, start, end, heading }) {
  const hooks = [
    { spot: start, tipHeading: getHeading(start, samples[1]) },
    { spot: end, tipHeading: getHeading(samples[samples.length - 2], end) },
  ].map(({ spot, tipHeading }) => ({
    spot,
    degrees: Math.max(0, Math.abs(toDegrees(wrapAngle(tipHeading - heading))) - FREE_HOOK_DEGREES),
  }));
  return findMaxBy(hooks, ({ degrees }) => degrees);
}

function measureRow(points, { frame, patch }) {
  const line = fitLine(points);
  const [start, middle, end] = toLocalPoints([line.start, line.middle, line.end], frame);
  const halfLength = getHalfLength(patch, middle.y);
  return {
    y: middle.y,
    middle: line.middle,
    angle: toDegrees(wrapAngle(line.heading - frame.angle, Math.PI)),
    overhangs: [-Math.min(start.x, end.x) - halfLength, Math.max(start.x, end.x) - halfLength],
    crookedness: getRootMeanSquare(line.offsets) / line.length + line.detour / 10,
    hook: measureHook(line),
  };
}

function measureAttempt({ target }, strokes) {
  const rows = strokes.map((points) => measureRow(points, target)).sort((a, b) => a.y - b.y);
  const angles = rows.map(({ angle }) => angle);
  const angleTrend = fitTrend(angles);

  const positions = [target.spacing * (SAMPLE_COUNT - 1), ...rows.map(({ y }) => y)];
  const gaps = rows.map(({ y }, index) => (y - positions[index]) / target.spacing);
  const gapError = getMean(gaps) - 1;
  const tightestRow = findMaxBy(rows, (_row, index) => -gaps[index]);

  const overhangs = rows.flatMap((row) => row.overhangs);
  const edgeMistakeId = getMean(overhangs) > 0 ? 'outside' : 'shortLines';
  const hooks = rows.map(({ hook }) => hook);
  return {
    metrics: [
      createMetric('Angle', 'Nicely parallel.', [
        createDeviation('fanning', angleTrend.change, 9),
        createDeviation('offAngle', getMean(angles), 8),
        createDeviation('unevenAngle', getRootMeanSquare(angleTrend.residuals), 4.5),
      ]),
      createMetric('Spacing', 'Evenly spaced.', [
        createDeviation('clumps', getStandardDeviation(gaps), 0.3, { spot: tightestRow.middle }),
        createDeviation(gapError > 0 ? 'tooSparse' : 'tooDense', gapError, 0.27),
      ]),
      createMetric('Edges', 'Clean from edge to edge.', [
        createDeviation(edgeMistakeId, getRootMeanSquare(overhangs), 42),
        createDeviation('hooks', getMean(hooks.map(({ degrees }) => degrees)), 35, {
          spot: findMaxBy(hooks, ({ degrees }) => degrees).spot,
        }),
        createDeviation('curved', getMean(rows.map(({ crookedness }) => crookedness)), 0.05),
      ]),
    ],
  };
}

export const hatching = {
  exerciseNoun: 'patch',
  exerciseCount: 4,
  isDirectional: true,
  generateExercise,
  measureAttempt,
  advice: {
    fanning: 'The lines fan out. Slide your hand along instead of turning your wrist.',
    offAngle: 'They lean away from the sample. Rehearse over a sample line first.',
    unevenAngle: 'The angle changes from line to line. Repeat one movement.',
    clumps: 'Some lines bunch together. Watch the gap, not the line.',
    tooSparse: 'The gaps are wider than in the sample. Bring the lines closer.',
    tooDense: 'The gaps are tighter than in the sample. Give each line more room.',
    hooks: 'The ends have little hooks. Lift your pen before you move back.',
    outside: 'Some lines run outside the patch. Lift a moment sooner.',
    shortLines: 'Some lines stop short. Take them from edge to edge.',
    curved: 'The lines bend a little. Short, quick strokes stay straighter.',
  },
};
