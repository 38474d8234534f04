import { acquireLock, transaction } from '../../database/pool.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { gzipJson } from '../../http/gzippedJson.js';
import { canViewUser } from '../accounts/users.js';
import { encodeImages } from './images.js';
import {
  countArtworks,
  findArtwork,
  findArtworkPage,
  hasTombstone,
  insertArtwork,
  replaceWithTombstone,
} from './queries.js';
import { formatCursor } from './schemas.js';

export const MAX_ARTWORKS_PER_USER = 10_000;

/** Stores an upload and returns its Artwork record. Repeating `metadata.id` changes nothing. */
export async function saveArtwork(pool, userId, { metadata, drawing, png }) {
  const files = { ...(await encodeImages(png)), drawing: await gzipJson(drawing) };
  return transaction(pool, async (client) => {
    const stored = await lockArtwork(client, metadata.id);
    if (stored?.userId === userId) return stored;
    if (stored) throw new ApiError(409, 'id_taken', 'Another picture already has that id.');
    if (await hasTombstone(client, userId, metadata.id)) {
      throw new ApiError(410, 'artwork_deleted', 'That picture has been deleted.');
    }
    if ((await countArtworks(client, userId)) >= MAX_ARTWORKS_PER_USER) {
      throw new ApiError(
        409,
        'gallery_full',
        'Your gallery is full. Delete a picture to make room.',
      );
    }
    return insertArtwork(client, userId, metadata, files);
  });
}

/** An unknown `artworkId` gets a tombstone too, because its upload may still be in flight. */
export function deleteArtwork(pool, viewerId, artworkId) {
  return transaction(pool, async (client) => {
    const stored = await lockArtwork(client, artworkId);
    const authorId = stored?.userId ?? viewerId;
    if (!(await canViewUser(client, viewerId, authorId))) throw createNotFoundError('picture');
    await replaceWithTombstone(client, authorId, artworkId);
  });
}

export async function getGalleryPage(pool, viewerId, { userId = viewerId, cursor, limit }) {
  if (!(await canViewUser(pool, viewerId, userId))) throw createNotFoundError('gallery');
  const page = await findArtworkPage(pool, userId, { cursor, limit: limit + 1 });
  const artworks = page.artworks.slice(0, limit);
  return {
    artworks,
    nextCursor: page.artworks.length > limit ? formatCursor(artworks.at(-1)) : null,
    totalCount: page.totalCount,
  };
}

/** Serialises writes to `artworkId`, stored or not, and returns its record or null. */
async function lockArtwork(client, artworkId) {
  await acquireLock(client, `artwork:${artworkId}`);
  return findArtwork(client, artworkId);
}
