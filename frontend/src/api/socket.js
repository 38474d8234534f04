import { isTransientError, sendEvent } from '@sureline/core/rooms';
import { io } from 'socket.io-client';
import { getServices } from '../config/services';
import { getActiveUserId, getSession, removeSession } from '../stores/sessionStore';
import { ApiError } from './client';

const RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 3000;

/**
 * Opens a socket as `userId`. It reconnects until the caller calls `socket.disconnect()`.
 * Missed events are not replayed, so subscribe and fetch state on every 'connect'.
 */
export function openSocket(userId = getActiveUserId()) {
  let token;
  const socket = io(getServices().serverUrl, {
    auth(sendCredentials) {
      token = getSession(userId)?.token;
      sendCredentials({ token });
    },
    // HTTP long-polling would need sticky sessions in front of several server processes.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

  // The server disconnects a revoked token. The next handshake sends its replacement, if any.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    const currentToken = getSession(userId)?.token;
    if (error.message !== 'unauthorized' || !currentToken) return;
    if (token === currentToken) removeSession(userId);
    else socket.connect();
  });
  return socket;
}

/** Resolves to the acknowledgement of the event `name`, or rejects with an ApiError. */
export async function emitRequest(socket, name, payload) {
  const response = await sendEvent(socket, name, payload);
  const { error } = response;
  if (error) throw new ApiError({ ...error, status: isTransientError(error) ? 503 : 400 });
  return response;
}
