import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildChildHome } from './childHome.js';

const COURSES = [
  { id: 'anatomy', audience: 'general', lessons: [{ id: 'eye' }, { id: 'hand' }] },
  { id: 'animals', audience: 'kids', lessons: [{ id: 'whale' }, { id: 'bee' }] },
];

const createProgress = (stars) => ({ status: 'completed', stars });

/** Returns the ids of the home's activities, the featured one first. */
function listHomeIds(options) {
  const { featured, others } = buildChildHome({
    courses: COURSES,
    assignments: [],
    progressByLessonId: {},
    isLessonLocked: () => false,
    ...options,
  });
  return [featured, ...others].map(({ id }) => id);
}

test('the first unfinished lesson is featured', () => {
  assert.deepEqual(listHomeIds({ progressByLessonId: { whale: createProgress(1) } }), [
    'bee',
    'whale',
  ]);
});

test('once every lesson is finished, one with stars to win is featured', () => {
  const progressByLessonId = { whale: createProgress(3), bee: createProgress(2) };
  assert.deepEqual(listHomeIds({ progressByLessonId }), ['bee', 'whale']);
});

test('a locked lesson is left out', () => {
  assert.deepEqual(listHomeIds({ isLessonLocked: (id) => id === 'whale' }), ['bee']);
});

test('assigned trainers and courses lead, in their order', () => {
  const assignments = [
    { kind: 'trainer', targetId: 'mirror', isDone: false },
    { kind: 'course', targetId: 'anatomy' },
  ];
  assert.deepEqual(listHomeIds({ assignments }), ['mirror', 'eye', 'hand', 'whale', 'bee']);
});

test('an assigned kids’ lesson appears once', () => {
  assert.deepEqual(listHomeIds({ assignments: [{ kind: 'lesson', targetId: 'bee' }] }), [
    'bee',
    'whale',
  ]);
});

test('an assigned lesson that left the catalogue is skipped', () => {
  assert.deepEqual(listHomeIds({ assignments: [{ kind: 'lesson', targetId: 'removed' }] }), [
    'whale',
    'bee',
  ]);
});

test('an assigned pressure trainer is featured only with a pressure pen', () => {
  const assignments = [{ kind: 'trainer', targetId: 'pressure', isDone: false }];
  assert.deepEqual(listHomeIds({ assignments }), ['whale', 'pressure', 'bee']);
  assert.equal(listHomeIds({ assignments, hasPressurePen: true })[0], 'pressure');
});
