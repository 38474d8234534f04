import { ROOM_CAPACITIES, SEAT_COLORS } from '@sureline/core/rooms';
import { acquireLock, runTransaction } from '../../database/pool.js';
import { assertAccess } from '../../http/routes.js';
import { broadcastRoom, subscribeSocket, unsubscribeSocket, updateRoom } from './channels.js';
import { getCircle } from './circles.js';
import { limitWrongCodes } from './codeGuard.js';
import { createRoomError } from './errors.js';
import { listBlocks } from './moderation.js';
import { pickPrompt } from './names.js';
import { evictUnseatedSockets } from './presence.js';
import { listPublicRooms } from './publicRooms.js';
import { findRoom, findRoomByCode, insertRoom, lockRoom, releaseSeat } from './queries.js';
import { startRoundIfReady } from './race.js';
import { loadRaceLesson, resolveRaceLessonId } from './raceLessons.js';
import { buildRoomRecord, findMember, getSeatedMembers } from './records.js';
import { assignSeat } from './seats.js';
import { replayStrokes } from './strokes.js';

/** Seats `socket` in the locked room that `getRoom(client)` returns, and builds the acknowledgement. */
async function enterRoom(context, socket, { utcOffsetMinutes, skipReplay }, getRoom) {
  const { pool } = context;
  const { user } = socket.data;
  const { room, previousSocketId } = await runTransaction(pool, async (client) => {
    const lockedRoom = await getRoom(client);
    if (!lockedRoom) throw createRoomError('room_not_found');
    // A closed socket's delayed join must not take the seat back from its successor.
    if (!socket.connected) throw createRoomError('not_in_room');
    await assignSeat(client, lockedRoom, { user, socketId: socket.id, utcOffsetMinutes });
    if (lockedRoom.type === 'race') await startRoundIfReady(client, lockedRoom.id);
    return {
      room: await findRoom(client, lockedRoom.id),
      previousSocketId: findMember(lockedRoom, user.id)?.socketId,
    };
  });

  const isNewSubscription = socket.data.seat?.roomId !== room.id;
  if (isNewSubscription) await leaveRoom(context, socket);
  const color = SEAT_COLORS[findMember(room, user.id).seat];
  subscribeSocket(socket, { roomId: room.id, type: room.type, color });
  broadcastRoom(context, room);
  if (previousSocketId) await evictUnseatedSockets(context, [room]);
  if (isNewSubscription && !skipReplay) await replayStrokes(context, socket, room);

  const blocks = room.type === 'public' ? await listBlocks(pool, user.id) : [];
  return {
    room: buildRoomRecord(room),
    lesson: room.lessonId && (await loadRaceLesson(pool, room.lessonId, user)),
    blockedUserIds: blocks.map(({ userId }) => userId),
  };
}

const insertPublicRoom = (client) => insertRoom(client, { type: 'public', prompt: pickPrompt() });

export async function createRoom(context, socket, request) {
  const { user } = socket.data;
  const { type } = request;
  if (type === 'public') {
    assertAccess(user, 'adult');
    return enterRoom(context, socket, request, insertPublicRoom);
  }
  const lessonId =
    type === 'race' ? await resolveRaceLessonId(context, user, request.lessonId) : null;
  return enterRoom(context, socket, request, (client) =>
    insertRoom(client, { type, lessonId, circle: getCircle(user) }),
  );
}

export async function joinRoom(context, socket, request) {
  const room = await findRoomByCode(context.pool, request.code);
  const attemptJoin = () =>
    enterRoom(context, socket, request, (client) => lockRoom(client, room.id));
  const isMember = room && findMember(room, socket.data.user.id);
  return isMember ? attemptJoin() : limitWrongCodes(context, socket, room, attemptJoin);
}

/** Joins the fullest public room that has a free seat, or opens a new one. */
export function quickJoinRoom(context, socket, request) {
  const hasFreeSeat = (room) => getSeatedMembers(room).length < ROOM_CAPACITIES.public;
  return enterRoom(context, socket, request, async (client) => {
    // Without the lock, people who arrive together would each open a room of their own.
    await acquireLock(client, 'quickJoinRoom');
    for (const { id } of (await listPublicRooms(client, socket.data.user)).filter(hasFreeSeat)) {
      const room = await lockRoom(client, id);
      if (room && hasFreeSeat(room)) return room;
    }
    return insertPublicRoom(client);
  });
}

/** Unsubscribes `socket`, and runs `updateMember` if the socket still holds its seat. */
async function detachSocket(context, socket, updateMember) {
  const { seat, user } = socket.data;
  if (!seat) return;
  unsubscribeSocket(socket);
  await updateRoom(context, seat.roomId, async (client, room) => {
    if (findMember(room, user.id)?.socketId !== socket.id) return;
    await updateMember(client, { roomId: room.id, userId: user.id });
  });
}

export function leaveRoom(context, socket) {
  return detachSocket(context, socket, releaseSeat);
}

/** Keeps the seat of a closed socket until SEAT_TIMEOUT_SECONDS have passed. */
export function markDisconnected(context, socket) {
  return detachSocket(context, socket, (client, { roomId, userId }) =>
    client.query(
      'UPDATE room_members SET socket_id = NULL, seen_at = now() WHERE room_id = $1 AND user_id = $2',
      [roomId, userId],
    ),
  );
}
