import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { getOutcome } from '../../../test/support/api.js';
import { buildLessonReport, createTestClass } from '../../../test/support/classroom.js';
import { startTestServer } from '../../../test/support/server.js';
import { deleteExpiredTiles, saveTile, syncTilePresence } from './board.js';

const server = await startTestServer();
after(() => server.close());

const reportLesson = (socket, fields) =>
  socket.emitWithAck('board:report', { activity: 'lesson', lesson: buildLessonReport(fields) });

/** Runs `action` and resolves to the payload of the next `eventName` on `socket`. */
async function captureEvent(socket, eventName, action) {
  const [[payload]] = await Promise.all([once(socket, eventName), action()]);
  return payload;
}

async function createConnectedClass(options) {
  const schoolClass = await createTestClass(server, options);
  return { ...schoolClass, pupilSocket: await schoolClass.connectPupil(schoolClass.pupils[0]) };
}

test('a report reaches a board on another server', async (context) => {
  const { pupils, pupilSocket, watchBoard } = await createConnectedClass();
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  context.after(() => otherServer.close());
  const { socket } = await watchBoard(otherServer);

  const tile = await captureEvent(socket, 'board:tile', () => reportLesson(pupilSocket));

  assert.deepEqual(
    [tile.pupilId, tile.isOnline, tile.lesson],
    [pupils[0].id, true, buildLessonReport()],
  );
});

test('a tile keeps its picture when the pupil goes home', async () => {
  const { pupilSocket, watchBoard } = await createConnectedClass();
  await reportLesson(pupilSocket);
  await pupilSocket.emitWithAck('board:report', { activity: 'home' });
  const [tile] = (await watchBoard()).tiles;
  assert.deepEqual([tile.activity, tile.lesson], ['home', buildLessonReport()]);
});

test('a disconnect marks the tile as offline', async () => {
  const { pupilSocket, watchBoard } = await createConnectedClass();
  const { socket } = await watchBoard();
  const tile = await captureEvent(socket, 'board:tile', () => pupilSocket.disconnect());
  assert.equal(tile.isOnline, false);
});

test('an old tile is deleted', async () => {
  const { pupils, watchBoard } = await createConnectedClass();
  await server.pool.query(
    `UPDATE board_tiles SET reported_at = now() - interval '1 day' WHERE pupil_id = $1`,
    [pupils[0].id],
  );
  await deleteExpiredTiles(server.context);
  assert.deepEqual((await watchBoard()).tiles, []);
});

test('a report with malformed path data is refused', async () => {
  const { pupilSocket } = await createConnectedClass();
  const { error } = await reportLesson(pupilSocket, {
    shapes: [{ path: 'M1 1L', stroke: '#000000' }],
  });
  assert.equal(error.code, 'invalid_input');
});

test('another teacher cannot watch the board', async () => {
  const { id: classId } = await createTestClass(server);
  const socket = await server.connectSocket((await server.createAdult()).token);
  assert.equal((await socket.emitWithAck('board:watch', { classId })).error.code, 'not_found');
});

test('a pupil cannot watch the board', async () => {
  const { id: classId, pupilSocket } = await createConnectedClass();
  assert.equal(
    (await pupilSocket.emitWithAck('board:watch', { classId })).error.code,
    'adults_only',
  );
});

test('a child without a class cannot report', async () => {
  const child = await server.createChild((await server.createAdult()).user.id);
  assert.equal(
    (await reportLesson(await server.connectSocket(child.token))).error.code,
    'not_found',
  );
});

test('a connected pupil receives the start and the end of "Pens down"', async () => {
  const { pupilSocket, request } = await createConnectedClass();
  for (const arePensDown of [true, false]) {
    const { pensDownMs } = await captureEvent(pupilSocket, 'class:pensDown', () =>
      request('patch', '', { arePensDown }),
    );
    assert.equal(pensDownMs > 0, arePensDown);
  }
});

test('"Pens down" applies on joining, to that class only', async () => {
  const { teacher, pupilSocket, request } = await createConnectedClass();
  const otherClass = await createConnectedClass({ teacher });
  await request('patch', '', { arePensDown: true });
  assert.ok((await pupilSocket.emitWithAck('class:join')).pensDownMs > 0);
  assert.equal((await otherClass.pupilSocket.emitWithAck('class:join')).pensDownMs, 0);
});

