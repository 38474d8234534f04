import { randomInt } from 'node:crypto';
import { MAX_CLASSES, PENS_DOWN_MINUTES } from '@sureline/core/classroom';
import { generateJoinCode } from '@sureline/core/rooms';
import { acquireLock, queryRow, queryRows, transaction } from '../../database/pool.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { listClassRooms } from '../rooms/invitations.js';
import { addPupils, listPupils } from './pupils.js';

export const CLASS_COLUMNS = `
  id, teacher_id AS "teacherId", name, code, is_sign_in_open AS "isSignInOpen",
  greatest(0, extract(epoch FROM pens_down_until - now()) * 1000)::integer AS "pensDownMs"`;

export function findClass(database, classId) {
  return queryRow(database, `SELECT ${CLASS_COLUMNS} FROM classes WHERE id = $1`, [classId]);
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
    ...(await findClass(database, classId)),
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
       (SELECT ceil(coalesce(sum(duration_ms), 0) / 60000.0)::integer FROM (
          SELECT user_id, duration_ms, finished_at FROM lesson_attempts
          UNION ALL SELECT user_id, duration_ms, finished_at FROM trainer_results
        ) practice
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

/** Creates a class with its pupils and returns its id. */
export function createClass(pool, teacherId, { name, pupilNames }) {
  return transaction(pool, async (client) => {
    await acquireLock(client, `classes:${teacherId}`);
    const classes = await queryRows(client, 'SELECT id FROM classes WHERE teacher_id = $1', [
      teacherId,
    ]);
    if (classes.length >= MAX_CLASSES) {
      throw new ApiError(
        409,
        'too_many_classes',
        `You can have up to ${MAX_CLASSES} classes. Delete an old one first.`,
      );
    }
    const schoolClass = await queryRow(
      client,
      `INSERT INTO classes (teacher_id, name, code) VALUES ($1, $2, $3) RETURNING ${CLASS_COLUMNS}`,
      [teacherId, name, await generateUnusedCode(client)],
    );
    await addPupils(client, schoolClass, pupilNames);
    return schoolClass.id;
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
