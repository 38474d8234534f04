import { queryRows } from '../../database/pool.js';
import { ARTWORK_COLUMNS } from '../artworks/queries.js';
import { buildArtworkPage } from '../artworks/schemas.js';

/** Returns a page of the class's artworks, newest first, each with its `authorName`. */
export async function getArtWallPage(database, classId, { cursor, limit }) {
  // Reads one page of the index for each pupil, so the cost is independent of their galleries' size.
  const rows = await queryRows(
    database,
    `SELECT ${ARTWORK_COLUMNS}, page.display_name AS "authorName"
     FROM (
       SELECT newest.id, users.display_name FROM users, LATERAL (
         SELECT id, created_at FROM artworks
         WHERE user_id = users.id AND (created_at, id) < ($2, $3)
         ORDER BY created_at DESC, id DESC LIMIT $4
       ) newest
       WHERE users.class_id = $1 ORDER BY newest.created_at DESC, newest.id DESC LIMIT $4
     ) page JOIN artworks USING (id)
     ORDER BY artworks.created_at DESC, artworks.id DESC`,
    [classId, cursor.createdAt, cursor.id, limit + 1],
  );
  return buildArtworkPage(rows, limit);
}
