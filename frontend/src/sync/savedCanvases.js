import { createRecordStore } from './recordStore';

/** Each user's latest save of a shared canvas, as `{ userId, createdAt, revision }`. */
const savedCanvases = createRecordStore('savedCanvas/', ({ userId }) => userId);

/** Identifies a shared picture. Rooms have no redo, so equal revisions hold the same `strokes`. */
export function getCanvasRevision(strokes) {
  return `${strokes.length}:${strokes.at(-1)?.id}`;
}

export function getSavedRevision(userId) {
  return savedCanvases.getRecords().find((record) => record.userId === userId)?.revision;
}

export function recordSavedRevision(userId, revision) {
  return savedCanvases.saveRecord({ userId, createdAt: Date.now(), revision });
}
