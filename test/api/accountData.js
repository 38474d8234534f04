import assert from 'node:assert/strict';
import { AVATAR_IDS } from '@sureline/core/family';
import pg from 'pg';
import { queryRows } from '../../backend/database/pool.js';
import { getUtcDate } from '../../backend/utcDate.js';
import { createTestClass } from '../support/classroom.js';
import {
  SAMPLE_DRAWING,
  buildArtworkForm,
  buildAttempt,
  buildProgress,
} from '../support/records.js';
import { createTrainerResult } from '../support/trainers/results.js';

/** Part of every name and title that createPopulatedAccount stores. */
export const PRIVATE_TEXT = 'Xyzzy';

async function sendValidRequest(server, { token }, method, path, body) {
  const response = await server.request(method, path, { token, body });
  assert.ok(response.status < 300, `${method} ${path}: ${JSON.stringify(response.body)}`);
  return response.body;
}

/** Saves one of everything that any kind of user can save. Extend it when adding a domain. */
export async function saveSampleWork(server, session) {
  const sendAsUser = (...request) => sendValidRequest(server, session, ...request);
  const drawing = {
    ...SAMPLE_DRAWING,
    layers: [{ ...SAMPLE_DRAWING.layers[0], name: PRIVATE_TEXT }],
  };
  const progress = buildProgress('free-1', { attempt: buildAttempt(), dailyDate: getUtcDate() });
  await sendAsUser('put', '/progress', progress);
  await sendAsUser('post', '/artworks', await buildArtworkForm({ title: PRIVATE_TEXT, drawing }));
  await sendAsUser('delete', '/artworks/deleted-artwork');
  const attempts = [{ score: 80, mistakeId: PRIVATE_TEXT }];
  await sendAsUser('post', '/trainers/results', createTrainerResult({ attempts }));
}

/** Creates an adult and their child, with data in every domain. Extend it when adding a domain. */
export async function createPopulatedAccount(server) {
  const adult = await server.createAdult({ displayName: PRIVATE_TEXT });
  const sendAsUser = (...request) => sendValidRequest(server, adult, ...request);
  await server.grantPremium(adult.user.id);
  await sendAsUser('post', '/auth/codes', { email: adult.email, purpose: 'reset' });

  await sendAsUser('put', '/family/pin', { pin: '1234' });
  const { id: childId } = await sendAsUser('post', '/children', {
    displayName: PRIVATE_TEXT,
    avatar: AVATAR_IDS[0],
    hasConsent: true,
  });
  const child = await sendAsUser('post', `/children/${childId}/sessions`);

  const { pupils, signInPupil, assignWork } = await createTestClass(server, {
    teacher: adult,
    name: PRIVATE_TEXT,
    pupilNames: [PRIVATE_TEXT],
  });
  await assignWork('lesson', 'free-1');
  const pupil = await signInPupil(pupils[0]);

  await sendAsUser('post', '/rooms/invitations', { childId, type: 'canvas' });

  for (const session of [adult, child, pupil]) await saveSampleWork(server, session);
  return { adult, child };
}

export async function listTableNames(pool) {
  const query = `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`;
  return (await queryRows(pool, query)).map(({ tablename }) => tablename);
}

/** Returns every row of every table, each as "<table> <row as JSON>". */
export async function dumpRows(pool) {
  const selects = (await listTableNames(pool)).map(
    (name) =>
      `SELECT ${pg.escapeLiteral(`${name} `)} || to_json(t.*) AS line FROM ${pg.escapeIdentifier(name)} t`,
  );
  return (await queryRows(pool, selects.join(' UNION ALL '))).map(({ line }) => line).sort();
}
