export { measureConfidence } from './confidence.js';
export { getHalo, getStars, scoreLesson } from './formulas.js';
export { createGuideTracker } from './guideTracker.js';
export { scoreStep } from './scoreStep.js';
export { scoreStroke } from './scoreStroke.js';
