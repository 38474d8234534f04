import { hashKey, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { deleteFile, readJsonFile, writeJsonFile } from '../platform/fileStore';
import { useSessionStore } from '../stores/sessionStore';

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
    prefix: 'query',
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: (query) => query,
    deserialize: (query) => query,
    storage: {
      getItem: (key) => readJsonFile(userId, getFileName(key)),
      setItem: (key, query) => writeJsonFile(userId, getFileName(key), query),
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

/** Applies `updateData` to a query's data in memory and on the device, if it has any. */
export async function updateCachedData(userId, queryKey, updateData) {
  const { queryClient, persister } = getCache(userId);
  const storedData = await persister.retrieveQuery(hashKey(queryKey));
  const data = queryClient.getQueryData(queryKey) ?? storedData;
  if (data === undefined) return;
  queryClient.setQueryData(queryKey, updateData(data));
  await persister.persistQueryByKey(queryKey, queryClient);
}

// A retry left running after a profile switch would be sent with the next user's token.
useSessionStore.subscribe((state, previousState) => {
  if (state.activeUserId !== previousState.activeUserId) {
    getQueryClient(previousState.activeUserId).clear();
    getQueryClient(state.activeUserId).clear();
  }
});
