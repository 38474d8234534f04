import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { formatJoinCode } from '@sureline/core/rooms';
import { startServerWithCourses } from '../../../test/support/content.js';
import { buildStroke, createRoomHelpers } from '../../../test/support/rooms.js';
import { LIMITS } from './limits.js';
import { expireRooms } from './presence.js';

const server = await startServerWithCourses();
const { connectPeer, openRoom, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
after(() => server.close());

const FOUR_GUESTS = Array.from({ length: 4 });

test('room:create without a callback emits the session record', async () => {
  const host = await connectPeer();
  host.socket.emit('room:create', { type: 'canvas' });

  const { code, type, hostId, participantIds, state, lessonId } =
    await host.waitForEvent('room:state');

  assert.match(code, /^[A-Z\d]{6}$/);
  assert.deepEqual(
    { type, hostId, participantIds, state, lessonId },
    {
      type: 'canvas',
      hostId: host.user.id,
      participantIds: [host.user.id],
      state: 'waiting',
      lessonId: null,
    },
  );
});

test('a code ignores case and spaces', async () => {
  const { code } = await openRoom();
  const guest = await connectPeer();
  guest.socket.emit('room:join', { code: ` ${formatJoinCode(code).toLowerCase()} ` });
  assert.equal((await guest.waitForEvent('room:state')).code, code);
});

test('four guests get distinct colours and names', async () => {
  const { members } = (await openRoom({ sessions: FOUR_GUESTS })).room;
  assert.equal(new Set(members.map(({ color }) => color)).size, 4);
  assert.equal(new Set(members.map(({ name }) => name)).size, 4);
});

test('a fifth person gets room:full and keeps the free session', async () => {
  const { code } = await openRoom({ sessions: FOUR_GUESTS });
  const fifth = await connectPeer();
  fifth.socket.emit('room:join', { code });

  assert.equal((await fifth.waitForEvent('room:full')).error.message, 'Room full');
  assert.equal(await fifth.getErrorCode('room:create', { type: 'canvas' }), undefined);
});

test('creating and joining each use the free session', async () => {
  for (const peer of (await openRoom()).peers) {
    assert.equal(await peer.getErrorCode('room:create', { type: 'canvas' }), 'session_limit');
  }
});

test('a refused request leaves the current seat intact', async () => {
  const [host] = (await openRoom()).peers;
  await host.sendEvent('room:create', { type: 'canvas' });
  assert.equal(await host.getErrorCode('stroke:add', { stroke: buildStroke() }), undefined);
});

test('rejoining is free and restores the colour', async () => {
  const { code, room, peers } = await openRoom();
  await peers[1].sendEvent('room:leave');
  const response = await peers[1].sendEvent('room:join', { code });
  assert.deepEqual(response.room.members, room.members);
});

test('premium bought after the handshake lifts the limit', async () => {
  const [host] = (await openRoom()).peers;
  await server.grantPremium(host.user.id);
  assert.equal(await host.getErrorCode('room:create', { type: 'canvas' }), undefined);
});

test('the free session returns on the next day', async () => {
  const [host] = (await openRoom()).peers;
  await server.pool.query('UPDATE multiplayer_usage SET date = date - 1 WHERE user_id = $1', [
    host.user.id,
  ]);
  assert.equal(await host.getErrorCode('room:create', { type: 'canvas' }), undefined);
});

test('a guest who signs in keeps their room and their usage', async () => {
  const { code, peers } = await openRoom();
  const { email, password, token } = await server.createAdult();
  await server.request('post', '/auth/signin', {
    token: peers[0].token,
    body: { email, password },
  });

  const { body } = await server.request('get', '/rooms', { token });

  assert.deepEqual([body.rooms.map((room) => room.code), body.usedSessionCount], [[code], 1]);
});

test('hosting passes on when the host leaves, and stays there', async () => {
  const { code, peers } = await openRoom();
  await peers[0].sendEvent('room:leave');
  const { room } = await peers[0].sendEvent('room:join', { code });
  assert.equal(room.hostId, peers[1].user.id);
});

test('a second device takes over the seat of the first', async () => {
  const { code, peers } = await openRoom();
  const { room } = await (await connectPeer(peers[0])).sendEvent('room:join', { code });

  assert.equal(room.participantIds.length, 2);
  assert.deepEqual(await peers[0].waitForEvent('room:ended'), { reason: 'replaced' });
});

test('a disconnected member holds the seat until the seat timeout', async () => {
  const { code, peers } = await openRoom({ sessions: FOUR_GUESTS });
  const fifth = await connectPeer();
  peers[3].socket.disconnect();
  await peers[0].waitForEvent('room:state', ({ members }) => members[3]?.isConnected === false);
  assert.equal(await fifth.getErrorCode('room:join', { code }), 'room_full');

  await server.pool.query(
    `UPDATE room_members SET seen_at = now() - interval '1 minute' WHERE user_id = $1`,
    [peers[3].user.id],
  );
  await expireRooms(server.context);

  assert.equal(await fifth.getErrorCode('room:join', { code }), undefined);
});

test('an empty room expires with its code, and an idle occupied one does not', async () => {
  const [empty, occupied] = [await openRoom(), await openRoom()];
  for (const peer of empty.peers) await peer.sendEvent('room:leave');

  await server.pool.query(`UPDATE rooms SET updated_at = now() - interval '16 minutes'`);
  await expireRooms(server.context);

  assert.equal(
    await empty.peers[0].getErrorCode('room:join', { code: empty.code }),
    'room_not_found',
  );
  assert.equal(await occupied.peers[0].getErrorCode('room:refresh'), undefined);
});

test('a room ends at its maximum age', async () => {
  const { code, peers } = await openRoom();
  await server.pool.query(
    `UPDATE rooms SET created_at = now() - interval '13 hours' WHERE code = $1`,
    [code],
  );
  await expireRooms(server.context);
  assert.deepEqual(await peers[1].waitForEvent('room:ended'), { reason: 'closed' });
});

test('wrong codes from many accounts are limited by their address', async (testContext) => {
  testContext.after(() => server.pool.query('DELETE FROM rate_limits'));
  const { code } = await openRoom();
  await (await connectPeer()).sendEvent('room:join', { code: 'AAAAAA' });
  await server.pool.query('UPDATE rate_limits SET points = $1', [LIMITS.wrongCodesPerIp.limit]);
  assert.equal(await (await connectPeer()).getErrorCode('room:join', { code }), 'too_many_codes');
});

test('after too many wrong codes, only rejoining works', async () => {
  const [own, other] = [await openRoom(), await openRoom()];
  const [peer] = own.peers;
  for (let attempt = 0; attempt < LIMITS.wrongCodes.limit; attempt++) {
    assert.equal(await peer.getErrorCode('room:join', { code: 'AAAAAA' }), 'room_not_found');
  }

  assert.equal(await peer.getErrorCode('room:join', { code: other.code }), 'too_many_codes');
  assert.equal(await peer.getErrorCode('room:join', { code: own.code }), undefined);
});
