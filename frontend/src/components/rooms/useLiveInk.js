import { createLiveInkSender } from '@sureline/core/rooms';
import { useEffect, useMemo, useRef } from 'react';

/** Unfinished ink is removed after this long without a point, because its sender may be gone. */
const STALE_INK_TIMEOUT_MS = 6000;

/**
 * Shows the other members' unfinished strokes on the canvas of `canvasRef`, and returns the
 * sender for the user's own.
 */
export function useLiveInk({ socket, room, status, blockedUserIds }, canvasRef) {
  const visibleMembersRef = useRef([]);
  useEffect(() => {
    visibleMembersRef.current = room.members.filter(
      ({ id, color }) => color && !blockedUserIds.includes(id),
    );
  }, [blockedUserIds, room.members]);

  useEffect(() => {
    const timersByStrokeId = new Map();
    const finishedStrokeIds = new Set();

    function removeInk(strokeId) {
      timersByStrokeId.delete(strokeId);
      canvasRef.current?.removeLiveInk(strokeId);
    }

    function handleLiveInk(ink) {
      const author = visibleMembersRef.current.find(({ id }) => id === ink.authorId);
      // Between server processes, live ink can arrive after its finished stroke.
      if (!author || finishedStrokeIds.has(ink.id)) return;
      clearTimeout(timersByStrokeId.get(ink.id));
      if (ink.points.length === 0) return removeInk(ink.id);
      timersByStrokeId.set(ink.id, setTimeout(removeInk, STALE_INK_TIMEOUT_MS, ink.id));
      canvasRef.current?.appendLiveInk({ ...ink, color: author.color, label: author.name });
    }

    const handleStroke = ({ stroke }) => finishedStrokeIds.add(stroke.id);

    socket.on('stroke:live', handleLiveInk).on('stroke:added', handleStroke);
    return () => {
      socket.off('stroke:live', handleLiveInk).off('stroke:added', handleStroke);
      timersByStrokeId.forEach((timer) => clearTimeout(timer));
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
