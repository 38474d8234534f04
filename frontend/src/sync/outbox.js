import { focusManager, onlineManager } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { createId } from '../platform/createId';
import { getSession, useSessionStore } from '../stores/sessionStore';
import { createRecordStore, restoreRecordStores } from './recordStore';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** An item is `{ id, userId, type, payload, createdAt, refusalMessage? }`. */
const outbox = createRecordStore('outbox/', (item) => item.id);

const sendersByType = new Map();
let lastFlush = Promise.resolve();
let isFlushQueued = false;
let retryTimer = null;
let retryDelayMs = MIN_RETRY_DELAY_MS;

function findItem(itemId) {
  return outbox.getRecords().find(({ id }) => id === itemId);
}

function filterItems(items, userId, type) {
  return items.filter((item) => item.userId === userId && (!type || item.type === type));
}

/**
 * Declares an item type and returns `enqueue(userId, payload)`, which resolves once the item is
 * on the device and rejects when storage is full. `send(userId, payload)` must be idempotent.
 */
export function defineOutboxType(type, send) {
  sendersByType.set(type, send);
  return async function enqueue(userId, payload) {
    await outbox.saveRecord({ id: createId(), userId, type, payload, createdAt: Date.now() });
    flushOutbox();
  };
}

export function getOutboxItems(userId, type) {
  return filterItems(outbox.getRecords(), userId, type);
}

/** The active user's unsent items, oldest first, optionally of one `type`. */
export function useOutboxItems(type) {
  const userId = useSessionStore((state) => state.activeUserId);
  return outbox.useStore(useShallow(({ records }) => filterItems(records, userId, type)));
}

export const removeOutboxItem = outbox.removeRecord;

export async function reassignOutboxItems(userId, targetUserId) {
  for (const { refusalMessage, ...item } of getOutboxItems(userId)) {
    await outbox.saveRecord({ ...item, userId: targetUserId });
  }
}

export async function retryOutboxItem({ refusalMessage, ...item }) {
  await outbox.saveRecord(item);
  flushOutbox();
}

/** Rejects when a later retry may succeed. An item without a session waits for its user's sign-in. */
async function sendItem(itemId) {
  const item = findItem(itemId);
  if (!item || item.refusalMessage || !getSession(item.userId) || !onlineManager.isOnline()) return;
  try {
    await sendersByType.get(item.type)(item.userId, item.payload);
    await removeOutboxItem(item);
  } catch (error) {
    // A refusal is obsolete if the item was removed or reassigned during the request.
    const isUnchanged = findItem(itemId)?.userId === item.userId;
    if (!error.isRefusal || error.status === 401 || !isUnchanged) throw error;
    await outbox.saveRecord({ ...item, refusalMessage: error.message });
  }
}

async function sendItems() {
  clearTimeout(retryTimer);
  let needsRetry = false;
  for (const { id } of outbox.getRecords()) {
    try {
      await sendItem(id);
    } catch {
      needsRetry = true;
    }
  }
  if (needsRetry) retryTimer = setTimeout(flushOutbox, retryDelayMs);
  retryDelayMs = needsRetry ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
}

/** Tries every item of every stored session once. Flushes never overlap, and at most one waits. */
export function flushOutbox() {
  if (!isFlushQueued) {
    isFlushQueued = true;
    lastFlush = lastFlush.then(() => {
      isFlushQueued = false;
      return sendItems();
    });
  }
  return lastFlush;
}

/** Loads the stored items and sends them. A refused item gets one more try at each start. */
export async function restoreOutbox() {
  await restoreRecordStores();
  const refusedItems = outbox.getRecords().filter((item) => item.refusalMessage);
  await Promise.allSettled(refusedItems.map(retryOutboxItem));
  flushOutbox();
}

/** Flushes on reconnect, on return to the foreground and on sign-in. Returns the unsubscribe function. */
export function watchOutboxTriggers() {
  const unsubscribeOnline = onlineManager.subscribe(flushOutbox);
  const unsubscribeFocus = focusManager.subscribe(flushOutbox);
  const unsubscribeSession = useSessionStore.subscribe((state, previousState) => {
    if (state.activeUserId !== previousState.activeUserId) flushOutbox();
  });
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    unsubscribeSession();
    clearTimeout(retryTimer);
  };
}
