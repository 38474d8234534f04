import { importLesson } from './importLesson.js';

/** Returns `{lesson}` or `{problems}`, because an error loses its class between threads. */
export default function importLessonFile(lessonFile) {
  try {
    return { lesson: importLesson(lessonFile) };
  } catch (error) {
    return { problems: error.problems ?? [`${lessonFile.filePath}: ${error.stack}`] };
  }
}
