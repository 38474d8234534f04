import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createContentDirectory, formatManifest } from '../../../test/support/lessonFiles.js';
import { readLibrary, scanLibrary } from './readLibrary.js';

const formatPetsManifest = (fields) => formatManifest({ lessons: ['fox', 'owl'], ...fields });
const FILES = {
  'pets/course.json': formatPetsManifest(),
  'pets/fox.svg': 'fox',
  'pets/owl.svg': 'owl',
};

async function readWithFiles(testContext, files, options) {
  return readLibrary(await createContentDirectory(testContext, { ...FILES, ...files }), options);
}

async function readFoxVersion(testContext, files) {
  const [{ lessonFiles }] = await readWithFiles(testContext, files);
  return lessonFiles.find(({ id }) => id === 'fox').version;
}

test('defaults to a locked draft with its first lesson as the cover', async (t) => {
  const [{ isFree, publishedAt, coverLessonId }] = await readWithFiles(t);
  assert.deepEqual([isFree, publishedAt, coverLessonId], [false, null, 'fox']);
});

test('keeps the version of a reordered lesson', async (t) => {
  const files = { 'pets/course.json': formatManifest({ lessons: ['owl', 'fox'] }) };
  assert.equal(await readFoxVersion(t, files), await readFoxVersion(t));
});

test('changes the version of an edited lesson', async (t) => {
  assert.notEqual(await readFoxVersion(t, { 'pets/fox.svg': 'edited' }), await readFoxVersion(t));
});

test('reads a manifest with a byte order mark', async (t) => {
  const [course] = await readWithFiles(t, { 'pets/course.json': `\uFEFF${formatPetsManifest()}` });
  assert.equal(course.title, 'Course');
});

test('ignores an invalid course outside courseIds', async (t) => {
  const courses = await readWithFiles(t, { 'draft/course.json': '{' }, { courseIds: ['pets'] });
  assert.deepEqual(
    courses.map(({ id }) => id),
    ['pets'],
  );
});

test('scanLibrary returns the valid courses beside the problems of the rest', async (t) => {
  const contentDirectory = await createContentDirectory(t, { ...FILES, 'draft/course.json': '{' });
  const { courses, problems } = await scanLibrary(contentDirectory);
  assert.deepEqual(
    courses.map(({ id }) => id),
    ['pets'],
  );
  assert.match(problems.join(), /draft.course\.json: .*JSON/);
});

for (const [name, fields, message] of [
  ['a misspelt field', { isfree: true }, /course\.json: .*"isfree"/],
  ['an impossible date', { publishedAt: '2026-02-30' }, /course\.json: publishedAt/],
  ['an unlisted cover', { cover: 'cat' }, /cover: must be listed/],
  ['a lesson id that is a path', { lessons: ['../fox'] }, /lessons: 0: an id must be/],
  ['a missing lesson file', { lessons: ['cat'] }, /cat\.svg: file not found/],
  ['a lesson listed twice', { lessons: ['fox', 'fox'] }, /"fox" is also used in pets/],
]) {
  test(`rejects a manifest with ${name}`, async (t) => {
    await assert.rejects(readWithFiles(t, { 'pets/course.json': formatPetsManifest(fields) }), {
      message,
    });
  });
}

test('rejects a lesson id that two courses use', async (t) => {
  const files = { 'wild/course.json': formatManifest({ lessons: ['fox'] }), 'wild/fox.svg': 'fox' };
  await assert.rejects(readWithFiles(t, files), { message: /"fox" is also used in wild/ });
});
