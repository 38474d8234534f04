import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_PUPILS } from '@sureline/core/classroom';
import { getOutcome } from '../../../test/support/api.js';
import { createTestClass } from '../../../test/support/classroom.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { buildArtworkForm } from '../../../test/support/records.js';
import { queryRow } from '../../database/pool.js';
import { getUtcDate } from '../../utcDate.js';

const server = await startServerWithCourses();
after(() => server.close());

async function uploadArtwork(schoolClass, pupil, fields) {
  const { token } = await schoolClass.signInPupil(pupil);
  return (
    await server.request('post', '/artworks', { token, body: await buildArtworkForm(fields) })
  ).body;
}

async function countClassRows({ id, pupils }) {
  const { count } = await queryRow(
    server.pool,
    `SELECT ((SELECT count(*) FROM classes WHERE id = $1)
       + (SELECT count(*) FROM assignments WHERE class_id = $1)
       + (SELECT count(*) FROM users WHERE id = ANY($2))
       + (SELECT count(*) FROM pupil_credentials WHERE pupil_id = ANY($2))
       + (SELECT count(*) FROM artworks WHERE user_id = ANY($2)))::integer AS count`,
    [id, pupils.map((pupil) => pupil.id)],
  );
  return count;
}

async function createClassWithWork() {
  const schoolClass = await createTestClass(server);
  await schoolClass.assignWork('lesson', 'free-1');
  await uploadArtwork(schoolClass, schoolClass.pupils[0]);
  assert.equal(await countClassRows(schoolClass), 9);
  return schoolClass;
}

test('pupils are listed alphabetically, accents included', async () => {
  const { pupils } = await createTestClass(server, { pupilNames: ['Zoë', 'Émile', 'ada'] });
  assert.deepEqual(
    pupils.map(({ displayName }) => displayName),
    ['ada', 'Émile', 'Zoë'],
  );
});

test('a class requires the teacher’s consent', async () => {
  const { token } = await server.createAdult();
  const { body } = await server.request('post', '/classes', {
    token,
    body: { name: '3B', pupilNames: ['Ada'] },
  });
  assert.deepEqual(Object.keys(body.error.fields), ['hasConsent']);
});

test('a name that is already in the class refuses the whole list', async () => {
  const { request } = await createTestClass(server);
  const response = await request('post', '/pupils', {
    pupilNames: ['Dev', 'ADA'],
    hasConsent: true,
  });
  assert.deepEqual(getOutcome(response), [409, 'name_taken']);
  assert.equal((await request('get', '')).body.pupils.length, 3);
});

test('a class cannot exceed MAX_PUPILS', async () => {
  const { request } = await createTestClass(server);
  const pupilNames = Array.from({ length: MAX_PUPILS - 2 }, (_value, index) => `Pupil ${index}`);
  assert.deepEqual(getOutcome(await request('post', '/pupils', { pupilNames, hasConsent: true })), [
    409,
    'class_full',
  ]);
});

test('the overview counts the work of the teacher’s own classes', async () => {
  await createClassWithWork();
  const { teacher } = await createClassWithWork();
  const { body } = await server.request('get', '/classes', teacher);
  assert.deepEqual(
    body.map(({ pupilCount, assignmentCount, weekPictureCount }) => [
      pupilCount,
      assignmentCount,
      weekPictureCount,
    ]),
    [[3, 1, 1]],
  );
});

test('pupils are not part of the teacher’s family', async () => {
  const { teacher } = await createTestClass(server);
  assert.deepEqual((await server.request('get', '/family', teacher)).body.overviews, []);
});

test('the art wall pages through the class’s own pictures, newest first', async () => {
  await createClassWithWork();
  const schoolClass = await createTestClass(server);
  for (const [index, pupil] of schoolClass.pupils.entries()) {
    await uploadArtwork(schoolClass, pupil, { createdAt: `2026-01-0${index + 1}T12:00:00.000Z` });
  }
  const firstPage = (await schoolClass.request('get', '/artworks?limit=2')).body;
  const lastPage = (
    await schoolClass.request('get', `/artworks?limit=2&cursor=${firstPage.nextCursor}`)
  ).body;
  assert.deepEqual(
    [...firstPage.artworks, ...lastPage.artworks].map(({ authorName }) => authorName),
    ['Cleo', 'Ben', 'Ada'],
  );
  assert.equal(lastPage.nextCursor, null);
});

