export { importLessons } from './importLessons.js';
export { loadLessons, writeLessonBundle } from './lessonBundle.js';
export { CONTENT_DIRECTORY, scanLibrary } from './readLibrary.js';
