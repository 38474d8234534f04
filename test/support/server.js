import { CODE_LENGTH } from '@sureline/core/accounts';
import pWaitFor from 'p-wait-for';
import { io as createSocket } from 'socket.io-client';
import { startServer } from '../../backend/server.js';
import { parseSettings } from '../../backend/settings.js';
import { createDevStore } from '../../dev/server/devStore.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { sendRequest } from './api.js';
import { createTestDatabase } from './database.js';
import { createUserHelpers } from './users.js';

export { createStaticWebHandler } from '../../backend/http/webApp.js';
export { createMetroProxyHandler } from '../../dev/server/metroProxy.js';

const MAIL_TIMEOUT_MS = 30_000;

/**
 * Starts the real server on a free loopback port, with its own database, SMTP catcher and dev store.
 *
 * @param {object} [options]
 * @param {Function} [options.webHandler] From createStaticWebHandler or createMetroProxyHandler.
 * @param {string} [options.contentDirectory] Default: the lessons of content/.
 * @param {string} [options.databaseUrl] Another test server's database, to share instead.
 * @param {object} [options.environment] Overrides settings, for example `{SMTP_URL: ''}`.
 * @param {object} [options.logger]
 */
export async function startTestServer(options = {}) {
  const { webHandler = [], contentDirectory, databaseUrl, logger } = options;
  const database = databaseUrl ? null : await createTestDatabase({ hasLibrary: !contentDirectory });
  const mails = [];
  const mailCatcher = await startMailCatcher((mail) => mails.push(mail));
  const devStore = createDevStore();
  const environment = {
    DATABASE_URL: databaseUrl ?? database.url,
    DATABASE_POOL_SIZE: '6',
    CONTENT_DIRECTORY: contentDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...mailCatcher.environment,
    ...options.environment,
  };

  const sockets = [];
  let server;
  async function close() {
    for (const socket of sockets) socket.disconnect();
    await server?.close();
    await Promise.all([mailCatcher.close(), database?.drop()]);
  }

  try {
    server = await startServer({
      settings: parseSettings(environment),
      verifyReceipt: devStore.verifyReceipt,
      webHandler: [devStore.router, webHandler],
      logger,
    });
  } catch (error) {
    await close();
    throw error;
  }

  /** Resolves to a connected socket.io-client socket, which close() disconnects. */
  function connectSocket(token, socketOptions) {
    const socket = createSocket(server.url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      ...socketOptions,
    });
    sockets.push(socket);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }

  /** Waits for a mail to `email` whose subject matches, removes it from `mails` and returns its code. */
  async function waitForCode(email, subjectPattern = /./) {
    const isMatch = ({ to, subject }) => to === email && subjectPattern.test(subject);
    await pWaitFor(() => mails.some(isMatch), { timeout: MAIL_TIMEOUT_MS });
    const [{ text }] = mails.splice(mails.findLastIndex(isMatch), 1);
    return text.match(new RegExp(`\\d{${CODE_LENGTH}}`))[0];
  }

  return {
    ...server,
    ...createUserHelpers(server.pool),
    databaseUrl: environment.DATABASE_URL,
    environment,
    devStore,
    mails,
    waitForCode,
    connectSocket,
    request: (method, path, requestOptions) =>
      sendRequest(server.url + path, { method, ...requestOptions }),
    close,
  };
}
