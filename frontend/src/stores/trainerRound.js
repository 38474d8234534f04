import {
  advanceRound,
  createRound,
  createRoundResult,
  getTrainer,
  isDab,
  isRoundComplete,
  submitAttempt,
} from '@sureline/core/trainers';

/** Time beyond this in one exercise is a break, and does not count as practice. */
const MAX_EXERCISE_MS = 60_000;

function startExercise(round, time) {
  const phase = round.exercise.preview ? 'preview' : 'drawing';
  return { round, phase, strokes: [], rejection: null, startTime: time };
}

/** Takes the options of createRound, the id for the round's result and the current `time`. */
export function createRoundState({ resultId, time, ...roundOptions }) {
  const exerciseState = startExercise(createRound(roundOptions), time);
  return { ...exerciseState, resultId, result: null, lastAdvice: null, drawnAttempts: [] };
}

function judgeStrokes(state, strokes, time) {
  const round = submitAttempt(state.round, strokes);
  const exerciseMs = Math.max(0, Math.min(time - state.startTime, MAX_EXERCISE_MS));
  return {
    round,
    phase: 'judged',
    lastAdvice: round.judgement.mistakeId ? round.judgement.message : null,
    drawnAttempts: [
      ...state.drawnAttempts,
      { strokes, marks: round.exercise.marks, score: round.judgement.score },
    ],
    result: createRoundResult(round, {
      id: state.resultId,
      finishedAt: new Date(time).toISOString(),
      durationMs: (state.result?.durationMs ?? 0) + exerciseMs,
    }),
  };
}

function addStroke(state, { stroke, time }) {
  const { trainerId, exercise } = state.round;
  if (isDab(stroke)) return { ...state, rejection: 'dab' };
  if (getTrainer(trainerId).needsPressure && !stroke.hasPressure) {
    return { ...state, rejection: 'noPressure' };
  }
  const strokes = [...state.strokes, stroke];
  const isAttemptComplete = strokes.length === exercise.strokeCount;
  const judged = isAttemptComplete ? judgeStrokes(state, strokes, time) : {};
  return { ...state, strokes, rejection: null, ...judged };
}

/** Each exercise passes through the phases 'preview' (optional), 'drawing' and 'judged'. */
export function reduceRoundState(state, action) {
  const { phase, round, strokes } = state;
  if (action.type === 'endPreview' && phase === 'preview') return { ...state, phase: 'drawing' };
  if (action.type === 'addStroke' && phase === 'drawing') return addStroke(state, action);
  if (action.type === 'undo' && phase === 'drawing') {
    return { ...state, strokes: strokes.slice(0, -1) };
  }
  if (action.type === 'advance' && phase === 'judged' && !isRoundComplete(round)) {
    return { ...state, ...startExercise(advanceRound(round), action.time) };
  }
  return state;
}
