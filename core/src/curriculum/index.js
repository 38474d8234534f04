export * from './courseSearch.js';
export * from './courseStatus.js';
