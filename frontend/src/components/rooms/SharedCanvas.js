import { MAX_UNDO_LEVELS } from '@sureline/core/drawing';
import { getVisibleStrokes } from '@sureline/core/rooms';
import { useMemo, useRef, useState } from 'react';
import { CanvasLayout, DEFAULT_TOOL, DrawingCanvas, Toolbar, useCanvasLayout } from '../canvas';
import { AppButton, IconButton } from '../ui';
import { CanvasFooter } from './CanvasFooter';
import { CHILD_BRUSH_WIDTHS, ChildSharedCanvasLayout } from './ChildSharedCanvasLayout';
import { LeaveDialog } from './LeaveDialog';
import { ParticipantList } from './ParticipantList';
import { PeopleDialog, listModeratedMembers } from './PeopleDialog';
import { RoomFrame } from './RoomFrame';
import { ROOM_TYPES } from './roomTypes';
import { useCanvasSaving } from './useCanvasSaving';
import { useLiveInk } from './useLiveInk';

/** The whole screen of a shared canvas or public room. `session` is from useRoomSession. */
export function SharedCanvas({ session }) {
  const { room, ownMember, log, blockedUserIds, status, isChild } = session;
  const { isCompact } = useCanvasLayout();
  const canvasRef = useRef(null);
  const [brushWidth, setBrushWidth] = useState(
    isChild ? CHILD_BRUSH_WIDTHS.thin : DEFAULT_TOOL.width,
  );
  const [undoDepth, setUndoDepth] = useState(0);
  const [isPeopleDialogOpen, setIsPeopleDialogOpen] = useState(false);

  const strokes = useMemo(
    () => getVisibleStrokes(log).filter(({ authorId }) => !blockedUserIds.includes(authorId)),
    [blockedUserIds, log],
  );
  const liveInk = useLiveInk(session, canvasRef);
  const { hasUnsavedStrokes, saveOwnCopy, saveForEveryone, discardDraft } = useCanvasSaving(
    session,
    strokes,
  );

  const hasEnded = status === 'ended';
  const tool = { ...DEFAULT_TOOL, color: ownMember.color, width: brushWidth };
  const lastOwnStroke = strokes.filter(({ authorId }) => authorId === ownMember.id).at(-1);
  const canUndo = Boolean(lastOwnStroke) && undoDepth < MAX_UNDO_LEVELS && !hasEnded;

  function handleStroke(stroke) {
    liveInk.finishStroke(stroke);
    session.addStroke(stroke);
    setUndoDepth((depth) => Math.max(0, depth - 1));
  }

  function handleUndo() {
    session.undoStroke(lastOwnStroke.id);
    setUndoDepth((depth) => depth + 1);
  }

  const canvas = (
    <DrawingCanvas
      ref={canvasRef}
      strokes={strokes}
      tool={tool}
      disabled={hasEnded}
      onPoint={liveInk.addPoint}
      onStroke={handleStroke}
      onStrokeCancel={liveInk.cancelStroke}
    />
  );

  if (isChild) {
    return (
      <RoomFrame session={session} variant="fixed" title="Draw together">
        <ChildSharedCanvasLayout
          session={session}
          tool={tool}
          canUndo={canUndo}
          onUndo={handleUndo}
          onWidthChange={setBrushWidth}
        >
          {canvas}
        </ChildSharedCanvasLayout>
      </RoomFrame>
    );
  }

  const isSaved = strokes.length > 0 && !hasUnsavedStrokes;
  const saveLabel = isSaved ? 'Saved' : 'Save';
  const saveProps = {
    icon: isSaved ? 'checkmark' : 'images-outline',
    disabled: !hasUnsavedStrokes,
    onPress: saveForEveryone,
  };
  const peopleButton = !hasEnded && listModeratedMembers(session).length > 0 && (
    <IconButton
      icon="shield-outline"
      label="People and safety"
      onPress={() => setIsPeopleDialogOpen(true)}
    />
  );
  const appBarButtons = (
    <>
      {peopleButton}
      {isCompact && (
        <AppButton
          title={saveLabel}
          variant="text"
          size="small"
          disabled={saveProps.disabled}
          onPress={saveForEveryone}
        />
      )}
    </>
  );
  const footer = (
    <>
      <CanvasFooter session={session} />
      {!isCompact && <AppButton title={saveLabel} variant="outline" {...saveProps} />}
    </>
  );
  const toolbar = (
    <Toolbar
      tool={tool}
      canUndo={canUndo}
      onToolChange={({ width = brushWidth }) => setBrushWidth(width)}
      onUndo={handleUndo}
    />
  );

  return (
    <RoomFrame
      session={session}
      variant="fixed"
      title={ROOM_TYPES[room.type].title}
      right={appBarButtons}
    >
      <CanvasLayout
        header={<ParticipantList session={session} />}
        footer={footer}
        footerHeight={isCompact ? 100 : 176}
        toolbar={toolbar}
      >
        {canvas}
      </CanvasLayout>
      <LeaveDialog
        isEnabled={hasUnsavedStrokes}
        title="Save before you leave?"
        message="This picture isn't in your Gallery yet."
        onSave={saveOwnCopy}
        onDiscard={discardDraft}
      />
      {isPeopleDialogOpen && (
        <PeopleDialog session={session} onClose={() => setIsPeopleDialogOpen(false)} />
      )}
    </RoomFrame>
  );
}
