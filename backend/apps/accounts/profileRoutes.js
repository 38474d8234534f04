import { confirmEmailSchema, updateProfileSchema } from '@sureline/core/accounts';
import { localDateSchema } from '@sureline/core/progress';
import { z } from 'zod';
import { assertAccess } from '../../http/routes.js';
import { mailCode } from './codeMail.js';
import { verifyCode } from './credentials.js';
import { addStreakFields, deleteAccount, findUserProfile, updateUser } from './users.js';

export function createProfileRoutes(context) {
  const { pool } = context;
  return [
    {
      method: 'get',
      path: '/me',
      access: 'anyUser',
      query: z.object({ date: localDateSchema.optional() }),
      handler: ({ user, query }) => addStreakFields(pool, user, query.date),
    },
    {
      method: 'patch',
      path: '/me',
      access: 'anyUser',
      body: updateProfileSchema,
      async handler({ user, body }) {
        if ('displayName' in body) assertAccess(user, 'adultOrGuest');
        await updateUser(pool, user.id, body);
        return findUserProfile(pool, user.id);
      },
    },
    {
      method: 'delete',
      path: '/me',
      handler: ({ user }) => deleteAccount(context, user.id),
    },
    {
      method: 'post',
      path: '/me/confirmation-code',
      access: 'adult',
      handler: ({ user, request }) =>
        mailCode(context, { email: user.email, purpose: 'confirm', ipAddress: request.ip }),
    },
    {
      method: 'post',
      path: '/me/confirm',
      access: 'adult',
      body: confirmEmailSchema,
      async handler({ user, body, request }) {
        await verifyCode(pool, {
          email: user.email,
          code: body.code,
          purpose: 'confirm',
          ipAddress: request.ip,
        });
        await updateUser(pool, user.id, { emailConfirmed: true });
        return findUserProfile(pool, user.id);
      },
    },
  ];
}
