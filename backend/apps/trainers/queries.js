import { RECENT_RESULT_COUNT } from '@sureline/core/trainers';
import { queryRows } from '../../database/pool.js';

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

/** Returns, by trainer id, the user's lifetime totals and latest results, oldest first. */
export async function getTrainerHistory(database, userId) {
  const rows = await queryRows(database, {
    name: 'getTrainerHistory',
    text: `
      SELECT trainer_id AS "trainerId", count(*)::integer AS "roundCount",
        max(points) AS "bestPoints", max(best_combo) AS "bestCombo",
        (SELECT json_agg(recent ORDER BY "finishedAt") FROM (
          SELECT id, trainer_id AS "trainerId",
            to_char(finished_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "finishedAt",
            duration_ms AS "durationMs", score, points, best_combo AS "bestCombo", difficulty, attempts
          FROM trainer_results WHERE user_id = $1 AND trainer_id = played.trainer_id
          ORDER BY finished_at DESC LIMIT $2
        ) AS recent) AS results
      FROM trainer_results AS played WHERE user_id = $1 GROUP BY trainer_id`,
    values: [userId, RECENT_RESULT_COUNT],
  });
  return Object.fromEntries(rows.map(({ trainerId, ...history }) => [trainerId, history]));
}

export async function mergeGuestTrainerResults(client, { guestId, userId }) {
  await client.query(
    `UPDATE trainer_results SET user_id = $2
     WHERE user_id = $1 AND id NOT IN (SELECT id FROM trainer_results WHERE user_id = $2)`,
    [guestId, userId],
  );
}
