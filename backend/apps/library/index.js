export { importLessons } from './importLessons.js';
export { loadLessons, writeLessonBundle } from './lessonBundle.js';
export { CONTENT_DIRECTORY, readLibrary, scanLibrary } from './readLibrary.js';
