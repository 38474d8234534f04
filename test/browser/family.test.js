import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import waitFor from 'p-wait-for';
import {
  assertAccessible,
  getButton,
  openTab,
  setUpBrowserApp,
  waitForText,
} from '../support/browser.js';
import { playChildLesson } from '../support/childLesson.js';
import { FAMILY_PIN, createFamily } from '../support/family.js';
import { fetchArtwork, fetchLesson, openLesson } from '../support/lesson.js';
import { drawPath, getCanvas, waitForFrames, waitForStrokeCount } from '../support/pointer.js';

const LESSON_ID = 'splashy-whale';
const CHILD_TARGET_SIZE = 56;

const app = setUpBrowserApp();

async function enterPin(page, pin) {
  await page.getByRole('img', { name: '0 of 4 digits' }).waitFor();
  for (const digit of pin) await getButton(page, digit).click();
}

async function selectProfile(page, name) {
  await getButton(page, "Who's drawing?").click();
  await getButton(page, name).click();
}

const waitForAdultHome = (page) => page.getByRole('tab', { name: 'Courses' }).waitFor();

/** Asserts that the screen has no number, price, link or target under CHILD_TARGET_SIZE. */
async function assertChildScreen(page) {
  assert.doesNotMatch(await page.locator('body').innerText(), /\d|premium|advert/i);
  assert.equal(await page.getByRole('link').count(), 0);
  const targetSizes = await page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .evaluateAll((targets) =>
      targets.map((target) => [
        target.ariaLabel,
        Math.min(target.offsetWidth, target.offsetHeight),
      ]),
    );
  assert.deepEqual(
    targetSizes.filter(([, size]) => size < CHILD_TARGET_SIZE),
    [],
  );
}

function recordSpeech(page) {
  return page.evaluateHandle(() => {
    const texts = [];
    speechSynthesis.speak = (utterance) => texts.push(utterance.text);
    return texts;
  });
}

async function readStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

async function countPictures(session) {
  return (await app.server.request('get', '/artworks', session)).body.totalCount;
}

const waitForPicture = (session) =>
  waitFor(async () => (await countPictures(session)) === 1, { timeout: 60_000 });

test('a parent adds a child, who finishes a lesson by pictures and icons', async () => {
  const session = await app.server.createAdult({ displayName: 'Parent' });
  const lesson = await fetchLesson(app.server, session, LESSON_ID);
  const page = await app.openPage({ session, path: '/app/family' });
  await getButton(page, 'Add a child').click();
  await page.getByLabel('First name or nickname').fill('Robin');
  await page.getByRole('radio', { name: 'Owl' }).click();
  await page.getByLabel('Choose a grown-up PIN').fill(FAMILY_PIN);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Add child').click();
  await getButton(page, 'Switch to Robin').click();
  const speech = await recordSpeech(page);

  await getButton(page, 'Play').waitFor();
  await assertChildScreen(page);
  await assertAccessible(page);
  await getButton(page, 'Play').click();
  await getCanvas(page).waitFor();
  await assertChildScreen(page);
  await playChildLesson(page, lesson, { pointerType: 'touch', guideCount: 1, speed: 3000 });
  await page.getByRole('img', { name: 'New sticker' }).waitFor();
  await assertChildScreen(page);
  await getButton(page, 'My stickers').click();
  await getButton(page, `${lesson.title} sticker, collected`).waitFor();

  const spokenText = (await speech.jsonValue()).join(' ');
  assert.deepEqual(
    lesson.steps.filter(({ title }) => !spokenText.includes(title)),
    [],
  );
});

test('offline, profiles switch and each child keeps their own work', async () => {
  const { adult, children } = await createFamily(app.server, ['Robin', 'Wren']);
  const lesson = await fetchLesson(app.server, adult, LESSON_ID);
  // Opening a canvas loads its code, which a page without a service worker cannot do offline.
  const { page } = await openLesson(app, { session: adult });
  await getButton(page, 'Close').click();
  const downloadKeys = children.map(({ user }) => `download/${user.id}/${LESSON_ID}`);
  await page.waitForFunction((keys) => keys.every((key) => key in localStorage), downloadKeys);
  await page.context().setOffline(true);

  await selectProfile(page, 'Robin');
  await getButton(page, 'Play').click();
  await playChildLesson(page, lesson, { guideCount: 1, speed: 3000 });
  await getButton(page, 'Go home').click();
  await selectProfile(page, 'Wren');
  await enterPin(page, FAMILY_PIN);
  await waitForText(page, 'Hello, Wren!');
  await openTab(page, 'Stickers');
  await getButton(page, `${lesson.title} sticker, still to win`).waitFor();
  const speech = await recordSpeech(page);
  await openTab(page, 'Gallery');
  await page.waitForFunction((texts) => texts.join().includes("You're offline"), speech);
  await page.context().setOffline(false);

  await waitForPicture(children[0]);
  assert.deepEqual([await countPictures(children[1]), await countPictures(adult)], [0, 0]);
});

