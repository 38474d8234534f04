/** Real pen, touch and mouse input for the drawing canvas, through the Chrome DevTools Protocol. */
import { CANVAS_SIZE } from '@sureline/core/drawing';
import { tracePath } from './simulatedHand.js';

const DEFAULT_GAP_MS = 400;
const DEFAULT_PRESSURE = 0.8;
const DEFAULT_INTERVAL_MS = 16;
/** Equals PALM_TIMEOUT_MS of the canvas. Timers of equal delay fire in order. */
const PALM_TIMEOUT_MS = 300;
const MOUSE_EVENT_TYPES = { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' };
const TOUCH_EVENT_TYPES = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' };

const devicesByPage = new WeakMap();

async function getDevice(page) {
  if (!devicesByPage.has(page)) {
    const session = await page.context().newCDPSession(page);
    devicesByPage.set(page, { session, time: Date.now(), touches: new Map() });
  }
  return devicesByPage.get(page);
}

/** The canvas, once it is ready for input. With `strokeCount`, once it holds that many strokes. */
export function getCanvas(page, strokeCount = '\\d+') {
  return page.getByRole('img', { name: new RegExp(`^Drawing canvas, ${strokeCount} stroke`) });
}

export function waitForStrokeCount(page, strokeCount) {
  return getCanvas(page, strokeCount).waitFor();
}

export function waitForFrames(page, frameCount = 2) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

function sendEvent({ session, touches }, { pointerType, phase, id = 0, x, y, p, timestamp }) {
  const force = p ?? DEFAULT_PRESSURE;
  if (pointerType === 'touch') {
    const touch = { id, x, y, force };
    touches.set(id, touch);
    const touchPoints = phase === 'up' ? [touch] : [...touches.values()];
    if (phase === 'up') touches.delete(id);
    return session.send('Input.dispatchTouchEvent', {
      type: TOUCH_EVENT_TYPES[phase],
      touchPoints,
      timestamp,
    });
  }
  return session.send('Input.dispatchMouseEvent', {
    type: MOUSE_EVENT_TYPES[phase],
    button: 'left',
    buttons: phase === 'up' ? 0 : 1,
    clickCount: phase === 'move' ? 0 : 1,
    force: phase === 'up' ? 0 : force,
    pointerType,
    x,
    y,
    timestamp,
  });
}

/**
 * Converts `points` (`{x, y, t?, p?}` in canvas units) to one pointer's down, move and up events.
 * `pointerType` is 'pen', 'touch' or 'mouse'; `id` tells simultaneous touches apart.
 */
export function createStrokeEvents(points, { pointerType = 'pen', id = 0 } = {}) {
  const events = points.map((point, index) => ({
    t: index * DEFAULT_INTERVAL_MS,
    ...point,
    phase: index === 0 ? 'down' : 'move',
    pointerType,
    id,
  }));
  return [...events, { ...events.at(-1), phase: 'up' }];
}

/**
 * Sends `events` in order without waiting between them. Each carries its own timestamp, starting
 * `gapMs` after the page's previous event, so scores do not depend on the machine's load.
 * With `isSequential`, each event waits until the page has handled the previous one.
 */
export async function sendPointerEvents(
  page,
  events,
  { gapMs = DEFAULT_GAP_MS, isSequential = false } = {},
) {
  const device = await getDevice(page);
  const bounds = await getCanvas(page).boundingBox();
  const timeOffset = device.time + gapMs - events[0].t;
  device.time = timeOffset + events.at(-1).t;

  let requests = [];
  for (const [index, event] of events.entries()) {
    // Chromium queues touch and mouse events separately, and keeps the order only within a queue.
    if (isSequential || event.pointerType !== events[index - 1]?.pointerType) {
      await Promise.all(requests);
      requests = [];
    }
    const x = bounds.x + (event.x * bounds.width) / CANVAS_SIZE;
    const y = bounds.y + (event.y * bounds.height) / CANVAS_SIZE;
    requests.push(sendEvent(device, { ...event, x, y, timestamp: (timeOffset + event.t) / 1000 }));
  }
  await Promise.all(requests);
}

/** Draws `points` as one stroke, and resolves once the canvas has reported it. */
export async function drawStroke(page, points, { pointerType = 'pen', gapMs } = {}) {
  await sendPointerEvents(page, createStrokeEvents(points, { pointerType }), { gapMs });
  const delayMs = pointerType === 'touch' ? PALM_TIMEOUT_MS : 0;
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), delayMs);
}

/** Draws along the SVG `pathData` with a simulated hand. Takes the options of tracePath too. */
export function drawPath(page, pathData, { pointerType, gapMs, ...handOptions } = {}) {
  const points = tracePath(pathData, { speed: 900, sampleRate: 50, ...handOptions });
  return drawStroke(page, points, { pointerType, gapMs });
}
