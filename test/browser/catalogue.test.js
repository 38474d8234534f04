import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, getButton, setUpBrowserApp, waitForText } from '../support/browser.js';

const app = setUpBrowserApp();

async function openCatalogue() {
  const page = await app.openPage({
    session: await app.server.createGuest(),
    path: '/app/courses',
  });
  await getButton(page, /^First Doodles,/).waitFor();
  return page;
}

/** Waits until the filters leave one course, and returns its spoken label. */
async function getOnlyCourseLabel(page) {
  const cards = getButton(page, /, \w+ · Level \d,/);
  await cards.nth(1).waitFor({ state: 'detached' });
  return cards.getAttribute('aria-label');
}

test('the topic and level chips filter the courses', async () => {
  const page = await openCatalogue();
  await assertAccessible(page);
  await getButton(page, 'Sketching').click();
  await getButton(page, 'Level 3').click();
  assert.match(await getOnlyCourseLabel(page), /Sketching · Level 3, locked$/);
});

test('search finds a course by the title of one of its lessons', async () => {
  const page = await openCatalogue();
  await page.getByLabel('Search courses and lessons').fill('little SAILBOAT');
  await waitForText(page, 'With “Little sailboat”');
  assert.match(await getOnlyCourseLabel(page), /^First Doodles,/);
});
