// A draft is stored as immutable parts, such as strokes, and an index. Each part is written once to
// its own file, so saving a stroke does not rewrite the drawing. The index is written last, so it
// names only parts that exist.
import { deleteFile, listFileNames, readJsonFile, writeJsonFile } from '../platform/fileStore';

const INDEX_SUFFIX = '.index.json';

export async function listDraftIds(userId, namespace) {
  const prefix = `${namespace}.`;
  return (await listFileNames(userId))
    .filter((name) => name.startsWith(prefix) && name.endsWith(INDEX_SUFFIX))
    .map((name) => decodeURIComponent(name.slice(prefix.length, -INDEX_SUFFIX.length)));
}

/** Opens the files `<namespace>.<draftId>.*.json`. The caller must run one operation at a time. */
export function openDraftFiles(userId, namespace, draftId) {
  const baseName = `${namespace}.${encodeURIComponent(draftId)}`;
  const indexFileName = baseName + INDEX_SUFFIX;
  const getPartFileName = (partId) => `${baseName}.part-${partId}.json`;
  const storedPartIds = new Set();

  async function readPart(partId) {
    const value = await readJsonFile(userId, getPartFileName(partId));
    if (value) storedPartIds.add(partId);
    return value;
  }

  async function writePartOnce(partId, value) {
    if (storedPartIds.has(partId)) return;
    await writeJsonFile(userId, getPartFileName(partId), value);
    storedPartIds.add(partId);
  }

  /** Omits the parts that another browser tab has deleted. */
  async function readParts(partIds) {
    return (await Promise.all(partIds.map(readPart))).filter(Boolean);
  }

  /** `parts` is a list of `[partId, value]`. */
  async function writeFiles(index, parts) {
    await Promise.all(parts.map(([partId, value]) => writePartOnce(partId, value)));
    await writeJsonFile(userId, indexFileName, index);
  }

  async function deleteFiles() {
    storedPartIds.clear();
    await deleteFile(userId, indexFileName);
    const fileNames = await listFileNames(userId);
    const partFileNames = fileNames.filter((name) => name.startsWith(`${baseName}.`));
    await Promise.all(partFileNames.map((fileName) => deleteFile(userId, fileName)));
  }

  const readIndex = () => readJsonFile(userId, indexFileName);
  return { readIndex, readPart, readParts, writeFiles, deleteFiles };
}
