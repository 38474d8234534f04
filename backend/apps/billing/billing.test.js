import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';

const server = await startServerWithCourses();
const { request } = server;
after(() => server.close());

const sendReceipt = ({ token }, receipt) =>
  request('post', '/billing/receipts', { token, body: { receipt } });
const getPaidLessonStatus = async (session) =>
  (await request('get', '/lessons/kids-1', session)).status;

async function buyMonthlyPlan(session) {
  const order = { storeAccountId: session.user.id, planId: 'monthly' };
  const { body: purchase } = await request('post', '/dev-store/purchases', { body: order });
  await sendReceipt(session, purchase.receipt);
  return purchase;
}

test('a verified receipt grants its plan and unlocks lessons', async () => {
  const guest = await server.createGuest();
  const { expiresAt } = await buyMonthlyPlan(guest);
  const { body } = await request('get', '/billing/entitlement', guest);
  assert.deepEqual(body, { isPro: true, plan: 'monthly', expiresAt });
  assert.equal(await getPaidLessonStatus(guest), 200);
});

test('a receipt that the store rejects gets 400', async () => {
  const response = await sendReceipt(await server.createGuest(), 'unknown');
  assert.deepEqual(getOutcome(response), [400, 'invalid_receipt']);
});

test('restoring on a new install moves the purchase to that user', async () => {
  const buyer = await server.createGuest();
  const newInstall = await server.createGuest();
  const { storeAccountId } = await buyMonthlyPlan(buyer);

  const { body: purchases } = await request(
    'get',
    `/dev-store/purchases?storeAccountId=${storeAccountId}`,
  );
  await sendReceipt(newInstall, purchases[0].receipt);

  assert.equal(await getPaidLessonStatus(newInstall), 200);
  assert.equal(await getPaidLessonStatus(buyer), 403);
});

test('lessons lock again at expiry', async () => {
  const guest = await server.createGuest();
  await buyMonthlyPlan(guest);
  await server.pool.query('UPDATE entitlements SET expires_at = now()');
  assert.equal(await getPaidLessonStatus(guest), 403);
});

test('a shorter purchase does not shorten a longer grant', async () => {
  const guest = await server.createGuest();
  await server.grantPremium(guest.user.id);
  await buyMonthlyPlan(guest);
  assert.equal((await request('get', '/billing/entitlement', guest)).body.plan, 'yearly');
});

test('a child shares their adult’s premium', async () => {
  const adult = await server.createAdult();
  await buyMonthlyPlan(adult);
  assert.equal(await getPaidLessonStatus(await server.createChild(adult.user.id)), 200);
});
