import { queryRows } from '../../database/pool.js';
import { ARTWORK_COLUMNS } from '../artworks/queries.js';
import { formatCursor } from '../artworks/schemas.js';

/** Returns a page of the class's artworks, newest first, each with its `authorName`. */
export async function getArtWallPage(database, classId, { cursor, limit }) {
  const rows = await queryRows(
    database,
    `SELECT ${ARTWORK_COLUMNS}, users.display_name AS "authorName"
     FROM artworks JOIN users ON users.id = artworks.user_id
     WHERE users.class_id = $1 AND (artworks.created_at, artworks.id) < ($2, $3)
     ORDER BY artworks.created_at DESC, artworks.id DESC LIMIT $4`,
    [classId, cursor?.createdAt ?? 'infinity', cursor?.id ?? '', limit + 1],
  );
  const artworks = rows.slice(0, limit);
  return { artworks, nextCursor: rows.length > limit ? formatCursor(artworks.at(-1)) : null };
}
