import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { buildStroke, createRoomHelpers } from '../../../test/support/rooms.js';
import { addCommands } from './commands.js';
import { syncSockets } from './presence.js';

const server = await startServerWithCourses();
const { connectPeer, openRoom, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
after(() => server.close());
afterEach(() => server.pool.query('DELETE FROM rooms; DELETE FROM room_reports'));

const createAdult = () => server.createAdult({ displayName: 'Real Name' });
const fetchPublicRooms = ({ token }) => server.request('get', '/rooms/public', { token });

async function openPublicRoom() {
  return openRoom({ type: 'public', sessions: await Promise.all([createAdult(), createAdult()]) });
}

/** Runs an operator command, and resolves to the rows of the table that it printed. */
async function runCommand({ mock }, ...args) {
  mock.method(console, 'log', () => {});
  const printTable = mock.method(console, 'table', () => {});
  const program = new Command();
  addCommands(program, (action) => action.bind(null, { pool: server.pool }));
  await program.parseAsync(args.map(String), { from: 'user' });
  const rows = printTable.mock.calls[0]?.arguments[0] ?? [];
  mock.restoreAll();
  return rows;
}

async function openReportedRoom() {
  const { peers } = await openPublicRoom();
  const stroke = buildStroke();
  await peers[1].sendEvent('stroke:add', { stroke });
  await peers[0].sendEvent('room:report', { userId: peers[1].user.id, reason: 'hateful' });
  return { reported: peers[1], stroke };
}

test('the list shows the prompt and the seats taken', async () => {
  const { room } = await openPublicRoom();
  const [listed] = (await fetchPublicRooms(await createAdult())).body.rooms;
  assert.ok(room.prompt);
  assert.deepEqual(
    [listed.prompt, listed.participants.length, listed.capacity],
    [room.prompt, 2, 4],
  );
});

test('real names appear neither in the room nor in the list', async () => {
  const { room, peers } = await openPublicRoom();
  assert.doesNotMatch(
    JSON.stringify([room, (await fetchPublicRooms(peers[0])).body]),
    /Real Name|@/,
  );
});

test('a guest cannot create, join or quick join a public room', async () => {
  const { code } = await openPublicRoom();
  const guest = await connectPeer();
  for (const name of ['room:create', 'room:join', 'room:quickJoin']) {
    assert.equal(await guest.getErrorCode(name, { type: 'public', code }), 'account_required');
  }
});

test('five simultaneous quick joins fill one room and open a second', async () => {
  const peers = await Promise.all(
    Array.from({ length: 5 }, async () => connectPeer(await createAdult())),
  );
  await Promise.all(peers.map((peer) => peer.sendEvent('room:quickJoin')));
  const { rooms } = (await fetchPublicRooms(peers[0])).body;
  assert.deepEqual(
    rooms.map(({ participants }) => participants.length),
    [1, 4],
  );
});

test('only the host can remove a member', async () => {
  const { peers } = await openPublicRoom();
  assert.equal(
    await peers[1].getErrorCode('room:remove', { userId: peers[0].user.id }),
    'host_only',
  );
});

test('a removed member is told, and cannot return', async () => {
  const { code, peers } = await openPublicRoom();
  await peers[0].sendEvent('room:remove', { userId: peers[1].user.id });
  assert.deepEqual(await peers[1].waitForEvent('room:ended'), { reason: 'removed' });
  assert.equal(await peers[1].getErrorCode('room:join', { code }), 'removed');
});

test('removing a member erases their strokes only', async () => {
  const { peers } = await openPublicRoom();
  for (const peer of [peers[1], peers[0], peers[1]])
    await peer.sendEvent('stroke:add', { stroke: buildStroke() });
  await peers[0].sendEvent('room:remove', { userId: peers[1].user.id });

  const { entries } = await peers[0].sendEvent('room:log', { afterSequence: 0 });

  assert.deepEqual(
    entries.map(({ sequence }) => sequence),
    [1, 2, 3, 4, 5],
  );
  assert.deepEqual(
    entries.flatMap(({ stroke }) => stroke?.authorId ?? []),
    [peers[0].user.id],
  );
});

for (const [leaverIndex, role] of ['blocker', 'blocked user'].entries()) {
  test(`after a block, the ${role} can neither see nor join the other’s room`, async () => {
    const { code, peers } = await openPublicRoom();
    await peers[0].sendEvent('room:block', { userId: peers[1].user.id });
    await peers[leaverIndex].sendEvent('room:leave');

    assert.deepEqual((await fetchPublicRooms(peers[leaverIndex])).body.rooms, []);
    assert.equal(await peers[leaverIndex].getErrorCode('room:join', { code }), 'room_not_found');
  });
}

test('unblocking opens the room again', async () => {
  const { code, peers } = await openPublicRoom();
  await peers[0].sendEvent('room:block', { userId: peers[1].user.id });
  await peers[0].sendEvent('room:leave');
  await server.request('delete', `/rooms/blocks/${peers[1].user.id}`, { token: peers[0].token });
  assert.equal(await peers[0].getErrorCode('room:join', { code }), undefined);
});

test('a report’s snapshot keeps a stroke that is undone afterwards', async (testContext) => {
  const { reported, stroke } = await openReportedRoom();
  await reported.sendEvent('stroke:undo', { strokeId: stroke.id });
  const outputPath = path.join(server.contentDirectory, 'report.svg');

  const [report] = await runCommand(testContext, 'list-reports');
  await runCommand(testContext, 'export-report', report.id, outputPath);

  assert.deepEqual([report.reported, report.reason], [reported.user.email, 'hateful']);
  assert.match(await readFile(outputPath, 'utf8'), /stroke-width="8" opacity="1"/);
});

test('a dismissed report leaves the list', async (testContext) => {
  await openReportedRoom();
  const [report] = await runCommand(testContext, 'list-reports');
  await runCommand(testContext, 'dismiss-report', report.id);
  assert.deepEqual(await runCommand(testContext, 'list-reports'), []);
});

test('a ban ends the session and closes public rooms until it is lifted', async (testContext) => {
  const { reported } = await openReportedRoom();
  await runCommand(testContext, 'ban', reported.user.email);
  await syncSockets(server.context);

  assert.deepEqual(await reported.waitForEvent('room:ended'), { reason: 'banned' });
  assert.equal(await reported.getErrorCode('room:create', { type: 'public' }), 'banned');
  assert.deepEqual(getOutcome(await fetchPublicRooms(reported)), [403, 'banned']);

  await runCommand(testContext, 'unban', reported.user.email);
  assert.equal((await fetchPublicRooms(reported)).status, 200);
});
