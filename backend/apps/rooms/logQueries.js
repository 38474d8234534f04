import { queryRow, queryRows } from '../../database/pool.js';
import { LOG_PAGE_ENTRIES, LOG_PAGE_POINTS } from './limits.js';

/** Locks the room's log until the transaction ends, without advancing the room's version. */
export async function lockLog(client, roomId) {
  await client.query('SELECT 1 FROM rooms WHERE id = $1 FOR NO KEY UPDATE', [roomId]);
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
  await lockLog(client, roomId);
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
