import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchOwnRooms, fetchPublicRooms, fetchRaceLessons } from '../api/roomService';
import { showErrorToast, showToast } from '../stores/toasts';
import { useIsOnline } from './useIsOnline';

export const ROOMS_QUERY_KEY = ['rooms'];

/** Room lists change by the second, so they are polled while shown and never stored. */
function useRoomListQuery(name, queryFn, refetchInterval) {
  return useQuery({
    queryKey: [...ROOMS_QUERY_KEY, name],
    queryFn,
    enabled: useIsFocused(),
    persister: undefined,
    staleTime: 0,
    refetchInterval,
  });
}

/** A query of `{rooms, usedSessionCount}`: the open rooms that the user may return to. */
export const useOwnRooms = () => useRoomListQuery('own', () => fetchOwnRooms(), 20_000);

/** The user's newest open room, or undefined if there is none or the device is offline. */
export function useLatestOpenRoom() {
  const room = useOwnRooms().data?.rooms[0];
  return useIsOnline() ? room : undefined;
}

/** A query of `{rooms, blocks}`. */
export const usePublicRooms = () => useRoomListQuery('public', fetchPublicRooms, 5000);

export const useRaceLessons = () =>
  useQuery({ queryKey: ['raceLessons'], queryFn: fetchRaceLessons, persister: undefined });

/**
 * `enterRoom(requestSeat, key)` opens the room whose code `requestSeat()` resolves to, or explains
 * the refusal. `pendingKey` is the `key` of the request in flight.
 */
export function useRoomEntry({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ requestSeat }) => requestSeat(),
  });

  function openRoom(code) {
    if (replacesScreen) navigation.replace('Room', { code });
    else navigation.navigate('Room', { code });
  }

  function showRefusal(error) {
    if (error.code === 'session_limit' || error.code === 'premium_required') {
      navigation.navigate('Paywall', { reason: error.code });
    } else if (error.code === 'room_full') {
      showToast('Room full', { message: 'Every seat is taken.', icon: 'people', tone: 'amber' });
    } else {
      showErrorToast(isOnline ? "We couldn't open that room" : "You're offline", error);
    }
  }

  function enterRoom(requestSeat, key) {
    if (!isPending) mutate({ requestSeat, key }, { onSuccess: openRoom, onError: showRefusal });
  }

  return { enterRoom, openRoom, showRefusal, pendingKey: isPending ? variables.key : null };
}
