import { createGuideTracker } from '@sureline/core';
import { useEffect, useMemo, useRef } from 'react';
import { MAX_GHOST_PATHS } from '../../hooks/useLessonSession';
import { isScoredStroke } from '../../stores/lessonWork';
import { DrawingCanvas } from '../canvas';
import { createFeedbackMarks, createStepMarks } from './lessonMarks';

/** The canvas of `session` (from useLessonSession) with its guides, ghost pen, live cues and halos. */
export function LessonCanvas({ session, showsScore = !session.lesson.isCalm, disabled }) {
  const { lesson, step, drawing, attempts, remainingGuideIndexes, canvasRef } = session;
  const trackerRef = useRef(null);

  const ghostPaths = useMemo(() => step.guidePaths.slice(0, MAX_GHOST_PATHS), [step]);
  const marks = useMemo(() => {
    if (!step.scored) return undefined;
    return [
      ...createFeedbackMarks(attempts, {
        strokes: drawing.strokes,
        remainingPaths: remainingGuideIndexes.map((index) => step.guidePaths[index]),
        showsScore,
      }),
      ...createStepMarks(step, remainingGuideIndexes),
    ];
  }, [attempts, drawing.strokes, remainingGuideIndexes, showsScore, step]);

  // The new step's guides may lie outside a zoomed view.
  useEffect(() => {
    canvasRef.current?.resetZoom();
  }, [canvasRef, step]);

  function handleStrokeStart(header) {
    trackerRef.current = isScoredStroke(header, step) ? createGuideTracker(step) : null;
  }

  function handlePoint(point) {
    if (!trackerRef.current) return;
    const { coveredSegments, isDrifting } = trackerRef.current.addPoint(point);
    canvasRef.current?.lightSegments(coveredSegments);
    canvasRef.current?.setDrifting(isDrifting);
  }

  return (
    <DrawingCanvas
      ref={canvasRef}
      strokes={drawing.strokes}
      layers={drawing.layers}
      backdrop={lesson.backdrop}
      marks={marks}
      ghostPaths={ghostPaths}
      tool={session.tool}
      disabled={disabled}
      onStrokeStart={handleStrokeStart}
      onPoint={handlePoint}
      onStroke={session.addStroke}
    />
  );
}
