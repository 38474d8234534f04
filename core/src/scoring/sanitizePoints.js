import { MAX_COORDINATE, MIN_COORDINATE } from '../drawing/limits.js';
import { clamp } from '../geometry/index.js';

const MAX_INTERVAL_MS = 10000;
const MAX_CLOCK_JITTER_MS = 50;

/**
 * Copies untrusted `points` into a form that every measure can rely on: finite coordinates near the
 * canvas, and times that start at 0, never decrease and advance by at most MAX_INTERVAL_MS.
 */
export function sanitizePoints(points) {
  if (!Array.isArray(points)) return [];
  const sanitized = [];
  let elapsed = 0;
  let clock = null;
  for (let index = 0; index < points.length; index++) {
    const { x, y, t } = points[index] ?? {};
    if (!Number.isFinite(x) || !Number.isFinite(y)) continue;
    if (Number.isFinite(t)) {
      const interval = t - (clock ?? t);
      if (interval > 0) elapsed += interval < MAX_INTERVAL_MS ? interval : MAX_INTERVAL_MS;
      // A small step back is timestamp jitter; a large one is a clock reset.
      if (interval >= 0 || interval < -MAX_CLOCK_JITTER_MS) clock = t;
    }
    const point = { x, y, t: elapsed };
    if (x < MIN_COORDINATE || x > MAX_COORDINATE || y < MIN_COORDINATE || y > MAX_COORDINATE) {
      point.x = clamp(x, MIN_COORDINATE, MAX_COORDINATE);
      point.y = clamp(y, MIN_COORDINATE, MAX_COORDINATE);
    }
    sanitized.push(point);
  }
  return sanitized;
}
