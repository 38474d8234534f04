export { CATEGORIES, CATEGORY_IDS } from './categories.js';
export { buildLessonPicture, buildStepShapes, formatPictureSvg } from './picture.js';
export { scaleTolerance } from './tolerance.js';
