import { uploadArtwork } from '../api/artworkService';
import { getPngUploadPart, readJsonFile, writeJsonFile, writePngFile } from '../platform/fileStore';
import { defineOutboxType } from './outbox';
import { getQueryClient } from './queryCache';

const getImageFileName = (artworkId) => `artwork-${artworkId}.png`;
const getDrawingFileName = (artworkId) => `artwork-${artworkId}.json`;

async function sendArtwork(userId, metadata) {
  await uploadArtwork(userId, {
    metadata,
    drawing: await readJsonFile(userId, getDrawingFileName(metadata.id)),
    imagePart: await getPngUploadPart(userId, getImageFileName(metadata.id)),
  });
  getQueryClient(userId).invalidateQueries({ queryKey: ['artworks'] });
}

const enqueueArtwork = defineOutboxType('artwork', sendArtwork);

/** Stores the artwork on the device and queues its upload. Rejects when storage is full. */
export async function saveArtwork(userId, { id, title, lessonId, sessionId, drawing, pngBytes }) {
  await writePngFile(userId, getImageFileName(id), pngBytes);
  await writeJsonFile(userId, getDrawingFileName(id), drawing);
  const createdAt = new Date().toISOString();
  await enqueueArtwork(userId, {
    id,
    title,
    lessonId,
    sessionId,
    layers: drawing.layers,
    createdAt,
  });
}
