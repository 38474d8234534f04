import { pushHistory, redoHistory, undoHistory, updateLayer } from '@sureline/core/drawing';
import { getPolylineLength } from '@sureline/core/geometry';
import { createStore } from 'zustand';
import { createId } from '../platform/createId';
import { canvasColors } from '../styles/canvasColors';
import {
  addStrokeToWork,
  completeStepOfWork,
  createWork,
  getStepIndex,
  getStepStrokeKind,
  restoreHistory,
} from './lessonWork';

/** Time between two actions counts as practice up to this limit. */
const MAX_IDLE_MS = 60_000;
/** A shorter lasso is a tap, which encloses nothing. */
const MIN_LASSO_LENGTH = 12;

function createStepTool(step) {
  return {
    kind: getStepStrokeKind(step),
    color: step.color,
    width: step.brushWidth,
    layerId: step.layerId,
  };
}

/** In a guided step the step's tool keeps the step's colour, and the other tool starts from its own. */
function getToolColor(lesson, step, kind) {
  const sourceStep = [step, ...lesson.steps].find((other) => getStepStrokeKind(other) === kind);
  return sourceStep?.color ?? canvasColors.defaultFill;
}

/**
 * Creates the store of one attempt at `lesson`, optionally resumed from `draft`.
 * With `canUndoSteps` off, completing a step clears the undo history.
 */
export function createLessonStore(lesson, { draft, canUndoSteps = true } = {}) {
  const getStep = (work) => lesson.steps[getStepIndex(lesson, work)];
  let lastActionTime = Date.now();

  function createInitialState(work) {
    const step = getStep(work);
    return {
      history: restoreHistory(work, step),
      tool: createStepTool(step),
      hasTappedLasso: false,
    };
  }

  return createStore((set, get) => {
    function setHistory(history, changes) {
      const state = get();
      const step = getStep(history.present);
      const elapsedMs = Math.max(0, Date.now() - lastActionTime);
      lastActionTime = Date.now();
      set({
        history,
        // The server ignores a repeated id, so changed work must not reuse one that a failed save sent.
        attemptId: createId(),
        tool: step === getStep(state.history.present) ? state.tool : createStepTool(step),
        durationMs: state.durationMs + Math.min(elapsedMs, MAX_IDLE_MS),
        hasTappedLasso: false,
        ...changes,
      });
    }

    function addStroke(stroke) {
      if (stroke.kind === 'fill' && getPolylineLength(stroke.points) < MIN_LASSO_LENGTH) {
        set({ hasTappedLasso: true });
        return;
      }
      const { history, feedbackByStrokeId } = get();
      const { work, feedback } = addStrokeToWork(history.present, getStep(history.present), stroke);
      // Drawing on a hidden layer shows it, so that no stroke seems to vanish.
      const isHidden = work.drawing.layers.some(
        (layer) => layer.id === stroke.layerId && !layer.visible,
      );
      const drawing = isHidden
        ? updateLayer(work.drawing, stroke.layerId, { visible: true })
        : work.drawing;
      setHistory(
        pushHistory(history, { ...work, drawing }),
        feedback && { feedbackByStrokeId: { ...feedbackByStrokeId, [stroke.id]: feedback } },
      );
    }

    function completeStep() {
      const { history, feedbackByStrokeId } = get();
      if (!lesson.steps[history.present.stepResults.length]?.scored) return;
      const work = completeStepOfWork(history.present, lesson, feedbackByStrokeId);
      const nextHistory = pushHistory(history, work);
      setHistory(canUndoSteps ? nextHistory : { ...nextHistory, past: [] });
    }

    function changeTool(changes) {
      const { history, tool } = get();
      const step = getStep(history.present);
      const { kind = tool.kind } = changes;
      const color =
        step.scored && kind !== tool.kind ? getToolColor(lesson, step, kind) : tool.color;
      set({ tool: { ...tool, color, ...changes }, hasTappedLasso: false });
    }

    function editDrawing(drawing) {
      const { history } = get();
      setHistory(pushHistory(history, { ...history.present, drawing }));
    }

    function restartLesson() {
      const { history, tool } = createInitialState(createWork(lesson));
      setHistory(history, { tool, durationMs: 0, feedbackByStrokeId: {} });
    }

    return {
      ...createInitialState(draft?.work ?? createWork(lesson)),
      attemptId: draft?.attemptId ?? createId(),
      durationMs: draft?.durationMs ?? 0,
      feedbackByStrokeId: draft?.feedbackByStrokeId ?? {},
      actions: {
        addStroke,
        completeStep,
        changeTool,
        editDrawing,
        undo: () => setHistory(undoHistory(get().history)),
        redo: () => setHistory(redoHistory(get().history)),
        restartLesson,
      },
    };
  });
}
