export { createRandom } from './createRandom.js';
