/** Returns the corners of a rectangle centred on the origin, clockwise from the top left. */
export function createRectangle(halfWidth, halfHeight) {
  return createTrapezoid(halfWidth, halfWidth, halfHeight);
}

/** Returns the corners of an isosceles trapezoid centred on the origin, clockwise from the top left. */
export function createTrapezoid(topHalfWidth, bottomHalfWidth, halfHeight) {
  return [
    { x: -topHalfWidth, y: -halfHeight },
    { x: topHalfWidth, y: -halfHeight },
    { x: bottomHalfWidth, y: halfHeight },
    { x: -bottomHalfWidth, y: halfHeight },
  ];
}

export function scalePoints(points, scaleX, scaleY = scaleX) {
  return points.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
}
