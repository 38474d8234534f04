import { useQuery } from '@tanstack/react-query';
import { fetchLesson, fetchLessonPicture } from '../api/courseService';

// Both refresh once after being restored from the device, and not again while in memory.

export function getLessonQueryOptions(lessonId) {
  return {
    queryKey: ['lesson', lessonId],
    queryFn: () => fetchLesson(lessonId),
    staleTime: Infinity,
  };
}

export function getPictureQueryOptions(lessonId) {
  return {
    queryKey: ['picture', lessonId],
    queryFn: () => fetchLessonPicture(lessonId),
    staleTime: Infinity,
  };
}

export function useLesson(lessonId) {
  return useQuery(getLessonQueryOptions(lessonId));
}