test('every route of a class answers 404 to another teacher', async () => {
  const { id, pupils, assignWork } = await createTestClass(server);
  const { body: assignment } = await assignWork('lesson', 'free-1');
  const { token } = (await createTestClass(server)).teacher;
  const parameters = { id, pupilId: pupils[0].id, assignmentId: assignment.id };
  const bodies = [{}, { ...assignment, pupilNames: ['Dev'], hasConsent: true }];
  const routes = server.routes.filter(({ path }) => path.startsWith('/classes/:id'));

  assert.ok(routes.length > 10);
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, (_match, name) => parameters[name]);
    const body = bodies.find((candidate) => route.body?.safeParse(candidate).success);
    assert.deepEqual(
      getOutcome(await server.request(route.method, path, { token, body })),
      [404, 'not_found'],
      route.path,
    );
  }
});

test('a teacher cannot change another class’s records through their own class', async () => {
  const { pupils, assignWork, request } = await createTestClass(server);
  const { body: assignment } = await assignWork('lesson', 'free-1');
  const otherClass = await createTestClass(server);

  assert.equal((await otherClass.request('post', `/pupils/${pupils[0].id}/password`)).status, 404);
  assert.equal((await otherClass.request('delete', `/pupils/${pupils[0].id}/lockout`)).status, 404);
  assert.equal(
    (await otherClass.request('patch', `/assignments/${assignment.id}`, { dueDate: getUtcDate() }))
      .status,
    404,
  );
  await otherClass.request('delete', `/assignments/${assignment.id}`);
  assert.equal((await request('get', '/progress')).body.assignments.length, 1);
});

test('a pupil cannot read a classmate’s picture', async () => {
  const schoolClass = await createTestClass(server);
  const { imageUrl } = await uploadArtwork(schoolClass, schoolClass.pupils[0]);
  const classmate = await schoolClass.signInPupil(schoolClass.pupils[1]);
  assert.equal((await server.request('get', imageUrl, classmate)).status, 404);
});

test('deleting a class deletes its pupils and their work', async () => {
  const schoolClass = await createClassWithWork();
  await schoolClass.request('delete', '');
  assert.equal(await countClassRows(schoolClass), 0);
});

test('deleting the teacher deletes their classes', async () => {
  const schoolClass = await createClassWithWork();
  await server.request('delete', '/me', schoolClass.teacher);
  assert.equal(await countClassRows(schoolClass), 0);
});

function postClass({ token }, fields) {
  const body = { name: '3B', pupilNames: ['Ada'], hasConsent: true, ...fields };
  return server.request('post', '/classes', { token, body });
}

test('simultaneous requests with one id make one class', async () => {
  const teacher = await server.createAdult();
  const id = randomUUID();
  await Promise.all([postClass(teacher, { id }), postClass(teacher, { id })]);
  const { body: classes } = await server.request('get', '/classes', teacher);
  assert.deepEqual(
    classes.map(({ pupilCount }) => pupilCount),
    [1],
  );
});

test('a repeated id applies the name and pupils that were edited in between', async () => {
  const teacher = await server.createAdult();
  const { id } = (await postClass(teacher)).body;
  const { body } = await postClass(teacher, { id, name: '3C', pupilNames: ['Ada', 'Ben'] });
  assert.deepEqual(
    [body.name, ...body.pupils.map(({ displayName }) => displayName)],
    ['3C', 'Ada', 'Ben'],
  );
});

test('the id of another teacher’s class is refused', async () => {
  const { id } = await createTestClass(server);
  assert.deepEqual(getOutcome(await postClass(await server.createAdult(), { id })), [
    409,
    'id_taken',
  ]);
});

test('a pupil cannot be renamed to a classmate’s name', async () => {
  const { teacher, pupils } = await createTestClass(server);
  const response = await server.request('patch', `/children/${pupils[0].id}`, {
    token: teacher.token,
    body: { displayName: pupils[1].displayName },
  });
  assert.deepEqual(getOutcome(response), [409, 'name_taken']);
});
