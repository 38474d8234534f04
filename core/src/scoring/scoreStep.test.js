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
import { analyzeAttempts } from './analyzeStroke.js';
import { scoreStep } from './index.js';

const lineStep = createStep([LINE]);

test('one steady stroke on a straight guide scores at least 90', () => {
  assertBetween(scoreStep([drawPath(LINE)], lineStep).score, 90, 100);
});

test('accuracy is distance accuracy times coverage', () => {
  const step = createStep([LINE, 'M200 800H800']);
  const { accuracy, coverage } = scoreStep([drawPath(LINE, { noise: 0, offset: 8 })], step);
  assert.deepEqual({ accuracy, coverage }, { accuracy: 40, coverage: 50 });
});

test('guideCoverages has one entry for a path with several subpaths', () => {
  const step = createStep([`${LINE}M200 800H800`, DOT]);
  assert.deepEqual(scoreStep([drawPath(LINE)], step).guideCoverages, [50, 0]);
});

test('eraser strokes are not scored', () => {
  assert.equal(scoreStep([{ ...drawPath(LINE), kind: 'erase' }], lineStep).score, 0);
});

test('the work on a flood of huge strokes is bounded', () => {
  const strokes = Array.from({ length: 5000 }, () => ({
    points: [
      { x: -1e300, y: 0, t: 0 },
      { x: 1e300, y: 1e9, t: 1e300 },
    ],
  }));
  const samples = analyzeAttempts(strokes, lineStep).flatMap(({ curve }) => curve.samples);
  assertBetween(samples.length, 1, 7000);
});

describe('cheap attempts score under 50', () => {
  const drawZigzag = (amplitude, frequency) =>
    drawFunction(
      (fraction) => ({
        x: 200 + 600 * fraction,
        y: 500 + amplitude * Math.sin(frequency * fraction),
      }),
      3000,
    );
  const attempts = {
    'an empty step': [],
    'a tap': [drawPath('M500 500h0')],
    'a dab': [drawPath('M500 500h40')],
    'taps all along the guide': Array.from({ length: 16 }, (_value, index) =>
      drawPath(`M${200 + 40 * index} 500h0`),
    ),
    'a tight scribble': [drawZigzag(10, 190)],
    'a loose scribble': [drawZigzag(30, 60)],
    'rubbing along the guide': [drawPath('M200 500H800H200H800')],
  };
  for (const [name, strokes] of Object.entries(attempts)) {
    test(name, () => assertBetween(scoreStep(strokes, lineStep).score, 0, 49));
  }
});

describe('lifts', () => {
  for (const dashShare of [0.12, 0.3, 0.6]) {
    test(`twelve dashes, each ${dashShare} of the line, score at least 15 under one stroke`, () => {
      const dashes = Array.from({ length: 12 }, (_value, index) => {
        const from = (index * (1 - dashShare)) / 11;
        return drawPiece(LINE, from, from + dashShare, { seed: index });
      });
      const sureScore = scoreStep([drawPath(LINE)], lineStep).score;
      assertBetween(scoreStep(dashes, lineStep).score, 0, sureScore - 15);
    });
  }

  test('a lift in the middle of a line costs one hesitation', () => {
    const halves = [200, 500].map((x) =>
      drawFunction((fraction) => ({ x: x + 300 * fraction, y: 500 })),
    );
    assert.equal(scoreStep(halves, lineStep).confidence, 90);
  });

  test('lifts at corners are free', () => {
    const sides = ['M300 300H600', 'M300 300V600', 'M600 300V600', 'M300 600H600'];
    const strokes = sides.map((side) => drawPath(side));
    assertBetween(scoreStep(strokes, createStep([SQUARE])).confidence, 92, 100);
  });

  test('lifts to reposition on a long contour are free', () => {
    const halves = [drawPiece(CIRCLE, 0, 0.5), drawPiece(CIRCLE, 0.5, 1)];
    assertBetween(scoreStep(halves, createStep([CIRCLE])).confidence, 92, 100);
  });
});

