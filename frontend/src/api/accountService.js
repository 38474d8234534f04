import { apiClient } from './client';

export const fetchAuthOptions = () => apiClient.get('/auth/options');

export const signIn = (credentials) => apiClient.post('/auth/signin', credentials);

export const registerAccount = (fields) => apiClient.post('/auth/register', fields);

export const requestCode = (email, purpose) => apiClient.post('/auth/codes', { email, purpose });

export const resetPassword = (fields) => apiClient.post('/auth/reset', fields);

export const revokeToken = (userId) => apiClient.post('/auth/signout', undefined, { userId });

export const requestConfirmationCode = () => apiClient.post('/me/confirmation-code');

export const confirmEmail = (code) => apiClient.post('/me/confirm', { code });

export const fetchProfile = (userId) => apiClient.get('/me', { userId });

export const patchProfile = (userId, fields) => apiClient.patch('/me', fields, { userId });

export const deleteProfile = (userId) => apiClient.delete('/me', { userId });
