import { isTransientError, sendEvent } from './sendEvent.js';

export const RETRY_DELAY_MS = 500;

/**
 * Sends events on `socket` one at a time, and repeats each until it is accepted or refused. The
 * server ignores a repeat, so each takes effect once. Sending pauses while `canSend()` is false.
 */
export function createEventQueue(socket, canSend) {
  const events = [];
  let isFlushing = false;

  async function flushEvents() {
    if (isFlushing) return;
    isFlushing = true;
    while (events.length > 0 && canSend()) {
      const [{ name, payload, settle }] = events;
      const { error } = await sendEvent(socket, name, payload);
      // An event that finds the seat released is kept for the next join.
      if (error && (isTransientError(error) || error.code === 'not_in_room')) {
        await new Promise((resolve) => globalThis.setTimeout(resolve, RETRY_DELAY_MS));
        continue;
      }
      events.shift();
      settle(error);
    }
    isFlushing = false;
  }

  /** Resolves to the error if the server refuses the event, and to undefined if it accepts it. */
  function enqueueEvent(name, payload) {
    return new Promise((settle) => {
      events.push({ name, payload, settle });
      flushEvents();
    });
  }

  return { enqueueEvent, flushEvents };
}
