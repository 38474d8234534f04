import { queryRows } from '../../database/pool.js';
import { unsubscribeSocket, updateRoom } from './channels.js';
import {
  EMPTY_ROOM_TIMEOUT_SECONDS,
  MAX_ROOM_AGE_SECONDS,
  SEAT_TIMEOUT_SECONDS,
} from './limits.js';

export const EVICTION_EVENT = 'rooms:evict';

const IS_SEAT_EXPIRED = `status = 'seated' AND seen_at < now() - make_interval(secs => $1)`;

const listSeatedSockets = (io) =>
  [...io.sockets.sockets.values()].filter((socket) => socket.data.seat);

function getEndReason({ status, isBanned }) {
  if (status === 'removed') return isBanned ? 'banned' : 'removed';
  return { seated: 'replaced', left: 'connection_lost' }[status] ?? 'closed';
}

/** Sends `room:sync` to each of the local `sockets`, or `room:ended` if it has lost its seat. */
async function verifySeats({ pool }, sockets) {
  if (sockets.length === 0) return;
  const seats = sockets.map((socket) => socket.data.seat);
  const rows = await queryRows(
    pool,
    `SELECT rooms.sequence, rooms.version, member.status, member.socket_id AS "socketId",
       rooms.type = 'public' AND ban.user_id IS NOT NULL AS "isBanned"
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS seat (room_id, user_id, index)
       LEFT JOIN room_members member USING (room_id, user_id)
       LEFT JOIN room_bans ban USING (user_id)
       LEFT JOIN rooms ON rooms.id = seat.room_id
     ORDER BY index`,
    [seats.map(({ roomId }) => roomId), sockets.map((socket) => socket.data.user.id)],
  );
  rows.forEach((row, index) => {
    const socket = sockets[index];
    // The row is stale if the socket left or rejoined during the query.
    if (socket.data.seat !== seats[index]) return;
    if (row.socketId === socket.id) {
      socket.emit('room:sync', { sequence: row.sequence, version: row.version });
    } else {
      unsubscribeSocket(socket);
      socket.emit('room:ended', { reason: getEndReason(row) });
    }
  });
}

export function verifyRoomSeats(context, roomIds) {
  return verifySeats(
    context,
    listSeatedSockets(context.io).filter((socket) => roomIds.includes(socket.data.seat.roomId)),
  );
}

/** Makes every process check the sockets of `rooms` now, instead of at its next syncSockets. */
export async function evictUnseatedSockets(context, rooms) {
  if (rooms.length === 0) return;
  const roomIds = rooms.map(({ id }) => id);
  context.io.serverSideEmit(EVICTION_EVENT, roomIds);
  await verifyRoomSeats(context, roomIds);
}

/**
 * Renews the seats of this process's sockets and verifies them. Polling repairs every kind of
 * lost broadcast, and applies operator commands that run in another process.
 */
export async function syncSockets(context) {
  const socketIds = listSeatedSockets(context.io).map(({ id }) => id);
  if (socketIds.length === 0) return;
  await context.pool.query(
    `UPDATE room_members SET seen_at = now() WHERE (room_id, user_id) IN (
       SELECT room_id, user_id FROM room_members WHERE socket_id = ANY($1) FOR UPDATE SKIP LOCKED)`,
    [socketIds],
  );
  await verifySeats(context, listSeatedSockets(context.io));
}

/** Deletes the rooms that match the SQL `condition`, and sends `room:ended` to their sockets. */
export async function endRooms(context, condition, values) {
  const rooms = await queryRows(
    context.pool,
    `DELETE FROM rooms WHERE ${condition} RETURNING id`,
    values,
  );
  await evictUnseatedSockets(context, rooms);
}

/** Frees the seats that no process has renewed, and ends empty and old rooms. */
export async function expireRooms(context) {
  const rooms = await queryRows(
    context.pool,
    `SELECT DISTINCT room_id AS id FROM room_members WHERE ${IS_SEAT_EXPIRED}`,
    [SEAT_TIMEOUT_SECONDS],
  );
  for (const { id } of rooms) {
    await updateRoom(context, id, (client) =>
      client.query(
        `UPDATE room_members SET status = 'left', socket_id = NULL
         WHERE ${IS_SEAT_EXPIRED} AND room_id = $2`,
        [SEAT_TIMEOUT_SECONDS, id],
      ),
    );
  }
  await endRooms(
    context,
    `created_at < now() - make_interval(secs => $1) OR (
       updated_at < now() - make_interval(secs => $2)
       AND NOT EXISTS (SELECT 1 FROM room_members WHERE room_id = rooms.id AND status = 'seated'))`,
    [MAX_ROOM_AGE_SECONDS, EMPTY_ROOM_TIMEOUT_SECONDS],
  );
}
