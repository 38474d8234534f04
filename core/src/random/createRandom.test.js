import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMean, getStandardDeviation } from '../geometry/index.js';
import { createRandom } from './index.js';

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

test('equal seeds give equal sequences', () => {
  assert.deepEqual(createRandom('a').shuffleItems(DIGITS), createRandom('a').shuffleItems(DIGITS));
});

test('the first values of consecutive seeds cover the whole range', () => {
  const firstPicks = Array.from({ length: 100 }, (_value, seed) =>
    createRandom(seed).pickItem(DIGITS),
  );
  assert.deepEqual(new Set(firstPicks), new Set(DIGITS));
});

test('nextGaussian has the requested mean and standard deviation', () => {
  const random = createRandom(1);
  const values = Array.from({ length: 5000 }, () => random.nextGaussian(10, 2));
  assert.ok(Math.abs(getMean(values) - 10) < 0.1);
  assert.ok(Math.abs(getStandardDeviation(values) - 2) < 0.1);
});
