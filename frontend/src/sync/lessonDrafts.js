// A draft is `{lesson, work, attemptId, dailyDate, durationMs, feedbackByStrokeId}`. It holds its
// own copy of the lesson, so it resumes offline, after premium expires and after the lesson changes.
// The lesson and each stroke are written once to their own files, so saving a stroke does not
// rewrite the drawing. The index file is written last and names only files that exist.
import { deleteFile, listFileNames, readJsonFile, writeJsonFile } from '../platform/fileStore';

const INDEX_PART = 'index';
const LESSON_PART = 'lesson';
const INDEX_FILE_PATTERN = /^draft\.(.+)\.index\.json$/;

let lastOperation = Promise.resolve();

/** Runs draft operations one at a time, so that a read or delete sees every earlier write. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

export async function listDraftLessonIds(userId) {
  const matches = (await listFileNames(userId)).map((name) => name.match(INDEX_FILE_PATTERN));
  return matches.filter(Boolean).map((match) => decodeURIComponent(match[1]));
}

/** Returns `readDraft()`, `writeDraft(draft)` and `deleteDraft()` for one user's lesson. */
export function openDraftStorage(userId, lessonId) {
  const prefix = `draft.${encodeURIComponent(lessonId)}.`;
  const readPart = (part) => readJsonFile(userId, `${prefix}${part}.json`);
  const writePart = (part, value) => writeJsonFile(userId, `${prefix}${part}.json`, value);
  const storedParts = new Set();

  async function writePartOnce(part, value) {
    await writePart(part, value);
    storedParts.add(part);
  }

  async function readDraft() {
    const index = await readPart(INDEX_PART);
    const lesson = index && (await readPart(LESSON_PART));
    if (!lesson) return null;
    const { strokeIds, layers, stepResults, ...fields } = index;
    // Another browser tab that finished the lesson may have deleted some of the strokes.
    const strokes = (await Promise.all(strokeIds.map(readPart))).filter(Boolean);
    for (const part of [LESSON_PART, ...strokes.map((stroke) => stroke.id)]) storedParts.add(part);
    return { ...fields, lesson, work: { drawing: { strokes, layers }, stepResults } };
  }

  async function writeDraft({ lesson, work, ...fields }) {
    const { strokes, layers } = work.drawing;
    const parts = [[LESSON_PART, lesson], ...strokes.map((stroke) => [stroke.id, stroke])];
    const newParts = parts.filter(([part]) => !storedParts.has(part));
    await Promise.all(newParts.map(([part, value]) => writePartOnce(part, value)));
    const strokeIds = strokes.map((stroke) => stroke.id);
    await writePart(INDEX_PART, { ...fields, strokeIds, layers, stepResults: work.stepResults });
  }

  async function deleteDraft() {
    storedParts.clear();
    await deleteFile(userId, `${prefix}${INDEX_PART}.json`);
    const fileNames = (await listFileNames(userId)).filter((name) => name.startsWith(prefix));
    await Promise.all(fileNames.map((fileName) => deleteFile(userId, fileName)));
  }

  return {
    readDraft: () => enqueueOperation(readDraft),
    writeDraft: (draft) => enqueueOperation(() => writeDraft(draft)),
    deleteDraft: () => enqueueOperation(deleteDraft),
  };
}
