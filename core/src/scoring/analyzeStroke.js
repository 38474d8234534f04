import { analyzeFill } from './analyzeFill.js';
import { analyzeInk } from './analyzeInk.js';
import { sanitizePoints } from './sanitizePoints.js';
import { getStepModel } from './stepModel.js';

/** Only the latest strokes of a step are scored, which bounds the cost of untrusted input. */
export const MAX_SCORED_STROKES = 200;

const cacheByPoints = new WeakMap();

/** Returns the kind of stroke that `step` scores. */
export function getScoredKind(step) {
  return step?.kind === 'fill' ? 'fill' : 'ink';
}

/**
 * Measures `stroke` against `step`; returns null when it has no valid point or `step` has no guide.
 * The result is cached on the `points` array, so each lift analyses only the new stroke.
 */
export function analyzeStroke(stroke, step) {
  const model = getStepModel(step);
  const kind = getScoredKind(step);
  const cached = cacheByPoints.get(stroke?.points);
  if (cached?.model === model && cached.kind === kind && cached.count === stroke.points.length) {
    return cached.analysis;
  }

  const points = sanitizePoints(stroke?.points);
  if (points.length === 0 || model.guides.length === 0) return null;
  const analysis = kind === 'fill' ? analyzeFill(points, model) : analyzeInk(points, model);
  cacheByPoints.set(stroke.points, { model, kind, count: stroke.points.length, analysis });
  return analysis;
}

/** Analyses the `strokes` of the kind that `step` scores, and adds each one's `strokeIndex`. */
export function analyzeAttempts(strokes, step) {
  if (!Array.isArray(strokes)) return [];
  const kind = getScoredKind(step);
  return strokes
    .map((stroke, strokeIndex) => ({ stroke, strokeIndex }))
    .filter(({ stroke }) => (stroke?.kind ?? kind) === kind)
    .slice(-MAX_SCORED_STROKES)
    .flatMap(({ stroke, strokeIndex }) => {
      const analysis = analyzeStroke(stroke, step);
      return analysis ? [{ ...analysis, strokeIndex }] : [];
    });
}
