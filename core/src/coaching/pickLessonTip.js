import { findMaxBy, getMean } from '../geometry/index.js';
import { FAULTS } from './faults.js';

const EXCELLENT_MEAN = 90;

const GENERAL_TIPS = {
  accuracy: {
    trainerId: 'sameLine',
    tip: 'Draw every guide from end to end, and look a little ahead of your pen.',
    nextChallenge: 'Your lines sit right on the guides. Next, try a shape from memory.',
    challengeTrainerId: 'fromMemory',
  },
  confidence: {
    trainerId: 'dotToDot',
    tip: 'Rehearse each line in the air, then draw it in one easy move.',
    nextChallenge: 'Your lines are already sure. Next, keep that flow through longer curves.',
    challengeTrainerId: 'loopsAndWaves',
  },
};

/**
 * Picks one tip for the weaker metric of a lesson, from its most frequent fault in that metric.
 *
 * @param {{accuracy: number, confidence: number, score: number}[]} stepScores
 * @param {(string | null)[]} faultIds the fault of each stroke, repeats included
 * @returns {{metric: 'accuracy' | 'confidence', text: string, trainerId: string}}
 */
export function pickLessonTip(stepScores, faultIds = []) {
  const getMetricMean = (name) => getMean(stepScores.map((stepScore) => stepScore[name]));
  const metric =
    getMetricMean('confidence') < getMetricMean('accuracy') ? 'confidence' : 'accuracy';
  const relevantIds = faultIds.filter((id) => FAULTS[id]?.metric === metric);
  const countOccurrences = (id) => relevantIds.filter((other) => other === id).length;
  const fault = FAULTS[findMaxBy([...new Set(relevantIds)], countOccurrences)];
  // A skipped step costs more accuracy than any fault, and the general tip covers it.
  const isSkipWorst = metric === 'accuracy' && stepScores.some(({ score }) => score === 0);
  if (fault && !isSkipWorst) return { metric, text: fault.tip, trainerId: fault.trainerId };

  const general = GENERAL_TIPS[metric];
  return getMetricMean(metric) >= EXCELLENT_MEAN && !isSkipWorst
    ? { metric, text: general.nextChallenge, trainerId: general.challengeTrainerId }
    : { metric, text: general.tip, trainerId: general.trainerId };
}
