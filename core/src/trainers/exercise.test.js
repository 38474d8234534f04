import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { HANDS } from '../../../test/support/simulatedFaults.js';
import { drawDabs, drawIdealAttempt } from '../../../test/support/trainers/attempts.js';
import { createExercise, DIRECTION_NAMES, GOOD_SCORE, judgeAttempt, TRAINERS } from './index.js';

const OPTIONS = { seed: 7, level: 3 };

describe('createExercise', () => {
  it('gives an equal exercise for an equal seed', () => {
    for (const { id } of TRAINERS) {
      assert.deepEqual(createExercise(id, OPTIONS), createExercise(id, OPTIONS));
    }
  });

  it('gives a different exercise for a different seed', () => {
    for (const { id } of TRAINERS) {
      assert.notDeepEqual(createExercise(id, OPTIONS), createExercise(id, { ...OPTIONS, seed: 8 }));
    }
  });

  it('has a left-handed user draw the left half in Mirror', () => {
    const exercise = createExercise('mirror', { ...OPTIONS, isLeftHanded: true });
    assert.ok(exercise.idealStrokes[0].every(({ x }) => x <= 500));
  });

  it('rejects an unknown trainerId', () => {
    assert.throws(() => createExercise('juggling', OPTIONS), /Unknown trainerId: juggling/);
  });

  it('rejects a level out of range', () => {
    assert.throws(() => createExercise('circles', { seed: 1, level: 6 }), /level must be/);
  });
});

describe('judgeAttempt', () => {
  it('accepts strokes drawn backwards and in reverse order', () => {
    for (const { id } of TRAINERS) {
      const exercise = createExercise(id, OPTIONS);
      const strokes = drawIdealAttempt(exercise, { reverse: true }).reverse();
      assert.ok(judgeAttempt(exercise, strokes).score >= 90, id);
    }
  });

  it('reports the requested direction for every directional trainer', () => {
    for (const { id } of TRAINERS.filter(({ isDirectional }) => isDirectional)) {
      for (const direction of DIRECTION_NAMES.keys()) {
        const exercise = createExercise(id, { ...OPTIONS, direction });
        assert.equal(judgeAttempt(exercise, drawIdealAttempt(exercise)).direction, direction, id);
      }
    }
  });

  it('reports the drawn direction for a line drawn backwards', () => {
    const direction = DIRECTION_NAMES.indexOf('up');
    const exercise = createExercise('dotToDot', { ...OPTIONS, direction });
    const judgement = judgeAttempt(exercise, drawIdealAttempt(exercise, { reverse: true }));
    assert.equal(DIRECTION_NAMES[judgement.direction], 'down');
  });

  it('points to the arrow after a line drawn backwards', () => {
    const exercise = createExercise('dotToDot', OPTIONS);
    const { message } = judgeAttempt(exercise, drawIdealAttempt(exercise, { reverse: true }));
    assert.match(message, /follow the arrow/);
  });

  for (const [deviceName, hand] of Object.entries(HANDS)) {
    it(`counts a careful attempt as good at level 1 with the device ${deviceName}`, () => {
      for (const { id } of TRAINERS) {
        for (let seed = 0; seed < 10; seed++) {
          const exercise = createExercise(id, { seed, level: 1 });
          const { score } = judgeAttempt(exercise, drawIdealAttempt(exercise, { ...hand, seed }));
          assert.ok(score >= GOOD_SCORE, `${id}, seed ${seed} scored ${score}`);
        }
      }
    });
  }

  it('scores a hesitant line below a steady one', () => {
    const exercise = createExercise('dotToDot', OPTIONS);
    const [steady] = drawIdealAttempt(exercise);
    const pauseIndex = steady.points.length / 2;
    const points = steady.points.map((point, index) => ({
      ...point,
      t: index > pauseIndex ? point.t + 500 : point.t,
    }));
    assert.ok(judgeAttempt(exercise, [{ points }]).score < judgeAttempt(exercise, [steady]).score);
  });

  it('ignores position and size in From memory', () => {
    const exercise = createExercise('fromMemory', OPTIONS);
    const [{ points }] = drawIdealAttempt(exercise);
    const moved = points.map(({ x, y, t }) => ({ x: 0.6 * x + 300, y: 0.6 * y, t }));
    assert.ok(judgeAttempt(exercise, [{ points: moved }]).score >= 90);
  });

  it('accepts a pen with a narrow pressure range', () => {
    const exercise = createExercise('pressure', OPTIONS);
    const [{ points }] = drawIdealAttempt(exercise);
    const lowPressurePoints = points.map((point) => ({ ...point, p: 0.6 * point.p }));
    assert.ok(judgeAttempt(exercise, [{ points: lowPressurePoints }]).score >= 90);
  });

  it('scores higher with a larger toleranceFactor', () => {
    const [strict, lenient] = [1, 1.5].map((toleranceFactor) => {
      const exercise = createExercise('circles', { ...OPTIONS, toleranceFactor });
      return judgeAttempt(exercise, drawIdealAttempt(exercise, { noise: 12 })).score;
    });
    assert.ok(lenient > strict);
  });

  it('scores a touch without movement 0', () => {
    for (const { id } of TRAINERS) {
      const exercise = createExercise(id, OPTIONS);
      assert.equal(judgeAttempt(exercise, drawDabs(exercise, 0)).score, 0, id);
    }
  });

  it('gives finite scores and marks and a complete message for arbitrary strokes', () => {
    // A coarse grid makes degenerate strokes common: collinear, closed or retraced.
    const coordinate = fc.constantFrom(0, 100, 500, 1000);
    const point = fc.record({ x: coordinate, y: coordinate, t: fc.nat(2000) });
    for (const { id, advice } of TRAINERS) {
      const exercise = createExercise(id, OPTIONS);
      const property = fc.property(fc.array(point, { maxLength: 6 }), (points) => {
        const judgement = judgeAttempt(exercise, new Array(exercise.strokeCount).fill({ points }));
        const scores = [judgement, ...judgement.metrics].map(({ score }) => score);
        const markPoints = judgement.marks.flatMap((mark) => mark.points);
        assert.ok(
          scores.every((score) => score >= 0 && score <= 100),
          `${id}: ${scores}`,
        );
        assert.ok(
          markPoints.every(({ x, y }) => Number.isFinite(x + y)),
          id,
        );
        assert.ok(!judgement.mistakeId || judgement.mistakeId in advice, judgement.mistakeId);
      });
      fc.assert(property, { seed: 1, numRuns: 300 });
    }
  });
});

describe('encouragement', () => {
  const exercise = createExercise('dotToDot', OPTIONS);

  it('differs between consecutive clean attempts', () => {
    const strokes = drawIdealAttempt(exercise);
    const first = judgeAttempt(exercise, strokes);
    assert.notEqual(judgeAttempt(exercise, strokes, [first]).message, first.message);
  });
});
