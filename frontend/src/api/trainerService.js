import { apiClient } from './client';

/** Without `ownerId`, fetches the active user's history. */
export const fetchTrainerHistory = (ownerId) =>
  apiClient.get('/trainers/history', { params: { userId: ownerId } });

export const postTrainerResult = (userId, result) =>
  apiClient.post('/trainers/results', result, { userId });
