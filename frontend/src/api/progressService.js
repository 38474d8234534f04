import { apiClient } from './client';

export const fetchProgress = () => apiClient.get('/progress');

export const putProgress = (userId, progress) => apiClient.put('/progress', progress, { userId });
