import { clamp, getMean } from '../geometry/index.js';

export const GREEN_SCORE = 80;
export const AMBER_SCORE = 50;
export const HESITATION_PENALTY = 10;
const REVERSAL_PENALTY = 5;
const SPEED_VARIATION_PENALTY = 50;
const ACCURACY_WEIGHT = 0.6;
const CONFIDENCE_WEIGHT = 0.4;
const THREE_STAR_SCORE = 85;
const TWO_STAR_SCORE = 65;

/** Rounds `value` to an integer from 0 to 100. */
export function roundPercent(value) {
  return Math.round(clamp(value, 0, 100));
}

export function getDistanceAccuracy(meanDistance, tolerance) {
  return clamp(100 * (1 - meanDistance / tolerance), 0, 100);
}

export function getConfidence({ speedVariation, reversalCount, hesitationCount }) {
  const penalty =
    speedVariation * SPEED_VARIATION_PENALTY +
    reversalCount * REVERSAL_PENALTY +
    hesitationCount * HESITATION_PENALTY;
  return roundPercent(100 - penalty);
}

/** Rounds the three measures (each 0-100) and adds the score that they give. */
export function buildScores(measures) {
  const accuracy = roundPercent(measures.accuracy);
  const confidence = roundPercent(measures.confidence);
  const score = roundPercent(ACCURACY_WEIGHT * accuracy + CONFIDENCE_WEIGHT * confidence);
  return { accuracy, coverage: roundPercent(measures.coverage), confidence, score };
}

export const ZERO_SCORES = buildScores({ accuracy: 0, coverage: 0, confidence: 0 });

export function getHalo(score) {
  if (score >= GREEN_SCORE) return 'green';
  return score >= AMBER_SCORE ? 'amber' : 'blue';
}

export function getStars(score) {
  if (score >= THREE_STAR_SCORE) return 3;
  return score >= TWO_STAR_SCORE ? 2 : 1;
}

/**
 * Scores a finished lesson.
 *
 * @param {{score: number}[]} stepScores one entry for each scored step, with 0 for a skipped step
 */
export function scoreLesson(stepScores) {
  const score = roundPercent(getMean(stepScores.map((stepScore) => stepScore.score)));
  return { score, stars: getStars(score) };
}
