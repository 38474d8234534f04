// Turns fills into lasso outlines. An outline has no holes, so guides carry a depth that keeps each
// fill behind the ones in front of it, whatever order the user colours them in.
import { PAPER_COLOR } from '@sureline/core/drawing';
import { flattenPath, getPolylineLength, resamplePolyline } from '@sureline/core/geometry';
import { flattenSubpath, formatSubpath, isClosedSubpath } from './geometry/curves.js';
import { fitOutline } from './geometry/fitOutline.js';
import {
  containsRegion,
  createContainmentTest,
  createProximityTest,
  getArea,
  getPerimeter,
  getPolygons,
  intersectRegions,
  offsetRegion,
  splitIntoSolids,
  subtractRegions,
} from './geometry/regions.js';

/** How far a fill extends under its neighbours, so that no seam shows between them. */
const BLEED_DISTANCE = 3;
const MAX_SLIVER_THICKNESS = 2;
const MAX_SLIVER_AREA = 40;
const MAX_PIECE_COUNT = 2;
const MIN_PIECE_AREA = 900;
/** The visible outline may be this many times as long as the whole shape's outline. */
const MAX_PERIMETER_RATIO = 1.1;
/** An edge within this distance of a line is inked. */
const INK_DISTANCE = BLEED_DISTANCE + 4;
const MIN_INKED_SHARE = 0.6;
const EDGE_SAMPLE_SPACING = 15;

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

/**
 * Tells whether lines run along the edges where `pieces` were cut from `region`. Two hand-drawn
 * fills that meet without a line leave gaps, which a fill that continues underneath avoids.
 */
function hasInkedCuts(pieces, region, isInked) {
  const cutPoints = getPolygons(pieces.flat())
    .flatMap((polygon) => resamplePolyline([...polygon, polygon[0]], EDGE_SAMPLE_SPACING))
    .filter(createContainmentTest(offsetRegion(region, -BLEED_DISTANCE)));
  return cutPoints.filter(isInked).length >= MIN_INKED_SHARE * cutPoints.length;
}

function isFragmented(pieces, wholeSolids) {
  return (
    pieces.length > Math.max(MAX_PIECE_COUNT, wholeSolids.length) ||
    pieces.some((piece) => getArea(piece) < MIN_PIECE_AREA) ||
    getPerimeter(pieces.flat()) > MAX_PERIMETER_RATIO * getPerimeter(wholeSolids.flat())
  );
}

/**
 * Returns the solids to lasso for `layer`: the pieces that overlapping shapes leave of it, or its
 * whole shape if that is easier. Shapes within it, such as stripes and shadows, never cut it.
 */
function chooseSolids({ depth, region, frontRegions, visibleRegion }, { layers, isInked }) {
  const findVisibleSolids = (candidate) =>
    findSolids(candidate).filter((solid) => hasOverlap(solid, visibleRegion));
  const paperRegions = layers
    .filter((other) => other.depth > depth && isPaperFill(other))
    .map((other) => other.visibleRegion);
  const wholeRegion = subtractRegions(region, paperRegions);
  if (getArea(region) - getArea(visibleRegion) <= MAX_SLIVER_AREA) return findSolids(wholeRegion);

  const wholeSolids = findVisibleSolids(wholeRegion);
  const cuttingRegions = frontRegions.filter((front) => !containsRegion(region, front));
  const bleedRegion = offsetRegion(
    findSolids(subtractRegions(region, cuttingRegions)).flat(),
    BLEED_DISTANCE,
  );
  const pieces = findVisibleSolids(intersectRegions(bleedRegion, wholeSolids.flat()));
  return isFragmented(pieces, wholeSolids) || !hasInkedCuts(pieces, region, isInked)
    ? wholeSolids
    : pieces;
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
function buildLayerGuides(layer, scene) {
  const { element, color, depth, region, frontRegions } = layer;
  const solids = chooseSolids(layer, scene);
  // A region of a single ring has no holes.
  const openRegion =
    region.length > 1 ? subtractRegions(solids.flat(), [region, ...frontRegions]) : [];
  const holes = findSolids(openRegion).filter(
    (hole) => !isSliver(intersectRegions(hole, openRegion)),
  );
  return [
    ...solids.map((solid) => ({ solid, color, depth })),
    ...holes.map((solid) => ({
      solid,
      color: findColorBehind(solid, layer, scene.layers),
      depth: depth + 1,
    })),
  ].map((guide) => ({ ...guide, element, path: formatSolid(guide.solid, element) }));
}

/**
 * Returns {element, path, color, depth} for each lasso outline, where `element` decides the step.
 * A paper fill gets a guide only if another guide paints over it, and then joins that guide's step.
 */
export function buildFillGuides(elements, lineGuides) {
  const layers = createLayers(elements);
  const inkPolylines = lineGuides
    .filter(({ element }) => !element.isConstruction)
    .flatMap(({ path }) => flattenPath(path));
  const scene = {
    layers,
    isInked: createProximityTest(inkPolylines, INK_DISTANCE),
  };
  const colorGuides = layers
    .filter((layer) => !isPaperFill(layer))
    .flatMap((layer) => buildLayerGuides(layer, scene));
  const paperGuides = layers.filter(isPaperFill).flatMap((layer) => {
    const backGuide = colorGuides.findLast(
      ({ depth, solid }) => depth < layer.depth && hasOverlap(solid, layer.visibleRegion),
    );
    if (!backGuide) return [];
    return buildLayerGuides(layer, scene).map((guide) => ({
      ...guide,
      element: backGuide.element,
    }));
  });
  return [...colorGuides, ...paperGuides];
}
