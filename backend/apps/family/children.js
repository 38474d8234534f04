import { randomUUID } from 'node:crypto';
import { findDuplicateName } from '@sureline/core/classroom';
import { CONSENT_STATEMENTS, MAX_FAMILY_CHILDREN } from '@sureline/core/family';
import { queryRow, runTransaction } from '../../database/pool.js';
import {
  ApiError,
  createFieldError,
  createIdTakenError,
  createNotFoundError,
} from '../../http/errors.js';
import { findUser, findUserProfile, listUsers, lockUser, updateUser } from '../accounts/users.js';
import { findPinVerifier } from './pins.js';

/**
 * Inserts `children` (`{id, displayName, avatar}`) with the record of their owner's consent. With
 * `classId` they are pupils.
 */
export async function insertChildren(database, { ownerId, classId }, children) {
  const role = classId ? 'teacher' : 'parent';
  const listValues = (field) => children.map((child) => child[field]);
  await database.query(
    `WITH children AS (
       INSERT INTO users (kind, owner_id, class_id, id, display_name, avatar)
       SELECT 'child', $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::text[]) RETURNING id
     )
     INSERT INTO child_consents (child_id, role, statement) SELECT id, $6, $7 FROM children`,
    [
      ownerId,
      classId,
      listValues('id'),
      listValues('displayName'),
      listValues('avatar'),
      role,
      CONSENT_STATEMENTS[role],
    ],
  );
}

async function assertCanAddChild(client, ownerId) {
  if (!(await findPinVerifier(client, ownerId))) {
    throw new ApiError(409, 'pin_required', 'Choose a PIN before you add a child.');
  }
  if ((await listFamilyChildren(client, ownerId)).length >= MAX_FAMILY_CHILDREN) {
    const message = `A family can have up to ${MAX_FAMILY_CHILDREN} children.`;
    throw new ApiError(409, 'family_full', message);
  }
}

/** Adds a child to the family and returns its User. Repeating `id` updates that child instead. */
export function addFamilyChild(
  pool,
  ownerId,
  { id = randomUUID(), displayName, avatar, leftHanded },
) {
  return runTransaction(pool, async (client) => {
    await lockUser(client, ownerId);
    const storedUser = await findUser(client, id);
    if (!storedUser) {
      await assertCanAddChild(client, ownerId);
      await insertChildren(client, { ownerId }, [{ id, displayName, avatar }]);
    } else if (storedUser.ownerId !== ownerId || storedUser.classId) {
      throw createIdTakenError('profile');
    }
    await updateUser(client, id, { displayName, avatar, leftHanded });
    return findUserProfile(client, id);
  });
}

/** Throws a 409 for the form field `field` if one of `pupils` already has one of `names`. */
export function assertNamesAvailable(pupils, names, field) {
  const takenName = findDuplicateName([...pupils.map(({ displayName }) => displayName), ...names]);
  if (takenName) {
    const message = `This class already has a pupil called “${takenName}”.`;
    throw createFieldError(409, 'name_taken', field, message);
  }
}

/** Returns the changed User. Pupils sign in by name, so theirs must stay unique in the class. */
export function updateChild(pool, { id, ownerId, classId }, changes) {
  return runTransaction(pool, async (client) => {
    await lockUser(client, ownerId);
    if (classId && changes.displayName) {
      const classmates = await listUsers(client, 'WHERE class_id = $1 AND id <> $2', [classId, id]);
      assertNamesAvailable(classmates, [changes.displayName], 'displayName');
    }
    await updateUser(client, id, changes);
    return findUserProfile(client, id);
  });
}

/** Returns the User `childId` if `adultId` owns it. Any other id throws the same 404. */
export async function getOwnedChild(database, adultId, childId) {
  const child = await findUser(database, childId);
  if (child?.ownerId !== adultId) throw createNotFoundError('child');
  return child;
}

/** Returns the children of `adultId` that are not pupils of a class, oldest profile first. */
export function listFamilyChildren(database, adultId) {
  const clauses = 'WHERE owner_id = $1 AND class_id IS NULL ORDER BY created_at, id';
  return listUsers(database, clauses, [adultId]);
}

export function findConsent(database, childId) {
  const query =
    'SELECT role, statement, given_at AS "givenAt" FROM child_consents WHERE child_id = $1';
  return queryRow(database, query, [childId]);
}
