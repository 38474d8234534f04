import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { createFamily } from '../../../test/support/family.js';
import { buildArtworkForm, buildAttempt, buildProgress } from '../../../test/support/records.js';
import { queryRow } from '../../database/pool.js';
import { accountsDomain } from './index.js';
import { deleteExpiredTokens, findSession, issueToken } from './tokens.js';
import { findUser } from './users.js';

const server = await startServerWithCourses();
const { request, pool } = server;
after(() => server.close());

const createCredentials = () => ({
  email: `${randomUUID()}@sureline.test`,
  password: 'a long password',
});
const postRegistration = (body, token) => request('post', '/auth/register', { body, token });
const signIn = ({ email, password }, token) =>
  request('post', '/auth/signin', { body: { email, password }, token });
const getBody = async (path, { token }) => (await request('get', path, { token })).body;

async function saveWork({ token }, progressFields) {
  const progress = buildProgress('free-1', { attempt: buildAttempt(), ...progressFields });
  await request('put', '/progress', { token, body: progress });
  await request('post', '/artworks', { token, body: await buildArtworkForm() });
}

describe('registration', () => {
  test('the mailed code confirms the address', async () => {
    const { token, user } = (await postRegistration(createCredentials())).body;
    const code = await server.waitForCode(user.email);
    const { body } = await request('post', '/me/confirm', { token, body: { code } });
    assert.deepEqual([user.emailConfirmed, body.emailConfirmed], [false, true]);
  });

  test('the password, token and code are stored as hashes', async () => {
    const { token, user } = (await postRegistration(createCredentials())).body;
    const row = await queryRow(
      pool,
      `SELECT password_hash, code_hash, token_hash = sha256($2) AS is_token_hashed
       FROM auth_tokens JOIN email_codes USING (user_id) JOIN users ON users.id = user_id
       WHERE user_id = $1`,
      [user.id, Buffer.from(token)],
    );
    assert.match(row.password_hash, /^\$argon2id\$/);
    assert.match(row.code_hash, /^\$argon2id\$/);
    assert.equal(row.is_token_hashed, true);
  });

  test('two simultaneous registrations of one address make one account', async () => {
    const { email, password } = createCredentials();
    const responses = await Promise.all([
      postRegistration({ email, password }),
      postRegistration({ email: email.toUpperCase(), password }),
    ]);
    assert.deepEqual(responses.map(getOutcome).sort(), [
      [200, undefined],
      [409, 'email_taken'],
    ]);
  });

  test('an SMTP failure does not fail it, and is reported by a resend', async (context) => {
    context.mock.method(server.context.mailer, 'sendMail', () => Promise.reject(new Error('421')));
    const { body: session } = await postRegistration(createCredentials());
    assert.deepEqual(getOutcome(await request('post', '/me/confirmation-code', session)), [
      503,
      'mail_failed',
    ]);
  });
});

