import { analyzeStroke } from './analyzeStroke.js';
import { getHalo, ZERO_SCORES } from './formulas.js';

/**
 * Scores one stroke on its own. It never throws: unusable input scores 0 with `guideIndex` -1.
 *
 * @param {{points: {x: number, y: number, t: number}[]}} stroke
 * @param {{guidePaths: string[], tolerancePx: number, kind?: string}} step
 * @returns `accuracy`, `coverage`, `confidence` and `score` (0-100), the `halo` colour, and the
 *   `guideIndex` in `step.guidePaths` of the guide or region that the stroke was an attempt at
 */
export function scoreStroke(stroke, step) {
  const analysis = analyzeStroke(stroke, step);
  const scores = analysis?.scores ?? ZERO_SCORES;
  return { ...scores, halo: getHalo(scores.score), guideIndex: analysis?.guide.pathIndex ?? -1 };
}
