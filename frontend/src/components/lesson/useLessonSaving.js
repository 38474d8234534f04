import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDaily } from '../../hooks/useDaily';
import { useCurrentUser } from '../../stores/sessionStore';
import { saveFinishedLesson, saveStartedLesson } from '../../sync/lessonResults';
import { exportDrawingPng } from '../canvas';
import { showErrorToast } from '../ui';

const STORAGE_ADVICE = { message: 'This device may be full. Free some space before you leave.' };

/** The date whose daily this attempt completes. It is the date of opening, so midnight cannot move it. */
function useDailyDate(lessonId, draft) {
  const { date, assignments } = useDaily();
  const [openingDate] = useState(date);
  const [dailyDate, setDailyDate] = useState(draft?.dailyDate ?? null);
  const isDaily = assignments.some(
    (daily) => daily.date === openingDate && daily.lessonId === lessonId,
  );
  if (isDaily && dailyDate !== openingDate) setDailyDate(openingDate);
  return dailyDate;
}

/**
 * Saves `session` as a draft after every change. The second argument is what LessonLoader provides.
 * `finishLesson()` saves the artwork and progress, then calls `onFinished(result)`.
 */
export function useLessonSaving(session, { lesson, draft, draftStorage }, onFinished) {
  const { work, stepIndex, attemptId, durationMs, feedbackByStrokeId } = session;
  const [userId] = useState(useCurrentUser()?.id);
  const dailyDate = useDailyDate(lesson.id, draft);
  const saved = useRef({ work, stepIndex, hasFailed: false });
  const attempt = { lesson, work, attemptId, durationMs, dailyDate };

  const { mutate, isPending, isSuccess } = useMutation({
    async mutationFn() {
      const pngBytes = await exportDrawingPng(work.drawing);
      const result = await saveFinishedLesson(userId, { ...attempt, pngBytes });
      await draftStorage.deleteDraft();
      return result;
    },
    gcTime: 0,
    onError: () => showErrorToast("We couldn't save your picture", STORAGE_ADVICE),
  });
  const isFinishing = isPending || isSuccess;

  useEffect(() => {
    if (isFinishing || work === saved.current.work) return;
    saved.current.work = work;
    const writes = [draftStorage.writeDraft({ ...attempt, feedbackByStrokeId })];
    if (stepIndex > saved.current.stepIndex) {
      saved.current.stepIndex = stepIndex;
      writes.push(saveStartedLesson(userId, lesson.id, stepIndex));
    }
    Promise.all(writes).catch(() => {
      if (saved.current.hasFailed) return;
      saved.current.hasFailed = true;
      showErrorToast("Your drawing isn't being saved", STORAGE_ADVICE);
    });
  });

  return {
    isFinishing,
    finishLesson: () => mutate(undefined, { onSuccess: (result) => onFinished(result) }),
  };
}
