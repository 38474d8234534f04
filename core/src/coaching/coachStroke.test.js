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
import {
  HANDS,
  SIMULATED_FAULT_IDS,
  simulateFault,
} from '../../../test/support/simulatedFaults.js';
import { traceStep } from '../../../test/support/simulatedHand.js';
import { getDistance } from '../geometry/index.js';
import { coachStroke, FAULTS } from './index.js';
import { FAULT_SENTENCES, PRAISE_HEADLINES, PRAISE_SENTENCES } from './sentences.js';

const SEED_COUNT = 60;
const lineStep = createStep([LINE]);

function getRecognitionRate(simulationId, expectedFault) {
  const faults = Array.from({ length: SEED_COUNT }, (_value, seed) => {
    const { stroke, step, earlierStrokes } = simulateFault(simulationId, seed);
    return coachStroke(stroke, step, earlierStrokes).fault;
  });
  return faults.filter((fault) => fault === expectedFault).length / SEED_COUNT;
}

describe('on varied guides and hands', () => {
  for (const faultId of SIMULATED_FAULT_IDS) {
    test(`${faultId} is named at least 9 times in 10`, () => {
      assertBetween(getRecognitionRate(faultId, faultId), 0.9, 1);
    });
  }

  test('clean strokes are praised', () => assert.equal(getRecognitionRate('clean', null), 1));
});

describe('a fair way to draw is green and praised', () => {
  const SCALLOPS = 'M300 500q20 -40 40 0q20 -40 40 0q20 -40 40 0q20 -40 40 0';
  const cases = {
    'a dot': [DOT, [DOT]],
    'a very short line': ['M500 500l18 9', ['M500 500l18 9']],
    'tight scallops': [SCALLOPS, [SCALLOPS]],
    'backwards, where direction is free': ['M800 500H200', [LINE]],
    'one stroke across two touching guides': [
      'M200 500L500 200L800 500',
      ['M200 500L500 200', 'M800 500L500 200'],
    ],
    'a closed shape begun elsewhere and overlapped': ['M450 600H300V300H600V600H380', [SQUARE]],
    'one side of a square': ['M600 300V600', [SQUARE]],
    'a line through cross-hatching': [LINE, [LINE, 'M300 450v100', 'M330 450v100', 'M360 450v100']],
  };
  for (const [name, [pathData, guidePaths]] of Object.entries(cases)) {
    test(name, () => {
      for (const hand of Object.values(HANDS)) {
        const { halo, fault } = coachStroke(drawPath(pathData, hand), createStep(guidePaths));
        assert.deepEqual({ halo, fault }, { halo: 'green', fault: null });
      }
    });
  }
});

describe('handwriting', () => {
  const step = createStep(['M500 300V700', 'M400 400H600'], { directed: true });
  const [stem, crossbar] = traceStep(step);

  test('a stroke traced exactly but backwards gets a hint that names the direction', () => {
    const stroke = drawPath(step.guidePaths[0], { noise: 0, reverse: true });
    assert.match(coachStroke(stroke, step).message, /direction.*from top to bottom/);
  });

  test('the hint on a closed letter names its rotation', () => {
    const letterO = createStep([CIRCLE], { directed: true });
    assert.match(coachStroke(drawPath(CIRCLE, { reverse: true }), letterO).message, / clockwise/);
  });

  test('a stroke drawn before its turn gets an order hint', () => {
    assert.equal(coachStroke(crossbar, step, []).fault, 'wrongOrder');
  });

  test('strokes in order get no hint', () => {
    assert.equal(coachStroke(crossbar, step, [stem]).fault, null);
  });
});

describe('fills', () => {
  const step = createStep([SQUARE], { kind: 'fill' });
  const lassos = [
    [null, SQUARE],
    ['spill', 'M300 300H420V230H480V300H600V600H300Z'],
    ['gaps', 'M330 330H570V570H330Z'],
    ['offGuide', 'M700 700H900V900H700Z'],
    ['dab', 'M450 450h3'],
  ];
  for (const [expectedFault, pathData] of lassos) {
    test(`the lasso ${pathData} gets ${expectedFault ?? 'praise'}`, () => {
      assert.equal(coachStroke(drawPath(pathData), step).fault, expectedFault);
    });
  }

  test('shading to and fro is told to loop instead', () => {
    const stroke = drawPath('M350 360L550 400L350 440L550 480L350 520L550 550');
    assert.match(coachStroke(stroke, step).message, /No need to shade/);
  });
});

