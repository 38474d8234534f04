import { liveInkSchema } from '@sureline/core/rooms';
import { getRoomChannel } from './channels.js';
import { SHARED_CANVAS_TYPES } from './strokes.js';

/**
 * Relays the points of an unfinished stroke. Live ink is neither stored nor acknowledged. It is
 * dropped if invalid, and while queries wait for a connection, so that strokes go first under load.
 */
export function relayLiveInk({ pool, relayEvent }, socket, input) {
  const { seat, user } = socket.data;
  if (!SHARED_CANVAS_TYPES.includes(seat?.type) || pool.waitingCount > pool.idleCount) return;
  const { data: ink } = liveInkSchema.safeParse(input);
  if (ink)
    relayEvent(
      getRoomChannel(seat.roomId),
      'stroke:live',
      { ...ink, authorId: user.id },
      socket.id,
    );
}
