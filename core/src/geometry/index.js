export * from './corners.js';
export * from './path.js';
export * from './points.js';
export * from './polygon.js';
export * from './polyline.js';
export * from './statistics.js';
