import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { applyMistake, drawIdealAttempt } from '../../../../test/support/trainers/attempts.js';
import { ESTIMATES } from '../../../../test/support/trainers/mistakes.js';
import { createExercise, judgeAttempt } from '../index.js';

const SEED_COUNT = 200;

/** Judges one estimate for each seed in turn, each with the earlier ones as its recent attempts. */
function judgeEstimates(level, getEstimate) {
  const attempts = [];
  for (let seed = 0; seed < SEED_COUNT; seed++) {
    const exercise = createExercise('measureByEye', { seed, level });
    const isAngle = exercise.target.task === 'angle';
    const estimate = getEstimate(attempts.filter((attempt) => attempt.isAngle === isAngle).length);
    const strokes = drawIdealAttempt(exercise, { seed });
    const drawn = applyMistake(estimate, { exercise, strokes, seed });
    attempts.push({ ...judgeAttempt(exercise, drawn, attempts), isAngle });
  }
  return attempts;
}

function assertUsuallyNamed(attempts, { length, angle }) {
  const matches = attempts.filter(
    ({ isAngle, mistakeId }) => mistakeId === (isAngle ? angle : length),
  );
  assert.ok(matches.length >= 0.9 * SEED_COUNT, `named ${matches.length} of ${SEED_COUNT}`);
}

for (const level of [1, 2, 3, 4, 5]) {
  describe(`measureByEye at level ${level}`, () => {
    it('names repeated underestimates as always short or always shallow', () => {
      const attempts = judgeEstimates(level, () => ESTIMATES.under);
      assertUsuallyNamed(attempts, { length: 'alwaysShort', angle: 'alwaysShallow' });
    });

    it('names repeated overestimates as always long or always steep', () => {
      const attempts = judgeEstimates(level, () => ESTIMATES.over);
      assertUsuallyNamed(attempts, { length: 'alwaysLong', angle: 'alwaysSteep' });
    });

    it('names no habit when errors alternate in sign', () => {
      const attempts = judgeEstimates(level, (index) =>
        index % 2 ? ESTIMATES.over : ESTIMATES.under,
      );
      const mistakeIds = new Set(attempts.map(({ mistakeId }) => mistakeId));
      assert.deepEqual(mistakeIds, new Set(['short', 'long', 'shallow', 'steep']));
    });
  });
}
