import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flattenPath, getSignedArea, isPointInPolygon } from './index.js';

const [L_SHAPE] = flattenPath('M0 0H10V10H20V20H0');

test('getSignedArea is positive clockwise and negative anticlockwise', () => {
  assert.deepEqual([L_SHAPE, [...L_SHAPE].reverse()].map(getSignedArea), [300, -300]);
});

test('isPointInPolygon excludes the notch of a concave polygon', () => {
  assert.equal(isPointInPolygon({ x: 5, y: 5 }, L_SHAPE), true);
  assert.equal(isPointInPolygon({ x: 15, y: 5 }, L_SHAPE), false);
});
