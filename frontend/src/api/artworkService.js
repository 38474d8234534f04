import { apiClient } from './client';

const TRANSFER_TIMEOUT_MS = 120_000;

const getArtworkPath = (artworkId) => `/artworks/${encodeURIComponent(artworkId)}`;

export const fetchArtworkPage = (ownerId, cursor) =>
  apiClient.get('/artworks', { params: { userId: ownerId, cursor } });

export const fetchArtworkDrawing = (userId, artworkId) =>
  apiClient.get(`${getArtworkPath(artworkId)}/drawing`, { userId, timeout: TRANSFER_TIMEOUT_MS });

export const fetchArtworkThumbnail = (userId, artworkId) =>
  apiClient.get(`${getArtworkPath(artworkId)}/thumbnail`, { userId, responseType: 'arraybuffer' });

export const deleteRemoteArtwork = (userId, artworkId) =>
  apiClient.delete(getArtworkPath(artworkId), { userId });

export function uploadArtwork(userId, { metadata, drawing, imagePart }) {
  const formData = new FormData();
  formData.append('metadata', JSON.stringify(metadata));
  formData.append('drawing', JSON.stringify(drawing));
  formData.append('image', imagePart);
  return apiClient.postForm('/artworks', formData, { userId, timeout: TRANSFER_TIMEOUT_MS });
}
