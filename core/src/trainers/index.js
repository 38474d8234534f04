export { getTrainerInfo, TRAINER_CATALOGUE, TRAINER_IDS } from './catalogue.js';
export { GOOD_SCORE, MAX_LEVEL } from './difficulty.js';
export { DIRECTION_NAMES, getDirectionHeading } from './directions.js';
export { createExercise, isDab, judgeAttempt } from './exercise.js';
export { addResultToHistory, RECENT_RESULT_COUNT, trainerResultSchema } from './history.js';
export { getTrainer, TRAINERS } from './registry.js';
export {
  advanceRound,
  createRound,
  createRoundResult,
  getRepeatedMistakeAdvice,
  isRoundComplete,
  submitAttempt,
} from './round.js';
export { buildSkillProfile, summarizeResults } from './skillProfile.js';
export { getWarmUpTrainerIds, planWarmUp, WARM_UP_MINUTES } from './warmUp.js';
