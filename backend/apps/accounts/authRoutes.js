import {
  codeSignInSchema,
  guestSignInSchema,
  passwordSignInSchema,
  registerSchema,
  requestCodeSchema,
  resetPasswordSchema,
} from '@sureline/core/accounts';
import { z } from 'zod';
import { parseInput } from '../../http/validation.js';
import { mailCode } from './codeMail.js';
import { LIMITS } from './limits.js';
import { registerAccount } from './register.js';
import { resetPassword, signInAsGuest, signInWithCode, signInWithPassword } from './signIn.js';
import { revokeToken } from './tokens.js';

function getCaller(request) {
  return { session: request.session, ipAddress: request.ip };
}

export function createAuthRoutes(context) {
  const { pool, mailer } = context;
  return [
    {
      method: 'get',
      path: '/auth/options',
      access: 'public',
      handler: () => ({ mailEnabled: mailer !== null }),
    },
    {
      method: 'post',
      path: '/auth/signin',
      access: 'public',
      rateLimit: LIMITS.signInsPerIp,
      // The handler selects one schema, because a union's error would not name the invalid field.
      body: z.looseObject({}),
      handler({ body, request }) {
        const caller = getCaller(request);
        if (body.guest) return signInAsGuest(context, parseInput(guestSignInSchema, body));
        if ('code' in body && !body.password)
          return signInWithCode(context, parseInput(codeSignInSchema, body), caller);
        return signInWithPassword(context, parseInput(passwordSignInSchema, body), caller);
      },
    },
    {
      method: 'post',
      path: '/auth/register',
      access: 'public',
      rateLimit: LIMITS.signInsPerIp,
      body: registerSchema,
      handler: ({ body, request }) => registerAccount(context, body, getCaller(request)),
    },
    {
      method: 'post',
      path: '/auth/codes',
      access: 'public',
      body: requestCodeSchema,
      handler: ({ body, request }) => mailCode(context, { ...body, ipAddress: request.ip }),
    },
    {
      method: 'post',
      path: '/auth/reset',
      access: 'public',
      rateLimit: LIMITS.signInsPerIp,
      body: resetPasswordSchema,
      handler: ({ body, request }) => resetPassword(context, body, getCaller(request)),
    },
    {
      method: 'post',
      path: '/auth/signout',
      access: 'anyUser',
      handler: ({ session }) => revokeToken(pool, session.tokenId),
    },
  ];
}
