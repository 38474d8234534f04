import { ROOM_CAPACITIES } from '@sureline/core/rooms';
import { queryRow } from '../../database/pool.js';
import { assertAccess } from '../../http/routes.js';
import { createRoomError } from './errors.js';
import { MAX_LISTED_ROOMS } from './limits.js';
import { listRooms } from './queries.js';
import { findMember } from './records.js';

const SEAT_COUNT = `(SELECT count(*) FROM room_members WHERE room_id = rooms.id AND status = 'seated')`;

/** True if a block, in either direction, lies between the user $1 and anyone seated in the room. */
const HAS_BLOCK = `EXISTS (
  SELECT 1 FROM room_members member JOIN room_blocks block
    ON (block.user_id, block.blocked_user_id) IN ((member.user_id, $1), ($1, member.user_id))
  WHERE member.room_id = rooms.id AND member.status = 'seated')`;

async function assertCanUsePublicRooms(database, user) {
  assertAccess(user, 'adult');
  if (await queryRow(database, 'SELECT 1 FROM room_bans WHERE user_id = $1', [user.id])) {
    throw createRoomError('banned');
  }
}

export async function assertCanJoinPublicRoom(database, room, user) {
  await assertCanUsePublicRooms(database, user);
  if (findMember(room, user.id)?.status === 'seated') return;
  if (
    await queryRow(database, `SELECT 1 FROM rooms WHERE id = $2 AND ${HAS_BLOCK}`, [
      user.id,
      room.id,
    ])
  ) {
    throw createRoomError('room_not_found');
  }
}

/** Returns the occupied public rooms that are open to `user`: the fullest first, full ones last. */
export async function listPublicRooms(database, user) {
  await assertCanUsePublicRooms(database, user);
  return listRooms(
    database,
    `WHERE type = 'public' AND ${SEAT_COUNT} > 0 AND NOT ${HAS_BLOCK}
       AND id NOT IN (SELECT room_id FROM room_members WHERE user_id = $1 AND status = 'removed')
     ORDER BY ${SEAT_COUNT} >= $2, ${SEAT_COUNT} DESC, created_at LIMIT $3`,
    [user.id, ROOM_CAPACITIES.public, MAX_LISTED_ROOMS],
  );
}
