import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_PUPILS, findDuplicateName, generatePicturePassword } from '@sureline/core/classroom';
import { AVATAR_IDS, NO_PIN_FAILURES } from '@sureline/core/family';
import { acquireLock, queryRow, queryRows, transaction } from '../../database/pool.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { revokeUserTokens } from '../accounts/tokens.js';
import { createChild } from '../family/children.js';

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
  await acquireLock(client, `class:${classId}`);
  const pupils = await listPupils(client, classId);
  if (pupils.length + pupilNames.length > MAX_PUPILS) {
    throw createFieldError(
      409,
      'class_full',
      'pupilNames',
      `A class can have up to ${MAX_PUPILS} pupils.`,
    );
  }
  const takenName = pupilNames.find((name) =>
    pupils.some(({ displayName }) => findDuplicateName([displayName, name])),
  );
  if (takenName) {
    throw createFieldError(
      409,
      'name_taken',
      'pupilNames',
      `This class already has a pupil called “${takenName}”.`,
    );
  }

  // In alphabetical order, so that pupils with similar names get different avatars.
  for (const [index, displayName] of pupilNames.toSorted(nameCollator.compare).entries()) {
    const avatar = AVATAR_IDS[(pupils.length + index) % AVATAR_IDS.length];
    const pupilId = await createChild(client, {
      ownerId: teacherId,
      displayName,
      avatar,
      consentRole: 'teacher',
    });
    await client.query(
      `WITH enrolled AS (UPDATE users SET class_id = $2 WHERE id = $1)
       INSERT INTO pupil_credentials (pupil_id, picture_password) VALUES ($1, $3)`,
      [pupilId, classId, generatePicturePassword(randomInt)],
    );
  }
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
  return transaction(pool, async (client) => {
    await lockCredentials(client, classId, pupilId);
    await saveFailures(client, pupilId, NO_PIN_FAILURES);
  });
}

/** Gives the pupil a different password, ends their lockout and signs them out everywhere. */
export function resetPicturePassword(pool, classId, pupilId) {
  return transaction(pool, async (client) => {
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
