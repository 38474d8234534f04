import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTrainer, GOOD_SCORE, TRAINER_IDS } from '@sureline/core/trainers';
import { assertAccessible, getButton, setUpBrowserApp, waitForText } from '../support/browser.js';
import { drawPath, getCanvas } from '../support/pointer.js';
import { playRound, readFigure, waitForHistory } from '../support/trainers/playRound.js';

// Between them, the warm-up, Pressure and offline tests play one round of each of the twelve trainers.
const WARM_UP_TRAINER_IDS = TRAINER_IDS.filter(
  (id) => !['pressure', 'perspectiveBoxes'].includes(id),
);
const TEST_LINE = 'M200 500L800 500';

const app = setUpBrowserApp();

async function openAsPremiumUser(path) {
  const { token, user } = await app.server.createGuest();
  await app.server.grantPremium(user.id);
  const session = { token, user: (await app.server.request('get', '/me', { token })).body };
  return { session, page: await app.openPage({ session, path }) };
}

test('a ten-minute warm-up scores ten rounds and ends with what changed', async () => {
  const { page, session } = await openAsPremiumUser('/app/train');
  await getButton(page, 'Start 10 min').click();
  await waitForText(page, 'You have not tried this yet.');
  await getButton(page, 'Start warm-up').click();

  let history = {};
  for (const [index, trainerId] of WARM_UP_TRAINER_IDS.entries()) {
    await playRound(page, { session, trainerId, history });
    history = await waitForHistory(app.server, session, index + 1);
    const [{ score }] = history[trainerId].results;
    assert.ok(score >= GOOD_SCORE, `${trainerId} scored ${score}`);
    await getButton(page, /^(Next: |See what changed)/).click();
  }

  await waitForText(page, 'What changed');
  assert.equal(await page.getByText('First rating').count(), WARM_UP_TRAINER_IDS.length);
  await assertAccessible(page);
});

test('Pressure stays closed to a finger and plays a round with a pen', async () => {
  const { page, session } = await openAsPremiumUser('/app/trainer/pressure');
  await drawPath(page, TEST_LINE, { pointerType: 'touch' });
  await waitForText(page, 'That line had no pressure.');

  await drawPath(page, TEST_LINE, { pointerType: 'pen' });
  await playRound(page, { session, trainerId: 'pressure' });
  await assertAccessible(page);
  await getButton(page, 'See my round').click();
  assert.ok((await readFigure(page, 'Average score')) >= GOOD_SCORE);
});

test('a round played offline reaches the account after reconnecting', async () => {
  const trainerId = 'perspectiveBoxes';
  const { page, session } = await openAsPremiumUser(`/app/trainer/${trainerId}`);
  await getCanvas(page).waitFor();
  await page.context().setOffline(true);
  await playRound(page, { session, trainerId, pointerType: 'touch' });
  await getButton(page, 'See my round').click();
  const points = await readFigure(page, 'Points');

  await page.context().setOffline(false);
  const history = await waitForHistory(app.server, session, 1);
  assert.equal(history[trainerId].bestPoints, points);
  assert.equal(history[trainerId].bestCombo, getTrainer(trainerId).exerciseCount);
});
