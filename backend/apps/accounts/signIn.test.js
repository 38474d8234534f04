import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { MAX_CODE_ATTEMPTS } from './codes.js';
import { LIMITS } from './limits.js';

const server = await startServerWithCourses({ courses: [] });
after(() => server.close());
beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

const signIn = (body, headers) => server.request('post', '/auth/signin', { body, headers });
const resetPassword = (body) => server.request('post', '/auth/reset', { body });
const requestCode = (email, purpose) =>
  server.request('post', '/auth/codes', { body: { email, purpose } });
const getTokenStatus = async (token) => (await server.request('get', '/me', { token })).status;
const runInParallel = (count, callback) =>
  Promise.all(Array.from({ length: count }, (_, index) => callback(index)));
const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;

async function receiveCode(email, purpose) {
  await requestCode(email, purpose);
  return server.waitForCode(email);
}

describe('passwords', () => {
  test('the address ignores letter case and surrounding spaces', async () => {
    const { user, password } = await server.createAdult({ email: 'ada@sureline.test' });
    const { body } = await signIn({ email: ' Ada@Sureline.TEST ', password });
    assert.equal(body.user.id, user.id);
  });

  test('composed and decomposed accents are the same password', async () => {
    const { email } = await server.createAdult({ password: 'caf\u00e9 au lait' });
    assert.equal((await signIn({ email, password: 'cafe\u0301 au lait' })).status, 200);
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const { email } = await server.createAdult();
    const known = await signIn({ email, password: 'wrong' });
    const unknown = await signIn({ email: 'nobody@sureline.test', password: 'wrong' });
    assert.deepEqual(getOutcome(known), [400, 'invalid_credentials']);
    assert.deepEqual(unknown.body, known.body);
  });

  test('a reset replaces the password', async () => {
    const { email, password } = await server.createAdult();
    await resetPassword({
      email,
      code: await receiveCode(email, 'reset'),
      password: 'new password',
    });
    assert.equal((await signIn({ email, password })).status, 400);
    assert.equal((await signIn({ email, password: 'new password' })).status, 200);
  });

  test('a reset revokes earlier tokens and issues a new one', async () => {
    const { email, token } = await server.createAdult();
    const code = await receiveCode(email, 'reset');
    const { body } = await resetPassword({ email, code, password: 'new password' });
    assert.equal(await getTokenStatus(token), 401);
    assert.equal(await getTokenStatus(body.token), 200);
  });
});

describe('mailed codes', () => {
  test('a code works once, even when sent in parallel', async () => {
    const { email } = await server.createAdult();
    const code = await receiveCode(email, 'signin');
    assert.equal(countStatus(await runInParallel(3, () => signIn({ email, code })), 200), 1);
  });

  test('an expired code is refused', async () => {
    const { email } = await server.createAdult();
    const code = await receiveCode(email, 'signin');
    await server.pool.query('UPDATE email_codes SET expires_at = now()');
    assert.deepEqual(getOutcome(await signIn({ email, code })), [400, 'invalid_code']);
  });

  test('the right code is refused after too many wrong ones', async () => {
    const { email } = await server.createAdult();
    const code = await receiveCode(email, 'signin');
    const wrongCode = code === '000000' ? '111111' : '000000';
    await runInParallel(MAX_CODE_ATTEMPTS, () => signIn({ email, code: wrongCode }));
    assert.deepEqual(getOutcome(await signIn({ email, code })), [400, 'invalid_code']);
  });

  test('a code is bound to its purpose and address', async () => {
    const { email } = await server.createAdult();
    const other = await server.createAdult();
    const code = await receiveCode(email, 'signin');
    assert.equal((await resetPassword({ email, code, password: 'new password' })).status, 400);
    assert.equal((await signIn({ email: other.email, code })).status, 400);
  });

  test('a request for an unknown address succeeds and sends nothing', async () => {
    assert.equal((await requestCode('nobody@sureline.test', 'reset')).status, 204);
    assert.ok(!server.mails.some(({ to }) => to === 'nobody@sureline.test'));
  });

  test('code sign-in keeps the password and tokens of a confirmed account', async () => {
    const { email, password, token } = await server.createAdult();
    await signIn({ email, code: await receiveCode(email, 'signin') });
    assert.equal(await getTokenStatus(token), 200);
    assert.equal((await signIn({ email, password })).status, 200);
  });

  test('code sign-in revokes the password and tokens of an unconfirmed account', async () => {
    const { email, password, token } = await server.createAdult({ emailConfirmed: false });
    const { body } = await signIn({ email, code: await receiveCode(email, 'signin') });
    assert.equal(body.user.emailConfirmed, true);
    assert.equal(await getTokenStatus(token), 401);
    assert.equal((await signIn({ email, password })).status, 400);
  });
});

describe('rate limits', () => {
  test('30 users behind one address sign in at once, each after a typo', async () => {
    const accounts = await runInParallel(30, () => server.createAdult());
    const responses = await Promise.all(
      accounts.map(async ({ email, password }) => {
        await signIn({ email, password: 'typo' });
        return signIn({ email, password });
      }),
    );
    assert.equal(countStatus(responses, 200), 30);
  });

  test('parallel wrong passwords stop at the limit', async () => {
    const { email, password } = await server.createAdult();
    const { limit } = LIMITS.passwordFailures;
    const responses = await runInParallel(limit + 5, () => signIn({ email, password: 'wrong' }));
    assert.equal(countStatus(responses, 400), limit);

    const response = await signIn({ email, password });
    assert.deepEqual(getOutcome(response), [429, 'rate_limited']);
    assert.ok(Number(response.headers.get('Retry-After')) > 0);
  });

  test('a reset lifts the password limit', async () => {
    const { email, password } = await server.createAdult();
    await runInParallel(LIMITS.passwordFailures.limit, () => signIn({ email, password: 'wrong' }));
    await resetPassword({ email, password, code: await receiveCode(email, 'reset') });
    assert.equal((await signIn({ email, password })).status, 200);
  });

  test('mail to one address stops at the limit', async () => {
    const { email } = await server.createAdult();
    const { limit } = LIMITS.mailsPerEmail;
    await runInParallel(limit + 2, () => requestCode(email, 'signin'));
    assert.equal(server.mails.filter(({ to }) => to === email).length, limit);
  });

  test('the per-IP limit ignores X-Forwarded-For when no proxy is trusted', async () => {
    const responses = await runInParallel(LIMITS.signInsPerIp.limit + 1, (index) =>
      signIn({}, { 'X-Forwarded-For': `192.0.2.${index}` }),
    );
    assert.equal(countStatus(responses, 429), 1);
  });
});
