import { isRoundComplete } from '@sureline/core/trainers';
import { useEffect, useReducer, useRef } from 'react';
import { createId } from '../platform/createId';
import { useCurrentUser } from '../stores/sessionStore';
import { showErrorToast } from '../stores/toasts';
import { createRoundState, reduceRoundState } from '../stores/trainerRound';
import { recordPenUse } from '../sync/pressurePen';
import { saveTrainerResult } from '../sync/trainerSync';
import { useSkillProfile } from './useSkillProfile';

function saveResult(userId, result) {
  saveTrainerResult(userId, result).catch((error) =>
    showErrorToast("This round wasn't saved", error),
  );
}

/** Saves a round when its last attempt is judged, or on unmount if at least half was played. */
function useRoundSaving(userId, { round, result }) {
  const isComplete = isRoundComplete(round);
  const isHalfPlayed = round.attempts.length >= round.exerciseCount / 2;
  const partialResultRef = useRef(null);

  useEffect(() => {
    partialResultRef.current = isHalfPlayed && !isComplete ? result : null;
    if (isComplete) saveResult(userId, result);
  }, [isComplete, isHalfPlayed, result, userId]);

  useEffect(
    () => () => {
      if (partialResultRef.current) saveResult(userId, partialResultRef.current);
    },
    [userId],
  );
}

/**
 * Plays and saves one round of `trainerId` at the active user's difficulty. The options are read on
 * mount, so change the component's `key` to start another round.
 *
 * @param {{exerciseCount?: number, toleranceFactor?: number, isPaused?: boolean}} [options]
 *   `isPaused`, the only live option, holds the timer of a preview while something covers it
 */
export function useTrainerRound(trainerId, { isPaused = false, ...roundOptions } = {}) {
  const user = useCurrentUser();
  const { profile } = useSkillProfile();
  const [state, dispatch] = useReducer(reduceRoundState, null, () =>
    createRoundState({
      ...roundOptions,
      trainerId,
      profile,
      seed: user.id,
      isLeftHanded: user.leftHanded,
      resultId: createId(),
      time: Date.now(),
    }),
  );
  const { round, phase } = state;
  useRoundSaving(user.id, state);

  useEffect(() => {
    if (phase !== 'preview' || isPaused) return undefined;
    const endPreview = () => dispatch({ type: 'endPreview' });
    const timer = setTimeout(endPreview, round.exercise.preview.durationMs);
    return () => clearTimeout(timer);
  }, [phase, isPaused, round.exercise]);

  return {
    ...state,
    isComplete: isRoundComplete(round),
    addStroke(stroke) {
      recordPenUse(user.id, stroke);
      dispatch({ type: 'addStroke', stroke, time: Date.now() });
    },
    undoStroke: () => dispatch({ type: 'undo' }),
    advanceExercise: () => dispatch({ type: 'advance', time: Date.now() }),
  };
}
