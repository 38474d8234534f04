// A draft is `{lesson, work, attemptId, dailyDate, durationMs, feedbackByStrokeId}`. It holds its
// own copy of the lesson, so it resumes offline, after premium expires and after the lesson changes.
import { listDraftIds, openDraftFiles } from './draftFiles';
import { createOperationQueue } from './operationQueue';

const NAMESPACE = 'draft';
const LESSON_PART_ID = 'lesson';

const enqueueOperation = createOperationQueue();

export const listDraftLessonIds = (userId) => listDraftIds(userId, NAMESPACE);

/** Returns `readDraft()`, `writeDraft(draft)` and `deleteDraft()` for one user's lesson. */
export function openDraftStorage(userId, lessonId) {
  const files = openDraftFiles(userId, NAMESPACE, lessonId);

  async function readDraft() {
    const index = await files.readIndex();
    const lesson = index && (await files.readPart(LESSON_PART_ID));
    if (!lesson) return null;
    const { strokeIds, layers, stepResults, ...fields } = index;
    const strokes = await files.readParts(strokeIds);
    return { ...fields, lesson, work: { drawing: { strokes, layers }, stepResults } };
  }

  function writeDraft({ lesson, work, ...fields }) {
    const { strokes, layers } = work.drawing;
    const strokeIds = strokes.map((stroke) => stroke.id);
    const index = { ...fields, strokeIds, layers, stepResults: work.stepResults };
    const strokeParts = strokes.map((stroke) => [stroke.id, stroke]);
    return files.writeFiles(index, [[LESSON_PART_ID, lesson], ...strokeParts]);
  }

  return {
    readDraft: () => enqueueOperation(readDraft),
    writeDraft: (draft) => enqueueOperation(() => writeDraft(draft)),
    deleteDraft: () => enqueueOperation(files.deleteFiles),
  };
}
