import { addResultToHistory, buildSkillProfile } from '@sureline/core/trainers';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchTrainerHistory } from '../api/trainerService';
import { useOutboxItems } from '../sync/outbox';
import { TRAINER_HISTORY_QUERY_KEY, TRAINER_RESULT_TYPE } from '../sync/trainerSync';

/**
 * The active user's trainer `history` and skill `profile`, with results still in the outbox.
 * `isLoading` is true only during the first try at a history that this device has never held.
 */
export function useSkillProfile() {
  const query = useQuery({
    queryKey: TRAINER_HISTORY_QUERY_KEY,
    queryFn: () => fetchTrainerHistory(),
  });
  const unsentItems = useOutboxItems(TRAINER_RESULT_TYPE);
  const history = useMemo(
    () => unsentItems.map((item) => item.payload).reduce(addResultToHistory, query.data ?? {}),
    [query.data, unsentItems],
  );
  const profile = useMemo(() => buildSkillProfile(history), [history]);
  return { history, profile, query, isLoading: query.isLoading && query.failureCount === 0 };
}

/** A query of the skill profile of the active user's child or pupil `childId`. */
export function useChildSkillProfile(childId) {
  return useQuery({
    queryKey: [...TRAINER_HISTORY_QUERY_KEY, childId],
    queryFn: () => fetchTrainerHistory(childId),
    select: buildSkillProfile,
    staleTime: 0,
  });
}
