import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAPER_COLOR } from '@sureline/core/drawing';
import { flattenPath, interpolatePoint } from '@sureline/core/geometry';
import { formatPictureSvg } from '@sureline/core/lessons';
import {
  VIEWPORTS,
  assertAccessible,
  getButton,
  setUpBrowserApp,
  waitForText,
} from '../support/browser.js';
import {
  captureCanvas,
  drawStep,
  fetchArtwork,
  getHaloAt,
  openLesson,
  playLesson,
  playSteps,
  readStepScore,
  waitForDraftStrokes,
} from '../support/lesson.js';
import { decodeImage, getDifferenceRatio } from '../support/pixels.js';
import { drawPath, getCanvas, waitForStrokeCount } from '../support/pointer.js';

const app = setUpBrowserApp();

/** The first step of the first lesson is one vertical line. */
function getFirstGuide(lesson) {
  const [pathData] = lesson.steps[0].guidePaths;
  const [[start, end]] = flattenPath(pathData);
  return { pathData, point: interpolatePoint(start, end, 0.7) };
}

async function createPremiumSession() {
  const session = await app.server.createGuest();
  await app.server.grantPremium(session.user.id);
  return session;
}

test('a steady stroke on a straight guide gets a green halo and a step score of 80 or more', async () => {
  const { page, lesson } = await openLesson(app);
  const { pathData, point } = getFirstGuide(lesson);
  await drawPath(page, pathData);
  assert.ok((await readStepScore(page)) >= 80);
  assert.equal(getHaloAt(await captureCanvas(page), point.x + 18, point.y), 'green');
});

test('a stroke far from the guide gets a blue hint, and the user can move on', async () => {
  const { page, lesson } = await openLesson(app, { viewport: VIEWPORTS.smallPhone });
  const { pathData, point } = getFirstGuide(lesson);
  await drawPath(page, pathData, { pointerType: 'touch', offset: { x: 300, y: 0 } });
  await getButton(page, 'Try again').waitFor();
  assert.equal(getHaloAt(await captureCanvas(page), point.x + 318, point.y), 'blue');
  await assertAccessible(page);
  await getButton(page, 'Next').click();
  await waitForText(page, lesson.steps[1].title);
});

test('the solo player offers lasso fill', async () => {
  const { page } = await openLesson(app);
  const paperColor = (await captureCanvas(page)).getPixel(200, 800);
  await getButton(page, 'Lasso fill').click();
  await drawPath(page, 'M100 700H300V900H100Z');
  await waitForStrokeCount(page, 1);
  assert.notDeepEqual((await captureCanvas(page)).getPixel(200, 800), paperColor);
});

test('following a lesson saves the picture on its card and shows Results', async () => {
  const { page, session, lesson } = await openLesson(app, {
    session: await createPremiumSession(),
  });
  await playLesson(page, lesson, { pointerType: 'mouse', noise: 0 });
  await page.getByRole('img', { name: '3 of 3 stars' }).waitFor();
  await page.getByRole('progressbar', { name: `${lesson.steps[0].label} confidence` }).waitFor();
  await page.getByRole('link', { name: /^Practise / }).waitFor();
  await assertAccessible(page);

  const { image } = await fetchArtwork(app.server, session);
  const cardSvg = formatPictureSvg(lesson.picture, { size: 1000, background: PAPER_COLOR });
  assert.ok(getDifferenceRatio(image, await decodeImage(Buffer.from(cardSvg))) < 0.003);
});

test('Finish saves what the screen shows, with a hidden layer hidden', async () => {
  const { page, session, lesson } = await openLesson(app, { viewport: VIEWPORTS.tablet });
  await playSteps(page, lesson.steps, { guideCount: 0 });
  await drawPath(page, 'M100 300H900', { noise: 0 });
  await getButton(page, 'Eraser').click();
  await drawPath(page, 'M500 200V400', { noise: 0 });
  await getButton(page, 'Brush').click();
  await getButton(page, 'Layers').click();
  await getButton(page, 'Add a layer').click();
  await getButton(page, 'Close layers').click();
  await drawPath(page, 'M100 700H900', { noise: 0 });
  await getButton(page, 'Layers').click();
  await getButton(page, 'Hide Layer 2').click();
  await assertAccessible(page);
  await getButton(page, 'Close layers').click();
  const screenImage = await captureCanvas(page);
  await getButton(page, 'Finish').click();

  const { layers, image } = await fetchArtwork(app.server, session);
  assert.deepEqual(
    layers.map((layer) => layer.visible),
    [true, false],
  );
  assert.deepEqual(
    [image.isInk(300, 300), image.isInk(500, 300), image.isInk(300, 700)],
    [true, false, false],
  );
  assert.ok(getDifferenceRatio(image, screenImage) < 0.001);
});

test('a reload resumes mid-lesson with the ink and score in place', async () => {
  const { page, lesson } = await openLesson(app);
  await playSteps(page, lesson.steps.slice(0, 1));
  await drawStep(page, lesson.steps[1], { guideCount: 1 });
  const expectedScore = await readStepScore(page);
  const expectedImage = await captureCanvas(page);

  await waitForDraftStrokes(page, 2);
  await page.reload();
  await waitForStrokeCount(page, 2);
  await waitForText(page, lesson.steps[1].title);
  assert.equal(await readStepScore(page), expectedScore);
  assert.ok(getDifferenceRatio(await captureCanvas(page), expectedImage) < 0.001);
});

test('a tap replays the ghost pen', async () => {
  const { page } = await openLesson(app);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const getOpacity = () =>
    page.getByTestId('ghost-pen').evaluate((pen) => Number(getComputedStyle(pen).opacity));
  assert.equal(await getOpacity(), 0);
  await getButton(page, 'Show me how').click();
  await page.clock.runFor(400);
  assert.ok((await getOpacity()) > 0);
});

test('the left-hand setting puts the toolbar left of the canvas', async () => {
  const session = await app.server.createGuest();
  const { body: user } = await app.server.request('PATCH', '/me', {
    token: session.token,
    body: { leftHanded: true },
  });
  const { page } = await openLesson(app, {
    session: { ...session, user },
    viewport: VIEWPORTS.tablet,
  });
  assert.ok(
    (await page.getByRole('toolbar').boundingBox()).x < (await getCanvas(page).boundingBox()).x,
  );
});
