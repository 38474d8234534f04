import { hashKey, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { deleteFile, readJsonFile, writeJsonFile } from '../platform/fileStore';
import { getSession, useSessionStore } from '../stores/sessionStore';

const KEY_PREFIX = 'query';
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

const cachesByUserId = new Map();

function getFileName(storageKey) {
  return storageKey.replace(
    /[^a-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}`,
  );
}

function createPersister(userId) {
  return createQueryPersister({
    prefix: KEY_PREFIX,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: (query) => query,
    deserialize: (query) => query,
    storage: {
      getItem: (key) => readJsonFile(userId, getFileName(key)),
      async setItem(key, query) {
        // The persister writes from a timer, which can fire after the user's data has been erased.
        if (getSession(userId)) await writeJsonFile(userId, getFileName(key), query);
      },
      removeItem: (key) => deleteFile(userId, getFileName(key)),
    },
  });
}

function createCache(userId) {
  const persister = userId ? createPersister(userId) : null;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister?.persisterFn,
        networkMode: 'offlineFirst',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => !error.isRefusal && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return { queryClient, persister };
}

function getCache(userId) {
  if (!cachesByUserId.has(userId)) cachesByUserId.set(userId, createCache(userId));
  return cachesByUserId.get(userId);
}

/** Each user has their own client. A query is stored on the device unless it sets `persister: undefined`. */
export function getQueryClient(userId) {
  return getCache(userId).queryClient;
}

export function isQueryFileName(fileName) {
  return fileName.startsWith(`${KEY_PREFIX}-`);
}

/**
 * After a write to the server, applies `updateData` to a query's data in memory and on the device.
 * A query that was never fetched starts from `defaultData`, if given.
 */
export async function updateCachedData(userId, queryKey, updateData, { defaultData } = {}) {
  const { queryClient, persister } = getCache(userId);
  const storedData = await persister.retrieveQuery(hashKey(queryKey));
  // A fetch that started before the write would bring back older data, so it is restarted.
  const filters = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);

  const cachedData = queryClient.getQueryData(queryKey) ?? storedData;
  const data = cachedData ?? defaultData;
  if (data !== undefined) {
    queryClient.setQueryData(queryKey, updateData(data));
    // The server holds the change, so a full device must not keep its item in the outbox.
    await persister.persistQueryByKey(queryKey, queryClient).catch(() => {});
  }
  const refetchType = wasFetching || cachedData === undefined ? 'active' : 'none';
  queryClient.invalidateQueries({ ...filters, refetchType });
}

// A retry left running after a profile switch would be sent with the next user's token.
useSessionStore.subscribe((state, previousState) => {
  if (state.activeUserId !== previousState.activeUserId) {
    getQueryClient(previousState.activeUserId).clear();
    getQueryClient(state.activeUserId).clear();
  }
});
