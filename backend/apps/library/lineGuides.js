// Hidden-line removal: reduces each stroked element to the pieces that show in the picture.
import { getDistance, getPolylineLength } from '@sureline/core/geometry';
import {
  flattenSubpath,
  formatSubpath,
  isClosedSubpath,
  sampleSubpath,
  sliceSubpath,
} from './geometry/curves.js';
import { createContainmentTest, createProximityTest, offsetRegion } from './geometry/regions.js';

/** A line less than this far inside a fill is on its edge, and the fill does not hide it. */
const EDGE_MARGIN = 1.5;
/** A line within this distance of an occluder's outline coincides with it. */
const OUTLINE_MARGIN = 2.5;
/** A shorter coincidence is a tangent or a crossing, which is not worth lifting the pen for. */
const MIN_SHARED_EDGE_LENGTH = 70;
/** An outline replaces a coincident line only if it has at least this share of the line's width. */
const MIN_OUTLINE_WIDTH_RATIO = 0.7;
const MIN_PIECE_LENGTH = 12;

function createOccluder({ fill, stroke, subpaths, clipRegion }) {
  const isNearOutline = createProximityTest(
    stroke ? subpaths.map(flattenSubpath) : [],
    OUTLINE_MARGIN,
  );
  const isInClip = createContainmentTest(clipRegion);
  return {
    outlineWidth: stroke?.width ?? 0,
    isInInterior: createContainmentTest(offsetRegion(fill.region, -EDGE_MARGIN)),
    isOnOutline: (point) => isNearOutline(point) && isInClip(point),
  };
}

/** Returns a function that classifies a point of a line as 'covered', 'shared' or 'visible'. */
function createClassifier({ stroke, clipRegion }, occluders) {
  const isInClip = createContainmentTest(offsetRegion(clipRegion, EDGE_MARGIN / 3));
  const outlinedOccluders = occluders.filter(
    ({ outlineWidth }) => outlineWidth >= stroke.width * MIN_OUTLINE_WIDTH_RATIO,
  );
  return (point) => {
    if (!isInClip(point) || occluders.some(({ isInInterior }) => isInInterior(point)))
      return 'covered';
    return outlinedOccluders.some(({ isOnOutline }) => isOnOutline(point)) ? 'shared' : 'visible';
  };
}

/** Returns the maximal runs of `samples` that satisfy `predicate`. A run may wrap if `isClosed`. */
function findRuns(samples, isClosed, predicate) {
  const runs = [[]];
  for (const sample of samples) {
    if (predicate(sample)) runs.at(-1).push(sample);
    else runs.push([]);
  }
  if (isClosed && runs.length > 1) runs[0] = [...runs.pop(), ...runs[0]];
  return runs.filter((run) => run.length > 0);
}

function sliceRun(subpath, run) {
  const start = run[0].position;
  const end = run.at(-1).position;
  if (start < end) return sliceSubpath(subpath, start, end);
  return [...sliceSubpath(subpath, start, subpath.length), ...sliceSubpath(subpath, 0, end)];
}

function findVisiblePieces(subpath, classifyPoint, capRadius) {
  const isClosed = isClosedSubpath(subpath);
  const samples = sampleSubpath(subpath);
  for (const sample of samples) sample.state = classifyPoint(sample);
  const hiddenRuns = findRuns(samples, isClosed, ({ state }) => state !== 'visible').filter(
    (run) =>
      run.length === samples.length ||
      run.some(({ state }) => state === 'covered') ||
      getPolylineLength(run) >= MIN_SHARED_EDGE_LENGTH,
  );
  if (hiddenRuns.length === 0) return [subpath];
  const hiddenSamples = new Set(hiddenRuns.flat());
  // Where no outline absorbs a line's round cap, the line stops short so that the cap stays outside.
  const bareCuts = hiddenRuns
    .flatMap((run) => [run[0], run.at(-1)])
    .filter(({ state }) => state === 'covered');
  const isClearOfCuts = (sample) => bareCuts.every((cut) => getDistance(sample, cut) >= capRadius);
  return findRuns(samples, isClosed, (sample) => !hiddenSamples.has(sample))
    .map((run) => run.filter(isClearOfCuts))
    .filter((run) => getPolylineLength(run) >= MIN_PIECE_LENGTH)
    .map((run) => sliceRun(subpath, run));
}

/**
 * Returns {element, path} for each visible piece of the lines of `targets`, in paint order.
 * `elements` holds `targets` and everything that may hide them, in paint order.
 */
export function buildLineGuides(elements, targets = elements) {
  if (targets.length === 0) return [];
  const occluders = elements.map((element) =>
    element.fill?.isOpaque ? createOccluder(element) : null,
  );
  return targets
    .filter(({ stroke }) => stroke)
    .flatMap((element) => {
      const frontOccluders = occluders.slice(elements.indexOf(element) + 1).filter(Boolean);
      const classifyPoint = createClassifier(element, element.isConstruction ? [] : frontOccluders);
      return element.subpaths
        .flatMap((subpath) => findVisiblePieces(subpath, classifyPoint, element.stroke.width / 2))
        .map((piece) => ({ element, path: formatSubpath(piece) }));
    });
}
