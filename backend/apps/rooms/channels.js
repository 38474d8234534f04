import { runTransaction } from '../../database/pool.js';
import { createRoomError } from './errors.js';
import { findRoom, lockRoom } from './queries.js';
import { buildRoomRecord, findMember } from './records.js';

// `socket.data.seat` is `{roomId, type, color}` while the socket is subscribed to a room. It is a
// cache: room_members.socket_id decides whether the socket may read or change the room.

export const getRoomChannel = (roomId) => `room:${roomId}`;

export function subscribeSocket(socket, seat) {
  socket.data.seat = seat;
  socket.join(getRoomChannel(seat.roomId));
}

export function unsubscribeSocket(socket) {
  if (socket.data.seat) socket.leave(getRoomChannel(socket.data.seat.roomId));
  socket.data.seat = undefined;
}

/** Returns the socket's seat. Throws if it has none, or if its room's type is not in `roomTypes`. */
export function getSeat(socket, roomTypes) {
  const { seat } = socket.data;
  if (!seat) throw createRoomError('not_in_room');
  if (roomTypes && !roomTypes.includes(seat.type)) throw createRoomError('wrong_room_type');
  return seat;
}

function getSocketMember(room, socket) {
  const member = room && findMember(room, socket.data.user.id);
  if (member?.socketId !== socket.id) throw createRoomError('not_in_room');
  return member;
}

/** Returns `{room, member}` for the seat that `socket` holds. */
export async function readSocketRoom({ pool }, socket, roomTypes) {
  const room = await findRoom(pool, getSeat(socket, roomTypes).roomId);
  return { room, member: getSocketMember(room, socket) };
}

export function broadcastRoom({ io }, room) {
  io.to(getRoomChannel(room.id)).emit('room:state', buildRoomRecord(room));
}

/**
 * Runs `update(client, room)` with the room locked, then broadcasts and returns its new state.
 * Returns null if the room has ended.
 */
export async function updateRoom(context, roomId, update) {
  const updatedRoom = await runTransaction(context.pool, async (client) => {
    const room = await lockRoom(client, roomId);
    if (!room) return null;
    await update(client, room);
    return findRoom(client, roomId);
  });
  if (updatedRoom) broadcastRoom(context, updatedRoom);
  return updatedRoom;
}

/** Like updateRoom, for the room in which `socket` holds a seat. `update` also gets the member. */
export async function updateSocketRoom(context, socket, roomTypes, update) {
  const updatedRoom = await updateRoom(context, getSeat(socket, roomTypes).roomId, (client, room) =>
    update(client, room, getSocketMember(room, socket)),
  );
  if (!updatedRoom) throw createRoomError('not_in_room');
  return updatedRoom;
}
