const BATCH_EVENT = 'rooms:relay';
const BATCH_INTERVAL_MS = 25;

/**
 * Returns `relayEvent(channel, name, payload)` for frequent events. It reaches this process's
 * sockets at once and other processes in batches, because each adapter broadcast costs a query.
 */
export function createRelay(io) {
  const batch = [];

  async function publishBatch() {
    const events = batch.splice(0);
    if ((await io.of('/').adapter.serverCount()) === 1) return;
    // As one buffer, the batch is not traversed point by point by the adapter's encoders.
    io.serverSideEmit(BATCH_EVENT, Buffer.from(JSON.stringify(events)));
  }

  io.on(BATCH_EVENT, (bytes) => {
    for (const [channel, name, payload] of JSON.parse(Buffer.from(bytes)))
      io.local.to(channel).emit(name, payload);
  });

  return function relayEvent(channel, name, payload) {
    io.local.to(channel).emit(name, payload);
    if (batch.length === 0) setTimeout(publishBatch, BATCH_INTERVAL_MS).unref();
    batch.push([channel, name, payload]);
  };
}
