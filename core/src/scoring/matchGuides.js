import { findMaxBy, getMean } from '../geometry/index.js';
import { findNearest, getAlignment, getMeanDistance } from './sampledCurve.js';

const MAX_TAP_LENGTH = 12;
const MIN_ALIGNMENT = 0.8;
const MIN_FOLLOWED_SHARE = 0.7;
const MAX_LENGTH_RATIO = 2;
const MAX_DISTANCE_RATIO = 0.75;

/** Returns true when `curve` is about as long as `guide` and lies along it. */
export function couldBeAttemptAt(guide, curve, tolerance) {
  const lengths = [guide.length + tolerance, curve.length + tolerance];
  return (
    Math.max(...lengths) <= MAX_LENGTH_RATIO * Math.min(...lengths) &&
    getMeanDistance(curve, guide) <= MAX_DISTANCE_RATIO * tolerance
  );
}

/** Finds the nearest point to `point` on any of `guides`. `previous` seeds the search. */
export function findNearestGuide(guides, point, previous) {
  const firstGuide = previous?.guide ?? guides[0];
  let best = findNearest(firstGuide, point, previous?.index);
  best.guide = firstGuide;
  for (let index = 0; index < guides.length; index++) {
    const guide = guides[index];
    const nearest = guide === firstGuide ? null : findNearest(guide, point, 0, best.distance);
    if (nearest && nearest.distance < best.distance) {
      best = nearest;
      best.guide = guide;
    }
  }
  return best;
}

/** Maps each guide to the indexes of the stroke samples that are nearest to it. */
function groupSamplesByGuide(projections) {
  const indexesByGuide = new Map();
  projections.forEach(({ guide }, index) => {
    if (!indexesByGuide.has(guide)) indexesByGuide.set(guide, []);
    indexesByGuide.get(guide).push(index);
  });
  return [...indexesByGuide]
    .map(([guide, sampleIndexes]) => ({ guide, sampleIndexes }))
    .sort((a, b) => b.sampleIndexes.length - a.sampleIndexes.length);
}

/** Returns the dot that a tap aimed at, even when a line passes nearer; undefined when none. */
function findTappedDot(curve, { guides, tolerance }) {
  if (curve.length > MAX_TAP_LENGTH) return undefined;
  const getTapDistance = (dot) => findNearest(dot, curve.samples[0]).distance;
  const dots = guides.filter((guide) => guide.isDot && getTapDistance(guide) <= tolerance);
  return findMaxBy(dots, (dot) => -getTapDistance(dot));
}

/**
 * Selects the guide nearest to most of the stroke, then each other guide that the stroke runs
 * along. A guide that it only crosses, or that lies beside one already selected, is left out.
 */
function selectFollowedGuides(curve, projections, tolerance) {
  const [primary, ...candidates] = groupSamplesByGuide(projections);
  const followed = [primary.guide];
  for (const { guide, sampleIndexes } of candidates) {
    const nearIndexes = sampleIndexes.filter((index) => projections[index].distance <= tolerance);
    const alignments = nearIndexes.map((index) =>
      Math.abs(getAlignment(curve, index, guide, projections[index].index)),
    );
    if (getMean(alignments) < MIN_ALIGNMENT) continue;

    const exclusiveIndexes = nearIndexes.filter((index) =>
      followed.every((other) => !findNearest(other, curve.samples[index], 0, tolerance)),
    );
    const isMostlyFollowed =
      nearIndexes.length * curve.spacing >= MIN_FOLLOWED_SHARE * guide.length;
    if (isMostlyFollowed || exclusiveIndexes.length * curve.spacing >= tolerance) {
      followed.push(guide);
    }
  }
  return followed;
}

/**
 * Works out which guides the stroke `curve` was an attempt at.
 *
 * @returns `guides`, the main one first; `projections`, the nearest point on those guides for each
 *   sample; and `meanDistance`, from the samples to the nearest of all the step's guides
 */
export function matchGuides(curve, model) {
  const tappedDot = findTappedDot(curve, model);
  const searchedGuides = tappedDot ? [tappedDot] : model.guides;
  let previous;
  const nearestPoints = curve.samples.map((sample) => {
    previous = findNearestGuide(searchedGuides, sample, previous);
    return previous;
  });

  const guides = selectFollowedGuides(curve, nearestPoints, model.tolerance);
  previous = undefined;
  const projections = nearestPoints.map((nearest, index) => {
    previous = guides.includes(nearest.guide)
      ? nearest
      : findNearestGuide(guides, curve.samples[index], previous);
    return previous;
  });
  const meanDistance = getMean(nearestPoints.map(({ distance }) => distance));
  return { guides, projections, meanDistance };
}
