import { liveInkSchema } from '@sureline/core/rooms';
import { getRoomChannel } from './channels.js';
import { SHARED_CANVAS_TYPES } from './strokes.js';

/** Shorter than LIVE_INK_INTERVAL_MS, so that the ink of a single pen is never held back. */
const THROTTLE_INTERVAL_MS = 90;

/**
 * Returns the handler of `stroke:live`. Live ink is neither stored nor acknowledged. It is dropped
 * if invalid, and while queries wait for a connection, so that strokes go first under load.
 * Socket writes dominate its cost, so the pens of one room share one event per interval.
 */
export function createLiveInkHandler({ pool, relayEvent }) {
  const pendingInksByRoomId = new Map();

  function flushInks(roomId, inks = pendingInksByRoomId.get(roomId)) {
    if (inks.length === 0) {
      pendingInksByRoomId.delete(roomId);
      return;
    }
    relayEvent(getRoomChannel(roomId), 'stroke:live', inks);
    pendingInksByRoomId.set(roomId, []);
    setTimeout(flushInks, THROTTLE_INTERVAL_MS, roomId).unref();
  }

  return function handleLiveInk({ data: { seat, user } }, input) {
    if (!SHARED_CANVAS_TYPES.includes(seat?.type) || pool.waitingCount > pool.idleCount) return;
    const { success, data } = liveInkSchema.safeParse(input);
    if (!success) return;
    const ink = { ...data, authorId: user.id };
    if (pendingInksByRoomId.has(seat.roomId)) pendingInksByRoomId.get(seat.roomId).push(ink);
    else flushInks(seat.roomId, [ink]);
  };
}
