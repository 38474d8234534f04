/** Faults in the timing of a stroke. */
import { findMaxBy } from '../geometry/index.js';

const UNEVEN_SPEED_VARIATION = 0.36;
const HESITATION_SEVERITY = 1.5;

/** Returns the timing finding of `motion`. A pause also makes the speed uneven, so it comes first. */
export function measureMotionFaults({ hesitations, speeds, terms }) {
  const speedSeverity = terms.speedVariation / UNEVEN_SPEED_VARIATION;
  if (hesitations.length > 0) {
    const spot = findMaxBy(hesitations, ({ durationMs }) => durationMs);
    return [{ fault: 'hesitation', severity: Math.max(HESITATION_SEVERITY, speedSeverity), spot }];
  }
  if (speeds.length === 0) return [];
  const spot = findMaxBy(speeds, ({ speed }) => -speed);
  return [{ fault: 'unevenSpeed', severity: speedSeverity, spot }];
}
