import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertBetween, drawFunction, LINE } from '../../../test/support/scoringFixtures.js';
import { addPause, HANDS } from '../../../test/support/simulatedFaults.js';
import { tracePath } from '../../../test/support/simulatedHand.js';
import { measureConfidence } from './index.js';

const ZIGZAG = 'M200 700L300 300L400 700L500 300';
const STEADY_POINTS = drawFunction((fraction) => ({ x: 200 + 600 * fraction, y: 500 })).points;

/** Inserts a rest after `index` during which the device keeps sending jittery points. */
function addReportedRest(points, index, durationMs) {
  const { x, y, t } = points[index];
  const rest = Array.from({ length: durationMs / 10 }, (_value, tick) => ({
    x: x + (tick % 2),
    y: y + (tick % 3),
    t: t + 10 * (tick + 1),
  }));
  const delayed = points.slice(index + 1).map((point) => ({ ...point, t: point.t + durationMs }));
  return [...points.slice(0, index + 1), ...rest, ...delayed];
}

test('a constant speed has full confidence', () => {
  assert.equal(measureConfidence(STEADY_POINTS).confidence, 100);
});

for (const [name, hand] of Object.entries(HANDS)) {
  test(`the digitiser's noise costs little confidence: ${name}`, () => {
    assertBetween(measureConfidence(tracePath(LINE, hand)).confidence, 92, 100);
  });
}

test('timestamps that repeat or step back cost little confidence', () => {
  const points = tracePath(LINE, { sampleRate: 240 }).map((point, index) => ({
    ...point,
    t: 16 * Math.floor(point.t / 16) - (index % 2),
  }));
  assertBetween(measureConfidence(points).confidence, 92, 100);
});

test('a pause with no points is one hesitation', () => {
  assert.equal(measureConfidence(addPause(STEADY_POINTS, 0.5, 400)).hesitationCount, 1);
});

test('a long pause with jittery points is one hesitation', () => {
  assert.equal(measureConfidence(addReportedRest(STEADY_POINTS, 50, 1200)).hesitationCount, 1);
});

test('a pause under 300 ms is no hesitation', () => {
  assert.equal(measureConfidence(addReportedRest(STEADY_POINTS, 50, 250)).hesitationCount, 0);
});

test('aiming before the stroke and resting after it cost nothing', () => {
  const points = addReportedRest(addReportedRest(STEADY_POINTS, 100, 900), 0, 900);
  assertBetween(measureConfidence(points).confidence, 99, 100);
});

test('two 400 ms stalls cost at least 20 confidence', () => {
  const points = addPause(addPause(STEADY_POINTS, 1 / 3, 400), 2 / 3, 400);
  assertBetween(measureConfidence(points).confidence, 0, 80);
});

test('each sharp turn is a reversal when no guide asks for it', () => {
  assert.equal(measureConfidence(tracePath(ZIGZAG)).reversalCount, 2);
});

test('turns that the guide asks for are no reversals', () => {
  assert.equal(measureConfidence(tracePath(ZIGZAG), { guidePaths: [ZIGZAG] }).reversalCount, 0);
});

test('only a long pause at a corner is a hesitation', () => {
  const guidePaths = ['M200 200H500V500'];
  const countHesitations = (durationMs) =>
    measureConfidence(addPause(tracePath(guidePaths[0]), 0.5, durationMs), { guidePaths })
      .hesitationCount;
  assert.deepEqual([400, 1000].map(countHesitations), [0, 1]);
});

test('a short pause in a rounded bend is a hesitation', () => {
  const guidePaths = ['M200 200H470a30 30 0 0 1 30 30V500'];
  const points = addPause(tracePath(guidePaths[0]), 0.5, 400);
  assert.equal(measureConfidence(points, { guidePaths }).hesitationCount, 1);
});
