import { queryRows } from '../../database/pool.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { readSocketRoom, updateSocketRoom } from './channels.js';
import { createRoomError } from './errors.js';
import { LIMITS } from './limits.js';
import { readStrokeEntries, removeStrokes } from './logQueries.js';
import { evictUnseatedSockets } from './presence.js';
import { releaseSeat } from './queries.js';
import { findMember, getHostId } from './records.js';
import { SHARED_CANVAS_TYPES } from './strokes.js';

/** Includes members who have left, so that leaving does not escape a report. */
function getOtherMember(room, member, userId) {
  const other = findMember(room, userId);
  if (!other || other === member) throw createRoomError('member_not_found');
  return other;
}

/** Removes the member from the locked room for good, with their strokes. */
export async function expelMember(client, roomId, userId) {
  await releaseSeat(client, { roomId, userId, status: 'removed' });
  await removeStrokes(client, { roomId, authorId: userId });
}

export async function removeMember(context, socket, { userId }) {
  const updatedRoom = await updateSocketRoom(
    context,
    socket,
    SHARED_CANVAS_TYPES,
    (client, room, member) => {
      if (getHostId(room) !== member.id) throw createRoomError('host_only');
      return expelMember(client, room.id, getOtherMember(room, member, userId).id);
    },
  );
  await evictUnseatedSockets(context, [updatedRoom]);
}

export async function blockMember(context, socket, { userId }) {
  const { room, member } = await readSocketRoom(context, socket, ['public']);
  await context.pool.query(
    `INSERT INTO room_blocks (user_id, blocked_user_id, blocked_name) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [member.id, userId, getOtherMember(room, member, userId).name],
  );
}

export function listBlocks(database, userId) {
  return queryRows(
    database,
    `SELECT blocked_user_id AS "userId", blocked_name AS name FROM room_blocks
     WHERE user_id = $1 ORDER BY name`,
    [userId],
  );
}

export async function deleteBlock(database, userId, blockedUserId) {
  await database.query('DELETE FROM room_blocks WHERE user_id = $1 AND blocked_user_id = $2', [
    userId,
    blockedUserId,
  ]);
}

/** Stores a report with a snapshot from the server's own log, which the reporter cannot forge. */
export async function reportMember(context, socket, { userId, reason }) {
  const { pool } = context;
  const { room, member } = await readSocketRoom(context, socket, ['public']);
  const reported = getOtherMember(room, member, userId);
  await createRateLimit(pool, LIMITS.reports).consume(member.id);

  const snapshot = [];
  for await (const entry of readStrokeEntries(pool, room.id)) {
    const { authorId, ...stroke } = entry.stroke;
    snapshot.push({ stroke, isReported: authorId === reported.id });
  }
  await pool.query(
    `INSERT INTO room_reports (reporter_id, reported_user_id, reason, snapshot)
     VALUES ($1, $2, $3, $4)`,
    [member.id, reported.id, reason, JSON.stringify(snapshot)],
  );
}
