import { MAX_STROKE_POINTS } from '@sureline/core/drawing';
import { createLiveInkSender } from '@sureline/core/rooms';
import { useEffect, useMemo, useRef } from 'react';

/** Unfinished ink is removed after this long without a point, because its sender may be gone. */
const STALE_INK_TIMEOUT_MS = 6000;

/**
 * Shows the other members' unfinished strokes on the canvas of `canvasRef`, and returns the
 * sender for the user's own.
 */
export function useLiveInk({ socket, room, ownMember, status, blockedUserIds }, canvasRef) {
  const visibleMembersRef = useRef([]);
  useEffect(() => {
    visibleMembersRef.current = room.members.filter(
      ({ id, color }) => color && id !== ownMember.id && !blockedUserIds.includes(id),
    );
  }, [blockedUserIds, ownMember.id, room.members]);

  useEffect(() => {
    /** Each author has at most one unfinished stroke: `{id, pointCount, timer}`. */
    const strokesByAuthorId = new Map();
    const finishedStrokeIds = new Set();

    function removeInk(authorId) {
      canvasRef.current?.removeLiveInk(strokesByAuthorId.get(authorId)?.id);
      strokesByAuthorId.delete(authorId);
    }

    function showInk({ authorId, ...ink }) {
      const author = visibleMembersRef.current.find(({ id }) => id === authorId);
      // Between server processes, live ink can arrive after its finished stroke.
      if (!author || finishedStrokeIds.has(ink.id)) return;
      const previous = strokesByAuthorId.get(authorId);
      clearTimeout(previous?.timer);
      const isContinuation = previous?.id === ink.id && ink.points.length > 0;
      if (!isContinuation) removeInk(authorId);

      const pointCount = (isContinuation ? previous.pointCount : 0) + ink.points.length;
      const timer = setTimeout(removeInk, STALE_INK_TIMEOUT_MS, authorId);
      strokesByAuthorId.set(authorId, { id: ink.id, pointCount, timer });
      if (pointCount > MAX_STROKE_POINTS) return;
      canvasRef.current?.appendLiveInk({ ...ink, color: author.color, label: author.name });
    }

    const handleLiveInk = (inks) => inks.forEach(showInk);
    const handleStroke = ({ stroke }) => finishedStrokeIds.add(stroke.id);

    socket.on('stroke:live', handleLiveInk).on('stroke:added', handleStroke);
    return () => {
      socket.off('stroke:live', handleLiveInk).off('stroke:added', handleStroke);
      strokesByAuthorId.forEach(({ timer }) => clearTimeout(timer));
    };
  }, [canvasRef, socket]);

  return useMemo(
    () =>
      createLiveInkSender((batch) => {
        if (status === 'joined' && socket.connected) socket.emit('stroke:live', batch);
      }),
    [socket, status],
  );
}
