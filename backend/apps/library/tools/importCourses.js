import { getProblems } from '../ContentError.js';
import { importLesson } from '../importLesson.js';
import { scanLibrary } from '../readLibrary.js';

/**
 * Imports every valid lesson of `courseIds` (default: every course), and returns the problems of
 * the rest. Each course gains `lessons`: Lesson records with their `filePath` and `source`.
 */
export async function importCourses(contentDirectory, courseIds) {
  const { courses, problems } = await scanLibrary(contentDirectory, { courseIds });
  const importIfValid = (lessonFile) => {
    try {
      return [{ ...lessonFile, ...importLesson(lessonFile) }];
    } catch (error) {
      problems.push(...getProblems(error));
      return [];
    }
  };
  return {
    courses: courses.map((course) => ({
      ...course,
      lessons: course.lessonFiles.flatMap(importIfValid),
    })),
    problems,
  };
}
