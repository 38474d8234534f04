import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startServerWithCourses } from '../support/content.js';
import { buildStroke, createRoomHelpers, deliverLiveInk, waitUntil } from '../support/rooms.js';
import { spawnServer } from '../support/spawnServer.js';
import { startTcpProxy } from '../support/tcpProxy.js';

const APPLICATION_NAME = 'second-process';
const STROKES_PER_CLIENT = 20;

const server = await startServerWithCourses();
const secondProcess = await spawnServer({ ...server.environment, PGAPPNAME: APPLICATION_NAME });
const loadBalancer = await startTcpProxy(secondProcess.url);
const { connectPeer, openRoom, connectRoomClient, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
after(async () => {
  loadBalancer.close();
  await secondProcess.stop();
  await server.close();
});

/** Alternates between the two processes. */
const getServerUrl = (index) => [server.url, loadBalancer.url][index % 2];

function connectPeers(peerCount, session) {
  return Promise.all(
    Array.from({ length: peerCount }, (_value, index) => connectPeer(session, getServerUrl(index))),
  );
}

/** Four clients draw, `injectFault` runs midway, and all must end with every stroke in one order. */
async function assertDrawingSurvives(injectFault) {
  const { code, peers } = await openRoom({ sessions: Array.from({ length: 4 }) });
  const clients = await Promise.all(
    peers.map((peer, index) => connectRoomClient(peer, code, getServerUrl(index))),
  );
  // The adapter sends large strokes through a table, so that small ones overtake them.
  const strokeLists = clients.map(() =>
    Array.from({ length: STROKES_PER_CLIENT }, (_value, index) =>
      buildStroke({ pointCount: index % 2 ? 3 : 400 }),
    ),
  );

  await Promise.all(
    clients.map(async (client, clientIndex) => {
      for (const [strokeIndex, stroke] of strokeLists[clientIndex].entries()) {
        const isFaultDue = clientIndex === 1 && strokeIndex === 5;
        await Promise.all([client.addStroke(stroke), isFaultDue && injectFault()]);
      }
    }),
  );

  await waitUntil(() =>
    clients.every((client) => client.listStrokeIds().length >= strokeLists.flat().length),
  );
  for (const [clientIndex, client] of clients.entries()) {
    const ownIds = strokeLists[clientIndex].map(({ id }) => id);
    assert.deepEqual(client.getState().log.strokes, clients[0].getState().log.strokes);
    assert.deepEqual(
      client.listStrokeIds().filter((id) => ownIds.includes(id)),
      ownIds,
    );
  }
}

test('twenty simultaneous joins fill exactly four seats', async () => {
  const {
    code,
    peers: [host],
  } = await openRoom({ sessions: [undefined] });
  const peers = await connectPeers(20);

  const errorCodes = await Promise.all(
    peers.map((peer) => peer.getErrorCode('room:join', { code })),
  );

  assert.deepEqual(errorCodes.filter(Boolean), Array(17).fill('room_full'));
  assert.equal((await host.sendEvent('room:join', { code })).room.participantIds.length, 4);
});

test('two simultaneous creates by a free user make one room', async () => {
  const guest = await server.createGuest();
  const peers = await connectPeers(2, guest);
  const countRooms = async () => (await server.pool.query('SELECT 1 FROM rooms')).rowCount;
  const expectedCount = (await countRooms()) + 1;

  const errorCodes = await Promise.all(
    peers.map((peer) => peer.getErrorCode('room:create', { type: 'canvas' })),
  );

  assert.deepEqual(errorCodes.filter(Boolean), ['session_limit']);
  assert.equal(await countRooms(), expectedCount);
});

test('live ink crosses between processes', async () => {
  const [host, guest] = await connectPeers(2);
  const { room } = await host.sendEvent('room:create', { type: 'canvas' });
  await guest.sendEvent('room:join', { code: room.code });
  const ink = { id: 'live', width: 8, hasPressure: false, points: [{ x: 1, y: 2 }] };

  await deliverLiveInk(host, guest, ink);

  assert.deepEqual(guest.listEvents('stroke:live').flat()[0], { ...ink, authorId: host.user.id });
});

test('cutting a process’s database connections mid-drawing loses no stroke', () =>
  assertDrawingSurvives(async () => {
    const { rowCount } = await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [APPLICATION_NAME],
    );
    assert.ok(rowCount > 0);
  }));

test('killing a process mid-drawing loses no stroke', () =>
  assertDrawingSurvives(async () => {
    await secondProcess.stop('SIGKILL');
    loadBalancer.targetUrl = server.url;
  }));
