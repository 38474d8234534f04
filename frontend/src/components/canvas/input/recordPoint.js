import { MAX_COORDINATE, MIN_COORDINATE } from '@sureline/core/drawing';

function normalizeCoordinate(value) {
  'worklet';
  return Math.round(Math.max(MIN_COORDINATE, Math.min(MAX_COORDINATE, value)) * 100) / 100;
}

/**
 * Appends `sample` (`{x, y, time, pressure}`) to `stroke`. Returns the new point, or null when the
 * position is unchanged. Pens report pressure 0 on release, and always if they have no sensor, so
 * only a positive pressure counts: other points take the nearest earlier value, or the first one.
 */
export function recordPoint(stroke, sample) {
  'worklet';
  const { points } = stroke;
  const pressure =
    sample.pressure > 0 ? Math.round(Math.min(1, sample.pressure) * 1000) / 1000 : null;
  if (pressure !== null && !stroke.hasPressure) {
    stroke.hasPressure = true;
    for (let index = 0; index < points.length; index++)
      points[index] = { ...points[index], p: pressure };
  }

  const previous = points[points.length - 1];
  const point = {
    x: normalizeCoordinate(sample.x),
    y: normalizeCoordinate(sample.y),
    t: Math.round(sample.time * 10) / 10,
  };
  if (previous && previous.x === point.x && previous.y === point.y) return null;
  if (stroke.hasPressure) point.p = pressure ?? previous.p;
  points.push(point);
  return point;
}
