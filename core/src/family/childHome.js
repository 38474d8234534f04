import { getTrainer } from '../trainers/index.js';
import { listChildLessons } from './childLessons.js';

/**
 * Lays out a child's home as `{featured, others}`. Each activity is
 * `{kind: 'lesson' | 'trainer', id, isDone, isAssigned, stars?}` and appears once. `featured` is the
 * first unfinished one, assignments first. Locked lessons are left out, so nothing asks to be bought.
 * A trainer that needs a pressure pen is featured only if the child `hasPressurePen`.
 */
export function buildChildHome({
  courses,
  assignments,
  progressByLessonId,
  isLessonLocked,
  hasPressurePen = false,
}) {
  function createLessonActivity(id) {
    const progress = progressByLessonId[id];
    return {
      kind: 'lesson',
      id,
      isDone: progress?.status === 'completed',
      stars: progress?.stars ?? 0,
    };
  }

  function expandAssignment({ kind, targetId, isDone }) {
    if (kind === 'trainer') return [{ kind, id: targetId, isDone }];
    return courses
      .flatMap((course) =>
        course.lessons.filter((lesson) => (kind === 'course' ? course.id : lesson.id) === targetId),
      )
      .map((lesson) => createLessonActivity(lesson.id));
  }

  const activities = [
    ...assignments.flatMap(expandAssignment).map((activity) => ({ ...activity, isAssigned: true })),
    ...listChildLessons(courses)
      .filter((lesson) => !isLessonLocked(lesson.id))
      .map((lesson) => ({ ...createLessonActivity(lesson.id), isAssigned: false })),
  ].filter(
    ({ kind, id }, index, all) =>
      all.findIndex((other) => other.kind === kind && other.id === id) === index,
  );

  const isPlayable = ({ kind, id }) =>
    kind === 'lesson' || hasPressurePen || !getTrainer(id).needsPressure;
  const featured =
    activities.find((activity) => !activity.isDone && isPlayable(activity)) ??
    activities.find(({ stars }) => stars < 3) ??
    activities[0];
  return { featured, others: activities.filter((activity) => activity !== featured) };
}
