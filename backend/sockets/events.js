import { convertToApiError } from '../http/errors.js';
import { assertAccess } from '../http/routes.js';
import { parseInput } from '../http/validation.js';

/**
 * Handles the client event `name` on `socket`, with the access levels and errors of HTTP routes.
 * `handler({user, payload})` receives the payload parsed by the zod `schema`. The acknowledgement,
 * if the client asked for one, is the handler's result or `{error: {code, message}}`.
 */
export function handleEvent({ logger, runTask }, socket, { name, access, schema, handler }) {
  socket.on(name, (...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    runTask(name, async () => {
      try {
        const { user } = socket.data;
        assertAccess(user, access);
        const payload = schema && parseInput(schema, args[0] ?? {});
        const result = await handler({ user, payload });
        acknowledge?.(result ?? {});
      } catch (error) {
        const apiError = convertToApiError(error, logger);
        acknowledge?.(apiError.toJSON());
      }
    });
  });
}
