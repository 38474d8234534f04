import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playShortLesson, setUpShortLessonApp } from '../support/accountJourneys.js';
import { assertAccessible, getButton } from '../support/browser.js';

const app = await setUpShortLessonApp();

const getLockedLessons = (page) => getButton(page, /, locked$/);

async function openPaywallOnNewInstall() {
  const page = await app.openPage({
    session: await app.server.createGuest(),
    path: '/app/course/paid',
  });
  // One of the two lessons may be today's daily, which unlocks once the daily has loaded.
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.startsWith('download/')),
  );
  await getLockedLessons(page).first().click();
  await page.getByRole('radiogroup', { name: 'Plans' }).waitFor();
  return page;
}

async function assertCourseUnlocked(page) {
  await getButton(page, 'Download course').waitFor();
  assert.equal(await getLockedLessons(page).count(), 0);
}

test('a locked lesson opens the Paywall with three plans at the store’s prices', async () => {
  const page = await openPaywallOnNewInstall();
  const planTexts = await page.getByRole('radio').allInnerTexts();
  assert.deepEqual(
    planTexts.map((text) => text.match(/£.*/)[0]),
    ['£2.99 a week', '£7.99 a month', '£49.99 a year'],
  );
  await assertAccessible(page);
});

test('the monthly plan removes locks and the interstitial, and is restored on a new install', async () => {
  const page = await openPaywallOnNewInstall();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe for £7.99 a month').click();
  await assertCourseUnlocked(page);

  await getButton(page, 'paid-1').click();
  await playShortLesson(page, { guideCount: 0 });
  assert.equal(await getButton(page, /^(Home|Skip ad)$/).innerText(), 'Home');

  const secondPage = await openPaywallOnNewInstall();
  await getButton(secondPage, 'Restore purchases').click();
  await assertCourseUnlocked(secondPage);
});
