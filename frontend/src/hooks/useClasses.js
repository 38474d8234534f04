import { useIsFocused } from '@react-navigation/native';
import { mergeGroupArtworks } from '@sureline/core/classroom';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchArtWallPage,
  fetchClass,
  fetchClasses,
  fetchClassProgress,
} from '../api/classroomService';
import { useCurrentUser } from '../stores/sessionStore';
import { showErrorToast } from '../stores/toasts';

/** Lockouts, groups and "Pens down" expire without an event. */
const CLASS_POLL_INTERVAL_MS = 15_000;
const PROGRESS_POLL_INTERVAL_MS = 3000;
const ART_WALL_POLL_INTERVAL_MS = 10_000;

const CLASSES_QUERY_KEY = ['classes'];

/** Also the prefix of the keys of the class's progress and art wall. */
export const getClassQueryKey = (classId) => ['class', classId];

/** Options that fetch whenever the screen gains focus, and poll only while it has it. */
function useLiveOptions(refetchInterval) {
  return { staleTime: 0, subscribed: useIsFocused(), refetchInterval };
}

/** A query of the active user's classes. It is disabled for guests and children. */
export function useClasses() {
  const enabled = useCurrentUser().kind === 'adult';
  return useQuery({
    queryKey: CLASSES_QUERY_KEY,
    queryFn: fetchClasses,
    enabled,
    ...useLiveOptions(),
  });
}

export function useClass(classId) {
  return useQuery({
    queryKey: getClassQueryKey(classId),
    queryFn: () => fetchClass(classId),
    ...useLiveOptions(CLASS_POLL_INTERVAL_MS),
  });
}

export function useClassProgress(classId) {
  return useQuery({
    queryKey: [...getClassQueryKey(classId), 'progress'],
    queryFn: () => fetchClassProgress(classId),
    persister: undefined,
    ...useLiveOptions(PROGRESS_POLL_INTERVAL_MS),
  });
}

const selectWallArtworks = ({ pages }) =>
  mergeGroupArtworks(pages.flatMap((page) => page.artworks));

/** A paged query whose data is the list of artworks loaded so far. */
export function useArtWall(classId) {
  return useInfiniteQuery({
    queryKey: [...getClassQueryKey(classId), 'artworks'],
    queryFn: ({ pageParam }) => fetchArtWallPage(classId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectWallArtworks,
    persister: undefined,
    ...useLiveOptions(ART_WALL_POLL_INTERVAL_MS),
  });
}

/**
 * A mutation that calls `sendRequest(classId, variables)` and then refreshes the class. With
 * `errorTitle`, a failure is shown as a toast.
 */
export function useClassMutation(classId, sendRequest, errorTitle) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(classId, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getClassQueryKey(classId) }),
    onError: (error) => errorTitle && showErrorToast(errorTitle, error),
  });
}
