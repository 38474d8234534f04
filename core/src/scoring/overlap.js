import { CANVAS_SIZE, clamp, getBounds, getCrossingX } from '../geometry/index.js';

const ROW_COUNT = 64;

/** Lists, for each scanline, where the edges of `polygons` cross it. */
function findCrossings(polygons, top, rowHeight) {
  const rows = Array.from({ length: ROW_COUNT }, () => []);
  const getRowBelow = (point) => clamp(Math.ceil((point.y - top) / rowHeight - 0.5), 0, ROW_COUNT);
  polygons.forEach((polygon, polygonIndex) => {
    let start = polygon[polygon.length - 1];
    let startRow = getRowBelow(start);
    for (const end of polygon) {
      const endRow = getRowBelow(end);
      const winding = endRow > startRow ? 1 : -1;
      for (let row = Math.min(startRow, endRow); row < Math.max(startRow, endRow); row++) {
        const x = clamp(getCrossingX(start, end, top + (row + 0.5) * rowHeight), 0, CANVAS_SIZE);
        rows[row].push({ x, winding, polygonIndex });
      }
      start = end;
      startRow = endRow;
    }
  });
  return rows;
}

function isLassoWinding(winding, polygonIndex) {
  return polygonIndex > 0 && winding !== 0;
}

/**
 * Compares the union of the polygons `lassos` with the polygon `region` on the canvas, by scanlines
 * and the non-zero winding rule.
 *
 * @returns the areas `shared`, `spill` (lassos only) and `gap` (region only)
 */
export function measureOverlap(region, lassos) {
  const areas = { shared: 0, spill: 0, gap: 0 };
  const polygons = [region, ...lassos];
  const bounds = getBounds(polygons.flat());
  const top = Math.max(bounds.minY, 0);
  const rowHeight = (Math.min(bounds.maxY, CANVAS_SIZE) - top) / ROW_COUNT;
  if (rowHeight <= 0) return areas;

  for (const crossings of findCrossings(polygons, top, rowHeight)) {
    crossings.sort((a, b) => a.x - b.x);
    const windings = polygons.map(() => 0);
    for (let index = 0; index < crossings.length - 1; index++) {
      const { x, winding, polygonIndex } = crossings[index];
      windings[polygonIndex] += winding;
      const runArea = (crossings[index + 1].x - x) * rowHeight;
      const isInRegion = windings[0] !== 0;
      const isInLasso = windings.some(isLassoWinding);
      if (isInRegion && isInLasso) areas.shared += runArea;
      else if (isInRegion) areas.gap += runArea;
      else if (isInLasso) areas.spill += runArea;
    }
  }
  return areas;
}
