/** Faults at the edge of a lasso fill. */
import { CANVAS_SIZE, clamp, isPointInPolygon } from '../geometry/index.js';
import { measureFill } from '../scoring/analyzeFill.js';
import { findNearestForEach } from '../scoring/sampledCurve.js';

const MEAN_ERROR_RATIO = 0.25;
const MIN_PATCH_GAIN = 5;
const MIN_SHADING_REVERSAL_COUNT = 3;
const PROBE_COUNT = 24;

function clampToCanvas({ x, y }) {
  return { x: clamp(x, 0, CANVAS_SIZE), y: clamp(y, 0, CANVAS_SIZE) };
}

/** Finds where the closed curve `outline` reaches farthest outside the closed curve `boundary`. */
function findProtrusion(outline, boundary) {
  const stride = Math.ceil(outline.samples.length / PROBE_COUNT);
  const probes = outline.samples
    .filter((_sample, index) => index % stride === 0)
    .map(clampToCanvas);
  const protrusion = findNearestForEach(boundary, probes)
    .map(({ distance }, index) => ({ distance, spot: probes[index] }))
    .sort((a, b) => b.distance - a.distance)
    .find(({ spot }) => !isPointInPolygon(spot, boundary.samples));
  return protrusion ?? { distance: 0, spot: probes[0] };
}

/** Returns true when this lasso and the previous one fill the region better than either alone. */
function isPatch({ analysis, earlierAttempts, tolerance }) {
  const previous = earlierAttempts[earlierAttempts.length - 1];
  if (previous?.guide !== analysis.guide) return false;
  const lassos = [previous.curve.samples, analysis.curve.samples];
  const { accuracy } = measureFill(analysis.guide, lassos, tolerance);
  return accuracy >= Math.max(previous.scores.accuracy, analysis.scores.accuracy) + MIN_PATCH_GAIN;
}

/** Returns the finding for the larger of the lasso's spill and its gaps. */
export function measureFillFault(context) {
  const { analysis, tolerance } = context;
  const { overlap, guide, curve } = analysis;
  const isSpill = overlap.spill > overlap.gap;
  const { distance, spot } = isSpill ? findProtrusion(curve, guide) : findProtrusion(guide, curve);
  const meanError = (overlap.spill + overlap.gap) / guide.length;
  const severity = Math.max(meanError / MEAN_ERROR_RATIO, distance) / tolerance;
  if (isSpill) return { fault: 'spill', severity, spot };
  const isShading = analysis.motion.reversals.length >= MIN_SHADING_REVERSAL_COUNT;
  if (isShading) return { fault: 'gaps', variant: 'shading', severity, spot };
  return { fault: 'gaps', variant: isPatch(context) ? 'patch' : undefined, severity, spot };
}
