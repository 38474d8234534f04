import { mergeProgress } from '@sureline/core/progress';
import { putProgress } from '../api/progressService';
import { getSession, updateStoredUser } from '../stores/sessionStore';
import { defineOutboxType } from './outbox';
import { updateCachedData } from './queryCache';

export const PROGRESS_QUERY_KEY = ['progress'];

/** Merges LessonProgress `records` into one for each lesson, keyed by lesson id. */
export function indexProgress(records) {
  const progressByLessonId = {};
  for (const record of records) {
    progressByLessonId[record.lessonId] = mergeProgress(
      progressByLessonId[record.lessonId],
      record,
    );
  }
  return progressByLessonId;
}

async function sendProgress(userId, progress) {
  const storedProgress = await putProgress(userId, progress);
  const addProgress = (records) => Object.values(indexProgress([...records, storedProgress]));
  await updateCachedData(userId, PROGRESS_QUERY_KEY, addProgress, { defaultData: [] });

  const dailyDates = getSession(userId)?.user.dailyDates;
  if (progress.dailyDate && dailyDates && !dailyDates.includes(progress.dailyDate)) {
    await updateStoredUser(userId, { dailyDates: [...dailyDates, progress.dailyDate] });
  }
}

/** `saveProgress(userId, progress)` queues a body for PUT /progress. */
export const saveProgress = defineOutboxType('progress', sendProgress);
