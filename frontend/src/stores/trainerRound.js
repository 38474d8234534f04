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

/** `options` are those of createRound. Its `seed` must be a UUID, and becomes the result's id. */
export function createRoundState(options, time) {
  return { ...startExercise(createRound(options), time), drawnAttempts: [], result: null };
}

function judgeStrokes(state, strokes, time) {
  const round = submitAttempt(state.round, strokes);
  const exerciseMs = Math.max(0, Math.min(time - state.startTime, MAX_EXERCISE_MS));
  return {
    round,
    phase: 'judged',
    drawnAttempts: [...state.drawnAttempts, { strokes, score: round.judgement.score }],
    result: createRoundResult(round, {
      id: round.seed,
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
