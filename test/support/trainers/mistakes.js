import { clamp, interpolate, interpolatePoint } from '@sureline/core/geometry';
import {
  getHeading,
  toCanvasPoints,
  toRadians,
  wrapAngle,
} from '../../../core/src/trainers/analysis/frames.js';
import {
  CANVAS_FRAME,
  getCenter,
  getChordFrame,
  getUprightFrame,
  offsetPoints,
  rotatePoints,
  stretchPoints,
  truncatePoints,
  warpPoints,
} from './distortions.js';

// A mistake is a function `({exercise, points, index, side}) => points` that distorts stroke `index`
// of a good attempt. `side` is 1 or -1 and selects the way of a mistake that can go either way.

/** Turns the ellipse into a superellipse: pointed for `exponent` under 2, boxy above. */
function createSuperellipse(exponent) {
  return ({ exercise, points }) => {
    const { ellipse } = exercise.target;
    return warpPoints(points, ellipse, ({ x, y }) => {
      const [u, v] = [Math.abs(x / ellipse.majorRadius), Math.abs(y / ellipse.minorRadius)];
      const scale = Math.hypot(u, v) / (u ** exponent + v ** exponent) ** (1 / exponent);
      return { x: x * scale, y: y * scale };
    });
  };
}

/** Turns each edge to the fraction `convergence` of its true angle to the matching near edge. */
export function createConvergence(convergence) {
  return ({ exercise, points, index }) => {
    const { start, end, nearHeading } = exercise.target.edges[index];
    const trueAngle = wrapAngle(getHeading(start, end) - nearHeading);
    return rotatePoints(points, start, (convergence - 1) * trueAngle);
  };
}

function createEstimate(sign) {
  return ({ exercise: { target }, points }) => {
    if (target.task === 'angle') {
      return rotatePoints(points, points[0], -sign * target.side * toRadians(9));
    }
    if (target.task === 'length') {
      return stretchPoints(points, getChordFrame(points), 1 + sign * 0.15, 1);
    }
    return warpPoints(points, target.frame, ({ x }) => ({ x: x + sign * 0.06 * target.length }));
  };
}

/** Measure by eye: `under` is short or shallow and `over` is long or steep, by the task. */
export const ESTIMATES = { under: createEstimate(-1), over: createEstimate(1) };

