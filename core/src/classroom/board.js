import { findCommonFault } from './commonFault.js';

export const PENS_DOWN_MINUTES = 15;
export const HELP_MISS_COUNT = 3;
export const HELP_IDLE_MS = 90_000;

/** The statuses of a pupil who may need help. */
export const HELP_STATUSES = ['lockedOut', 'struggling', 'idle'];

const LESSON_STATUSES = ['drawing', 'struggling', 'idle'];

/**
 * Returns one of HELP_STATUSES, 'absent', 'offline', 'home', 'drawing', 'finished', 'trainer' or
 * 'group'. `tile` is undefined until the pupil has connected. `idleMs` is the age of its report.
 */
export function getTileStatus({ tile, isLockedOut, idleMs }) {
  if (!tile?.isOnline && isLockedOut) return 'lockedOut';
  if (!tile) return 'absent';
  const { isOnline, activity, lesson } = tile;
  if (isOnline && (activity === 'trainer' || activity === 'group')) return activity;
  if (lesson?.isFinished) return 'finished';
  if (!isOnline) return 'offline';
  if (activity === 'home' || !lesson) return 'home';
  if (lesson.missCount >= HELP_MISS_COUNT) return 'struggling';
  return idleMs >= HELP_IDLE_MS ? 'idle' : 'drawing';
}

/**
 * Counts the board's `entries`, each `{status, tile}`. `lessonId` is the lesson that every pupil
 * who is drawing has open, or null if they differ.
 */
export function summarizeBoard(entries) {
  const filterEntries = (statuses) => entries.filter(({ status }) => statuses.includes(status));
  const lessonIds = filterEntries(LESSON_STATUSES).map(({ tile }) => tile.lesson.lessonId);
  return {
    onlineCount: entries.filter(({ tile }) => tile?.isOnline).length,
    drawingCount: filterEntries([...LESSON_STATUSES, 'trainer', 'group']).length,
    finishedCount: filterEntries(['finished']).length,
    helpCount: filterEntries(HELP_STATUSES).length,
    lessonId:
      new Set(lessonIds).size === 1 && filterEntries(['trainer', 'group']).length === 0
        ? lessonIds[0]
        : null,
    commonFault: findCommonFault(entries.map(({ tile }) => tile?.lesson?.faults ?? {})),
  };
}
