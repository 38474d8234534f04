import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertBetween,
  CIRCLE,
  createStep,
  DOT,
  drawFunction,
  drawPath,
  drawPiece,
  LINE,
  SQUARE,
} from '../../../test/support/scoringFixtures.js';
import { HANDS } from '../../../test/support/simulatedFaults.js';
import { scoreStroke } from './index.js';

describe('ink', () => {
  const lineStep = createStep([LINE]);

  test('a line half the tolerance away has accuracy 50', () => {
    assert.equal(scoreStroke(drawPath(LINE, { noise: 0, offset: 20 }), lineStep).accuracy, 50);
  });

  test('a stroke far from the guide is blue', () => {
    assert.equal(scoreStroke(drawPath(LINE, { offset: 300 }), lineStep).halo, 'blue');
  });

  test('resting on the guide earns no accuracy', () => {
    const rest = drawFunction(() => ({ x: 200, y: 500 }), 5000).points;
    const { points } = drawPath(LINE, { noise: 0, offset: 30, startTime: 5000 });
    assertBetween(scoreStroke({ points: [...rest, ...points] }, lineStep).accuracy, 25, 28);
  });

  test('a clean third of a long contour is green', () => {
    assert.equal(scoreStroke(drawPiece(CIRCLE, 0.1, 0.43), createStep([CIRCLE])).halo, 'green');
  });

  test('a dab on a long line is blue', () => {
    assert.equal(scoreStroke(drawPath('M500 500h40'), lineStep).halo, 'blue');
  });

  test('down and up at one point on a dot is green', () => {
    assert.equal(
      scoreStroke({ points: [{ x: 503, y: 484, t: 0 }] }, createStep([DOT])).halo,
      'green',
    );
  });

  test('a tap between a line and a dot is an attempt at the dot', () => {
    const tap = { points: [{ x: 500, y: 492, t: 0 }] };
    assert.equal(scoreStroke(tap, createStep([LINE, DOT])).guideIndex, 1);
  });

  test('halving the sample rate barely moves the score', () => {
    const getScore = (sampleRate) =>
      scoreStroke(drawPath(SQUARE, { ...HANDS.finger, sampleRate }), createStep([SQUARE])).score;
    assertBetween(getScore(60) - getScore(30), -2, 2);
  });

  test('a stroke is scored afresh after points are appended to it', () => {
    const { points } = drawPath(LINE);
    const stroke = { points: points.slice(0, 2) };
    scoreStroke(stroke, lineStep);
    stroke.points.push(...points.slice(2));
    assert.equal(scoreStroke(stroke, lineStep).halo, 'green');
  });
});

describe('fills', () => {
  const CHEEK = 'M430 450a20 20 0 1 0 40 0a20 20 0 1 0 -40 0';
  const step = createStep([SQUARE, CHEEK], { kind: 'fill' });

  test('a lasso matches the region that it fits, not the one around it', () => {
    assert.equal(scoreStroke(drawPath(CHEEK, { offset: 8 }), step).guideIndex, 1);
  });

  test('a small region forgives the same error as a large one', () => {
    assert.equal(scoreStroke(drawPath(CHEEK, { offset: 8 }), step).halo, 'green');
  });

  test('a lasso closes itself', () => {
    assert.equal(scoreStroke(drawPath('M300 300H600V600H300'), step).halo, 'green');
  });

  test('a lasso around the whole canvas is blue', () => {
    assert.equal(scoreStroke(drawPath('M0 0H1000V1000H0Z'), step).halo, 'blue');
  });

  test('colour outside the canvas is no spill', () => {
    const skyStep = createStep(['M0 0H1000V400H0Z'], { kind: 'fill' });
    assertBetween(scoreStroke(drawPath('M-90 -90H1090V400H-90Z'), skyStep).accuracy, 95, 100);
  });
});
