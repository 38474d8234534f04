// Replaces each field of a valid request with values at the limits of what PostgreSQL can store.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getUtcDate } from '../../backend/utcDate.js';
import { createTestClass } from '../support/classroom.js';
import { startServerWithCourses } from '../support/content.js';
import { createFamily } from '../support/family.js';
import {
  SAMPLE_DRAWING,
  buildArtworkForm,
  buildAttempt,
  buildProgress,
} from '../support/records.js';
import { createTrainerResult } from '../support/trainers/results.js';

const BOUNDARY_NUMBERS = [
  2 ** 15,
  2 ** 31 - 1,
  2 ** 53 - 1,
  0.5,
  Number.MIN_VALUE,
  Number.MAX_VALUE,
];
const BOUNDARY_STRINGS = ['a\u0000b', '\ud800', 'constructor'];
const DATES = ['0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-14:00'];

const server = await startServerWithCourses();
after(() => server.close());

const { adult } = await createFamily(server, []);
const { id: classId, pupils, signInPupil } = await createTestClass(server, { teacher: adult });
const pupil = await signInPupil(pupils[0]);
const classPath = `/classes/${classId}`;
const pupilPath = `/children/${pupil.user.id}`;

/** Lists the copies of `value` in which exactly one primitive is replaced. */
function listVariants(value) {
  if (typeof value === 'number') return BOUNDARY_NUMBERS;
  if (typeof value === 'string') return /^\d{4}-\d\d-/.test(value) ? DATES : BOUNDARY_STRINGS;
  return Object.entries(value).flatMap(([key, field]) =>
    listVariants(field).map((variant) => Object.assign(structuredClone(value), { [key]: variant })),
  );
}

const WRITE_REQUESTS = [
  [
    pupil,
    'put',
    '/progress',
    () => buildProgress('free-1', { attempt: buildAttempt(), dailyDate: getUtcDate() }),
  ],
  [
    pupil,
    'post',
    '/trainers/results',
    () => createTrainerResult({ attempts: [{ score: 80, mistakeId: 'wobble' }] }),
  ],
  [
    pupil,
    'post',
    '/artworks',
    () => ({
      title: 'Cat',
      lessonId: 'free-1',
      layers: SAMPLE_DRAWING.layers,
      createdAt: new Date().toISOString(),
    }),
  ],
  [adult, 'post', '/children', () => ({ displayName: 'Robin', avatar: 'fox', hasConsent: true })],
  [adult, 'patch', pupilPath, () => ({ displayName: 'Ada' })],
  [adult, 'post', '/classes', () => ({ name: '3B', pupilNames: ['Ada'], hasConsent: true })],
  [adult, 'post', `${classPath}/pupils`, () => ({ pupilNames: ['Dev'], hasConsent: true })],
  [
    adult,
    'post',
    `${classPath}/assignments`,
    () => ({ kind: 'trainer', targetId: 'circles', dueDate: getUtcDate() }),
  ],
];

const READ_REQUESTS = [
  ...['/me', '/progress', '/trainers/history', '/artworks', '/assignments'].map((path) => [
    pupil,
    path,
  ]),
  ...['/family', '/classes', pupilPath, `${pupilPath}/export`].map((path) => [adult, path]),
  ...['', '/progress', '/artworks'].map((suffix) => [adult, classPath + suffix]),
];

const failedWrites = [];
await server.grantPremium(adult.user.id);
for (const [{ token }, method, path, buildFields] of WRITE_REQUESTS) {
  for (const index of listVariants(buildFields()).keys()) {
    // Built again for each request, so that its generated ids are new.
    const fields = listVariants(buildFields())[index];
    const body = path === '/artworks' ? await buildArtworkForm(fields) : fields;
    const { status } = await server.request(method, path, { token, body });
    if (status >= 500) failedWrites.push({ path, fields });
  }
}

test('no boundary value makes a write fail with a 5xx', () => {
  assert.deepEqual(failedWrites, []);
});

test('the boundary values that were accepted can be read back', async () => {
  for (const [session, path] of READ_REQUESTS) {
    assert.deepEqual([path, (await server.request('get', path, session)).status], [path, 200]);
  }
});
