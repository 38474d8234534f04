export * from './coaching/index.js';
export * from './scoring/index.js';
