import { getRoomChannel, getSeat } from './channels.js';
import { SHARED_CANVAS_TYPES } from './strokes.js';

const BATCH_EVENT = 'rooms:liveInk';
const BATCH_INTERVAL_MS = 40;

/**
 * Returns the handler of `stroke:live`. Live ink is not stored. It goes to this process's sockets
 * at once and to other processes in batches, because each adapter broadcast costs a query.
 */
export function createLiveInkHandler({ io }) {
  let batch = [];

  function publishBatch() {
    io.serverSideEmit(BATCH_EVENT, JSON.stringify(batch));
    batch = [];
  }

  io.on(BATCH_EVENT, (batchJson) => {
    for (const { channel, ink } of JSON.parse(batchJson))
      io.local.to(channel).emit('stroke:live', ink);
  });

  return (_context, socket, payload) => {
    const channel = getRoomChannel(getSeat(socket, SHARED_CANVAS_TYPES).roomId);
    const ink = { ...payload, authorId: socket.data.user.id };
    socket.local.to(channel).emit('stroke:live', ink);
    if (batch.length === 0) setTimeout(publishBatch, BATCH_INTERVAL_MS).unref();
    batch.push({ channel, ink });
  };
}