describe('guests', () => {
  test('a guest who registers keeps their id, skill level and work', async () => {
    const { body: guest } = await request('post', '/auth/signin', {
      body: { guest: true, skillLevel: 'some' },
    });
    await saveWork(guest);

    const { body: adult } = await postRegistration(createCredentials(), guest.token);

    assert.deepEqual(
      [adult.user.id, adult.user.kind, adult.user.skillLevel],
      [guest.user.id, 'adult', 'some'],
    );
    assert.equal((await getBody('/artworks', adult)).totalCount, 1);
  });

  test('repeating a guest’s registration returns the same session', async () => {
    const { token } = await server.createGuest();
    const credentials = createCredentials();
    const first = await postRegistration(credentials, token);
    const second = await postRegistration(credentials, token);
    assert.deepEqual([second.status, second.body], [200, first.body]);
  });

  test('a guest who signs in brings progress, dailies, artworks and premium', async () => {
    const adult = await server.createAdult();
    const guest = await server.createGuest();
    await saveWork(adult, { bestScore: 70, dailyDate: '2026-01-01' });
    await saveWork(guest, { bestScore: 95, dailyDate: '2026-01-02' });
    await server.grantPremium(guest.user.id);

    const { user, mergedGuestId } = (await signIn(adult, guest.token)).body;

    assert.equal(mergedGuestId, guest.user.id);
    assert.deepEqual(user.dailyDates, ['2026-01-01', '2026-01-02']);
    assert.equal(user.entitlement.isPro, true);
    assert.equal((await getBody('/progress', adult))[0].bestScore, 95);
    assert.equal((await getBody('/artworks', adult)).totalCount, 2);
    assert.equal(
      (await pool.query('SELECT 1 FROM lesson_attempts WHERE user_id = $1', [user.id])).rowCount,
      2,
    );
    assert.equal(await findUser(pool, guest.user.id), null);
  });

  test('a failed sign-in leaves the guest intact', async () => {
    const { email } = await server.createAdult();
    const guest = await server.createGuest();
    await signIn({ email, password: 'wrong' }, guest.token);
    assert.equal((await getBody('/me', guest)).kind, 'guest');
  });

  test('an adult’s or child’s token is never merged into another account', async () => {
    const parent = await server.createAdult();
    const otherAdult = await server.createAdult();
    for (const session of [parent, await server.createChild(parent.user.id)]) {
      await saveWork(session);
      await signIn(otherAdult, session.token);
      assert.equal((await getBody('/artworks', session)).totalCount, 1);
    }
  });

  test('the clean-up job deletes signed-out guests only', async () => {
    const sessions = [
      await server.createGuest(),
      await server.createGuest(),
      await server.createAdult(),
    ];
    for (const session of sessions.slice(1)) await request('post', '/auth/signout', session);
    await pool.query(`UPDATE users SET created_at = now() - interval '5 years'`);
    await pool.query(`UPDATE auth_tokens SET expires_at = expires_at - interval '5 years'`);

    for (const job of accountsDomain.jobs) await job.run(server.context);

    const users = await Promise.all(sessions.map(({ user }) => findUser(pool, user.id)));
    assert.deepEqual(users.map(Boolean), [true, false, true]);
  });
});

describe('tokens', () => {
  const backdateTokens = (days) =>
    pool.query('UPDATE auth_tokens SET expires_at = expires_at - make_interval(days => $1)', [
      days,
    ]);

  test('signing out revokes that device’s token only', async () => {
    const adult = await server.createAdult();
    const { body: otherDevice } = await signIn(adult);
    await request('post', '/auth/signout', adult);
    assert.equal((await request('get', '/me', adult)).status, 401);
    assert.equal((await request('get', '/me', otherDevice)).status, 200);
  });

  test('only a token that is in use outlives a year', async () => {
    const [activeAdult, idleAdult] = [await server.createAdult(), await server.createAdult()];
    await backdateTokens(300);
    await request('get', '/me', activeAdult);
    await backdateTokens(300);
    assert.equal((await request('get', '/me', activeAdult)).status, 200);
    assert.equal((await request('get', '/me', idleAdult)).status, 401);
  });

  test('a child’s token in use outlives a year in which its parent token is idle', async () => {
    const { child } = await createFamily(server);
    await backdateTokens(300);
    await request('get', '/me', child);
    await backdateTokens(300);
    await deleteExpiredTokens(pool);
    assert.equal((await request('get', '/me', child)).status, 200);
  });

  test('a token is revoked with its parent token', async () => {
    const adult = await server.createAdult();
    const { user: child } = await server.createChild(adult.user.id);
    const { tokenId } = await findSession(pool, adult.token);
    const childToken = await issueToken(pool, child.id, { parentTokenId: tokenId });
    await request('post', '/auth/signout', adult);
    assert.equal(await findSession(pool, childToken), null);
  });
});

describe('profile', () => {
  test('settings follow the account to another device', async () => {
    const adult = await server.createAdult();
    const changes = { displayName: 'Zoë O’Neil', leftHanded: true, pressureEnabled: false };
    await request('patch', '/me', { token: adult.token, body: changes });
    const { user } = (await signIn(adult)).body;
    assert.deepEqual(user, { ...user, ...changes });
  });

  test('a child can change settings but not their name', async () => {
    const { token } = await server.createChild((await server.createAdult()).user.id);
    assert.equal(
      (await request('patch', '/me', { token, body: { leftHanded: true } })).status,
      200,
    );
    assert.equal(
      (await request('patch', '/me', { token, body: { displayName: 'X' } })).status,
      403,
    );
  });

  test('text that PostgreSQL cannot store gets 400', async () => {
    const { token } = await server.createGuest();
    const response = await request('patch', '/me', { token, body: { displayName: 'a\u0000b' } });
    assert.deepEqual(getOutcome(response), [400, 'invalid_input']);
  });
});
