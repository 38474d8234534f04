import assert from 'node:assert/strict';
import { test } from 'node:test';
import svgpath from 'svgpath';
import { tracePolyline } from '../../../test/support/simulatedHand.js';
import { canOpenTrainer } from '../access/index.js';
import { getDistance, interpolatePoint } from '../geometry/index.js';
import { getHalo } from '../scoring/index.js';
import { createExercise, judgeAttempt, MAX_LEVEL } from '../trainers/index.js';
import { CHILD_TOLERANCE_SCALE } from './childLessons.js';
import { findGame, GAMES } from './games.js';

/** Returns the halo of a top-level flight that starts and stops `inset` units from each centre. */
function judgeBeeFlight(inset) {
  const exercise = createExercise('dotToDot', {
    seed: 1,
    level: MAX_LEVEL,
    toleranceFactor: CHILD_TOLERANCE_SCALE,
  });
  const { start, end } = exercise.target;
  const fraction = inset / getDistance(start, end);
  const drawnPoints = tracePolyline([
    interpolatePoint(start, end, fraction),
    interpolatePoint(end, start, fraction),
  ]);
  const points = findGame('dotToDot').snapPoints(drawnPoints, exercise);
  return getHalo(judgeAttempt(exercise, [{ points }]).score);
}

test('a line from the edge of the bee to the edge of the flower succeeds', () => {
  assert.equal(judgeBeeFlight(100), 'green');
});

test('a line that touches neither the bee nor the flower does not succeed', () => {
  assert.equal(judgeBeeFlight(200), 'blue');
});

for (const { trainerId, title, createScene } of GAMES) {
  test(`${title} needs no premium`, () => {
    assert.ok(canOpenTrainer({ trainerId }));
  });

  test(`${title} has valid paths at every level and stage`, () => {
    for (let level = 1; level <= MAX_LEVEL; level++) {
      const exercise = createExercise(trainerId, { seed: level, level });
      const strokes = exercise.idealStrokes.map((points) => ({ points }));
      for (const stage of [
        { strokes: [], progress: 0 },
        { strokes, progress: 0.5 },
        { strokes, progress: 1 },
      ]) {
        const { ground, figures } = createScene(exercise, stage);
        for (const { path } of [...ground, ...figures]) assert.ok(path && !svgpath(path).err, path);
      }
    }
  });
}
