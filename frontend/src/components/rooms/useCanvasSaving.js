import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getCanvasRevision, getSavedRevision, saveCanvas } from '../../sync/savedCanvases';
import { showErrorToast, showToast } from '../ui';
import { useCanvasDraft } from './useCanvasDraft';

const DEFAULT_TITLE = 'Drawn together';

/**
 * Saves `strokes` to the user's Gallery: on request, when another member saves, and for a child
 * also on leaving or when the room ends. An unchanged picture is saved only once, also after a rejoin.
 */
export function useCanvasSaving(session, strokes) {
  const { room, ownMember, log, status, isChild, submitEvent } = session;
  const canvas = { roomId: room.id, title: room.prompt || DEFAULT_TITLE, strokes };
  const revision = getCanvasRevision(strokes);
  const [savedRevision, setSavedRevision] = useState(() => getSavedRevision(ownMember.id));
  const hasUnsavedStrokes = strokes.length > 0 && revision !== savedRevision;
  const { deleteSavedDraft, discardDraft } = useCanvasDraft(session, canvas);

  /** Resolves to whether the picture is in the Gallery. */
  const saveOwnCopy = useLatestCallback(async () => {
    if (!hasUnsavedStrokes) return true;
    setSavedRevision(revision);
    try {
      await saveCanvas(ownMember.id, canvas);
      await deleteSavedDraft(revision);
    } catch (error) {
      setSavedRevision(savedRevision);
      showErrorToast("We couldn't save your picture", error);
      return false;
    }
    showToast('Saved to your Gallery', { icon: 'images' });
    return true;
  });

  function saveForEveryone() {
    if (room.type === 'canvas' && status !== 'ended') submitEvent('room:save');
    return saveOwnCopy();
  }

  const { saveSequence } = ownMember;
  const handledSequenceRef = useRef(saveSequence);
  useEffect(() => {
    if (saveSequence === handledSequenceRef.current || log.sequence < saveSequence) return;
    handledSequenceRef.current = saveSequence;
    saveOwnCopy();
  }, [log.sequence, saveOwnCopy, saveSequence]);

  const isChildDrawing = isChild && status !== 'ended';
  useEffect(() => {
    if (!isChildDrawing) return undefined;
    return () => {
      saveOwnCopy();
    };
  }, [isChildDrawing, saveOwnCopy]);

  return { hasUnsavedStrokes, saveOwnCopy, saveForEveryone, discardDraft };
}
