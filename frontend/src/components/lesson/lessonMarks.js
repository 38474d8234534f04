import { findCorners, flattenPath, resamplePolyline } from '@sureline/core/geometry';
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
import { findScorePosition } from './scorePosition';

const GUIDE_OPACITIES = { full: 1, faint: 0.45, dots: 1 };
const DRAWN_GUIDE_OPACITY = 0.6;
const REGION_TINT_OPACITY = 0.28;
const WAYPOINT_SPACING = 130;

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
      ...addCasing(
        isNext ? { ...outline, stroke: canvasColors.nextRegion, isOverInk: true } : outline,
      ),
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

/** Returns the halos of `attempts`, and the spot and score of the last one. */
export function createFeedbackMarks(attempts, { strokes, remainingPaths, showsScore }) {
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
    const position = findScorePosition(stroke.points.at(-1), strokes, remainingPaths);
    marks.push(createScoreMark(position, feedback.score, feedback.halo));
  }
  return marks;
}
