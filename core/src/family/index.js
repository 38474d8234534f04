export * from './art/avatars.js';
export * from './pin.js';
export * from './practiceWeek.js';
export * from './schemas.js';
