import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { addDays, addMinutes } from 'date-fns';
import { drawIdealAttempt } from '../../../test/support/trainers/attempts.js';
import { addSmoothError } from '../../../test/support/trainers/mistakes.js';
import { createTrainerResult } from '../../../test/support/trainers/results.js';
import { FREE_TRAINER_IDS } from '../access/index.js';
import { createRandom } from '../random/index.js';
import { getHeading } from './analysis/frames.js';
import { getDirection } from './directions.js';
import {
  addResultToHistory,
  advanceRound,
  buildSkillProfile,
  createRound,
  createRoundResult,
  DIRECTION_NAMES,
  getTrainer,
  getWarmUpTrainerIds,
  isRoundComplete,
  planWarmUp,
  submitAttempt,
  TRAINER_IDS,
  WARM_UP_MINUTES,
} from './index.js';

const NOW = new Date('2026-03-10T09:00:00Z');
const PREMIUM = { isPro: true, expiresAt: null };

function planFromResults(overrides, options) {
  const profile = buildSkillProfile(
    overrides.map(createTrainerResult).reduce(addResultToHistory, {}),
  );
  return planWarmUp({ profile, trainerIds: FREE_TRAINER_IDS, minutes: 3, now: NOW, ...options });
}

describe('getWarmUpTrainerIds', () => {
  it('gives a free user the three free trainers', () => {
    const trainerIds = getWarmUpTrainerIds({ entitlement: null, hasPressurePen: true });
    assert.deepEqual(trainerIds, ['dotToDot', 'circles', 'hatching']);
  });

  it('includes Pressure only with a pressure pen', () => {
    const hasPressure = (hasPressurePen) =>
      getWarmUpTrainerIds({ entitlement: PREMIUM, hasPressurePen }).includes('pressure');
    assert.deepEqual([hasPressure(false), hasPressure(true)], [false, true]);
  });
});

describe('planWarmUp', () => {
  it('plans one round a minute', () => {
    for (const minutes of WARM_UP_MINUTES) {
      assert.equal(planFromResults([], { minutes }).items.length, minutes);
    }
  });

  it('starts with the weakest skill and gives that reason', () => {
    const { items } = planFromResults([
      { trainerId: 'dotToDot', score: 90 },
      { trainerId: 'hatching', score: 55 },
    ]);
    assert.deepEqual([items[0].trainerId, items[0].reasonId], ['hatching', 'weak']);
  });

  it('starts with the least recently played skill when none is weak', () => {
    const { items } = planFromResults([
      { trainerId: 'dotToDot', finishedAt: addDays(NOW, -1).toISOString() },
      { trainerId: 'circles', finishedAt: addDays(NOW, -6).toISOString() },
      { trainerId: 'hatching', finishedAt: addDays(NOW, -2).toISOString() },
    ]);
    assert.deepEqual(
      [items[0].trainerId, items[0].reason],
      ['circles', 'Last practised 6 days ago.'],
    );
  });

  it('rejects an unsupported duration', () => {
    assert.throws(() => planFromResults([], { minutes: 7 }), /minutes must be one of 3, 5, 10/);
  });
});

const WEAK_TRAINER_ID = 'circles';
const WEAK_DIRECTION = DIRECTION_NAMES.indexOf('up and left');
/** Both weaknesses give amber scores at level 1; the usual error gives green ones. */
const ERROR_AMPLITUDES = { usual: 6, weakDirection: 28, weakSkill: 56 };
const SIMULATED_ROUND_COUNT = 180;

function drawAsLearner(exercise, random) {
  const [ideal] = exercise.idealStrokes;
  const isWeakDirection =
    getTrainer(exercise.trainerId).isDirectional &&
    getDirection(getHeading(ideal[0], ideal.at(-1))) === WEAK_DIRECTION;
  let amplitude = ERROR_AMPLITUDES.usual;
  if (isWeakDirection) amplitude = ERROR_AMPLITUDES.weakDirection;
  if (exercise.trainerId === WEAK_TRAINER_ID) amplitude = ERROR_AMPLITUDES.weakSkill;
  return drawIdealAttempt(exercise).map(({ points }) => ({
    points: addSmoothError(points, amplitude, random),
  }));
}

/** Plays one warm-up a day, starting from an empty history, and returns every result. */
function simulateLearner(trainerIds, minutes) {
  const random = createRandom(minutes);
  const results = [];
  let history = {};
  for (let day = 0; results.length < SIMULATED_ROUND_COUNT; day++) {
    const now = addDays(NOW, day);
    const plan = planWarmUp({ profile: buildSkillProfile(history), trainerIds, minutes, now });
    for (const [index, { trainerId }] of plan.items.entries()) {
      const id = `${day}:${index}`;
      let round = createRound({ trainerId, seed: id, profile: buildSkillProfile(history) });
      while (!isRoundComplete(round)) {
        round = advanceRound(submitAttempt(round, drawAsLearner(round.exercise, random)));
      }
      const finishedAt = addMinutes(now, index).toISOString();
      results.push(createRoundResult(round, { id, finishedAt, durationMs: 60_000 }));
      history = addResultToHistory(history, results.at(-1));
    }
  }
  return results;
}

function assertTwiceAsFrequent(values, expectedValue) {
  const countValue = (value) => values.filter((other) => other === value).length;
  const otherCounts = [...new Set(values)]
    .filter((value) => value !== expectedValue)
    .map(countValue);
  const count = countValue(expectedValue);
  assert.ok(count >= 2 * Math.max(...otherCounts), `count ${count}, other counts ${otherCounts}`);
}

for (const trainerIds of [FREE_TRAINER_IDS, TRAINER_IDS]) {
  for (const minutes of WARM_UP_MINUTES) {
    describe(`a simulated learner with ${trainerIds.length} trainers, ${minutes} minutes a day`, () => {
      let results;
      before(() => {
        results = simulateLearner(trainerIds, minutes);
      });

      it('gets the weak skill at least twice as often as any other', () => {
        assertTwiceAsFrequent(
          results.map(({ trainerId }) => trainerId),
          WEAK_TRAINER_ID,
        );
      });

      it('gets the weak direction at least twice as often as any other', () => {
        const directions = results
          .flatMap(({ attempts }) => attempts.map(({ direction }) => direction))
          .filter((direction) => direction !== undefined);
        assertTwiceAsFrequent(directions, WEAK_DIRECTION);
      });
    });
  }
}
