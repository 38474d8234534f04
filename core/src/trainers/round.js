import { findMaxBy, getMean } from '../geometry/index.js';
import { createRandom } from '../random/index.js';
import { pickDirection } from './compass.js';
import {
  adaptDifficulty,
  getBeginnerAllowance,
  getHelpStrength,
  getLevel,
  GOOD_SCORE,
} from './difficulty.js';
import { createExercise, judgeAttempt } from './exercise.js';
import { getTrainer } from './registry.js';

const LEVEL_BONUS = 0.25;
const COMBO_BONUS_POINTS = 10;

/** Returns `round` with its next exercise, chosen for its current difficulty. */
export function advanceRound(round) {
  const seed = `${round.seed}:${round.attempts.length}`;
  const exercise = createExercise(round.trainerId, {
    seed,
    isLeftHanded: round.isLeftHanded,
    toleranceFactor: round.toleranceFactor * getBeginnerAllowance(round.difficulty),
    level: getLevel(round.difficulty),
    direction: pickDirection(round.compass, createRandom(`${seed}:${round.trainerId}`)),
  });
  return { ...round, exercise, helpStrength: getHelpStrength(round.difficulty), judgement: null };
}

/**
 * Starts a round of `trainerId` at the difficulty recorded in the skill `profile`. A round is an
 * immutable value: alternate `submitAttempt` and `advanceRound` until `isRoundComplete`.
 * One `seed` gives an endless run, in which each recorded round moves on to new exercises.
 * `isLeftHanded` and `toleranceFactor` are passed to `createExercise`.
 */
export function createRound({
  trainerId,
  seed,
  profile,
  exerciseCount = getTrainer(trainerId).exerciseCount,
  isLeftHanded = false,
  toleranceFactor = 1,
}) {
  const skill = profile.skills[trainerId];
  return advanceRound({
    trainerId,
    seed: `${seed}:${skill.roundCount}`,
    exerciseCount,
    isLeftHanded,
    toleranceFactor,
    compass: profile.compass,
    earlierAttempts: skill.recentAttempts,
    difficulty: skill.difficulty,
    attempts: [],
    points: 0,
    combo: 0,
    bestCombo: 0,
  });
}

/** Returns `round` with the judgement of `strokes`, and its combo, points and difficulty updated. */
export function submitAttempt(round, strokes) {
  const { exercise, earlierAttempts, attempts } = round;
  const judgement = judgeAttempt(exercise, strokes, [...earlierAttempts, ...attempts]);
  const { score, direction, mistakeId, bias } = judgement;
  const combo = score >= GOOD_SCORE ? round.combo + 1 : 0;
  const levelPoints = Math.round(score * (1 + LEVEL_BONUS * (exercise.level - 1)));
  return {
    ...round,
    judgement,
    attempts: [...attempts, { score, direction, mistakeId, bias }],
    difficulty: adaptDifficulty(round.difficulty, score),
    points: round.points + levelPoints + COMBO_BONUS_POINTS * Math.max(0, combo - 1),
    combo,
    bestCombo: Math.max(round.bestCombo, combo),
  };
}

export function isRoundComplete(round) {
  return round.attempts.length >= round.exerciseCount;
}

/** Returns the TrainerResult of a `round` that has at least one attempt. */
export function createRoundResult(round, { id, finishedAt, durationMs }) {
  const { trainerId, attempts, difficulty, points, bestCombo } = round;
  const score = Math.round(getMean(attempts.map((attempt) => attempt.score)));
  return { id, trainerId, finishedAt, durationMs, score, points, bestCombo, difficulty, attempts };
}

/** Returns the advice for the mistake repeated most in `attempts`, or null if none is repeated. */
export function getRepeatedMistakeAdvice(trainerId, attempts) {
  const { advice } = getTrainer(trainerId);
  const countAttempts = (mistakeId) =>
    attempts.filter((attempt) => attempt.mistakeId === mistakeId).length;
  const mistakeId = findMaxBy(Object.keys(advice), countAttempts);
  return countAttempts(mistakeId) >= 2 ? advice[mistakeId] : null;
}
