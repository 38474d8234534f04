import { getDistance } from '../geometry/index.js';
import { getEndpoints } from '../scoring/sampledCurve.js';
import { isWholeSpan } from '../scoring/span.js';
import { getGuideCorners } from '../scoring/stepModel.js';
import { getClosureGap, getDrawnShare } from './endFaults.js';

const GOOD_ACCURACY = 85;
const EXCELLENT_MEASURE = 92;
const MIN_IMPROVEMENT = 8;
const COMPLETE_SHARE = 0.95;
const STRAIGHT_CHORD_SHARE = 0.995;
const MAX_CLOSED_GAP = 10;

function isStraight(curve) {
  return getDistance(...getEndpoints(curve)) >= STRAIGHT_CHORD_SHARE * curve.length;
}

/** A green stroke can still be visibly loose, and is then praised only for staying near its guide. */
function getShapeTopic({ guide, curve, scores }) {
  if (scores.accuracy < GOOD_ACCURACY) return 'near';
  if (getGuideCorners(guide).length > 0) return 'corners';
  if (!isStraight(guide)) return 'curve';
  return isStraight(curve) ? 'straight' : 'near';
}

/** Lists the keys of PRAISE_HEADLINES that are true of a stroke with no fault. */
export function listHeadlineTopics({ accuracy, confidence }) {
  if (accuracy < GOOD_ACCURACY) return ['near'];
  return [
    confidence >= EXCELLENT_MEASURE && 'steady',
    accuracy >= EXCELLENT_MEASURE && 'accurate',
    'good',
  ].filter(Boolean);
}

/** Lists the keys of PRAISE_SENTENCES that are true of a lasso fill with no fault. */
export function listFillTopics({ analysis }) {
  return [analysis.scores.accuracy >= GOOD_ACCURACY ? 'fill' : 'nearFill'];
}

/** Lists the keys of PRAISE_SENTENCES that are true of an ink stroke with no fault. */
export function listInkTopics(context) {
  const { analysis, earlierAttempts, isDirected } = context;
  const { guide, curve, spans, scores, motion } = analysis;
  if (guide.isDot) return [scores.accuracy >= GOOD_ACCURACY ? 'dot' : 'nearDot'];
  if (spans.length > 1) return ['joined'];
  if (!isWholeSpan(spans[0])) {
    return [getDrawnShare(context) >= COMPLETE_SHARE ? 'completed' : 'piece'];
  }

  const previous = earlierAttempts[earlierAttempts.length - 1];
  if (previous?.guide === guide && scores.score >= previous.scores.score + MIN_IMPROVEMENT) {
    return ['improved'];
  }
  return [
    getShapeTopic(analysis),
    guide.isClosed && getClosureGap(curve) <= MAX_CLOSED_GAP && 'closed',
    isDirected && 'direction',
    scores.accuracy >= EXCELLENT_MEASURE && 'accurate',
    scores.confidence >= EXCELLENT_MEASURE && motion.speeds.length > 0 && 'steady',
  ].filter(Boolean);
}
