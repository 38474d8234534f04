import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeProgress } from './index.js';

const completed = {
  lessonId: 'fox',
  status: 'completed',
  bestScore: 90,
  stars: 3,
  stepIndex: 5,
  updatedAt: '2027-01-07T10:00:00.000Z',
};
const restarted = {
  lessonId: 'fox',
  status: 'in_progress',
  bestScore: 0,
  stars: 0,
  stepIndex: 1,
  updatedAt: '2027-01-08T10:00:00.000Z',
};

test('a later, weaker record changes only updatedAt, in either order', () => {
  const expected = { ...completed, updatedAt: restarted.updatedAt };
  assert.deepEqual(mergeProgress(completed, restarted), expected);
  assert.deepEqual(mergeProgress(restarted, completed), expected);
});

test('merging with a missing record returns the other', () => {
  assert.deepEqual(mergeProgress(undefined, completed), completed);
  assert.equal(mergeProgress(null, undefined), null);
});
