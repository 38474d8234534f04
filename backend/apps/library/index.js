export { ContentError } from './ContentError.js';
export { importLesson } from './importLesson.js';
export { CONTENT_DIRECTORY, readLibrary, scanLibrary } from './readLibrary.js';
