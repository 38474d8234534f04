import { liveInkSchema } from '@sureline/core/rooms';
import { getRoomChannel } from './channels.js';
import { createRelay } from './relay.js';
import { SHARED_CANVAS_TYPES } from './strokes.js';

const RELAY_OPTIONS = { name: 'rooms:liveInk', batchIntervalMs: 50 };

/** Shorter than LIVE_INK_INTERVAL_MS, so that the ink of a single pen is never held back. */
const THROTTLE_INTERVAL_MS = 90;
const BUSY_THROTTLE_INTERVAL_MS = 250;
/** The process is busy while more of its rooms than this have a moving pen. */
const BUSY_ROOM_COUNT = 40;

/**
 * Returns the handler of `stroke:live`. Live ink is neither stored nor acknowledged. It is dropped
 * if invalid, and while queries wait for a connection, so that strokes go first under load.
 * Socket writes dominate its cost, so the pens of one room share one event per interval.
 */
export function createLiveInkHandler({ io, pool }) {
  const pendingInksByChannel = new Map();

  function flushInks(channel, inks = pendingInksByChannel.get(channel)) {
    if (inks.length === 0) {
      pendingInksByChannel.delete(channel);
      return;
    }
    io.local.to(channel).emit('stroke:live', inks);
    pendingInksByChannel.set(channel, []);
    const isBusy = pendingInksByChannel.size > BUSY_ROOM_COUNT;
    setTimeout(
      flushInks,
      isBusy ? BUSY_THROTTLE_INTERVAL_MS : THROTTLE_INTERVAL_MS,
      channel,
    ).unref();
  }

  const relayInk = createRelay(io, RELAY_OPTIONS, (channel, ink) => {
    if (pendingInksByChannel.has(channel)) pendingInksByChannel.get(channel).push(ink);
    else if (io.of('/').adapter.rooms.has(channel)) flushInks(channel, [ink]);
  });

  return function handleLiveInk({ data: { seat, user } }, input) {
    if (!SHARED_CANVAS_TYPES.includes(seat?.type) || pool.waitingCount > pool.idleCount) return;
    const { success, data } = liveInkSchema.safeParse(input);
    if (success) relayInk(getRoomChannel(seat.roomId), { ...data, authorId: user.id });
  };
}
