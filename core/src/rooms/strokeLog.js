// A client's immutable copy of a room's stroke log. An entry is `{sequence, stroke}` for an added
// stroke and `{sequence, strokeId}` for a removed one.

export const EMPTY_STROKE_LOG = {
  sequence: 0,
  strokes: [],
  /** Entries that arrived before their predecessors, by sequence. */
  bufferedEntries: {},
  /** Local changes that the log does not hold yet. */
  pendingStrokes: [],
  pendingUndoIds: [],
};

const omitStroke = (strokes, strokeId) => strokes.filter(({ id }) => id !== strokeId);

function applyEntry(log, { sequence, stroke, strokeId }) {
  if (stroke) {
    const pendingStrokes = omitStroke(log.pendingStrokes, stroke.id);
    return { ...log, sequence, strokes: [...log.strokes, stroke], pendingStrokes };
  }
  return {
    ...discardPendingChanges(log, strokeId),
    sequence,
    strokes: omitStroke(log.strokes, strokeId),
  };
}

/** Applies `entries` once each and in sequence order, whatever order they arrive in. */
export function applyLogEntries(log, entries) {
  const bufferedEntries = { ...log.bufferedEntries };
  for (const entry of entries) {
    if (entry.sequence > log.sequence) bufferedEntries[entry.sequence] = entry;
  }
  let nextLog = log;
  while (nextLog.sequence + 1 in bufferedEntries) {
    nextLog = applyEntry(nextLog, bufferedEntries[nextLog.sequence + 1]);
    delete bufferedEntries[nextLog.sequence];
  }
  return { ...nextLog, bufferedEntries };
}

export function addPendingStroke(log, stroke) {
  return { ...log, pendingStrokes: [...log.pendingStrokes, stroke] };
}

export function addPendingUndo(log, strokeId) {
  return { ...log, pendingUndoIds: [...log.pendingUndoIds, strokeId] };
}

export function discardPendingChanges(log, strokeId) {
  return {
    ...log,
    pendingStrokes: omitStroke(log.pendingStrokes, strokeId),
    pendingUndoIds: log.pendingUndoIds.filter((id) => id !== strokeId),
  };
}

/** Returns the strokes to paint: those of the log, with the pending changes applied on top. */
export function getVisibleStrokes({ strokes, pendingStrokes, pendingUndoIds }) {
  return [...strokes, ...pendingStrokes].filter(({ id }) => !pendingUndoIds.includes(id));
}
