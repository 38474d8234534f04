import { apiClient } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

export function uploadArtwork(userId, { metadata, drawing, imagePart }) {
  const formData = new FormData();
  formData.append('metadata', JSON.stringify(metadata));
  formData.append('drawing', JSON.stringify(drawing));
  formData.append('image', imagePart);
  return apiClient.postForm('/artworks', formData, { userId, timeout: UPLOAD_TIMEOUT_MS });
}
