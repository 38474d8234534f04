import { clamp, flattenPath, resamplePolyline } from '@sureline/core/geometry';

const DRAW_SPACING = 8;
const TRAVEL_SPACING = 18;
/** Keyframes for which the pen rests at the start of each path. */
const REST_KEYFRAME_COUNT = 16;
const KEYFRAME_MS = 12;
const MIN_DURATION_MS = 1000;
const MAX_DURATION_MS = 7000;

/**
 * Plans the ghost pen's motion along the SVG `paths`. Keyframes are evenly spaced in time. One at
 * which the pen is down has `polylineIndex` and `pointCount`, the part of `polylines` drawn so far.
 */
export function buildGhostTimeline(paths) {
  const polylines = paths
    .flatMap((path) => flattenPath(path))
    .map((polyline) => resamplePolyline(polyline, DRAW_SPACING));

  const keyframes = polylines.flatMap((points, polylineIndex) => {
    const previousEnd = polylines[polylineIndex - 1]?.at(-1) ?? points[0];
    const drawn = points.map(({ x, y }, index) => ({ x, y, polylineIndex, pointCount: index + 1 }));
    return [
      ...resamplePolyline([previousEnd, points[0]], TRAVEL_SPACING),
      ...Array(REST_KEYFRAME_COUNT).fill(drawn[0]),
      ...drawn,
    ];
  });
  const durationMs = clamp(keyframes.length * KEYFRAME_MS, MIN_DURATION_MS, MAX_DURATION_MS);
  return { polylines, keyframes, durationMs };
}
