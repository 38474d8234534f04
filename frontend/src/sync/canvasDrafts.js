// A canvas draft is `{roomId, title, strokes, unsentStrokeIds}`: the device's copy of a shared
// picture that the user has neither saved nor discarded.
import { listDraftIds, openDraftFiles } from './draftFiles';
import { createOperationQueue } from './operationQueue';

const NAMESPACE = 'canvas';

const enqueueOperation = createOperationQueue();

export const listDraftRoomCodes = (userId) => listDraftIds(userId, NAMESPACE);

/** Returns `readDraft()`, `writeDraft(draft)` and `deleteDraft()` for one user's room. */
export function openCanvasDraftStorage(userId, roomCode) {
  const files = openDraftFiles(userId, NAMESPACE, roomCode);

  async function readDraft() {
    const index = await files.readIndex();
    if (!index) return null;
    const { strokeIds, ...fields } = index;
    return { ...fields, strokes: await files.readParts(strokeIds) };
  }

  function writeDraft({ strokes, ...fields }) {
    const index = { ...fields, strokeIds: strokes.map((stroke) => stroke.id) };
    const strokeParts = strokes.map((stroke) => [stroke.id, stroke]);
    return files.writeFiles(index, strokeParts);
  }

  return {
    readDraft: () => enqueueOperation(readDraft),
    writeDraft: (draft) => enqueueOperation(() => writeDraft(draft)),
    deleteDraft: () => enqueueOperation(files.deleteFiles),
  };
}
