import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countServerRecords,
  playShortLesson,
  setUpShortLessonApp,
  SHORT_LESSON_PATH,
  signInWithPassword,
  signOutFromProfile,
  waitForEmptyOutbox,
  waitForKeyRemoval,
} from '../support/accountJourneys.js';
import { getButton, openTab, waitForText } from '../support/browser.js';
import { openLesson } from '../support/lesson.js';
import { drawPath, getCanvas, waitForStrokeCount } from '../support/pointer.js';

const ONE_LESSON = { artworks: 1, attempts: 1 };
const WRITE_URL_PATTERN = /\/(artworks|progress)$/;

const app = await setUpShortLessonApp();

async function openShortLesson(session) {
  return (await openLesson(app, { session, lessonId: 'free-1' })).page;
}

/** Fails the first upload of the artwork, and of the attempt, after the server has stored it. */
async function dropFirstWriteResponses(page) {
  const statusesByUrl = new Map();
  const devTools = await page.context().newCDPSession(page);
  devTools.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode }) => {
    const isUpload = request.method === 'POST' || request.postData?.includes('"attempt"');
    if (!isUpload || statusesByUrl.has(request.url)) {
      // The page may close before a trailing request has been released.
      return devTools.send('Fetch.continueRequest', { requestId }).catch(() => {});
    }
    statusesByUrl.set(request.url, responseStatusCode);
    return devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
  });
  const patterns = ['*/artworks', '*/progress'].map((urlPattern) => ({
    urlPattern,
    requestStage: 'Response',
  }));
  await devTools.send('Fetch.enable', { patterns });
  return statusesByUrl;
}

/** Finishes the open lesson offline, returns to Home and reconnects with uploads still failing. */
async function queueLesson(page) {
  await page
    .context()
    .route(WRITE_URL_PATTERN, (route) =>
      route.request().method() === 'GET' ? route.fallback() : route.abort(),
    );
  await page.context().setOffline(true);
  await playShortLesson(page);
  await getButton(page, 'Home').click();
  await page.context().setOffline(false);
}

/** Lets uploads through again. Reconnecting skips the outbox's back-off. */
async function resumeSync(page) {
  await page.context().unroute(WRITE_URL_PATTERN);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await waitForEmptyOutbox(page);
}

test('work arrives once after the app is killed mid-upload', async () => {
  const session = await app.server.createGuest();
  const page = await openShortLesson(session);
  await page.route('**/artworks', () => {});
  await Promise.all([page.waitForRequest('**/artworks'), playShortLesson(page)]);
  await page.close();

  const restartedPage = await page.context().newPage();
  await restartedPage.goto('/');
  await waitForEmptyOutbox(restartedPage);
  assert.deepEqual(await countServerRecords(app.server, session), ONE_LESSON);
});

test('work is not doubled when the responses to its uploads are dropped', async () => {
  const session = await app.server.createGuest();
  const page = await openShortLesson(session);
  const droppedStatusesByUrl = await dropFirstWriteResponses(page);
  await playShortLesson(page);
  await waitForEmptyOutbox(page);
  assert.deepEqual([...droppedStatusesByUrl.values()], [200, 200]);
  assert.deepEqual(await countServerRecords(app.server, session), ONE_LESSON);
});

test('work queued under an expired token is sent after the next sign-in', async () => {
  const adult = await app.server.createAdult();
  const page = await openShortLesson(adult);
  await page.context().setOffline(true);
  await playShortLesson(page);
  await app.server.pool.query('UPDATE auth_tokens SET expires_at = now() WHERE user_id = $1', [
    adult.user.id,
  ]);
  await page.context().setOffline(false);

  await waitForText(page, "You've been signed out");
  await signInWithPassword(page, adult);
  await waitForEmptyOutbox(page);
  assert.deepEqual(await countServerRecords(app.server, adult), ONE_LESSON);
});

for (const [firstResult, guideCounts] of [
  ['better', [1, 0]],
  ['worse', [0, 1]],
]) {
  test(`two devices keep both attempts and the best score when the ${firstResult} syncs first`, async () => {
    const session = await app.server.createAdult();
    const pages = await Promise.all(
      guideCounts.map(async (guideCount) => {
        const page = await openShortLesson(session);
        await page.context().setOffline(true);
        await playShortLesson(page, { guideCount });
        return page;
      }),
    );
    for (const page of pages) await resumeSync(page);

    const { body: records } = await app.server.request('GET', '/progress', session);
    assert.deepEqual(
      records.map(({ stars }) => stars),
      [3],
    );
    assert.deepEqual(await countServerRecords(app.server, session), { artworks: 2, attempts: 2 });
  });
}

test("a second person on the device neither sees nor receives the first one's unsent work", async () => {
  const [first, second] = await Promise.all([app.server.createAdult(), app.server.createAdult()]);
  const page = await openShortLesson(first);
  await queueLesson(page);
  await signOutFromProfile(page);
  await signInWithPassword(page, second);
  await openTab(page, 'Gallery');
  await waitForText(page, 'Finish a lesson to see your art here');

  await resumeSync(page);
  assert.deepEqual(await countServerRecords(app.server, first), ONE_LESSON);
  assert.deepEqual(await countServerRecords(app.server, second), { artworks: 0, attempts: 0 });
  await waitForKeyRemoval(page, `token.${first.user.id}`);
  assert.equal((await app.server.request('GET', '/me', first)).status, 401);
});

test('a guest who signs in brings their unsent work and their draft along', async () => {
  const adult = await app.server.createAdult();
  const page = await openShortLesson(await app.server.createGuest());
  await queueLesson(page);
  await page.goto('/app/lesson/free-2');
  await drawPath(page, SHORT_LESSON_PATH);
  await waitForStrokeCount(page, 1);
  await getButton(page, 'Close').click();
  await openTab(page, 'Profile');
  await signInWithPassword(page, adult);

  await resumeSync(page);
  assert.deepEqual(await countServerRecords(app.server, adult), ONE_LESSON);
  await page.goto('/app/lesson/free-2');
  await waitForStrokeCount(page, 1);
});

test("two tabs keep each other's offline work, which one tab's sign-out then sends", async () => {
  const session = await app.server.createAdult();
  const firstTab = await openShortLesson(session);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app/lesson/free-2');
  await getCanvas(secondTab).waitFor();
  await firstTab.context().setOffline(true);
  for (const tab of [firstTab, secondTab]) await playShortLesson(tab);

  await getButton(secondTab, 'Home').click();
  await signOutFromProfile(secondTab);
  await waitForText(firstTab, "Who's drawing?");
  await resumeSync(firstTab);
  assert.deepEqual(await countServerRecords(app.server, session), { artworks: 2, attempts: 2 });
});
