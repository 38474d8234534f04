import {
  RECONNECT_TIMEOUT_MS,
  addStrokeSchema,
  liveInkSchema,
  raceStepSchema,
} from '@sureline/core/rooms';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Share, View } from 'react-native';
import {
  advanceTime,
  drawGesture,
  layOutCanvas,
  pressButton,
} from '../../../../test/native/gestures';
import { createUser, startMemoryApi } from '../../../../test/native/memoryApi';
import { startMemoryRooms } from '../../../../test/native/memoryRooms';
import { renderRoutes } from '../../../../test/native/renderRoutes';
import { createLesson } from '../../../../test/native/sampleLibrary';
import { tracePath } from '../../../../test/support/simulatedHand';
import { roomRoutes } from '../../navigation/routes/roomRoutes';
import { listDraftRoomCodes } from '../../sync/canvasDrafts';
import { recoverCanvasDrafts } from '../../sync/canvasRecovery';

jest.mock('socket.io-client', () => require('../../../../test/native/memoryRooms'));
jest.useFakeTimers();

const ROUTES = [...roomRoutes, { name: 'Main', component: View }];
const GUIDE_PATH = 'M100 500L900 500';
const POINTS = tracePath(GUIDE_PATH, { speed: 2000, sampleRate: 30 });

async function renderRoom(session, server) {
  await renderRoutes(ROUTES, { session, name: 'Room', params: { code: server.room.code } });
  await layOutCanvas();
}

async function openRoom({ user = createUser(), lesson } = {}) {
  const { session, routes, requests } = startMemoryApi({ user });
  const server = startMemoryRooms({ user, lesson });
  routes['GET /rooms'] = () => ({ rooms: [] });
  await renderRoom(session, server);
  return { server, session, routes, requests };
}

/** Waits until one artwork is uploaded for each of `strokeCounts`. */
function expectUploads(requests, strokeCounts) {
  return waitFor(() => {
    const uploads = requests.filter(({ route }) => route === 'POST /artworks');
    expect(uploads.map(({ body }) => JSON.parse(body.get('drawing')).strokes.length)).toEqual(
      strokeCounts,
    );
  });
}

async function drawWhileDisconnected(server, durationMs) {
  await act(async () => server.setReachable(false));
  await drawGesture(POINTS);
  await advanceTime(durationMs);
}

test('a gesture is sent as live ink and then as a stroke', async () => {
  const { server } = await openRoom();
  await drawGesture(POINTS);
  const { stroke } = addStrokeSchema.parse(server.listEvents('stroke:add')[0]);
  expect(liveInkSchema.parse(server.listEvents('stroke:live')[0]).id).toBe(stroke.id);
});

test('Invite opens the share sheet with the code and the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openRoom();
  await pressButton('Invite');
  expect(share.mock.calls[0][0].message).toMatch(/CDF 234.*\/app\/join\/CDF234$/);
});

test('a stroke drawn while reconnecting is sent once', async () => {
  const { server } = await openRoom();
  await drawWhileDisconnected(server, RECONNECT_TIMEOUT_MS - 2000);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await act(async () => server.setReachable(true));
  await advanceTime(5000);

  expect(server.listEvents('stroke:add')).toHaveLength(1);
  expect(screen.queryByText('Session ended')).toBeNull();
});

test('after the reconnect timeout the session ends, and the picture can be saved', async () => {
  const { server, requests } = await openRoom();
  await drawWhileDisconnected(server, RECONNECT_TIMEOUT_MS);
  expect(screen.getByText('Session ended')).toBeOnTheScreen();

  await pressButton('Save');

  await expectUploads(requests, [1]);
});

test('Rejoin sends what an ended session had buffered', async () => {
  const { server } = await openRoom();
  await drawWhileDisconnected(server, RECONNECT_TIMEOUT_MS);
  await act(async () => server.setReachable(true));
  expect(server.listEvents('stroke:add')).toHaveLength(0);

  await pressButton('Rejoin');

  await waitFor(() => expect(server.listEvents('stroke:add')).toHaveLength(1));
});

test('a child sees no invitation, code or number', async () => {
  await openRoom({ user: createUser({ kind: 'child' }) });
  expect(screen.queryByText(/Invite|CDF|\d/)).toBeNull();
});

