import pg from 'pg';
import { queryRow } from '../../database/pool.js';
import { formatIsoTimestamp } from '../../database/sql.js';

export const ARTWORK_COLUMNS = `
  artworks.id, artworks.user_id AS "userId", artworks.title, artworks.lesson_id AS "lessonId",
  artworks.session_id AS "sessionId", artworks.layers,
  ${formatIsoTimestamp('artworks.created_at')} AS "createdAt",
  '/artworks/' || artworks.id || '/image' AS "imageUrl",
  '/artworks/' || artworks.id || '/thumbnail' AS "thumbnailUrl",
  '/artworks/' || artworks.id || '/drawing' AS "drawingUrl"`;

export function findArtwork(database, artworkId) {
  return queryRow(database, `SELECT ${ARTWORK_COLUMNS} FROM artworks WHERE id = $1`, [artworkId]);
}

/**
 * Returns `{artworks, totalCount}`: up to `limit` artworks older than `cursor` (`{createdAt, id}`),
 * newest first, and the number of all the user's artworks.
 */
export function findArtworkPage(database, userId, { cursor, limit }) {
  return queryRow(
    database,
    `SELECT coalesce(json_agg(page), '[]') AS artworks,
       (SELECT count(*)::integer FROM artworks WHERE user_id = $1) AS "totalCount"
     FROM (
       SELECT ${ARTWORK_COLUMNS} FROM artworks
       WHERE user_id = $1 AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT $4
     ) page`,
    [userId, cursor.createdAt, cursor.id, limit],
  );
}

export function getStorageUsage(database, userId) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS "artworkCount", coalesce(sum(byte_count), 0)::float8 AS "byteCount"
     FROM artworks WHERE user_id = $1`,
    [userId],
  );
}

/**
 * Returns the `fileKind` column of artwork_files, or null unless `viewerId` is the artwork's
 * author or the author's owner.
 */
export async function findArtworkFile(database, { artworkId, fileKind, viewerId }) {
  const row = await queryRow(
    database,
    `SELECT artwork_files.${pg.escapeIdentifier(fileKind)} AS file
           FROM artworks
           JOIN users ON users.id = artworks.user_id
           JOIN artwork_files ON artwork_files.artwork_id = artworks.id
           WHERE artworks.id = $1 AND $2 IN (users.id, users.owner_id)`,
    [artworkId, viewerId],
  );
  return row?.file ?? null;
}

export async function insertArtwork(client, userId, metadata, files) {
  const { image, thumbnail, drawing, byteCount } = files;
  const { id, title, lessonId, sessionId, layers, createdAt } = metadata;
  const artwork = await queryRow(
    client,
    `INSERT INTO artworks
       (id, user_id, title, lesson_id, session_id, layers, created_at, byte_count)
     VALUES ($1, $2, $3, $4, $5, $6, least($7, now()), $8) RETURNING ${ARTWORK_COLUMNS}`,
    [id, userId, title, lessonId, sessionId, JSON.stringify(layers), createdAt, byteCount],
  );
  await client.query(
    'INSERT INTO artwork_files (artwork_id, image, thumbnail, drawing) VALUES ($1, $2, $3, $4)',
    [id, image, thumbnail, drawing],
  );
  return artwork;
}

export async function hasTombstone(database, userId, artworkId) {
  const query = 'SELECT 1 FROM artwork_tombstones WHERE user_id = $1 AND artwork_id = $2';
  return (await queryRow(database, query, [userId, artworkId])) !== null;
}

export async function replaceWithTombstone(database, userId, artworkId) {
  await database.query(
    `WITH deleted AS (DELETE FROM artworks WHERE user_id = $1 AND id = $2)
     INSERT INTO artwork_tombstones (user_id, artwork_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
    [userId, artworkId],
  );
}

export async function mergeGuestArtworks(client, { guestId, userId }) {
  await client.query('UPDATE artworks SET user_id = $2 WHERE user_id = $1', [guestId, userId]);
  await client.query(
    `INSERT INTO artwork_tombstones (user_id, artwork_id)
     SELECT $2, artwork_id FROM artwork_tombstones WHERE user_id = $1 ON CONFLICT DO NOTHING`,
    [guestId, userId],
  );
}
