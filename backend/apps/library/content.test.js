// Tests the lessons in content/. Set COURSES to comma-separated course ids to test only those.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { scoreLesson, scoreStep } from '@sureline/core';
import { CATEGORY_IDS } from '@sureline/core/lessons';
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

describe('the whole library', { skip: Boolean(courseIds) }, () => {
  const calmLessons = courses.flatMap((course) =>
    course.lessons.filter((lesson) => course.isCalm || lesson.isCalm),
  );

  for (const category of CATEGORY_IDS) {
    test(`${category} has a course of five or more lessons at each level`, () => {
      const levels = courses
        .filter((course) => course.category === category && course.audience === 'general')
        .filter((course) => course.lessons.length >= 5)
        .map((course) => course.level);
      assert.deepEqual(new Set(levels), new Set([1, 2, 3, 4, 5]));
    });
  }

  test('at least 15 lessons are calm', () => {
    assert.ok(calmLessons.length >= 15);
  });

  test('three calm lessons are free', () => {
    assert.equal(calmLessons.filter((lesson) => lesson.isFree).length, 3);
  });

  test('each skill level has one starting course', () => {
    const skillLevels = courses.flatMap((course) => course.startFor ?? []);
    assert.deepEqual(skillLevels.sort(), ['experienced', 'new', 'some']);
  });

  test("one children's course is free", () => {
    assert.equal(courses.filter(({ audience, isFree }) => audience === 'kids' && isFree).length, 1);
  });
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
