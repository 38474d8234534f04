import { clamp, getMean, getSum, getWeightedMean } from '../geometry/index.js';
import { measureFill } from './analyzeFill.js';
import { getMovementFactor } from './analyzeInk.js';
import { analyzeAttempts, getScoredKind } from './analyzeStroke.js';
import { buildScores, HESITATION_PENALTY, roundPercent } from './formulas.js';
import { countNeedlessLifts } from './lifts.js';
import { findReplacedStrokeIndexes } from './replacedStrokes.js';
import { findNearestForEach } from './sampledCurve.js';
import { selectInkAttempts } from './selectAttempts.js';
import { getGuideWeight, getStepModel } from './stepModel.js';

const MAX_LASSOS_PER_REGION = 6;

/**
 * Returns the share (0-100) of `guide` within `tolerance` of the attempts at it (`own`), and of
 * any attempt (`total`). They differ where guides lie closer together than the tolerance.
 */
function measureGuideCoverage(guide, attempts, tolerance) {
  const spans = attempts.flatMap(({ spans }) => spans.filter((span) => span.guide === guide));
  let uncovered = guide.samples.filter((_sample, index) =>
    spans.every((span) => !span.coveredFlags[index]),
  );
  const getCoverage = () => 100 * (1 - uncovered.length / guide.samples.length);
  const own = getCoverage();
  for (const { curve } of attempts) {
    const nearestPoints = findNearestForEach(curve, uncovered, tolerance);
    uncovered = uncovered.filter((_sample, index) => !nearestPoints[index]);
  }
  return { own, total: getCoverage() };
}

function getAttemptWeight({ inkLength }, tolerance) {
  return Math.max(inkLength, tolerance);
}

/** Returns the confidence of the `attempts` at `guide`, taken together as one line. */
function measureGuideConfidence(guide, attempts, tolerance) {
  const pieces = attempts.filter((attempt) => attempt.guide === guide);
  const confidence = getWeightedMean(
    pieces.map(({ motion }) => motion.confidence),
    pieces.map((piece) => getAttemptWeight(piece, tolerance)),
  );
  const liftPenalty = HESITATION_PENALTY * countNeedlessLifts(guide, pieces, tolerance);
  const movementFactor = getMovementFactor(getSum(pieces.map((piece) => piece.extentFactor)));
  return Math.max(0, confidence - liftPenalty) * movementFactor;
}

/**
 * Combines the `coverages` of the guides. Ink also covers a neighbouring guide, but only up to its
 * own length, so one line does not stand for a whole patch of close hatching.
 */
function getStepCoverage(coverages, attempts, { guides, tolerance }) {
  const weights = guides.map((guide) => getGuideWeight(guide, tolerance));
  const ownCoverages = coverages.map(({ own }) => own);
  const totalCoverages = coverages.map(({ total }) => total);
  const inkWeight = getSum(attempts.map((attempt) => getAttemptWeight(attempt, tolerance)));
  return clamp(
    (100 * inkWeight) / Math.max(1, getSum(weights)),
    getWeightedMean(ownCoverages, weights),
    getWeightedMean(totalCoverages, weights),
  );
}

function measureInkStep(attempts, model) {
  const { guides, tolerance } = model;
  const counted = selectInkAttempts(attempts, model);
  const coverages = guides.map((guide) => measureGuideCoverage(guide, counted, tolerance));
  const coverage = getStepCoverage(coverages, counted, model);

  const confidenceByGuide = new Map(
    guides.map((guide) => [guide, measureGuideConfidence(guide, counted, tolerance)]),
  );
  const confidences = counted.map(({ guide }) => confidenceByGuide.get(guide));
  const accuracies = counted.map(({ lineAccuracy }) => lineAccuracy);
  const weights = counted.map((attempt) => getAttemptWeight(attempt, tolerance));
  return {
    accuracy: (getWeightedMean(accuracies, weights) * coverage) / 100,
    coverage,
    confidence: getWeightedMean(confidences, weights),
    coverages: coverages.map(({ own }) => own),
    counted,
  };
}

/** Takes the best lasso at the region `guide`, and each further one that improves the fill. */
function measureRegion(guide, attempts, tolerance) {
  const ranked = attempts
    .filter((attempt) => attempt.guide === guide && !attempt.isDab)
    .sort((a, b) => b.scores.score - a.scores.score || b.strokeIndex - a.strokeIndex)
    .slice(0, MAX_LASSOS_PER_REGION);
  let best = { accuracy: 0, coverage: 0, counted: [] };
  for (const attempt of ranked) {
    const counted = [...best.counted, attempt];
    const lassos = counted.map(({ curve }) => curve.samples);
    const fill = measureFill(guide, lassos, tolerance);
    if (counted.length === 1 || fill.accuracy >= best.accuracy + 1) best = { ...fill, counted };
  }
  return best;
}

function measureFillStep(attempts, { guides, tolerance }) {
  const regions = guides.map((guide) => measureRegion(guide, attempts, tolerance));
  const weights = guides.map((guide) => getGuideWeight(guide, tolerance));
  const accuracies = regions.map((region) => region.accuracy);
  const coverages = regions.map((region) => region.coverage);
  const bestLassos = regions.flatMap((region) => region.counted.slice(0, 1));
  return {
    accuracy: getWeightedMean(accuracies, weights),
    coverage: getWeightedMean(coverages, weights),
    confidence: getMean(bestLassos.map(({ scores }) => scores.confidence)),
    coverages,
    counted: regions.flatMap((region) => region.counted),
  };
}

/** Combines `coverages`, one for each subpath, into one for each entry of `guidePaths`. */
function getPathCoverages(coverages, { guides, pathCount, tolerance }) {
  return Array.from({ length: pathCount }, (_value, pathIndex) => {
    const weights = guides.map((guide) =>
      guide.pathIndex === pathIndex ? getGuideWeight(guide, tolerance) : 0,
    );
    return roundPercent(getWeightedMean(coverages, weights));
  });
}

/**
 * Scores a step from its `strokes`, in drawing order and without the undone ones. It never throws.
 *
 * @returns `accuracy`, `coverage`, `confidence` and `score` (0-100); `guideCoverages`, how much of
 *   each guide the attempts at it have drawn (0-100); and `replacedStrokeIndexes`, the weaker
 *   attempts that a later stroke replaced
 */
export function scoreStep(strokes, step) {
  const model = getStepModel(step);
  const attempts = analyzeAttempts(strokes, step);
  const measureStep = getScoredKind(step) === 'fill' ? measureFillStep : measureInkStep;
  const { coverages, counted, ...measures } = measureStep(attempts, model);
  return {
    ...buildScores(measures),
    guideCoverages: getPathCoverages(coverages, model),
    replacedStrokeIndexes: findReplacedStrokeIndexes(attempts, counted, model),
  };
}
