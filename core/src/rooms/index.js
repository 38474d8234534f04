export * from './codes.js';
export * from './sendEvent.js';
