import svgpath from 'svgpath';

export const INK = '#2b2d42';
export const WHITE = '#ffffff';
export const BLUSH = '#ffb3c1';

const LINE_WIDTH = 22;

export function formatEllipse(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Returns `path` together with its reflection in the picture's vertical centre line. */
export function mirrorPath(path) {
  return path + svgpath(path).matrix([-1, 0, 0, 1, 1000, 0]).round(1).toString();
}

export const createFill = (path, fill) => ({ path, fill });

export const createLine = (path, width = LINE_WIDTH, stroke = INK) => ({ path, stroke, width });

export const createOutlined = (path, fill, width) => ({ ...createLine(path, width), fill });

/** Returns a pair of eyes with highlights. `x` and `y` are the centre of the left one. */
export function createEyes(x, y, radius = 38) {
  return [x, 1000 - x].flatMap((centerX) => [
    createFill(formatEllipse(centerX, y, radius, radius * 1.15), INK),
    createFill(formatEllipse(centerX + radius * 0.3, y - radius * 0.4, radius * 0.34), WHITE),
  ]);
}

export function createCheeks(x, y, color = BLUSH) {
  return createFill(mirrorPath(formatEllipse(x, y, 48, 32)), color);
}

/** Scales the picture `shapes` to `size` units, centres it on `x`, `y` and turns it by `degrees`. */
export function transformShapes(shapes, { x, y, size, degrees = 0, isFlipped = false }) {
  const scale = size / 1000;
  return shapes.map((shape) => ({
    ...shape,
    path: svgpath(shape.path)
      .translate(-500, -500)
      .scale(isFlipped ? -scale : scale, scale)
      .rotate(degrees)
      .translate(x, y)
      .abs()
      .unarc()
      .round(1)
      .toString(),
    width: shape.width && shape.width * scale,
  }));
}
