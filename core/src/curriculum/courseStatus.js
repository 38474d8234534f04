import { addLocalDays } from '../streak/index.js';

const NEW_COURSE_DAYS = 14;

export function isNewCourse(course, today) {
  return addLocalDays(course.publishedAt, NEW_COURSE_DAYS) > today;
}

/** `nextLesson` is the first unfinished lesson, or undefined once the course is complete. */
export function getCourseStatus(course, progressByLessonId) {
  const records = course.lessons.flatMap((lesson) => progressByLessonId[lesson.id] ?? []);
  return {
    completedCount: records.filter((record) => record.status === 'completed').length,
    starCount: records.reduce((sum, record) => sum + record.stars, 0),
    lastActiveTime: Math.max(0, ...records.map((record) => Date.parse(record.updatedAt))),
    nextLesson: course.lessons.find(({ id }) => progressByLessonId[id]?.status !== 'completed'),
  };
}

/**
 * Picks the course for the "continue" card, as `{ course, ...status }`, or undefined when every
 * course is complete. The order of preference is: the next lesson is open, the course was used
 * most recently, it is the starting course for `skillLevel`, its level is nearest to that one's.
 */
export function pickCurrentCourse({ courses, progressByLessonId, skillLevel, isLessonLocked }) {
  const startCourse = courses.find((course) => course.startFor === (skillLevel ?? 'new'));
  const getLevelGap = (course) => Math.abs(course.level - (startCourse?.level ?? 1));
  // A daily from the middle of a course does not mean that the user follows that course.
  const getRecency = ({ course, lastActiveTime }) =>
    progressByLessonId[course.lessons[0].id] ? lastActiveTime : 0;
  return courses
    .filter((course) => course.audience === 'general')
    .map((course) => ({ course, ...getCourseStatus(course, progressByLessonId) }))
    .filter(({ nextLesson }) => nextLesson)
    .map((status) => ({ ...status, isLocked: isLessonLocked(status.nextLesson.id) }))
    .sort(
      (first, second) =>
        first.isLocked - second.isLocked ||
        getRecency(second) - getRecency(first) ||
        (second.course === startCourse) - (first.course === startCourse) ||
        getLevelGap(first.course) - getLevelGap(second.course),
    )[0];
}
