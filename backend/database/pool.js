import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

// DATE columns stay YYYY-MM-DD strings; pg would convert them to midnight in the server's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  const logError = (error) => logger.warn({ err: error }, 'Database connection lost');
  // The pool's listener covers idle clients only; a checked-out client needs its own.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Runs `callback(client)` in a transaction and returns its result. A throw rolls it back. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}

/** Takes the advisory lock `name`, across all processes, until `client`'s transaction ends. */
export async function acquireLock(client, name) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}

const statementNamesByQuery = new Map();

/**
 * Runs `query` as a prepared statement, because planning costs more than running most queries.
 * Each connection keeps its statements, so `query` must hold no request data. `database` is a pool
 * or a transaction's client.
 */
export async function queryRows(database, query, values) {
  if (!statementNamesByQuery.has(query)) {
    statementNamesByQuery.set(query, `statement${statementNamesByQuery.size}`);
  }
  const name = statementNamesByQuery.get(query);
  return (await database.query({ name, text: query, values })).rows;
}

/** Returns the first row of the result, or null. */
export async function queryRow(database, query, values) {
  return (await queryRows(database, query, values))[0] ?? null;
}
