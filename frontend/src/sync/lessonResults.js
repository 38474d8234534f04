import { readJsonFile, writeJsonFile } from '../platform/fileStore';
import { summarizeWork } from '../stores/lessonWork';
import { saveArtwork } from './artworkSync';
import { saveProgress } from './progressSync';

const LAST_RESULT_FILE_NAME = 'last-result.json';

export function saveStartedLesson(userId, lessonId, stepIndex) {
  const updatedAt = new Date().toISOString();
  return saveProgress(userId, {
    lessonId,
    status: 'in_progress',
    bestScore: 0,
    stars: 0,
    stepIndex,
    updatedAt,
  });
}

/**
 * Queues the artwork and progress of a finished lesson, and stores what Results shows.
 * Rejects when storage is full. A repeat is harmless, because `attemptId` identifies both records.
 */
export async function saveFinishedLesson(
  userId,
  { lesson, work, attemptId, durationMs, dailyDate, pngBytes },
) {
  const { id: lessonId, title, steps } = lesson;
  const { drawing } = work;
  const { score, stars, stepScores, faults, tip } = summarizeWork(work);
  const finishedAt = new Date().toISOString();

  await saveArtwork(userId, { id: attemptId, title, lessonId, drawing, pngBytes });
  await saveProgress(userId, {
    lessonId,
    status: 'completed',
    bestScore: score,
    stars,
    stepIndex: steps[steps.length - 1].index,
    updatedAt: finishedAt,
    dailyDate,
    attempt: { id: attemptId, score, stepScores, faults, durationMs, finishedAt },
  });

  const labeledScores = stepScores.map((stepScore, index) => ({
    ...stepScore,
    label: steps[index].label,
  }));
  const result = {
    lessonId,
    title,
    drawing,
    score,
    stars,
    stepScores: labeledScores,
    tip,
    dailyDate,
  };
  await writeJsonFile(userId, LAST_RESULT_FILE_NAME, result);
  return result;
}

/** Resolves to the user's most recent result if it belongs to `lessonId`, otherwise to null. */
export async function readLessonResult(userId, lessonId) {
  const result = await readJsonFile(userId, LAST_RESULT_FILE_NAME);
  return result?.lessonId === lessonId ? result : null;
}
