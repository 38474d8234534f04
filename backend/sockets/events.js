import pLimit from 'p-limit';
import { convertToApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { assertAccess } from '../http/routes.js';
import { parseInput } from '../http/validation.js';

const queuesBySocket = new WeakMap();

/** A socket's events take effect in the order sent, even if it does not wait for each. */
function runInOrder(socket, task) {
  if (!queuesBySocket.has(socket)) queuesBySocket.set(socket, pLimit(1));
  return queuesBySocket.get(socket)(task);
}

/**
 * Handles a client event on `socket`, with the access levels and errors of HTTP routes. The
 * acknowledgement, if the client asked for one, is the handler's result or `{error}`.
 *
 * @param {object} event
 * @param {string} event.name
 * @param {string} [event.access]
 * @param {import('zod').ZodType} [event.schema]
 * @param {import('rate-limiter-flexible').RateLimiterMemory} [event.rateLimiter] Keyed by user id.
 * @param {Function} event.handler Receives `{user, payload}`.
 * @param {Function} [event.onError] Receives the ApiError of a failed event.
 */
export function handleEvent({ logger, runTask }, socket, event) {
  const { name, access, schema, rateLimiter, handler, onError } = event;
  socket.on(name, (...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    runTask(name, async () => {
      try {
        const { user } = socket.data;
        if (rateLimiter) await consumeRateLimit(rateLimiter, user.id);
        assertAccess(user, access);
        const payload = schema && parseInput(schema, args[0] ?? {});
        const result = await runInOrder(socket, () => handler({ user, payload }));
        acknowledge?.(result ?? {});
      } catch (error) {
        const apiError = convertToApiError(error, logger);
        onError?.(apiError);
        acknowledge?.(apiError.toJSON());
      }
    });
  });
}

/** Runs `handler` when `socket` disconnects, after its pending events. */
export function handleDisconnect({ runTask }, socket, handler) {
  socket.on('disconnect', () => runTask('disconnect', () => runInOrder(socket, handler)));
}
