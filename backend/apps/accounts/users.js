import { getStreakDays } from '@sureline/core/streak';
import { queryRow, queryRows, runTransaction } from '../../database/pool.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { getUtcDate } from '../../utcDate.js';
import { listDailyDates } from '../progress/queries.js';

/** Joins the active entitlement of `users`, which for a child is its owner's. */
export const ENTITLEMENT_JOIN = `
  LEFT JOIN LATERAL (
    SELECT plan, expires_at FROM entitlements
    WHERE user_id = coalesce(users.owner_id, users.id) AND expires_at > now()
    ORDER BY expires_at DESC LIMIT 1
  ) entitlement ON true`;

export const USER_COLUMNS = `
  users.id, users.kind, users.display_name AS "displayName", users.email,
  users.email_confirmed AS "emailConfirmed", users.skill_level AS "skillLevel",
  users.created_at AS "createdAt", users.pressure_enabled AS "pressureEnabled",
  users.left_handed AS "leftHanded", users.owner_id AS "ownerId", users.avatar,
  users.class_id AS "classId", entitlement.plan, entitlement.expires_at AS "expiresAt"`;

/** Converts a row of USER_COLUMNS to a User record without the streak fields. */
export function parseUserRow({ plan, expiresAt, ...user }) {
  return { ...user, entitlement: { isPro: plan !== null, plan: plan ?? 'none', expiresAt } };
}

/** Returns the User records that match the SQL `clauses`, without the streak fields. */
export async function listUsers(database, clauses, values) {
  const query = `SELECT ${USER_COLUMNS} FROM users ${ENTITLEMENT_JOIN} ${clauses}`;
  return (await queryRows(database, query, values)).map(parseUserRow);
}

/** Returns the User record without the streak fields, or null. */
export async function findUser(database, userId) {
  return (await listUsers(database, 'WHERE users.id = $1', [userId]))[0] ?? null;
}

/** Returns `user` with `dailyDates`, `lastDailyDate` and `streakDays` as of the date `today`. */
export async function addStreakFields(database, user, today = getUtcDate()) {
  const dailyDates = await listDailyDates(database, user.id);
  return {
    ...user,
    dailyDates,
    lastDailyDate: dailyDates.at(-1) ?? null,
    streakDays: getStreakDays(dailyDates, today),
  };
}

/** Returns the complete User record that the API sends, or null. */
export async function findUserProfile(database, userId) {
  const user = await findUser(database, userId);
  return user && addStreakFields(database, user);
}

export function findAccountByEmail(database, email) {
  return queryRow(
    database,
    `SELECT id, email, email_confirmed AS "emailConfirmed", password_hash AS "passwordHash"
     FROM users WHERE email = $1`,
    [email],
  );
}

/** Returns whether `viewerId` is `userId` or the adult who owns that child profile. */
export async function canViewUser(database, viewerId, userId) {
  if (viewerId === userId) return true;
  const query = 'SELECT 1 FROM users WHERE id = $1 AND $2 IN (id, owner_id)';
  return (await queryRow(database, query, [userId, viewerId])) !== null;
}

/** Inserts a user and returns its id. An adult requires `email`, and a child `ownerId`. */
export async function insertUser(
  database,
  {
    kind,
    displayName,
    email,
    emailConfirmed = false,
    passwordHash,
    skillLevel = 'new',
    ownerId,
    avatar,
  },
) {
  const { id } = await queryRow(
    database,
    `INSERT INTO users
       (kind, display_name, email, email_confirmed, password_hash, skill_level, owner_id, avatar)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [kind, displayName, email, emailConfirmed, passwordHash, skillLevel, ownerId, avatar],
  );
  return id;
}

const COLUMNS_BY_FIELD = {
  kind: 'kind',
  displayName: 'display_name',
  email: 'email',
  emailConfirmed: 'email_confirmed',
  passwordHash: 'password_hash',
  skillLevel: 'skill_level',
  pressureEnabled: 'pressure_enabled',
  leftHanded: 'left_handed',
  avatar: 'avatar',
};

/** Writes the fields of `changes` that are not undefined. */
export async function updateUser(database, userId, changes) {
  const fields = Object.keys(COLUMNS_BY_FIELD).filter((field) => changes[field] !== undefined);
  if (fields.length === 0) return;
  const assignments = fields.map((field, index) => `${COLUMNS_BY_FIELD[field]} = $${index + 2}`);
  await database.query(`UPDATE users SET ${assignments.join(', ')} WHERE id = $1`, [
    userId,
    ...fields.map((field) => changes[field]),
  ]);
}

/**
 * Locks the guest's row, which blocks inserts that reference it until the transaction ends.
 * Returns false if `userId` is no longer a guest.
 */
export async function lockGuest(client, userId) {
  const query = `SELECT 1 FROM users WHERE id = $1 AND kind = 'guest' FOR UPDATE`;
  return (await queryRow(client, query, [userId])) !== null;
}

/** Serialises writes to the data of `userId` with each other, and with its merge or deletion. */
export async function lockUser(client, userId) {
  const query = 'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE';
  if (!(await queryRow(client, query, [userId]))) throw createUnauthorizedError();
}

/** Deletes the user and, through ON DELETE CASCADE, their children and every row they own. */
export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

/** Like deleteUser, but first removes what the user has added to other people's data. */
export function deleteAccount({ pool, domains }, userId) {
  return runTransaction(pool, async (client) => {
    for (const domain of domains) await domain.prepareUserDeletion?.(client, userId);
    await deleteUser(client, userId);
  });
}

/** Deletes guests that have no token, and therefore cannot sign in again. */
export async function deleteUnreachableGuests(database) {
  await database.query(
    `DELETE FROM users
     WHERE kind = 'guest' AND created_at < now() - interval '1 day'
       AND NOT EXISTS (SELECT 1 FROM auth_tokens WHERE user_id = users.id)`,
  );
}
