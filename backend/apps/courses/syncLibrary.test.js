import assert from 'node:assert/strict';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import {
  formatTitledLesson,
  startServerWithCourses,
  writeCourse,
} from '../../../test/support/content.js';
import { buildProgress } from '../../../test/support/records.js';
import { getLibraryRevision, listPublishedCourses } from './queries.js';
import { queueCourse } from './queueCourse.js';
import { syncLibrary } from './syncLibrary.js';

const BASE_COURSE = { id: 'base', isFree: true, lessons: ['one', 'two'] };

const server = await startServerWithCourses({ courses: [] });
const { pool, contentDirectory } = server;
const guest = await server.createGuest();
after(() => server.close());

const syncContent = () => syncLibrary(pool, contentDirectory);
const writeContentFile = (name, text) => writeFile(path.join(contentDirectory, name), text);
const getBody = async (url) => (await server.request('get', url, guest)).body;

async function listTitles() {
  const courses = await getBody('/courses');
  return courses.flatMap(({ id, lessons }) => lessons.map(({ title }) => `${id}/${title}`));
}

async function importCourses(...courses) {
  for (const course of courses) await writeCourse(contentDirectory, course);
  return syncContent();
}

beforeEach(async () => {
  await rm(contentDirectory, { recursive: true });
  await mkdir(contentDirectory);
  await importCourses(BASE_COURSE);
});

test('an unchanged library causes no write', async () => {
  const revision = await getLibraryRevision(pool);
  assert.deepEqual(await syncContent(), { importedCount: 0, removedCount: 0, problems: [] });
  assert.equal(await getLibraryRevision(pool), revision);
});

test('an edited lesson is imported once by concurrent syncs, and served at once', async () => {
  await getBody('/lessons/one');
  await writeContentFile('base/one.svg', formatTitledLesson('edited'));
  const results = await Promise.all([syncContent(), syncContent()]);
  assert.deepEqual(results.map(({ importedCount }) => importedCount).sort(), [0, 1]);
  assert.equal((await getBody('/lessons/one')).title, 'edited');
});

test('reordering imports nothing and keeps the steps', async () => {
  const { importedCount } = await importCourses({ ...BASE_COURSE, lessons: ['two', 'one'] });
  assert.equal(importedCount, 0);
  assert.deepEqual(await listTitles(), ['base/two', 'base/one']);
  assert.equal((await getBody('/lessons/one')).steps.length, 2);
});

test('a lesson can move to another course', async () => {
  await importCourses({ ...BASE_COURSE, lessons: ['one'] }, { id: 'annex', lessons: ['two'] });
  assert.deepEqual(await listTitles(), ['annex/two', 'base/one']);
});

test('a removed lesson leaves the catalogue and keeps its progress', async () => {
  await server.request('put', '/progress', { token: guest.token, body: buildProgress('two') });
  await importCourses({ ...BASE_COURSE, lessons: ['one'] });
  assert.deepEqual(await listTitles(), ['base/one']);
  assert.deepEqual(await getBody('/progress'), [buildProgress('two')]);
});

test('lessons follow their course’s isCalm flag', async () => {
  for (const isCalm of [true, false]) {
    await importCourses({ ...BASE_COURSE, isCalm });
    assert.equal((await getBody('/lessons/one')).isCalm, isCalm);
  }
});

for (const fileName of ['two.svg', 'course.json']) {
  test(`an invalid ${fileName} keeps the stored course and lets others import`, async () => {
    await writeContentFile('base/one.svg', formatTitledLesson('edited'));
    await writeContentFile(`base/${fileName}`, '<unfinished');
    const { problems } = await importCourses({ id: 'other', lessons: ['three'] });
    assert.ok(problems[0].includes(fileName));
    assert.deepEqual(await listTitles(), ['base/one', 'base/two', 'other/three']);
  });
}

test('a new course cannot take a lesson id that a stored course still lists', async () => {
  const { problems } = await importCourses({ id: 'annex', lessons: ['one'] });
  assert.match(problems[0], /"one" is taken by base/);
  assert.deepEqual(await listTitles(), ['base/one', 'base/two']);
});

test('queueing takes the Monday of the next week without a new course', async () => {
  await importCourses(
    { id: 'planned', publishedAt: '2100-01-06', lessons: ['planned-1'] },
    { id: 'draft', publishedAt: null, lessons: ['draft-1'] },
  );
  assert.equal(await queueCourse(pool, 'draft', '2100-01-01'), '2100-01-11');
});

test('a queued date survives an edit of the course', async () => {
  const draft = { id: 'queued', publishedAt: null, lessons: ['queued-1'] };
  await importCourses(draft);
  const date = await queueCourse(pool, 'queued', '2100-01-01');
  await importCourses({ ...draft, title: 'Renamed' });
  assert.equal((await listPublishedCourses(pool, date)).at(-1).publishedAt, date);
});

test('a published course cannot be queued', async () => {
  await assert.rejects(queueCourse(pool, 'base', '2100-01-01'), /already published/);
});
