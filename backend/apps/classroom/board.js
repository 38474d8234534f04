import { queryRow, queryRows } from '../../database/pool.js';
import { emitTile, getBoardChannel } from './channels.js';

export const PRESENCE_INTERVAL_MS = 10_000;
const PRESENCE_TIMEOUT_SECONDS = 35;
const OFFLINE_TILE_HOURS = 2;
const MAX_TILE_HOURS = 8;

const TILE_COLUMNS = `
  pupil_id AS "pupilId", version, socket_id IS NOT NULL AS "isOnline", activity, lesson,
  round(extract(epoch FROM now() - reported_at) * 1000)::float8 AS "ageMs"`;

export function listTiles(database, classId) {
  return queryRows(
    database,
    `SELECT ${TILE_COLUMNS} FROM board_tiles JOIN users ON id = pupil_id WHERE class_id = $1`,
    [classId],
  );
}

export function saveTile(database, { pupilId, socketId, activity, lesson }) {
  return queryRow(
    database,
    `INSERT INTO board_tiles AS tile (pupil_id, socket_id, activity, lesson) VALUES ($1, $2, $3, $4)
           ON CONFLICT (pupil_id) DO UPDATE SET version = tile.version + 1, socket_id = $2,
             activity = $3, lesson = coalesce($4, tile.lesson), reported_at = now(), seen_at = now()
           RETURNING ${TILE_COLUMNS}`,
    [pupilId, socketId, activity, lesson],
  );
}

/** Returns the updated tile, or null if the pupil has since reported on another socket. */
export function markTileOffline(database, { pupilId, socketId }) {
  return queryRow(
    database,
    `UPDATE board_tiles SET version = version + 1, socket_id = NULL
     WHERE pupil_id = $1 AND socket_id = $2 RETURNING ${TILE_COLUMNS}`,
    [pupilId, socketId],
  );
}

/** Renews the tiles of this process's sockets, and marks those of a process that died as offline. */
export async function syncTilePresence({ pool, io }) {
  await pool.query('UPDATE board_tiles SET seen_at = now() WHERE socket_id = ANY($1)', [
    [...io.sockets.sockets.keys()],
  ]);
  const rows = await queryRows(
    pool,
    `UPDATE board_tiles SET version = version + 1, socket_id = NULL FROM users
     WHERE users.id = pupil_id AND socket_id IS NOT NULL
       AND seen_at < now() - make_interval(secs => $1)
     RETURNING class_id AS "classId", ${TILE_COLUMNS}`,
    [PRESENCE_TIMEOUT_SECONDS],
  );
  for (const { classId, ...tile } of rows) emitTile(io, classId, tile);
}

export async function deleteExpiredTiles({ pool, io }) {
  const classes = await queryRows(
    pool,
    `WITH deleted AS (
       DELETE FROM board_tiles
       WHERE reported_at < now() - make_interval(hours => CASE WHEN socket_id IS NULL THEN $1::int ELSE $2 END)
       RETURNING pupil_id
     )
     SELECT DISTINCT class_id AS id FROM deleted JOIN users ON users.id = pupil_id`,
    [OFFLINE_TILE_HOURS, MAX_TILE_HOURS],
  );
  // The next tile of these pupils starts at version 1, so open boards must drop the old one.
  for (const { id } of classes) io.to(getBoardChannel(id)).emit('board:expired');
}
