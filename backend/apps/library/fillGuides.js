// Turns fills into lasso outlines. An outline has no holes, so guides carry a depth that keeps each
// fill behind the ones in front of it, whatever order the user colours them in.
import { PAPER_COLOR } from '@sureline/core/drawing';
import { flattenSubpath, formatSubpath, isClosedSubpath } from './geometry/curves.js';
import { fitOutline } from './geometry/fitOutline.js';
import {
  getArea,
  getPerimeter,
  getPolygons,
  intersectRegions,
  offsetRegion,
  splitIntoSolids,
  subtractRegions,
} from './geometry/regions.js';
import { getPolylineLength } from '@sureline/core/geometry';

/** How far a fill extends under its neighbours, so that no seam shows between them. */
const BLEED_DISTANCE = 3;
const MAX_SLIVER_THICKNESS = 2;
const MAX_SLIVER_AREA = 40;
const MAX_PIECE_COUNT = 2;
const MIN_PIECE_AREA = 900;
/** The visible outline may be this many times as long as the whole shape's outline. */
const MAX_PERIMETER_RATIO = 1.25;

function isSliver(region) {
  const area = getArea(region);
  return area <= MAX_SLIVER_AREA || (2 * area) / getPerimeter(region) <= MAX_SLIVER_THICKNESS;
}

function findSolids(region) {
  return splitIntoSolids(region).filter((solid) => !isSliver(solid));
}

function hasOverlap(first, second) {
  return findSolids(intersectRegions(first, second)).length > 0;
}

export function isPaperFill(fill) {
  return fill.color === PAPER_COLOR;
}

/** Returns the path of `solid`, reusing the curves of `element` if nothing was cut from them. */
function formatSolid(solid, { subpaths: [subpath, ...otherSubpaths], fill }) {
  const isUncut =
    otherSubpaths.length === 0 &&
    isClosedSubpath(subpath) &&
    Math.abs(getArea(solid) - getArea(fill.region)) < 1 &&
    Math.abs(getPerimeter(solid) - getPolylineLength(flattenSubpath(subpath))) < 0.2;
  return formatSubpath(isUncut ? subpath : fitOutline(getPolygons(solid)[0]));
}

/** Returns a layer for each filled element. Depths are even, leaving the odd ones for holes. */
function createLayers(elements) {
  const filledElements = elements.filter(({ fill }) => fill);
  return filledElements.map((element, index) => {
    const frontRegions = filledElements
      .slice(index + 1)
      .filter(({ fill }) => fill.isOpaque)
      .map(({ fill }) => fill.region);
    const visibleRegion = subtractRegions(element.fill.region, frontRegions);
    return { ...element.fill, element, depth: 2 * index, frontRegions, visibleRegion };
  });
}

/** Returns the solids to lasso for `layer`: its visible pieces, or its whole shape if simpler. */
function chooseSolids(layer, layers) {
  const visibleSolids = findSolids(layer.visibleRegion);
  if (visibleSolids.length === 0) return [];
  const paperRegions = layers
    .filter((other) => other.depth > layer.depth && isPaperFill(other))
    .map((other) => other.visibleRegion);
  const paintableRegion = subtractRegions(layer.region, paperRegions);
  const isShowing = (solid) => hasOverlap(solid, layer.visibleRegion);
  const wholeSolids = findSolids(paintableRegion).filter(isShowing);
  const bleedRegion = offsetRegion(visibleSolids.flat(), BLEED_DISTANCE);
  const pieces = findSolids(intersectRegions(bleedRegion, paintableRegion)).filter(isShowing);
  const isFragmented =
    pieces.length > Math.max(MAX_PIECE_COUNT, wholeSolids.length) ||
    pieces.some((piece) => getArea(piece) < MIN_PIECE_AREA) ||
    getPerimeter(pieces.flat()) > MAX_PERIMETER_RATIO * getPerimeter(wholeSolids.flat());
  return isFragmented ? wholeSolids : pieces;
}

/** Returns the colour that shows through `hole` of `layer`. */
function findColorBehind(hole, layer, layers) {
  const backLayer = layers.findLast(
    ({ depth, isOpaque, region }) =>
      depth < layer.depth &&
      isOpaque &&
      getArea(intersectRegions(region, hole)) > getArea(hole) / 2,
  );
  return backLayer?.color ?? PAPER_COLOR;
}

/** Returns the guides of `layer`, then a guide that paints each of its open holes back in. */
function buildLayerGuides(layer, layers) {
  const { element, color, depth, region, frontRegions } = layer;
  const solids = chooseSolids(layer, layers);
  const holes = findSolids(
    subtractRegions(subtractRegions(solids.flat(), [region]), frontRegions),
  ).filter((hole) => !isSliver(subtractRegions(hole, [region, ...frontRegions])));
  return [
    ...solids.map((solid) => ({ solid, color, depth })),
    ...holes.map((solid) => ({
      solid,
      color: findColorBehind(solid, layer, layers),
      depth: depth + 1,
    })),
  ].map((guide) => ({ ...guide, element, path: formatSolid(guide.solid, element) }));
}

/**
 * Returns {element, path, color, depth} for each lasso outline, where `element` decides the step.
 * A paper fill gets a guide only if another guide paints over it, and then joins that guide's step.
 */
export function buildFillGuides(elements) {
  const layers = createLayers(elements);
  const colorGuides = layers
    .filter((layer) => !isPaperFill(layer))
    .flatMap((layer) => buildLayerGuides(layer, layers));
  const paperGuides = layers.filter(isPaperFill).flatMap((layer) => {
    const backGuide = colorGuides.findLast(
      ({ depth, solid }) => depth < layer.depth && hasOverlap(solid, layer.visibleRegion),
    );
    if (!backGuide) return [];
    return buildLayerGuides(layer, layers).map((guide) => ({
      ...guide,
      element: backGuide.element,
    }));
  });
  return [...colorGuides, ...paperGuides];
}
