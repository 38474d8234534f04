import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countServerRecords,
  playShortLesson,
  setUpShortLessonApp,
  SHORT_LESSON_PATH,
  waitForEmptyOutbox,
} from '../support/accountJourneys.js';
import { getButton, openTab, waitForText } from '../support/browser.js';
import { drawPath, getCanvas } from '../support/pointer.js';

const app = await setUpShortLessonApp();

test('a downloaded lesson is drawn after a cold offline start, and reaches a second device', async () => {
  const session = await app.server.createAdult();
  const onlinePage = await app.openPage({
    session,
    path: '/app/course/free',
    serviceWorkers: 'allow',
  });
  await getButton(onlinePage, 'Download course').click();
  await waitForText(onlinePage, 'Ready to draw offline');
  await onlinePage.waitForFunction(() => navigator.serviceWorker.controller);
  const device = onlinePage.context();
  await onlinePage.close();

  await device.setOffline(true);
  const page = await device.newPage();
  await page.goto('/app/course/free');
  await getButton(page, 'free-2').click();
  await playShortLesson(page);
  await waitForText(page, 'Beautifully drawn!');
  await getButton(page, 'Home').click();
  await openTab(page, 'Gallery');
  await waitForText(page, 'Not synced');

  await device.setOffline(false);
  await page.getByText('Not synced').waitFor({ state: 'detached' });
  await waitForEmptyOutbox(page);
  const secondPage = await app.openPage({ session, path: '/app/course/free' });
  await getButton(secondPage, 'free-2, 3 of 3 stars').waitFor();
});

test('a full device says so, and the picture is saved once there is space', async () => {
  const session = await app.server.createGuest();
  const page = await app.openPage({ session, path: '/health' });
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: app.server.url, quotaSize });
  await setQuota(1);

  await page.goto('/app/course/free');
  await getButton(page, 'Download course').click();
  await waitForText(page, 'This device is out of space');
  await getButton(page, 'free-1').click();
  await drawPath(page, SHORT_LESSON_PATH);
  await getButton(page, 'Next').click();
  await getButton(page, 'Finish').click();
  await waitForText(page, "We couldn't save your picture");

  await setQuota(undefined);
  await getButton(page, 'Finish').click();
  await getCanvas(page).waitFor({ state: 'detached' });
  await waitForEmptyOutbox(page);
  assert.deepEqual(await countServerRecords(app.server, session), { artworks: 1, attempts: 1 });
});
