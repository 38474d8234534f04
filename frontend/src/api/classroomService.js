import { getServices } from '../config/services';
import { apiClient } from './client';

const getClassPath = (classId) => `/classes/${encodeURIComponent(classId)}`;

/** The link that opens the class’s sign-in, as in its QR code. */
export const getClassLink = (code) => `${getServices().serverUrl}/app/class/${code}`;

export const fetchSignInRoster = (fields) => apiClient.post('/auth/class', fields);

export const createPupilSession = (credentials, config) =>
  apiClient.post('/auth/pupil', credentials, config);

export const fetchAssignments = () => apiClient.get('/assignments');

export const fetchClasses = () => apiClient.get('/classes');

export const postClass = (fields) => apiClient.post('/classes', fields);

export const fetchClass = (classId) => apiClient.get(getClassPath(classId));

export const patchClass = (classId, fields) => apiClient.patch(getClassPath(classId), fields);

export const deleteClass = (classId) => apiClient.delete(getClassPath(classId));

export const replaceClassCode = (classId) => apiClient.post(`${getClassPath(classId)}/code`);

export const postPupils = (classId, fields) =>
  apiClient.post(`${getClassPath(classId)}/pupils`, fields);

export const resetPupilPassword = (classId, pupilId) =>
  apiClient.post(`${getClassPath(classId)}/pupils/${pupilId}/password`);

export const unlockPupil = (classId, pupilId) =>
  apiClient.delete(`${getClassPath(classId)}/pupils/${pupilId}/lockout`);

export const startGroups = (classId, fields) =>
  apiClient.post(`${getClassPath(classId)}/groups`, fields);

export const endGroups = (classId) => apiClient.delete(`${getClassPath(classId)}/groups`);

export const postAssignment = (classId, assignment) =>
  apiClient.post(`${getClassPath(classId)}/assignments`, assignment);

export const patchAssignment = (classId, { id, dueDate }) =>
  apiClient.patch(`${getClassPath(classId)}/assignments/${id}`, { dueDate });

export const deleteAssignment = (classId, assignmentId) =>
  apiClient.delete(`${getClassPath(classId)}/assignments/${assignmentId}`);

export const fetchClassProgress = (classId) => apiClient.get(`${getClassPath(classId)}/progress`);

export const fetchArtWallPage = (classId, cursor) =>
  apiClient.get(`${getClassPath(classId)}/artworks`, { params: { cursor } });
