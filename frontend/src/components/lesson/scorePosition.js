import {
  CANVAS_SIZE,
  clamp,
  findMaxBy,
  flattenPath,
  getDistance,
  resamplePolyline,
} from '@sureline/core/geometry';

const RING_RADII = [105, 200, 300];
const ANGLES = [-1, 0, -2, -3, 4, 1, 3, 2].map((eighth) => (eighth * Math.PI) / 4);
/** Half the width of the score label on a small phone. */
const LABEL_RADIUS = 65;
const GUIDE_SPACING = 30;
const MAX_INK_POINTS = 100;
const MAX_INK_STROKES = 30;

function listRingPositions(center, radius) {
  const clampToCanvas = (value) => clamp(value, LABEL_RADIUS, CANVAS_SIZE - LABEL_RADIUS);
  return ANGLES.map((angle) => ({
    x: clampToCanvas(center.x + Math.cos(angle) * radius),
    y: clampToCanvas(center.y + Math.sin(angle) * radius),
  }));
}

/** Lists the positions nearest to `end` at which the label covers none of `guidePaths`. */
function listCandidates(end, guidePaths) {
  const guidePoints = guidePaths
    .flatMap((path) => flattenPath(path))
    .flatMap((points) => resamplePolyline(points, GUIDE_SPACING));
  const isClear = (position) =>
    guidePoints.every((point) => getDistance(point, position) > LABEL_RADIUS);
  for (const radius of RING_RADII) {
    const positions = listRingPositions(end, radius).filter(isClear);
    if (positions.length > 0) return positions;
  }
  return listRingPositions(end, RING_RADII[0]);
}

/** Places a score near the point `end`, off `guidePaths` and as far as it can from `strokes`. */
export function findScorePosition(end, strokes, guidePaths) {
  const nearbyPoints = strokes
    .slice(-MAX_INK_STROKES)
    .flatMap(({ points }) => points.filter((point) => getDistance(point, end) < 2 * RING_RADII[0]));
  const stride = Math.ceil(nearbyPoints.length / MAX_INK_POINTS);
  const inkPoints = [end, ...nearbyPoints.filter((_point, index) => index % stride === 0)];
  return findMaxBy(listCandidates(end, guidePaths), (position) =>
    Math.round(Math.min(...inkPoints.map((point) => getDistance(point, position)))),
  );
}
