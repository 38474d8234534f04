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

/**
 * Compares the union of the polygons `lassos` with the polygon `region` on the canvas, by scanlines
 * and the non-zero winding rule.
 *
 * @returns the parts `shared`, `spill` (lassos only) and `gap` (region only), each with its `area`
 *   and a `spot` in the middle of its widest run
 */
export function measureOverlap(region, lassos) {
  const createPart = () => ({ area: 0, maxRunWidth: 0, spot: null });
  const parts = { shared: createPart(), spill: createPart(), gap: createPart() };
  const polygons = [region, ...lassos];
  const bounds = getBounds(polygons.flat());
  const top = Math.max(bounds.minY, 0);
  const rowHeight = (Math.min(bounds.maxY, CANVAS_SIZE) - top) / ROW_COUNT;
  if (rowHeight <= 0) return parts;

  const selectPart = (windings) => {
    const isInLasso = windings.some((winding, index) => index > 0 && winding !== 0);
    if (windings[0] !== 0) return isInLasso ? parts.shared : parts.gap;
    return isInLasso ? parts.spill : null;
  };

  findCrossings(polygons, top, rowHeight).forEach((crossings, row) => {
    crossings.sort((a, b) => a.x - b.x);
    const windings = polygons.map(() => 0);
    for (let index = 0; index < crossings.length - 1; index++) {
      const { x, winding, polygonIndex } = crossings[index];
      windings[polygonIndex] += winding;
      const part = selectPart(windings);
      if (!part) continue;
      const runWidth = crossings[index + 1].x - x;
      part.area += runWidth * rowHeight;
      if (runWidth > part.maxRunWidth) {
        part.maxRunWidth = runWidth;
        part.spot = { x: x + runWidth / 2, y: top + (row + 0.5) * rowHeight };
      }
    }
  });
  return parts;
}
