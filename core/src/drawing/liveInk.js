import { buildInkShape } from './inkGeometry.js';

export const LIVE_CHUNK_POINTS = 32;

/**
 * Builds the geometry of a growing stroke whose first `chunkCount` chunks are already built.
 * `chunks` are the newly completed Shapes, which never change again; `tail` replaces the previous
 * tail. The cost per added point is therefore independent of the stroke's length.
 */
export function buildLiveInk(stroke, chunkCount) {
  'worklet';
  const pointCount = stroke.points.length;
  const chunks = [];
  let startIndex = chunkCount * LIVE_CHUNK_POINTS;
  // The last curve of a chunk depends on the following point, so that point must exist.
  while (startIndex + LIVE_CHUNK_POINTS < pointCount) {
    chunks.push(buildInkShape(stroke, startIndex, startIndex + LIVE_CHUNK_POINTS));
    startIndex += LIVE_CHUNK_POINTS;
  }
  return { chunks, tail: buildInkShape(stroke, startIndex, pointCount) };
}
