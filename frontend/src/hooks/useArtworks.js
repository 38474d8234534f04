import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { fetchArtworkPage } from '../api/artworkService';
import { useCurrentUser } from '../stores/sessionStore';
import { getArtworksQueryKey } from '../sync/artworkSync';
import { useOutboxItems } from '../sync/outbox';

/** Applies the queued uploads and deletions to the server's `pages`. */
function mergeGallery(pages, uploadItems, deletionItems) {
  const artworksById = new Map(
    pages.flatMap((page) => page.artworks).map((artwork) => [artwork.id, artwork]),
  );
  const unloadedCount = Math.max(0, (pages[0]?.totalCount ?? 0) - artworksById.size);
  for (const { payload, userId } of uploadItems) {
    artworksById.set(payload.id, { ...payload, userId, isUnsent: true });
  }
  for (const { payload, refusalMessage } of deletionItems) {
    if (!refusalMessage) artworksById.delete(payload.id);
  }
  const artworks = [...artworksById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return { artworks, totalCount: artworks.length + unloadedCount };
}

/**
 * The loaded artworks of `ownerId` (default: the active user), newest first, and their
 * `totalCount`. An artwork that is still in the outbox has `isUnsent`.
 */
export function useArtworks(ownerId) {
  const activeUserId = useCurrentUser().id;
  const userId = ownerId ?? activeUserId;
  const query = useInfiniteQuery({
    queryKey: getArtworksQueryKey(userId),
    queryFn: ({ pageParam }) => fetchArtworkPage(userId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const uploadItems = useOutboxItems('artwork');
  const deletionItems = useOutboxItems('artworkDeletion');
  const gallery = useMemo(() => {
    const ownerUploadItems = uploadItems.filter((item) => item.userId === userId);
    return mergeGallery(pages ?? [], ownerUploadItems, deletionItems);
  }, [pages, uploadItems, deletionItems, userId]);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  const queryClient = useQueryClient();
  const refetchIfStale = useCallback(() => {
    const filters = { queryKey: getArtworksQueryKey(userId), stale: true };
    queryClient.refetchQueries(filters, { cancelRefetch: false });
  }, [queryClient, userId]);

  return { ...gallery, query, loadMore, refetchIfStale };
}
