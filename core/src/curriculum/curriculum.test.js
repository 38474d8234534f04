import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isNewCourse, pickCurrentCourse, searchCourses } from './index.js';

function createCourse(id, fields, lessonTitles = ['One', 'Two']) {
  const lessons = lessonTitles.map((title, index) => ({ id: `${id}-${index}`, title, focus: '' }));
  return {
    id,
    title: id,
    description: '',
    category: 'doodling',
    level: 1,
    audience: 'general',
    lessons,
    ...fields,
  };
}

const courses = [
  createCourse('doodles', { startFor: 'new' }),
  createCourse('streets', { category: 'sketching', level: 5 }, ['Paris café', 'Baker’s van']),
  createCourse('perspective', { category: 'drawing', level: 3, startFor: 'experienced' }),
];

function completeLessons(...lessonIds) {
  const entries = lessonIds.map((id, index) => [
    id,
    { status: 'completed', stars: 2, updatedAt: `2027-01-0${index + 1}T10:00:00Z` },
  ]);
  return Object.fromEntries(entries);
}

function pickNextLessonId(options) {
  const defaults = {
    courses,
    progressByLessonId: {},
    skillLevel: 'new',
    isLessonLocked: () => false,
  };
  return pickCurrentCourse({ ...defaults, ...options })?.nextLesson.id;
}

describe('pickCurrentCourse', () => {
  it('starts with the course for the skill level', () => {
    assert.equal(pickNextLessonId({ skillLevel: 'experienced' }), 'perspective-0');
  });

  it('continues the most recently used course', () => {
    const progressByLessonId = completeLessons('doodles-0', 'streets-0');
    assert.equal(pickNextLessonId({ progressByLessonId }), 'streets-1');
  });

  it('does not follow a daily lesson into a locked course', () => {
    const progressByLessonId = completeLessons('doodles-0', 'streets-0');
    const isLessonLocked = (id) => id.startsWith('streets');
    assert.equal(pickNextLessonId({ progressByLessonId, isLessonLocked }), 'doodles-1');
  });

  it('does not follow a daily lesson into the middle of a course', () => {
    const progressByLessonId = completeLessons('doodles-0', 'streets-1');
    assert.equal(pickNextLessonId({ progressByLessonId }), 'doodles-1');
  });

  it('returns undefined when every lesson is complete', () => {
    const lessonIds = courses.flatMap((course) => course.lessons.map(({ id }) => id));
    assert.equal(
      pickNextLessonId({ progressByLessonId: completeLessons(...lessonIds) }),
      undefined,
    );
  });
});

describe('searchCourses', () => {
  const searchCourseIds = (filters) =>
    searchCourses(courses, filters).map(({ course }) => course.id);

  it('filters by category', () => {
    assert.deepEqual(searchCourseIds({ category: 'drawing' }), ['perspective']);
  });

  it('filters by level', () => {
    assert.deepEqual(searchCourseIds({ level: 5 }), ['streets']);
  });

  it('ignores case, accents, spacing and word order', () => {
    assert.equal(
      searchCourses(courses, { query: ' CAFE  paris' })[0].matchedLesson.id,
      'streets-0',
    );
  });

  it('treats straight and curly apostrophes alike', () => {
    assert.deepEqual(searchCourseIds({ query: "baker's" }), ['streets']);
  });
});

it('isNewCourse holds for 14 days', () => {
  const course = { publishedAt: '2027-01-04' };
  assert.deepEqual(
    ['2027-01-17', '2027-01-18'].map((today) => isNewCourse(course, today)),
    [true, false],
  );
});
