import { clamp } from '../geometry/index.js';
import { GREEN_SCORE } from '../scoring/formulas.js';

// Difficulty is continuous. Its integer part is the level; help fades as its fraction grows.

export const MAX_LEVEL = 5;
export const MIN_DIFFICULTY = 1;
export const MAX_DIFFICULTY = MAX_LEVEL + 1;
/** A good attempt is one that would earn a green halo in a lesson. */
export const GOOD_SCORE = GREEN_SCORE;

const EXCELLENT_SCORE = 95;
const MAX_EXTRA_TOLERANCE = 0.2;
const STEP_UP = 0.06;
/** A weighted staircase settles where its steps cancel: four good attempts to each other one. */
const STEP_DOWN = 4 * STEP_UP;
/** Progress through each level at which its hints have faded out. */
const HELP_END_BY_LEVEL = [0.8, 0.6, 0.45, 0.3, 0.15];

export function getLevel(difficulty) {
  return Math.min(MAX_LEVEL, Math.floor(difficulty));
}

/** Returns the progress (0-1) of `difficulty` through its level. */
export function getLevelProgress(difficulty) {
  return difficulty - getLevel(difficulty);
}

/** Returns the strength (0-1) with which hint marks are shown at `difficulty`. */
export function getHelpStrength(difficulty) {
  const helpEnd = HELP_END_BY_LEVEL[getLevel(difficulty) - 1];
  return Math.max(0, 1 - getLevelProgress(difficulty) / helpEnd);
}

/** Returns the factor that widens tolerances early in level 1, below which there is no level. */
export function getBeginnerAllowance(difficulty) {
  return 1 + MAX_EXTRA_TOLERANCE * Math.max(0, MIN_DIFFICULTY + 1 - difficulty);
}

function getStep(score) {
  if (score >= EXCELLENT_SCORE) return 2 * STEP_UP;
  return score >= GOOD_SCORE ? STEP_UP : -STEP_DOWN;
}

/** Returns the difficulty that follows an attempt with `score`. */
export function adaptDifficulty(difficulty, score) {
  const nextDifficulty = Math.round((difficulty + getStep(score)) * 100) / 100;
  return clamp(nextDifficulty, MIN_DIFFICULTY, MAX_DIFFICULTY);
}
