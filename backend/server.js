// Compiles the schemas of the later imports, which validate every point of every stroke.
import 'zod/compile';
import { once } from 'node:events';
import http from 'node:http';
import { isIPv6 } from 'node:net';
import { createHttpTerminator } from 'http-terminator';
import { syncLibrary } from './apps/courses/syncLibrary.js';
import { domains } from './apps/index.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createApp } from './http/app.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import {
  TOKEN_CHECK_INTERVAL_MS,
  createSocketServer,
  disconnectRevokedSockets,
} from './sockets/socketServer.js';
import { createTaskRunner } from './tasks.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 s idle timeout of common reverse proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * Migrates the database, imports changed lessons and starts listening.
 *
 * @param {object} options
 * @param {object} options.settings The result of parseSettings.
 * @param {Function} [options.verifyReceipt] Resolves a store receipt to
 *   `{purchaseId, plan, expiresAt}`, or to null if the store rejects it.
 * @param {Function} [options.webHandler] Express middleware for requests that match no API route.
 */
export async function startServer({
  settings,
  verifyReceipt,
  webHandler,
  logger = createLogger(settings),
}) {
  const pool = createPool(settings, logger);
  try {
    await prepareDatabase({ settings, pool, logger });
  } catch (error) {
    await pool.end();
    throw error;
  }

  const io = await createSocketServer({ settings, pool, logger });
  const { runTask, scheduleTask, stopTasks } = createTaskRunner(logger);
  const mailer = createMailer(settings);
  const context = { settings, logger, pool, io, mailer, verifyReceipt, domains, runTask };

  const routes = domains.flatMap((domain) => domain.createRoutes?.(context) ?? []);
  const server = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ context, routes, webHandler }),
  );
  const terminator = createHttpTerminator({
    server,
    gracefulTerminationTimeout: SHUTDOWN_TIMEOUT_MS,
  });
  io.attach(server);
  for (const domain of domains) domain.attachSockets?.(context);

  scheduleTask('disconnectRevokedSockets', TOKEN_CHECK_INTERVAL_MS, () =>
    disconnectRevokedSockets(context),
  );
  for (const job of domains.flatMap((domain) => domain.jobs ?? [])) {
    scheduleTask(job.name, job.intervalMs, () => job.run(context));
  }

  async function shutDownServer() {
    io.engine.close();
    if (server.listening) await terminator.terminate();
    await stopTasks();
    await io.close();
    await pool.end();
  }
  let shutdownPromise;
  const close = () => (shutdownPromise ??= shutDownServer());

  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return { url: formatServerUrl(server.address()), pool, io, context, routes, close };
}

async function prepareDatabase({ settings, pool, logger }) {
  await migrateDatabase({ pool, logger });
  logger.info('Importing new and changed lessons');
  const { problems, ...counts } = await syncLibrary(pool, settings.contentDirectory);
  if (problems.length > 0) {
    logger.warn({ problems }, 'Some courses failed to import, and keep their stored version');
  }
  logger.info(counts, 'Lesson library is ready');
}

function formatServerUrl({ address, port }) {
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
