import {
  MAX_ASSIGNMENTS,
  MAX_DUE_DAYS,
  canOpenAssignment,
  findAssignmentTarget,
} from '@sureline/core/classroom';
import { addLocalDays } from '@sureline/core/streak';
import { acquireLock, queryRow, queryRows, runTransaction } from '../../database/pool.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { getUtcDate } from '../../utcDate.js';
import { getCatalogue } from '../courses/catalogue.js';

const ASSIGNMENT_COLUMNS =
  'id, kind, target_id AS "targetId", due_date AS "dueDate", assigned_at AS "assignedAt"';

/** Returns the assignments whose target is in `courses`, newest first, each with `title` and `lessonIds`. */
export async function listAssignments(pool, classId, courses) {
  const assignments = await queryRows(
    pool,
    `SELECT ${ASSIGNMENT_COLUMNS} FROM assignments WHERE class_id = $1 ORDER BY assigned_at DESC`,
    [classId],
  );
  return assignments.flatMap((assignment) => {
    const target = findAssignmentTarget(assignment, courses);
    return target
      ? { ...assignment, title: target.title, lessonIds: target.lessons.map(({ id }) => id) }
      : [];
  });
}

/** An assignment stays open to `pupil` until it is due, even if the teacher's access has ended. */
export async function listOpenAssignments(pool, { classId, entitlement }) {
  if (!classId) return [];
  const { courses } = await getCatalogue(pool);
  const earliestLocalDate = addLocalDays(getUtcDate(), -1);
  return (await listAssignments(pool, classId, courses)).filter(
    (assignment) =>
      assignment.dueDate >= earliestLocalDate ||
      canOpenAssignment(assignment, { courses, entitlement }),
  );
}

export async function listAssignedLessonIds(pool, user) {
  return (await listOpenAssignments(pool, user)).flatMap(({ lessonIds }) => lessonIds);
}

/** The limits have a day of slack, because the teacher's local date can differ from the UTC date. */
function assertValidDueDate(dueDate) {
  const today = getUtcDate();
  if (dueDate >= addLocalDays(today, -1) && dueDate <= addLocalDays(today, MAX_DUE_DAYS + 1))
    return;
  throw createFieldError(
    400,
    'invalid_input',
    'dueDate',
    `Choose a date in the next ${MAX_DUE_DAYS} days.`,
  );
}

async function assertCanAssign(pool, { entitlement }, assignment) {
  assertValidDueDate(assignment.dueDate);
  const { courses, dailyLessonIds } = await getCatalogue(pool);
  if (!findAssignmentTarget(assignment, courses)) throw createNotFoundError(assignment.kind);
  if (!canOpenAssignment(assignment, { courses, entitlement, dailyLessonIds })) {
    throw new ApiError(
      403,
      'premium_required',
      `This ${assignment.kind} is part of Sureline Premium.`,
    );
  }
}

/** Assigning the same target again renews its assignment, so a trainer then needs a new round. */
export async function saveAssignment(pool, { teacher, classId, assignment }) {
  await assertCanAssign(pool, teacher, assignment);
  return runTransaction(pool, async (client) => {
    await acquireLock(client, `class:${classId}`);
    const savedAssignment = await queryRow(
      client,
      `INSERT INTO assignments (class_id, kind, target_id, due_date) VALUES ($1, $2, $3, $4)
       ON CONFLICT (class_id, kind, target_id) DO UPDATE SET due_date = $4, assigned_at = now()
       RETURNING ${ASSIGNMENT_COLUMNS}`,
      [classId, assignment.kind, assignment.targetId, assignment.dueDate],
    );
    const { rowCount } = await client.query('SELECT 1 FROM assignments WHERE class_id = $1', [
      classId,
    ]);
    if (rowCount > MAX_ASSIGNMENTS) {
      throw new ApiError(
        409,
        'too_many_assignments',
        `A class can have up to ${MAX_ASSIGNMENTS} assignments. Remove an old one first.`,
      );
    }
    return savedAssignment;
  });
}

export async function changeDueDate(pool, { teacher, classId, assignmentId, dueDate }) {
  const assignment = await queryRow(
    pool,
    `SELECT ${ASSIGNMENT_COLUMNS} FROM assignments WHERE class_id = $1 AND id = $2`,
    [classId, assignmentId],
  );
  if (!assignment) throw createNotFoundError('assignment');
  await assertCanAssign(pool, teacher, { ...assignment, dueDate });
  await pool.query('UPDATE assignments SET due_date = $2 WHERE id = $1', [assignmentId, dueDate]);
  return { ...assignment, dueDate };
}

export async function deleteAssignment(database, classId, assignmentId) {
  await database.query('DELETE FROM assignments WHERE class_id = $1 AND id = $2', [
    classId,
    assignmentId,
  ]);
}
