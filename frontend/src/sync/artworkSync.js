import { deleteRemoteArtwork, uploadArtwork } from '../api/artworkService';
import { ApiError } from '../api/client';
import {
  getPngUploadPart,
  readJsonFile,
  writeImageFile,
  writeJsonFile,
} from '../platform/fileStore';
import { deleteArtworkFiles, getArtworkFileNames, listStoredArtworkIds } from './artworkFiles';
import { defineOutboxType, getOutboxItems, removeOutboxItem } from './outbox';
import { getQueryClient, updateCachedData } from './queryCache';

const MISSING_FILE_ERROR = {
  code: 'file_missing',
  message: 'This picture is no longer stored on this device.',
};

const EMPTY_GALLERY = {
  pages: [{ artworks: [], totalCount: 0, nextCursor: null }],
  pageParams: [null],
};

export const getArtworksQueryKey = (ownerId) => ['artworks', ownerId];

function omitArtwork(gallery, artworkId) {
  const pages = gallery.pages.map((page) => ({
    ...page,
    artworks: page.artworks.filter(({ id }) => id !== artworkId),
  }));
  const wasListed = gallery.pages.some((page) => page.artworks.some(({ id }) => id === artworkId));
  if (wasListed) pages[0].totalCount -= 1;
  return { ...gallery, pages };
}

function prependArtwork(gallery, artwork) {
  const [firstPage, ...laterPages] = omitArtwork(gallery, artwork.id).pages;
  const artworks = [artwork, ...firstPage.artworks];
  const totalCount = firstPage.totalCount + 1;
  return { ...gallery, pages: [{ ...firstPage, artworks, totalCount }, ...laterPages] };
}

async function sendArtwork(userId, metadata) {
  const fileNames = getArtworkFileNames(metadata.id);
  const drawing = await readJsonFile(userId, fileNames.drawing);
  const imagePart = await getPngUploadPart(userId, fileNames.image);
  if (!drawing || !imagePart) throw new ApiError(MISSING_FILE_ERROR);
  try {
    const artwork = await uploadArtwork(userId, { metadata, drawing, imagePart });
    await updateCachedData(
      userId,
      getArtworksQueryKey(userId),
      (gallery) => prependArtwork(gallery, artwork),
      { defaultData: EMPTY_GALLERY },
    );
  } catch (error) {
    if (error.code !== 'artwork_deleted') throw error;
    await deleteArtworkFiles(userId, metadata.id);
  }
}

async function sendDeletion(userId, { id, ownerId }) {
  await deleteRemoteArtwork(userId, id);
  await updateCachedData(userId, getArtworksQueryKey(ownerId), (gallery) =>
    omitArtwork(gallery, id),
  );
}

const enqueueArtwork = defineOutboxType('artwork', sendArtwork);
const enqueueDeletion = defineOutboxType('artworkDeletion', sendDeletion);

function getUploadItems(userId, artworkId) {
  return getOutboxItems(userId, 'artwork').filter((item) => item.payload.id === artworkId);
}

/** Stores the artwork on the device and queues its upload. Rejects when storage is full. */
export async function saveArtwork(userId, { id, title, lessonId, sessionId, drawing, pngBytes }) {
  const fileNames = getArtworkFileNames(id);
  await writeImageFile(userId, fileNames.image, pngBytes, 'image/png');
  await writeJsonFile(userId, fileNames.drawing, drawing);
  const { layers } = drawing;
  const createdAt = new Date().toISOString();
  await enqueueArtwork(userId, { id, title, lessonId, sessionId, layers, createdAt });
}

/** Deletes `ownerId`'s artwork. The server is told even of an unsent one, which may be in flight. */
export async function deleteArtwork(userId, { id, ownerId }) {
  // Freeing the space first lets a deletion succeed on a full device.
  await Promise.all(getUploadItems(userId, id).map(removeOutboxItem));
  await deleteArtworkFiles(userId, id);
  if (ownerId !== userId) await deleteArtworkFiles(ownerId, id);
  await enqueueDeletion(userId, { id, ownerId });
}

/** Lists the artworks stored on the device that the server also holds. */
export async function listCachedArtworkIds(userId) {
  const artworkIds = await listStoredArtworkIds(userId);
  return artworkIds.filter((artworkId) => getUploadItems(userId, artworkId).length === 0);
}

export async function clearArtworkCache(userId) {
  for (const artworkId of await listCachedArtworkIds(userId)) {
    await deleteArtworkFiles(userId, artworkId);
  }
  // These queries hold the URIs of the deleted files.
  getQueryClient(userId).removeQueries({ queryKey: ['artworkFile'] });
}
