import { getMean, getSum } from '../geometry/index.js';

/**
 * Describes how far one aspect of an attempt is from the ideal.
 *
 * @param {string} mistakeId the mistake to name if this is the largest deviation
 * @param {number} amount the measured error; its sign is ignored
 * @param {number} tolerance the `amount` that scores 80 at level 1
 * @param {{spot?: {x: number, y: number}, detail?: string}} [context] where the error is, and a
 *   sentence with its measured value
 */
export function createDeviation(mistakeId, amount, tolerance, context) {
  return { mistakeId, severity: Math.abs(amount) / tolerance, ...context };
}

/** Groups `deviations` under one displayed score. `praise` is the headline when it goes well. */
export function createMetric(label, praise, deviations) {
  return { label, praise, deviations };
}

/** Scores `deviations` from 0 to 100: 80 at one tolerance, 50 at two and 20 at four. */
export function scoreDeviations(deviations, toleranceScale) {
  const squaredSeverity = getSum(
    deviations.map(({ severity }) => (severity / toleranceScale) ** 2),
  );
  return 100 / (1 + squaredSeverity / 4);
}

const WEAKEST_METRIC_WEIGHT = 0.6;
const CONFIDENCE_WEIGHT = 0.3;

/**
 * Combines the geometric `metricScores` with `confidence`. The weakest metric dominates, and
 * confidence only scales the result, so a confident stroke of the wrong shape still scores low.
 */
export function combineScores(metricScores, confidence) {
  const geometryScore =
    WEAKEST_METRIC_WEIGHT * Math.min(...metricScores) +
    (1 - WEAKEST_METRIC_WEIGHT) * getMean(metricScores);
  return geometryScore * (1 - CONFIDENCE_WEIGHT * (1 - confidence / 100));
}
