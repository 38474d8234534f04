import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillFields, signInWithPassword, waitForEmptyOutbox } from '../support/accountJourneys.js';
import {
  assertAccessible,
  getButton,
  openTab,
  setUpBrowserApp,
  waitForText,
} from '../support/browser.js';
import { buildArtworkForm } from '../support/records.js';

const app = setUpBrowserApp();

async function registerAccount(page, email) {
  await fillFields(page, { Name: 'Tester', 'E-mail address': email, Password: 'a long password' });
  await getButton(page, 'Create account').click();
}

test('a new guest reaches the daily, the beginner course and an empty Gallery without the canvas engine', async () => {
  const page = await app.openPage();
  await page.route('**/canvaskit.wasm', () => {});
  await waitForText(page, "Who's drawing?");
  await assertAccessible(page);

  await getButton(page, /^Me/).click();
  await page.getByRole('radio', { name: "I'm new" }).click();
  await getButton(page, 'Start drawing').click();

  await waitForText(page, "Today's lesson");
  await waitForText(page, 'First Doodles');
  await openTab(page, 'Gallery');
  await waitForText(page, 'Finish a lesson to see your art here');
});

test('a guest registers as the same user and confirms the address with the mailed code', async () => {
  const guest = await app.server.createGuest();
  const page = await app.openPage({ session: guest, path: '/app/profile' });
  await getButton(page, 'Create an account').click();
  await registerAccount(page, ' Upgraded@Sureline.test ');
  await fillFields(page, {
    '6-digit code': await app.server.waitForCode('upgraded@sureline.test'),
  });
  await getButton(page, 'Confirm').click();

  await getButton(page, 'Change your name').waitFor();
  const { body: user } = await app.server.request('GET', '/me', guest);
  assert.deepEqual([user.id, user.kind, user.emailConfirmed], [guest.user.id, 'adult', true]);
});

test('the child choice leads a grown-up through registration to Family', async () => {
  const page = await app.openPage();
  await getButton(page, /^A child/).click();
  await getButton(page, "Create the grown-up's account").click();
  await registerAccount(page, 'parent@sureline.test');
  await getButton(page, 'Do this later').click();
  await page.waitForURL('**/app/family');
});

test('a mailed reset code replaces the password and signs in', async () => {
  const { email } = await app.server.createAdult();
  const password = 'the new password';
  const page = await app.openPage({ path: '/app/sign-in' });
  await fillFields(page, { 'E-mail address': email });
  await getButton(page, 'I forgot my password').click();
  await getButton(page, 'Send code').click();
  const code = await app.server.waitForCode(email, /Reset/);
  await fillFields(page, { '6-digit code': code, 'New password': password });
  await getButton(page, 'Save password and sign in').click();

  await waitForText(page, "Today's lesson");
  const response = await app.server.request('POST', '/auth/signin', { body: { email, password } });
  assert.equal(response.status, 200);
});

test('the name and settings follow the account to another device', async () => {
  const adult = await app.server.createAdult();
  const page = await app.openPage({ session: adult, path: '/app/profile' });
  await page.getByRole('switch', { name: 'Left-hand toolbar' }).click();
  await assertAccessible(page);
  await getButton(page, 'Change your name').click();
  await fillFields(page, { Name: '<b>Lefty</b>' });
  await getButton(page, 'Save').click();
  await waitForText(page, '<b>Lefty</b>');
  await waitForEmptyOutbox(page);

  const secondPage = await app.openPage();
  await signInWithPassword(secondPage, adult);
  await openTab(secondPage, 'Profile');
  await waitForText(secondPage, '<b>Lefty</b>');
  assert.ok(await secondPage.getByRole('switch', { name: 'Left-hand toolbar' }).isChecked());
});

test('deleting the account leaves nothing of it on the device', async () => {
  const { token, user } = await app.server.createAdult();
  await app.server.request('POST', '/artworks', { token, body: await buildArtworkForm() });
  const page = await app.openPage({ session: { token, user }, path: '/app/gallery' });
  await page.locator('img[src^="data:image/webp"]').waitFor();
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await waitForText(page, "children's profiles and classes go too");
  await getButton(page, 'Delete everything').click();

  await waitForText(page, 'Your account has been deleted');
  const storage = await page.context().storageState({ indexedDB: true });
  assert.doesNotMatch(JSON.stringify(storage), new RegExp(user.id));
  assert.equal((await app.server.request('GET', '/me', { token })).status, 401);
});
