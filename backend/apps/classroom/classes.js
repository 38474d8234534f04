import { randomInt, randomUUID } from 'node:crypto';
import { MAX_CLASSES, PENS_DOWN_MINUTES, findDuplicateName } from '@sureline/core/classroom';
import { generateJoinCode } from '@sureline/core/rooms';
import { queryRow, queryRows, runTransaction } from '../../database/pool.js';
import { ApiError, createIdTakenError, createNotFoundError } from '../../http/errors.js';
import { lockUser } from '../accounts/users.js';
import { ACTIVITIES } from '../progress/queries.js';
import { listClassRooms } from '../rooms/invitations.js';
import { addPupils, listPupils } from './pupils.js';

export const CLASS_COLUMNS = `
  id, teacher_id AS "teacherId", name, code, is_sign_in_open AS "isSignInOpen",
  greatest(0, extract(epoch FROM pens_down_until - now()) * 1000)::integer AS "pensDownMs"`;

export function findClass(database, classId) {
  return queryRow(database, `SELECT ${CLASS_COLUMNS} FROM classes WHERE id = $1`, [classId]);
}

export async function getClass(database, classId) {
  const schoolClass = await findClass(database, classId);
  if (!schoolClass) throw createNotFoundError('class');
  return schoolClass;
}

/** Returns the class `classId` if `teacherId` owns it. Any other id throws the same 404. */
export async function getOwnedClass(database, teacherId, classId) {
  const schoolClass = await findClass(database, classId);
  if (schoolClass?.teacherId !== teacherId) throw createNotFoundError('class');
  return schoolClass;
}

/** Returns the class with its `pupils` and its open `groups`. */
export async function getClassDetails(database, classId) {
  return {
    ...(await getClass(database, classId)),
    pupils: await listPupils(database, classId),
    groups: await listClassRooms(database, classId),
  };
}

/** Returns the classes of `teacherId`, each with its counts for the last seven days. */
export function listClassOverviews(database, teacherId) {
  return queryRows(
    database,
    `SELECT ${CLASS_COLUMNS}, cardinality(pupils.ids) AS "pupilCount", pupils.avatars[1:5] AS avatars,
       (SELECT count(*)::integer FROM assignments WHERE class_id = classes.id) AS "assignmentCount",
       (SELECT count(*)::integer FROM artworks
        WHERE user_id = ANY(pupils.ids) AND created_at > now() - interval '7 days') AS "weekPictureCount",
       (SELECT ceil(coalesce(sum(duration_ms), 0) / 60000.0)::integer FROM ${ACTIVITIES}
        WHERE user_id = ANY(pupils.ids) AND finished_at > now() - interval '7 days') AS "weekMinutes"
     FROM classes, LATERAL (
       SELECT coalesce(array_agg(id), '{}') AS ids, coalesce(array_agg(avatar ORDER BY display_name), '{}') AS avatars
       FROM users WHERE class_id = classes.id
     ) pupils
     WHERE teacher_id = $1 ORDER BY created_at`,
    [teacherId],
  );
}

async function generateUnusedCode(database) {
  const code = generateJoinCode(randomInt);
  const isTaken = await queryRow(database, 'SELECT 1 FROM classes WHERE code = $1', [code]);
  return isTaken ? generateUnusedCode(database) : code;
}

async function insertClass(client, { id, teacherId, name }) {
  const countQuery = 'SELECT count(*)::integer FROM classes WHERE teacher_id = $1';
  if ((await queryRow(client, countQuery, [teacherId])).count >= MAX_CLASSES) {
    const message = `You can have up to ${MAX_CLASSES} classes. Delete an old one first.`;
    throw new ApiError(409, 'too_many_classes', message);
  }
  const query = 'INSERT INTO classes (id, teacher_id, name, code) VALUES ($1, $2, $3, $4)';
  await client.query(query, [id, teacherId, name, await generateUnusedCode(client)]);
}

/**
 * Creates a class with its pupils and returns its id. Repeating `id` renames that class and adds
 * the pupils that it lacks, because the teacher may edit the form before retrying.
 */
export function createClass(pool, teacherId, { id = randomUUID(), name, pupilNames }) {
  return runTransaction(pool, async (client) => {
    await lockUser(client, teacherId);
    const storedClass = await findClass(client, id);
    if (!storedClass) await insertClass(client, { id, teacherId, name });
    else if (storedClass.teacherId === teacherId) await updateClass(client, id, { name });
    else throw createIdTakenError('class');

    const storedNames = (await listPupils(client, id)).map(({ displayName }) => displayName);
    const newNames = pupilNames.filter(
      (pupilName) => !findDuplicateName([...storedNames, pupilName]),
    );
    await addPupils(client, { id, teacherId }, newNames);
    return id;
  });
}

/** Writes the fields that are not undefined. "Pens down" ends by itself after PENS_DOWN_MINUTES. */
export async function updateClass(database, classId, { name, isSignInOpen, arePensDown }) {
  await database.query(
    `UPDATE classes SET name = coalesce($2, name), is_sign_in_open = coalesce($3, is_sign_in_open),
       pens_down_until = CASE $4::boolean
         WHEN true THEN now() + make_interval(mins => $5) WHEN false THEN NULL ELSE pens_down_until END
     WHERE id = $1`,
    [classId, name, isSignInOpen, arePensDown, PENS_DOWN_MINUTES],
  );
}

export async function replaceClassCode(database, classId) {
  await database.query('UPDATE classes SET code = $2 WHERE id = $1', [
    classId,
    await generateUnusedCode(database),
  ]);
}

/** Also deletes the pupils and everything they own, through ON DELETE CASCADE. */
export async function deleteClass(database, classId) {
  await database.query('DELETE FROM classes WHERE id = $1', [classId]);
}
