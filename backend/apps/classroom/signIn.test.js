import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { MAX_PIN_ATTEMPTS } from '@sureline/core/family';
import { getOutcome } from '../../../test/support/api.js';
import { createTestClass } from '../../../test/support/classroom.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { WRONG_CODE_LIMIT } from './signIn.js';

const UNUSED_CODE = 'AAAAAA';

const server = await startServerWithCourses();
after(() => server.close());
afterEach(() => server.pool.query('DELETE FROM rate_limits'));

const requestRoster = (code) => server.request('post', '/auth/class', { body: { code } });
const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, sendRequest));

function sendWrongPasswords(schoolClass, pupil, count = MAX_PIN_ATTEMPTS) {
  return repeatRequest(count, () =>
    schoolClass.requestSignIn({ ...pupil, picturePassword: pupil.picturePassword.toReversed() }),
  );
}

test('the class code lists names and avatars but no passwords', async () => {
  const { code, pupils } = await createTestClass(server);
  const { body } = await requestRoster(code.toLowerCase());
  assert.deepEqual(
    body.pupils,
    pupils.map(({ id, displayName, avatar }) => ({ id, displayName, avatar, passwordVersion: 1 })),
  );
});

test('the picture password signs in a child that the teacher owns', async () => {
  const { id, teacher, pupils, signInPupil } = await createTestClass(server);
  const { user } = await signInPupil(pupils[0]);
  assert.deepEqual(
    [user.id, user.kind, user.ownerId, user.classId],
    [pupils[0].id, 'child', teacher.user.id, id],
  );
});

test('a device that has the pupil’s token gets the same token again', async () => {
  const { code, pupils, signInPupil } = await createTestClass(server);
  const { id: pupilId, picturePassword } = pupils[0];
  const { token } = await signInPupil(pupils[0]);
  const { body } = await server.request('post', '/auth/pupil', {
    token,
    body: { code, pupilId, picturePassword },
  });
  assert.equal(body.token, token);
});

test('another class’s code does not sign a pupil in', async () => {
  const { pupils } = await createTestClass(server);
  const otherClass = await createTestClass(server);
  assert.deepEqual(getOutcome(await otherClass.requestSignIn(pupils[0])), [404, 'not_found']);
});

test('concurrent wrong passwords do not exceed the limit', async () => {
  const schoolClass = await createTestClass(server);
  const responses = await sendWrongPasswords(schoolClass, schoolClass.pupils[0], 20);
  const checkedCount = responses.filter(({ body }) => body.error.code === 'wrong_pictures').length;
  assert.equal(checkedCount, MAX_PIN_ATTEMPTS - 1);
});

test('a lockout refuses the correct password', async () => {
  const schoolClass = await createTestClass(server);
  await sendWrongPasswords(schoolClass, schoolClass.pupils[0]);
  assert.deepEqual(getOutcome(await schoolClass.requestSignIn(schoolClass.pupils[0])), [
    403,
    'locked_out',
  ]);
});

test('one pupil’s lockout does not affect classmates', async () => {
  const schoolClass = await createTestClass(server);
  await sendWrongPasswords(schoolClass, schoolClass.pupils[0], 20);
  assert.equal((await schoolClass.requestSignIn(schoolClass.pupils[1])).status, 200);
});

test('the teacher ends a lockout without changing the password', async () => {
  const schoolClass = await createTestClass(server);
  const [pupil] = schoolClass.pupils;
  await sendWrongPasswords(schoolClass, pupil);
  await schoolClass.request('delete', `/pupils/${pupil.id}/lockout`);
  assert.equal((await schoolClass.requestSignIn(pupil)).status, 200);
});

test('a reset replaces the password', async () => {
  const { pupils, request, requestSignIn } = await createTestClass(server);
  const { body } = await request('post', `/pupils/${pupils[0].id}/password`);
  assert.deepEqual(getOutcome(await requestSignIn(pupils[0])), [400, 'wrong_pictures']);
  assert.equal((await requestSignIn(body.pupils[0])).status, 200);
});

test('a reset revokes the pupil’s tokens', async () => {
  const { pupils, request, signInPupil } = await createTestClass(server);
  const session = await signInPupil(pupils[0]);
  await request('post', `/pupils/${pupils[0].id}/password`);
  assert.equal((await server.request('get', '/me', session)).status, 401);
});

test('a new code replaces the old one', async () => {
  const { code, request } = await createTestClass(server);
  const { body } = await request('post', '/code');
  assert.deepEqual(getOutcome(await requestRoster(code)), [404, 'class_not_found']);
  assert.equal((await requestRoster(body.code)).status, 200);
});

test('a tablet can tell a deleted class from a changed code', async () => {
  const { id: classId, code, request } = await createTestClass(server);
  const requestKnownRoster = () =>
    server.request('post', '/auth/class', { body: { code, classId } });
  await request('post', '/code');
  assert.deepEqual(getOutcome(await requestKnownRoster()), [404, 'class_not_found']);
  await request('delete', '');
  assert.deepEqual(getOutcome(await requestKnownRoster()), [410, 'class_deleted']);
});

test('closed sign-in hides the names and refuses passwords', async () => {
  const { code, pupils, request, requestSignIn } = await createTestClass(server);
  await request('patch', '', { isSignInOpen: false });
  assert.deepEqual(getOutcome(await requestRoster(code)), [403, 'sign_in_closed']);
  assert.deepEqual(getOutcome(await requestSignIn(pupils[0])), [403, 'sign_in_closed']);
});

test('wrong codes from the school’s address do not lock out the class', async () => {
  const { pupils, requestSignIn } = await createTestClass(server);
  await repeatRequest(WRONG_CODE_LIMIT.limit + 1, () => requestRoster(UNUSED_CODE));
  assert.equal((await requestSignIn(pupils[0])).status, 200);
});

test('past the wrong-code limit, an address cannot find a class that it has not used', async () => {
  const { id, code } = await createTestClass(server);
  await server.pool.query('UPDATE classes SET address_hash = NULL WHERE id = $1', [id]);
  await repeatRequest(WRONG_CODE_LIMIT.limit, () => requestRoster(UNUSED_CODE));
  assert.deepEqual(getOutcome(await requestRoster(code)), [429, 'rate_limited']);
});
