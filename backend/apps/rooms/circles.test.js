import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { createRoomHelpers } from '../../../test/support/rooms.js';
import { queryRow } from '../../database/pool.js';
import { endClassRooms } from './invitations.js';

const server = await startServerWithCourses();
const { connectPeer, openRoom, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
afterEach(() =>
  server.pool.query('DELETE FROM rooms; DELETE FROM multiplayer_usage; DELETE FROM rate_limits'),
);
after(() => server.close());

const [adult, stranger] = await Promise.all([server.createAdult(), server.createAdult()]);
const child = await server.createChild(adult.user.id);
const sibling = await server.createChild(adult.user.id);
const strangersChild = await server.createChild(stranger.user.id);
const guest = await server.createGuest();

async function createClass(code) {
  const query = 'INSERT INTO classes (teacher_id, name, code) VALUES ($1, $2, $2) RETURNING id';
  const { id } = await queryRow(server.pool, query, [adult.user.id, code]);
  const pupil = await server.createChild(adult.user.id);
  await server.pool.query('UPDATE users SET class_id = $2 WHERE id = $1', [pupil.user.id, id]);
  return { id, pupil };
}
const [firstClass, secondClass] = await Promise.all(['CCCCCC', 'DDDDDD'].map(createClass));

function postInvitation({ token }, { type = 'canvas', childId = child.user.id } = {}) {
  return server.request('post', '/rooms/invitations', { token, body: { childId, type } });
}

const openInvitedRoom = async ({ user }) =>
  (await postInvitation(adult, { childId: user.id })).body;

async function assertJoinOutcome(sessions, code, expectedErrorCode) {
  for (const session of sessions) {
    assert.equal(
      await (await connectPeer(session)).getErrorCode('room:join', { code }),
      expectedErrorCode,
    );
  }
}
const assertAdmitted = (sessions, code) => assertJoinOutcome(sessions, code, undefined);
const assertRefused = (sessions, code) => assertJoinOutcome(sessions, code, 'room_not_found');

test('a child is refused in a stranger’s room, even with its code', async () => {
  await assertRefused([child, firstClass.pupil], (await openRoom({ sessions: [stranger] })).code);
});

test('a child is refused in a parent’s room that a stranger has joined and left', async () => {
  const { code, peers } = await openRoom({ sessions: [adult, stranger] });
  await peers[1].sendEvent('room:leave');
  await assertRefused([child], code);
});

test('a child who joins a parent’s room closes it to strangers', async () => {
  const { code } = await openRoom({ sessions: [adult, child] });
  await assertRefused([stranger, guest, firstClass.pupil], code);
});

test('a room that a child creates is closed to strangers', async () => {
  await assertRefused([stranger, strangersChild], (await openRoom({ sessions: [child] })).code);
});

test('a family’s room admits only that family', async () => {
  const { code } = await openInvitedRoom(child);
  await assertRefused([stranger, guest, strangersChild, firstClass.pupil], code);
  await assertAdmitted([child, sibling, adult], code);
});

test('a class’s room admits neither the teacher’s other class nor their family', async () => {
  const { code } = await openInvitedRoom(firstClass.pupil);
  await assertRefused([secondClass.pupil, child, stranger], code);
  await assertAdmitted([firstClass.pupil, adult], code);
});

test('a child has no way into a public room, not even a parent’s', async () => {
  await assertRefused([child], (await openRoom({ type: 'public', sessions: [adult] })).code);
  const peer = await connectPeer(child);
  assert.equal(await peer.getErrorCode('room:create', { type: 'public' }), 'adults_only');
  assert.equal(await peer.getErrorCode('room:quickJoin'), 'adults_only');
});

test('an adult can invite only their own child', async () => {
  for (const { user } of [strangersChild, stranger, adult]) {
    assert.deepEqual(getOutcome(await postInvitation(adult, { childId: user.id })), [
      404,
      'not_found',
    ]);
  }
});

test('simultaneous invitations open one room', async () => {
  const [firstRoom, secondRoom] = await Promise.all([child, child].map(openInvitedRoom));
  assert.deepEqual(secondRoom, { id: firstRoom.id, code: firstRoom.code });
});

test('a stranger cannot invite a child, nor learn the code of their room', async () => {
  await postInvitation(adult);
  assert.deepEqual(getOutcome(await postInvitation(stranger)), [404, 'not_found']);
});

test('an invitation reaches a connected device, and one that connects later', async () => {
  const connectedDevice = await connectPeer(child);
  const { code } = (await postInvitation(adult)).body;
  for (const device of [connectedDevice, await connectPeer(child)]) {
    assert.deepEqual(await device.waitForEvent('room:invited'), { code });
  }
});

test('inviting again returns to the open room instead of the Paywall', async () => {
  const { code } = (await postInvitation(adult)).body;
  assert.equal((await postInvitation(adult)).body.code, code);
});

test('a child’s used session is reported to the parent who invites them', async () => {
  await openRoom({ sessions: [child] });
  assert.deepEqual(getOutcome(await postInvitation(adult)), [403, 'session_limit']);
});

test('a child races with a wider tolerance than their parent', async () => {
  const { code } = (await postInvitation(adult, { type: 'race' })).body;
  const getTolerance = async (session) =>
    (await (await connectPeer(session)).sendEvent('room:join', { code })).lesson.steps[0]
      .tolerancePx;
  assert.ok((await getTolerance(child)) > (await getTolerance(adult)));
});

test('a class’s room uses nobody’s free session', async () => {
  await assertAdmitted([firstClass.pupil, adult], (await openInvitedRoom(firstClass.pupil)).code);
  assert.equal((await server.pool.query('SELECT 1 FROM multiplayer_usage')).rowCount, 0);
});

test('ending a class’s rooms leaves another class drawing', async () => {
  const [first, second] = [
    await openInvitedRoom(firstClass.pupil),
    await openInvitedRoom(secondClass.pupil),
  ];
  const peer = await connectPeer(firstClass.pupil);
  await peer.sendEvent('room:join', { code: first.code });

  await endClassRooms(server.context, firstClass.id);

  assert.deepEqual(await peer.waitForEvent('room:ended'), { reason: 'closed' });
  await assertAdmitted([secondClass.pupil], second.code);
});
