import { clamp, findMaxBy, getMean, getMedian } from '../geometry/index.js';
import { DIRECTION_NAMES } from './directions.js';

const ATTEMPTS_PER_DIRECTION = 12;
const MIN_MEASURED_DIRECTIONS = 3;
/** Points below the median direction that are put down to chance. */
const SCORE_NOISE = 4;
const POINTS_PER_WEIGHT = 2;
const MAX_WEIGHT = 4;
const UNMEASURED_WEIGHT = 3;

/**
 * Summarises `attempts` (oldest first) by stroke direction.
 *
 * @returns {{scores: (number | null)[], weights: number[], strongest: number | null,
 *   weakest: number | null}} `scores` and `weights` are indexed by direction. `strongest` is null
 *   until enough directions are measured; `weakest` is also null while none stands out.
 */
export function buildCompass(attempts) {
  const directions = DIRECTION_NAMES.map((_name, direction) => direction);
  const scores = directions.map((direction) => {
    const recent = attempts
      .filter((attempt) => attempt.direction === direction)
      .slice(-ATTEMPTS_PER_DIRECTION);
    return recent.length > 0 ? Math.round(getMean(recent.map(({ score }) => score))) : null;
  });

  const measured = directions.filter((direction) => scores[direction] !== null);
  const medianScore = getMedian(measured.map((direction) => scores[direction]));
  const weights = scores.map((score) => {
    if (score === null) return UNMEASURED_WEIGHT;
    const extraWeight = Math.ceil((medianScore - score - SCORE_NOISE) / POINTS_PER_WEIGHT);
    return clamp(1 + extraWeight, 1, MAX_WEIGHT);
  });
  if (measured.length < MIN_MEASURED_DIRECTIONS) {
    return { scores, weights, strongest: null, weakest: null };
  }

  const lowest = findMaxBy(measured, (direction) => -scores[direction]);
  return {
    scores,
    weights,
    strongest: findMaxBy(measured, (direction) => scores[direction]),
    weakest: weights[lowest] > 1 ? lowest : null,
  };
}

/** Picks a direction at random, in proportion to the integer weights of `compass`. */
export function pickDirection({ weights }, random) {
  return random.pickItem(weights.flatMap((weight, direction) => new Array(weight).fill(direction)));
}
