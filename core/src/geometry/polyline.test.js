import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decimatePolyline, flattenPath, isClosedPolyline, resamplePolyline } from './index.js';

const LINE = [
  { x: 0, y: 0, t: 0 },
  { x: 20, y: 0, t: 100 },
];

test('resamplePolyline spaces points evenly and interpolates time', () => {
  assert.deepEqual(resamplePolyline(LINE, 12), [LINE[0], { x: 10, y: 0, t: 50 }, LINE[1]]);
});

test('resamplePolyline returns at most maxPointCount points', () => {
  assert.equal(resamplePolyline(LINE, 0.001, 5).length, 5);
});

test('resamplePolyline reduces a dot to one point', () => {
  assert.deepEqual(resamplePolyline(flattenPath('M5 5L5 5')[0], 2), [{ x: 5, y: 5 }]);
});

test('decimatePolyline drops close points and keeps both ends', () => {
  const points = [0, 1, 2, 5, 6, 7].map((x) => ({ x, y: 0 }));
  assert.deepEqual(
    decimatePolyline(points, 4).map(({ x }) => x),
    [0, 5, 7],
  );
});

test('isClosedPolyline accepts a loop but neither a line nor a dot', () => {
  const polylines = flattenPath('M0 0H9V9Z M0 0H9V9 M5 5L5 5Z');
  assert.deepEqual(polylines.map(isClosedPolyline), [true, false, false]);
});
