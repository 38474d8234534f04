import { useQuery } from '@tanstack/react-query';
import { fetchCourses } from '../api/courseService';

const STALE_TIME_MS = 10 * 60_000;

const cataloguesByCourses = new WeakMap();

/** Indexes `courses` once, however many components read them. */
function getCatalogue(courses) {
  if (!cataloguesByCourses.has(courses)) {
    const lessons = courses.flatMap((course) =>
      course.lessons.map((lesson) => ({ ...lesson, course })),
    );
    cataloguesByCourses.set(courses, {
      courses,
      lessons,
      coursesById: new Map(courses.map((course) => [course.id, course])),
      lessonsById: new Map(lessons.map((lesson) => [lesson.id, lesson])),
    });
  }
  return cataloguesByCourses.get(courses);
}

/** A query of `{ courses, lessons, coursesById, lessonsById }`. Each of `lessons` has its `course`. */
export function useCourses() {
  return useQuery({
    queryKey: ['courses'],
    queryFn: fetchCourses,
    select: getCatalogue,
    staleTime: STALE_TIME_MS,
  });
}

/** The lesson's summary with its `course`, or undefined while unknown. */
export function useLessonSummary(lessonId) {
  return useCourses().data?.lessonsById.get(lessonId);
}
