import { getTurnAngle } from './points.js';
import { getPolylineLength, isClosedPolyline, resamplePolyline } from './polyline.js';

const SAMPLES_PER_ARM = 4;

/**
 * Finds the points where `points` turns by at least `minAngle` radians between the chords that reach
 * `armLength` before and after. The seam of a closed polyline can be a corner; open ends cannot.
 *
 * @returns {{x: number, y: number, angle: number, arcLength: number}[]} corners in path order
 */
export function findCorners(points, { minAngle = Math.PI / 4, armLength = 8 } = {}) {
  const samples = resamplePolyline(points, armLength / SAMPLES_PER_ARM);
  const intervalCount = samples.length - 1;
  if (intervalCount < 2 * SAMPLES_PER_ARM) return [];

  const isClosed = isClosedPolyline(points);
  const wrapIndex = (index) => (index + intervalCount) % intervalCount;
  const getSample = (index) => samples[isClosed ? wrapIndex(index) : index];
  const angles = samples.slice(0, intervalCount).map((sample, index) => {
    const before = getSample(index - SAMPLES_PER_ARM);
    const after = getSample(index + SAMPLES_PER_ARM);
    return before && after ? Math.abs(getTurnAngle(before, sample, after)) : 0;
  });

  const isLocalMaximum = (index) => {
    for (let offset = 1; offset <= SAMPLES_PER_ARM; offset++) {
      if (angles[wrapIndex(index - offset)] >= angles[index]) return false;
      if (angles[wrapIndex(index + offset)] > angles[index]) return false;
    }
    return true;
  };

  const spacing = getPolylineLength(points) / intervalCount;
  const corners = [];
  angles.forEach((angle, index) => {
    if (angle >= minAngle && isLocalMaximum(index)) {
      corners.push({ x: samples[index].x, y: samples[index].y, angle, arcLength: index * spacing });
    }
  });
  return corners;
}
