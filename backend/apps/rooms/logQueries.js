import { MAX_DRAWING_POINTS, MAX_DRAWING_STROKES } from '@sureline/core/drawing';
import { MAX_LOG_ENTRIES } from '@sureline/core/rooms';
import { queryRow, queryRows } from '../../database/pool.js';
import { LOG_PAGE_ENTRIES, LOG_PAGE_POINTS } from './limits.js';

const UNIQUE_VIOLATION_CODE = '23505';

// The room's row lock makes sequence numbers gapless, and commits them in order.
const APPEND_STROKE_QUERY = `
  WITH room AS (
    UPDATE rooms
    SET sequence = sequence + 1, stroke_count = stroke_count + 1, point_count = point_count + $6
    WHERE id = $1 AND sequence < ${MAX_LOG_ENTRIES} AND stroke_count < ${MAX_DRAWING_STROKES}
      AND point_count + $6 <= ${MAX_DRAWING_POINTS}
      AND EXISTS (SELECT 1 FROM room_members WHERE room_id = $1 AND user_id = $2 AND socket_id = $3)
      AND NOT EXISTS (SELECT 1 FROM room_log WHERE room_id = $1 AND stroke_id = $4)
    RETURNING sequence
  )
  INSERT INTO room_log (room_id, sequence, stroke_id, author_id, stroke, point_count)
  SELECT $1, sequence, $4, $2, $5, $6 FROM room RETURNING sequence`;

/**
 * Stores `stroke` and returns its sequence. Returns null, with nothing changed, if its id is
 * already in the log, the room is at a limit, or `socketId` holds no seat.
 */
export async function appendStroke(pool, { roomId, authorId, socketId, stroke }) {
  const values = [roomId, authorId, socketId, stroke.id, stroke, stroke.points.length];
  try {
    return (await queryRow(pool, APPEND_STROKE_QUERY, values))?.sequence ?? null;
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION_CODE) return null;
    throw error;
  }
}

/** Returns `{sequence, authorId}` of the entry that added `strokeId`, or null. */
export function findStrokeEntry(database, roomId, strokeId) {
  return queryRow(
    database,
    `SELECT sequence, author_id AS "authorId" FROM room_log
     WHERE room_id = $1 AND stroke_id = $2 AND NOT is_undo`,
    [roomId, strokeId],
  );
}

/** Removes one stroke of `authorId`, or all of them without `strokeId`. Returns the new entries. */
export async function removeStrokes(client, { roomId, authorId, strokeId }) {
  await client.query('SELECT 1 FROM rooms WHERE id = $1 FOR NO KEY UPDATE', [roomId]);
  return queryRows(
    client,
    `WITH removed AS (
       UPDATE room_log SET stroke = NULL
       WHERE room_id = $1 AND author_id = $2 AND stroke IS NOT NULL
         AND ($3::text IS NULL OR stroke_id = $3)
       RETURNING stroke_id, point_count
     ), room AS (
       UPDATE rooms SET sequence = sequence + total.strokes,
         stroke_count = stroke_count - total.strokes, point_count = point_count - total.points
       FROM (SELECT count(*) AS strokes, coalesce(sum(point_count), 0) AS points FROM removed) total
       WHERE id = $1 RETURNING sequence - total.strokes AS previous_sequence
     )
     INSERT INTO room_log (room_id, sequence, stroke_id, author_id, is_undo)
     SELECT $1, previous_sequence + row_number() OVER (), stroke_id, $2, true FROM removed, room
     RETURNING sequence, stroke_id AS "strokeId"`,
    [roomId, authorId, strokeId],
  );
}

/** Returns the next page of entries. A stroke that was removed later reads as a removal. */
export async function readLogPage(database, roomId, afterSequence) {
  const rows = await queryRows(
    database,
    `SELECT sequence, stroke, stroke_id AS "strokeId", author_id AS "authorId" FROM (
       SELECT *, sum(CASE WHEN stroke IS NULL THEN 0 ELSE point_count END)
         OVER (ORDER BY sequence) - point_count AS earlier_points
       FROM room_log WHERE room_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3
     ) page WHERE earlier_points < $4 ORDER BY sequence`,
    [roomId, afterSequence, LOG_PAGE_ENTRIES, LOG_PAGE_POINTS],
  );
  return rows.map(({ sequence, stroke, strokeId, authorId }) =>
    stroke
      ? { sequence, stroke: { ...stroke, authorId: authorId ?? undefined } }
      : { sequence, strokeId },
  );
}

/** Yields the entries of the strokes that are in the picture, in order. */
export async function* readStrokeEntries(database, roomId) {
  let entries = await readLogPage(database, roomId, 0);
  while (entries.length > 0) {
    yield* entries.filter(({ stroke }) => stroke);
    entries = await readLogPage(database, roomId, entries.at(-1).sequence);
  }
}
