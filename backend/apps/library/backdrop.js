import { formatSubpath } from './geometry/curves.js';
import { fitOutline } from './geometry/fitOutline.js';
import { getPolygons } from './geometry/regions.js';
import { buildLineGuides } from './lineGuides.js';

function buildFillShape({ fill }) {
  return {
    path: getPolygons(fill.region).map(fitOutline).map(formatSubpath).join(''),
    fill: fill.color,
  };
}

function buildStrokeShape(element) {
  const path = buildLineGuides([element])
    .map((guide) => guide.path)
    .join('');
  return { path, stroke: element.stroke.color, width: element.stroke.width };
}

/** Converts backdrop `elements` to shapes, with their clip paths applied. */
export function buildBackdrop(elements) {
  return elements
    .flatMap((element) => [
      element.fill && buildFillShape(element),
      element.stroke && buildStrokeShape(element),
    ])
    .filter((shape) => shape?.path);
}
