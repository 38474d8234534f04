import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flattenPath, formatPolylinePath, getDistance } from './index.js';

const normalizePath = (pathData) => flattenPath(pathData).map((line) => formatPolylinePath(line));

test('flattenPath resolves relative and closing commands for each subpath', () => {
  assert.deepEqual(normalizePath('m10 10h20v20zm5 5l1 1'), [
    'M10 10L30 10L30 30L10 10',
    'M15 15L16 16',
  ]);
});

test('flattenPath keeps an arc on its circle', () => {
  const [points] = flattenPath('M-100 0A100 100 0 0 1 100 0');
  assert.ok(points.length > 20);
  assert.ok(points.every((point) => Math.abs(getDistance(point, { x: 0, y: 0 }) - 100) < 0.1));
});

test('flattenPath reaches the apex of a quadratic curve', () => {
  const [points] = flattenPath('M0 0Q100 200 200 0');
  assert.equal(Math.round(Math.max(...points.map(({ y }) => y))), 100);
});

test('flattenPath rejects invalid path data', () => {
  assert.throws(() => flattenPath('M0 0L'), /Invalid SVG path data/);
});

test('formatPolylinePath writes a single point as a zero-length line', () => {
  assert.equal(formatPolylinePath([{ x: 1.26, y: 2 }]), 'M1.3 2L1.3 2');
});
