import { scoreStep } from '@sureline/core';
import { sortLayers } from '@sureline/core/drawing';
import { scaleTolerance } from '@sureline/core/lessons';
import { useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { createLessonStore } from '../stores/lessonStore';
import { getStepIndex, getStepStrokes } from '../stores/lessonWork';

/** A guide counts as drawn from this coverage (0-100). */
const DRAWN_COVERAGE = 80;

export const MAX_GHOST_PATHS = 4;

function evaluateStep(drawing, step, feedbackByStrokeId) {
  const stepStrokes = getStepStrokes(drawing, step);
  const stepScore = step.scored ? scoreStep(stepStrokes, step) : null;
  const attempts = stepStrokes
    .map((stroke) => ({ stroke, feedback: feedbackByStrokeId[stroke.id] }))
    .filter(({ feedback }) => feedback);
  const remainingGuideIndexes = [...step.guidePaths.keys()].filter(
    (index) => stepScore.guideCoverages[index] < DRAWN_COVERAGE,
  );
  return {
    stepStrokes,
    stepScore,
    attempts,
    remainingGuideIndexes,
    isStepDrawn: remainingGuideIndexes.length === 0,
    feedback: feedbackByStrokeId[stepStrokes.at(-1)?.id] ?? null,
  };
}

/**
 * Plays `sourceLesson` in memory; useLessonSaving adds persistence. The arguments are read once.
 * `toleranceScale` widens every step's tolerance. See createLessonStore for the other options, and
 * for the actions that the result includes.
 *
 * `feedback` is coachStroke's result for the step's last stroke, and `attempts` pairs each scored
 * stroke of the step with its feedback. `stepIndex` is the step's position in `lesson.steps`.
 */
export function useLessonSession(sourceLesson, { toleranceScale = 1, ...storeOptions } = {}) {
  const [{ lesson, store }] = useState(() => {
    const scaledLesson = scaleTolerance(sourceLesson, toleranceScale);
    return { lesson: scaledLesson, store: createLessonStore(scaledLesson, storeOptions) };
  });
  const { history, tool, actions, ...state } = useStore(store);
  const canvasRef = useRef(null);

  const work = history.present;
  const { drawing } = work;
  const stepIndex = getStepIndex(lesson, work);
  const step = lesson.steps[stepIndex];
  const evaluation = useMemo(
    () => evaluateStep(drawing, step, state.feedbackByStrokeId),
    [drawing, step, state.feedbackByStrokeId],
  );
  // The selected layer can be deleted, or its creation undone.
  const layer =
    drawing.layers.find(({ id }) => id === tool.layerId) ?? sortLayers(drawing.layers).at(-1);
  const activeTool = useMemo(() => ({ ...tool, layerId: layer.id }), [tool, layer.id]);

  function replayGhost() {
    const paths = evaluation.remainingGuideIndexes
      .slice(0, MAX_GHOST_PATHS)
      .map((index) => step.guidePaths[index]);
    canvasRef.current?.replayGhost(paths.length > 0 ? { paths } : {});
  }

  return {
    ...state,
    ...evaluation,
    ...actions,
    lesson,
    work,
    drawing,
    step,
    stepIndex,
    tool: activeTool,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    canvasRef,
    replayGhost,
  };
}
