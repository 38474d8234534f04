import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrainerResult } from '../../../test/support/trainers/results.js';
import {
  addResultToHistory,
  buildSkillProfile,
  RECENT_RESULT_COUNT,
  summarizeResults,
} from './index.js';

const buildHistory = (overrides) =>
  overrides.map(createTrainerResult).reduce(addResultToHistory, {});
const buildProfile = (overrides) => buildSkillProfile(buildHistory(overrides));

function buildCompass(scores) {
  const attempts = scores.map((score, direction) => ({ score, direction }));
  return buildProfile([{ trainerId: 'dotToDot', attempts }]).compass;
}

describe('addResultToHistory', () => {
  it('counts a repeated result once', () => {
    const result = createTrainerResult();
    assert.equal(buildHistory([result, result]).circles.roundCount, 1);
  });

  it('keeps the personal best after its result leaves the recent results', () => {
    const history = buildHistory([{ points: 999 }, ...new Array(RECENT_RESULT_COUNT).fill({})]);
    assert.equal(history.circles.results.length, RECENT_RESULT_COUNT);
    assert.equal(history.circles.bestPoints, 999);
  });
});

describe('buildSkillProfile', () => {
  it('leaves an unplayed skill unrated at level 1', () => {
    const { rating, level } = buildProfile([]).skills.mirror;
    assert.deepEqual({ rating, level }, { rating: null, level: 1 });
  });

  it('lowers the level after a round of poor attempts', () => {
    const profile = buildProfile([{ difficulty: 4.2 }, { difficulty: 2.28, score: 50 }]);
    assert.equal(profile.skills.circles.level, 2);
  });

  it('keeps the level after a good round from a device that started at level 1', () => {
    const profile = buildProfile([{ difficulty: 4.2 }, { difficulty: 1.48, score: 90 }]);
    assert.equal(profile.skills.circles.level, 4);
  });

  it('rates an equal score higher at a higher difficulty', () => {
    const getRating = (difficulty) => buildProfile([{ difficulty }]).skills.circles.rating;
    assert.ok(getRating(4) > getRating(2));
  });

  it('finds the strongest and the weakest direction', () => {
    const { strongest, weakest } = buildCompass([88, 95, 87, 60]);
    assert.deepEqual({ strongest, weakest }, { strongest: 1, weakest: 3 });
  });

  it('names no weakest direction when the scores are close', () => {
    assert.equal(buildCompass([88, 90, 87, 86]).weakest, null);
  });
});

describe('summarizeResults', () => {
  const getChanges = (earlier, played) =>
    summarizeResults(buildHistory(earlier), played.map(createTrainerResult)).changes;

  it('reports a personal best when the points exceed every earlier round', () => {
    assert.ok(getChanges([{ points: 700 }], [{ points: 701 }])[0].isPersonalBest);
  });

  it('reports neither a best nor a rating change for a first round', () => {
    const [change] = getChanges([], [{}]);
    assert.deepEqual([change.isPersonalBest, change.ratingChange], [false, null]);
  });

  it('reports one change for a trainer that was played twice', () => {
    assert.equal(getChanges([], [{}, {}]).length, 1);
  });
});
