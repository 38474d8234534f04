/**
 * Returns a function that calls `deliverMessage` with its JSON arguments in every server process:
 * in this one at once, and in the others in batches, because each adapter broadcast costs queries.
 * `name` identifies the relay between processes.
 */
export function createRelay(io, { name, batchIntervalMs }, deliverMessage) {
  const batch = [];

  async function publishBatch() {
    const messages = batch.splice(0);
    if ((await io.of('/').adapter.serverCount()) === 1) return;
    // As one buffer, the batch is not traversed point by point by the adapter's encoders.
    io.serverSideEmit(name, Buffer.from(JSON.stringify(messages)));
  }

  io.on(name, (bytes) => {
    for (const args of JSON.parse(Buffer.from(bytes))) deliverMessage(...args);
  });

  return function relayMessage(...args) {
    deliverMessage(...args);
    if (batch.length === 0) setTimeout(publishBatch, batchIntervalMs).unref();
    batch.push(args);
  };
}
