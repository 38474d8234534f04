/**
 * A finding is `{fault, spot, severity?, variant?, detail?}`. Severity is the measured error divided
 * by the error at which it is worth naming, so findings of different kinds can be compared.
 */
import { findMaxBy } from '../geometry/index.js';
import { GREEN_SCORE } from '../scoring/formulas.js';
import { findAttemptFault, findFarthestSample } from './attemptFaults.js';
import { measureEndFaults } from './endFaults.js';
import { measureFillFault } from './fillFaults.js';
import { measureMotionFaults } from './motionFaults.js';
import { buildOffsetProfile, fitShift } from './offsetProfile.js';
import { measureShapeFaults } from './shapeFaults.js';

const MIN_GREEN_SEVERITY = 1;
const MIN_SEVERITY = 0.7;
const MAX_SHORT_PIECE_DISTANCE_RATIO = 0.25;
/** These faults do not lower a stroke's own score, so they do not explain a lost green halo. */
const UNSCORED_FAULT_IDS = ['stoppedShort', 'unclosed'];

function isGreen({ scores }) {
  return scores.score >= GREEN_SCORE;
}

function findMostSevere(findings, minSeverity) {
  const worst = findMaxBy(findings, ({ severity }) => severity);
  return worst?.severity >= minSeverity ? worst : null;
}

/** Returns the most severe finding worth naming; otherwise `fallback`, or null if green. */
function selectFinding(analysis, findings, fallback) {
  if (isGreen(analysis)) return findMostSevere(findings, MIN_GREEN_SEVERITY);
  const scoredFindings = findings.filter(({ fault }) => !UNSCORED_FAULT_IDS.includes(fault));
  return (
    findMostSevere(scoredFindings, MIN_GREEN_SEVERITY) ??
    findMostSevere(findings, MIN_SEVERITY) ??
    fallback
  );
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
    ...measureMotionFaults(analysis),
  ];
  const isShortPiece =
    analysis.extentFactor < 1 && analysis.meanDistance < MAX_SHORT_PIECE_DISTANCE_RATIO * tolerance;
  const fallback = isShortPiece
    ? { fault: 'chickenScratch', variant: 'shortPiece', spot }
    : { fault: 'offGuide', variant: 'strayed', spot };
  return selectFinding(analysis, findings, fallback);
}

/** Returns the finding that matters most for a lasso fill, or null when it deserves praise. */
export function diagnoseFill(context) {
  const { overlap, curve, isDab } = context.analysis;
  const [spot] = curve.samples;
  if (isDab) return { fault: 'dab', variant: 'noLoop', spot };
  if (overlap.shared === 0) return { fault: 'offGuide', variant: 'missedRegion', spot };

  const edgeFinding = measureFillFault(context);
  // A fill shows no trace of its timing, so timing is named only when it cost the green halo.
  const motionFindings = isGreen(context.analysis) ? [] : measureMotionFaults(context.analysis);
  return selectFinding(context.analysis, [edgeFinding, ...motionFindings], edgeFinding);
}
