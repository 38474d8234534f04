/** Faults in the timing of a stroke. */
import { findMaxBy } from '../geometry/index.js';
import { getGuideCorners, getGuideTurns } from '../scoring/stepModel.js';

const UNEVEN_SPEED_VARIATION = 0.33;
/** Hands speed up as a curve opens out, so a guide with tight curves allows more variation. */
const TIGHT_CURVE_SPEED_VARIATION = 0.45;
const HESITATION_SEVERITY = 1.5;

/** Lists the stroke's timing finding. A pause also makes the speed uneven, so it comes first. */
export function measureMotionFaults({ guide, motion }) {
  const { hesitations, speeds, terms } = motion;
  const hasTightCurves = getGuideTurns(guide).length > getGuideCorners(guide).length;
  const speedSeverity =
    terms.speedVariation / (hasTightCurves ? TIGHT_CURVE_SPEED_VARIATION : UNEVEN_SPEED_VARIATION);
  if (hesitations.length > 0) {
    const spot = findMaxBy(hesitations, ({ durationMs }) => durationMs);
    return [{ fault: 'hesitation', severity: Math.max(HESITATION_SEVERITY, speedSeverity), spot }];
  }
  if (speeds.length === 0) return [];
  const spot = findMaxBy(speeds, ({ speed }) => -speed);
  return [{ fault: 'unevenSpeed', severity: speedSeverity, spot }];
}