test('a child’s picture is saved when the room ends', async () => {
  const { server, requests } = await openRoom({ user: createUser({ kind: 'child' }) });
  await drawGesture(POINTS);
  await act(async () => server.broadcastEvent('room:ended', { reason: 'closed' }));
  await expectUploads(requests, [1]);
});

test('a child who rejoins and draws nothing does not save the picture again', async () => {
  const { server, session, requests } = await openRoom({ user: createUser({ kind: 'child' }) });
  await drawGesture(POINTS);
  screen.unmount();
  await expectUploads(requests, [1]);

  await renderRoom(session, server);
  await screen.findByLabelText('Drawing canvas, 1 stroke');
  screen.unmount();
  await advanceTime(5000);

  await expectUploads(requests, [1]);
});

describe('after the app is killed', () => {
  /** Unmounting saves nothing for an adult, so it leaves the same files as a killed app. */
  async function killApp() {
    await advanceTime(0);
    screen.unmount();
  }

  test('the picture of a closed room is saved once', async () => {
    const { session, requests } = await openRoom();
    await drawGesture(POINTS);
    await killApp();

    await Promise.all([recoverCanvasDrafts(session.user.id), recoverCanvasDrafts(session.user.id)]);
    await recoverCanvasDrafts(session.user.id);

    await expectUploads(requests, [1]);
  });

  test('the picture is not saved until its room closes', async () => {
    const { server, session, routes } = await openRoom();
    await drawGesture(POINTS);
    await killApp();

    routes['GET /rooms'] = () => ({ rooms: [server.room] });
    expect(await recoverCanvasDrafts(session.user.id)).toBe(0);
    routes['GET /rooms'] = () => ({ rooms: [] });
    expect(await recoverCanvasDrafts(session.user.id)).toBe(1);
  });

  test('a saved picture leaves no draft', async () => {
    const { session, requests } = await openRoom();
    await drawGesture(POINTS);
    await pressButton('Save');
    await expectUploads(requests, [1]);
    await killApp();
    expect(await listDraftRoomCodes(session.user.id)).toEqual([]);
  });

  test('a rejoin sends the strokes that never reached the server', async () => {
    const { server, session } = await openRoom();
    await drawGesture(POINTS);
    await drawWhileDisconnected(server, 1000);
    await killApp();
    server.setReachable(true);

    await renderRoom(session, server);

    await screen.findByLabelText('Drawing canvas, 2 strokes');
    expect(server.listEvents('stroke:add')).toHaveLength(2);
  });
});

test('a child’s picture is on the device while they draw', async () => {
  const { server, session } = await openRoom({ user: createUser({ kind: 'child' }) });
  await drawGesture(POINTS);
  await advanceTime(0);
  expect(await listDraftRoomCodes(session.user.id)).toEqual([server.room.code]);
});

test('the picture on screen is not recovered', async () => {
  const { session } = await openRoom();
  await drawGesture(POINTS);
  await advanceTime(0);
  expect(await recoverCanvasDrafts(session.user.id)).toBe(0);
});

test('a picture left without saving is not recovered', async () => {
  const { session } = await openRoom();
  await drawGesture(POINTS);
  await pressButton('Close');
  await pressButton('Leave without saving');
  await advanceTime(0);
  expect(await listDraftRoomCodes(session.user.id)).toEqual([]);
});

test('a race step is sent with its strokes', async () => {
  const { server } = await openRoom({ lesson: createLesson([{ guidePaths: [GUIDE_PATH] }]) });
  await drawGesture(POINTS);
  await pressButton('Next');
  await screen.findByText('Rematch');
  expect(raceStepSchema.parse(server.listEvents('race:step')[0]).strokes).toHaveLength(1);
});

test('a racer whose session ended can finish and keep the picture', async () => {
  const { server, requests } = await openRoom({
    lesson: createLesson([{ guidePaths: [GUIDE_PATH] }]),
  });
  await drawWhileDisconnected(server, RECONNECT_TIMEOUT_MS);
  await pressButton('Next');
  await expectUploads(requests, [1]);
});
