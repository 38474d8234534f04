import { INITIAL_ROOM_STATE, createRoomClient } from '@sureline/core/rooms';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { openSocket } from '../api/socket';
import { useCurrentUser } from './sessionStore';
import { showErrorToast } from './toasts';

/** Connects `store` to the room `code`, and adds the client's actions and `socket` to its state. */
function connectRoomStore(store, { code, userId }) {
  const socket = openSocket(userId);
  const client = createRoomClient({
    socket,
    code,
    store,
    onRefused: (error) => showErrorToast("That didn't go through", error),
  });
  const hideMember = (memberId) =>
    store.setState(({ blockedUserIds }) => ({ blockedUserIds: [...blockedUserIds, memberId] }));
  store.setState({ ...client, socket, hideMember });
  return client;
}

/**
 * Holds a seat in the room `code` while mounted. The result has the fields of INITIAL_ROOM_STATE,
 * the actions of createRoomClient, and `ownMember`: the user's entry in `room.members`.
 */
export function useRoomSession(code) {
  const [user] = useState(useCurrentUser());
  const [store] = useState(() => createStore(() => INITIAL_ROOM_STATE));

  useEffect(() => {
    const { leaveRoom } = connectRoomStore(store, { code, userId: user.id });
    return () => {
      leaveRoom();
    };
  }, [code, store, user.id]);

  const state = useStore(store);
  const ownMember = state.room?.members.find(({ id }) => id === user.id);
  return { ...state, ownMember, isChild: user.kind === 'child' };
}
