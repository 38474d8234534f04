import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { MAX_STROKE_POINTS } from '@sureline/core/drawing';
import { appendStroke } from '../../backend/apps/rooms/strokeWriter.js';
import { startServerWithCourses } from '../support/content.js';
import { buildStroke, createRoomHelpers, waitUntil } from '../support/rooms.js';
import { startTcpProxy } from '../support/tcpProxy.js';

const server = await startServerWithCourses();
const proxy = await startTcpProxy(server.url);
const { openRoom, connectRoomClient, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
after(async () => {
  proxy.close();
  await server.close();
});

/** `first` connects through the proxy, and `second` directly. */
async function connectClients() {
  const { room, code, peers } = await openRoom();
  const first = await connectRoomClient(peers[0], code, proxy.url);
  const second = await connectRoomClient(peers[1], code);
  return { room, first, second };
}

function addStrokes(client, strokeCount, fields) {
  const strokes = Array.from({ length: strokeCount }, () => buildStroke(fields));
  for (const stroke of strokes) client.addStroke(stroke);
  return strokes;
}

async function assertPictures(clients, sequence, expectedStrokes) {
  for (const client of clients) {
    await waitUntil(() => client.getState().log.sequence >= sequence);
    assert.deepEqual(
      client.listStrokeIds(),
      expectedStrokes.map(({ id }) => id),
    );
  }
}

test('after a silent drop, both hold all five strokes once each and in the same order', async () => {
  const { first, second } = await connectClients();

  proxy.cutNetwork();
  const bufferedStrokes = addStrokes(first, 3);
  const onlineStrokes = addStrokes(second, 2);
  await waitUntil(
    () => first.getState().status === 'reconnecting' && second.listStrokeIds().length === 2,
  );
  proxy.restoreNetwork();

  await assertPictures([first, second], 5, [...onlineStrokes, ...bufferedStrokes]);
});

test('2 MB of unsent strokes arrive over a single reconnection', async () => {
  const { first, second } = await connectClients();
  let connectionCount = 0;
  first.socket.on('connect', () => connectionCount++);

  first.socket.io.engine.close();
  const strokes = addStrokes(first, 12, { pointCount: MAX_STROKE_POINTS });

  assert.ok(JSON.stringify(strokes).length > 2 * 1024 * 1024);
  await assertPictures([first, second], strokes.length, strokes);
  assert.equal(connectionCount, 1);
});

test('an undo leaves the other person’s later stroke everywhere', async () => {
  const { first, second } = await connectClients();
  const [undone, kept] = [buildStroke(), buildStroke()];

  await first.addStroke(undone);
  await second.addStroke(kept);
  await first.undoStroke(undone.id);

  await assertPictures([first, second], 3, [kept]);
});

test('a stroke that was stored but never broadcast still reaches everyone', async () => {
  const { room, first, second } = await connectClients();
  const stroke = buildStroke();
  await appendStroke(server.pool, {
    roomId: room.id,
    authorId: room.hostId,
    socketId: first.socket.id,
    stroke,
  });
  await assertPictures([first, second], 1, [stroke]);
});
