import { analyzeFill } from './analyzeFill.js';
import { analyzeInk } from './analyzeInk.js';
import { sanitizePoints } from './sanitizePoints.js';
import { getStepModel } from './stepModel.js';

const BASE_SAMPLE_BUDGET = 6000;
const SAMPLE_BUDGET_PER_GUIDE = 250;
const MIN_STROKE_COST = 30;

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

/**
 * Analyses the `strokes` of the kind that `step` scores, and adds each one's `strokeIndex`. To bound
 * the cost of untrusted input, the oldest strokes are dropped once a budget of samples is spent.
 */
export function analyzeAttempts(strokes, step) {
  if (!Array.isArray(strokes)) return [];
  const kind = getScoredKind(step);
  const attempts = [];
  let budget = BASE_SAMPLE_BUDGET + SAMPLE_BUDGET_PER_GUIDE * getStepModel(step).guides.length;
  for (let strokeIndex = strokes.length - 1; strokeIndex >= 0 && budget > 0; strokeIndex--) {
    const stroke = strokes[strokeIndex];
    const analysis = (stroke?.kind ?? kind) === kind ? analyzeStroke(stroke, step) : null;
    if (!analysis) continue;
    attempts.push({ ...analysis, strokeIndex });
    budget -= Math.max(MIN_STROKE_COST, analysis.curve.samples.length);
  }
  return attempts.reverse();
}
