import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import pWaitFor from 'p-wait-for';
import { generateServiceWorker } from '../../frontend/scripts/generateServiceWorker.mjs';
import { getButton, setUpBrowserApp, waitForText } from '../support/browser.js';
import { fetchLesson, playLesson } from '../support/lesson.js';
import { createStaticWebHandler } from '../support/server.js';
import { spawnServer } from '../support/spawnServer.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'sureline-release-'));
await cp(path.join(ROOT_DIRECTORY, 'frontend/dist'), releaseDirectory, {
  recursive: true,
  filter: (filePath) => !/\.(br|gz)$/.test(filePath),
});
const app = setUpBrowserApp({ webHandler: createStaticWebHandler(releaseDirectory) });
after(() => rm(releaseDirectory, { recursive: true }));

async function publishRelease(releaseName) {
  const indexPath = path.join(releaseDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('<body', `<body data-release="${releaseName}"`));
  await generateServiceWorker(releaseDirectory);
}

test('a guest finishes a lesson on the production server without SMTP', async (context) => {
  const productionServer = await spawnServer({ ...app.server.environment, SMTP_URL: '' });
  context.after(() => productionServer.stop());
  const lesson = await fetchLesson(app.server, await app.server.createGuest());
  const page = await app.openPage({ baseURL: productionServer.url });

  await getButton(page, /^Me/).click();
  await page.getByRole('radio', { name: "I'm new" }).click();
  await getButton(page, 'Start drawing').click();
  await getButton(page, /^First Doodles/).click();
  await getButton(page, lesson.title).click();
  await playLesson(page, lesson, { guideCount: 1 });

  await getButton(page, 'Next lesson').waitFor();
  const listArtworks = async () => (await app.server.pool.query('SELECT title FROM artworks')).rows;
  await pWaitFor(async () => (await listArtworks()).length > 0, { timeout: 60_000 });
  assert.deepEqual(await listArtworks(), [{ title: lesson.title }]);
});

test('the Paywall says that subscriptions are not on sale', async () => {
  const page = await app.openPage({
    session: await app.server.createGuest(),
    path: '/app/premium',
  });
  await waitForText(page, 'Subscriptions are not on sale');
  assert.equal(await getButton(page, /Subscribe|Restore/).count(), 0);
});

test('a new release replaces the cached one', async () => {
  const page = await app.openPage({ serviceWorkers: 'allow' });
  const oldWorker = await page.waitForFunction(() => navigator.serviceWorker.controller);
  await publishRelease('second');

  // A navigation triggers the same check, after a delay that the browser chooses.
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.waitForFunction((worker) => {
    const { controller } = navigator.serviceWorker;
    return controller !== worker && controller.state === 'activated';
  }, oldWorker);
  await page.context().setOffline(true);
  await page.reload();

  assert.equal(await page.locator('body').getAttribute('data-release'), 'second');
  const cachedUrls = await page.evaluate(async () => {
    const [cacheName] = await caches.keys();
    return (await (await caches.open(cacheName)).keys()).map(({ url }) => url);
  });
  assert.equal(cachedUrls.filter((url) => url.includes('/index.html')).length, 1);
});
