import { getButton, waitForText } from './browser.js';
import { drawPath, getCanvas } from './pointer.js';

/** The first lesson of the beginner course. It is free, and its first step is one straight line. */
export const FIRST_LESSON_ID = 'little-sailboat';

export async function fetchLesson(server, { token }, lessonId = FIRST_LESSON_ID) {
  return (await server.request('GET', `/lessons/${lessonId}`, { token })).body;
}

/** Opens a lesson on a new device, as `session` or a new guest. Other options go to openPage. */
export async function openLesson(app, { lessonId = FIRST_LESSON_ID, ...pageOptions } = {}) {
  const session = pageOptions.session ?? (await app.server.createGuest());
  const page = await app.openPage({ ...pageOptions, session, path: `/app/lesson/${lessonId}` });
  await getCanvas(page).waitFor();
  return { page, session, lesson: await fetchLesson(app.server, session, lessonId) };
}

/** Draws the guides of `step`, or only the first `guideCount`. Other options go to drawPath. */
export async function drawStep(page, step, { guideCount, ...options } = {}) {
  for (const pathData of step.guidePaths.slice(0, guideCount))
    await drawPath(page, pathData, options);
}

/** Draws each scored step of `steps` and presses Next. `guideCount: 0` skips the drawing. */
export async function playSteps(page, steps, options) {
  for (const step of steps.filter(({ scored }) => scored)) {
    await waitForText(page, step.title);
    await drawStep(page, step, options);
    await getButton(page, 'Next').click();
  }
}

/** Plays the open `lesson` from its first step, presses Finish and waits until the work is saved. */
export async function playLesson(page, lesson, options) {
  await playSteps(page, lesson.steps, options);
  await getButton(page, 'Finish').click();
  await getCanvas(page).waitFor({ state: 'detached' });
}
