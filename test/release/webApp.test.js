import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { generateServiceWorker } from '../../frontend/scripts/generateServiceWorker.mjs';
import { getButton, setUpBrowserApp, waitForText } from '../support/browser.js';
import { createStaticWebHandler } from '../support/server.js';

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
