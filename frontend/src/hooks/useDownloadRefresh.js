import { useEffect } from 'react';
import { refreshDownloads } from '../sync/downloads';
import { useCourses } from './useCourses';
import { useDaily } from './useDaily';
import { useIsOnline } from './useIsOnline';

/** Keeps the coming week's dailies on the device, and every download up to date. */
export function useDownloadRefresh({ id: userId, kind }) {
  const lessonsById = useCourses().data?.lessonsById;
  const isOnline = useIsOnline();
  // A string, because `assignments` is a new array on every render.
  const joinedDailyIds = useDaily()
    .assignments.map(({ lessonId }) => lessonId)
    .join();

  useEffect(() => {
    if (!isOnline || !lessonsById || !joinedDailyIds) return;
    const dailyLessonIds = kind === 'child' ? [] : joinedDailyIds.split(',');
    // The Downloads screen shows what is missing, and the next start or reconnect tries again.
    refreshDownloads(userId, { dailyLessonIds, lessonsById }).catch(() => {});
  }, [userId, kind, isOnline, lessonsById, joinedDailyIds]);
}
