import { findAssignmentTarget } from '@sureline/core/classroom';
import { useCourses } from '../../hooks/useCourses';
import { LessonArt } from '../lists';
import { TrainerArt } from '../trainers/TrainerArt';

/** The height of TrainerArt's banner. */
const BANNER_HEIGHT = 104;

/** The banner picture of an assignment's lesson, course or trainer. `children` overlay it. */
export function AssignmentArt({ assignment, children }) {
  const { kind, targetId } = assignment;
  const course = findAssignmentTarget(assignment, useCourses().data?.courses ?? [])?.course;
  if (kind === 'trainer') {
    return (
      <TrainerArt trainerId={targetId} variant="banner">
        {children}
      </TrainerArt>
    );
  }
  if (!course) return null;
  return (
    <LessonArt
      lessonId={kind === 'course' ? course.coverLessonId : targetId}
      category={course.category}
      height={BANNER_HEIGHT}
    >
      {children}
    </LessonArt>
  );
}
