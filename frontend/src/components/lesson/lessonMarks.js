import { countPoints } from '@sureline/core/drawing';
import {
  CANVAS_SIZE,
  clamp,
  findCorners,
  findMaxBy,
  flattenPath,
  getDistance,
  resamplePolyline,
} from '@sureline/core/geometry';
import { canvasColors } from '../../styles/canvasColors';
import {
  createGuideMark,
  createHaloMark,
  createScoreMark,
  createSpotMark,
  createStartMarks,
} from '../canvas';

const GUIDE_OPACITIES = { full: 1, faint: 0.45, dots: 1 };
const DRAWN_GUIDE_OPACITY = 0.6;
const REGION_TINT_OPACITY = 0.28;
const WAYPOINT_SPACING = 130;
const SCORE_DISTANCE = 105;
const SCORE_EDGE_MARGIN = 65;
const SCORE_ANGLES = [-1, 0, -2, -3, 4, 1, 3, 2].map((eighth) => (eighth * Math.PI) / 4);
const MAX_OBSTACLE_POINTS = 300;

function createWaypointMarks(path, opacity) {
  return flattenPath(path)
    .flatMap((points) => [...resamplePolyline(points, WAYPOINT_SPACING), ...findCorners(points)])
    .map(({ x, y }) => ({ x, y, radius: 8, fill: canvasColors.guide, opacity }));
}

function createLineMarks(step, remainingIndexes) {
  return step.guidePaths.flatMap((path, index) => {
    const opacity =
      GUIDE_OPACITIES[step.guideStyle] *
      (remainingIndexes.includes(index) ? 1 : DRAWN_GUIDE_OPACITY);
    return step.guideStyle === 'dots'
      ? createWaypointMarks(path, opacity)
      : createGuideMark(path, opacity);
  });
}

/** Tints each region left to colour. The next one is outlined above the ink that shares its edge. */
function createRegionMarks(step, remainingIndexes) {
  return remainingIndexes.flatMap((index) => {
    const path = step.guidePaths[index];
    const isNext = index === remainingIndexes[0];
    return [
      { path, fill: step.guideColors[index], opacity: REGION_TINT_OPACITY },
      {
        ...createGuideMark(path),
        ...(isNext && { stroke: canvasColors.nextRegion, isOverInk: true }),
      },
    ];
  });
}

/** Returns the guides of `step`, with a start dot on the first guide of `remainingIndexes`. */
export function createStepMarks(step, remainingIndexes) {
  const createGuideMarks = step.kind === 'fill' ? createRegionMarks : createLineMarks;
  const startMarks = remainingIndexes
    .slice(0, 1)
    .flatMap((index) => createStartMarks(step.guidePaths[index]));
  return [...createGuideMarks(step, remainingIndexes), ...startMarks];
}

/** Returns the position near the point `end` that is farthest from the ink of `strokes`. */
function findScorePosition(strokes, end) {
  const stride = Math.ceil(countPoints(strokes) / MAX_OBSTACLE_POINTS);
  const obstacles = [];
  for (const { points } of strokes) {
    for (let index = 0; index < points.length; index += stride) {
      if (getDistance(points[index], end) < 2 * SCORE_DISTANCE) obstacles.push(points[index]);
    }
  }
  const keepInside = (value) => clamp(value, SCORE_EDGE_MARGIN, CANVAS_SIZE - SCORE_EDGE_MARGIN);
  const candidates = SCORE_ANGLES.map((angle) => ({
    x: keepInside(end.x + Math.cos(angle) * SCORE_DISTANCE),
    y: keepInside(end.y + Math.sin(angle) * SCORE_DISTANCE),
  }));
  return findMaxBy(candidates, (candidate) =>
    Math.round(Math.min(...[end, ...obstacles].map((point) => getDistance(point, candidate)))),
  );
}

/** Returns the halos of `attempts`, and the spot and score of the last one. */
export function createFeedbackMarks(attempts, { strokes, showsScore }) {
  if (attempts.length === 0) return [];
  const { stroke, feedback } = attempts.at(-1);
  // A halo tints the colour beneath it, so only the last lasso keeps one.
  const haloAttempts = stroke.kind === 'fill' ? attempts.slice(-1) : attempts;
  const marks = haloAttempts.map((attempt) =>
    createHaloMark(attempt.stroke, attempt.feedback.halo),
  );
  if (feedback.spot) marks.push(createSpotMark(feedback.spot, feedback.halo));
  if (showsScore) {
    const position = findScorePosition(strokes, stroke.points.at(-1));
    marks.push(createScoreMark(position, feedback.score, feedback.halo));
  }
  return marks;
}
