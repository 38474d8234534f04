import { getSeatRequestFields } from '@sureline/core/rooms';
import { getLocalDate } from '@sureline/core/streak';
import { apiClient } from './client';
import { emitRequest, openSocket } from './socket';

/** Resolves to the room's code. The server holds the seat until the Room screen connects. */
async function requestSeat(eventName, payload) {
  const socket = openSocket();
  try {
    await new Promise((resolve) =>
      socket.once('connect', resolve).once('connect_error', resolve).once('disconnect', resolve),
    );
    const { room } = await emitRequest(socket, eventName, {
      ...payload,
      ...getSeatRequestFields(),
    });
    return room.code;
  } finally {
    socket.disconnect();
  }
}

export const createRoom = ({ type, lessonId }) => requestSeat('room:create', { type, lessonId });

export const joinRoom = (code) => requestSeat('room:join', { code });

export const quickJoinRoom = () => requestSeat('room:quickJoin');

export async function inviteChild({ childId, type }) {
  const { code } = await apiClient.post('/rooms/invitations', {
    childId,
    type,
    ...getSeatRequestFields(),
  });
  return code;
}

/** `userId` defaults to the active user. */
export const fetchOwnRooms = (userId) =>
  apiClient.get('/rooms', { userId, params: { date: getLocalDate() } });

export const fetchPublicRooms = () => apiClient.get('/rooms/public');

export const fetchRaceLessons = () => apiClient.get('/rooms/race-lessons');

export const deleteBlock = (userId) => apiClient.delete(`/rooms/blocks/${userId}`);
