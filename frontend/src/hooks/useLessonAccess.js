import { useNavigation } from '@react-navigation/native';
import { canOpenLesson } from '@sureline/core/access';
import { useCurrentUser } from '../stores/sessionStore';
import { useAssignedLessonIds } from './useAssignments';
import { useCourses } from './useCourses';
import { useDaily } from './useDaily';

export function useLessonAccess() {
  const navigation = useNavigation();
  const { entitlement } = useCurrentUser();
  const catalogue = useCourses().data;
  const daily = useDaily();
  const assignedLessonIds = useAssignedLessonIds();

  /** A lesson that is missing from the catalogue counts as open, and the server decides. */
  function isLessonLocked(lessonId) {
    const lesson = catalogue?.lessonsById.get(lessonId);
    if (!lesson) return false;
    return !canOpenLesson({
      lesson,
      course: lesson.course,
      entitlement,
      dailyLessonIds: [daily.lessonId],
      assignedLessonIds,
      now: new Date(),
    });
  }

  function openLesson(lessonId) {
    if (isLessonLocked(lessonId)) navigation.navigate('Paywall');
    else navigation.navigate('Lesson', { lessonId });
  }

  return { isLessonLocked, openLesson };
}
