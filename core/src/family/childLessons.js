import {
  findMaxBy,
  flattenPath,
  getDistance,
  isPointInPolygon,
  resamplePolyline,
} from '../geometry/index.js';
import { scoreStroke } from '../scoring/index.js';

/** Multiplies the tolerance of a child's lesson steps and trainer exercises. */
export const CHILD_TOLERANCE_SCALE = 1.8;

const MIN_LASSO_COVERAGE = 80;
/** Share of a stroke's points that must lie on a region for the stroke to select it. */
const MIN_REGION_SHARE = 0.7;
const MAX_TAP_DISTANCE = 40;
const STROKE_SPACING = 20;
const OUTLINE_SPACING = 6;
const OUTLINE_INTERVAL_MS = 8;

/** Lists the lessons offered to a child, each with its `course`: kids' courses, then easy doodles. */
export function listChildLessons(courses) {
  const kidsCourses = courses.filter(({ audience }) => audience === 'kids');
  const doodleCourses = courses.filter(
    ({ category, level }) => category === 'doodling' && level === 1,
  );
  return [...new Set([...kidsCourses, ...doodleCourses])].flatMap((course) =>
    course.lessons.map((lesson) => ({ ...lesson, course })),
  );
}

function isNearPolygon(point, polygon) {
  return (
    isPointInPolygon(point, polygon) ||
    polygon.some((vertex) => getDistance(vertex, point) <= MAX_TAP_DISTANCE)
  );
}

function findTopRegion(regions, points, isOnRegion) {
  const matches = regions.filter(
    ({ outline }) =>
      points.filter((point) => isOnRegion(point, outline)).length >=
      MIN_REGION_SHARE * points.length,
  );
  return findMaxBy(matches, ({ depth }) => depth);
}

/**
 * Young children colour by tapping or scribbling. Returns such a `stroke` with the outline of the
 * region under it, chosen among `guideIndexes` of `step`. Any other stroke is returned as it is.
 */
export function snapFillToRegion(stroke, step, guideIndexes) {
  if (stroke.kind !== 'fill' || step.kind !== 'fill') return stroke;
  const { coverage, halo } = scoreStroke(stroke, step);
  if (coverage >= MIN_LASSO_COVERAGE && halo !== 'blue') return stroke;

  const regions = guideIndexes.map((index) => ({
    outline: resamplePolyline(flattenPath(step.guidePaths[index])[0], OUTLINE_SPACING),
    depth: step.guideDepths[index],
  }));
  const samples = resamplePolyline(stroke.points, STROKE_SPACING);
  const region =
    findTopRegion(regions, samples, isPointInPolygon) ??
    findTopRegion(regions, samples, isNearPolygon);
  if (!region) return stroke;
  const points = region.outline.map(({ x, y }, index) => ({
    x,
    y,
    t: index * OUTLINE_INTERVAL_MS,
  }));
  return { ...stroke, points };
}
