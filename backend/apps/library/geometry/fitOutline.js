import { getTurnAngle, resamplePolyline, simplifyPolyline } from '@sureline/core/geometry';
import fitCurve from 'fit-curve';

const SIMPLIFY_TOLERANCE = 0.1;
const MIN_CORNER_ANGLE = Math.PI / 8;
const SAMPLE_SPACING = 5;
const MAX_SQUARED_ERROR = 0.4;

function splitAtCorners(points) {
  const polylines = [[points[0]]];
  for (let index = 1; index < points.length; index += 1) {
    const [previous, point, next] = points.slice(index - 1, index + 2);
    polylines.at(-1).push(point);
    if (next && Math.abs(getTurnAngle(previous, point, next)) > MIN_CORNER_ANGLE)
      polylines.push([point]);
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
  const points = simplifyPolyline([...polygon, polygon[0]], SIMPLIFY_TOLERANCE);
  return splitAtCorners(points).flatMap(fitPolyline);
}
