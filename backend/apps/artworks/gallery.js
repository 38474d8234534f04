import { acquireLock, runTransaction } from '../../database/pool.js';
import { ApiError, createIdTakenError, createNotFoundError } from '../../http/errors.js';
import { gzipJson } from '../../http/gzippedJson.js';
import { canViewUser, lockUser } from '../accounts/users.js';
import { encodeImages } from './images.js';
import {
  findArtwork,
  findArtworkPage,
  getStorageUsage,
  hasTombstone,
  insertArtwork,
  replaceWithTombstone,
} from './queries.js';
import { buildArtworkPage } from './schemas.js';

const MAX_ARTWORKS_PER_USER = 10_000;
export const MAX_BYTES_PER_USER = 1024 ** 3;

async function encodeFiles({ png, drawing }) {
  const { image, thumbnail } = await encodeImages(png);
  const gzippedDrawing = drawing && (await gzipJson(drawing));
  const byteCount = image.length + thumbnail.length + (gzippedDrawing?.length ?? 0);
  return { image, thumbnail, drawing: gzippedDrawing, byteCount };
}

async function assertStorageAvailable(client, userId, addedByteCount) {
  const { artworkCount, byteCount } = await getStorageUsage(client, userId);
  if (artworkCount >= MAX_ARTWORKS_PER_USER || byteCount + addedByteCount > MAX_BYTES_PER_USER) {
    throw new ApiError(409, 'gallery_full', 'Your gallery is full. Delete a picture to make room.');
  }
}

/** Stores an upload and returns its Artwork record. Repeating `metadata.id` changes nothing. */
export async function saveArtwork(pool, userId, { metadata, drawing, png }) {
  const files = await encodeFiles({ png, drawing });
  return runTransaction(pool, async (client) => {
    await lockUser(client, userId);
    const stored = await lockArtwork(client, metadata.id);
    if (stored?.userId === userId) return stored;
    if (stored) throw createIdTakenError('picture');
    if (await hasTombstone(client, userId, metadata.id)) {
      throw new ApiError(410, 'artwork_deleted', 'That picture has been deleted.');
    }
    await assertStorageAvailable(client, userId, files.byteCount);
    return insertArtwork(client, userId, metadata, files);
  });
}

/** An unknown `artworkId` gets a tombstone too, because its upload may still be in flight. */
export function deleteArtwork(pool, viewerId, artworkId) {
  return runTransaction(pool, async (client) => {
    await lockUser(client, viewerId);
    const stored = await lockArtwork(client, artworkId);
    const authorId = stored?.userId ?? viewerId;
    if (!(await canViewUser(client, viewerId, authorId))) throw createNotFoundError('picture');
    await replaceWithTombstone(client, authorId, artworkId);
  });
}

export async function getGalleryPage(pool, viewerId, { userId = viewerId, cursor, limit }) {
  if (!(await canViewUser(pool, viewerId, userId))) throw createNotFoundError('gallery');
  const page = await findArtworkPage(pool, userId, { cursor, limit: limit + 1 });
  return { ...buildArtworkPage(page.artworks, limit), totalCount: page.totalCount };
}

/** Serialises writes to `artworkId`, stored or not, and returns its record or null. */
async function lockArtwork(client, artworkId) {
  await acquireLock(client, `artwork:${artworkId}`);
  return findArtwork(client, artworkId);
}
