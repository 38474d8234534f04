import { EventEmitter, once } from 'node:events';
import { Server } from 'socket.io';
import { findSession, listValidTokenIds, parseBearerToken } from '../apps/accounts/tokens.js';
import { createUnauthorizedError } from '../http/errors.js';
import { createClusterAdapter } from './adapter.js';

const MAX_MESSAGE_BYTES = 1_000_000;
export const TOKEN_CHECK_INTERVAL_MS = 1000;

// Both ends detect a silent connection loss within PING_INTERVAL_MS + PING_TIMEOUT_MS.
const PING_INTERVAL_MS = 3000;
const PING_TIMEOUT_MS = 6000;
const UNHANDLED_UPGRADE_TIMEOUT_MS = 30_000;

/** Returns the Socket.IO room that holds every socket of `userId`. */
export function getUserRoom(userId) {
  return `user:${userId}`;
}

/** Returns an unattached Socket.IO server once its adapter receives other processes' events. */
export async function createSocketServer({ settings, pool, logger }) {
  const listener = new EventEmitter();
  const io = new Server({
    adapter: createClusterAdapter({ pool, logger, onListening: () => listener.emit('listening') }),
    cors: { origin: settings.corsOrigins },
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    destroyUpgradeTimeout: UNHANDLED_UPGRADE_TIMEOUT_MS,
  });
  io.use(createHandshakeCheck({ pool, logger }));
  io.on('connection', (socket) => socket.join(getUserRoom(socket.data.user.id)));

  await once(listener, 'listening');
  // Broadcasts sent while LISTEN was down are lost. Closing the transports makes the clients
  // reconnect and fetch the current state.
  listener.on('listening', () => io.sockets.sockets.forEach((socket) => socket.conn.close()));
  return io;
}

function createHandshakeCheck({ pool, logger }) {
  return async (socket, next) => {
    const { auth, headers } = socket.handshake;
    let session;
    try {
      session = await findSession(pool, auth.token ?? parseBearerToken(headers.authorization));
    } catch (error) {
      // A client retries after a closed transport, but not after a middleware error.
      logger.warn({ err: error }, 'Socket handshake failed');
      socket.conn.close();
      return;
    }
    if (!session) {
      next(Object.assign(new Error('unauthorized'), { data: createUnauthorizedError().toJSON() }));
      return;
    }
    socket.data.user = session.user;
    socket.data.tokenId = session.tokenId;
    next();
  };
}

/**
 * Disconnects this process's sockets whose token is no longer valid. Polling covers every cause
 * alike: sign-out, expiry, a cascading delete and an operator command in another process.
 */
export async function disconnectRevokedSockets({ io, pool }) {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const tokenIds = sockets.map((socket) => socket.data.tokenId);
  const validTokenIds = new Set(await listValidTokenIds(pool, tokenIds));
  for (const socket of sockets) {
    if (!validTokenIds.has(socket.data.tokenId)) socket.disconnect(true);
  }
}
