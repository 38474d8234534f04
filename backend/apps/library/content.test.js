// Tests the lessons in content/. Set COURSES to comma-separated course ids to test only those.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { scoreLesson, scoreStep } from '@sureline/core';
import { traceStep } from '../../../test/support/simulatedHand.js';
import { CONTENT_DIRECTORY } from './index.js';
import { checkLibrary } from './tools/checkLibrary.js';

const courseIds = process.env.COURSES?.split(',');
const { courses, problems } = await checkLibrary(CONTENT_DIRECTORY, courseIds);

/** Scores each scored step of `lesson`, traced `toleranceCount` tolerances from its guides. */
function traceLesson(lesson, toleranceCount) {
  return lesson.steps
    .filter((step) => step.scored)
    .map((step) => {
      const hand = { seed: step.id, sampleRate: 60, offset: toleranceCount * step.tolerancePx };
      return { label: step.label, ...scoreStep(traceStep(step, hand), step) };
    });
}

test('the content check finds no problem', () => {
  assert.deepEqual(problems, []);
});

for (const lesson of courses.flatMap((course) => course.lessons)) {
  describe(`${lesson.courseId}/${lesson.id}`, () => {
    test('a steady hand earns three stars on every step', () => {
      const weakSteps = traceLesson(lesson, 0).filter((result) => scoreLesson([result]).stars < 3);
      assert.deepEqual(
        weakSteps.map(({ label, score }) => `${lesson.id}, step "${label}": ${score}`),
        [],
      );
    });

    test('the same hand three tolerances away earns fewer', () => {
      const { score, stars } = scoreLesson(traceLesson(lesson, 3));
      assert.ok(stars < 3, `${lesson.id} scored ${score}`);
    });
  });
}
