import { fetchArtworkDrawing, fetchArtworkThumbnail } from '../api/artworkService';
import {
  deleteFile,
  listFileNames,
  readImageUri,
  readJsonFile,
  writeImageFile,
  writeJsonFile,
} from '../platform/fileStore';
import { getSession } from '../stores/sessionStore';

const FILE_NAME_PATTERN = /^artwork-([\w-]+)\.(png|webp|json)$/;

/** Only an artwork drawn on this device has an `image` file. */
export function getArtworkFileNames(artworkId) {
  // An id can come from a link, and must not name a path.
  const baseName = `artwork-${artworkId.replace(/[^\w-]/g, '_')}`;
  return { image: `${baseName}.png`, thumbnail: `${baseName}.webp`, drawing: `${baseName}.json` };
}

/** Resolves to a URI for an Image. The first call downloads the thumbnail to the device. */
export async function loadThumbnailUri(userId, artworkId) {
  const { image, thumbnail } = getArtworkFileNames(artworkId);
  const storedUri = (await readImageUri(userId, thumbnail)) ?? (await readImageUri(userId, image));
  if (storedUri) return storedUri;
  const bytes = new Uint8Array(await fetchArtworkThumbnail(userId, artworkId));
  // The user's data may have been erased during the request.
  if (getSession(userId)) await writeImageFile(userId, thumbnail, bytes, 'image/webp');
  return readImageUri(userId, thumbnail);
}

/** Resolves to the Drawing. The first call downloads it, and keeps it if the device has room. */
export async function loadDrawing(userId, artworkId) {
  const fileName = getArtworkFileNames(artworkId).drawing;
  const storedDrawing = await readJsonFile(userId, fileName);
  if (storedDrawing) return storedDrawing;
  const drawing = await fetchArtworkDrawing(userId, artworkId);
  if (getSession(userId)) await writeJsonFile(userId, fileName, drawing).catch(() => {});
  return drawing;
}

export async function listStoredArtworkIds(userId) {
  const fileNames = await listFileNames(userId);
  return [...new Set(fileNames.flatMap((name) => name.match(FILE_NAME_PATTERN)?.[1] ?? []))];
}

export async function deleteArtworkFiles(userId, artworkId) {
  const fileNames = Object.values(getArtworkFileNames(artworkId));
  await Promise.all(fileNames.map((fileName) => deleteFile(userId, fileName)));
}
