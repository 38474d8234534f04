import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { CONSENT_STATEMENTS, MAX_FAMILY_CHILDREN, verifyPin } from '@sureline/core/family';
import { strFromU8, unzipSync } from 'fflate';
import { dumpRows, saveSampleWork } from '../../../test/api/accountData.js';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { FAMILY_PIN, createFamily, postChild } from '../../../test/support/family.js';
import { buildAttempt, buildProgress } from '../../../test/support/records.js';
import { createTrainerResult } from '../../../test/support/trainers/results.js';

const server = await startServerWithCourses();
after(() => server.close());

const sendRequest = ({ token }, method, path, body) =>
  server.request(method, path, { token, body });
const getBody = async (session, path) => (await sendRequest(session, 'get', path)).body;
const getChildPath = (child) => `/children/${child.user.id}`;

async function exportSampleChild() {
  const { adult, child } = await createFamily(server);
  await saveSampleWork(server, child);
  const files = unzipSync(await getBody(adult, `${getChildPath(child)}/export`));
  return { child, files, text: strFromU8(files['data.json']) };
}

test('adding a child records the statement that the parent agreed to', async () => {
  const { adult, child } = await createFamily(server);
  const { consent } = await getBody(adult, getChildPath(child));
  assert.deepEqual([consent.role, consent.statement], ['parent', CONSENT_STATEMENTS.parent]);
});

for (const [description, fields] of [
  ['without consent', { hasConsent: false }],
  ['with a blank name', { displayName: '  ' }],
  ['with an unknown avatar', { avatar: 'dragon' }],
  ['with an e-mail address', { email: 'robin@sureline.test' }],
  ['with a birth date', { birthDate: '2021-01-01' }],
]) {
  test(`a child ${description} is refused`, async () => {
    const { adult } = await createFamily(server, []);
    assert.deepEqual(getOutcome(await postChild(server, adult, fields)), [400, 'invalid_input']);
  });
}

test('an adult without a PIN cannot add a child', async () => {
  const response = await postChild(server, await server.createAdult());
  assert.deepEqual(getOutcome(response), [409, 'pin_required']);
});

test('parallel requests cannot exceed the family limit', async () => {
  const { adult } = await createFamily(server, []);
  await Promise.all(
    Array.from({ length: MAX_FAMILY_CHILDREN + 3 }, () => postChild(server, adult)),
  );
  assert.equal((await getBody(adult, '/family')).overviews.length, MAX_FAMILY_CHILDREN);
});

test('simultaneous requests with one id make one child', async () => {
  const { adult } = await createFamily(server, []);
  const id = randomUUID();
  await Promise.all([postChild(server, adult, { id }), postChild(server, adult, { id })]);
  const { overviews } = await getBody(adult, '/family');
  assert.deepEqual(
    overviews.map(({ child }) => child.id),
    [id],
  );
});

test('a new child cannot take the id of another user', async () => {
  const { adult } = await createFamily(server, []);
  const otherFamily = await createFamily(server);
  for (const { user } of [adult, otherFamily.adult, otherFamily.child]) {
    assert.deepEqual(getOutcome(await postChild(server, adult, { id: user.id })), [
      409,
      'id_taken',
    ]);
  }
});

test('repeating the first PIN needs no password', async () => {
  const { adult } = await createFamily(server, []);
  const { body: verifier } = await sendRequest(adult, 'put', '/family/pin', { pin: FAMILY_PIN });
  assert.ok(verifyPin(FAMILY_PIN, verifier));
});

test('the family does not list pupils', async () => {
  const { adult, children } = await createFamily(server, ['Robin', 'Pupil']);
  await server.pool.query(
    `WITH class AS (INSERT INTO classes (teacher_id, name, code) VALUES ($1, '3B', 'CDF234') RETURNING id)
     UPDATE users SET class_id = (SELECT id FROM class) WHERE id = $2`,
    [adult.user.id, children[1].user.id],
  );
  const { overviews } = await getBody(adult, '/family');
  assert.deepEqual(
    overviews.map(({ child }) => child.displayName),
    ['Robin'],
  );
});

for (const [description, password, expectedCode] of [
  ['no password', undefined, 'password_required'],
  ['a wrong password', 'wrong', 'invalid_credentials'],
]) {
  test(`${description} leaves the PIN as it is`, async () => {
    const { adult } = await createFamily(server, []);
    const response = await sendRequest(adult, 'put', '/family/pin', { pin: '1111', password });
    assert.deepEqual(getOutcome(response), [400, expectedCode]);
    assert.ok(verifyPin(FAMILY_PIN, (await getBody(adult, '/family')).pinVerifier));
  });
}

