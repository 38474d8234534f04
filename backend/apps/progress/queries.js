import { millisecondsInDay } from 'date-fns/constants';
import { queryRow } from '../../database/pool.js';
import { formatIsoTimestamp } from '../../database/sql.js';

/** A subquery of every finished lesson and trainer round. */
export const ACTIVITIES = `(
  SELECT 'lesson' AS kind, user_id, finished_at, duration_ms FROM lesson_attempts
  UNION ALL SELECT 'game', user_id, finished_at, duration_ms FROM trainer_results
) activities`;

const PROGRESS_COLUMNS = `
  lesson_id AS "lessonId", status, best_score AS "bestScore", stars, step_index AS "stepIndex",
  ${formatIsoTimestamp('updated_at')} AS "updatedAt"`;

const INSERT_PROGRESS = `
  INSERT INTO lesson_progress AS stored
    (user_id, lesson_id, status, best_score, stars, step_index, updated_at)`;

/** The atomic equivalent of core's mergeProgress. */
const MERGE_ON_CONFLICT = `
  ON CONFLICT (user_id, lesson_id) DO UPDATE SET
    status = greatest(stored.status, excluded.status),
    best_score = greatest(stored.best_score, excluded.best_score),
    stars = greatest(stored.stars, excluded.stars),
    step_index = greatest(stored.step_index, excluded.step_index),
    updated_at = greatest(stored.updated_at, excluded.updated_at)`;

/** Returns the user's LessonProgress array as JSON text, which the server need not parse. */
export async function getProgressJson(database, userId) {
  const { json } = await queryRow(
    database,
    `SELECT array_to_json(ARRAY(
             SELECT progress
             FROM (SELECT ${PROGRESS_COLUMNS} FROM lesson_progress WHERE user_id = $1) progress
           ))::text AS json`,
    [userId],
  );
  return json;
}

/** Merges `progress` into the stored row. A future `updatedAt` is clamped to the server's time. */
export function upsertProgress(database, userId, progress) {
  const { lessonId, status, bestScore, stars, stepIndex, updatedAt } = progress;
  return queryRow(
    database,
    `${INSERT_PROGRESS} VALUES ($1, $2, $3, $4, $5, $6, least($7, now()))
     ${MERGE_ON_CONFLICT} RETURNING ${PROGRESS_COLUMNS}`,
    [userId, lessonId, status, bestScore, stars, stepIndex, updatedAt],
  );
}

export async function insertAttempt(database, userId, lessonId, attempt) {
  await database.query(
    `INSERT INTO lesson_attempts
       (user_id, id, lesson_id, score, step_scores, faults, duration_ms, finished_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, least($8, now())) ON CONFLICT DO NOTHING`,
    [
      userId,
      attempt.id,
      lessonId,
      attempt.score,
      JSON.stringify(attempt.stepScores),
      JSON.stringify(attempt.faults),
      Math.min(attempt.durationMs, millisecondsInDay),
      attempt.finishedAt,
    ],
  );
}

export async function insertDailyCompletion(database, userId, date) {
  await database.query(
    'INSERT INTO daily_completions (user_id, date) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, date],
  );
}

/** Returns the local dates whose daily lesson the user completed, in ascending order. */
export async function listDailyDates(database, userId) {
  const { dates } = await queryRow(
    database,
    'SELECT json_agg(date ORDER BY date) AS dates FROM daily_completions WHERE user_id = $1',
    [userId],
  );
  return dates ?? [];
}

export async function mergeGuestProgress(client, { guestId, userId }) {
  await client.query(
    `${INSERT_PROGRESS}
     SELECT $2, lesson_id, status, best_score, stars, step_index, updated_at
     FROM lesson_progress WHERE user_id = $1 ${MERGE_ON_CONFLICT}`,
    [guestId, userId],
  );
  await client.query(
    `UPDATE lesson_attempts SET user_id = $2
     WHERE user_id = $1 AND id NOT IN (SELECT id FROM lesson_attempts WHERE user_id = $2)`,
    [guestId, userId],
  );
  await client.query(
    `INSERT INTO daily_completions (user_id, date)
     SELECT $2, date FROM daily_completions WHERE user_id = $1 ON CONFLICT DO NOTHING`,
    [guestId, userId],
  );
}
