import { getButton } from './browser.js';
import { drawStep } from './lesson.js';
import { getCanvas } from './pointer.js';

function waitForStep(page, stepIndex) {
  return page.locator(`[aria-label="Steps done"][aria-valuenow="${stepIndex}"]`).waitFor();
}

/** Draws each scored step of `steps` in a child's lesson, reading no text. Options go to drawStep. */
export async function playChildSteps(page, steps, options) {
  await getCanvas(page).waitFor();
  for (const step of steps.filter(({ scored }) => scored)) {
    await waitForStep(page, step.index);
    await drawStep(page, step, options);
    await getButton(page, 'Next').click();
  }
}

/** Plays the open `lesson` as a child, up to the celebration. Every step needs at least one guide. */
export async function playChildLesson(page, lesson, options) {
  await playChildSteps(page, lesson.steps, options);
  await getButton(page, 'Finish').click();
  await getButton(page, 'Next picture').waitFor();
}
