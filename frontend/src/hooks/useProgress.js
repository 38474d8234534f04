import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchProgress } from '../api/progressService';
import { useOutboxItems } from '../sync/outbox';
import { indexProgress, PROGRESS_QUERY_KEY } from '../sync/progressSync';

/** LessonProgress by lesson id: the server's records merged with those still in the outbox. */
export function useProgress() {
  const { data: records } = useQuery({ queryKey: PROGRESS_QUERY_KEY, queryFn: fetchProgress });
  const unsentItems = useOutboxItems('progress');
  return useMemo(
    () => indexProgress([...(records ?? []), ...unsentItems.map((item) => item.payload)]),
    [records, unsentItems],
  );
}
