import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { countServerRecords, waitForEmptyOutbox } from '../support/accountJourneys.js';
import { assertAccessible, getButton, setUpBrowserApp, waitForText } from '../support/browser.js';
import { buildArtworkForm } from '../support/records.js';

const PAGE_SIZE = 30;

const app = setUpBrowserApp();

const getOldestTile = (page) => getButton(page, /^Picture 1,/);

async function openGallery(artworkCount, pageOptions) {
  const session = await app.server.createGuest();
  for (let day = 1; day <= artworkCount; day += 1) {
    const createdAt = new Date(Date.UTC(2026, 0, day)).toISOString();
    const body = await buildArtworkForm({ title: `Picture ${day}`, createdAt });
    await app.server.request('POST', '/artworks', { token: session.token, body });
  }
  return { session, page: await app.openPage({ session, path: '/app/gallery', ...pageOptions }) };
}

async function openOldestArtwork(page) {
  await getOldestTile(page).locator('img').waitFor();
  await getOldestTile(page).click();
  await getButton(page, 'Replay the drawing').waitFor();
}

test('the next page loads when the end of the grid is near', async () => {
  const { page } = await openGallery(PAGE_SIZE + 1, { viewport: { width: 1180, height: 1400 } });
  await getOldestTile(page).locator('img').waitFor();
});

test('a picture seen once is shown and shared while the server does not respond', async () => {
  const { page } = await openGallery(1);
  await openOldestArtwork(page);
  await assertAccessible(page);

  await page.route(/\/(me|courses|daily|progress|artworks)\b/, () => {});
  await page.goto('/app/gallery');
  await openOldestArtwork(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share image').click(),
  ]);
  assert.equal(download.suggestedFilename(), 'sureline-picture-1.png');
  assert.equal((await sharp(await download.path()).metadata()).format, 'png');
});

test('a picture deleted offline leaves the server after reconnecting', async () => {
  const { page, session } = await openGallery(1);
  await openOldestArtwork(page);
  await page.context().setOffline(true);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete picture').click();
  await waitForText(page, 'Finish a lesson to see your art here');

  await page.context().setOffline(false);
  await waitForEmptyOutbox(page);
  assert.equal((await countServerRecords(app.server, session)).artworks, 0);
});
