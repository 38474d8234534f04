import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tracePath } from '../../../test/support/simulatedHand.js';
import { scoreStep } from '../scoring/index.js';
import { snapFillToRegion } from './childLessons.js';

const BODY_PATH = 'M200 200H800V800H200Z';
const CHEEK = 'M300 300H400V400H300Z';
const STEP = { kind: 'fill', guidePaths: [BODY_PATH, CHEEK], guideDepths: [0, 1], tolerancePx: 90 };

const createTap = (x, y) => ({ kind: 'fill', points: [{ x, y, t: 0 }] });

function listFilledRegions(stroke, guideIndexes = [0, 1]) {
  const { guideCoverages } = scoreStep([snapFillToRegion(stroke, STEP, guideIndexes)], STEP);
  return STEP.guidePaths.filter((_path, index) => guideCoverages[index] === 100);
}

test('a tap fills the top region under it', () => {
  assert.deepEqual(listFilledRegions(createTap(350, 350)), [CHEEK]);
});

test('a tap just beside the last region fills it', () => {
  assert.deepEqual(listFilledRegions(createTap(425, 350), [1]), [CHEEK]);
});

test('a scribble fills the region under it', () => {
  const points = tracePath('M250 450L750 480L250 560L750 640L250 720');
  assert.deepEqual(listFilledRegions({ kind: 'fill', points }), [BODY_PATH]);
});

for (const [description, stroke] of [
  ['a tap on the background', createTap(50, 50)],
  ['a lasso round a region', { kind: 'fill', points: tracePath(BODY_PATH, { noise: 8 }) }],
  ['an ink stroke', { ...createTap(350, 350), kind: 'ink' }],
]) {
  test(`${description} is kept as drawn`, () => {
    assert.equal(snapFillToRegion(stroke, STEP, [0, 1]), stroke);
  });
}
