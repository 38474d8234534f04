import { CANVAS_SIZE } from '../geometry/index.js';

export { CANVAS_SIZE };

/** A pointer can leave the canvas mid-stroke, so coordinates may lie outside 0..CANVAS_SIZE. */
export const MIN_COORDINATE = -CANVAS_SIZE;
export const MAX_COORDINATE = 2 * CANVAS_SIZE;

export const MIN_BRUSH_WIDTH = 1;
export const MAX_BRUSH_WIDTH = 40;

export const MAX_STROKE_POINTS = 5000;
export const MAX_DRAWING_STROKES = 5000;
export const MAX_DRAWING_POINTS = 250_000;
export const MAX_LAYERS = 8;
export const MAX_UNDO_LEVELS = 50;

/** Upper bound on the JSON size of a drawing recorded by the canvas within the limits above. */
export const MAX_DRAWING_BYTES = 16 * 1024 * 1024;

export function countPoints(strokes) {
  return strokes.reduce((total, stroke) => total + stroke.points.length, 0);
}

/** Returns whether `strokes` fits MAX_DRAWING_STROKES and MAX_DRAWING_POINTS. */
export function isWithinDrawingLimits(strokes) {
  return strokes.length <= MAX_DRAWING_STROKES && countPoints(strokes) <= MAX_DRAWING_POINTS;
}
