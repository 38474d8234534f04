import { TRAINER_CATALOGUE } from './catalogue.js';
import { circles } from './modules/circles.js';
import { curves } from './modules/curves.js';
import { dotToDot } from './modules/dotToDot.js';
import { ellipses } from './modules/ellipses.js';
import { fromMemory } from './modules/fromMemory.js';
import { hatching } from './modules/hatching.js';
import { loopsAndWaves } from './modules/loopsAndWaves.js';
import { measureByEye } from './modules/measureByEye.js';
import { mirror } from './modules/mirror.js';
import { perspectiveBoxes } from './modules/perspectiveBoxes.js';
import { pressure } from './modules/pressure.js';
import { sameLine } from './modules/sameLine.js';

/**
 * @typedef {object} TrainerModule
 * @property {string} exerciseNoun completes the button label "Next ..."
 * @property {number} exerciseCount number of exercises that take about one minute
 * @property {boolean} [isDirectional] whether `generateExercise` lays the stroke along `heading`
 * @property {boolean} [needsPressure] whether the trainer requires a pressure-sensitive pen
 * @property {boolean} [hasTurns] whether strokes have corners or tight bends that excuse slowing
 * @property {Function} generateExercise `({random, level, heading, isLeftHanded})` returns
 *   `{title, instruction, marks, idealStrokes, target, preview?, brushWidth?}`
 * @property {Function} measureAttempt `(exercise, polylines, recentAttempts)` returns
 *   `{metrics, marks?, bias?}`. `marks` replaces the default overlay of `idealStrokes`.
 * @property {Record<string, string>} advice the message for each mistake id
 */
const MODULES = {
  circles,
  curves,
  dotToDot,
  ellipses,
  fromMemory,
  hatching,
  loopsAndWaves,
  measureByEye,
  mirror,
  perspectiveBoxes,
  pressure,
  sameLine,
};

export const TRAINERS = TRAINER_CATALOGUE.map((info) => ({ ...info, ...MODULES[info.id] }));

/** @throws {RangeError} when `trainerId` is unknown */
export function getTrainer(trainerId) {
  const trainer = TRAINERS.find(({ id }) => id === trainerId);
  if (!trainer) throw new RangeError(`Unknown trainerId: ${trainerId}`);
  return trainer;
}