describe('redraws', () => {
  const sureLine = drawPath(LINE);
  const sureResult = scoreStep([sureLine], lineStep);
  const weakerAttempts = {
    'a drifted line': drawPath(LINE, { offset: 25 }),
    'a miss': drawPath(LINE, { offset: 300 }),
    'half a line': drawPiece(LINE, 0, 0.5),
    'a dab': drawPath('M500 500h5'),
  };
  for (const [name, stroke] of Object.entries(weakerAttempts)) {
    test(`a redraw replaces ${name}`, () => {
      assert.deepEqual(scoreStep([stroke, sureLine], lineStep), {
        ...sureResult,
        replacedStrokeIndexes: [0],
      });
    });
  }

  test('a weaker retry does not lower the score', () => {
    assert.deepEqual(scoreStep([sureLine, drawPath(LINE, { offset: 25 })], lineStep), sureResult);
  });

  test('a piece elsewhere on the guide does not replace a dab', () => {
    const strokes = [drawPath('M200 500h20'), drawPiece(LINE, 0.5, 1)];
    assert.deepEqual(scoreStep(strokes, lineStep).replacedStrokeIndexes, []);
  });

  test('a stroke that may be meant for an undrawn neighbour replaces nothing', () => {
    const step = createStep(['M400 400v40', 'M420 420v40']);
    const strokes = [drawPath('M392 400v40'), drawPath('M403 400v40')];
    assert.deepEqual(scoreStep(strokes, step).replacedStrokeIndexes, []);
  });

  test('a short line beside a long one is kept when the long one is drawn', () => {
    const step = createStep([LINE, 'M400 512h24']);
    const strokes = [drawPath('M400 504h24', { noise: 0 }), sureLine];
    assert.deepEqual(scoreStep(strokes, step).replacedStrokeIndexes, []);
  });

  test('the rest of a guide does not replace its short first side', () => {
    const step = createStep(['M200 480v20h300']);
    const strokes = [drawPath('M200 480v20'), drawPath('M200 500h300')];
    assert.deepEqual(scoreStep(strokes, step).replacedStrokeIndexes, []);
  });

  test('the second side of a narrow leaf does not replace the first', () => {
    const leaf = 'M300 500Q400 470 500 500Q400 530 300 500';
    const sides = [drawPiece(leaf, 0, 0.5, { offset: -16 }), drawPiece(leaf, 0.5, 1)];
    assert.deepEqual(scoreStep(sides, createStep([leaf])).replacedStrokeIndexes, []);
  });
});

describe('hatching closer than the tolerance', () => {
  const step = createStep(['M400 400v140', 'M416 400v140', 'M432 400v140']);

  test('one line does not mark its neighbours as drawn', () => {
    assert.deepEqual(scoreStep([drawPath('M416 400v140')], step).guideCoverages, [0, 100, 0]);
  });

  test('one line covers only its own share of the step', () => {
    assertBetween(scoreStep([drawPath('M416 400v140')], step).coverage, 33, 35);
  });

  test('two lines nearest to one guide both count', () => {
    const strokes = [400, 410, 420].map((x) => drawPath(`M${x} 400v140`, { noise: 0 }));
    assert.deepEqual(scoreStep(strokes, step).guideCoverages, [100, 100, 100]);
  });
});

describe('fills', () => {
  const step = createStep([SQUARE], { kind: 'fill' });
  const leftHalf = drawPath('M300 300H460V600H300Z');

  test('two lassos can fill one region together', () => {
    assertBetween(scoreStep([leftHalf, drawPath('M440 300H600V600H440Z')], step).accuracy, 90, 100);
  });

  test('a full lasso replaces a partial one', () => {
    assert.deepEqual(scoreStep([leftHalf, drawPath(SQUARE)], step).replacedStrokeIndexes, [0]);
  });

  test('an uncoloured region lowers the accuracy', () => {
    const twoRegions = createStep([SQUARE, 'M650 300h300v300h-300Z'], { kind: 'fill' });
    assertBetween(scoreStep([drawPath(SQUARE)], twoRegions).accuracy, 45, 50);
  });
});
