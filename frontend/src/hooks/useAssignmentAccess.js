import { canOpenAssignment } from '@sureline/core/classroom';
import { useCurrentUser } from '../stores/sessionStore';
import { useCourses } from './useCourses';
import { useDaily } from './useDaily';

/** Returns `isAssignmentLocked({ kind, targetId })` for the active teacher. */
export function useAssignmentAccess() {
  const { entitlement } = useCurrentUser();
  const courses = useCourses().data?.courses ?? [];
  const dailyLessonIds = [useDaily().lessonId];
  return (assignment) => !canOpenAssignment(assignment, { courses, entitlement, dailyLessonIds });
}
