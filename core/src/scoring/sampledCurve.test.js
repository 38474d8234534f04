import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getDistanceToSegment } from '../geometry/index.js';
import { createSampledCurve, findNearest } from './sampledCurve.js';

const SPACING = 4;

test('findNearest agrees with a brute-force search to within half a spacing', () => {
  const position = fc.record({ x: fc.nat(1000), y: fc.nat(1000) });
  const property = fc.property(
    fc.array(position, { minLength: 2 }),
    position,
    fc.nat(),
    (polyline, point, hint) => {
      const curve = createSampledCurve(polyline, SPACING);
      const expected = Math.min(
        ...polyline.slice(1).map((end, index) => getDistanceToSegment(point, polyline[index], end)),
      );
      const { distance } = findNearest(curve, point, hint % curve.samples.length);
      assert.ok(Math.abs(distance - expected) <= SPACING / 2, `${distance} is not ${expected}`);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
