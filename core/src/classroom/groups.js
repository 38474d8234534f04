import { ROOM_CAPACITIES } from '../rooms/index.js';

/** Splits `pupilIds` into the fewest groups that fit a canvas. Their sizes differ by at most one. */
export function splitIntoGroups(pupilIds) {
  const groupCount = Math.ceil(pupilIds.length / ROOM_CAPACITIES.canvas);
  return Array.from({ length: groupCount }, (_value, groupIndex) =>
    pupilIds.filter((_id, index) => index % groupCount === groupIndex),
  );
}
