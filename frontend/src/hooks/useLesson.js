import { useQuery } from '@tanstack/react-query';
import { fetchLesson, fetchLessonPicture } from '../api/courseService';
import { getActiveUserId } from '../stores/sessionStore';
import { readDownloadedLesson } from '../sync/downloads';

const readDownload = (lessonId) => readDownloadedLesson(getActiveUserId(), lessonId);

/** A downloaded lesson opens without a request. Other lessons are not kept on the device. */
export function getLessonQueryOptions(lessonId) {
  return {
    queryKey: ['lesson', lessonId],
    queryFn: async () => (await readDownload(lessonId)) ?? fetchLesson(lessonId),
    persister: undefined,
    staleTime: Infinity,
  };
}

/** A picture refreshes once after being restored from the device, and not again while in memory. */
export function getPictureQueryOptions(lessonId) {
  return {
    queryKey: ['picture', lessonId],
    queryFn: async () => (await readDownload(lessonId))?.picture ?? fetchLessonPicture(lessonId),
    staleTime: Infinity,
  };
}

export function useLesson(lessonId) {
  return useQuery(getLessonQueryOptions(lessonId));
}
