import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { drawIdealAttempt, drawWrongShapes } from '../../../test/support/trainers/attempts.js';
import {
  advanceRound,
  buildSkillProfile,
  createRound,
  createRoundResult,
  getRepeatedMistakeAdvice,
  GOOD_SCORE,
  isRoundComplete,
  submitAttempt,
  TRAINER_IDS,
  trainerResultSchema,
} from './index.js';

const startRound = (trainerId) =>
  createRound({ trainerId, seed: 1, profile: buildSkillProfile({}) });

/** Plays one exercise with each function of `drawers`. */
function playExercises(round, drawers) {
  return drawers.reduce(
    (current, drawAttempt, seed) =>
      advanceRound(submitAttempt(current, drawAttempt(current.exercise, { seed }))),
    round,
  );
}

const repeatItem = (item, count) => new Array(count).fill(item);

describe('a round', () => {
  it('completes even when every attempt is poor', () => {
    const round = startRound('circles');
    assert.ok(
      isRoundComplete(playExercises(round, repeatItem(drawWrongShapes, round.exerciseCount))),
    );
  });

  it('restarts the combo after a poor attempt and keeps the best combo', () => {
    const drawers = [...repeatItem(drawIdealAttempt, 3), drawWrongShapes, drawIdealAttempt];
    const { combo, bestCombo } = playExercises(startRound('dotToDot'), drawers);
    assert.deepEqual({ combo, bestCombo }, { combo: 1, bestCombo: 3 });
  });

  it('adds bonus points for a combo', () => {
    const { points, attempts } = playExercises(
      startRound('dotToDot'),
      repeatItem(drawIdealAttempt, 2),
    );
    assert.equal(points, attempts[0].score + attempts[1].score + 10);
  });

  it('fades help out before the level rises', () => {
    const round = playExercises(startRound('dotToDot'), repeatItem(drawIdealAttempt, 8));
    assert.deepEqual([round.exercise.level, round.helpStrength], [1, 0]);
  });

  it('brings help back after a poor attempt', () => {
    const drawers = [...repeatItem(drawIdealAttempt, 8), drawWrongShapes];
    assert.ok(playExercises(startRound('dotToDot'), drawers).helpStrength > 0);
  });

  it('gives a result that the server schema accepts, for every trainer', () => {
    for (const trainerId of TRAINER_IDS) {
      const round = playExercises(startRound(trainerId), [drawIdealAttempt, drawWrongShapes]);
      const details = { id: randomUUID(), finishedAt: new Date().toISOString(), durationMs: 900 };
      assert.ifError(trainerResultSchema.safeParse(createRoundResult(round, details)).error);
    }
  });

  for (const [trainerId, noise] of [
    ['dotToDot', 6],
    ['circles', 6],
    ['circles', 8],
    ['hatching', 7],
  ]) {
    it(`settles near four good attempts in five: ${trainerId}, hand noise ${noise}`, () => {
      const drawAttempt = (exercise, { seed }) => drawIdealAttempt(exercise, { seed, noise });
      const { attempts } = playExercises(startRound(trainerId), repeatItem(drawAttempt, 400));
      const settled = attempts.slice(100);
      const goodShare = settled.filter(({ score }) => score >= GOOD_SCORE).length / settled.length;
      assert.ok(Math.abs(goodShare - 0.8) <= 0.05, `good share ${goodShare}`);
    });
  }
});

describe('getRepeatedMistakeAdvice', () => {
  const toAttempts = (mistakeIds) => mistakeIds.map((mistakeId) => ({ mistakeId }));

  it('returns the advice for the most frequent mistake', () => {
    const attempts = toAttempts(['egg', 'gap', undefined, 'gap']);
    assert.match(getRepeatedMistakeAdvice('circles', attempts), /There is a gap/);
  });

  it('returns null when no mistake repeats', () => {
    assert.equal(getRepeatedMistakeAdvice('circles', toAttempts(['egg', 'gap'])), null);
  });
});
