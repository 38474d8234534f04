import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { getButton, startBrowserApp, waitForText } from '../support/browser.js';
import {
  captureCanvas,
  getHaloAt,
  openLesson,
  readStepScore,
  waitForDraftStrokes,
} from '../support/lesson.js';
import {
  createContentDirectory,
  formatInkStep,
  formatLessonSvg,
  formatManifest,
} from '../support/lessonFiles.js';
import {
  createStrokeEvents,
  drawPath,
  drawStroke,
  getCanvas,
  sendPointerEvents,
  waitForStrokeCount,
} from '../support/pointer.js';
import { tracePath } from '../support/simulatedHand.js';

const LINE = 'M100 500L900 500';
const HATCH_XS = Array.from({ length: 10 }, (_value, index) => 95 + 90 * index);
const formatLesson = (paths, attributes) =>
  formatLessonSvg(
    formatInkStep(1, paths.map((path) => `<path d="${path}"/>`).join(''), attributes),
  );

const contentDirectory = await createContentDirectory(
  { after },
  {
    'course/course.json': formatManifest({
      isFree: true,
      publishedAt: '2020-01-01',
      lessons: ['line', 'hatching'],
    }),
    'course/line.svg': formatLesson([LINE], 'data-directed="true"'),
    'course/hatching.svg': formatLesson(HATCH_XS.map((x) => `M${x} 400V560`)),
  },
);
const app = await startBrowserApp({ contentDirectory });
// Loading the app costs more than most of these tests, so those that only draw share one page.
const { page: sharedPage } = await openLesson(app, { lessonId: 'line', deviceScaleFactor: 2 });

afterEach(async () => {
  const otherContexts = app.browser
    .contexts()
    .filter((context) => context !== sharedPage.context());
  await Promise.all(otherContexts.map((context) => context.close()));
  assert.deepEqual(app.errors.splice(0), []);
});
after(() => app.close());

async function restartSharedLesson() {
  for (const name of ['See the finished picture', 'Start this lesson again', 'Start again']) {
    await getButton(sharedPage, name).click();
  }
  await waitForDraftStrokes(sharedPage, 0);
  return sharedPage;
}

function createLinePoints([x1, y1], [x2, y2], fields) {
  return Array.from({ length: 11 }, (_value, index) => ({
    x: x1 + ((x2 - x1) * index) / 10,
    y: y1 + ((y2 - y1) * index) / 10,
    t: 40 * index,
    ...fields,
  }));
}

const createTouchEvents = (points, id) => createStrokeEvents(points, { pointerType: 'touch', id });
const mergeEvents = (...eventLists) =>
  eventLists.flat().sort((first, second) => first.t - second.t);
const getPositions = (points) => points.map(({ x, y }) => [Math.round(x), Math.round(y)]);

/** Runs `draw(page)` in the Final step, and returns the positions of its `strokeCount` strokes. */
async function recordPositions(strokeCount, draw) {
  const page = await restartSharedLesson();
  await getButton(page, 'Next').click();
  await draw(page);
  const strokes = await waitForDraftStrokes(page, strokeCount);
  return strokes.map((stroke) => getPositions(stroke.points));
}

for (const pointerType of ['pen', 'touch']) {
  test(`a touch that lands midway leaves one straight ${pointerType} stroke from first contact`, async () => {
    const points = createLinePoints([100, 100], [220, 100]);
    const palmEvents = createTouchEvents(
      [
        { x: 400, y: 500, t: 290 },
        { x: 420, y: 520, t: 330 },
      ],
      1,
    );
    const events = mergeEvents(createStrokeEvents(points, { pointerType }), palmEvents);
    assert.deepEqual(await recordPositions(1, (page) => sendPointerEvents(page, events)), [
      getPositions(points),
    ]);
  });
}

for (const [description, palmUpTime] of [
  ['stays down', 2000],
  ['has lifted', 100],
]) {
  test(`the mark of a palm that ${description} is dropped when the pen follows 200 ms later`, async () => {
    const { page } = await openLesson(app, { lessonId: 'line' });
    // The palm timeout must not depend on how fast the browser delivers the events.
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    const palmEvents = createTouchEvents([
      { x: 700, y: 800, t: 0 },
      { x: 715, y: 810, t: palmUpTime },
    ]);
    const penEvents = createStrokeEvents(
      tracePath(LINE, { startTime: 200, speed: 900, sampleRate: 30 }),
    );
    const events = mergeEvents(palmEvents, penEvents);
    const penDownIndex = events.indexOf(penEvents[0]);
    await sendPointerEvents(page, events.slice(0, penDownIndex));
    await page.clock.runFor(200);
    await sendPointerEvents(page, events.slice(penDownIndex), { gapMs: 200 });
    await page.clock.runFor(1000);
    await page.clock.resume();

    await waitForStrokeCount(page, 1);
    assert.ok((await readStepScore(page)) >= 90);
    assert.equal((await captureCanvas(page)).isInk(700, 800), false);
  });
}

test('a tap leaves a visible dot and a finite score', async () => {
  const page = await restartSharedLesson();
  await drawStroke(page, [{ x: 500, y: 500 }], { pointerType: 'touch' });
  assert.ok((await readStepScore(page)) < 50);
  assert.ok((await captureCanvas(page)).isInk(500, 500));
});

