import { ApiError } from '../../http/errors.js';

function createRoutes({ pool, logger }) {
  return [
    {
      method: 'get',
      path: '/health',
      access: 'public',
      async handler() {
        try {
          await pool.query('SELECT 1');
        } catch (error) {
          logger.warn({ err: error }, 'Health check failed');
          throw new ApiError(503, 'database_unavailable', 'The database is unreachable.');
        }
        return { status: 'ok' };
      },
    },
  ];
}

export const healthDomain = { createRoutes };
