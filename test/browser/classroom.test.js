import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { flattenPath, getDistance } from '@sureline/core/geometry';
import {
  VIEWPORTS,
  assertAccessible,
  getButton,
  openTab,
  setUpBrowserApp,
  waitForText,
} from '../support/browser.js';
import { playChildLesson, playChildSteps } from '../support/childLesson.js';
import { createTestClass } from '../support/classroom.js';
import { drawStep, fetchArtwork, fetchLesson } from '../support/lesson.js';
import {
  createStrokeEvents,
  drawStroke,
  getCanvas,
  sendPointerEvents,
  waitForStrokeCount,
} from '../support/pointer.js';
import { signInByPictures, tapPictures } from '../support/pupilSignIn.js';
import { tracePath } from '../support/simulatedHand.js';

const LESSON_ID = 'splashy-whale';
const MESSY_ROSTER =
  '\ufeffClass 3B register;;\r\n;;\r\nSurname;Forename;Born\r\nÁlvarez;JOSÉ;4/3/19\r\n;;\r\nTaylor; Sam ;1/5/19\r\nTurner;Sam;9/7/19\r\n';

const app = setUpBrowserApp();

const findButton = (page, pattern) => page.getByRole('button', { name: pattern });

function openClassPage({ id, teacher }, tab = 'board') {
  return app.openPage({
    session: teacher,
    path: `/app/classes/${id}?tab=${tab}`,
    viewport: VIEWPORTS.tablet,
  });
}

async function openPupilPage({ signInPupil }, pupil, path) {
  return app.openPage({ session: await signInPupil(pupil), path });
}

/** Loads the document that `page` sent to the printer into a new page. */
async function openPrintedDocument(page) {
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const printedPage = await page.context().newPage();
  await printedPage.setContent(html);
  return printedPage;
}

async function countPdfPages(page, format) {
  return (await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('a lesson goes from a messy roster to the board, the grid and the export', async () => {
  const teacher = await app.server.createAdult();
  const lesson = await fetchLesson(app.server, teacher, LESSON_ID);
  const teacherPage = await app.openPage({
    session: teacher,
    path: '/app/classes',
    viewport: VIEWPORTS.tablet,
  });

  await getButton(teacherPage, 'New class').click();
  await teacherPage.getByLabel('Class name').fill('Class 3B');
  const [fileChooser] = await Promise.all([
    teacherPage.waitForEvent('filechooser'),
    getButton(teacherPage, 'Import a CSV file').click(),
  ]);
  await fileChooser.setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(MESSY_ROSTER),
  });
  await teacherPage.getByLabel('Name of pupil 3').fill('Sam Tu.');
  await teacherPage.getByRole('checkbox').click();
  const [response] = await Promise.all([
    teacherPage.waitForResponse((candidate) => candidate.request().method() === 'POST'),
    getButton(teacherPage, 'Create class').click(),
  ]);
  assert.deepEqual(response.request().postDataJSON(), {
    id: (await response.json()).id,
    name: 'Class 3B',
    pupilNames: ['José Á.', 'Sam T.', 'Sam Tu.'],
    hasConsent: true,
  });
  await findButton(teacherPage, /Assign a lesson/).click();
  await findButton(teacherPage, lesson.title).click();
  await getButton(teacherPage, 'Assign to the class').click();

  const { code, pupils } = await response.json();
  const pupilPage = await app.openPage({ path: '/app/class' });
  await pupilPage.getByLabel('Class code').fill(code.toLowerCase());
  await getButton(pupilPage, 'Find my class').tap();
  await signInByPictures(pupilPage, pupils[0]);
  await getButton(pupilPage, `${lesson.title}, from your teacher`).tap();
  await playChildSteps(pupilPage, lesson.steps.slice(0, 1));
  const tile = findButton(teacherPage, /^José Á., Step 2 of/);
  await tile.waitFor();
  assert.equal(await tile.locator('path').count(), lesson.steps[0].guidePaths.length);

  await playChildLesson(pupilPage, { steps: lesson.steps.slice(1) }, { guideCount: 1 });
  await findButton(teacherPage, /^José Á., Finished/).waitFor();
  await assertAccessible(teacherPage);
  await getButton(teacherPage, 'Progress').click();
  await teacherPage.getByLabel(`José Á., ${lesson.title}: Scored`).waitFor();
  const [download] = await Promise.all([
    teacherPage.waitForEvent('download'),
    getButton(teacherPage, 'Export CSV').click(),
  ]);
  assert.match(
    await readFile(await download.path(), 'utf8'),
    /\r\nJosé Á\.,\d+\r\nSam T\.,Not started/,
  );
});

