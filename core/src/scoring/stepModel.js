import {
  clamp,
  findCorners,
  flattenPath,
  getDistance,
  getPolylineLength,
} from '../geometry/index.js';
import { createSampledCurve } from './sampledCurve.js';
import { sanitizePoints } from './sanitizePoints.js';

const DEFAULT_TOLERANCE = 30;
const MAX_TOLERANCE = 1000;
const MAX_DOT_LENGTH = 12;
const MAX_SEAM_GAP = 6;
const TARGET_SAMPLE_COUNT = 120;
const MIN_SPACING = 2;
const MAX_SPACING = 7;
const MAX_SAMPLE_COUNT = 2000;
const TURN_ARM_LENGTH = 24;
const MIN_TURN_ANGLE = Math.PI / 5;
const EMPTY_MODEL = { guides: [], pathCount: 0, tolerance: DEFAULT_TOLERANCE };

const modelsByGuidePaths = new WeakMap();

/** Returns a polyline for each subpath of `pathData`. Invalid path data gives no polylines. */
export function parseGuidePath(pathData) {
  try {
    return flattenPath(pathData)
      .map(sanitizePoints)
      .filter((polyline) => polyline.length > 0);
  } catch {
    return [];
  }
}

function createGuide(polyline, pathIndex) {
  const length = getPolylineLength(polyline);
  const spacing = clamp(length / TARGET_SAMPLE_COUNT, MIN_SPACING, MAX_SPACING);
  const isDot = length <= MAX_DOT_LENGTH;
  const seamGap = getDistance(polyline[0], polyline[polyline.length - 1]);
  return {
    ...createSampledCurve(polyline, spacing, MAX_SAMPLE_COUNT),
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

/** Finds the corners and tight curves of `polyline`, where any hand slows down and turns. */
export function findTurns(polyline) {
  const armLength = clamp(getPolylineLength(polyline) / 4, MIN_SPACING, TURN_ARM_LENGTH);
  return findCorners(polyline, { minAngle: MIN_TURN_ANGLE, armLength });
}

/** Returns the turns of `guide`, computed on first use. */
export function getGuideTurns(guide) {
  guide.turns ??= findTurns(guide.polyline);
  return guide.turns;
}

/** Returns the sharp corners of `guide`, computed on first use. Tight curves are excluded. */
export function getGuideCorners(guide) {
  guide.corners ??=
    getGuideTurns(guide).length === 0 ? [] : findCorners(guide.polyline, { armLength: 6 });
  return guide.corners;
}

/** Returns the weight of `guide` in a step's means: its length, or the tolerance for a dot. */
export function getGuideWeight(guide, tolerance) {
  return guide.isDot ? tolerance : guide.length;
}
