export * from './history.js';
export * from './inkGeometry.js';
export * from './layers.js';
export * from './limits.js';
export * from './liveInk.js';
export * from './paintOrder.js';
export * from './replay.js';
export * from './schemas.js';
