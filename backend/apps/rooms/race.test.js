import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startServerWithCourses } from '../../../test/support/content.js';
import { buildStroke, createRoomHelpers } from '../../../test/support/rooms.js';
import { traceStep } from '../../../test/support/simulatedHand.js';

const server = await startServerWithCourses();
const { connectPeer, openRoom, closeClients } = createRoomHelpers(server);
afterEach(closeClients);
after(() => server.close());

// Repeating the only step of each generated lesson gives it two.
await server.pool.query(
  `UPDATE lessons SET content = jsonb_insert(content, '{steps,0}', content #> '{steps,0}')`,
);

const setStartTime = (code, time) =>
  server.pool.query('UPDATE rooms SET starts_at = now() + $2 WHERE code = $1', [code, time]);

/** Opens a race whose countdown is over. `strokes` trace either of its two steps. */
async function startRace(request) {
  const race = await openRoom({ type: 'race', ...request });
  await setStartTime(race.code, '-1 second');
  return { ...race, strokes: traceStep(race.lesson.steps[0]) };
}

async function finishRace(peer, strokes) {
  await peer.sendEvent('race:step', { index: 0, score: 100, strokes });
  return peer.sendEvent('race:step', { index: 1, score: 100, strokes });
}

test('the second racer starts the countdown for both', async () => {
  const { room, peers } = await openRoom({ type: 'race' });
  const hostState = await peers[0].waitForEvent('room:state', ({ state }) => state === 'live');
  assert.equal(room.round, 1);
  assert.deepEqual(hostState, room);
});

test('a race holds two players', async () => {
  const { code } = await openRoom({ type: 'race' });
  assert.equal(await (await connectPeer()).getErrorCode('room:join', { code }), 'room_full');
});

test('a race has no shared strokes', async () => {
  const { peers } = await startRace();
  assert.equal(
    await peers[0].getErrorCode('stroke:add', { stroke: buildStroke() }),
    'wrong_room_type',
  );
});

test('a step during the countdown is refused', async () => {
  const { code, peers } = await openRoom({ type: 'race' });
  await setStartTime(code, '1 hour');
  assert.equal(
    await peers[0].getErrorCode('race:step', { index: 0, score: 90 }),
    'race_not_started',
  );
});

test('a step of another round is refused', async () => {
  const { peers, strokes } = await startRace();
  assert.equal(
    await peers[0].getErrorCode('race:step', { round: 0, index: 0, strokes }),
    'race_over',
  );
});

test('a step out of order is refused', async () => {
  const { peers, strokes } = await startRace();
  assert.equal(
    await peers[0].getErrorCode('race:step', { index: 1, strokes }),
    'step_out_of_order',
  );
});

test('the opponent sees the server’s score, not the claimed one', async () => {
  const { peers } = await startRace();
  peers[0].socket.emit('race:step', { index: 0, score: 100 });
  const { userId, stepCount, score } = await peers[1].waitForEvent('race:progress');
  assert.deepEqual(
    { userId, stepCount, score },
    { userId: peers[0].user.id, stepCount: 1, score: 0 },
  );
});

test('a repeated step keeps its first score', async () => {
  const { peers, strokes } = await startRace();
  const first = await peers[0].sendEvent('race:step', { index: 0 });
  assert.deepEqual(await peers[0].sendEvent('race:step', { index: 0, strokes }), first);
});

test('the first to draw every step wins, and the second can finish', async () => {
  const { peers, strokes } = await startRace();
  await finishRace(peers[1], strokes);
  const { winnerId, stepCount, averageScore } = await finishRace(peers[0], strokes);
  assert.deepEqual([winnerId, stepCount], [peers[1].user.id, 2]);
  assert.ok(averageScore >= 80);
});

const SCRIBBLE_POINTS = Array.from({ length: 60 }, (_value, index) => ({
  x: 50 + index * 15,
  y: (index % 2) * 1000,
  t: index * 50,
}));
const UNDRAWN_STEPS = {
  'an empty canvas': [],
  'a dab on the guide': [{ points: [{ x: 500, y: 500, t: 0 }] }],
  'a scribble over the whole canvas': [{ points: SCRIBBLE_POINTS }],
};

for (const [description, undrawnStrokes] of Object.entries(UNDRAWN_STEPS)) {
  test(`finishing first with ${description} leaves the win to the opponent`, async () => {
    const { peers, strokes } = await startRace();
    assert.equal((await finishRace(peers[0], undrawnStrokes)).winnerId, null);
    assert.equal((await finishRace(peers[1], strokes)).winnerId, peers[1].user.id);
  });
}

test('a rematch starts once both have asked', async () => {
  const { code, peers, strokes } = await startRace();
  const rooms = [];
  for (const peer of peers) {
    await finishRace(peer, strokes);
    await peer.sendEvent('race:rematch', { round: 1 });
    rooms.push((await peer.sendEvent('room:join', { code })).room);
  }

  assert.deepEqual(
    rooms.map(({ round, winnerId }) => [round, winnerId]),
    [
      [1, peers[0].user.id],
      [2, null],
    ],
  );
  assert.deepEqual(
    rooms[1].members.map(({ progress }) => progress.stepCount),
    [0, 0],
  );
});

test('a racer who rejoins keeps their progress', async () => {
  const { code, peers, strokes } = await startRace();
  await peers[1].sendEvent('race:step', { index: 0, strokes });
  await peers[1].sendEvent('room:leave');
  const { room } = await peers[1].sendEvent('room:join', { code });
  assert.deepEqual([room.round, room.members[1].progress.stepCount], [1, 1]);
});

test('a free host cannot race a locked lesson', async () => {
  const host = await connectPeer();
  assert.equal(
    await host.getErrorCode('room:create', { type: 'race', lessonId: 'kids-2' }),
    'premium_required',
  );
});

test('the host’s access covers the opponent', async () => {
  const host = await server.createGuest();
  await server.grantPremium(host.user.id);
  const { lesson } = await startRace({ lessonId: 'kids-2', sessions: [host, undefined] });
  assert.equal(lesson.id, 'kids-2');
});
