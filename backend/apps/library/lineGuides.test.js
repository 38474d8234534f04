import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flattenPath, getBounds, getDistance, resamplePolyline } from '@sureline/core/geometry';
import fc from 'fast-check';
import { formatFillStep, formatInkStep, importGroups } from '../../../test/support/lessonFiles.js';

const LINE = '<path d="M100 500H900"/>';
const PAPER_BOX = '<rect x="400" y="300" width="200" height="400" fill="#fffdf8"/>';

function importBackGuides(back, front) {
  return importGroups(formatInkStep(1, back), formatInkStep(2, front)).steps[0].guidePaths;
}

/** Returns the horizontal extent of `path`, to the nearest 10 units. */
function getRangeX(path) {
  const { minX, maxX } = getBounds(flattenPath(path)[0]);
  return [minX, maxX].map((x) => Math.round(x / 10) * 10);
}

test('splits a line at the edges of an opaque shape in front', () => {
  assert.deepEqual(importBackGuides(LINE, PAPER_BOX).map(getRangeX), [
    [100, 400],
    [600, 900],
  ]);
});

test('keeps a line that is in front of the shape', () => {
  const { steps } = importGroups(formatInkStep(2, PAPER_BOX), formatInkStep(1, LINE));
  assert.deepEqual(steps[0].guidePaths, ['M100 500L900 500']);
});

test('keeps the whole outline of a filled shape', () => {
  assert.deepEqual(importBackGuides(PAPER_BOX, LINE), [
    'M400 300L600 300L600 700L400 700L400 300Z',
  ]);
});

test('joins a closed outline across its start point when it is cut once', () => {
  const guidePaths = importBackGuides('<circle cx="300" cy="500" r="150"/>', PAPER_BOX);
  assert.deepEqual(guidePaths.map(getRangeX), [[150, 400]]);
});

test('keeps a cut curve as a Bézier curve', () => {
  const [path] = importBackGuides('<path d="M100 500C200 300 300 700 500 500"/>', PAPER_BOX);
  assert.match(path, /^M100 500C[\d. ]+$/);
});

test('leaves a shared edge to the shape in front', () => {
  const [path] = importBackGuides('<rect x="200" y="300" width="200" height="400"/>', PAPER_BOX);
  assert.match(path, /^M39\d 700L200 700L200 300L39\d 300$/);
});

test('does not cut a line where a shape only touches it', () => {
  const guidePaths = importBackGuides(LINE, '<circle cx="500" cy="400" r="100" fill="#fffdf8"/>');
  assert.deepEqual(guidePaths, ['M100 500L900 500']);
});

test('drops a sliver that barely shows', () => {
  assert.deepEqual(importBackGuides('<path d="M100 500H610"/>', PAPER_BOX).map(getRangeX), [
    [100, 400],
  ]);
});

test('keeps a visible dot and drops a hidden one', () => {
  assert.deepEqual(importBackGuides('<path d="M200 500h0M500 500h0"/>', PAPER_BOX), [
    'M200 500L200 500',
  ]);
});

for (const [name, fill] of [
  ['a translucent fill', '<circle cx="500" cy="500" r="99" fill="red" fill-opacity=".5"/>'],
  ['an unlined fill that borders it', '<rect x="300" y="500" width="300" height="99" fill="red"/>'],
]) {
  test(`keeps a line under ${name}`, () => {
    const { steps } = importGroups(formatInkStep(1, LINE), formatFillStep(2, fill));
    assert.deepEqual(steps[0].guidePaths, ['M100 500L900 500']);
  });
}

test('never hides a construction line', () => {
  const construction = formatInkStep(1, LINE, 'data-layer="construction" opacity="0.25"');
  const { steps } = importGroups(construction, formatInkStep(2, PAPER_BOX));
  assert.deepEqual(steps[0].guidePaths, ['M100 500L900 500']);
});

test('cuts a line to its clip path, in the coordinates of the clipped group', () => {
  const { steps } = importGroups(
    `<clipPath id="box">${PAPER_BOX}</clipPath>`,
    formatInkStep(1, LINE, 'clip-path="url(#box)" transform="translate(50)"'),
  );
  assert.deepEqual(steps[0].guidePaths.map(getRangeX), [[450, 650]]);
});

test('keeps the round ends of a thick line inside its clip path', () => {
  const { steps } = importGroups(
    `<clipPath id="box">${PAPER_BOX}</clipPath>`,
    formatInkStep(1, LINE, 'clip-path="url(#box)" stroke-width="40"'),
  );
  assert.deepEqual(steps[0].guidePaths.map(getRangeX), [[420, 580]]);
});

test('no guide of a random curve enters a disc in front of it', () => {
  const coordinates = fc.array(fc.integer({ min: 0, max: 1000 }), { minLength: 6, maxLength: 6 });
  const disc = '<circle cx="500" cy="500" r="200" fill="#fffdf8"/>';
  const staysOutsideDisc = (values) =>
    importBackGuides(`<path d="M50 50C${values.join(' ')}"/>`, disc)
      .flatMap((path) => resamplePolyline(flattenPath(path)[0], 5))
      .every((point) => getDistance(point, { x: 500, y: 500 }) > 198);
  fc.assert(fc.property(coordinates, staysOutsideDisc), { seed: 1, numRuns: 30 });
});
