import { ROOM_CAPACITIES } from '@sureline/core/rooms';
import { transaction } from '../../database/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import { getUserRoom } from '../../sockets/socketServer.js';
import { findUser } from '../accounts/users.js';
import { listChildCircles } from './circles.js';
import { createRoomError } from './errors.js';
import { endRooms } from './presence.js';
import { insertRoom, listRooms, listUserRooms } from './queries.js';
import { resolveRaceLessonId } from './raceLessons.js';
import { findMember } from './records.js';
import { assignSeat } from './seats.js';
import { consumeSession } from './usage.js';

/**
 * Opens a room for `userIds`, who are children of one of `owner`'s circles and optionally `owner`,
 * and sends `room:invited` to the children. A family's room counts as a session of each person now,
 * so that a limit is reported to the adult and never to a child. A class's room counts for nobody.
 */
export async function openRoomForUsers(
  context,
  { owner, userIds, type = 'canvas', lessonId, prompt, utcOffsetMinutes = 0 },
) {
  const { pool, io } = context;
  if (userIds.length > ROOM_CAPACITIES[type]) throw createRoomError('room_full');
  const childIds = [...new Set(userIds)].filter((userId) => userId !== owner.id);
  const children = await Promise.all(childIds.map((childId) => findUser(pool, childId)));
  const circles = await listChildCircles(pool, childIds);
  if (circles.length !== 1 || children.some((child) => child?.ownerId !== owner.id))
    throw createNotFoundError('child');

  const [circle] = circles;
  const isClassRoom = circle.classId !== null;
  const raceLessonId =
    type === 'race' ? await resolveRaceLessonId(context, owner, lessonId, 'kids') : null;
  const { id, code } = await transaction(pool, async (client) => {
    const room = await insertRoom(client, {
      type,
      prompt,
      circle,
      isClassRoom,
      lessonId: raceLessonId,
    });
    if (userIds.includes(owner.id))
      await assignSeat(client, room, { user: owner, utcOffsetMinutes });
    for (const child of children) {
      if (!isClassRoom) await consumeSession(client, child.id, utcOffsetMinutes);
      await client.query(
        `INSERT INTO room_members (room_id, user_id, name, status) VALUES ($1, $2, $3, 'invited')`,
        [room.id, child.id, child.displayName],
      );
    }
    return room;
  });
  io.to(childIds.map(getUserRoom)).emit('room:invited', { code });
  return { id, code };
}

/** Invites one child to draw with `owner`, in their latest room if it is open and of that `type`. */
export async function inviteChild(context, { owner, childId, type, ...options }) {
  const [room] = await listUserRooms(context.pool, childId, 1);
  if (room?.ownerId !== owner.id || room.type !== type || !findMember(room, owner.id)) {
    return openRoomForUsers(context, { ...options, owner, type, userIds: [owner.id, childId] });
  }
  context.io.to(getUserRoom(childId)).emit('room:invited', { code: room.code });
  return { id: room.id, code: room.code };
}

/** Repeats the invitation to the child's newest room, if the child has not joined it yet. */
export async function resendInvitation({ pool }, socket) {
  const userId = socket.data.user.id;
  const [room] = await listUserRooms(pool, userId, 1);
  if (room && findMember(room, userId).status === 'invited')
    socket.emit('room:invited', { code: room.code });
}

export function endClassRooms(context, classId) {
  return endRooms(context, 'class_id = $1', [classId]);
}

export async function listClassRooms(database, classId) {
  const rooms = await listRooms(database, 'WHERE class_id = $1 ORDER BY created_at', [classId]);
  return rooms.map(({ id, code, prompt, members }) => ({
    id,
    code,
    prompt,
    members: members.map((member) => ({ id: member.id, name: member.name, status: member.status })),
  }));
}
