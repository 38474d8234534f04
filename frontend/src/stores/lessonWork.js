// A lesson's `work` is `{drawing, stepResults}`: an immutable value that undo restores as a whole.
// `stepResults` has one entry for each completed step, so its length is the current step's index.
import { coachStroke, pickLessonTip, scoreLesson, scoreStep } from '@sureline/core';
import {
  CONSTRUCTION_LAYER_ID,
  DEFAULT_LAYERS,
  MAX_UNDO_LEVELS,
  createHistory,
  createLayer,
  updateLayer,
} from '@sureline/core/drawing';
import { clamp, interpolate } from '@sureline/core/geometry';

const MIN_CONSTRUCTION_OPACITY = 0.25;

const isConstructionStep = (step) => step.layerId === CONSTRUCTION_LAYER_ID;

export function createWork(lesson) {
  const layers = lesson.steps.some(isConstructionStep)
    ? [createLayer(CONSTRUCTION_LAYER_ID, 'Sketch', 0), { ...DEFAULT_LAYERS[0], order: 1 }]
    : DEFAULT_LAYERS;
  return { drawing: { strokes: [], layers }, stepResults: [] };
}

export function getStepIndex(lesson, work) {
  return Math.min(work.stepResults.length, lesson.steps.length - 1);
}

export function getStepStrokes(drawing, step) {
  return drawing.strokes.filter((stroke) => stroke.stepIndex === step.index);
}

/** Returns the kind of stroke that `step` asks for. */
export function getStepStrokeKind(step) {
  return step.kind === 'fill' ? 'fill' : 'ink';
}

export function isScoredStroke(stroke, step) {
  return step.scored && stroke.kind === getStepStrokeKind(step);
}

/** `stepResult` is an entry of a work's `stepResults` or of its summary's `stepScores`. */
export function isSkippedStep(stepResult) {
  return stepResult.score === 0;
}

function setStrokes(work, strokes) {
  return { ...work, drawing: { ...work.drawing, strokes } };
}

/**
 * Adds `drawnStroke` to `work` and returns `{work, feedback}`; `feedback` is null if it is unscored.
 * A scored lasso takes the colour and depth of its region, and a redraw removes weaker attempts.
 */
export function addStrokeToWork(work, step, drawnStroke) {
  const { strokes } = work.drawing;
  const stroke = { ...drawnStroke, stepIndex: step.index };
  if (!isScoredStroke(stroke, step))
    return { work: setStrokes(work, [...strokes, stroke]), feedback: null };

  const earlierStrokes = getStepStrokes(work.drawing, step);
  const feedback = coachStroke(stroke, step, earlierStrokes);
  if (stroke.kind === 'fill' && feedback.guideIndex >= 0) {
    stroke.color = step.guideColors[feedback.guideIndex];
    stroke.depth = step.guideDepths[feedback.guideIndex];
  }
  const { replacedStrokeIndexes } = scoreStep([...earlierStrokes, stroke], step);
  const replacedStrokes = new Set(replacedStrokeIndexes.map((index) => earlierStrokes[index]));
  const keptStrokes = strokes.filter((other) => !replacedStrokes.has(other));
  return { work: setStrokes(work, [...keptStrokes, stroke]), feedback };
}

/** Construction lines fade after the last step that draws them, and are hidden in the Final step. */
function fadeConstructionLayer(drawing, steps, stepIndex) {
  const fadeStartIndex = steps.map(isConstructionStep).lastIndexOf(true);
  const fadeLength = Math.max(1, steps.length - 1 - fadeStartIndex);
  const fraction = clamp((stepIndex - fadeStartIndex) / fadeLength, 0, 1);
  return updateLayer(drawing, CONSTRUCTION_LAYER_ID, {
    opacity: interpolate(1, MIN_CONSTRUCTION_OPACITY, Math.sqrt(fraction)),
    visible: fraction < 1,
  });
}

/** Records the score of the current step and moves to the next. Later edits cannot change it. */
export function completeStepOfWork(work, lesson, feedbackByStrokeId) {
  const step = lesson.steps[work.stepResults.length];
  const strokes = getStepStrokes(work.drawing, step);
  const { accuracy, confidence, score } = scoreStep(strokes, step);
  const faultIds = strokes.flatMap((stroke) => feedbackByStrokeId[stroke.id]?.fault ?? []);
  const stepResults = [
    ...work.stepResults,
    { stepIndex: step.index, accuracy, confidence, score, faultIds },
  ];
  return {
    stepResults,
    drawing: fadeConstructionLayer(work.drawing, lesson.steps, stepResults.length),
  };
}

/** Returns a history in which the strokes of a resumed step can still be undone one by one. */
export function restoreHistory(work, step) {
  const { strokes } = work.drawing;
  const levelCount = Math.min(MAX_UNDO_LEVELS, getStepStrokes(work.drawing, step).length);
  const past = Array.from({ length: levelCount }, (_value, index) =>
    setStrokes(work, strokes.slice(0, strokes.length - levelCount + index)),
  );
  return { ...createHistory(work), past };
}

/** Returns `{score, stars, stepScores, faults, tip}` for finished `work`. */
export function summarizeWork({ stepResults }) {
  const stepScores = stepResults.map(({ faultIds, ...stepScore }) => stepScore);
  const faultIds = stepResults.flatMap((stepResult) => stepResult.faultIds);
  const faults = {};
  for (const faultId of faultIds) faults[faultId] = (faults[faultId] ?? 0) + 1;
  return {
    ...scoreLesson(stepScores),
    stepScores,
    faults,
    tip: pickLessonTip(stepScores, faultIds),
  };
}
