import { createStore, del, get, keys, set } from 'idb-keyval';
import { throwStorageError } from './storageError';

const store = createStore('sureline', 'files');

function getKey(userId, fileName) {
  return `${userId}/${fileName}`;
}

async function readFile(userId, fileName) {
  return (await get(getKey(userId, fileName), store)) ?? null;
}

function writeFile(userId, fileName, value) {
  return set(getKey(userId, fileName), value, store).catch(throwStorageError);
}

/** Stores bytes, because Safari refuses a Blob in IndexedDB in private windows. */
export function writeImageFile(userId, fileName, bytes, mimeType) {
  return writeFile(userId, fileName, { bytes, mimeType });
}

async function readImageFile(userId, fileName) {
  const image = await readFile(userId, fileName);
  return image && new File([image.bytes], fileName, { type: image.mimeType });
}

export { readImageFile as getPngUploadPart, readFile as readJsonFile, writeFile as writeJsonFile };

export async function readImageUri(userId, fileName) {
  const file = await readImageFile(userId, fileName);
  if (!file) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export async function listFileNames(userId) {
  const prefix = getKey(userId, '');
  const userKeys = (await keys(store)).filter((key) => key.startsWith(prefix));
  return userKeys.map((key) => key.slice(prefix.length));
}

export async function moveFileToUser(userId, fileName, targetUserId) {
  await writeFile(targetUserId, fileName, await readFile(userId, fileName));
  await deleteFile(userId, fileName);
}

export function deleteFile(userId, fileName) {
  return del(getKey(userId, fileName), store);
}
