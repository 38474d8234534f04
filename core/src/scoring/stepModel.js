import {
  clamp,
  decimatePolyline,
  findCorners,
  flattenPath,
  getDistance,
  getPolylineLength,
  getTurnAngle,
  isClosedPolyline,
} from '../geometry/index.js';
import { createSampledCurve, getSize } from './sampledCurve.js';
import { sanitizePoints } from './sanitizePoints.js';

const DEFAULT_TOLERANCE = 30;
const MAX_TOLERANCE = 1000;
const MAX_DOT_SIZE = 12;
const MAX_SEAM_GAP = 6;
const TARGET_SAMPLE_COUNT = 60;
const MIN_SPACING = 2;
const MAX_SPACING = 8;
const MAX_SAMPLE_COUNT = 2000;
const MIN_EDGE_LENGTH = 0.5;
const TURN_ARM_LENGTH = 24;
const MIN_TURN_ANGLE = Math.PI / 5;
const MAX_GENTLE_ANGLE = Math.PI / 2;
const EMPTY_MODEL = { guides: [], pathCount: 0, tolerance: DEFAULT_TOLERANCE };

const modelsByGuidePaths = new WeakMap();

/** Returns a polyline for each subpath of `pathData`. Invalid path data gives no polylines. */
export function parseGuidePath(pathData) {
  try {
    return flattenPath(pathData)
      .map((polyline) => sanitizePoints(polyline).map(({ x, y }) => ({ x, y })))
      .filter((polyline) => polyline.length > 0);
  } catch {
    return [];
  }
}

function createGuide(polyline, pathIndex) {
  const length = getPolylineLength(polyline);
  const spacing = clamp(length / TARGET_SAMPLE_COUNT, MIN_SPACING, MAX_SPACING);
  const curve = createSampledCurve(polyline, spacing, MAX_SAMPLE_COUNT);
  const isDot = getSize(curve) <= MAX_DOT_SIZE;
  const seamGap = getDistance(polyline[0], polyline[polyline.length - 1]);
  return {
    ...curve,
    polyline,
    pathIndex,
    isDot,
    isClosed: !isDot && seamGap <= MAX_SEAM_GAP,
    corners: null,
    turns: null,
  };
}

/**
 * Returns the sampled guides of `step`, one for each subpath, and its tolerance. The model is
 * cached on the `guidePaths` array, which must not be mutated afterwards.
 */
export function getStepModel(step) {
  const { guidePaths, tolerancePx } = step ?? {};
  if (!Array.isArray(guidePaths)) return EMPTY_MODEL;
  const isValidTolerance = Number.isFinite(tolerancePx) && tolerancePx > 0;
  const tolerance = isValidTolerance ? clamp(tolerancePx, 1, MAX_TOLERANCE) : DEFAULT_TOLERANCE;

  if (modelsByGuidePaths.get(guidePaths)?.tolerance !== tolerance) {
    const guides = guidePaths.flatMap((pathData, pathIndex) =>
      parseGuidePath(pathData).map((polyline) => createGuide(polyline, pathIndex)),
    );
    modelsByGuidePaths.set(guidePaths, { guides, pathCount: guidePaths.length, tolerance });
  }
  return modelsByGuidePaths.get(guidePaths);
}

/** Finds the vertices at which `polyline` changes direction abruptly. */
function findSharpVertices(polyline) {
  const vertices = decimatePolyline(polyline, MIN_EDGE_LENGTH);
  const path = isClosedPolyline(vertices) ? [...vertices, vertices[1]] : vertices;
  return path
    .slice(1, -1)
    .map((vertex, index) => ({
      x: vertex.x,
      y: vertex.y,
      angle: Math.abs(getTurnAngle(path[index], vertex, path[index + 2])),
    }))
    .filter(({ angle }) => angle >= MIN_TURN_ANGLE);
}

/**
 * Finds the corners and tight curves of `polyline`, where any hand slows down and turns. `isGentle`
 * marks a curve that is open enough to draw without stopping.
 */
export function findTurns(polyline) {
  const corners = findSharpVertices(polyline);
  const armLength = clamp(getPolylineLength(polyline) / 4, MIN_SPACING, TURN_ARM_LENGTH);
  const tightCurves = findCorners(polyline, { minAngle: MIN_TURN_ANGLE, armLength })
    .filter((turn) => corners.every((corner) => getDistance(corner, turn) > armLength))
    .map((turn) => ({ ...turn, isGentle: turn.angle < MAX_GENTLE_ANGLE }));
  return [...corners, ...tightCurves];
}

/** Returns the turns of `guide`, computed on first use. */
export function getGuideTurns(guide) {
  guide.turns ??= findTurns(guide.polyline);
  return guide.turns;
}

/** Returns the sharp corners of `guide`, without its tight curves, computed on first use. */
export function getGuideCorners(guide) {
  guide.corners ??= findSharpVertices(guide.polyline);
  return guide.corners;
}

/** Returns the weight of `guide` in a step's means: its length, or the tolerance for a dot. */
export function getGuideWeight(guide, tolerance) {
  return guide.isDot ? tolerance : guide.length;
}