test('only a pen that reports pressure changes the width', async () => {
  const page = await restartSharedLesson();
  await getButton(page, 'Next').click();
  const inputs = [
    { pointerType: 'pen', p: 0, y: 100, expectedWidth: 10 },
    { pointerType: 'pen', p: 1 / 3, y: 250, expectedWidth: 6 },
    { pointerType: 'touch', p: 0, y: 400, expectedWidth: 10 },
    { pointerType: 'touch', p: 0.5, y: 550, expectedWidth: 10 },
    { pointerType: 'touch', p: 1, y: 700, expectedWidth: 10 },
    { pointerType: 'mouse', p: 0.5, y: 850, expectedWidth: 10 },
  ];
  for (const { pointerType, p, y } of inputs) {
    await drawStroke(page, createLinePoints([200, y], [800, y], { p }), { pointerType });
  }
  await waitForStrokeCount(page, inputs.length);
  const image = await captureCanvas(page);
  for (const { pointerType, p, y, expectedWidth } of inputs) {
    const width = image.measureInkWidth(500, y);
    assert.ok(
      Math.abs(width - expectedWidth) <= 1,
      `${pointerType} at pressure ${p} has width ${width}`,
    );
  }
});

test('ten short strokes 30 ms apart are all kept and scored', async () => {
  const { page, lesson } = await openLesson(app, { lessonId: 'hatching' });
  const events = [];
  for (const pathData of lesson.steps[0].guidePaths) {
    const startTime = (events.at(-1)?.t ?? 0) + 30;
    events.push(
      ...createTouchEvents(tracePath(pathData, { startTime, speed: 900, sampleRate: 40 })),
    );
  }
  await sendPointerEvents(page, events);
  await waitForStrokeCount(page, 10);
  const image = await captureCanvas(page);
  assert.deepEqual(
    HATCH_XS.map((x) => getHaloAt(image, x + 17, 450)),
    Array(10).fill('green'),
  );
});

test('two fingers zoom and pan without drawing, and later ink lands under the pen', async () => {
  const positions = await recordPositions(2, async (page) => {
    const firstFinger = createTouchEvents(
      [0, 500].map((t) => ({ x: 400, y: 500, t })),
      0,
    );
    const secondFinger = createTouchEvents(createLinePoints([600, 500], [800, 500]), 1);
    await sendPointerEvents(page, mergeEvents(firstFinger, secondFinger));
    await drawStroke(page, [{ x: 200, y: 700 }]);
    await getButton(page, 'Show the whole picture').click();
    await drawStroke(page, [{ x: 200, y: 700 }]);
  });
  assert.deepEqual(positions, [[[300, 600]], [[200, 700]]]);
});

test('Ctrl and the wheel zoom about the mouse', async () => {
  const positions = await recordPositions(1, async (page) => {
    await getCanvas(page).hover();
    await page.keyboard.down('Control');
    await page.mouse.wheel(0, -100);
    await page.keyboard.up('Control');
    await getButton(page, 'Show the whole picture').waitFor();
    await drawStroke(page, [{ x: 500, y: 900 }], { pointerType: 'mouse' });
  });
  assert.deepEqual(positions, [[[500, 812]]]);
});

test('the ink stays on its guide with the same score when the window turns', async () => {
  const { page } = await openLesson(app, {
    lessonId: 'line',
    viewport: { width: 800, height: 600 },
  });
  await drawPath(page, LINE, { noise: 0 });
  const expectedScore = await readStepScore(page);
  await page.setViewportSize({ width: 600, height: 800 });
  await page.getByRole('slider', { name: 'Brush size' }).waitFor();

  const image = await captureCanvas(page);
  assert.deepEqual(
    [80, 105, 500, 895, 920].map((x) => image.isInk(x, 500)),
    [false, true, true, true, false],
  );
  assert.equal(await readStepScore(page), expectedScore);
});

test('a directed stroke traced backwards gets a hint that names the direction', async () => {
  const page = await restartSharedLesson();
  await drawPath(page, LINE, { reverse: true });
  await waitForText(page, /left to right/);
});

test('while the pen is down the covered guide lights up, and drifting shows a cue', async () => {
  const page = await restartSharedLesson();
  const events = createStrokeEvents(
    tracePath('M100 500H500L600 650', { noise: 0, sampleRate: 20 }),
  );
  await sendPointerEvents(page, events.slice(0, -1));
  const image = await captureCanvas(page);
  await sendPointerEvents(page, events.slice(-1));
  assert.deepEqual(
    [getHaloAt(image, 300, 509), getHaloAt(image, 800, 509), getHaloAt(image, 630, 670)],
    ['green', null, 'amber'],
  );
});

test('the picture returns after the browser loses its WebGL contexts', async () => {
  const page = await restartSharedLesson();
  await drawPath(page, LINE, { noise: 0 });
  await getCanvas(page, 1)
    .locator('canvas')
    .evaluateAll(async (elements) => {
      for (const element of elements) {
        const extension = element.getContext('webgl2').getExtension('WEBGL_lose_context');
        element.addEventListener('webglcontextlost', () =>
          setTimeout(() => extension.restoreContext()),
        );
        extension.loseContext();
        await new Promise((resolve) => element.addEventListener('webglcontextrestored', resolve));
      }
    });
  assert.ok((await captureCanvas(page)).isInk(500, 500));
});

test('a browser without WebGL is told what to do', async () => {
  const { page } = await openLesson(app, { lessonId: 'line' });
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.reload();
  await waitForText(page, 'Sureline needs WebGL');
});
