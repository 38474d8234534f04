import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchDaily } from '../api/courseService';
import { useToday } from './useToday';

/**
 * `{ date, lessonId, assignments }` for the local day. One cached response covers the coming week,
 * so `lessonId` is known offline; it is undefined beyond that week.
 */
export function useDaily() {
  const today = useToday();
  const { data, refetch } = useQuery({ queryKey: ['daily'], queryFn: () => fetchDaily(today) });
  const fetchedDate = data?.date;

  useEffect(() => {
    if (fetchedDate && fetchedDate !== today) refetch({ cancelRefetch: false });
  }, [fetchedDate, today, refetch]);

  const assignments = data ? [{ date: data.date, lessonId: data.lessonId }, ...data.upcoming] : [];
  const lessonId = assignments.find(({ date }) => date === today)?.lessonId;
  return { date: today, lessonId, assignments };
}
