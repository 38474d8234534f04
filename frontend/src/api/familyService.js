import { apiClient } from './client';

const EXPORT_TIMEOUT_MS = 300_000;

const getChildPath = (childId) => `/children/${encodeURIComponent(childId)}`;

// Requests that take `adultId` are also made while one of that adult's children is active.

export const fetchFamily = (adultId) => apiClient.get('/family', { userId: adultId });

export const putPin = (adultId, fields) =>
  apiClient.put('/family/pin', fields, { userId: adultId });

export const createChildSession = (adultId, childId) =>
  apiClient.post(`${getChildPath(childId)}/sessions`, undefined, { userId: adultId });

export const postChild = (fields) => apiClient.post('/children', fields);

export const fetchChildSummary = (childId) => apiClient.get(getChildPath(childId));

export const patchChild = (childId, fields) => apiClient.patch(getChildPath(childId), fields);

export const deleteChild = (childId) => apiClient.delete(getChildPath(childId));

export const fetchChildArchive = (childId) =>
  apiClient.get(`${getChildPath(childId)}/export`, {
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
