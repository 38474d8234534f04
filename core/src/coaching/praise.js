import { getDistance } from '../geometry/index.js';
import { getEndpoints } from '../scoring/sampledCurve.js';
import { isWholeSpan } from '../scoring/span.js';
import { getGuideCorners } from '../scoring/stepModel.js';
import { getDrawnShare } from './endFaults.js';

const EXCELLENT_MEASURE = 92;
const MIN_IMPROVEMENT = 8;
const COMPLETE_SHARE = 0.95;
const STRAIGHT_CHORD_SHARE = 0.995;

function getShapeTopic(guide) {
  if (getGuideCorners(guide).length > 0) return 'corners';
  const isStraight = getDistance(...getEndpoints(guide)) >= STRAIGHT_CHORD_SHARE * guide.length;
  return isStraight ? 'straight' : 'curve';
}

/** Lists the keys of PRAISE_SENTENCES that are true of an ink stroke with no fault. */
export function listPraiseTopics(context) {
  const { analysis, earlierAttempts, isDirected } = context;
  const { guide, spans, scores, motion } = analysis;
  if (guide.isDot) return ['dot'];
  if (spans.length > 1) return ['joined'];
  if (!isWholeSpan(spans[0])) {
    return [getDrawnShare(context) >= COMPLETE_SHARE ? 'completed' : 'piece'];
  }

  const previous = earlierAttempts[earlierAttempts.length - 1];
  if (previous?.guide === guide && scores.score >= previous.scores.score + MIN_IMPROVEMENT) {
    return ['improved'];
  }
  return [
    getShapeTopic(guide),
    guide.isClosed && getDrawnShare(context) >= COMPLETE_SHARE && 'closed',
    isDirected && 'direction',
    scores.accuracy >= EXCELLENT_MEASURE && 'accurate',
    scores.confidence >= EXCELLENT_MEASURE && motion.speeds.length > 0 && 'steady',
  ].filter(Boolean);
}
