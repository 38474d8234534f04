import {
  flattenPath,
  formatPolylinePath,
  resamplePolyline,
  simplifyPolyline,
} from '@sureline/core/geometry';
import { formatSubpath } from './geometry/curves.js';
import { fitOutline } from './geometry/fitOutline.js';
import { getPolygons } from './geometry/regions.js';
import { buildLineGuides } from './lineGuides.js';

const DASH_TOLERANCE = 0.2;

/** Returns `path` as one subpath for each dash, since a Shape has no dash pattern. */
function splitIntoDashes(path, dashLengths) {
  const unitPoints = resamplePolyline(flattenPath(path)[0], 1);
  const dashes = [];
  for (let start = 0, index = 0; start < unitPoints.length; index += 1) {
    const end = start + Math.max(1, Math.round(dashLengths[index % dashLengths.length]));
    if (index % 2 === 0) dashes.push(unitPoints.slice(start, end + 1));
    start = end;
  }
  return dashes.map((dash) => formatPolylinePath(simplifyPolyline(dash, DASH_TOLERANCE))).join('');
}

function buildFillShape({ region, color }) {
  return { path: getPolygons(region).map(fitOutline).map(formatSubpath).join(''), fill: color };
}

function buildStrokeShape({ color, width, dashLengths }, lines) {
  const paths = lines.map(({ path }) =>
    dashLengths.length > 0 ? splitIntoDashes(path, dashLengths) : path,
  );
  return { path: paths.join(''), stroke: color, width };
}

/** Returns shapes for the backdrop elements among `elements`, without the lines the rest hide. */
export function buildBackdrop(elements) {
  const backdropElements = elements.filter((element) => element.isBackdrop);
  const lines = buildLineGuides(elements, backdropElements);
  return backdropElements
    .flatMap((element) => {
      const { fill, stroke } = element;
      const ownLines = lines.filter((line) => line.element === element);
      return [fill && buildFillShape(fill), stroke && buildStrokeShape(stroke, ownLines)];
    })
    .filter((shape) => shape?.path);
}
