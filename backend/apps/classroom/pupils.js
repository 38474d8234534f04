import { randomInt, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_PUPILS, generatePicturePassword } from '@sureline/core/classroom';
import { AVATAR_IDS, NO_PIN_FAILURES } from '@sureline/core/family';
import { queryRow, queryRows, runTransaction } from '../../database/pool.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { revokeUserTokens } from '../accounts/tokens.js';
import { lockUser } from '../accounts/users.js';
import { assertNamesAvailable, insertChildren } from '../family/children.js';

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Returns the pupils of `classId` in alphabetical order, with their picture passwords. */
export async function listPupils(database, classId) {
  const pupils = await queryRows(
    database,
    `SELECT id, display_name AS "displayName", avatar, picture_password AS "picturePassword",
       password_version AS "passwordVersion", locked_until > now() AS "isLockedOut"
     FROM users JOIN pupil_credentials ON pupil_id = id WHERE class_id = $1 ORDER BY id`,
    [classId],
  );
  return pupils.sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName),
  );
}

/** Adds a pupil for each of `pupilNames`. `client` must be in a transaction. */
export async function addPupils(client, { id: classId, teacherId }, pupilNames) {
  await lockUser(client, teacherId);
  const pupils = await listPupils(client, classId);
  if (pupils.length + pupilNames.length > MAX_PUPILS) {
    throw createFieldError(
      409,
      'class_full',
      'pupilNames',
      `A class can have up to ${MAX_PUPILS} pupils.`,
    );
  }
  assertNamesAvailable(pupils, pupilNames, 'pupilNames');

  // In alphabetical order, so that pupils with similar names get different avatars.
  const newPupils = pupilNames.toSorted(nameCollator.compare).map((displayName, index) => ({
    id: randomUUID(),
    displayName,
    avatar: AVATAR_IDS[(pupils.length + index) % AVATAR_IDS.length],
  }));
  await insertChildren(client, { ownerId: teacherId, classId }, newPupils);

  const credentials = newPupils.map(({ id }) => ({
    id,
    password: generatePicturePassword(randomInt),
  }));
  await client.query(
    `INSERT INTO pupil_credentials (pupil_id, picture_password)
     SELECT id, password FROM json_to_recordset($1) AS credentials (id uuid, password text[])`,
    [JSON.stringify(credentials)],
  );
}

/** Returns the credentials of a pupil of `classId`, locked until the transaction ends, or throws a 404. */
export async function lockCredentials(client, classId, pupilId) {
  const credentials = await queryRow(
    client,
    `SELECT picture_password AS "picturePassword", password_version AS "passwordVersion",
       failure_count AS "failureCount", locked_until > now() AS "isLockedOut"
     FROM pupil_credentials JOIN users ON id = pupil_id
     WHERE class_id = $1 AND pupil_id = $2 FOR UPDATE OF pupil_credentials`,
    [classId, pupilId],
  );
  if (!credentials) throw createNotFoundError('pupil');
  return credentials;
}

/** `lockedUntil` is in epoch milliseconds. */
export async function saveFailures(client, pupilId, { failureCount, lockedUntil }) {
  await client.query(
    'UPDATE pupil_credentials SET failure_count = $2, locked_until = $3 WHERE pupil_id = $1',
    [pupilId, failureCount, new Date(lockedUntil)],
  );
}

export function unlockPupil(pool, classId, pupilId) {
  return runTransaction(pool, async (client) => {
    await lockCredentials(client, classId, pupilId);
    await saveFailures(client, pupilId, NO_PIN_FAILURES);
  });
}

/** Gives the pupil a different password, ends their lockout and signs them out everywhere. */
export function resetPicturePassword(pool, classId, pupilId) {
  return runTransaction(pool, async (client) => {
    const { picturePassword } = await lockCredentials(client, classId, pupilId);
    let newPassword = picturePassword;
    while (isDeepStrictEqual(newPassword, picturePassword))
      newPassword = generatePicturePassword(randomInt);
    await client.query(
      `UPDATE pupil_credentials SET picture_password = $2, password_version = password_version + 1
       WHERE pupil_id = $1`,
      [pupilId, newPassword],
    );
    await saveFailures(client, pupilId, NO_PIN_FAILURES);
    await revokeUserTokens(client, pupilId);
  });
}
