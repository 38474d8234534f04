import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  playShortLesson,
  setUpShortLessonApp,
  waitForEmptyOutbox,
} from '../support/accountJourneys.js';
import { getButton, openTab, waitForText } from '../support/browser.js';
import { buildProgress } from '../support/records.js';

const app = await setUpShortLessonApp();

/**
 * Opens Home at `time` in `timezoneId`, for a user who did the dailies of `dailyDates`. The returned
 * `setTime` moves the clocks of the page and of the server, which runs in this process.
 */
async function openHome(context, { time, timezoneId, dailyDates }) {
  const session = await app.server.createGuest();
  await app.server.grantPremium(session.user.id);
  // Assignments of later dates would make the server pick one lesson for the whole week.
  await app.server.pool.query('DELETE FROM daily_assignments');
  const page = await app.openPage({ session, timezoneId, path: '/health' });
  // Playwright derives the page's clock offset from Date, so Date is mocked afterwards.
  await page.clock.setSystemTime(time);
  context.mock.timers.enable({ apis: ['Date'], now: new Date(time) });
  for (const dailyDate of dailyDates) {
    const body = buildProgress('free-1', { dailyDate });
    await app.server.request('PUT', '/progress', { token: session.token, body });
  }
  await page.goto('/');

  async function setTime(newTime) {
    context.mock.timers.setTime(Date.parse(newTime));
    await page.clock.setSystemTime(newTime);
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  }
  return { page, session, setTime };
}

async function completeDaily(page, buttonName) {
  await getButton(page, buttonName).click();
  await playShortLesson(page, { guideCount: 0 });
  await getButton(page, 'Home').click();
}

function waitForStreak(page, dayCount) {
  return page.getByRole('img', { name: `${dayCount}-day streak`, exact: true }).waitFor();
}

test('in New York, two dailies on the day the clocks change and one the next day add two', async (context) => {
  const { page, session, setTime } = await openHome(context, {
    time: '2026-11-01T00:10:00-04:00',
    timezoneId: 'America/New_York',
    dailyDates: ['2026-10-31'],
  });
  await waitForStreak(page, 1);
  await completeDaily(page, 'Draw');
  await waitForStreak(page, 2);

  await setTime('2026-11-01T23:50:00-05:00');
  await completeDaily(page, 'Draw again');
  await setTime('2026-11-02T09:00:00-05:00');
  await completeDaily(page, 'Draw');

  await waitForEmptyOutbox(page);
  await waitForStreak(page, 3);
  const { body: user } = await app.server.request('GET', '/me', session);
  assert.deepEqual(user.dailyDates, ['2026-10-31', '2026-11-01', '2026-11-02']);
});

test("tomorrow's daily is downloaded ahead, and extends the streak offline", async (context) => {
  const { page, setTime } = await openHome(context, {
    time: '2026-06-01T12:00:00Z',
    timezoneId: 'UTC',
    dailyDates: ['2026-06-01'],
  });
  await openTab(page, 'Profile');
  await waitForText(page, '4 ready to draw offline');
  await page.context().setOffline(true);
  await setTime('2026-06-02T12:00:00Z');

  await openTab(page, 'Home');
  await completeDaily(page, 'Draw');
  await waitForStreak(page, 2);
});

test('the streak is kept when a flight west puts the date before the last daily', async (context) => {
  const { page } = await openHome(context, {
    time: '2027-01-07T20:00:00-10:00',
    timezoneId: 'Pacific/Honolulu',
    dailyDates: ['2027-01-06', '2027-01-07', '2027-01-08'],
  });
  await waitForStreak(page, 3);
});
