import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  EMPTY_STROKE_LOG,
  JOIN_CODE_ALPHABET,
  LIVE_INK_INTERVAL_MS,
  MAX_LIVE_INK_POINTS,
  addPendingStroke,
  addPendingUndo,
  applyLogEntries,
  buildRaceLesson,
  createLiveInkSender,
  formatJoinCode,
  generateJoinCode,
  getVisibleStrokes,
  joinCodeSchema,
  raceStepSchema,
  selectRaceStrokes,
} from './index.js';

const POINT = { x: 1, y: 2, t: 3 };
const listVisibleIds = (log) => getVisibleStrokes(log).map(({ id }) => id);

test('the code alphabet holds at most one character of each look-alike group', () => {
  for (const group of ['0O', '1IL', '2Z', '5S', '6G', '8B', 'UV']) {
    assert.ok(
      [...group].filter((character) => JOIN_CODE_ALPHABET.includes(character)).length <= 1,
      group,
    );
  }
});

test('a code survives formatting, lower case and a pasted invitation', () => {
  const code = generateJoinCode(randomInt);
  for (const text of [
    formatJoinCode(code).toLowerCase(),
    `Join me! https://example.test/app/join/${code}\n`,
  ]) {
    assert.equal(joinCodeSchema.parse(text), code);
  }
});

test('a mistyped look-alike character is corrected', () => {
  assert.equal(joinCodeSchema.parse('bgs-uzc'), '865V2C');
});

test('log entries give the same picture in any order and with repeats', () => {
  const entries = [
    { sequence: 1, stroke: { id: 'a' } },
    { sequence: 2, stroke: { id: 'b' } },
    { sequence: 3, strokeId: 'a' },
    { sequence: 4, stroke: { id: 'c' } },
  ];
  const deliveries = fc.shuffledSubarray([...entries, ...entries], {
    minLength: 2 * entries.length,
  });
  const property = fc.property(deliveries, (delivery) => {
    const log = delivery.reduce(
      (previous, entry) => applyLogEntries(previous, [entry]),
      EMPTY_STROKE_LOG,
    );
    assert.deepEqual(listVisibleIds(log), ['b', 'c']);
  });
  fc.assert(property, { seed: 1 });
});

test('a pending stroke stays on top until the log orders it', () => {
  let log = addPendingStroke(EMPTY_STROKE_LOG, { id: 'own' });
  log = applyLogEntries(log, [{ sequence: 1, stroke: { id: 'a' } }]);
  assert.deepEqual(listVisibleIds(log), ['a', 'own']);

  log = applyLogEntries(log, [
    { sequence: 2, stroke: { id: 'own' } },
    { sequence: 3, stroke: { id: 'b' } },
  ]);
  assert.deepEqual(listVisibleIds(log), ['a', 'own', 'b']);
});

test('a stroke undone before its confirmation does not reappear', () => {
  const log = addPendingUndo(addPendingStroke(EMPTY_STROKE_LOG, { id: 'own' }), 'own');
  assert.deepEqual(
    listVisibleIds(applyLogEntries(log, [{ sequence: 1, stroke: { id: 'own' } }])),
    [],
  );
});

test('live ink is sent in batches within the point limit', ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const batchSizes = [];
  const sender = createLiveInkSender(({ points }) => batchSizes.push(points.length));

  for (let index = 0; index < MAX_LIVE_INK_POINTS + 5; index++)
    sender.addPoint(POINT, { id: 'own' });
  mock.timers.tick(LIVE_INK_INTERVAL_MS);

  assert.deepEqual(batchSizes, [MAX_LIVE_INK_POINTS, 5]);
});

test('a race lesson has neither colouring nor highlight steps', () => {
  const steps = [
    { id: 'outline', kind: 'ink', color: '#2b2d42', scored: true },
    { id: 'colour', kind: 'fill', color: '#ef476f', scored: true },
    { id: 'glint', kind: 'ink', color: '#fffdf8', scored: true },
    { id: 'final', kind: 'final', color: '#2b2d42', scored: false },
  ];
  assert.deepEqual(
    buildRaceLesson({ backdrop: [], steps }).steps.map(({ id }) => id),
    ['outline', 'final'],
  );
});

test('the strokes selected from an overfull step are accepted by the server’s schema', () => {
  const strokes = Array.from({ length: 150 }, () => ({ points: Array(200).fill(POINT) }));
  const selected = selectRaceStrokes(strokes);
  assert.ok(raceStepSchema.safeParse({ index: 0, strokes: selected }).success);
  assert.equal(selected.at(-1), strokes.at(-1));
});

test('validation of a step stops at its first invalid point', () => {
  const strokes = Array(50).fill({ points: [POINT, ...Array(4000).fill({ x: 1, y: 2 })] });
  const { issues } = raceStepSchema.safeParse({ index: 0, strokes }).error;
  assert.deepEqual(
    issues.map(({ path }) => path.join('.')),
    ['strokes.0.points.1.t'],
  );
});
