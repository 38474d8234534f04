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
  addCasing,
  createGuideMark,
  createHaloMark,
  createScoreMark,
  createSolidHaloMark,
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
const MAX_OBSTACLE_POINTS = 100;
const MAX_OBSTACLE_STROKES = 30;
const OBSTACLE_SPACING = 10;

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
    const marks =
      step.guideStyle === 'dots'
        ? createWaypointMarks(path, opacity)
        : [createGuideMark(path, opacity)];
    return marks.flatMap(addCasing);
  });
}

/** Tints each region left to colour. The next one is outlined above the ink that shares its edge. */
function createRegionMarks(step, remainingIndexes) {
  return remainingIndexes.flatMap((index) => {
    const path = step.guidePaths[index];
    const outline = createGuideMark(path);
    const isNext = index === remainingIndexes[0];
    return [
      { path, fill: step.guideColors[index], opacity: REGION_TINT_OPACITY },
      ...(isNext
        ? [{ ...outline, stroke: canvasColors.nextRegion, isOverInk: true }]
        : addCasing(outline)),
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

/** Returns the position near the point `end` that is farthest from `polylines`. */
function findScorePosition(polylines, end) {
  const nearbyPoints = polylines
    .flat()
    .filter((point) => getDistance(point, end) < 2 * SCORE_DISTANCE);
  const stride = Math.ceil(nearbyPoints.length / MAX_OBSTACLE_POINTS);
  const obstacles = nearbyPoints.filter((_point, index) => index % stride === 0);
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
export function createFeedbackMarks(attempts, { strokes, nextGuidePath, showsScore }) {
  if (attempts.length === 0) return [];
  const { stroke, feedback } = attempts.at(-1);
  const createHalo = strokes.some(({ kind }) => kind === 'fill')
    ? createSolidHaloMark
    : createHaloMark;
  // A halo tints the colour beneath it, so only the last lasso keeps one.
  const marks =
    stroke.kind === 'fill'
      ? [createHaloMark(stroke, feedback.halo)]
      : attempts.map((attempt) => createHalo(attempt.stroke, attempt.feedback.halo));
  if (feedback.spot) marks.push(createSpotMark(feedback.spot, feedback.halo));
  if (showsScore) {
    const obstacles = [
      ...strokes.slice(-MAX_OBSTACLE_STROKES).map(({ points }) => points),
      ...flattenPath(nextGuidePath ?? '').map((points) =>
        resamplePolyline(points, OBSTACLE_SPACING),
      ),
    ];
    const position = findScorePosition(obstacles, stroke.points.at(-1));
    marks.push(createScoreMark(position, feedback.score, feedback.halo));
  }
  return marks;
}