export const MISTAKES = {
  dotToDot: {
    arcing: ({ points, side }) =>
      offsetPoints(
        points,
        (fraction, length) => side * 0.07 * length * Math.sin(Math.PI * fraction),
      ),
    lateSteering: ({ points, side }) =>
      offsetPoints(
        points,
        (fraction, length) => side * 0.07 * length * Math.min(fraction / 0.8, (1 - fraction) / 0.2),
      ),
    overshoot: ({ points }) => stretchPoints(points, getChordFrame(points), 1.18, 1),
    stoppedShort: ({ points }) => stretchPoints(points, getChordFrame(points), 0.82, 1),
    wobble: ({ points }) =>
      offsetPoints(points, (fraction) => 14 * Math.sin(6 * Math.PI * fraction)),
  },
  sameLine: {
    frayedStart: ({ points, index, side }) =>
      offsetPoints(points, (fraction) => side * [0, 45, -35, 25, -55, 40][index] * (1 - fraction)),
    spreading: ({ points, index }) =>
      offsetPoints(
        points,
        (fraction) => [0, 45, -35, 25, -55, 40][index] * Math.sin(Math.PI * fraction),
      ),
  },
  circles: {
    egg: ({ exercise: { target }, points, side }) =>
      warpPoints(points, { ...target.center, angle: side }, ({ x, y }) => ({
        x: x * (x > 0 ? 1.25 : 1),
        y: y * 0.86,
      })),
    flatSide: ({ exercise: { target }, points, side }) =>
      warpPoints(points, { ...target.center, angle: side }, ({ x }) => ({
        x: Math.min(x, 0.7 * target.radius),
      })),
    gap: ({ points }) => truncatePoints(points, 0.9),
    tooSmall: ({ exercise, points }) => stretchPoints(points, exercise.target.center, 0.8, 0.8),
  },
  ellipses: {
    pointy: createSuperellipse(1.35),
    sausage: createSuperellipse(3.6),
    tilted: ({ exercise, points, side }) =>
      rotatePoints(points, exercise.target.ellipse, side * toRadians(12)),
  },
  curves: {
    kink: ({ exercise: { target }, points }) => {
      const { curve, dotIndexes } = target;
      return warpPoints(points, CANVAS_FRAME, (_point, fraction) => {
        const position = fraction * dotIndexes.at(-1);
        const spanIndex = Math.max(
          1,
          dotIndexes.findIndex((dotIndex) => dotIndex >= position),
        );
        const [from, to] = dotIndexes.slice(spanIndex - 1);
        return interpolatePoint(curve[from], curve[to], (position - from) / (to - from));
      });
    },
    // The first span follows its chord, then eases back onto the curve around the second dot.
    flatStretch: ({ exercise: { target }, points }) => {
      const { curve, dotIndexes } = target;
      const spanFrame = getChordFrame(curve.slice(0, dotIndexes[1] + 1));
      return warpPoints(points, spanFrame, ({ y }, fraction) => {
        const spanFraction = (fraction * dotIndexes.at(-1)) / dotIndexes[1];
        return { y: y * clamp((spanFraction - 0.75) / 0.75, 0, 1) };
      });
    },
  },
  hatching: {
    fanning: ({ exercise, points, index, side }) =>
      rotatePoints(
        points,
        getCenter(points),
        (side * toRadians(16) * index) / (exercise.strokeCount - 1),
      ),
    clumps: ({ exercise, points, index }) =>
      offsetPoints(points, () => -(index % 2) * 0.6 * exercise.target.spacing),
    hooks: ({ points, side }) => {
      const end = points.at(-1);
      const endFrame = { ...end, angle: getChordFrame(points).angle };
      const [tip] = toCanvasPoints([{ x: -14, y: side * 16 }], endFrame);
      return [...points, { ...tip, t: end.t + 30 }];
    },
    outside: ({ points }) => stretchPoints(points, getChordFrame(points), 1.25, 1),
  },
  loopsAndWaves: {
    shrinking: ({ points }) =>
      warpPoints(points, getUprightFrame(points[0]), ({ y }, fraction) => ({
        y: y * (1 - 0.45 * fraction),
      })),
    drifting: ({ points, side }) => offsetPoints(points, (fraction) => side * 100 * fraction),
  },
  pressure: {
    flat: ({ points }) => points.map((point) => ({ ...point, p: interpolate(0.5, point.p, 0.15) })),
    abruptTaper: ({ points }) =>
      points.map((point) => ({ ...point, p: point.p > 0.5 ? 0.85 : 0.15 })),
  },
  mirror: {
    tooWide: ({ points }) => stretchPoints(points, getUprightFrame(points[0]), 1.25, 1),
    tooNarrow: ({ points }) => stretchPoints(points, getUprightFrame(points[0]), 0.75, 1),
    tooHigh: ({ points }) =>
      warpPoints(points, CANVAS_FRAME, ({ y }, fraction) => ({
        y: y - 85 * Math.sin(Math.PI * fraction),
      })),
  },
  fromMemory: {
    stretched: ({ points, side }) =>
      stretchPoints(points, getUprightFrame(getCenter(points)), 1.18 ** side, 1.18 ** -side),
    tilted: ({ points, side }) => rotatePoints(points, getCenter(points), side * toRadians(16)),
  },
  perspectiveBoxes: {
    diverging: createConvergence(-0.7),
    tooParallel: createConvergence(0.05),
  },
};

/** Adds a smooth error of about `amplitude` canvas units, different for every stroke. */
export function addSmoothError(points, amplitude, random) {
  const [phaseX, phaseY] = [random.nextFloat(0, 7), random.nextFloat(0, 7)];
  return warpPoints(points, CANVAS_FRAME, ({ x, y }, fraction) => ({
    x: x + amplitude * Math.sin(phaseX + 5 * fraction),
    y: y + amplitude * Math.sin(phaseY + 8 * fraction),
  }));
}
