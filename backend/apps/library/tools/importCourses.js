import { importLessons } from '../importLessons.js';
import { scanLibrary } from '../readLibrary.js';

/**
 * Imports every valid lesson of `courseIds` (default: every course), and returns the problems of
 * the rest. Each course gains `lessons`: Lesson records with their `filePath` and `source`.
 */
export async function importCourses(contentDirectory, courseIds) {
  const { courses, problems } = await scanLibrary(contentDirectory, { courseIds });
  const lessonFiles = courses.flatMap((course) => course.lessonFiles);
  const results = await importLessons(lessonFiles);
  const lessons = results.flatMap(({ lesson }, index) =>
    lesson ? { ...lessonFiles[index], ...lesson } : [],
  );
  return {
    courses: courses.map((course) => ({
      ...course,
      lessons: lessons.filter(({ courseId }) => courseId === course.id),
    })),
    problems: [...problems, ...results.flatMap((result) => result.problems ?? [])],
  };
}
