import { findMaxBy, getSum } from '../geometry/index.js';
import { AMBER_SCORE, GREEN_SCORE } from './formulas.js';
import { findNearest, findNearestForEach, getEndpoints, getMeanDistance } from './sampledCurve.js';
import { isWholeSpan, measureSpan } from './span.js';

const REDRAWN_SHARE = 0.75;
const MIN_IMPROVEMENT = 10;

/** Returns the span of the nearest of `freeGuides` that `curve` draws whole; else undefined. */
function findAlternativeSpan(curve, freeGuides, tolerance) {
  const spans = freeGuides
    .filter((guide) => getEndpoints(curve).every((end) => findNearest(guide, end, 0, tolerance)))
    .filter((guide) => findNearestForEach(guide, curve.samples, tolerance).every(Boolean))
    .map((guide) => measureSpan(curve, guide, tolerance))
    .filter(isWholeSpan);
  return findMaxBy(spans, ({ guide }) => -getMeanDistance(curve, guide));
}

/**
 * In hatching that is closer than the tolerance, two strokes can be nearest to the same guide. The
 * second is then credited to an undrawn neighbour that it also fits, and is not taken for a redraw.
 */
function assignToFreeGuides(attempts, { guides, tolerance }) {
  const attemptedGuides = new Set(attempts.flatMap(({ spans }) => spans.map(({ guide }) => guide)));
  const drawnGuides = new Set();
  return attempts.map((attempt) => {
    if (attempt.spans.length > 1 || !isWholeSpan(attempt.spans[0])) return attempt;
    if (!drawnGuides.has(attempt.guide)) {
      if (attempt.scores.score >= AMBER_SCORE) drawnGuides.add(attempt.guide);
      return attempt;
    }
    const freeGuides = guides.filter(
      (guide) => !attemptedGuides.has(guide) && guide.isDot === attempt.guide.isDot,
    );
    const span = findAlternativeSpan(attempt.curve, freeGuides, tolerance);
    if (!span) return attempt;
    attemptedGuides.add(span.guide);
    return { ...attempt, guide: span.guide, spans: [span] };
  });
}

/** Returns true when the `stronger` attempts redraw most of what `attempt` drew. */
function isSuperseded(attempt, stronger) {
  const { score } = attempt.scores;
  // Overlapping pieces of similar quality are chicken scratch, so they don't replace one another.
  const redrawSpans = stronger.flatMap((other) => {
    const isImprovement = score < GREEN_SCORE && other.scores.score >= score + MIN_IMPROVEMENT;
    const isGreen = other.scores.score >= GREEN_SCORE;
    return isImprovement && isGreen ? other.spans : other.spans.filter(isWholeSpan);
  });
  if (!redrawSpans.some(({ guide }) => guide === attempt.guide)) return false;

  const spans = score < AMBER_SCORE ? attempt.spans.slice(0, 1) : attempt.spans;
  return spans.every(({ guide, tracedFlags }) => {
    const redraws = redrawSpans.filter((span) => span.guide === guide);
    const redrawnFlags = tracedFlags.filter((_flag, index) =>
      redraws.some((span) => span.tracedFlags[index]),
    );
    return getSum(redrawnFlags) >= REDRAWN_SHARE * getSum(tracedFlags);
  });
}

/** Returns the ink attempts that count towards a step: the best at each part of each guide. */
export function selectInkAttempts(attempts, model) {
  const getStrength = ({ scores }) => scores.score * scores.coverage;
  const lines = attempts.filter(({ isDab }) => !isDab);
  const ranked = assignToFreeGuides(lines, model).sort(
    (a, b) => getStrength(b) - getStrength(a) || b.strokeIndex - a.strokeIndex,
  );
  const selected = [];
  for (const attempt of ranked) {
    if (!isSuperseded(attempt, selected)) selected.push(attempt);
  }
  return selected;
}
