import pWaitFor from 'p-wait-for';
import { getButton, waitForText } from './browser.js';
import { decodeImage } from './pixels.js';
import { drawPath, getCanvas, waitForFrames } from './pointer.js';

const POLLING_OPTIONS = { interval: 100, timeout: 60_000 };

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

export async function readStepScore(page) {
  const text = await page.getByText(/Step score \d+/).textContent();
  return Number(text.match(/Step score (\d+)/)[1]);
}

/** Returns a decoded screenshot of the canvas, after pending frames have been drawn. */
export async function captureCanvas(page) {
  await waitForFrames(page, 4);
  return decodeImage(await getCanvas(page).screenshot());
}

/** Returns the halo tint ('green', 'amber' or 'blue') of a pixel, or null for bare paper. */
export function getHaloAt(image, x, y) {
  const [red, green, blue] = image.getPixel(x, y);
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < 20) return null;
  if (red > green) return 'amber';
  return green > blue ? 'green' : 'blue';
}

/** Waits until the server has an artwork of the user, and adds its `drawing` and decoded `image`. */
export async function fetchArtwork(server, { token }) {
  const fetchBody = async (url) => (await server.request('GET', url, { token })).body;
  const fetchLatest = async () => (await fetchBody('/artworks')).artworks[0];
  await pWaitFor(async () => Boolean(await fetchLatest()), POLLING_OPTIONS);
  const artwork = await fetchLatest();
  const image = await decodeImage(await fetchBody(artwork.imageUrl));
  return { ...artwork, image, drawing: await fetchBody(artwork.drawingUrl) };
}

function readStoredFiles(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('sureline'));
    return waitForResult(database.transaction('files').objectStore('files').getAll());
  });
}

/** Waits until the page's lesson draft is stored with `strokeCount` strokes, and returns them. */
export async function waitForDraftStrokes(page, strokeCount) {
  const findIndex = (files) => files.find((file) => file.strokeIds?.length === strokeCount);
  await pWaitFor(async () => Boolean(findIndex(await readStoredFiles(page))), POLLING_OPTIONS);
  const files = await readStoredFiles(page);
  return findIndex(files).strokeIds.map((strokeId) => files.find(({ id }) => id === strokeId));
}
