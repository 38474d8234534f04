import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import pWaitFor from 'p-wait-for';
import { z } from 'zod';
import { withAdminClient } from '../../dev/server/databases.js';
import { startServerWithCourses } from '../../test/support/content.js';
import { handleEvent } from './events.js';
import { getUserRoom } from './socketServer.js';

const options = { courses: [], environment: { LOG_LEVEL: 'silent' } };
const server = await startServerWithCourses(options);
const otherServer = await startServerWithCourses({ ...options, databaseUrl: server.databaseUrl });
after(async () => {
  await otherServer.close();
  await server.close();
});

async function assertBroadcastArrives(socket, userId) {
  const received = once(socket, 'test:notice');
  otherServer.io.to(getUserRoom(userId)).emit('test:notice', 'hello');
  assert.deepEqual(await received, ['hello']);
}

describe('handshake', () => {
  test('a missing, unknown or malformed token is refused', async () => {
    for (const token of [undefined, 'unknown', { length: 1 }]) {
      await assert.rejects(server.connectSocket(token), { message: 'unauthorized' });
    }
  });

  test('the token may travel in the Authorization header', async () => {
    const { token } = await server.createGuest();
    const socket = await server.connectSocket(undefined, {
      extraHeaders: { Authorization: `Bearer ${token}` },
    });
    assert.equal(socket.connected, true);
  });

  test('the announced heartbeat expires within 10 s', async () => {
    const { body } = await server.request('get', '/socket.io/?EIO=4&transport=polling');
    const { pingInterval, pingTimeout } = JSON.parse(body.subarray(1));
    assert.ok(pingInterval + pingTimeout < 10_000);
  });
});

describe('revocation', { concurrency: true }, () => {
  test('signing out on another server disconnects that token’s socket only', async () => {
    const guest = await server.createGuest();
    const otherSocket = await server.connectSocket((await server.createGuest()).token);
    const disconnected = once(await server.connectSocket(guest.token), 'disconnect');
    await otherServer.request('post', '/auth/signout', guest);
    assert.equal((await disconnected)[0], 'io server disconnect');
    assert.equal(otherSocket.connected, true);
  });

  test('deleting an adult disconnects their child', async () => {
    const adult = await server.createAdult();
    const child = await server.createChild(adult.user.id);
    const disconnected = once(await server.connectSocket(child.token), 'disconnect');
    await server.request('delete', '/me', adult);
    assert.equal((await disconnected)[0], 'io server disconnect');
  });
});

describe('handleEvent', () => {
  server.io.on('connection', (socket) => {
    handleEvent(server.context, socket, {
      name: 'test:parse',
      schema: z.object({ json: z.string() }),
      handler: ({ payload }) => JSON.parse(payload.json),
    });
  });

  async function emitAs({ token }, ...args) {
    return (await server.connectSocket(token)).emitWithAck('test:parse', ...args);
  }

  test('acknowledges with the handler’s result', async () => {
    assert.deepEqual(await emitAs(await server.createGuest(), { json: '{"a":1}' }), { a: 1 });
  });

  test('reports an invalid or missing payload', async () => {
    for (const args of [[], [null], [{ json: 1 }]]) {
      assert.equal((await emitAs(await server.createGuest(), ...args)).error.code, 'invalid_input');
    }
  });

  test('reports a handler’s exception as server_error', async () => {
    assert.equal(
      (await emitAs(await server.createGuest(), { json: '{' })).error.code,
      'server_error',
    );
  });

  test('refuses a child by default', async () => {
    const child = await server.createChild((await server.createAdult()).user.id);
    assert.equal((await emitAs(child, { json: '{}' })).error.code, 'adults_only');
  });
});

test('after every database connection is cut, clients reconnect and broadcasts resume', async () => {
  const { token, user } = await server.createGuest();
  const socket = await server.connectSocket(token, { reconnectionDelay: 10 });
  await assertBroadcastArrives(socket, user.id);
  const checkedOutClient = await server.pool.connect();
  const reconnected = once(socket, 'connect');

  await withAdminClient((client) =>
    client.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      checkedOutClient.database,
    ]),
  );
  await reconnected;
  checkedOutClient.release();

  await assertBroadcastArrives(socket, user.id);
  // Only the new LISTEN connection stays checked out.
  await pWaitFor(() => server.pool.totalCount - server.pool.idleCount === 1, { timeout: 30_000 });
});
