import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DEFAULT_ACCESS, MAX_JSON_BODY_BYTES } from '../../backend/http/routes.js';
import { getOutcome } from '../support/api.js';
import { startServerWithCourses } from '../support/content.js';
import { buildProgress } from '../support/records.js';
import { PRIVATE_TEXT, createPopulatedAccount, dumpRows } from './accountData.js';

const PUBLIC_ROUTES = [
  'get /health',
  'get /auth/options',
  'post /auth/signin',
  'post /auth/register',
  'post /auth/codes',
  'post /auth/reset',
  'post /auth/class',
  'post /auth/pupil',
];
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const server = await startServerWithCourses();
after(() => server.close());
beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

const adult = await server.createAdult();
const child = await server.createChild(adult.user.id);

const routes = server.routes.map((route) => ({
  access: DEFAULT_ACCESS,
  ...route,
  name: `${route.method} ${route.path}`,
}));
const privateRoutes = routes.filter(({ name }) => !PUBLIC_ROUTES.includes(name));
const bodyRoutes = routes.filter((route) => route.body);
const parameterRoutes = routes.filter((route) => route.path.includes(':'));

/** Calls `route` with `parameter` for each path parameter, by default as a permitted user. */
function callRoute(route, { parameter = randomUUID(), query = '', ...options } = {}) {
  const { token } = route.access === 'child' ? child : adult;
  const path = route.path.replace(/:\w+/g, parameter) + query;
  return server.request(route.method, path, { token, ...options });
}

/** Returns a body that sets each field of the object `schema` that accepts a name. */
function buildRenameBody(schema) {
  const name = 'Renamed';
  const fields = Object.keys(schema.shape ?? {}).filter(
    (field) => schema.shape[field].safeParse(name).success,
  );
  return Object.fromEntries(fields.map((field) => [field, name]));
}

async function assertOutcomes(selectedRoutes, options, expected) {
  assert.ok(selectedRoutes.length > 0);
  for (const route of selectedRoutes) {
    assert.deepEqual(
      [route.name, ...getOutcome(await callRoute(route, options))],
      [route.name, ...expected],
    );
  }
}

test('a request without a token gets 401', () =>
  assertOutcomes(privateRoutes, { token: undefined }, [401, 'unauthorized']));

test('an unknown token gets 401', () =>
  assertOutcomes(privateRoutes, { token: 'unknown' }, [401, 'unauthorized']));

test('an expired token gets 401', async () => {
  const { token, user } = await server.createAdult();
  await server.pool.query('UPDATE auth_tokens SET expires_at = now() WHERE user_id = $1', [
    user.id,
  ]);
  await assertOutcomes(privateRoutes, { token }, [401, 'unauthorized']);
});

test('a child’s token is refused on every adult route', async () => {
  const adultRoutes = routes.filter(({ access }) => ['adult', 'adultOrGuest'].includes(access));
  await assertOutcomes(adultRoutes, { token: child.token }, [403, 'adults_only']);
});

test('a guest’s token is refused on every route for registered adults', async () => {
  const { token } = await server.createGuest();
  const accountRoutes = routes.filter(({ access }) => access === 'adult');
  await assertOutcomes(accountRoutes, { token }, [403, 'account_required']);
});

test('malformed JSON gets 400', () =>
  assertOutcomes(bodyRoutes, { body: '{"title": ' }, [400, 'invalid_json']));

test('an unsupported Content-Type gets 415', () => {
  const options = { body: '{}', headers: { 'Content-Type': 'text/plain' } };
  return assertOutcomes(bodyRoutes, options, [415, 'unsupported_type']);
});

test('a body of the wrong type gets 400', () =>
  assertOutcomes(bodyRoutes, { body: [[]] }, [400, 'invalid_input']));

test('a field of the wrong type is named in the error', async () => {
  for (const route of bodyRoutes.filter((candidate) => !candidate.params)) {
    for (const field of Object.keys(route.body.shape ?? {})) {
      const { body } = await callRoute(route, { body: { [field]: [[]] } });
      const namedFields = Object.keys(body.error.fields).map((path) => path.split('.')[0]);
      assert.ok(namedFields.includes(field), `${route.name} did not name ${field}`);
    }
  }
});

test('an oversized body gets 413', () => {
  const body = { padding: 'x'.repeat(MAX_JSON_BODY_BYTES) };
  return assertOutcomes(bodyRoutes, { body }, [413, 'too_large']);
});

test('a malformed path parameter gets a 4xx in the error shape', async () => {
  for (const route of parameterRoutes) {
    for (const parameter of ['%00', '%E0%A4%A', "o'clock", 'x'.repeat(2000)]) {
      const { status, body } = await callRoute(route, { parameter });
      assert.ok([400, 404].includes(status) && body.error.message, `${route.name} gave ${status}`);
    }
  }
});

test('another user can neither read nor change an account’s data', async () => {
  const earlierRows = new Set(await dumpRows(server.pool));
  await createPopulatedAccount(server);
  const ownedRows = (await dumpRows(server.pool)).filter(
    (row) => !earlierRows.has(row) && row.match(UUID_PATTERN),
  );
  const ownedIds = new Set(ownedRows.join().match(UUID_PATTERN));

  for (const route of privateRoutes.filter(({ method, params }) => method === 'get' || params)) {
    const tokens = route.access === 'anyUser' ? [{}, { token: child.token }] : [{}];
    const body = route.body && buildRenameBody(route.body);
    const requests = [...ownedIds].flatMap((id) =>
      tokens.map((options) =>
        callRoute(route, { ...options, body, parameter: id, query: `?userId=${id}` }),
      ),
    );
    for (const response of await Promise.all(requests)) {
      assert.ok(!Buffer.isBuffer(response.body), `${route.name} disclosed a file`);
      const text = JSON.stringify(response.body);
      assert.ok(!text.includes(PRIVATE_TEXT), `${route.name} disclosed ${text}`);
    }
  }

  const laterRows = new Set(await dumpRows(server.pool));
  assert.deepEqual(
    ownedRows.filter((row) => !laterRows.has(row)),
    [],
  );
});

test('no request makes itself premium', async () => {
  await server.pool.query('DELETE FROM entitlements');
  const entitlement = { isPro: true, plan: 'yearly', expiresAt: '2100-01-01T00:00:00.000Z' };
  const claims = {
    ...entitlement,
    ...buildProgress('paid-1'),
    entitlement,
    receipt: JSON.stringify(entitlement),
    guest: true,
    email: 'new@sureline.test',
    password: 'long-enough',
  };

  for (const route of bodyRoutes) {
    for (const body of [claims, entitlement, { entitlement }]) await callRoute(route, { body });
  }

  assert.equal((await server.pool.query('SELECT 1 FROM entitlements')).rowCount, 0);
});
