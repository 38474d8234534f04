import { randomInt } from 'node:crypto';
import { generateJoinCode } from '@sureline/core/rooms';
import { queryRow, queryRows } from '../../database/pool.js';

const ROOM_QUERY = `
  SELECT id, code, type, prompt, version, sequence, round, owner_id AS "ownerId",
    class_id AS "classId", is_class_room AS "isClassRoom", lesson_id AS "lessonId",
    winner_id AS "winnerId", created_at AS "createdAt",
    ceil(greatest(0, extract(epoch FROM starts_at - clock_timestamp())) * 1000)::int AS "startsInMs",
    (SELECT coalesce(json_agg(json_build_object(
       'id', user_id, 'name', name, 'status', status, 'seat', seat, 'socketId', socket_id,
       'saveSequence', save_sequence, 'isReady', is_ready, 'stepResults', step_results,
       'avatar', (SELECT avatar FROM users WHERE users.id = user_id AND kind = 'child')
     ) ORDER BY seated_at, name), '[]') FROM room_members WHERE room_id = rooms.id) AS members
  FROM rooms`;

/** Returns the rooms that match the SQL `clauses`, each with its `members` in seating order. */
export function listRooms(database, clauses, values) {
  return queryRows(database, `${ROOM_QUERY} ${clauses}`, values);
}

export function findRoom(database, roomId) {
  return queryRow(database, `${ROOM_QUERY} WHERE id = $1`, [roomId]);
}

export function findRoomByCode(database, code) {
  return queryRow(database, `${ROOM_QUERY} WHERE code = $1`, [code]);
}

/** Locks the room for a change of state, advances its version and returns it, or null. */
export async function lockRoom(client, roomId) {
  await client.query('UPDATE rooms SET version = version + 1, updated_at = now() WHERE id = $1', [
    roomId,
  ]);
  return findRoom(client, roomId);
}

/** Inserts an empty room under an unused code and returns it. */
export async function insertRoom(client, { type, prompt, lessonId, circle, isClassRoom = false }) {
  let row = null;
  while (!row) {
    row = await queryRow(
      client,
      `INSERT INTO rooms (code, type, prompt, lesson_id, owner_id, class_id, is_class_room)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (code) DO NOTHING RETURNING id`,
      [
        generateJoinCode(randomInt),
        type,
        prompt,
        lessonId,
        circle?.ownerId,
        circle?.classId,
        isClassRoom,
      ],
    );
  }
  return findRoom(client, row.id);
}

/** Returns the open rooms that `userId` was invited to or may rejoin, newest first. */
export function listUserRooms(database, userId, limit) {
  return listRooms(
    database,
    `WHERE id IN (SELECT room_id FROM room_members WHERE user_id = $1 AND status <> 'removed')
     ORDER BY created_at DESC LIMIT $2`,
    [userId, limit],
  );
}

/** Frees the member's seat. `status` is 'left', or 'removed' to refuse a rejoin. */
export async function releaseSeat(client, { roomId, userId, status = 'left' }) {
  await client.query(
    'UPDATE room_members SET status = $3, socket_id = NULL WHERE room_id = $1 AND user_id = $2',
    [roomId, userId, status],
  );
}