describe('sentences', () => {
  const cases = [
    ['the side of a drift', 'M200 480H800', LINE, /above the guide/],
    ['the direction of a bow', 'M200 500Q500 560 800 500', LINE, /bows downwards/],
    [
      'a circle drawn too small',
      'M320 500a180 180 0 1 1 360 0a180 180 0 1 1 -360 0',
      CIRCLE,
      /inside the guide/,
    ],
    ['a squashed circle', 'M275 500a225 175 0 1 1 450 0a225 175 0 1 1 -450 0', CIRCLE, /too wide/],
    ['the bow that cost the score, before a short end', 'M200 500Q450 580 700 500', LINE, /bows/],
    ['scratching without lifts', 'M200 500H450H380H650H580H800', LINE, /back and forth/],
  ];
  for (const [name, pathData, guidePath, expectedMessage] of cases) {
    test(`name ${name}`, () => {
      assert.match(
        coachStroke(drawPath(pathData), createStep([guidePath])).message,
        expectedMessage,
      );
    });
  }

  test('exist for every fault', () => {
    assert.deepEqual(
      Object.keys(FAULTS).filter((id) => !FAULT_SENTENCES[id]),
      [],
    );
  });

  test('differ between consecutive clean strokes', () => {
    const step = createStep(['M200 200H800', LINE, 'M200 800H800']);
    const strokes = traceStep(step);
    const messages = strokes.map(
      (stroke, index) => coachStroke(stroke, step, strokes.slice(0, index)).message,
    );
    assert.equal(new Set(messages).size, 3);
  });
});

test('the stroke that completes a line is not told that it is short', () => {
  assert.equal(
    coachStroke(drawPiece(LINE, 0.5, 1), lineStep, [drawPiece(LINE, 0, 0.5)]).fault,
    null,
  );
});

test('the spot marks the corner that was rounded', () => {
  const stroke = drawPath('M300 300H520Q600 300 600 380V600H300Z');
  assertBetween(
    getDistance(coachStroke(stroke, createStep([SQUARE])).spot, { x: 580, y: 320 }),
    0,
    12,
  );
});

test('the crossings of a star drawn slightly askew are no wobble', () => {
  const step = createStep(['M350 700L500 250L650 700L260 420H740Z']);
  assert.notEqual(
    coachStroke(drawPath('M330 684L525 251L629 714L269 396L747 444Z'), step).fault,
    'wobble',
  );
});

test('a nearby corner that the stroke never reached is not called rounded', () => {
  const step = createStep(['M200 500H600L400 560Z']);
  assert.equal(coachStroke(drawPath('M200 500H600'), step).fault, null);
});

test('a line left at its last corner stops short', () => {
  const step = createStep(['M200 500H700v60']);
  assert.equal(coachStroke(drawPath('M200 500H700'), step).fault, 'stoppedShort');
});

test('a leaf left open near its point is unclosed', () => {
  const leaf = 'M300 500Q450 400 600 500Q450 600 300 500';
  assert.equal(coachStroke(drawPiece(leaf, 0, 0.94), createStep([leaf])).fault, 'unclosed');
});

describe('praise claims no more than the stroke shows', () => {
  test('a loose green line is not called straight or exact', () => {
    const stroke = drawFunction((fraction) => ({
      x: 200 + 600 * fraction,
      y: 500 + 12 * Math.cos(3 * Math.PI * fraction),
    }));
    const { headline, message } = coachStroke(stroke, lineStep);
    assert.ok(PRAISE_HEADLINES.near.includes(headline), headline);
    assert.ok(PRAISE_SENTENCES.near.includes(message), message);
  });

  test('a lasso that leaves a rim is not said to reach the edge', () => {
    const step = createStep([SQUARE], { kind: 'fill' });
    const { message } = coachStroke(drawPath('M308 308H592V592H308Z'), step);
    assert.ok(PRAISE_SENTENCES.nearFill.includes(message), message);
  });
});
