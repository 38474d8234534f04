import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { formatInkStep, formatLessonSvg } from '../../../test/support/lessonFiles.js';
import { loadLessons, writeLessonBundle } from './lessonBundle.js';

const BUNDLED_LESSON = { id: 'line', version: 'v1', courseId: 'first', order: 1, title: 'Bundled' };
const SOURCE = formatLessonSvg(formatInkStep(1, '<path d="M100 500L900 500"/>'));

const directory = await mkdtemp(path.join(tmpdir(), 'sureline-bundle-'));
after(() => rm(directory, { recursive: true }));
const bundlePath = path.join(directory, 'lessons.json');
await writeLessonBundle([BUNDLED_LESSON], bundlePath);

async function loadLesson(fields) {
  const file = { id: 'line', filePath: 'line.svg', source: SOURCE, ...fields };
  return (await loadLessons([file], bundlePath)).get(file).lesson;
}

test('a bundled lesson is reused, with the course and order of its file', async () => {
  const fields = { version: 'v1', courseId: 'second', order: 4 };
  assert.deepEqual(await loadLesson(fields), { ...BUNDLED_LESSON, ...fields });
});

test('a lesson that changed after the build is imported from its source', async () => {
  assert.equal((await loadLesson({ version: 'v2' })).title, 'Sample');
});
