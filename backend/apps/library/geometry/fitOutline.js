import { resamplePolyline } from '@sureline/core/geometry';
import fitCurve from 'fit-curve';
import simplify from 'simplify-js';

const SIMPLIFY_TOLERANCE = 0.1;
const MIN_CORNER_ANGLE = Math.PI / 8;
const SAMPLE_SPACING = 5;
const MAX_SQUARED_ERROR = 0.4;

function isCorner(previous, point, next) {
  const turnAngle =
    Math.atan2(next.y - point.y, next.x - point.x) -
    Math.atan2(point.y - previous.y, point.x - previous.x);
  return Math.cos(turnAngle) < Math.cos(MIN_CORNER_ANGLE);
}

function splitAtCorners(points) {
  const polylines = [[points[0]]];
  for (let index = 1; index < points.length; index += 1) {
    const [previous, point, next] = points.slice(index - 1, index + 2);
    polylines.at(-1).push(point);
    if (next && isCorner(previous, point, next)) polylines.push([point]);
  }
  return polylines;
}

function fitPolyline(polyline) {
  if (polyline.length === 2) return [polyline];
  const samples = resamplePolyline(polyline, SAMPLE_SPACING).map(({ x, y }) => [x, y]);
  return fitCurve(samples, MAX_SQUARED_ERROR).map((curve) => curve.map(([x, y]) => ({ x, y })));
}

/** Returns a closed subpath of Bézier curves that follows `polygon` and keeps its corners. */
export function fitOutline(polygon) {
  const points = simplify([...polygon, polygon[0]], SIMPLIFY_TOLERANCE, true);
  return splitAtCorners(points).flatMap(fitPolyline);
}
