import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { getButton, openTab, setUpBrowserApp } from './browser.js';
import { writeCourse } from './content.js';
import { playLesson } from './lesson.js';

/** The only guide of every lesson that setUpShortLessonApp serves. */
export const SHORT_LESSON_PATH = 'M100 500L900 500';

const SHORT_LESSON = {
  steps: [{ scored: true, title: 'Title 1', guidePaths: [SHORT_LESSON_PATH] }],
};

/** Like setUpBrowserApp, with the courses 'free' and 'paid', whose lessons take one stroke. */
export async function setUpShortLessonApp() {
  const contentDirectory = await mkdtemp(path.join(tmpdir(), 'sureline-content-'));
  await writeCourse(contentDirectory, { id: 'free', isFree: true, lessons: ['free-1', 'free-2'] });
  await writeCourse(contentDirectory, { id: 'paid', lessons: ['paid-1', 'paid-2'] });
  after(() => rm(contentDirectory, { recursive: true }));
  return setUpBrowserApp({ contentDirectory });
}

export function playShortLesson(page, options) {
  return playLesson(page, SHORT_LESSON, options);
}

/** Fills the visible text fields whose labels are the keys of `valuesByLabel`. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

/** Signs in from Welcome or from a guest's Profile, and waits for Home. */
export async function signInWithPassword(page, { email, password }) {
  await getButton(page, 'Sign in').click();
  await fillFields(page, { 'E-mail address': email, Password: password });
  await page.keyboard.press('Enter');
  await page.getByLabel('Password', { exact: true }).waitFor({ state: 'detached' });
  await page.getByLabel(/-day streak$/).waitFor();
}

export async function signOutFromProfile(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getButton(page, 'Sign in').waitFor();
}

/** Waits until the page's localStorage has no key that starts with `keyPrefix`. */
export function waitForKeyRemoval(page, keyPrefix) {
  return page.waitForFunction(
    (prefix) => !Object.keys(localStorage).some((key) => key.startsWith(prefix)),
    keyPrefix,
  );
}

export const waitForEmptyOutbox = (page) => waitForKeyRemoval(page, 'outbox/');

/** Counts what the server holds for the session's user. */
export async function countServerRecords(server, { user }) {
  const { rows } = await server.pool.query(
    `SELECT (SELECT count(*)::int FROM artworks WHERE user_id = $1) AS artworks,
       (SELECT count(*)::int FROM lesson_attempts WHERE user_id = $1) AS attempts`,
    [user.id],
  );
  return rows[0];
}
