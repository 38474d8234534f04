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

/** Inserts `roomCount` empty rooms under unused codes, and returns the `{id, code}` of each. */
export async function insertRooms(
  client,
  { type, prompt, lessonId, circle, isClassRoom = false },
  roomCount,
) {
  const rooms = [];
  while (rooms.length < roomCount) {
    const codes = Array.from({ length: roomCount - rooms.length }, () =>
      generateJoinCode(randomInt),
    );
    const rows = await queryRows(
      client,
      `INSERT INTO rooms (code, type, prompt, lesson_id, owner_id, class_id, is_class_room, created_at)
       SELECT code, $2, $3, $4, $5, $6, $7, clock_timestamp() FROM unnest($1::text[]) code
       ON CONFLICT (code) DO NOTHING RETURNING id, code`,
      [codes, type, prompt, lessonId, circle?.ownerId, circle?.classId, isClassRoom],
    );
    rooms.push(...rows);
  }
  return rooms;
}

/** Inserts an empty room and returns it. */
export async function insertRoom(client, fields) {
  const [{ id }] = await insertRooms(client, fields, 1);
  return findRoom(client, id);
}

/** Locks the rooms of which `userId` is or was a member, and returns them. */
export async function lockUserRooms(client, userId) {
  const query = 'SELECT room_id AS id FROM room_members WHERE user_id = $1 ORDER BY room_id';
  const rooms = [];
  for (const { id } of await queryRows(client, query, [userId]))
    rooms.push(await lockRoom(client, id));
  return rooms.filter(Boolean);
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
