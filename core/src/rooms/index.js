export * from './codes.js';
export * from './limits.js';
export * from './liveInkSender.js';
export * from './race.js';
export * from './roomClient.js';
export * from './schemas.js';
export * from './sendEvent.js';
export * from './strokeLog.js';
