import { PRACTICE_WEEK_DAYS } from '@sureline/core/family';
import { queryRows } from '../../database/pool.js';
import { formatIsoTimestamp } from '../../database/sql.js';
import { ACTIVITIES } from '../progress/queries.js';
import { findConsent } from './children.js';

const RECENT_ATTEMPT_COUNT = 10;

/** One day more than the week, because the viewer's device groups activities by its local days. */
const ACTIVITY_DAY_COUNT = PRACTICE_WEEK_DAYS + 1;

function listRecentAttempts(database, childId) {
  return queryRows(
    database,
    `SELECT step_scores AS "stepScores", faults FROM lesson_attempts
     WHERE user_id = $1 ORDER BY finished_at DESC LIMIT $2`,
    [childId, RECENT_ATTEMPT_COUNT],
  );
}

/** Returns `{child, activities, starCount, pictureCount}` for each of `children`. */
export async function listChildOverviews(database, children) {
  const rows = await queryRows(
    database,
    `SELECT
       (SELECT coalesce(json_agg(recent), '[]') FROM (
          SELECT kind, ${formatIsoTimestamp('finished_at')} AS "finishedAt",
            duration_ms AS "durationMs"
          FROM ${ACTIVITIES}
          WHERE user_id = child_id AND finished_at > now() - interval '${ACTIVITY_DAY_COUNT} days'
          ORDER BY finished_at
        ) recent) AS activities,
       (SELECT coalesce(sum(stars), 0)::integer FROM lesson_progress
        WHERE user_id = child_id) AS "starCount",
       (SELECT count(*)::integer FROM artworks WHERE user_id = child_id) AS "pictureCount"
     FROM unnest($1::uuid[]) WITH ORDINALITY children (child_id, index) ORDER BY index`,
    [children.map(({ id }) => id)],
  );
  return children.map((child, index) => ({ child, ...rows[index] }));
}

/** Returns the overview of `child` with what its own page adds. */
export async function getChildSummary(database, child) {
  const [overview] = await listChildOverviews(database, [child]);
  return {
    ...overview,
    consent: await findConsent(database, child.id),
    recentAttempts: await listRecentAttempts(database, child.id),
  };
}
