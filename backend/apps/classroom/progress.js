import { buildAssignmentResult, findCommonFault } from '@sureline/core/classroom';
import { queryRows } from '../../database/pool.js';
import { getCatalogue } from '../courses/catalogue.js';
import { listAssignments, listOpenAssignments } from './assignments.js';
import { listPupils } from './pupils.js';

const COMMON_FAULT_DAYS = 14;

/** Reads the work of `pupilIds` on `assignments` in one query. Returns `getResult(pupilId, assignment)`. */
async function loadResults(database, pupilIds, assignments) {
  // A part is a lesson or a trainer assignment. Its score is null until it is completed.
  const rows = await queryRows(
    database,
    `SELECT pupil_id AS "pupilId", (
       SELECT json_agg(json_build_array(part_id, score)) FROM (
         SELECT lesson_id AS part_id, CASE status WHEN 'completed' THEN best_score END AS score
         FROM lesson_progress
         WHERE user_id = pupil_id AND lesson_id = ANY($2) AND status <> 'not_started'
         UNION ALL
         SELECT assignments.id::text, max(score) FROM assignments
         JOIN trainer_results ON trainer_id = target_id AND finished_at >= assigned_at
         WHERE user_id = pupil_id AND assignments.id = ANY($3) GROUP BY assignments.id
       ) parts
     ) AS scores FROM unnest($1::uuid[]) pupil_id`,
    [
      pupilIds,
      assignments.flatMap(({ lessonIds }) => lessonIds),
      assignments.filter(({ kind }) => kind === 'trainer').map(({ id }) => id),
    ],
  );
  const scoresByPupilId = new Map(rows.map(({ pupilId, scores }) => [pupilId, new Map(scores)]));

  return function getResult(pupilId, { id, kind, lessonIds }) {
    const partIds = kind === 'trainer' ? [id] : lessonIds;
    const scores = partIds.map((partId) => scoresByPupilId.get(pupilId)?.get(partId));
    return buildAssignmentResult({
      scores: scores.filter(Number.isInteger),
      totalCount: partIds.length,
      isStarted: scores.some((score) => score !== undefined),
    });
  };
}

async function findRecentCommonFault(database, pupilIds) {
  const rows = await queryRows(
    database,
    `SELECT json_object_agg(fault_id, total) AS faults FROM (
       SELECT user_id, key AS fault_id, sum(value::numeric) AS total
       FROM lesson_attempts, jsonb_each_text(faults)
       WHERE user_id = ANY($1) AND finished_at > now() - make_interval(days => $2) GROUP BY 1, 2
     ) totals GROUP BY user_id`,
    [pupilIds, COMMON_FAULT_DAYS],
  );
  return findCommonFault(rows.map(({ faults }) => faults));
}

/** Returns the grid: each of `rows` has a pupil and their `results` in the order of `assignments`. */
export async function getClassProgress(pool, classId) {
  const { courses } = await getCatalogue(pool);
  const assignments = await listAssignments(pool, classId, courses);
  const pupils = await listPupils(pool, classId);
  const pupilIds = pupils.map(({ id }) => id);
  const getResult = await loadResults(pool, pupilIds, assignments);
  return {
    assignments,
    rows: pupils.map(({ id, displayName, avatar }) => ({
      pupil: { id, displayName, avatar },
      results: assignments.map((assignment) => getResult(id, assignment)),
    })),
    commonFault: await findRecentCommonFault(pool, pupilIds),
  };
}

/** Returns the assignments that `pupil` can open, each with `isDone`. */
export async function listPupilAssignments(pool, pupil) {
  const assignments = await listOpenAssignments(pool, pupil);
  const getResult = await loadResults(pool, [pupil.id], assignments);
  return assignments.map((assignment) => ({
    ...assignment,
    isDone: getResult(pupil.id, assignment).status === 'completed',
  }));
}
