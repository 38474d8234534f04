import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatFillStep,
  formatInkStep,
  formatLessonSvg,
  importGroups,
  importSource,
} from '../../../test/support/lessonFiles.js';

const LINE = '<path d="M100 500H900"/>';

test('builds a step from the settings of its group', () => {
  const settings = 'data-tolerance="30" data-tools="brush" data-directed="true" data-guide="dots"';
  assert.deepEqual(importGroups(formatInkStep(1, LINE, settings)).steps[0], {
    id: 'sample-0',
    index: 0,
    label: 'Step 1',
    title: 'Title 1',
    instruction: 'Instruction 1.',
    kind: 'ink',
    guidePaths: ['M100 500L900 500'],
    tolerancePx: 30,
    scored: true,
    toolsAllowed: ['brush'],
    layerId: 'main',
    directed: true,
    guideStyle: 'dots',
    color: '#2b2d42',
    brushWidth: 10,
  });
});

test('orders steps numerically and appends the unscored Final step', () => {
  const { steps } = importGroups(formatInkStep(10, LINE), formatInkStep(2, LINE));
  assert.deepEqual(
    steps.map(({ label, scored }) => [label, scored]),
    [
      ['Step 2', true],
      ['Step 10', true],
      ['Final', false],
    ],
  );
});

test('orders unnumbered steps by document order', () => {
  const groups = (formatInkStep(2, LINE) + formatInkStep(1, LINE)).replace(/data-step="\d"/g, '');
  assert.deepEqual(
    importGroups(groups).steps.map(({ label }) => label),
    ['Step 2', 'Step 1', 'Final'],
  );
});

test('merges groups that share a step number', () => {
  const { steps } = importGroups(
    '<g data-step="1"><path d="M9 9V99"/></g>',
    formatInkStep(1, LINE),
  );
  assert.deepEqual(steps[0].guidePaths, ['M9 9L9 99', 'M100 500L900 500']);
});

test('applies the offset of a <use> before its transform', () => {
  const { steps } = importGroups(
    '<defs><path id="ray" d="M0 0h100"/></defs>',
    formatInkStep(1, '<use href="#ray" x="600" y="500" transform="rotate(90 500 500)"/>'),
  );
  assert.deepEqual(steps[0].guidePaths, ['M500 600L500 700']);
});

test('fits and centres a viewBox that is not square', () => {
  const source = formatLessonSvg(formatInkStep(1, LINE), { viewBox: '0 0 2000 1000' });
  assert.deepEqual(importSource(source).picture, [
    { path: 'M50 500L450 500', stroke: '#2b2d42', width: 5 },
  ]);
});

test('leaves construction lines out of the picture', () => {
  const construction = formatInkStep(1, LINE, 'data-layer="construction" stroke="#7fb2e5"');
  const { picture } = importGroups(construction, formatInkStep(2, LINE));
  assert.deepEqual(
    picture.map(({ stroke }) => stroke),
    ['#2b2d42'],
  );
});

test('offers each colour of the picture once, opaque', () => {
  const discs =
    '<circle cx="200" cy="200" r="50" fill="red"/><circle cx="400" cy="200" r="50" fill="#f008"/>';
  assert.deepEqual(importGroups(formatInkStep(1, LINE), formatFillStep(2, discs)).palette, [
    '#2b2d42',
    '#ff0000',
  ]);
});

test('converts a dashed backdrop line to one subpath for each dash', () => {
  const rule = '<g data-role="backdrop"><path d="M10 50H60" stroke-dasharray="20 10"/></g>';
  assert.deepEqual(importGroups(rule, formatInkStep(1, LINE)).backdrop, [
    { path: 'M10 50L30 50M40 50L60 50', stroke: '#2b2d42', width: 10 },
  ]);
});

const formatLine = (attributes) => `<path id="bad" d="M100 100H900" ${attributes}/>`;

for (const [element, expectedCause] of [
  ['<text id="bad">Hi</text>', 'text is not supported'],
  ['<image id="bad"/>', 'images are not supported'],
  ['<path id="bad" d="M1 1L2"/>', 'invalid path data'],
  ['<path id="bad" d="M1 1H1e9"/>', 'a point is more than 20000 units'],
  ['<circle id="bad" r="50%"/>', 'r="50%" is not an absolute length'],
  ['<circle id="bad" r="99" fill="red"/>', 'fill #ff0000 is in no colouring step'],
  ['<circle id="bad" r="99" fill="red" stroke="none"/>', 'step 1 has both lines and fills'],
  ['<use id="bad" href="#bad"/>', 'circular reference'],
  ['<use id="bad" href="other.svg#a"/>', '"other.svg#a" refers to no element'],
  [formatLine('stroke="url(#shine)"'), 'stroke is a gradient or pattern'],
  [formatLine('stroke="reddish"'), 'stroke="reddish" is not a colour'],
  [formatLine('stroke="red"'), 'stroke #ff0000 differs'],
  [formatLine('stroke-width="20"'), 'stroke width 20 differs'],
  [formatLine('stroke-width="50"'), 'stroke width 50 is outside 1-40'],
  [formatLine('stroke-dasharray="5"'), 'dashed lines are not supported'],
  [formatLine('opacity="0.5"'), 'lines must be opaque'],
  [formatLine('style="filter:url(#blur)"'), 'filter is not supported'],
  [formatLine('transform="rotate(5deg)"'), 'transform=.* is not an SVG transform list'],
  [formatLine('data-name="step=1 | tolerence=30"'), 'unknown setting "tolerence"'],
]) {
  test(`names the file, the element and the cause: ${expectedCause}`, () => {
    assert.throws(() => importGroups(formatInkStep(1, LINE + LINE + element)), {
      name: 'ContentError',
      message: new RegExp(`^sample.svg: <g data-label="Step 1"> <\\w+ id="bad">: ${expectedCause}`),
    });
  });
}

const NESTED_USES = Array.from(
  { length: 20 },
  (_, level) => `<g id="g${level + 1}">${`<use href="#g${level}"/>`.repeat(2)}</g>`,
).join('');

for (const [name, source, message] of [
  ['an empty file', '', /root element must be <svg>/],
  ['malformed XML', '<svg>\n<g></svg>', /invalid XML: line 2/],
  ['an oversized file', ' '.repeat(2_000_001), /longer than 2000000 characters/],
  ['a file without a size', '<svg/>', /needs a viewBox/],
  ['a file without steps', formatLessonSvg(''), /has no steps/],
  ['a line outside any step', formatLessonSvg(LINE), /line is in no step/],
  [
    'a step without text',
    formatLessonSvg(`<g data-step="3">${LINE}</g>`),
    /step 3: label: is required/,
  ],
  [
    'a step that is off the canvas',
    formatLessonSvg(formatInkStep(1, '<path d="M-50 0V99"/>')),
    /step 1: nothing to draw/,
  ],
  ['too many instances', formatLessonSvg(`<g id="g0"/>${NESTED_USES}`), /more than 3000 elements/],
]) {
  test(`rejects ${name}`, () => {
    assert.throws(() => importSource(source), { name: 'ContentError', message });
  });
}
