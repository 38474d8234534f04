import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredRateLimits } from '../../http/rateLimits.js';
import { createAuthRoutes } from './authRoutes.js';
import { deleteExpiredCodes } from './codes.js';
import { createProfileRoutes } from './profileRoutes.js';
import { deleteExpiredTokens } from './tokens.js';
import { deleteUnreachableGuests } from './users.js';

async function deleteExpiredAccountData({ pool }) {
  await deleteExpiredTokens(pool);
  await deleteExpiredCodes(pool);
  await deleteExpiredRateLimits(pool);
  await deleteUnreachableGuests(pool);
}

export const accountsDomain = {
  createRoutes: (context) => [...createAuthRoutes(context), ...createProfileRoutes(context)],
  jobs: [
    {
      name: 'deleteExpiredAccountData',
      intervalMs: millisecondsInHour,
      run: deleteExpiredAccountData,
    },
  ],
};