test('five wrong PINs lock the keypad through a reload, until the password resets the PIN', async () => {
  const { adult } = await createFamily(app.server);
  const page = await app.openPage({ session: adult });
  await selectProfile(page, 'Robin');
  await waitForText(page, 'Hello, Robin!');
  await selectProfile(page, 'Parent');
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(page, '0000');
  await waitForText(page, 'Too many tries');

  await page.goto('/app/family');
  await selectProfile(page, 'Parent');
  assert.ok(await getButton(page, '2').isDisabled());

  await getButton(page, 'Forgotten your PIN?').click();
  await page.getByLabel('Your account password').fill(adult.password);
  await page.getByLabel('New PIN', { exact: true }).fill('1357');
  await getButton(page, 'Save PIN').click();
  await waitForAdultHome(page);
});

test('finishing a game earns its sticker, however the lines went', async () => {
  const { child } = await createFamily(app.server);
  const page = await app.openPage({ session: child, path: '/app/games' });
  await getButton(page, 'Busy bee').click();

  for (const buttonName of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
    await waitForStrokeCount(page, 0);
    await waitForFrames(page);
    await drawPath(page, 'M300 500L600 500');
    await waitForStrokeCount(page, 1);
    await assertChildScreen(page);
    await getButton(page, buttonName).click();
  }

  await getButton(page, 'My stickers').click();
  await getButton(page, 'Busy bee sticker, collected').waitFor();
});

/** Shares a canvas from the parent's Family screen. Each draws one stroke, and the parent leaves. */
async function drawTogether(parentPage, childPage) {
  await getButton(parentPage, 'Draw together').click();
  await drawPath(childPage, 'M200 300L800 300', { pointerType: 'touch' });
  await waitForStrokeCount(parentPage, 1);
  await drawPath(parentPage, 'M200 700L800 700');
  await waitForStrokeCount(childPage, 2);
  await assertChildScreen(childPage);
  await getButton(parentPage, 'Close').click();
  await getButton(parentPage, 'Leave without saving').click();
  await waitForText(childPage, "It's just you now!");
  await getButton(childPage, 'Finish').click();
}

test('a parent draws with a child’s device, exports that picture and deletes the profile', async () => {
  const { adult, child } = await createFamily(app.server);
  const [page, childPage] = await Promise.all([
    app.openPage({ session: adult, path: '/app/family' }),
    app.openPage({ session: child }),
  ]);
  await drawTogether(page, childPage);
  const artwork = await fetchArtwork(app.server, child);
  assert.deepEqual(
    artwork.drawing.strokes.map(({ authorId }) => authorId),
    [child.user.id, adult.user.id],
  );

  await getButton(page, /^Robin/).click();
  await getButton(page, /^Drawn together/)
    .locator('img')
    .waitFor({ state: 'attached' });
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, /^Export everything/).click();
  const archive = await readFile(await (await downloadEvent).path());
  assert.ok(`pictures/${artwork.id}.png` in unzipSync(archive));
  assert.ok((await readStorage(page)).includes(artwork.id));

  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete for good').click();

  await waitForText(page, 'A Sureline of their own');
  assert.equal((await app.server.request('get', '/me', child)).status, 401);
  const childPattern = new RegExp(`Robin|${child.user.id}|${artwork.id}`);
  await waitFor(async () => !childPattern.test(await readStorage(page)), { timeout: 30_000 });
});

test('deleting the adult deletes their child, after saying so', async () => {
  const { adult, child } = await createFamily(app.server);
  const page = await app.openPage({ session: adult });
  await getButton(page, "Who's drawing?").waitFor();
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await waitForText(page, /children's profiles/);

  await getButton(page, 'Delete everything').click();

  await waitForText(page, 'Your account has been deleted');
  assert.equal((await app.server.request('get', '/me', child)).status, 401);
  assert.ok(!(await readStorage(page)).includes(child.user.id));
});
