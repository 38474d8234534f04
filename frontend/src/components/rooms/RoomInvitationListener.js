import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openSocket } from '../../api/socket';
import { ROOMS_QUERY_KEY } from '../../hooks/useRooms';

const INTERRUPTIBLE_ROUTES = ['Main', 'Room'];

/**
 * Opens the rooms that `child` is invited to. A teacher's invitation opens at once. A parent's does
 * not interrupt a lesson or game, and waits on the child's home as an OpenRoomCard.
 */
export function RoomInvitationListener({ child: { id: childId, classId } }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    const socket = openSocket(childId);
    socket.on('room:invited', ({ code }) => {
      queryClient.invalidateQueries({ queryKey: ROOMS_QUERY_KEY });
      const routeName = navigation.getRootState()?.routes.at(-1).name;
      if (classId || INTERRUPTIBLE_ROUTES.includes(routeName))
        navigation.navigate('Room', { code });
    });
    return () => {
      socket.disconnect();
    };
  }, [childId, classId, navigation, queryClient]);

  return null;
}
