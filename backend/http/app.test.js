import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import pWaitFor from 'p-wait-for';
import { getOutcome } from '../../test/support/api.js';
import { startServerWithCourses } from '../../test/support/content.js';
import { createLogger } from '../logger.js';
import { createStaticWebHandler } from './webApp.js';

const INDEX_HTML = '<title>Sureline</title>';
const BUNDLE_NAME = `index-${'0'.repeat(32)}.js`;
const BUNDLE_SOURCE = 'startApp();';
const ALLOWED_ORIGIN = 'https://app.sureline.test';

const webDirectory = await mkdtemp(path.join(tmpdir(), 'sureline-web-'));
for (const [name, data] of Object.entries({
  'index.html': INDEX_HTML,
  [BUNDLE_NAME]: BUNDLE_SOURCE,
  [`${BUNDLE_NAME}.br`]: brotliCompressSync(BUNDLE_SOURCE),
  [`${BUNDLE_NAME}.gz`]: gzipSync(BUNDLE_SOURCE),
  'canvaskit.wasm': 'wasm',
  'canvaskit.wasm.gz': gzipSync('wasm'),
})) {
  await writeFile(path.join(webDirectory, name), data);
}

const logLines = [];
const server = await startServerWithCourses({
  courses: [],
  webHandler: createStaticWebHandler(webDirectory),
  environment: { CORS_ORIGINS: `${ALLOWED_ORIGIN}/` },
  logger: createLogger({ logLevel: 'info' }, { write: (line) => logLines.push(line) }),
});
const { request } = server;
after(() => Promise.all([server.close(), rm(webDirectory, { recursive: true })]));

test('the root and every /app URL serve index.html for revalidation', async () => {
  for (const url of ['/', '/app', '/app/', '/app/join/ABC234?from=qr']) {
    const { headers, body } = await request('get', url);
    assert.deepEqual([String(body), headers.get('Cache-Control')], [INDEX_HTML, 'no-cache']);
  }
});

test('a hashed file is served precompressed and immutable', async () => {
  for (const [accepted, expected] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { headers, body } = await request('get', `/${BUNDLE_NAME}`, {
      headers: { 'Accept-Encoding': accepted },
    });
    assert.deepEqual([headers.get('Content-Encoding'), String(body)], [expected, BUNDLE_SOURCE]);
    assert.match(headers.get('Cache-Control'), /immutable/);
  }
});

test('compressed WebAssembly has the content type that streaming compilation requires', async () => {
  assert.equal(
    (await request('get', '/canvaskit.wasm')).headers.get('Content-Type'),
    'application/wasm',
  );
});

test('an unknown URL gets 404 in the error shape', async () => {
  assert.deepEqual(getOutcome(await request('get', '/missing.js')), [404, 'not_found']);
});

test('the content security policy allows WebAssembly and plain HTTP, but no inline script', async () => {
  const policy = (await request('get', '/')).headers.get('Content-Security-Policy').split(';');
  assert.ok(policy.includes("script-src 'self' 'wasm-unsafe-eval'"));
  assert.ok(!policy.includes('upgrade-insecure-requests'));
});

test('CORS allows listed origins only', async () => {
  for (const [origin, expected] of [
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://other.test', null],
  ]) {
    const { headers } = await request('get', '/health', { headers: { Origin: origin } });
    assert.equal(headers.get('Access-Control-Allow-Origin'), expected);
  }
});

test('the health route reports whether the database answers', async (context) => {
  assert.equal((await request('head', '/health')).status, 200);
  context.mock.method(server.pool, 'query', () => Promise.reject(new Error('ECONNREFUSED')));
  assert.deepEqual(getOutcome(await request('get', '/health')), [503, 'database_unavailable']);
});

test('logs hold no address, password, code or token', async () => {
  const credentials = { email: 'private@sureline.test', password: 'private password' };
  const { token } = (await request('post', '/auth/register', { body: credentials })).body;
  const code = await server.waitForCode(credentials.email);
  await request('post', '/auth/signin', { body: JSON.stringify(credentials).slice(0, -1) });
  await request('post', `/me/confirm?token=${token}`, { token, body: { code } });
  await pWaitFor(() => logLines.some((line) => line.includes('/me/confirm')));

  for (const secret of [...Object.values(credentials), token, `"${code}"`]) {
    assert.ok(!logLines.join().includes(secret), `The log holds ${secret}`);
  }
});
