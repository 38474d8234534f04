const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const UNREACHABLE_RESPONSE = { error: { code: 'unreachable' } };
const TRANSIENT_ERROR_CODES = ['unreachable', 'server_error', 'rate_limited', 'race_not_started'];

/**
 * Emits on a socket.io-client `socket` and resolves to the acknowledgement, or to `{error}`.
 * It never buffers, because Socket.IO would deliver a buffered event before the next join.
 */
export async function sendEvent(socket, name, payload) {
  if (!socket.connected) return UNREACHABLE_RESPONSE;
  return socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => UNREACHABLE_RESPONSE);
}

/** Returns whether repeating the event that failed with `error` can succeed. */
export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.includes(error.code);
}
