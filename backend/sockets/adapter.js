import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * Creates the PostgreSQL adapter. `onListening` is called each time its LISTEN connection is
 * established: once at start-up, and again after every connection loss.
 */
export function createClusterAdapter({ pool, logger, onListening }) {
  async function connectListener() {
    const client = await pool.connect();
    // The adapter replaces a dead connection without releasing it, which would exhaust the pool.
    client.once('end', () => client.release(true));
    client.once('drain', onListening);
    return client;
  }
  return createAdapter(
    { connect: connectListener, query: (text, values) => pool.query(text, values) },
    { errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter query failed') },
  );
}
