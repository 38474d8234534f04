/**
 * A finding is `{fault, spot, severity?, variant?, detail?}`. Severity is the measured error divided
 * by the error at which it is worth naming, so findings of different kinds can be compared.
 */
import { findMaxBy } from '../geometry/index.js';
import { GREEN_SCORE } from '../scoring/formulas.js';
import { findAttemptFault, findFarthestSample } from './attemptFaults.js';
import { measureEndFaults } from './endFaults.js';
import { measureMotionFaults } from './motionFaults.js';
import { buildOffsetProfile, fitShift } from './offsetProfile.js';
import { measureShapeFaults } from './shapeFaults.js';

const MIN_GREEN_SEVERITY = 1;
const MIN_SEVERITY = 0.7;
const FILL_ERROR_RATIO = 0.25;
const MAX_SHORT_PIECE_DISTANCE_RATIO = 0.25;

function isGreen({ scores }) {
  return scores.score >= GREEN_SCORE;
}

/** Returns the most severe finding worth naming; otherwise `fallback`, or null if green. */
function selectFinding(analysis, findings, fallback) {
  const worst = findMaxBy(findings, ({ severity }) => severity);
  if (isGreen(analysis)) return worst?.severity >= MIN_GREEN_SEVERITY ? worst : null;
  return worst?.severity >= MIN_SEVERITY ? worst : fallback;
}

/** Returns the finding that matters most for an ink stroke, or null when it deserves praise. */
export function diagnoseInk(context) {
  const attemptFault = findAttemptFault(context);
  if (attemptFault) return attemptFault;

  const { analysis, tolerance } = context;
  const spot = findFarthestSample(analysis);
  if (analysis.guide.isDot) {
    return selectFinding(analysis, [], { fault: 'offGuide', variant: 'missedDot', spot });
  }

  const profile = buildOffsetProfile(analysis);
  const shift = fitShift(profile);
  const findings = [
    ...measureEndFaults(context, shift),
    ...measureShapeFaults(context, profile, shift),
    ...measureMotionFaults(analysis.motion),
  ];
  const isShortPiece =
    analysis.extentFactor < 1 && analysis.meanDistance < MAX_SHORT_PIECE_DISTANCE_RATIO * tolerance;
  const fallback = isShortPiece
    ? { fault: 'chickenScratch', variant: 'shortPiece', spot }
    : { fault: 'offGuide', variant: 'strayed', spot };
  return selectFinding(analysis, findings, fallback);
}

/** Returns the finding that matters most for a lasso fill, or null when it deserves praise. */
export function diagnoseFill({ analysis, tolerance }) {
  const { overlap, guide, curve, motion, isDab } = analysis;
  const [start] = curve.samples;
  if (isDab) return { fault: 'dab', variant: 'noLoop', spot: start };
  if (overlap.shared.area === 0) return { fault: 'offGuide', variant: 'missedRegion', spot: start };

  const thresholdArea = guide.length * tolerance * FILL_ERROR_RATIO;
  const isSpill = overlap.spill.area > overlap.gap.area;
  const { area, spot } = isSpill ? overlap.spill : overlap.gap;
  const edgeFinding = {
    fault: isSpill ? 'spill' : 'gaps',
    severity: area / thresholdArea,
    spot: spot ?? start,
  };
  return selectFinding(analysis, [edgeFinding, ...measureMotionFaults(motion)], edgeFinding);
}
