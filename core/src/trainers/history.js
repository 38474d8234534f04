import { z } from 'zod';
import { timestampSchema } from '../progress/index.js';
import { TRAINER_IDS } from './catalogue.js';
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from './difficulty.js';
import { DIRECTION_COUNT } from './directions.js';

/** Number of latest results of each trainer that a history holds. */
export const RECENT_RESULT_COUNT = 20;

const MAX_ATTEMPT_COUNT = 20;
const MAX_POINTS = 10000;

const scoreSchema = z.int().min(0).max(100);
const mistakeIdSchema = z.string().regex(/^[A-Za-z]{1,40}$/);

/** One round. The device generates `id`, so sending a result twice stores it once. */
export const trainerResultSchema = z.object({
  id: z.uuid(),
  trainerId: z.enum(TRAINER_IDS),
  finishedAt: timestampSchema,
  durationMs: z.int32().min(0),
  score: scoreSchema,
  points: z.int().min(0).max(MAX_POINTS),
  bestCombo: z.int().min(0).max(MAX_ATTEMPT_COUNT),
  difficulty: z.number().min(MIN_DIFFICULTY).max(MAX_DIFFICULTY),
  attempts: z
    .array(
      z.object({
        score: scoreSchema,
        direction: z.int().min(0).lt(DIRECTION_COUNT).optional(),
        mistakeId: mistakeIdSchema.optional(),
        bias: mistakeIdSchema.optional(),
      }),
    )
    .min(1)
    .max(MAX_ATTEMPT_COUNT),
});

export const EMPTY_TRAINER_HISTORY = { roundCount: 0, bestPoints: 0, bestCombo: 0, results: [] };

export const compareFinishTimes = (a, b) => Date.parse(a.finishedAt) - Date.parse(b.finishedAt);

/**
 * Returns `history` with `result` added, unless it already holds that id. A history maps each played
 * trainer id to its lifetime totals and its latest results, oldest first.
 */
export function addResultToHistory(history, result) {
  const { roundCount, bestPoints, bestCombo, results } =
    history[result.trainerId] ?? EMPTY_TRAINER_HISTORY;
  if (results.some(({ id }) => id === result.id)) return history;
  return {
    ...history,
    [result.trainerId]: {
      roundCount: roundCount + 1,
      bestPoints: Math.max(bestPoints, result.points),
      bestCombo: Math.max(bestCombo, result.bestCombo),
      results: [...results, result].sort(compareFinishTimes).slice(-RECENT_RESULT_COUNT),
    },
  };
}
