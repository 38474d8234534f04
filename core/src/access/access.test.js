import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRAINER_IDS } from '../trainers/index.js';
import {
  canOpenLesson,
  canOpenTrainer,
  canStartSession,
  isPremium,
  shouldShowAds,
} from './index.js';

const now = new Date('2027-01-08T12:00:00Z');
const active = { isPro: true, plan: 'monthly', expiresAt: '2027-01-08T12:00:01Z' };
const expired = { ...active, expiresAt: '2027-01-08T12:00:00Z' };
const lessons = [{ id: 'first' }, { id: 'second' }];
const locked = { lesson: lessons[1], course: { lessons }, entitlement: expired, now };

test('premium ends at expiresAt', () => {
  assert.deepEqual(
    [active, expired, undefined].map((entitlement) => isPremium(entitlement, now)),
    [true, false, false],
  );
});

test('a paid lesson is locked without premium', () => {
  assert.equal(canOpenLesson(locked), false);
});

for (const [reason, facts] of Object.entries({
  'with premium': { entitlement: active },
  'in a free course': { course: { lessons, isFree: true } },
  'when marked free': { lesson: { id: 'second', isFree: true } },
  'as the daily': { dailyLessonIds: ['second'] },
  'when assigned': { assignedLessonIds: ['second'] },
})) {
  test(`a lesson is open ${reason}`, () => {
    assert.equal(canOpenLesson({ ...locked, ...facts }), true);
  });
}

test('only the first lesson of a starting course is open', () => {
  const course = { lessons, startFor: 'some' };
  assert.deepEqual(
    lessons.map((lesson) => canOpenLesson({ ...locked, course, lesson })),
    [true, false],
  );
});

test('three trainers are free and premium opens all', () => {
  const listOpenIds = (entitlement) =>
    TRAINER_IDS.filter((trainerId) => canOpenTrainer({ trainerId, entitlement, now }));
  assert.deepEqual(listOpenIds(expired), ['dotToDot', 'circles', 'hatching']);
  assert.deepEqual(listOpenIds(active), TRAINER_IDS);
});

test('a second session in a day needs premium or a class room', () => {
  const facts = { entitlement: expired, usedSessionCount: 1, now };
  assert.equal(canStartSession(facts), false);
  assert.equal(canStartSession({ ...facts, usedSessionCount: 0 }), true);
  assert.equal(canStartSession({ ...facts, entitlement: active }), true);
  assert.equal(canStartSession({ ...facts, isClassRoom: true }), true);
});

test('ads show only to adults and guests without premium', () => {
  assert.equal(shouldShowAds({ user: { kind: 'guest', entitlement: expired }, now }), true);
  assert.equal(shouldShowAds({ user: { kind: 'adult', entitlement: active }, now }), false);
  assert.equal(shouldShowAds({ user: { kind: 'child', entitlement: expired }, now }), false);
});
