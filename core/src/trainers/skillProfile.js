import { getMean, getMedian, getSum, interpolate } from '../geometry/index.js';
import { buildCompass } from './compass.js';
import {
  adaptDifficulty,
  getLevel,
  getLevelProgress,
  MAX_DIFFICULTY,
  MIN_DIFFICULTY,
} from './difficulty.js';
import { addResultToHistory, compareFinishTimes, EMPTY_TRAINER_HISTORY } from './history.js';
import { TRAINERS } from './registry.js';

/** Share of a round's score that counts towards the rating at the lowest difficulty. */
const MIN_DIFFICULTY_FACTOR = 0.6;
/** Weight of a complete round in the exponential moving average of the rating. */
const RATING_SMOOTHING = 0.4;

/** Uses the median score, so that extra exercises in a weak direction do not lower the rating. */
function rateResult({ attempts, difficulty }) {
  const score = getMedian(attempts.map((attempt) => attempt.score));
  const fraction = (difficulty - MIN_DIFFICULTY) / (MAX_DIFFICULTY - MIN_DIFFICULTY);
  return score * interpolate(MIN_DIFFICULTY_FACTOR, 1, fraction);
}

/** Returns the rating after each of `results`. A round that was left early weighs less. */
function buildTrend(trainer, results) {
  let rating = null;
  return results.map((result) => {
    const completion = Math.min(1, result.attempts.length / trainer.exerciseCount);
    const roundRating = rateResult(result);
    rating = interpolate(rating ?? roundRating, roundRating, RATING_SMOOTHING * completion);
    return Math.round(rating);
  });
}

/**
 * Returns the difficulty after `results`. A device that has not synced starts a round too low, so a
 * result lowers the difficulty only as far as its own attempts account for.
 */
function getCurrentDifficulty(results) {
  return results.reduce((difficulty, result) => {
    const replayed = result.attempts.map(({ score }) => score).reduce(adaptDifficulty, difficulty);
    return Math.max(result.difficulty, Math.min(difficulty, replayed));
  }, MIN_DIFFICULTY);
}

function buildSkill(trainer, { results, ...totals }) {
  const latestResult = results.at(-1);
  const difficulty = getCurrentDifficulty(results);
  const trend = buildTrend(trainer, results);
  return {
    ...totals,
    trainerId: trainer.id,
    difficulty,
    level: getLevel(difficulty),
    levelProgress: getLevelProgress(difficulty),
    rating: trend.at(-1) ?? null,
    trend,
    lastPlayedAt: latestResult?.finishedAt ?? null,
    recentAttempts: results.slice(-3).flatMap(({ attempts }) => attempts),
  };
}

/**
 * Derives the skill profile from a trainer `history`: `skills` has an entry for every trainer id,
 * with a null `rating` until it is played, and `compass` covers the stroke directions.
 */
export function buildSkillProfile(history) {
  const skills = TRAINERS.map((trainer) => [
    trainer.id,
    buildSkill(trainer, history[trainer.id] ?? EMPTY_TRAINER_HISTORY),
  ]);
  const directionalAttempts = TRAINERS.filter(({ isDirectional }) => isDirectional)
    .flatMap(({ id }) => history[id]?.results ?? [])
    .sort(compareFinishTimes)
    .flatMap(({ attempts }) => attempts);
  return { skills: Object.fromEntries(skills), compass: buildCompass(directionalAttempts) };
}

/** Describes how the skill of `trainerId` changed from the profile `before` to `after`. */
function compareSkill(before, after, trainerId) {
  const previous = before.skills[trainerId];
  const current = after.skills[trainerId];
  return {
    trainerId,
    rating: current.rating,
    ratingChange: previous.rating === null ? null : current.rating - previous.rating,
    level: current.level,
    isLevelUp: current.level > previous.level,
    isPersonalBest: previous.roundCount > 0 && current.bestPoints > previous.bestPoints,
  };
}

/** Totals the non-empty `results` and lists how they change each skill of the earlier `history`. */
export function summarizeResults(history, results) {
  const before = buildSkillProfile(history);
  const after = buildSkillProfile(results.reduce(addResultToHistory, history));
  const trainerIds = [...new Set(results.map(({ trainerId }) => trainerId))];
  return {
    score: Math.round(getMean(results.map(({ score }) => score))),
    points: getSum(results.map(({ points }) => points)),
    bestCombo: Math.max(...results.map(({ bestCombo }) => bestCombo)),
    changes: trainerIds.map((trainerId) => compareSkill(before, after, trainerId)),
    compass: after.compass,
  };
}
