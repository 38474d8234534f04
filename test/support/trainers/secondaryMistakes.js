/** Simulations of the less common mistakes, in the format of mistakes.js. */
import { toRadians } from '../../../core/src/trainers/analysis/frames.js';
import {
  CANVAS_FRAME,
  getCenter,
  getUprightFrame,
  offsetPoints,
  rotatePoints,
  stretchPoints,
  truncatePoints,
  warpPoints,
} from './distortions.js';
import { createConvergence } from './mistakes.js';

const getArch = (fraction) => Math.sin(Math.PI * fraction);
const getAlternatingSign = (index) => (index % 2 === 0 ? 1 : -1);

/** Returns a mistake that moves points sideways by `getOffset(lengthFraction, strokeIndex)`. */
const createOffset =
  (getOffset) =>
  ({ points, index }) =>
    offsetPoints(points, (fraction) => getOffset(fraction, index));

/** Returns a mistake that scales points about their centre by `getScale(lengthFraction)`. */
const createRadialScale =
  (getScale) =>
  ({ points }) =>
    warpPoints(points, getUprightFrame(getCenter(points)), ({ x, y }, fraction) => ({
      x: x * getScale(fraction),
      y: y * getScale(fraction),
    }));

/** Returns a mistake that scales heights above the first point by `getScale(lengthFraction)`. */
const createHeightScale =
  (getScale) =>
  ({ points }) =>
    warpPoints(points, getUprightFrame(points[0]), ({ y }, fraction) => ({
      y: y * getScale(fraction),
    }));

/** Returns a mistake that rotates each stroke about its centre by `getDegrees(strokeIndex)`. */
const createRotation =
  (getDegrees) =>
  ({ points, index }) =>
    rotatePoints(points, getCenter(points), toRadians(getDegrees(index)));

export const SECONDARY_MISTAKES = {
  dotToDot: {
    missedStart: createOffset((fraction) => 70 * (1 - fraction)),
    missedEnd: createOffset((fraction) => 70 * fraction),
  },
  sameLine: {
    frayedEnd: ({ points, index }) => truncatePoints(points, index === 0 ? 1 : 0.82),
    offDots: createOffset(() => 60),
  },
  circles: {
    lumpy: createRadialScale((fraction) => 1 + 0.06 * Math.sin(12 * Math.PI * fraction)),
    spiral: createRadialScale((fraction) => 1.12 - 0.24 * fraction),
    tooLarge: createRadialScale(() => 1.2),
    offCenter: ({ exercise, points }) =>
      warpPoints(points, CANVAS_FRAME, ({ x }) => ({ x: x + 0.3 * exercise.target.radius })),
  },
  ellipses: {
    uneven: createRadialScale((fraction) => 1 + 0.08 * Math.sin(12 * Math.PI * fraction)),
    gap: ({ points }) => truncatePoints(points, 0.44),
    tooRound: ({ exercise, points }) => stretchPoints(points, exercise.target.ellipse, 0.95, 1.4),
    tooThin: ({ exercise, points }) => stretchPoints(points, exercise.target.ellipse, 1, 0.6),
    floating: createRadialScale(() => 0.82),
    spilling: createRadialScale(() => 1.18),
  },
  curves: {
    missedDot: createOffset(() => 65),
    wandering: ({ points }) => {
      const end = points.at(-1);
      const before = points.at(-12);
      const scale = 300 / Math.hypot(end.x - before.x, end.y - before.y);
      return [
        ...points,
        {
          x: end.x + scale * (end.x - before.x),
          y: end.y + scale * (end.y - before.y),
          t: end.t + 300,
        },
      ];
    },
  },
  hatching: {
    offAngle: createRotation(() => 12),
    unevenAngle: createRotation((index) => 6 * getAlternatingSign(index)),
    tooSparse: createOffset((_fraction, index) => 22 * (index + 1)),
    tooDense: createOffset((_fraction, index) => -22 * (index + 1)),
    shortLines: createRadialScale(() => 0.7),
    curved: createOffset((fraction) => 40 * (getArch(fraction) - 1)),
  },
  loopsAndWaves: {
    growing: createHeightScale((fraction) => 1 + 0.45 * fraction),
    unevenSize: createHeightScale((fraction) => 1 + 0.25 * getArch(3 * fraction)),
    leaning: ({ points }) =>
      warpPoints(points, getUprightFrame(points[0]), ({ x, y }) => ({ x: x - 0.3 * y })),
    unevenRhythm: ({ points }) =>
      warpPoints(points, CANVAS_FRAME, ({ x }, fraction) => ({ x: x + 70 * getArch(fraction) })),
    unfinished: ({ points }) => truncatePoints(points, 0.5),
    // Swaps loops and waves, by removing or adding the horizontal swing.
    otherPattern: ({ exercise: { target }, points }) =>
      warpPoints(points, CANVAS_FRAME, ({ x }, fraction) => ({
        x:
          x +
          (target.pattern.backtrack > 0 ? -56 : 56) * getArch(2 * target.repeatCount * fraction),
      })),
  },
  pressure: {
    mistimed: ({ points }) => points.map((point) => ({ ...point, p: 1 - point.p })),
    offRibbon: createOffset(() => 60),
  },
  measureByEye: {
    crooked: ({ points }) =>
      offsetPoints(points, (fraction, length) => 0.15 * length * getArch(fraction)),
  },
  mirror: {
    tooLow: ({ points }) =>
      warpPoints(points, CANVAS_FRAME, ({ y }, fraction) => ({ y: y + 85 * getArch(fraction) })),
    offShape: createOffset((fraction) => 55 * getArch(5 * fraction)),
  },
  fromMemory: {
    offShape: createRadialScale((fraction) => 1 + 0.2 * getArch(10 * fraction)),
    open: ({ points }) => truncatePoints(points, 0.85),
    tiny: createRadialScale(() => 0.25),
  },
  perspectiveBoxes: {
    overConverging: createConvergence(1.8),
    missedCorner: ({ points }) => truncatePoints(points, 0.7),
    crooked: createOffset((fraction) => 28 * getArch(fraction)),
  },
};
