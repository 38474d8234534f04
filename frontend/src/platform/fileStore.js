import { Directory, File, Paths } from 'expo-file-system';
import { throwStorageError } from './storageError';

// Files are grouped by user id. A file name must match /^[\w.-]+$/.

function getUserDirectory(userId) {
  return new Directory(Paths.document, 'users', userId);
}

function createUserDirectory(userId) {
  getUserDirectory(userId).create({ intermediates: true, idempotent: true });
}

function getFile(userId, fileName) {
  return new File(getUserDirectory(userId), fileName);
}

/** Writes through a temporary file, so that a killed app never leaves a partial one. */
function writeFile(userId, fileName, content) {
  try {
    createUserDirectory(userId);
    const temporaryFile = new File(Paths.cache, 'write.tmp');
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(userId, fileName), { overwrite: true });
  } catch (error) {
    throwStorageError(error);
  }
}

/** Resolves to null when the file does not exist. */
export async function readJsonFile(userId, fileName) {
  const file = getFile(userId, fileName);
  return file.exists ? JSON.parse(await file.text()) : null;
}

export async function writeJsonFile(userId, fileName, value) {
  writeFile(userId, fileName, JSON.stringify(value));
}

/** Phones infer the media type from the extension of `fileName`. The web stores `_mimeType`. */
export async function writeImageFile(userId, fileName, bytes, _mimeType) {
  writeFile(userId, fileName, bytes);
}

/** Resolves to a URI for an Image, or to null when the file does not exist. */
export async function readImageUri(userId, fileName) {
  const file = getFile(userId, fileName);
  return file.exists ? file.uri : null;
}

/** Resolves to the value that FormData takes for the file, or to null when it does not exist. */
export async function getPngUploadPart(userId, fileName) {
  const uri = await readImageUri(userId, fileName);
  return uri && { uri, name: fileName, type: 'image/png' };
}

export async function listFileNames(userId) {
  const directory = getUserDirectory(userId);
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

export async function moveFileToUser(userId, fileName, targetUserId) {
  createUserDirectory(targetUserId);
  getFile(userId, fileName).moveSync(getFile(targetUserId, fileName), { overwrite: true });
}

export async function deleteFile(userId, fileName) {
  const file = getFile(userId, fileName);
  if (file.exists) file.delete();
}
