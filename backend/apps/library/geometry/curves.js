// A curve is an array of control points: two for a line, three or four for a Bézier curve.
// A subpath is an array of consecutive curves.
import { getDistance, getPolylineLength, simplifyPolyline } from '@sureline/core/geometry';
import { Bezier } from 'bezier-js';
import svgpath from 'svgpath';
import { ContentError } from '../ContentError.js';

const MAX_COORDINATE = 20_000;
const SAMPLE_SPACING = 2;
const FLATTENING_TOLERANCE = 0.1;
const COINCIDENT_DISTANCE = 0.05;

function getSegmentPoints([command, ...values], current, subpathStart) {
  if (command === 'H') return [{ x: values[0], y: current.y }];
  if (command === 'V') return [{ x: current.x, y: values[0] }];
  if (command === 'Z') return [subpathStart];
  return Array.from({ length: values.length / 2 }, (_, index) => ({
    x: values[2 * index],
    y: values[2 * index + 1],
  }));
}

/** Removes zero-length curves, but keeps one if `subpath` is a dot. */
function removeEmptyCurves(subpath) {
  const curves = subpath.filter((curve) => getPolylineLength(curve) > COINCIDENT_DISTANCE);
  const [start] = subpath[0];
  return curves.length > 0 ? curves : [[start, start]];
}

export function parseSubpaths(pathData, transform = '') {
  const path = svgpath(pathData);
  if (path.err) throw new ContentError(`invalid path data (${path.err})`);
  const subpaths = [];
  let subpathStart;
  path
    .abs()
    .unarc()
    .unshort()
    .transform(transform)
    .iterate((segment, _index, x, y) => {
      const [command] = segment;
      const points = getSegmentPoints(segment, { x, y }, subpathStart);
      if (!points.every((point) => Math.hypot(point.x, point.y) <= MAX_COORDINATE)) {
        throw new ContentError(
          `a point is more than ${MAX_COORDINATE} units from the canvas origin`,
        );
      }
      if (command === 'M') [subpathStart] = points;
      else subpaths.at(-1).push([{ x, y }, ...points]);
      if (command === 'M' || command === 'Z') subpaths.push([]);
    });
  return subpaths.filter((subpath) => subpath.length > 0).map(removeEmptyCurves);
}

export function isClosedSubpath(subpath) {
  const isDot = getPolylineLength(subpath[0]) === 0;
  return !isDot && getDistance(subpath[0][0], subpath.at(-1).at(-1)) <= COINCIDENT_DISTANCE;
}

/** Samples `subpath` densely. A sample's `position` is its curve's index plus its parameter t. */
export function sampleSubpath(subpath) {
  const samples = [{ ...subpath[0][0], position: 0 }];
  subpath.forEach((curve, curveIndex) => {
    const bezier = new Bezier(curve);
    const sampleCount = Math.ceil(getPolylineLength(curve) / SAMPLE_SPACING);
    for (let index = 1; index <= sampleCount; index += 1) {
      const { x, y } = bezier.get(index / sampleCount);
      samples.push({ x, y, position: curveIndex + index / sampleCount });
    }
  });
  return samples;
}

export function flattenSubpath(subpath) {
  return simplifyPolyline(sampleSubpath(subpath), FLATTENING_TOLERANCE);
}

/** Returns the exact part of `subpath` between two sample positions. */
export function sliceSubpath(subpath, startPosition, endPosition) {
  return subpath.flatMap((curve, curveIndex) => {
    const start = Math.max(startPosition - curveIndex, 0);
    const end = Math.min(endPosition - curveIndex, 1);
    if (start >= end) return [];
    const bezier = new Bezier(curve);
    return [
      curve.length === 2 ? [bezier.get(start), bezier.get(end)] : bezier.split(start, end).points,
    ];
  });
}

function formatPoint({ x, y }) {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

const COMMANDS_BY_POINT_COUNT = { 2: 'L', 3: 'Q', 4: 'C' };

export function formatSubpath(subpath) {
  const commands = subpath.map(
    (curve) => COMMANDS_BY_POINT_COUNT[curve.length] + curve.slice(1).map(formatPoint).join(' '),
  );
  return `M${formatPoint(subpath[0][0])}${commands.join('')}${isClosedSubpath(subpath) ? 'Z' : ''}`;
}
