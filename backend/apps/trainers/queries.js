import { RECENT_RESULT_COUNT } from '@sureline/core/trainers';
import { queryRow } from '../../database/pool.js';
import { formatIsoTimestamp } from '../../database/sql.js';

/** Stores `result` unless the user already has its id. A future `finishedAt` is clamped to now. */
export async function insertTrainerResult(database, userId, result) {
  await database.query(
    `INSERT INTO trainer_results (user_id, id, trainer_id, finished_at, duration_ms, score, points,
       best_combo, difficulty, attempts)
     VALUES ($1, $2, $3, least($4, now()), $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING`,
    [
      userId,
      result.id,
      result.trainerId,
      result.finishedAt,
      result.durationMs,
      result.score,
      result.points,
      result.bestCombo,
      result.difficulty,
      JSON.stringify(result.attempts),
    ],
  );
}

/** Returns JSON text that maps each trainer id to its totals and latest results, oldest first. */
export async function getTrainerHistoryJson(database, userId) {
  const { json } = await queryRow(
    database,
    `SELECT coalesce(json_object_agg(trainer_id, history), '{}')::text AS json FROM (
       SELECT trainer_id, json_build_object(
         'roundCount', count(*), 'bestPoints', max(points), 'bestCombo', max(best_combo),
         'results', ARRAY(
           SELECT recent FROM (
             SELECT id, trainer_id AS "trainerId",
               ${formatIsoTimestamp('finished_at')} AS "finishedAt", duration_ms AS "durationMs",
               score, points, best_combo AS "bestCombo", difficulty, attempts
             FROM trainer_results WHERE user_id = $1 AND trainer_id = played.trainer_id
             ORDER BY finished_at DESC LIMIT ${RECENT_RESULT_COUNT}
           ) recent ORDER BY "finishedAt"
         )
       ) AS history
       FROM trainer_results played WHERE user_id = $1 GROUP BY trainer_id
     ) histories`,
    [userId],
  );
  return json;
}

export async function mergeGuestTrainerResults(client, { guestId, userId }) {
  await client.query(
    `UPDATE trainer_results SET user_id = $2
     WHERE user_id = $1 AND id NOT IN (SELECT id FROM trainer_results WHERE user_id = $2)`,
    [guestId, userId],
  );
}
