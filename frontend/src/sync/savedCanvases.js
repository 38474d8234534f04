import { DEFAULT_LAYERS } from '@sureline/core/drawing';
import { exportDrawingPng } from '../components/canvas';
import { createId } from '../platform/createId';
import { saveArtwork } from './artworkSync';
import { createOperationQueue } from './operationQueue';
import { createRecordStore } from './recordStore';

/** Each user's latest save of a shared canvas, as `{ userId, createdAt, revision }`. */
const savedCanvases = createRecordStore('savedCanvas/', ({ userId }) => userId);

const enqueueSave = createOperationQueue();

/** Identifies a shared picture. Rooms have no redo, so equal revisions hold the same `strokes`. */
export function getCanvasRevision(strokes) {
  return `${strokes.length}:${strokes.at(-1)?.id}`;
}

export function getSavedRevision(userId) {
  return savedCanvases.getRecords().find((record) => record.userId === userId)?.revision;
}

/** Adds a shared picture to the user's Gallery. Resolves to false if it was already there. */
export function saveCanvas(userId, { roomId, title, strokes }) {
  return enqueueSave(async () => {
    const revision = getCanvasRevision(strokes);
    if (revision === getSavedRevision(userId)) return false;
    const drawing = { strokes, layers: DEFAULT_LAYERS };
    const pngBytes = await exportDrawingPng(drawing);
    await saveArtwork(userId, { id: createId(), title, sessionId: roomId, drawing, pngBytes });
    await savedCanvases.saveRecord({ userId, createdAt: Date.now(), revision });
    return true;
  });
}
