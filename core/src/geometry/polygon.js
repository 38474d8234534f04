/** Returns the area of a simple polygon, positive when it runs clockwise on screen. */
export function getSignedArea(polygon) {
  let doubleArea = 0;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    doubleArea += start.x * end.y - end.x * start.y;
  });
  return doubleArea / 2;
}

/** Tests `point` against `polygon` with the non-zero winding rule. The closing edge is implied. */
export function isPointInPolygon(point, polygon) {
  let winding = 0;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y <= point.y === end.y <= point.y) return;
    if (getCrossingX(start, end, point.y) < point.x) winding += Math.sign(end.y - start.y);
  });
  return winding !== 0;
}

/** Returns the x at which the non-horizontal edge `start`-`end` crosses the height `y`. */
export function getCrossingX(start, end, y) {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}
