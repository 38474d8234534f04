import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteUser, lockGuest, updateUser } from '../../backend/apps/accounts/users.js';
import { deleteClass } from '../../backend/apps/classroom/classes.js';
import { runTransaction } from '../../backend/database/pool.js';
import { getOutcome } from '../support/api.js';
import { createTestClass } from '../support/classroom.js';
import { startServerWithCourses } from '../support/content.js';
import { waitForBlockedQuery } from '../support/database.js';
import { buildProgress } from '../support/records.js';

const server = await startServerWithCourses();
after(() => server.close());

/** Sends a request that blocks on the locks of `beginChange`, then commits the change. */
async function sendDuringChange({ beginChange, sendRequest, finishChange }) {
  let response;
  await runTransaction(server.pool, async (client) => {
    await beginChange(client);
    response = sendRequest();
    await waitForBlockedQuery(client);
    await finishChange?.(client);
  });
  return getOutcome(await response);
}

test('progress that arrives too late for a guest merge is not acknowledged', async () => {
  const { token, user } = await server.createGuest();
  const saveScore = (bestScore) =>
    server.request('put', '/progress', { token, body: buildProgress('free-1', { bestScore }) });
  await saveScore(50);

  const outcome = await sendDuringChange({
    beginChange: (client) => lockGuest(client, user.id),
    sendRequest: () => saveScore(90),
    finishChange: (client) => deleteUser(client, user.id),
  });

  assert.deepEqual(outcome, [401, 'unauthorized']);
});

test('a password that is replaced during a sign-in yields no token', async () => {
  const { user, email, password } = await server.createAdult();
  const outcome = await sendDuringChange({
    beginChange: (client) => updateUser(client, user.id, { passwordHash: null }),
    sendRequest: () => server.request('post', '/auth/signin', { body: { email, password } }),
  });
  assert.deepEqual(outcome, [400, 'invalid_credentials']);
});

test('an assignment for a class that is being deleted gets 404', async () => {
  const { id, assignWork } = await createTestClass(server);
  const outcome = await sendDuringChange({
    beginChange: (client) => deleteClass(client, id),
    sendRequest: () => assignWork('lesson', 'free-1'),
  });
  assert.deepEqual(outcome, [404, 'not_found']);
});
