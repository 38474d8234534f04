import { buildChildHome } from '@sureline/core/family';
import { useAssignments } from '../../hooks/useAssignments';
import { useCourses } from '../../hooks/useCourses';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useProgress } from '../../hooks/useProgress';
import { useHasPressurePen } from '../../sync/pressurePen';

/** The active child's activities, as buildChildHome returns them. */
export function useChildHome() {
  return buildChildHome({
    courses: useCourses().data?.courses ?? [],
    assignments: useAssignments(),
    progressByLessonId: useProgress(),
    isLessonLocked: useLessonAccess().isLessonLocked,
    hasPressurePen: useHasPressurePen(),
  });
}

/** Returns the arguments of `navigate` that open `activity`. */
export function getActivityRoute({ kind, id }) {
  return kind === 'lesson' ? ['Lesson', { lessonId: id }] : ['Trainer', { trainerId: id }];
}
