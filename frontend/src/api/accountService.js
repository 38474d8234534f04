import { apiClient } from './client';

export const signIn = (credentials) => apiClient.post('/auth/signin', credentials);

export const fetchProfile = (userId) => apiClient.get('/me', { userId });

export const patchProfile = (userId, fields) => apiClient.patch('/me', fields, { userId });
