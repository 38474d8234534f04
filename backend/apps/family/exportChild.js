import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import pg from 'pg';
import { queryRows } from '../../database/pool.js';
import { gunzip } from '../../http/gzippedJson.js';
import { findArtworkFile } from '../artworks/queries.js';

const CREDENTIAL_COLUMN_PATTERN = /hash|password|token/;

/** Lists the columns that reference `users`, so that a new table is exported without a change here. */
function listUserReferences(database) {
  return queryRows(
    database,
    `SELECT conrelid::regclass::text AS "tableName", array_agg(attname::text) AS "columnNames"
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = 'users'::regclass AND conrelid <> confrelid
     GROUP BY 1 ORDER BY 1`,
  );
}

function omitCredentials(row) {
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => !CREDENTIAL_COLUMN_PATTERN.test(name)),
  );
}

/** Returns every row that references `userId`, by table name, without credential columns. */
async function collectUserRows(database, userId) {
  const rowsByTable = {};
  for (const { tableName, columnNames } of await listUserReferences(database)) {
    // Not prepared: a prepared SELECT * fails once a migration adds a column.
    const { rows } = await database.query(
      `SELECT * FROM ${tableName} WHERE $1 IN (${columnNames.map(pg.escapeIdentifier).join()})`,
      [userId],
    );
    if (rows.length > 0) rowsByTable[tableName] = rows.map(omitCredentials);
  }
  return rowsByTable;
}

async function* generateFiles(pool, child) {
  const records = await collectUserRows(pool, child.id);
  yield { name: 'data.json', input: JSON.stringify({ profile: child, ...records }, null, 2) };

  for (const { id: artworkId } of records.artworks ?? []) {
    const findFile = (fileKind) =>
      findArtworkFile(pool, { artworkId, fileKind, viewerId: child.id });
    const [image, drawing] = [await findFile('image'), await findFile('drawing')];
    // The artwork can be deleted while the archive streams.
    if (image) yield { name: `pictures/${artworkId}.png`, input: image };
    if (drawing) yield { name: `strokes/${artworkId}.json`, input: await gunzip(drawing) };
  }
}

/** Returns a ZIP stream of everything stored about `child`. It reads one artwork at a time. */
export function createChildArchive(pool, child) {
  return Readable.fromWeb(makeZip(generateFiles(pool, child)));
}
