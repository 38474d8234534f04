import { DEFAULT_LAYERS } from '@sureline/core/drawing';
import { useEffect, useRef, useState } from 'react';
import { createId } from '../../platform/createId';
import { saveArtwork } from '../../sync/artworkSync';
import { getCanvasRevision, getSavedRevision, recordSavedRevision } from '../../sync/savedCanvases';
import { exportDrawingPng } from '../canvas';
import { showErrorToast, showToast } from '../ui';

const DEFAULT_TITLE = 'Drawn together';

/**
 * Saves `strokes` to the user's Gallery: on request, when another member saves, and for a child
 * also on leaving or when the room ends. An unchanged picture is saved only once, also after a rejoin.
 */
export function useCanvasSaving({ room, ownMember, log, status, isChild, submitEvent }, strokes) {
  const revision = getCanvasRevision(strokes);
  const [savedRevision, setSavedRevision] = useState(() => getSavedRevision(ownMember.id));
  const hasUnsavedStrokes = strokes.length > 0 && revision !== savedRevision;

  /** Resolves to whether the picture is in the Gallery. */
  async function saveOwnCopy() {
    if (!hasUnsavedStrokes) return true;
    setSavedRevision(revision);
    try {
      const drawing = { strokes, layers: DEFAULT_LAYERS };
      const pngBytes = await exportDrawingPng(drawing);
      await saveArtwork(ownMember.id, {
        id: createId(),
        title: room.prompt || DEFAULT_TITLE,
        sessionId: room.id,
        drawing,
        pngBytes,
      });
      await recordSavedRevision(ownMember.id, revision);
    } catch (error) {
      setSavedRevision(savedRevision);
      showErrorToast("We couldn't save your picture", error);
      return false;
    }
    showToast('Saved to your Gallery', { icon: 'images' });
    return true;
  }

  function saveForEveryone() {
    if (room.type === 'canvas' && status !== 'ended') submitEvent('room:save');
    return saveOwnCopy();
  }

  const saveOwnCopyRef = useRef(saveOwnCopy);
  useEffect(() => {
    saveOwnCopyRef.current = saveOwnCopy;
  });

  const { saveSequence } = ownMember;
  const handledSequenceRef = useRef(saveSequence);
  useEffect(() => {
    if (saveSequence === handledSequenceRef.current || log.sequence < saveSequence) return;
    handledSequenceRef.current = saveSequence;
    saveOwnCopyRef.current();
  }, [log.sequence, saveSequence]);

  const isChildDrawing = isChild && status !== 'ended';
  useEffect(() => {
    if (!isChildDrawing) return undefined;
    return () => {
      saveOwnCopyRef.current();
    };
  }, [isChildDrawing]);

  return { hasUnsavedStrokes, saveOwnCopy, saveForEveryone };
}
