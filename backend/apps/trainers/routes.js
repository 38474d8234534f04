import { trainerResultSchema } from '@sureline/core/trainers';
import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { canViewUser } from '../accounts/users.js';
import { PRACTICE_WRITE_LIMIT } from '../progress/limits.js';
import { getTrainerHistoryJson, insertTrainerResult } from './queries.js';

const historyQuerySchema = z.object({ userId: z.uuid().optional() });

export function createRoutes({ pool }) {
  return [
    {
      method: 'get',
      path: '/trainers/history',
      access: 'anyUser',
      query: historyQuerySchema,
      async handler({ user, query: { userId = user.id }, response }) {
        if (!(await canViewUser(pool, user.id, userId))) throw createNotFoundError('profile');
        response.type('json').send(await getTrainerHistoryJson(pool, userId));
      },
    },
    // Premium is not checked: a round played offline may arrive after the subscription has expired.
    {
      method: 'post',
      path: '/trainers/results',
      access: 'anyUser',
      rateLimit: PRACTICE_WRITE_LIMIT,
      body: trainerResultSchema,
      handler: ({ user, body }) => insertTrainerResult(pool, user.id, body),
    },
  ];
}
