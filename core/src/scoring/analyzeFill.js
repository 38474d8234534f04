import { findMaxBy } from '../geometry/index.js';
import { analyzeMotion } from './confidence.js';
import { buildScores, getDistanceAccuracy } from './formulas.js';
import { findNearestGuide } from './matchGuides.js';
import { measureOverlap } from './overlap.js';
import { createSampledCurve } from './sampledCurve.js';
import { getGuideTurns } from './stepModel.js';

const LASSO_SPACING = 4;
const MAX_LASSO_SAMPLE_COUNT = 240;
const MAX_CANDIDATE_COUNT = 3;
const EDGE_MARGIN_RATIO = 0.2;
const MIN_REQUIRED_SHARE = 0.5;
const MAX_DAB_SHARE = 0.05;

/**
 * Scores the union of `lassos` against the region `guide`. The area that only one of them covers,
 * divided by the region's perimeter, is the mean distance between their edges. Coverage forgives a
 * thin margin along the edge, so that small regions are no harder than large ones.
 */
export function measureFill(guide, lassos, tolerance) {
  const overlap = measureOverlap(guide.polyline, lassos);
  const { shared, spill, gap } = overlap;
  if (shared === 0) return { overlap, accuracy: 0, coverage: 0 };

  const regionArea = shared + gap;
  const marginArea = guide.length * tolerance * EDGE_MARGIN_RATIO;
  const requiredArea = Math.max(regionArea - marginArea, regionArea * MIN_REQUIRED_SHARE);
  const coveredShare = Math.min(1, shared / requiredArea);
  const edgeAccuracy = getDistanceAccuracy((spill + gap) / guide.length, tolerance);
  return { overlap, accuracy: edgeAccuracy * coveredShare, coverage: 100 * coveredShare };
}

function getIntersectionOverUnion({ shared, spill, gap }) {
  return shared / (shared + spill + gap);
}

/** Returns the intersection over union of two bounding boxes. */
function compareBounds(a, b) {
  const width = Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX);
  const height = Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY);
  if (width <= 0 || height <= 0) return 0;
  return (width * height) / (a.width * a.height + b.width * b.height - width * height);
}

/** Shortlists the regions whose bounding boxes best match `bounds`. */
function listCandidateRegions(guides, bounds) {
  return guides
    .filter((guide) => compareBounds(guide.bounds, bounds) > 0)
    .sort((a, b) => compareBounds(b.bounds, bounds) - compareBounds(a.bounds, bounds))
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Measures a lasso, given as sanitized non-empty `points`, against the region that it fits best. */
export function analyzeFill(points, { guides, tolerance }) {
  const curve = createSampledCurve([...points, points[0]], LASSO_SPACING, MAX_LASSO_SAMPLE_COUNT);
  const measureRegion = (guide) => ({ guide, ...measureFill(guide, [curve.samples], tolerance) });
  const overlapping = listCandidateRegions(guides, curve.bounds)
    .map(measureRegion)
    .filter((fill) => fill.overlap.shared > 0);
  const { guide, overlap, accuracy, coverage } =
    findMaxBy(overlapping, (fill) => getIntersectionOverUnion(fill.overlap)) ??
    measureRegion(findNearestGuide(guides, points[0]).guide);

  const { shared, spill, gap } = overlap;
  const isDab = shared + spill <= MAX_DAB_SHARE * (shared + gap);
  const motion = analyzeMotion(points, getGuideTurns(guide));
  const scores = buildScores({ accuracy, coverage, confidence: isDab ? 0 : motion.confidence });
  return { scores, guide, curve, overlap, motion, isDab };
}
