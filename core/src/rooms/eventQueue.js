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
      const [{ name, payload, onRefused }] = events;
      const { error } = await sendEvent(socket, name, payload);
      // An event that finds the seat released is kept for the next join.
      if (error && (isTransientError(error) || error.code === 'not_in_room')) {
        await new Promise((resolve) => globalThis.setTimeout(resolve, RETRY_DELAY_MS));
        continue;
      }
      events.shift();
      if (error) onRefused(error);
    }
    isFlushing = false;
  }

  function enqueueEvent(name, payload, onRefused) {
    events.push({ name, payload, onRefused });
    flushEvents();
  }

  return { enqueueEvent, flushEvents };
}
