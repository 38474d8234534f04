import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
  applyMistake,
  drawDabs,
  drawIdealAttempt,
  drawScribbles,
  drawWrongShapes,
} from '../../../../test/support/trainers/attempts.js';
import { addSmoothError, MISTAKES } from '../../../../test/support/trainers/mistakes.js';
import { CANVAS_SIZE, getBounds, getMean } from '../../geometry/index.js';
import { createRandom } from '../../random/index.js';
import { createExercise, judgeAttempt, TRAINER_IDS } from '../index.js';

const SEED_COUNT = 200;
const LEVELS = [1, 2, 3, 4, 5];
const MIN_MARGIN = 40;
/** Just long enough to be judged by the trainer's geometry instead of being ignored. */
const DAB_LENGTH = 30;
const ERROR_AMPLITUDES = [12, 30];

function createCase(trainerId, level, seed) {
  const exercise = createExercise(trainerId, { seed, level });
  const strokes = drawIdealAttempt(exercise, { seed });
  return { seed, exercise, strokes, idealScore: judgeAttempt(exercise, strokes).score };
}

function defineLevelTests(trainerId, level) {
  let cases;
  before(() => {
    cases = Array.from({ length: SEED_COUNT }, (_item, seed) => createCase(trainerId, level, seed));
  });
  after(() => {
    cases = null;
  });

  const judgeCases = (getStrokes) =>
    cases.map((testCase) => judgeAttempt(testCase.exercise, getStrokes(testCase)));

  function assertScoresBelow50(getStrokes) {
    judgeCases(getStrokes).forEach(({ score }, seed) => {
      assert.ok(score < 50, `seed ${seed} scored ${score}`);
    });
  }

  it('fits the canvas', () => {
    for (const { exercise, seed } of cases) {
      const marks = [...exercise.marks, ...(exercise.preview?.marks ?? [])];
      const points = [...marks.flatMap((mark) => mark.points), ...exercise.idealStrokes.flat()];
      const { minX, minY, maxX, maxY } = getBounds(points);
      const margin = Math.min(minX, minY, CANVAS_SIZE - maxX, CANVAS_SIZE - maxY);
      assert.ok(margin >= MIN_MARGIN, `seed ${seed} has a margin of ${margin}`);
    }
  });

  it('scores an ideal attempt 90 or more', () => {
    for (const { idealScore, seed } of cases) {
      assert.ok(idealScore >= 90, `seed ${seed} scored ${idealScore}`);
    }
  });

  it('scores a dab under 50', () => {
    assertScoresBelow50(({ exercise }) => drawDabs(exercise, DAB_LENGTH));
  });

  it('scores a scribble under 50', () => {
    assertScoresBelow50(({ exercise, seed }) => drawScribbles(exercise, seed));
  });

  it('scores the wrong shape under 50', () => {
    assertScoresBelow50(({ exercise }) => drawWrongShapes(exercise));
  });

  it('lowers the mean score as error grows', () => {
    const small = getMean(cases.map(({ idealScore }) => idealScore));
    const [medium, large] = ERROR_AMPLITUDES.map((amplitude) => {
      const random = createRandom(level);
      const judgements = judgeCases(({ strokes }) =>
        strokes.map(({ points }) => ({ points: addSmoothError(points, amplitude, random) })),
      );
      return getMean(judgements.map(({ score }) => score));
    });
    assert.ok(small > medium && medium > large, `mean scores: ${small}, ${medium}, ${large}`);
  });

  for (const [expectedId, mistake] of Object.entries(MISTAKES[trainerId] ?? {})) {
    it(`names ${expectedId} at least 9 times in 10`, () => {
      const judgements = judgeCases((testCase) => applyMistake(mistake, testCase));
      const matchCount = judgements.filter(({ mistakeId }) => mistakeId === expectedId).length;
      assert.ok(matchCount >= 0.9 * SEED_COUNT, `named ${matchCount} of ${SEED_COUNT}`);
    });
  }
}

for (const trainerId of TRAINER_IDS) {
  for (const level of LEVELS) {
    describe(`${trainerId} at level ${level}`, () => defineLevelTests(trainerId, level));
  }
}
