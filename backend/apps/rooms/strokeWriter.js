import { setTimeout as delay } from 'node:timers/promises';
import { MAX_DRAWING_POINTS, MAX_DRAWING_STROKES } from '@sureline/core/drawing';
import { MAX_LOG_ENTRIES } from '@sureline/core/rooms';
import pLimit from 'p-limit';
import { queryRows, runTransaction } from '../../database/pool.js';
import { lockLog } from './logQueries.js';

/** A batch skips locked rooms, and another process's batch holds its locks for one commit. */
const MAX_BATCH_ATTEMPTS = 5;
const RETRY_DELAY_MS = 5;

/** The room's row lock makes sequence numbers gapless, and commits them in order. */
const APPEND_STROKES_QUERY = `
  WITH requests AS MATERIALIZED (
    SELECT * FROM json_to_recordset($1) AS request (index integer, "roomId" uuid, "authorId" uuid,
      "socketId" text, "strokeId" text, "pointCount" integer, stroke json)
    WHERE "socketId" = (SELECT socket_id FROM room_members
        WHERE room_id = "roomId" AND user_id = "authorId")
      AND (SELECT sequence FROM room_log
        WHERE room_id = "roomId" AND stroke_id = "strokeId" AND NOT is_undo) IS NULL
  ), totals AS (
    SELECT "roomId", count(*) AS strokes, sum("pointCount") AS points FROM requests GROUP BY 1
  ), updated AS (
    UPDATE rooms SET sequence = sequence + strokes, stroke_count = stroke_count + strokes,
      point_count = point_count + points
    FROM totals, LATERAL (SELECT id FROM rooms WHERE id = "roomId" FOR NO KEY UPDATE SKIP LOCKED) locked
    WHERE rooms.id = locked.id AND sequence + strokes <= ${MAX_LOG_ENTRIES}
      AND stroke_count + strokes <= ${MAX_DRAWING_STROKES}
      AND point_count + points <= ${MAX_DRAWING_POINTS}
    RETURNING "roomId", sequence - strokes AS previous_sequence
  ), numbered AS (
    SELECT *, (previous_sequence + rank() OVER (PARTITION BY "roomId" ORDER BY index))::integer AS sequence
    FROM requests JOIN updated USING ("roomId")
  ), inserted AS (
    INSERT INTO room_log (room_id, sequence, stroke_id, author_id, stroke, point_count)
    SELECT "roomId", sequence, "strokeId", "authorId", stroke, "pointCount" FROM numbered
  )
  SELECT index, sequence FROM numbered`;

/** Stores those of `requests` whose room is not locked. Returns the sequence of each, or null. */
async function appendStrokes(database, requests) {
  const records = requests.map((request, index) => ({
    ...request,
    index,
    strokeId: request.stroke.id,
    pointCount: request.stroke.points.length,
  }));
  const rows = await queryRows(database, APPEND_STROKES_QUERY, [JSON.stringify(records)]);
  return records.map(({ index }) => rows.find((row) => row.index === index)?.sequence ?? null);
}

/** Stores one stroke, waiting for its room's lock. */
export function appendStroke(pool, request) {
  return runTransaction(pool, async (client) => {
    await lockLog(client, request.roomId);
    const [sequence] = await appendStrokes(client, [request]);
    return sequence;
  });
}

/**
 * Returns `writeStroke({roomId, authorId, socketId, stroke})`, which resolves to the sequence of
 * the committed stroke. It resolves to null, with nothing changed, if the stroke's id is already in
 * the log, the room is at a limit, or `socketId` holds no seat.
 *
 * Strokes that arrive while earlier batches are being written share the next query and its commit.
 */
export function createStrokeWriter(pool) {
  const runInOrder = pLimit(1);
  let openBatch = null;

  function createBatch() {
    const requests = [];
    const sequencesPromise = runInOrder(() => {
      openBatch = null;
      // Each stroke of a failed batch ends in appendStroke, which reports its own error.
      return appendStrokes(pool, requests).catch(() => []);
    });
    return { requests, sequencesPromise };
  }

  async function appendInBatch(request) {
    openBatch ??= createBatch();
    const index = openBatch.requests.length;
    openBatch.requests.push(request);
    return (await openBatch.sequencesPromise)[index];
  }

  return async function writeStroke(request) {
    for (let attempt = 0; attempt < MAX_BATCH_ATTEMPTS; attempt += 1) {
      const sequence = await appendInBatch(request);
      if (sequence) return sequence;
      await delay(RETRY_DELAY_MS);
    }
    return appendStroke(pool, request);
  };
}
