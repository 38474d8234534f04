import { useShallow } from 'zustand/react/shallow';
import { fetchLesson } from '../api/courseService';
import { deleteFile, readJsonFile, writeJsonFile } from '../platform/fileStore';
import { getSession, useSessionStore } from '../stores/sessionStore';
import { createRecordStore } from './recordStore';

/**
 * A download is `{ userId, lessonId, version, byteCount, isAutomatic, createdAt }`. The lesson
 * itself is a file: the whole library would exhaust AsyncStorage, which the outbox depends on.
 */
const downloads = createRecordStore('download/', ({ userId, lessonId }) => `${userId}/${lessonId}`);

const getFileName = (lessonId) => `lesson.${lessonId.replace(/[^\w-]/g, '_')}.json`;

const filterDownloads = (records, userId) => records.filter((record) => record.userId === userId);

export function getDownloads(userId) {
  return filterDownloads(downloads.getRecords(), userId);
}

function findDownload(userId, lessonId) {
  return getDownloads(userId).find((download) => download.lessonId === lessonId);
}

/** The active user's downloads. */
export function useDownloads() {
  const userId = useSessionStore((state) => state.activeUserId);
  return downloads.useStore(useShallow(({ records }) => filterDownloads(records, userId)));
}

/** Resolves to null when the lesson is not downloaded. */
export function readDownloadedLesson(userId, lessonId) {
  return readJsonFile(userId, getFileName(lessonId));
}

async function downloadLesson(userId, lessonId, { isAutomatic }) {
  const lesson = await fetchLesson(lessonId, userId);
  await writeJsonFile(userId, getFileName(lessonId), lesson);
  // The user's data may have been erased during the request or the write.
  if (!getSession(userId)) return removeDownloads(userId, [lessonId]);
  await downloads.saveRecord({
    userId,
    lessonId,
    version: lesson.version,
    byteCount: JSON.stringify(lesson).length,
    isAutomatic: isAutomatic && (findDownload(userId, lessonId)?.isAutomatic ?? true),
    createdAt: Date.now(),
  });
}

/** Keeps `lessonIds` on the device until the user removes them. A failure keeps the finished ones. */
export async function downloadLessons(userId, lessonIds) {
  for (const lessonId of lessonIds) {
    const download = findDownload(userId, lessonId);
    if (download) await downloads.saveRecord({ ...download, isAutomatic: false });
    else await downloadLesson(userId, lessonId, { isAutomatic: false });
  }
}

export async function removeDownloads(userId, lessonIds) {
  for (const lessonId of lessonIds) {
    await downloads.removeRecord({ userId, lessonId });
    await deleteFile(userId, getFileName(lessonId));
  }
}

/** Downloads `dailyLessonIds`, drops past dailies, and updates lessons that changed in `lessonsById`. */
export async function refreshDownloads(userId, { dailyLessonIds, lessonsById }) {
  const pastDailyIds = getDownloads(userId)
    .filter(({ lessonId, isAutomatic }) => isAutomatic && !dailyLessonIds.includes(lessonId))
    .map(({ lessonId }) => lessonId);
  await removeDownloads(userId, pastDailyIds);

  const downloadedIds = getDownloads(userId).map(({ lessonId }) => lessonId);
  for (const lessonId of new Set([...dailyLessonIds, ...downloadedIds])) {
    const version = lessonsById.get(lessonId)?.version;
    if (!version || version === findDownload(userId, lessonId)?.version) continue;
    await downloadLesson(userId, lessonId, { isAutomatic: true }).catch((error) => {
      // A lesson that has since been locked keeps its old copy, and does not block the others.
      if (!error.isRefusal) throw error;
    });
  }
}

/** Moves the records only. The caller moves the files. */
export async function reassignDownloads(userId, targetUserId) {
  for (const download of getDownloads(userId)) {
    const targetDownload = findDownload(targetUserId, download.lessonId) ?? download;
    const isAutomatic = download.isAutomatic && targetDownload.isAutomatic;
    await downloads.saveRecord({ ...download, userId: targetUserId, isAutomatic });
    await downloads.removeRecord(download);
  }
}
