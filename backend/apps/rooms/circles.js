// A circle is `{ownerId, classId}`: an adult with their family (`classId` null) or with one class.
import { queryRow } from '../../database/pool.js';
import { createRoomError } from './errors.js';

/** Returns the circle of `user`, or null unless `user` is a child. */
export function getCircle({ ownerId, classId }) {
  return ownerId && { ownerId, classId };
}

/** Returns whether nobody but `userId` has joined or drawn in `room`, deleted accounts included. */
async function isUsedOnlyBy(client, room, userId) {
  if (room.type === 'public' || room.members.length !== 1 || room.members[0].id !== userId)
    return false;
  const query =
    'SELECT 1 FROM room_log WHERE room_id = $1 AND author_id IS DISTINCT FROM $2 LIMIT 1';
  return (await queryRow(client, query, [room.id, userId])) === null;
}

/**
 * Throws unless `user` and the locked `room` are in the same circle, or both in none. A child who
 * joins a room that only their own adult has used restricts it to their circle. The error is that
 * of a wrong code, so that it does not disclose a child's room.
 */
export async function enforceCircle(client, room, user) {
  if (user.kind !== 'child') {
    if (room.ownerId === null || room.ownerId === user.id) return;
    throw createRoomError('room_not_found');
  }
  const { ownerId, classId } = user;
  if (room.ownerId === ownerId && room.classId === classId) return;
  if (room.ownerId !== null || !(await isUsedOnlyBy(client, room, ownerId))) {
    throw createRoomError('room_not_found');
  }
  await client.query('UPDATE rooms SET owner_id = $2, class_id = $3 WHERE id = $1', [
    room.id,
    ownerId,
    classId,
  ]);
}
