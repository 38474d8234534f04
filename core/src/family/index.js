export * from './art/avatars.js';
export * from './art/faces.js';
export { createCrayon } from './art/sprites.js';
export * from './childHome.js';
export * from './childLessons.js';
export * from './games.js';
export * from './pin.js';
export * from './practiceWeek.js';
export * from './schemas.js';
