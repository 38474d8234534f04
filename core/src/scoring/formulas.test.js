import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildScores, getConfidence, getHalo, getStars, scoreLesson } from './formulas.js';

test('the halo turns amber at 50 and green at 80', () => {
  assert.deepEqual([49, 50, 79, 80].map(getHalo), ['blue', 'amber', 'amber', 'green']);
});

test('the second star comes at 65 and the third at 85', () => {
  assert.deepEqual([0, 64, 65, 84, 85].map(getStars), [1, 1, 2, 2, 3]);
});

test('confidence weighs speed variation by 50, reversals by 5 and hesitations by 10', () => {
  assert.equal(getConfidence({ speedVariation: 0.24, reversalCount: 1, hesitationCount: 2 }), 63);
});

test('the score is 60% accuracy and 40% confidence', () => {
  assert.equal(buildScores({ accuracy: 50, coverage: 100, confidence: 90 }).score, 66);
});

test('a lesson scores the mean of its steps', () => {
  assert.deepEqual(scoreLesson([{ score: 100 }, { score: 98 }, { score: 0 }]), {
    score: 66,
    stars: 2,
  });
});

test('a lesson with no scored step still earns a star', () => {
  assert.deepEqual(scoreLesson([]), { score: 0, stars: 1 });
});
