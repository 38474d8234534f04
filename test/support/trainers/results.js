import { randomUUID } from 'node:crypto';

/** Returns a valid TrainerResult with `overrides` applied. */
export function createTrainerResult(overrides = {}) {
  const { score = 85 } = overrides;
  return {
    id: randomUUID(),
    trainerId: 'circles',
    finishedAt: '2026-03-01T09:00:00.000Z',
    durationMs: 60_000,
    score,
    points: 700,
    bestCombo: 3,
    difficulty: 1.5,
    attempts: new Array(8).fill({ score }),
    ...overrides,
  };
}
