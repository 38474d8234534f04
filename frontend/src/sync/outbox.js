import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createId } from '../platform/createId';
import { getSession, useSessionStore } from '../stores/sessionStore';

const KEY_PREFIX = 'outbox/';
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * An item is `{ id, userId, type, payload, createdAt }` under its own storage key, so two browser
 * tabs never overwrite each other's items. `refusalMessage` is held in memory only: a refused item
 * is sent once more at the next start.
 */
const useOutboxStore = create(() => ({ items: [] }));

const sendersByType = new Map();
let lastFlush = Promise.resolve();
let isFlushQueued = false;
let retryTimer = null;
let retryDelayMs = MIN_RETRY_DELAY_MS;

function updateItems(update) {
  useOutboxStore.setState(({ items }) => ({ items: update(items) }));
}

function updateItem(itemId, fields) {
  updateItems((items) => items.map((item) => (item.id === itemId ? { ...item, ...fields } : item)));
}

function filterItems(items, userId, type) {
  return items.filter((item) => item.userId === userId && (!type || item.type === type));
}

function writeItem({ refusalMessage, ...item }) {
  return AsyncStorage.setItem(KEY_PREFIX + item.id, JSON.stringify(item));
}

/**
 * Declares an item type and returns `enqueue(userId, payload)`, which resolves once the item is
 * on the device and rejects when storage is full. `send(userId, payload)` must be idempotent.
 */
export function defineOutboxType(type, send) {
  sendersByType.set(type, send);
  return async function enqueue(userId, payload) {
    const item = { id: createId(), userId, type, payload, createdAt: Date.now() };
    await writeItem(item);
    updateItems((items) => [...items, item]);
    flushOutbox();
  };
}

export function getOutboxItems(userId, type) {
  return filterItems(useOutboxStore.getState().items, userId, type);
}

/** The active user's unsent items, oldest first, optionally of one `type`. */
export function useOutboxItems(type) {
  const userId = useSessionStore((state) => state.activeUserId);
  return useOutboxStore(useShallow((state) => filterItems(state.items, userId, type)));
}

export async function removeOutboxItem(itemId) {
  await AsyncStorage.removeItem(KEY_PREFIX + itemId);
  updateItems((items) => items.filter((item) => item.id !== itemId));
}

export async function reassignOutboxItems(userId, targetUserId) {
  for (const item of getOutboxItems(userId)) {
    await writeItem({ ...item, userId: targetUserId });
    updateItem(item.id, { userId: targetUserId, refusalMessage: undefined });
  }
}

export function retryOutboxItem(itemId) {
  updateItem(itemId, { refusalMessage: undefined });
  return flushOutbox();
}

/** Resolves to true when the item failed in a way that a later retry may fix. */
async function sendItem(itemId) {
  const item = useOutboxStore.getState().items.find(({ id }) => id === itemId);
  if (!item || item.refusalMessage || !getSession(item.userId) || !onlineManager.isOnline()) {
    return false;
  }
  try {
    await sendersByType.get(item.type)(item.userId, item.payload);
    await removeOutboxItem(item.id);
    return false;
  } catch (error) {
    // After a 401 the item waits for its user to sign in again.
    if (error.status === 401 || !error.isRefusal) return true;
    updateItem(item.id, { refusalMessage: error.message });
    return false;
  }
}

async function sendItems() {
  clearTimeout(retryTimer);
  let needsRetry = false;
  for (const { id } of useOutboxStore.getState().items) {
    if (await sendItem(id)) needsRetry = true;
  }
  if (needsRetry) retryTimer = setTimeout(flushOutbox, retryDelayMs);
  retryDelayMs = needsRetry ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
}

/** Tries every item of every signed-in user once. Flushes never overlap, and at most one waits. */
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

export async function restoreOutbox() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const items = (await AsyncStorage.multiGet(keys)).map(([, itemJson]) => JSON.parse(itemJson));
  updateItems(() => items.sort((first, second) => first.createdAt - second.createdAt));
  flushOutbox();
}

/** Flushes whenever the connection returns or a user signs in. Returns the unsubscribe function. */
export function watchOutboxTriggers() {
  const unsubscribeOnline = onlineManager.subscribe(flushOutbox);
  const unsubscribeSession = useSessionStore.subscribe((state, previousState) => {
    if (state.activeUserId !== previousState.activeUserId) flushOutbox();
  });
  return () => {
    unsubscribeOnline();
    unsubscribeSession();
    clearTimeout(retryTimer);
  };
}
