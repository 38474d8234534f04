import { z } from 'zod';

/** In ascending order: a merge keeps the later status. */
export const PROGRESS_STATUSES = ['not_started', 'in_progress', 'completed'];

const MAX_STEP_COUNT = 200;
const MAX_FAULT_KINDS = 50;

const scoreSchema = z.number().min(0).max(100).transform(Math.round);
const stepIndexSchema = z.int().min(0).max(MAX_STEP_COUNT);
const isAfterEpoch = (text) => text >= '1969-12-31';

/** An ISO 8601 instant from a device clock. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isAfterEpoch, 'Must not precede the Unix epoch')
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

/** A YYYY-MM-DD date in the user's time zone. */
export const localDateSchema = z.iso.date().refine(isAfterEpoch, 'Must not precede the Unix epoch');

export const lessonIdSchema = z.string().min(1).max(100);

const attemptSchema = z.object({
  id: z.string().min(1).max(64),
  score: scoreSchema,
  stepScores: z
    .array(
      z.object({
        stepIndex: stepIndexSchema,
        accuracy: scoreSchema,
        confidence: scoreSchema,
        score: scoreSchema,
      }),
    )
    .max(MAX_STEP_COUNT),
  faults: z
    .record(z.string().regex(/^[A-Za-z]{1,40}$/), z.int32().min(0))
    .refine(
      (faults) => Object.keys(faults).length <= MAX_FAULT_KINDS,
      `Must have at most ${MAX_FAULT_KINDS} keys`,
    ),
  durationMs: z.number().min(0).max(Number.MAX_SAFE_INTEGER).transform(Math.round),
  finishedAt: timestampSchema,
});

export const progressSchema = z.object({
  lessonId: lessonIdSchema,
  status: z.enum(PROGRESS_STATUSES),
  bestScore: scoreSchema,
  stars: z.int().min(0).max(3),
  stepIndex: stepIndexSchema,
  updatedAt: timestampSchema,
  dailyDate: localDateSchema.nullish(),
  attempt: attemptSchema.nullish(),
});

/**
 * Merges two LessonProgress records of one lesson by taking the maximum of each field, so the
 * result is independent of order and repetition. Either record may be null.
 */
export function mergeProgress(first, second) {
  const records = [first, second].filter(Boolean);
  if (records.length === 0) return null;
  const getMaximum = (getValue) => Math.max(...records.map(getValue));
  return {
    lessonId: records[0].lessonId,
    status: PROGRESS_STATUSES[getMaximum(({ status }) => PROGRESS_STATUSES.indexOf(status))],
    bestScore: getMaximum(({ bestScore }) => bestScore),
    stars: getMaximum(({ stars }) => stars),
    stepIndex: getMaximum(({ stepIndex }) => stepIndex),
    updatedAt: new Date(getMaximum(({ updatedAt }) => new Date(updatedAt).getTime())).toISOString(),
  };
}
