import { ROOM_CAPACITIES } from '@sureline/core/rooms';
import { queryRows, runTransaction } from '../../database/pool.js';
import { getUserRoom } from '../../sockets/socketServer.js';
import { lockUser } from '../accounts/users.js';
import { getOwnedChild } from '../family/children.js';
import { getCircle } from './circles.js';
import { endRooms, evictUnseatedSockets } from './presence.js';
import { insertRoom, insertRooms, listRooms, listUserRooms, lockRoom } from './queries.js';
import { resolveRaceLessonId } from './raceLessons.js';
import { findMember, getSeatedMembers } from './records.js';
import { assignSeat } from './seats.js';
import { consumeSession } from './usage.js';

/** `invitations` holds `{roomId, userId}` records. */
async function insertInvitations(client, invitations) {
  await client.query(
    `INSERT INTO room_members (room_id, user_id, name, status)
     SELECT room_id, id, display_name, 'invited'
     FROM unnest($1::uuid[], $2::uuid[]) invitation (room_id, id) JOIN users USING (id)`,
    [invitations.map(({ roomId }) => roomId), invitations.map(({ userId }) => userId)],
  );
}

function emitInvitation({ io }, userIds, { code }) {
  io.to(userIds.map(getUserRoom)).emit('room:invited', { code });
}

/**
 * A family's room counts as a session of both people now, so that a limit is reported to the adult
 * and never to the child. A teacher's room counts for nobody.
 */
async function insertChildRoom(client, { owner, child, utcOffsetMinutes, ...fields }) {
  const isClassRoom = child.classId !== null;
  const room = await insertRoom(client, { ...fields, circle: getCircle(child), isClassRoom });
  await assignSeat(client, room, { user: owner, utcOffsetMinutes });
  if (!isClassRoom) await consumeSession(client, child.id, utcOffsetMinutes);
  await insertInvitations(client, [{ roomId: room.id, userId: child.id }]);
  return room;
}

/** Invites one child to draw with `owner`, in their latest room if it is open and of that `type`. */
export async function inviteChild(context, { owner, childId, type, utcOffsetMinutes }) {
  const child = await getOwnedChild(context.pool, owner.id, childId);
  const lessonId = type === 'race' ? await resolveRaceLessonId(context, owner, null, 'kids') : null;
  const room = await runTransaction(context.pool, async (client) => {
    await lockUser(client, owner.id);
    const [latestRoom] = await listUserRooms(client, child.id, 1);
    if (latestRoom?.type === type && findMember(latestRoom, owner.id)) return latestRoom;
    return insertChildRoom(client, { owner, child, type, lessonId, utcOffsetMinutes });
  });
  emitInvitation(context, [child.id], room);
  return { id: room.id, code: room.code };
}

/** Ends the rooms of the class `circle`, and invites each list of pupil ids in `groups` to a new one. */
export async function replaceClassRooms(context, { circle, groups, prompt }) {
  const { endedRooms, rooms } = await runTransaction(context.pool, async (client) => {
    await lockUser(client, circle.ownerId);
    const deleteQuery = 'DELETE FROM rooms WHERE class_id = $1 RETURNING id';
    const endedRooms = await queryRows(client, deleteQuery, [circle.classId]);
    const fields = { type: 'canvas', prompt, circle, isClassRoom: true };
    const rooms = await insertRooms(client, fields, groups.length);
    await insertInvitations(
      client,
      rooms.flatMap(({ id }, index) => groups[index].map((userId) => ({ roomId: id, userId }))),
    );
    return { endedRooms, rooms };
  });
  await evictUnseatedSockets(context, endedRooms);
  rooms.forEach((room, index) => emitInvitation(context, groups[index], room));
}

/** Returns the groups of the pupil's class, smallest first, if they are in use and none has `pupil`. */
async function listGroupsMissingPupil(database, pupil) {
  const rooms = await listRooms(database, 'WHERE class_id = $1', [pupil.classId]);
  const groups = rooms.filter((room) => !findMember(room, pupil.ownerId));
  const areInUse = groups.some((room) => getSeatedMembers(room).length > 0);
  if (!areInUse || groups.some((room) => findMember(room, pupil.id))) return [];
  return groups.sort((first, second) => first.members.length - second.members.length);
}

/** Invites a `pupil` who connects during groups to the smallest, or to a new one if all are full. */
export async function inviteLatePupil(context, pupil) {
  // Most pupils connect outside groups, and need not wait for the teacher's row lock.
  if ((await listGroupsMissingPupil(context.pool, pupil)).length === 0) return;
  const room = await runTransaction(context.pool, async (client) => {
    await lockUser(client, pupil.ownerId);
    const [smallestGroup] = await listGroupsMissingPupil(client, pupil);
    if (!smallestGroup) return null;
    const { type, prompt, members } = smallestGroup;
    const group =
      members.length < ROOM_CAPACITIES[type]
        ? await lockRoom(client, smallestGroup.id)
        : await insertRoom(client, { type, prompt, circle: getCircle(pupil), isClassRoom: true });
    if (group) await insertInvitations(client, [{ roomId: group.id, userId: pupil.id }]);
    return group;
  });
  if (room) emitInvitation(context, [pupil.id], room);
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
  const rooms = await listRooms(database, 'WHERE class_id = $1 ORDER BY created_at, code', [
    classId,
  ]);
  return rooms.map(({ id, code, prompt, members }) => ({
    id,
    code,
    prompt,
    members: members.map((member) => ({ id: member.id, name: member.name, status: member.status })),
  }));
}
