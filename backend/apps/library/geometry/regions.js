// A region is an area of the canvas, held as Clipper's integer rings. Holes wind in reverse.
import ClipperLib from 'clipper-lib';

const { Clipper, ClipperOffset, ClipType, EndType, JoinType, JS, PolyFillType, PolyType } =
  ClipperLib;

const CLIPPER_SCALE = 100;
const MITER_LIMIT = 2;
const MIN_CONTAINED_SHARE = 0.97;

function convertToIntPoint({ x, y }) {
  return { X: Math.round(x * CLIPPER_SCALE), Y: Math.round(y * CLIPPER_SCALE) };
}

function executeClipper(clipType, subject, clip, fillType = PolyFillType.pftNonZero) {
  const clipper = new Clipper();
  const result = [];
  clipper.AddPaths(subject, PolyType.ptSubject, true);
  clipper.AddPaths(clip, PolyType.ptClip, true);
  clipper.Execute(clipType, result, fillType, fillType);
  return result;
}

function executeOffset(rings, distance, endType) {
  const offset = new ClipperOffset(MITER_LIMIT);
  const result = [];
  offset.AddPaths(rings, JoinType.jtMiter, endType);
  offset.Execute(result, distance * CLIPPER_SCALE);
  return result;
}

export function createRegion(polygons, fillRule = 'nonzero') {
  const rings = polygons.map((polygon) => polygon.map(convertToIntPoint));
  const fillType = fillRule === 'evenodd' ? PolyFillType.pftEvenOdd : PolyFillType.pftNonZero;
  return executeClipper(ClipType.ctUnion, rings, [], fillType);
}

/** Returns the region within `distance` of `polyline`. */
function bufferPolyline(polyline, distance) {
  return executeOffset([polyline.map(convertToIntPoint)], distance, EndType.etOpenSquare);
}

/** Dilates `region` by `distance`, or erodes it if `distance` is negative. */
export function offsetRegion(region, distance) {
  return executeOffset(region, distance, EndType.etClosedPolygon);
}

export function uniteRegions(regions) {
  return executeClipper(ClipType.ctUnion, regions.flat(), []);
}

function hasOverlappingBounds(first, second) {
  const a = JS.BoundsOfPaths(first);
  const b = JS.BoundsOfPaths(second);
  return a.left < b.right && a.right > b.left && a.top < b.bottom && a.bottom > b.top;
}

export function intersectRegions(first, second) {
  return hasOverlappingBounds(first, second)
    ? executeClipper(ClipType.ctIntersection, first, second)
    : [];
}

export function subtractRegions(region, subtractedRegions) {
  const overlappingRegions = subtractedRegions.filter((other) =>
    hasOverlappingBounds(region, other),
  );
  return executeClipper(ClipType.ctDifference, region, overlappingRegions.flat());
}

/** Tells whether `inner` lies within `outer`, allowing for rounding along shared edges. */
export function containsRegion(outer, inner) {
  return getArea(intersectRegions(outer, inner)) >= MIN_CONTAINED_SHARE * getArea(inner);
}

/** Splits `region` into its connected components, each with its holes closed. */
export function splitIntoSolids(region) {
  const outerRings = region.filter((ring) => Clipper.Orientation(ring));
  return uniteRegions([outerRings])
    .filter((ring) => Clipper.Orientation(ring))
    .map((ring) => [ring]);
}

export function getArea(region) {
  return JS.AreaOfPolygons(region, CLIPPER_SCALE);
}

export function getPerimeter(region) {
  return JS.PerimeterOfPaths(region, true, CLIPPER_SCALE);
}

export function getPolygons(region) {
  return region.map((ring) =>
    ring.map(({ X, Y }) => ({ x: X / CLIPPER_SCALE, y: Y / CLIPPER_SCALE })),
  );
}

/** Returns a predicate that tells whether a point is inside `region` or on its outer boundary. */
export function createContainmentTest(region) {
  const { left, right, top, bottom } = JS.BoundsOfPaths(region, CLIPPER_SCALE);
  return (point) => {
    if (point.x < left || point.x > right || point.y < top || point.y > bottom) return false;
    const intPoint = convertToIntPoint(point);
    return region.filter((ring) => Clipper.PointInPolygon(intPoint, ring) !== 0).length % 2 === 1;
  };
}

/**
 * Returns a predicate that tells whether a point is within `distance` of `polylines`. Buffering is
 * slow, so a polyline is buffered only once a point falls within its bounds.
 */
export function createProximityTest(polylines, distance) {
  const margin = MITER_LIMIT * distance;
  const tests = polylines.map((polyline) => {
    const { left, right, top, bottom } = JS.BoundsOfPath(
      polyline.map(convertToIntPoint),
      CLIPPER_SCALE,
    );
    let isInBuffer;
    return ({ x, y }) => {
      if (x < left - margin || x > right + margin || y < top - margin || y > bottom + margin)
        return false;
      isInBuffer ??= createContainmentTest(bufferPolyline(polyline, distance));
      return isInBuffer({ x, y });
    };
  });
  return (point) => tests.some((isNear) => isNear(point));
}
