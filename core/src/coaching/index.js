export { coachStroke } from './coachStroke.js';
export { FAULTS } from './faults.js';
export { pickLessonTip } from './pickLessonTip.js';
