import { MAX_UNDO_LEVELS } from './limits.js';

/** Creates an immutable undo history whose current value is `present`. */
export function createHistory(present) {
  return { past: [], present, future: [] };
}

/** Makes `present` the current value, keeps MAX_UNDO_LEVELS earlier ones and clears redo. */
export function pushHistory(history, present) {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_LEVELS), present, future: [] };
}

export function undoHistory(history) {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoHistory(history) {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
