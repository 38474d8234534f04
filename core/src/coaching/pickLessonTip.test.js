import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRAINER_IDS } from '../trainers/index.js';
import { FAULTS, pickLessonTip } from './index.js';

test('the tip addresses the most frequent fault of the weaker metric', () => {
  const faultIds = ['bow', 'bow', 'bow', null, 'unevenSpeed', 'hesitation', 'hesitation'];
  assert.deepEqual(pickLessonTip([{ accuracy: 80, confidence: 60 }], faultIds), {
    metric: 'confidence',
    text: FAULTS.hesitation.tip,
    trainerId: FAULTS.hesitation.trainerId,
  });
});

test('a weak lesson with no named fault gets a general tip', () => {
  assert.match(pickLessonTip([{ accuracy: 40, confidence: 90 }], []).text, /every guide/);
});

test('a skipped step outranks a fault', () => {
  const stepScores = [
    { accuracy: 80, confidence: 90, score: 84 },
    { accuracy: 0, confidence: 0, score: 0 },
  ];
  assert.match(pickLessonTip(stepScores, ['bow']).text, /every guide/);
});

test('an excellent lesson gets a next challenge', () => {
  assert.match(pickLessonTip([{ accuracy: 95, confidence: 97 }], []).text, /Next/);
});

test('every fault recommends an existing trainer', () => {
  assert.deepEqual(
    Object.values(FAULTS).filter(({ trainerId }) => !TRAINER_IDS.includes(trainerId)),
    [],
  );
});
