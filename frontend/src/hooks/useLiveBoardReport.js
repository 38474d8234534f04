import { scoreLesson } from '@sureline/core';
import { buildTileShapes } from '@sureline/core/classroom';
import { useEffect } from 'react';
import { createStore } from 'zustand';
import { useCurrentUser } from '../stores/sessionStore';

/** The latest `lesson` report of the pupil `pupilId`. usePupilConnection sends it. */
export const lessonReportStore = createStore(() => ({ pupilId: null, lesson: undefined }));

/** `feedbacks` has the feedback of every scored stroke in drawing order, undone ones included. */
function summarizeFeedback(feedbacks) {
  const faults = {};
  let missCount = 0;
  for (const { fault, halo } of feedbacks) {
    if (fault) faults[fault] = (faults[fault] ?? 0) + 1;
    missCount = halo === 'blue' ? missCount + 1 : 0;
  }
  return { faults, missCount };
}

/** Shows the useLessonSession result `session` on the teacher's board, if the user is a pupil. */
export function useLiveBoardReport(
  { lesson, work, stepIndex, feedbackByStrokeId },
  { isFinished },
) {
  const { id: pupilId, classId } = useCurrentUser();

  useEffect(() => {
    if (!classId) return;
    lessonReportStore.setState({
      pupilId,
      lesson: {
        lessonId: lesson.id,
        stepIndex,
        stepCount: lesson.steps.length,
        isFinished,
        stars: isFinished ? scoreLesson(work.stepResults).stars : 0,
        shapes: buildTileShapes(work.drawing),
        ...summarizeFeedback(Object.values(feedbackByStrokeId)),
      },
    });
  }, [classId, pupilId, lesson, work, stepIndex, feedbackByStrokeId, isFinished]);
}
