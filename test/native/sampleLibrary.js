const STEP_DEFAULTS = {
  kind: 'ink',
  instruction: 'Follow the guide.',
  tolerancePx: 40,
  scored: true,
  toolsAllowed: ['brush', 'lasso'],
  color: '#2b2d42',
  brushWidth: 10,
  layerId: 'main',
  directed: false,
  guideStyle: 'full',
};

const FINAL_STEP = {
  label: 'Final',
  title: 'Make it yours',
  kind: 'final',
  guidePaths: [],
  scored: false,
  toolsAllowed: ['brush', 'lasso', 'eraser', 'color', 'layers'],
};

/** Builds a Lesson from partial scored `steps`, and appends the Final step. */
export function createLesson(steps, fields) {
  return {
    id: 'flag',
    courseId: 'basics',
    order: 1,
    version: '1',
    title: 'Flag',
    focus: 'Lines',
    minutes: 2,
    isCalm: false,
    isFree: false,
    palette: ['#2b2d42'],
    backdrop: [],
    picture: [],
    steps: [...steps, FINAL_STEP].map((step, index) => ({
      ...STEP_DEFAULTS,
      id: `step-${index}`,
      index,
      label: `Label ${index}`,
      title: `Title ${index}`,
      ...step,
    })),
    ...fields,
  };
}

export function createCourse(lessons, fields) {
  return {
    id: 'basics',
    title: 'Basics',
    description: 'First lines.',
    category: 'doodling',
    level: 1,
    order: 1,
    isFree: true,
    isCalm: false,
    audience: 'general',
    startFor: 'new',
    publishedAt: '2020-01-01',
    coverLessonId: lessons[0].id,
    lessons,
    ...fields,
  };
}
