import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRaceSteps } from '@sureline/core/rooms';
import { loadRaceLesson } from '../../backend/apps/rooms/raceLessons.js';
import { countServerRecords } from '../support/accountJourneys.js';
import { assertAccessible, getButton, setUpBrowserApp, waitForText } from '../support/browser.js';
import { playSteps } from '../support/lesson.js';
import {
  createStrokeEvents,
  drawPath,
  getCanvas,
  sendPointerEvents,
  waitForStrokeCount,
} from '../support/pointer.js';
import { buildStroke, createRoomHelpers, waitUntil } from '../support/rooms.js';

const HUB_PATH = '/app/multiplayer';
const QUICK_HAND = { speed: 1500, sampleRate: 40 };

const app = setUpBrowserApp();

/** Opens a room whose members are bare sockets. */
function openPeerRoom(testContext, options) {
  const { openRoom, closeClients } = createRoomHelpers(app.server);
  testContext.after(closeClients);
  return openRoom(options);
}

async function openHub(pageOptions) {
  const session = await app.server.createGuest();
  return { session, page: await app.openPage({ session, path: HUB_PATH, ...pageOptions }) };
}

async function joinWithCode(page, code) {
  await getButton(page, 'Join with code').click();
  await page.getByLabel('Room code').fill(code.toLowerCase());
  await getButton(page, 'Join').click();
}

const readRoomCode = (page) => page.getByTestId('room-code').innerText();

function waitForRecord({ session }, kind) {
  return waitUntil(async () => (await countServerRecords(app.server, session))[kind] === 1);
}

test('two devices share a canvas', async () => {
  const [host, friend] = await Promise.all([
    openHub({ permissions: ['clipboard-read', 'clipboard-write'] }),
    openHub(),
  ]);
  await waitForText(host.page, 'Create a canvas and invite a friend');
  await getButton(host.page, 'Create shared canvas').click();
  await getButton(host.page, 'Invite').click();
  await waitForText(host.page, 'Invite copied');
  await joinWithCode(friend.page, await host.page.evaluate(() => navigator.clipboard.readText()));
  await getCanvas(friend.page).waitFor();
  assert.equal(await getButton(friend.page, 'Lasso fill').count(), 0);
  await assertAccessible(friend.page);

  const events = createStrokeEvents([200, 400, 600].map((x) => ({ x, y: 500 })));
  await sendPointerEvents(host.page, events.slice(0, -1));
  const penLabel = getCanvas(friend.page).getByText(/^\w+ \w+$/);
  await penLabel.waitFor();
  await sendPointerEvents(host.page, events.slice(-1));
  await waitForStrokeCount(friend.page, 1);
  await drawPath(friend.page, 'M200 800L800 800', { pointerType: 'touch', ...QUICK_HAND });
  await waitForStrokeCount(host.page, 2);

  await getButton(host.page, 'Undo').click();
  await waitForStrokeCount(friend.page, 1);
  assert.equal(await getButton(host.page, 'Undo').isDisabled(), true);
  assert.equal(await getButton(friend.page, 'Undo').isDisabled(), false);

  await getButton(host.page, 'Save').click();
  for (const device of [host, friend]) await waitForRecord(device, 'artworks');
});

test('a fifth person sees "Room full"', async (testContext) => {
  const { code } = await openPeerRoom(testContext, { sessions: Array.from({ length: 4 }) });
  const { page } = await openHub();
  await joinWithCode(page, code);
  await waitForText(page, 'Room full');
});

test('a free user’s second session of the day opens the Paywall', async () => {
  const { page } = await openHub();
  await getButton(page, 'Create shared canvas').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Create shared canvas').click();
  await waitForText(page, 'Sureline Premium');
});

test('the hub says when the device is offline', async () => {
  const { page } = await openHub();
  await waitForText(page, 'Your sessions');
  await page.context().setOffline(true);
  await waitForText(page, "You're offline");
});

test('an invite link survives sign-in and shows the whole picture', async (testContext) => {
  const { code, peers } = await openPeerRoom(testContext);
  for (const peer of peers) await peer.sendEvent('stroke:add', { stroke: buildStroke() });
  const page = await app.openPage({ path: `/app/join/${code}` });

  await getButton(page, /^Me/).click();
  await page.getByRole('radio', { name: "I'm new" }).click();
  await getButton(page, 'Start drawing').click();

  await waitForStrokeCount(page, 2);
});

test('blocking someone in a public room hides their strokes', async (testContext) => {
  const { room, peers } = await openPeerRoom(testContext, {
    type: 'public',
    sessions: [await app.server.createAdult()],
  });
  await peers[0].sendEvent('stroke:add', { stroke: buildStroke() });
  const page = await app.openPage({
    session: await app.server.createAdult(),
    path: '/app/public-rooms',
  });
  await getButton(page, `Join: ${room.prompt}`).click();
  await waitForStrokeCount(page, 1);

  await getButton(page, 'People and safety').click();
  await getButton(page, room.members[0].name).click();
  await getButton(page, /^Block/).click();

  await waitForStrokeCount(page, 0);
});

test('two devices race a whole lesson and start a rematch', async () => {
  const [host, friend] = await Promise.all([openHub(), openHub()]);
  const lesson = await loadRaceLesson(app.server.pool, 'rainbow-and-cloud');
  const steps = getRaceSteps(lesson);
  await getButton(host.page, 'Race a lesson').click();
  await getButton(host.page, lesson.title).click();
  await Promise.all([
    waitForText(host.page, 'Get ready!'),
    joinWithCode(friend.page, await readRoomCode(host.page)),
  ]);

  await playSteps(friend.page, steps.slice(0, 1), QUICK_HAND);
  await waitForText(host.page, `Step 2 of ${steps.length}`);
  assert.equal(await getButton(host.page, 'Lasso fill').count(), 0);
  await playSteps(friend.page, steps.slice(1), QUICK_HAND);
  await waitForText(friend.page, 'You won!');
  await playSteps(host.page, steps, QUICK_HAND);
  await waitForText(host.page, /^\w+ \w+ won$/);

  const results = await host.page.getByTestId('racer-result').allInnerTexts();
  assert.equal(results.filter((text) => /\d{2,3}\s+Average score/.test(text)).length, 2);
  for (const kind of ['artworks', 'attempts']) await waitForRecord(host, kind);

  await Promise.all([
    waitForText(host.page, 'Get ready!'),
    ...[host, friend].map(({ page }) => getButton(page, 'Rematch').click()),
  ]);
});