test('groups hold each connected pupil once, and no absent pupil', async () => {
  const { pupils, connectPupil, request } = await createTestClass(server, {
    pupilNames: [...'ABCDEF'],
  });
  await Promise.all(pupils.slice(0, 5).map(connectPupil));

  const { groups } = (await request('post', '/groups', {})).body;

  assert.deepEqual(
    groups.map(({ members }) => members.length),
    [3, 2],
  );
  assert.deepEqual(groups.flatMap(({ members }) => members.map(({ name }) => name)).sort(), [
    ...'ABCDE',
  ]);
});

/** Starts groups for `earlyCount` pupils, connects `lateCount` more and returns the group sizes. */
async function connectLatePupils({ earlyCount, lateCount, isGroupInUse = true }) {
  const { pupils, connectPupil, request } = await createTestClass(server, {
    pupilNames: [...'ABCDEF'].slice(0, earlyCount + lateCount),
  });
  const [socket] = await Promise.all(pupils.slice(0, earlyCount).map(connectPupil));
  const invitation = await captureEvent(socket, 'room:invited', () =>
    request('post', '/groups', {}),
  );
  if (isGroupInUse) await socket.emitWithAck('room:join', invitation);
  await Promise.all(pupils.slice(earlyCount).map(connectPupil));
  return (await request('get', '')).body.groups.map(({ members }) => members.length);
}

test('a late pupil is invited to the smallest group', async () => {
  assert.deepEqual(await connectLatePupils({ earlyCount: 5, lateCount: 1 }), [3, 3]);
});

test('simultaneous late pupils share one new group when the others are full', async () => {
  assert.deepEqual(await connectLatePupils({ earlyCount: 4, lateCount: 2 }), [4, 2]);
});

test('a late pupil is not invited to groups in which nobody is drawing', async () => {
  const options = { earlyCount: 2, lateCount: 1, isGroupInUse: false };
  assert.deepEqual(await connectLatePupils(options), [2]);
});

test('a free class can join new groups repeatedly', async () => {
  const { pupils, pupilSocket, connectPupil, request } = await createConnectedClass();
  await connectPupil(pupils[1]);
  for (let round = 0; round < 2; round++) {
    const invitation = await captureEvent(pupilSocket, 'room:invited', () =>
      request('post', '/groups', {}),
    );
    assert.equal((await pupilSocket.emitWithAck('room:join', invitation)).error, undefined);
  }
  assert.equal((await server.pool.query('SELECT 1 FROM multiplayer_usage')).rowCount, 0);
});

test('a pupil of another class cannot join a group, even with its code', async () => {
  const { teacher, pupils, connectPupil, request } = await createConnectedClass();
  await connectPupil(pupils[1]);
  const [{ code }] = (await request('post', '/groups', {})).body.groups;
  const { pupilSocket } = await createConnectedClass({ teacher });
  assert.equal((await pupilSocket.emitWithAck('room:join', { code })).error.code, 'room_not_found');
});

test('groups need two connected pupils', async () => {
  const { request } = await createConnectedClass();
  assert.deepEqual(getOutcome(await request('post', '/groups', {})), [409, 'too_few_pupils']);
});

test('simultaneous requests for groups leave one set of rooms', async () => {
  const { pupils, connectPupil, request } = await createConnectedClass();
  await connectPupil(pupils[1]);
  await Promise.all([request('post', '/groups', {}), request('post', '/groups', {})]);
  assert.equal((await request('get', '')).body.groups.length, 1);
});

test('only a tile whose socket no process holds goes offline', async () => {
  const { pupils, watchBoard } = await createConnectedClass();
  await saveTile(server.pool, {
    pupilId: pupils[1].id,
    socketId: 'dead-process',
    activity: 'home',
  });
  await server.pool.query(`UPDATE board_tiles SET seen_at = now() - interval '1 minute'`);

  await syncTilePresence(server.context);

  const onlineTiles = (await watchBoard()).tiles.filter(({ isOnline }) => isOnline);
  assert.deepEqual(
    onlineTiles.map(({ pupilId }) => pupilId),
    [pupils[0].id],
  );
});
