import assert from 'node:assert/strict';
import { slicePath } from './simulatedFaults.js';
import { tracePath, tracePolyline } from './simulatedHand.js';

export const LINE = 'M200 500L800 500';
export const CIRCLE = 'M300 500A200 200 0 1 1 700 500A200 200 0 1 1 300 500';
export const SQUARE = 'M300 300H600V600H300Z';
export const DOT = 'M500 480L500 480';

export function createStep(guidePaths, overrides) {
  return { guidePaths, tolerancePx: 40, ...overrides };
}

export function drawPath(pathData, options) {
  return { points: tracePath(pathData, options) };
}

/** Draws `pathData` between two fractions of its length. */
export function drawPiece(pathData, from, to, options) {
  return { points: tracePolyline(slicePath(pathData, from, to), options) };
}

/** Samples `getPosition(fraction)` every 10 ms for `durationMs`, with no noise. */
export function drawFunction(getPosition, durationMs = 1000) {
  const points = Array.from({ length: durationMs / 10 + 1 }, (_value, index) => ({
    ...getPosition((10 * index) / durationMs),
    t: 10 * index,
  }));
  return { points };
}

export function assertBetween(value, min, max) {
  assert.ok(value >= min && value <= max, `expected ${value} to be from ${min} to ${max}`);
}
