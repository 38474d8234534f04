import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { execaNode } from 'execa';
import {
  createContentDirectory,
  formatFillStep,
  formatInkStep,
  formatLessonSvg,
  formatManifest,
} from '../../../../test/support/lessonFiles.js';
import { checkLibrary } from './checkLibrary.js';

const COMMANDS_DIRECTORY = path.resolve(import.meta.dirname, '../../../commands');
const RING_STEPS = [1, 2, 3, 4]
  .map((number) =>
    formatInkStep(number, `<circle cx="500" cy="${400 + 25 * number}" r="${200 + 50 * number}"/>`),
  )
  .join('');
const RINGS_SOURCE = formatLessonSvg(RING_STEPS);

function createCourse(testContext, sourcesById, lessons = Object.keys(sourcesById)) {
  const lessonEntries = Object.entries(sourcesById).map(([id, source]) => [
    `shapes/${id}.svg`,
    source,
  ]);
  return createContentDirectory(testContext, {
    'shapes/course.json': formatManifest({ lessons }),
    ...Object.fromEntries(lessonEntries),
  });
}

async function getReport(...courseArguments) {
  const { problems } = await checkLibrary(await createCourse(...courseArguments));
  return problems.join('\n');
}

function runCommand(fileName, commandArguments) {
  return execaNode(path.join(COMMANDS_DIRECTORY, fileName), commandArguments, { reject: false });
}

test('accepts a valid lesson', async (t) => {
  assert.equal(await getReport(t, { rings: RINGS_SOURCE }), '');
});

const SHORT_STEP = formatInkStep(1, '<path d="M100 100H200"/>');
const THIN_LINE_UNDER_THICK_LINE =
  formatInkStep(6, '<path d="M100 40H900"/>', 'stroke-width="16"') +
  formatInkStep(5, '<path d="M100 40H900"/>', 'stroke="gold" stroke-width="40"');

for (const [name, content, expectedProblem] of [
  ['too few steps', SHORT_STEP, /has 1 scored steps; the minimum is 4/],
  ['a lesson under two minutes', SHORT_STEP, /takes about 1 min/],
  ['a crowded step', formatInkStep(1, `<path d="${'M9 9H99'.repeat(25)}"/>`), /has 25 guides/],
  [
    'a region too small to lasso',
    formatFillStep(1, '<circle cx="55" cy="55" r="5" fill="red"/>'),
    /region at \(50, 50\)/,
  ],
  [
    'a step order that changes the picture',
    THIN_LINE_UNDER_THICK_LINE,
    /traced picture differs from the SVG/,
  ],
]) {
  test(`reports ${name}`, async (t) => {
    assert.match(await getReport(t, { sample: formatLessonSvg(content) }), expectedProblem);
  });
}

test('reports a picture that is another one resized and recoloured', async (t) => {
  const copy = formatLessonSvg(
    `<g stroke="red" transform="translate(70 9) scale(.6)">${RING_STEPS}</g>`,
  );
  assert.match(
    await getReport(t, { rings: RINGS_SOURCE, copy }),
    /copy\.svg: has the same picture as rings/,
  );
});

test('reports a sentence that two instructions share', async (t) => {
  const rings = RINGS_SOURCE.replace(
    /Instruction [12]\./g,
    '$& Swing your whole arm from the shoulder.',
  );
  assert.match(await getReport(t, { rings }), /step "Step 2": reuses "swing your whole arm/);
});

test('reports an SVG file that the manifest does not list', async (t) => {
  assert.match(
    await getReport(t, { rings: RINGS_SOURCE, extra: '' }, ['rings']),
    /extra\.svg: is not listed/,
  );
});

test('content:check prints the problems and fails', async (t) => {
  const contentDirectory = await createCourse(t, { broken: '<svg>' });
  const { exitCode, stderr } = await runCommand('checkContent.js', ['--content', contentDirectory]);
  assert.equal(exitCode, 1);
  assert.match(stderr, /broken\.svg: invalid XML/);
});

test('content:sheets draws the valid lessons of a course with an invalid one', async (t) => {
  const contentDirectory = await createCourse(t, { broken: '<svg>', rings: RINGS_SOURCE });
  const outputDirectory = path.join(contentDirectory, '.sheets');
  await runCommand('drawContactSheets.js', [
    '--content',
    contentDirectory,
    '--out',
    outputDirectory,
    '--steps',
  ]);
  assert.deepEqual((await readdir(outputDirectory)).sort(), ['shapes--rings.png', 'shapes.png']);
});
