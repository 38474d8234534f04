import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import {
  MAX_DRAWING_POINTS,
  MAX_DRAWING_STROKES,
  MAX_STROKE_POINTS,
  strokeSchema,
} from '@sureline/core/drawing';
import { MAX_LOG_ENTRIES } from '@sureline/core/rooms';
import { startServerWithCourses } from '../../../test/support/content.js';
import { waitForBlockedQuery } from '../../../test/support/database.js';
import {
  buildStroke,
  createRoomHelpers,
  deliverLiveInk,
  waitUntil,
} from '../../../test/support/rooms.js';
import { runTransaction } from '../../database/pool.js';
import { EVENT_RATES } from './limits.js';
import { readLogPage } from './logQueries.js';
import { findRoom, lockRoom } from './queries.js';

const server = await startServerWithCourses();
const { connectPeer, openRoom, connectRoomClient, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
after(() => server.close());

const readStoredRoom = ({ id }) =>
  Promise.all([findRoom(server.pool, id), readLogPage(server.pool, id, 0)]);

async function addStroke(peer, fields) {
  const stroke = buildStroke(fields);
  await peer.sendEvent('stroke:add', { stroke });
  return stroke.id;
}

async function listLateJoinerStrokeIds(code) {
  const lateJoiner = await connectPeer();
  await lateJoiner.sendEvent('room:join', { code });
  return lateJoiner.listEvents('stroke:added').map(({ stroke }) => stroke.id);
}

test('a stroke reaches the others with the author and colour of its seat', async () => {
  const { room, peers } = await openRoom();
  const sent = buildStroke({ authorId: peers[1].user.id });
  peers[0].socket.emit('stroke:add', { stroke: sent });

  const { stroke } = await peers[1].waitForEvent('stroke:added');

  assert.deepEqual(strokeSchema.parse(stroke), {
    ...sent,
    kind: 'ink',
    hasPressure: false,
    authorId: peers[0].user.id,
    color: room.members[0].color,
  });
});

test('a repeated stroke is stored once', async () => {
  const { code, peers } = await openRoom();
  const stroke = buildStroke();
  assert.deepEqual(await peers[0].sendEvent('stroke:add', { stroke }), { sequence: 1 });
  assert.deepEqual(await peers[0].sendEvent('stroke:add', { stroke }), { sequence: 1 });
  assert.deepEqual(await listLateJoinerStrokeIds(code), [stroke.id]);
});

test('a repeat does not restore an undone stroke', async () => {
  const { code, peers } = await openRoom();
  const strokeId = await addStroke(peers[0]);
  await peers[0].sendEvent('stroke:undo', { strokeId });
  await addStroke(peers[0], { id: strokeId });
  assert.deepEqual(await listLateJoinerStrokeIds(code), []);
});

test('events sent without waiting take effect in order', async () => {
  const { peers } = await openRoom();
  const stroke = buildStroke({ pointCount: MAX_STROKE_POINTS });
  peers[0].socket.emit('stroke:add', { stroke }).emit('stroke:undo', { strokeId: stroke.id });
  assert.deepEqual(await peers[1].waitForEvent('stroke:removed'), {
    sequence: 2,
    strokeId: stroke.id,
  });
});

test('a member can neither undo nor overwrite another member’s stroke', async () => {
  const { peers } = await openRoom();
  const id = await addStroke(peers[1]);
  assert.equal(await peers[0].getErrorCode('stroke:undo', { strokeId: id }), 'not_your_stroke');
  assert.equal(
    await peers[0].getErrorCode('stroke:add', { stroke: buildStroke({ id }) }),
    'not_your_stroke',
  );
});

test('a late joiner gets a picture that spans several log pages', async () => {
  const { code, peers } = await openRoom();
  const expectedIds = [];
  for (const peer of [...peers, ...peers])
    expectedIds.push(await addStroke(peer, { pointCount: 3000 }));
  assert.deepEqual(await listLateJoinerStrokeIds(code), expectedIds);
});

test('a deleted account leaves the room with its strokes', async () => {
  const { code, peers } = await openRoom();
  const expectedStrokeId = await addStroke(peers[0]);
  await addStroke(peers[1]);
  const client = await connectRoomClient(peers[0], code);
  await waitUntil(() => client.listStrokeIds().length === 2);

  await server.request('delete', '/me', { token: peers[1].token });

  await waitUntil(() => client.getState().room.members.length === 1);
  await waitUntil(() => client.listStrokeIds().length === 1);
  assert.deepEqual(client.listStrokeIds(), [expectedStrokeId]);
});

test('simultaneous strokes in several rooms are numbered without gaps in each', async () => {
  const rooms = await Promise.all(
    [1, 2, 3].map(() => openRoom({ sessions: Array.from({ length: 4 }) })),
  );
  const addStrokes = ({ peers }) =>
    Promise.all(peers.map((peer) => peer.sendEvent('stroke:add', { stroke: buildStroke() })));

  for (const responses of await Promise.all(rooms.map(addStrokes))) {
    assert.deepEqual(responses.map(({ sequence }) => sequence).sort(), [1, 2, 3, 4]);
  }
});

test('a locked room delays only its own strokes', async () => {
  const [lockedRoom, otherRoom] = [await openRoom(), await openRoom()];
  const sendStroke = ({ peers }) => peers[0].sendEvent('stroke:add', { stroke: buildStroke() });
  let delayedResponse;

  await runTransaction(server.pool, async (client) => {
    await lockRoom(client, lockedRoom.room.id);
    delayedResponse = sendStroke(lockedRoom);
    await waitForBlockedQuery(client);
    assert.deepEqual(await sendStroke(otherRoom), { sequence: 1 });
  });

  assert.deepEqual(await delayedResponse, { sequence: 1 });
});

test('room:save marks the picture for the other members', async () => {
  const { room, peers } = await openRoom();
  await addStroke(peers[0]);
  await peers[0].sendEvent('room:save');
  const { members } = await peers[1].waitForEvent(
    'room:state',
    ({ version }) => version > room.version,
  );
  assert.deepEqual(
    members.map(({ saveSequence }) => saveSequence),
    [0, 1],
  );
});

for (const [column, limit] of Object.entries({
  stroke_count: MAX_DRAWING_STROKES,
  point_count: MAX_DRAWING_POINTS,
  sequence: MAX_LOG_ENTRIES,
})) {
  test(`a room whose ${column} is at its limit refuses a stroke`, async () => {
    const { room, peers } = await openRoom();
    await server.pool.query(`UPDATE rooms SET ${column} = $2 WHERE id = $1`, [room.id, limit]);
    assert.equal(
      await peers[0].getErrorCode('stroke:add', { stroke: buildStroke() }),
      'canvas_full',
    );
  });
}

test('events beyond the rate limit are refused for that user only', async () => {
  const { peers } = await openRoom();
  const requests = Array.from({ length: EVENT_RATES.control.points + 1 }, () =>
    peers[0].getErrorCode('room:refresh'),
  );
  assert.equal((await Promise.all(requests)).at(-1), 'rate_limited');
  assert.equal(await peers[1].getErrorCode('room:refresh'), undefined);
});

test('live ink is relayed only if it is valid and from a seated member', async () => {
  const { peers } = await openRoom({ sessions: Array.from({ length: 3 }) });
  const [viewer, member, formerMember] = peers;
  await formerMember.sendEvent('room:leave');
  formerMember.socket.emit('stroke:live', buildStroke());
  await formerMember.sendEvent('room:refresh');

  for (const ink of [null, buildStroke({ pointCount: 201 })])
    member.socket.emit('stroke:live', ink);

  await deliverLiveInk(member, viewer, buildStroke({ id: 'valid' }));

  assert.equal(viewer.listEvents('stroke:live').flat()[0].id, 'valid');
});

test('malformed events are refused and change nothing', async () => {
  const { room, peers } = await openRoom();
  await addStroke(peers[0]);
  const expected = await readStoredRoom(room);
  const eventNames = [
    'room:join',
    'room:log',
    'room:remove',
    'room:block',
    'room:report',
    'stroke:add',
    'stroke:undo',
    'race:step',
    'race:rematch',
  ];
  const strokeDefects = [
    { points: [] },
    { points: [{ x: NaN, y: 1, t: 0 }] },
    { points: [{ x: 1e9, y: 1, t: 0 }] },
    { pointCount: MAX_STROKE_POINTS + 1 },
    { width: 41 },
    { id: '\u0000' },
    { kind: 'fill' },
    { kind: 'erase' },
  ];
  const events = [
    ...eventNames.flatMap((name) =>
      [null, 'text', [[]], Buffer.from('x')].map((payload) => [name, payload]),
    ),
    ...strokeDefects.map((defect) => ['stroke:add', { stroke: buildStroke(defect) }]),
    ['room:create', { type: 'constructor' }],
    ['room:log', { afterSequence: 2 ** 40 }],
    ['race:step', { index: 0, strokes: [null, {}] }],
  ];

  for (const [name, payload] of events) {
    assert.deepEqual([name, await peers[0].getErrorCode(name, payload)], [name, 'invalid_input']);
  }

  assert.deepEqual(await readStoredRoom(room), expected);
});

test('events from a stranger or a former member are refused and change nothing', async () => {
  const { code, room, peers } = await openRoom();
  const strokeId = await addStroke(peers[1]);
  await peers[1].sendEvent('room:leave');
  const expected = await readStoredRoom(room);
  const payload = {
    stroke: buildStroke(),
    strokeId,
    code,
    roomId: room.id,
    userId: peers[0].user.id,
    afterSequence: 0,
    index: 0,
    round: 1,
    reason: 'other',
  };
  const eventNames = [
    'stroke:add',
    'stroke:undo',
    'room:log',
    'room:refresh',
    'room:save',
    'room:remove',
    'room:block',
    'room:report',
    'race:step',
    'race:rematch',
  ];

  for (const nonMember of [await connectPeer(), peers[1]]) {
    for (const name of eventNames) {
      assert.deepEqual([name, await nonMember.getErrorCode(name, payload)], [name, 'not_in_room']);
    }
  }

  assert.deepEqual(await readStoredRoom(room), expected);
});
