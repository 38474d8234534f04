import { getDistance, getSignedArea } from '../geometry/index.js';
import { getEndpoints, getTangent } from '../scoring/sampledCurve.js';

const MIN_DIRECT_SHARE = 0.3;

const DIRECTION_WORDS = {
  up: { heading: 'upwards', side: 'above', route: 'from bottom to top' },
  down: { heading: 'downwards', side: 'below', route: 'from top to bottom' },
  left: { heading: 'to the left', side: 'to the left of', route: 'from right to left' },
  right: { heading: 'to the right', side: 'to the right of', route: 'from left to right' },
};

/** Returns the user-facing words for the screen direction nearest to the vector (`x`, `y`). */
export function describeVector({ x, y }) {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? DIRECTION_WORDS.right : DIRECTION_WORDS.left;
  return y > 0 ? DIRECTION_WORDS.down : DIRECTION_WORDS.up;
}

/** Returns true when `samples`, joined end to start, run clockwise on screen. */
export function isClockwise(samples) {
  return getSignedArea(samples) > 0;
}

/** Returns the user-facing words for the direction in which `guide` is drawn. */
export function describeGuideDirection(guide) {
  const [start, end] = getEndpoints(guide);
  if (guide.isClosed) return isClockwise(guide.samples) ? 'clockwise' : 'anticlockwise';
  if (getDistance(start, end) >= MIN_DIRECT_SHARE * guide.length) {
    return describeVector({ x: end.x - start.x, y: end.y - start.y }).route;
  }
  return `${describeVector(getTangent(guide, 0)).heading} from the start dot`;
}
