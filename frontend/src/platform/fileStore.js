import { Directory, File, Paths } from 'expo-file-system';

// Files are grouped by user id. A file name must match /^[\w.-]+$/.

function getUserDirectory(userId) {
  return new Directory(Paths.document, 'users', userId);
}

function getFile(userId, fileName) {
  return new File(getUserDirectory(userId), fileName);
}

/** Writes through a temporary file, so that a killed app never leaves a partial one. */
function writeFile(userId, fileName, content) {
  getUserDirectory(userId).create({ intermediates: true, idempotent: true });
  const temporaryFile = getFile(userId, `tmp.${fileName}`);
  temporaryFile.write(content);
  temporaryFile.moveSync(getFile(userId, fileName), { overwrite: true });
}

/** Resolves to null when the file does not exist. */
export async function readJsonFile(userId, fileName) {
  const file = getFile(userId, fileName);
  return file.exists ? JSON.parse(await file.text()) : null;
}

export async function writeJsonFile(userId, fileName, value) {
  writeFile(userId, fileName, JSON.stringify(value));
}

export async function writePngFile(userId, fileName, pngBytes) {
  writeFile(userId, fileName, pngBytes);
}

/** Resolves to `{ uri, release }` for an Image, or to null when the file does not exist. */
export async function openPngFile(userId, fileName) {
  const file = getFile(userId, fileName);
  return file.exists ? { uri: file.uri, release() {} } : null;
}

/** Resolves to the value that FormData takes for the file. */
export async function getPngUploadPart(userId, fileName) {
  return { uri: getFile(userId, fileName).uri, name: fileName, type: 'image/png' };
}

export async function listFileNames(userId) {
  const directory = getUserDirectory(userId);
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

export async function copyFileToUser(userId, fileName, targetUserId) {
  writeFile(targetUserId, fileName, await getFile(userId, fileName).bytes());
}

export async function deleteFile(userId, fileName) {
  const file = getFile(userId, fileName);
  if (file.exists) file.delete();
}
