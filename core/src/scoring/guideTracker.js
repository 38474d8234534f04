import { resamplePolyline } from '../geometry/index.js';
import { analyzeAttempts, getScoredKind } from './analyzeStroke.js';
import { findNearestGuide } from './matchGuides.js';
import { findNearest, findSamplesWithin } from './sampledCurve.js';
import { sanitizePoints } from './sanitizePoints.js';
import { selectInkAttempts } from './selectAttempts.js';
import { getStepModel } from './stepModel.js';

const MAX_POSITIONS_PER_MOVE = 24;
const GUIDE_SWITCH_RATIO = 0.5;
const DRIFT_RECOVERY_RATIO = 0.85;

/**
 * Follows one stroke while the pen is down, at a cost per move that does not grow with the stroke.
 * Segments are `[x1, y1, x2, y2]`, and each is reported once.
 *
 * @returns `initialSegments`, which `earlierStrokes` covered, and `addPoint(point)`, which gives
 *   `isDrifting` and the `coveredSegments` that this move added
 */
export function createGuideTracker(step, earlierStrokes = []) {
  const model = getStepModel(step);
  const { guides, tolerance } = model;
  const coveredIndexes = new Map(guides.map((guide) => [guide, new Set()]));
  let lastPoint = null;
  let followed = null;
  let isDrifting = false;

  function coverSamples(guide, indexes) {
    const covered = coveredIndexes.get(guide);
    const newIndexes = indexes.filter((index) => !covered.has(index));
    newIndexes.forEach((index) => covered.add(index));
    return newIndexes.map((index) => {
      const start = guide.samples[index];
      const end = guide.samples[index + 1] ?? start;
      return [start.x, start.y, end.x, end.y];
    });
  }

  /** Stays on the followed guide until another is clearly nearer, so neighbours don't light up. */
  function trackPosition(position) {
    const nearest = findNearestGuide(guides, position, followed);
    const maxDistance = Math.min(tolerance, nearest.distance + tolerance * GUIDE_SWITCH_RATIO);
    const current = followed && findNearest(followed.guide, position, followed.index, maxDistance);
    followed = current ? { guide: followed.guide, index: current.index } : nearest;
    isDrifting = nearest.distance > tolerance * (isDrifting ? DRIFT_RECOVERY_RATIO : 1);
    return coverSamples(followed.guide, findSamplesWithin(followed.guide, position, tolerance));
  }

  function addPoint(rawPoint) {
    const [point] = sanitizePoints([rawPoint]);
    if (!point || guides.length === 0) return { isDrifting, coveredSegments: [] };
    const positions = lastPoint
      ? resamplePolyline([lastPoint, point], tolerance / 2, MAX_POSITIONS_PER_MOVE).slice(1)
      : [point];
    lastPoint = point;
    const coveredSegments = positions.flatMap(trackPosition);
    return { isDrifting, coveredSegments };
  }

  const earlierAttempts =
    getScoredKind(step) === 'ink' ? analyzeAttempts(earlierStrokes, step) : [];
  const initialSegments = selectInkAttempts(earlierAttempts, model)
    .flatMap(({ spans }) => spans)
    .flatMap(({ guide, coveredFlags }) =>
      coverSamples(
        guide,
        [...coveredFlags.keys()].filter((index) => coveredFlags[index]),
      ),
    );
  return { initialSegments, addPoint };
}
