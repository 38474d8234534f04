/** Stroke directions, clockwise on screen from the positive x axis. A direction is an index here. */
export const DIRECTION_NAMES = [
  'right',
  'down and right',
  'down',
  'down and left',
  'left',
  'up and left',
  'up',
  'up and right',
];

export const DIRECTION_COUNT = DIRECTION_NAMES.length;

const SECTOR_ANGLE = (2 * Math.PI) / DIRECTION_COUNT;

/** Returns the heading in radians of `direction`, which may be fractional. */
export function getDirectionHeading(direction) {
  return direction * SECTOR_ANGLE;
}

/** Returns the direction nearest to `heading` (-π to π). */
export function getDirection(heading) {
  return (Math.round(heading / SECTOR_ANGLE) + DIRECTION_COUNT) % DIRECTION_COUNT;
}
