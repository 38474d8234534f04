export { getTrainerInfo, TRAINER_CATALOGUE, TRAINER_IDS } from './catalogue.js';
