import { PRACTICE_WEEK_DAYS } from '@sureline/core/family';
import { queryRow, queryRows } from '../../database/pool.js';
import { countArtworks } from '../artworks/queries.js';
import { findConsent } from './children.js';

const RECENT_ATTEMPT_COUNT = 10;

/** Covers one day more than the week, because the viewer's device groups them by its local days. */
function listRecentActivities(database, childId) {
  return queryRows(
    database,
    `SELECT kind, finished_at AS "finishedAt", duration_ms AS "durationMs" FROM (
       SELECT 'lesson' AS kind, user_id, finished_at, duration_ms FROM lesson_attempts
       UNION ALL SELECT 'game', user_id, finished_at, duration_ms FROM trainer_results
     ) activities
     WHERE user_id = $1 AND finished_at > now() - make_interval(days => $2) ORDER BY finished_at`,
    [childId, PRACTICE_WEEK_DAYS + 1],
  );
}

function listRecentAttempts(database, childId) {
  return queryRows(
    database,
    `SELECT step_scores AS "stepScores", faults FROM lesson_attempts
     WHERE user_id = $1 ORDER BY finished_at DESC LIMIT $2`,
    [childId, RECENT_ATTEMPT_COUNT],
  );
}

/** Returns `{child, activities, starCount, pictureCount}` for the family dashboard. */
export async function getChildOverview(database, child) {
  const { starCount } = await queryRow(
    database,
    'SELECT coalesce(sum(stars), 0)::integer AS "starCount" FROM lesson_progress WHERE user_id = $1',
    [child.id],
  );
  return {
    child,
    activities: await listRecentActivities(database, child.id),
    starCount,
    pictureCount: await countArtworks(database, child.id),
  };
}

/** Returns the overview of `child` with what its own page adds. */
export async function getChildSummary(database, child) {
  return {
    ...(await getChildOverview(database, child)),
    consent: await findConsent(database, child.id),
    recentAttempts: await listRecentAttempts(database, child.id),
  };
}