test('the password resets the PIN', async () => {
  const { adult } = await createFamily(server, []);
  await sendRequest(adult, 'put', '/family/pin', { pin: '1111', password: adult.password });
  assert.ok(verifyPin('1111', (await getBody(adult, '/family')).pinVerifier));
});

test('a child shares their adult’s premium', async () => {
  const { adult, child } = await createFamily(server);
  assert.equal((await sendRequest(child, 'get', '/lessons/kids-1')).status, 403);
  await server.grantPremium(adult.user.id);
  assert.equal((await sendRequest(child, 'get', '/lessons/kids-1')).status, 200);
});

test('signing the adult out ends the child sessions of that device', async () => {
  const { adult, child } = await createFamily(server);
  await sendRequest(adult, 'post', '/auth/signout');
  assert.equal((await sendRequest(child, 'get', '/me')).status, 401);
});

test('another family gets 404 from every route for a child', async () => {
  const { child } = await createFamily(server);
  const { adult: stranger } = await createFamily(server);
  const routes = server.routes.filter(({ path }) => path.startsWith('/children/:id'));
  assert.ok(routes.length >= 5);
  for (const { method, path } of routes) {
    const response = await sendRequest(stranger, method, path.replace(':id', child.user.id));
    assert.deepEqual(getOutcome(response), [404, 'not_found'], `${method} ${path}`);
  }
});

test('a child cannot list a sibling’s pictures', async () => {
  const { children } = await createFamily(server, ['Robin', 'Wren']);
  const response = await sendRequest(children[0], 'get', `/artworks?userId=${children[1].user.id}`);
  assert.equal(response.status, 404);
});

test('an edit reaches the child’s own profile', async () => {
  const { adult, child } = await createFamily(server);
  const fields = { displayName: 'Zoë', avatar: 'owl', leftHanded: true };
  await sendRequest(adult, 'patch', getChildPath(child), fields);
  assert.deepEqual(await getBody(child, '/me'), { ...child.user, ...fields });
});

test('the summary lists the lessons and games of the last week only', async () => {
  const { adult, child } = await createFamily(server);
  for (const finishedAt of ['2020-01-01T00:00:00.000Z', new Date().toISOString()]) {
    await sendRequest(
      child,
      'put',
      '/progress',
      buildProgress('free-1', { attempt: buildAttempt({ finishedAt }) }),
    );
    await sendRequest(child, 'post', '/trainers/results', createTrainerResult({ finishedAt }));
  }
  const { activities } = await getBody(adult, getChildPath(child));
  assert.deepEqual(activities.map(({ kind }) => kind).sort(), ['game', 'lesson']);
});

test('the export covers every table that mentions the child', async () => {
  const { child, text } = await exportSampleChild();
  const { profile, ...rowsByTable } = JSON.parse(text);
  const childRows = (await dumpRows(server.pool)).filter((row) => row.includes(child.user.id));
  const expectedTables = new Set(childRows.map((row) => row.split(' ')[0]));
  assert.equal(profile.displayName, 'Robin');
  assert.deepEqual(new Set(['users', ...Object.keys(rowsByTable)]), expectedTables);
});

test('the export holds each picture with its strokes', async () => {
  const { child, files } = await exportSampleChild();
  const [{ id, imageUrl, drawingUrl }] = (await getBody(child, '/artworks')).artworks;
  assert.deepEqual(Buffer.from(files[`pictures/${id}.png`]), await getBody(child, imageUrl));
  assert.deepEqual(
    JSON.parse(strFromU8(files[`strokes/${id}.json`])),
    await getBody(child, drawingUrl),
  );
});

test('the export holds no credentials', async () => {
  assert.doesNotMatch((await exportSampleChild()).text, /hash|password/);
});

test('deleting a child removes every row that mentions them', async () => {
  const { adult, child } = await createFamily(server);
  await saveSampleWork(server, child);
  await sendRequest(adult, 'delete', getChildPath(child));
  assert.deepEqual(
    (await dumpRows(server.pool)).filter((row) => row.includes(child.user.id)),
    [],
  );
});

test('deleting a child keeps their sibling’s work', async () => {
  const { adult, children } = await createFamily(server, ['Robin', 'Wren']);
  await saveSampleWork(server, children[1]);
  await sendRequest(adult, 'delete', getChildPath(children[0]));
  const { overviews } = await getBody(adult, '/family');
  assert.deepEqual(
    overviews.map(({ child, pictureCount, starCount }) => [
      child.displayName,
      pictureCount,
      starCount,
    ]),
    [['Wren', 1, 2]],
  );
});
