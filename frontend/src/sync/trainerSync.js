import { addResultToHistory } from '@sureline/core/trainers';
import { postTrainerResult } from '../api/trainerService';
import { defineOutboxType } from './outbox';
import { updateCachedData } from './queryCache';

export const TRAINER_HISTORY_QUERY_KEY = ['trainerHistory'];
export const TRAINER_RESULT_TYPE = 'trainerResult';

async function sendTrainerResult(userId, result) {
  await postTrainerResult(userId, result);
  const addResult = (history) => addResultToHistory(history, result);
  await updateCachedData(userId, TRAINER_HISTORY_QUERY_KEY, addResult, { defaultData: {} });
}

/** `saveTrainerResult(userId, result)` queues a body for POST /trainers/results. */
export const saveTrainerResult = defineOutboxType(TRAINER_RESULT_TYPE, sendTrainerResult);
