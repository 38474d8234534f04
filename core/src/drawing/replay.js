import { countPoints } from './limits.js';

/** The pause after each stroke, as a number of points, so that dots also appear one at a time. */
const LIFT_POINT_COUNT = 8;

/** Returns `drawing` as it was at `progress` (0 to 1). A fill appears once its lasso is complete. */
export function getReplayFrame(drawing, progress) {
  if (progress >= 1) return drawing;
  const totalCount = countPoints(drawing.strokes) + LIFT_POINT_COUNT * drawing.strokes.length;
  let remainingCount = Math.floor(totalCount * progress);
  const strokes = [];
  for (const stroke of drawing.strokes) {
    if (remainingCount <= 0) break;
    if (remainingCount >= stroke.points.length) {
      strokes.push(stroke);
    } else if (stroke.kind !== 'fill') {
      strokes.push({ ...stroke, points: stroke.points.slice(0, remainingCount) });
    }
    remainingCount -= stroke.points.length + LIFT_POINT_COUNT;
  }
  return { ...drawing, strokes };
}
