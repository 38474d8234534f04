import { CONSENT_STATEMENTS } from '@sureline/core/family';
import { queryRow, queryRows } from '../../database/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import {
  ENTITLEMENT_JOIN,
  USER_COLUMNS,
  findUser,
  insertUser,
  parseUserRow,
} from '../accounts/users.js';

/**
 * Inserts a child with the record of its owner's consent, and returns its id. `client` must be in a
 * transaction. `consentRole` is 'parent' or 'teacher'.
 */
export async function createChild(client, { ownerId, displayName, avatar, consentRole }) {
  const childId = await insertUser(client, { kind: 'child', ownerId, displayName, avatar });
  await client.query('INSERT INTO child_consents (child_id, role, statement) VALUES ($1, $2, $3)', [
    childId,
    consentRole,
    CONSENT_STATEMENTS[consentRole],
  ]);
  return childId;
}

/** Returns the User `childId` if `adultId` owns it. Any other id throws the same 404. */
export async function getOwnedChild(database, adultId, childId) {
  const child = await findUser(database, childId);
  if (child?.ownerId !== adultId) throw createNotFoundError('child');
  return child;
}

/** Returns the children of `adultId` that are not pupils of a class, oldest profile first. */
export async function listFamilyChildren(database, adultId) {
  const rows = await queryRows(
    database,
    `SELECT ${USER_COLUMNS} FROM users ${ENTITLEMENT_JOIN}
     WHERE users.owner_id = $1 AND users.class_id IS NULL ORDER BY users.created_at, users.id`,
    [adultId],
  );
  return rows.map(parseUserRow);
}

export function findConsent(database, childId) {
  const query =
    'SELECT role, statement, given_at AS "givenAt" FROM child_consents WHERE child_id = $1';
  return queryRow(database, query, [childId]);
}
