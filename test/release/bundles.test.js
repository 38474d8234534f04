import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { glob } from 'tinyglobby';
import { TEST_PASSWORD } from '../../dev/server/seeds/accounts.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
/** Present in every build, which shows that the search can read that build's strings. */
const CONTROL_MARKER = '/auth/signin';
const DEV_MARKERS = ['/dev-store', 'Sample banner ad', TEST_PASSWORD, 'sureline.test'];

const PRODUCTION_FILES = {
  'web export': ['frontend/dist/**/*.{js,html,json}'],
  'iOS bundle': ['frontend/dist-native/**/ios/*.hbc'],
  'Android bundle': ['frontend/dist-native/**/android/*.hbc'],
  server: ['backend/**/*.{js,sql}'],
};

async function findMarkers(patterns) {
  const filePaths = await glob(patterns, {
    cwd: ROOT_DIRECTORY,
    absolute: true,
    ignore: ['**/*.test.js', '*/node_modules/**'],
  });
  const text = (
    await Promise.all(filePaths.map((filePath) => readFile(filePath, 'latin1')))
  ).join();
  return [CONTROL_MARKER, ...DEV_MARKERS].filter((marker) => text.includes(marker));
}

test('DEV_MARKERS are the strings that dev/ uses', async () => {
  assert.deepEqual(await findMarkers(['dev/{app,server}/**/*.js']), DEV_MARKERS);
});

for (const [name, patterns] of Object.entries(PRODUCTION_FILES)) {
  test(`the ${name} holds no stand-in and no test login`, async () => {
    assert.deepEqual(await findMarkers(patterns), [CONTROL_MARKER]);
  });
}
