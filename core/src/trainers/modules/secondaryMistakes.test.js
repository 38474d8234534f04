import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyMistake, drawIdealAttempt } from '../../../../test/support/trainers/attempts.js';
import { SECONDARY_MISTAKES } from '../../../../test/support/trainers/secondaryMistakes.js';
import { createExercise, judgeAttempt, MAX_LEVEL } from '../index.js';

const SEED_COUNT = 50;

for (const [trainerId, mistakes] of Object.entries(SECONDARY_MISTAKES)) {
  for (const [expectedId, mistake] of Object.entries(mistakes)) {
    test(`${trainerId} names ${expectedId} at least 9 times in 10 across levels`, () => {
      const mistakeIds = Array.from({ length: SEED_COUNT }, (_item, seed) => {
        const exercise = createExercise(trainerId, { seed, level: 1 + (seed % MAX_LEVEL) });
        const strokes = drawIdealAttempt(exercise, { seed });
        return judgeAttempt(exercise, applyMistake(mistake, { exercise, strokes, seed })).mistakeId;
      });
      const otherIds = mistakeIds.filter((mistakeId) => mistakeId !== expectedId);
      assert.ok(otherIds.length <= SEED_COUNT / 10, `named instead: ${otherIds.map(String)}`);
    });
  }
}