test('two pupils who share an offline tablet each get their own work back', async () => {
  const {
    code,
    teacher,
    pupils: [ada, ben],
    assignWork,
    signInPupil,
  } = await createTestClass(app.server);
  const lesson = await fetchLesson(app.server, teacher, LESSON_ID);
  await assignWork('lesson', LESSON_ID);
  const page = await app.openPage({ path: `/app/class/${code}` });
  const openAssignment = () => getButton(page, `${lesson.title}, from your teacher`).tap();
  const waitForDownload = ({ id }) =>
    page.waitForFunction((key) => localStorage.getItem(key), `download/${id}/${LESSON_ID}`);
  async function switchPupil(pupil) {
    await getButton(page, 'Next pupil').tap();
    await signInByPictures(page, pupil);
  }

  await signInByPictures(page, ben);
  await waitForDownload(ben);
  await switchPupil(ada);
  await waitForDownload(ada);
  await openAssignment();
  await getCanvas(page).waitFor();

  await page.context().setOffline(true);
  await drawStep(page, lesson.steps[0], { guideCount: 1 });
  await waitForStrokeCount(page, 1);
  await getButton(page, 'Go home').tap();
  await switchPupil(ben);
  await openAssignment();
  await waitForStrokeCount(page, 0);
  await playChildLesson(page, lesson, { guideCount: 1 });
  await getButton(page, 'Go home').tap();
  await switchPupil(ada);
  await openAssignment();
  await waitForStrokeCount(page, 1);
  await page.context().setOffline(false);

  assert.equal((await fetchArtwork(app.server, await signInPupil(ben))).lessonId, LESSON_ID);
  assert.equal(
    (await app.server.request('get', '/artworks', await signInPupil(ada))).body.totalCount,
    0,
  );
});

test('after "Next pupil", no profile reopens without its password or the parental gate', async () => {
  const { code, pupils } = await createTestClass(app.server);
  const guest = await app.server.createGuest();
  const page = await app.openPage({ session: guest, path: `/app/class/${code}` });
  await signInByPictures(page, pupils[0]);
  await openTab(page, 'Gallery');
  await getButton(page, 'Next pupil').tap();

  await page.goBack();
  await waitForText(page, 'Tap your name');
  await page.goto('/app/gallery');
  await getButton(page, pupils[0].displayName).tap();
  await tapPictures(page, pupils[0].picturePassword.toReversed());
  await waitForText(page, 'Not quite');
  await assertAccessible(page);

  await getButton(page, 'Grown-ups').tap();
  const [multiplicand, multiplier] = (await page.getByText('×').innerText()).split('×');
  for (const digit of String(multiplicand * multiplier)) await getButton(page, digit).tap();
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
  assert.equal(await page.evaluate(() => localStorage.activeUserId), guest.user.id);
});

test('"Pens down" keeps the stroke in progress and blocks new ones', async () => {
  const schoolClass = await createTestClass(app.server);
  const { steps } = await fetchLesson(app.server, schoolClass.teacher, LESSON_ID);
  const [teacherPage, page] = await Promise.all([
    openClassPage(schoolClass),
    openPupilPage(schoolClass, schoolClass.pupils[0], `/app/lesson/${LESSON_ID}`),
  ]);
  const events = createStrokeEvents(
    tracePath(steps[0].guidePaths[0], { speed: 1500, sampleRate: 30 }),
  );
  const overlay = page.getByRole('alertdialog', { name: 'Pens down' });

  await sendPointerEvents(page, events.slice(0, 10));
  await getButton(teacherPage, 'Pens down').click();
  await overlay.waitFor();
  await sendPointerEvents(page, events.slice(10));
  await drawStroke(page, [
    { x: 50, y: 50 },
    { x: 300, y: 50 },
  ]);
  await getButton(teacherPage, 'Carry on').click();
  await overlay.waitFor({ state: 'detached' });

  await waitForStrokeCount(page, 1);
  const inkPath = await findButton(teacherPage, /^Ada, Step 1/)
    .locator('path:only-child')
    .getAttribute('d');
  assert.ok(getDistance(flattenPath(inkPath)[0].at(-1), events.at(-1)) < 5);
});

test('a group’s picture reaches the art wall when the teacher ends the groups', async () => {
  const schoolClass = await createTestClass(app.server);
  const [ada, ben] = schoolClass.pupils;
  await schoolClass.connectPupil(ben);
  const [teacherPage, page] = await Promise.all([
    openClassPage(schoolClass),
    openPupilPage(schoolClass, ada),
  ]);

  await getButton(teacherPage, 'Draw in groups').click();
  await getButton(teacherPage, 'Start groups').click();
  await drawStroke(page, [
    { x: 200, y: 200 },
    { x: 800, y: 800 },
  ]);
  await waitForStrokeCount(page, 1);
  await getButton(teacherPage, 'End groups').click();
  await fetchArtwork(app.server, await schoolClass.signInPupil(ada));
  await getButton(teacherPage, 'Art wall').click();

  await findButton(teacherPage, /, Ada$/).waitFor();
});

test('sign-in cards print eight to a page, with names as text', async () => {
  const pupilNames = ['<b>Ada</b>', 'W'.repeat(40), ...'BCDEFGH'];
  const page = await openClassPage(await createTestClass(app.server, { pupilNames }));

  await findButton(page, /Print sign-in cards/).click();

  const cards = await openPrintedDocument(page);
  assert.deepEqual((await cards.locator('h1').allTextContents()).sort(), pupilNames.sort());
  assert.deepEqual(
    [await countPdfPages(cards, 'A4'), await countPdfPages(cards, 'Letter')],
    [2, 2],
  );
});

test('a worksheet prints as a tracing page and a page of steps', async () => {
  const schoolClass = await createTestClass(app.server);
  await schoolClass.assignWork('lesson', LESSON_ID);
  const page = await openClassPage(schoolClass, 'assignments');

  await findButton(page, /0 of 3 finished/).click();
  await getButton(page, 'Print worksheet').click();

  const worksheet = await openPrintedDocument(page);
  assert.deepEqual(
    [await countPdfPages(worksheet, 'A4'), await countPdfPages(worksheet, 'Letter')],
    [2, 2],
  );
});
