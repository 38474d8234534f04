import { apiClient } from './client';

export const fetchCourses = () => apiClient.get('/courses');

export const fetchLesson = (lessonId, userId) =>
  apiClient.get(`/lessons/${encodeURIComponent(lessonId)}`, { userId });

export const fetchLessonPicture = (lessonId) =>
  apiClient.get(`/lessons/${encodeURIComponent(lessonId)}/picture`);

export const fetchDaily = (date) => apiClient.get('/daily', { params: { date } });
