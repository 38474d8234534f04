import { progressSchema } from '@sureline/core/progress';
import { addLocalDays } from '@sureline/core/streak';
import { runTransaction } from '../../database/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import { getUtcDate } from '../../utcDate.js';
import { lockUser } from '../accounts/users.js';
import { hasLesson } from '../courses/queries.js';
import { PRACTICE_WRITE_LIMIT } from './limits.js';
import {
  getProgressJson,
  insertAttempt,
  insertDailyCompletion,
  upsertProgress,
} from './queries.js';

/** Accepts work on any lesson ever imported, including one since locked or removed. */
async function saveProgress(client, userId, { attempt, dailyDate, ...progress }) {
  if (!(await hasLesson(client, progress.lessonId))) throw createNotFoundError('lesson');
  await lockUser(client, userId);
  if (attempt) await insertAttempt(client, userId, progress.lessonId, attempt);

  const latestLocalDate = addLocalDays(getUtcDate(), 1);
  if (progress.status === 'completed' && dailyDate && dailyDate <= latestLocalDate) {
    await insertDailyCompletion(client, userId, dailyDate);
  }
  return upsertProgress(client, userId, progress);
}

export function createRoutes({ pool }) {
  return [
    {
      method: 'get',
      path: '/progress',
      access: 'anyUser',
      async handler({ user, response }) {
        response.type('json').send(await getProgressJson(pool, user.id));
      },
    },
    {
      method: 'put',
      path: '/progress',
      access: 'anyUser',
      rateLimit: PRACTICE_WRITE_LIMIT,
      body: progressSchema,
      handler: ({ user, body }) =>
        runTransaction(pool, (client) => saveProgress(client, user.id, body)),
    },
  ];
}
