import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flattenPath, getBounds, getDistance } from '@sureline/core/geometry';
import { formatFillStep, formatInkStep, importGroups } from '../../../test/support/lessonFiles.js';

const RED_SQUARE = '<rect x="200" y="200" width="600" height="600" fill="red"/>';
const SQUARE_PATH = 'M200 200L800 200L800 800L200 800L200 200Z';
const RIGHT_HALF = 'x="500" y="100" width="400" height="800"';

/** Imports `back` as step 1, behind `front`: outlined shapes that a later step colours blue. */
function importBehindOutlined(back, front) {
  const fillSettings = `fill="blue" data-fill-step="3" data-fill-label="Blue"
    data-fill-title="Colour it" data-fill-instruction="Lasso it."`;
  return importGroups(formatFillStep(1, back), formatInkStep(2, front, fillSettings)).steps[0];
}

test('stops a lasso just under the line of a shape in front', () => {
  const { guidePaths } = importBehindOutlined(RED_SQUARE, `<rect ${RIGHT_HALF}/>`);
  assert.equal(getBounds(flattenPath(guidePaths[0])[0]).maxX, 503);
});

test('fits a cut region with a few curves that stay on the original edge', () => {
  const disc = '<circle cx="500" cy="500" r="300" fill="red"/>';
  const [path] = importBehindOutlined(disc, `<rect ${RIGHT_HALF}/>`).guidePaths;
  const errors = flattenPath(path)[0]
    .filter(({ x }) => x < 500)
    .map((point) => Math.abs(getDistance(point, { x: 500, y: 500 }) - 300));
  assert.ok(Math.max(...errors) < 1);
  assert.ok(path.match(/[LC]/g).length <= 10, path);
});

test('continues a fill under an unlined shape in front', () => {
  const { steps } = importGroups(
    formatFillStep(1, `${RED_SQUARE}<rect ${RIGHT_HALF} fill="blue"/>`),
  );
  assert.equal(steps[0].guidePaths[0], SQUARE_PATH);
});

test('uses one lasso for a fill that is split into many pieces', () => {
  const bars = [300, 450, 600].map((x) => `<rect x="${x}" y="100" width="50" height="800"/>`);
  assert.deepEqual(importBehindOutlined(RED_SQUARE, bars.join('')).guidePaths, [SQUARE_PATH]);
});

test('does not cut a fill at a stripe within it', () => {
  const stripe = '<rect x="200" y="200" width="600" height="100"/>';
  assert.deepEqual(importBehindOutlined(RED_SQUARE, stripe).guidePaths, [SQUARE_PATH]);
});

test('drops a fill of which only a sliver shows', () => {
  const hidden = '<rect x="198" y="300" width="300" height="300" fill="blue"/>';
  assert.deepEqual(importGroups(formatFillStep(1, hidden + RED_SQUARE)).steps[0].guideColors, [
    '#ff0000',
  ]);
});

test('paints fills in stacking order, whatever the step order', () => {
  const { picture } = importGroups(
    formatFillStep(2, RED_SQUARE),
    formatFillStep(1, '<circle cx="500" cy="500" r="50" fill="blue" fill-opacity="0.5"/>'),
  );
  assert.deepEqual(
    picture.map(({ fill }) => fill),
    ['#ff0000', '#0000ff80'],
  );
});

test('adds a lasso for a paper shape inside a coloured region', () => {
  const { steps } = importGroups(
    formatFillStep(1, `${RED_SQUARE}<circle cx="500" cy="500" r="50" fill="#fffdf8"/>`),
  );
  assert.deepEqual(steps[0].guideColors, ['#ff0000', '#fffdf8']);
});

test('adds no lasso for a paper shape that overlaps the edge of a region', () => {
  const { steps } = importGroups(
    formatFillStep(1, `${RED_SQUARE}<rect ${RIGHT_HALF} fill="#fffdf8"/>`),
  );
  assert.deepEqual(
    steps[0].guidePaths.map((path) => getBounds(flattenPath(path)[0]).maxX),
    [500],
  );
});

test('paints the hole of a ring in the colour behind it', () => {
  const ring =
    '<path d="M300 300H700V700H300ZM400 400H600V600H400Z" fill="blue" fill-rule="evenodd"/>';
  const { picture } = importGroups(formatFillStep(1, RED_SQUARE + ring));
  assert.deepEqual(
    picture.map(({ fill }) => fill),
    ['#ff0000', '#0000ff', '#ff0000'],
  );
});
