import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('sureline', 'files');

function getKey(userId, fileName) {
  return `${userId}/${fileName}`;
}

async function readFile(userId, fileName) {
  return (await get(getKey(userId, fileName), store)) ?? null;
}

function writeFile(userId, fileName, value) {
  return set(getKey(userId, fileName), value, store);
}

export { readFile as getPngUploadPart, readFile as readJsonFile, writeFile as writeJsonFile };

export function writePngFile(userId, fileName, pngBytes) {
  return writeFile(userId, fileName, new File([pngBytes], fileName, { type: 'image/png' }));
}

export async function openPngFile(userId, fileName) {
  const file = await readFile(userId, fileName);
  if (!file) return null;
  const uri = URL.createObjectURL(file);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function listFileNames(userId) {
  const prefix = getKey(userId, '');
  const userKeys = (await keys(store)).filter((key) => key.startsWith(prefix));
  return userKeys.map((key) => key.slice(prefix.length));
}

export async function copyFileToUser(userId, fileName, targetUserId) {
  await writeFile(targetUserId, fileName, await readFile(userId, fileName));
}

export function deleteFile(userId, fileName) {
  return del(getKey(userId, fileName), store);
}
