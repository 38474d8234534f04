import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { openCanvasDraftStorage } from '../../sync/canvasDrafts';
import { lockCanvasDraft } from '../../sync/canvasRecovery';
import { getCanvasRevision, getSavedRevision } from '../../sync/savedCanvases';
import { showErrorToast } from '../ui';

/**
 * Keeps an unsaved picture that the user has drawn in on the device, so that it outlives the app.
 * `canvas` is `{roomId, title, strokes}`.
 * After a rejoin it first sends the previous draft's strokes that never reached the server.
 */
export function useCanvasDraft(session, canvas) {
  const { strokes } = canvas;
  const { room, ownMember, log, addStroke } = session;
  const [storage] = useState(() => openCanvasDraftStorage(ownMember.id, room.code));
  const [joinSequence] = useState(room.sequence);
  const [isWritable, setIsWritable] = useState(false);
  const writtenRevisionRef = useRef(null);
  const hasFailedRef = useRef(false);

  useEffect(() => lockCanvasDraft(room.code), [room.code]);

  const reportFailureOnce = useLatestCallback((error) => {
    if (!hasFailedRef.current) showErrorToast("Your drawing isn't being saved", error);
    hasFailedRef.current = true;
  });

  const resumeDraft = useLatestCallback((draft) => {
    const loggedStrokeIds = new Set(log.strokes.map(({ id }) => id));
    for (const stroke of draft?.strokes ?? []) {
      const isUnsent = draft.unsentStrokeIds.includes(stroke.id) && !loggedStrokeIds.has(stroke.id);
      if (isUnsent) addStroke(stroke);
    }
    setIsWritable(true);
  });

  const isLogLoaded = log.sequence >= joinSequence;
  useEffect(() => {
    if (isLogLoaded) storage.readDraft().then(resumeDraft, reportFailureOnce);
  }, [isLogLoaded, reportFailureOnce, resumeDraft, storage]);

  const updateDraft = useLatestCallback(() => {
    const revision = getCanvasRevision(strokes);
    writtenRevisionRef.current = revision;
    const isSaved = revision === getSavedRevision(ownMember.id);
    const hasOwnStrokes = strokes.some(({ authorId }) => authorId === ownMember.id);
    if (isSaved || !hasOwnStrokes) return storage.deleteDraft();
    const unsentStrokeIds = log.pendingStrokes.map(({ id }) => id);
    return storage.writeDraft({ ...canvas, unsentStrokeIds });
  });

  useEffect(() => {
    if (isWritable) updateDraft().catch(reportFailureOnce);
  }, [isWritable, reportFailureOnce, strokes, updateDraft]);

  /** Deletes the draft unless it has changed since `savedRevision`. */
  async function deleteSavedDraft(savedRevision) {
    if (savedRevision === writtenRevisionRef.current) await storage.deleteDraft();
  }

  function discardDraft() {
    setIsWritable(false);
    storage.deleteDraft();
  }

  return { deleteSavedDraft, discardDraft };
}
