import assert from 'node:assert/strict';
import pg from 'pg';
import { queryRows } from '../../backend/database/pool.js';
import { getUtcDate } from '../../backend/utcDate.js';
import {
  SAMPLE_DRAWING,
  buildArtworkForm,
  buildAttempt,
  buildProgress,
} from '../support/records.js';
import { createTrainerResult } from '../support/trainers/results.js';

/** Part of every name and title that createPopulatedAccount stores. */
export const PRIVATE_TEXT = 'Xyzzy';

/**
 * Creates an adult and their child, with data in every domain. Extend it when adding a domain, so
 * that the isolation and deletion tests have rows of that domain to look for.
 */
export async function createPopulatedAccount(server) {
  const adult = await server.createAdult({ displayName: PRIVATE_TEXT });
  const child = await server.createChild(adult.user.id, { displayName: PRIVATE_TEXT });

  async function send({ token }, method, path, body) {
    const response = await server.request(method, path, { token, body });
    assert.ok(response.status < 300, `${method} ${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  const drawing = {
    ...SAMPLE_DRAWING,
    layers: [{ ...SAMPLE_DRAWING.layers[0], name: PRIVATE_TEXT }],
  };
  for (const session of [adult, child]) {
    const progress = buildProgress('free-1', { attempt: buildAttempt(), dailyDate: getUtcDate() });
    await send(session, 'put', '/progress', progress);
    await send(session, 'post', '/trainers/results', createTrainerResult());
    await send(
      session,
      'post',
      '/artworks',
      await buildArtworkForm({ title: PRIVATE_TEXT, drawing }),
    );
    await send(session, 'delete', '/artworks/deleted-artwork');
  }
  await send(adult, 'post', '/auth/codes', { email: adult.email, purpose: 'reset' });
  await server.grantPremium(adult.user.id);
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
