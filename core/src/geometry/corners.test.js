import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCorners, flattenPath } from './index.js';

test('findCorners finds all four corners of a square, including its seam', () => {
  const corners = findCorners(flattenPath('M0 0H100V100H0Z')[0]);
  assert.deepEqual(
    corners.map(({ arcLength }) => arcLength),
    [0, 100, 200, 300],
  );
});

test('findCorners finds none on a wide curve', () => {
  assert.deepEqual(findCorners(flattenPath('M0 0Q200 200 400 0')[0]), []);
});
