import { pipeline } from 'node:stream/promises';
import { createChildSchema, setPinSchema, updateChildSchema } from '@sureline/core/family';
import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { createSession } from '../accounts/signIn.js';
import { deleteAccount } from '../accounts/users.js';
import { emitClassChanged } from '../classroom/channels.js';
import { addFamilyChild, getOwnedChild, listFamilyChildren, updateChild } from './children.js';
import { createChildArchive } from './exportChild.js';
import { findPinVerifier, setPin } from './pins.js';
import { getChildSummary, listChildOverviews } from './summary.js';

const EXPORT_LIMIT = { name: 'childExports', limit: 60, windowSeconds: secondsInHour };

async function getFamily(pool, adultId) {
  const children = await listFamilyChildren(pool, adultId);
  return {
    pinVerifier: await findPinVerifier(pool, adultId),
    overviews: await listChildOverviews(pool, children),
  };
}

function createFamilyRoutes(pool) {
  return [
    { method: 'get', path: '/family', handler: ({ user }) => getFamily(pool, user.id) },
    {
      method: 'put',
      path: '/family/pin',
      body: setPinSchema,
      handler: ({ user, body, request }) => setPin(pool, user, { ...body, ipAddress: request.ip }),
    },
    {
      method: 'post',
      path: '/children',
      body: createChildSchema,
      handler: ({ user, body }) => addFamilyChild(pool, user.id, body),
    },
  ];
}

/** Routes for one family child or pupil. Each handler also receives the caller's own `child`. */
function createChildRoutes(context) {
  const { pool, io } = context;
  const routes = [
    { method: 'get', path: '/children/:id', handler: ({ child }) => getChildSummary(pool, child) },
    {
      method: 'patch',
      path: '/children/:id',
      body: updateChildSchema,
      async handler({ child, body }) {
        const updatedChild = await updateChild(pool, child, body);
        if (child.classId) emitClassChanged(io, child.classId);
        return updatedChild;
      },
    },
    {
      method: 'delete',
      path: '/children/:id',
      async handler({ child }) {
        await deleteAccount(context, child.id);
        if (child.classId) emitClassChanged(io, child.classId);
      },
    },
    {
      method: 'post',
      path: '/children/:id/sessions',
      handler: ({ child, session }) =>
        createSession(pool, child.id, { parentTokenId: session.tokenId }),
    },
    {
      method: 'get',
      path: '/children/:id/export',
      rateLimit: EXPORT_LIMIT,
      async handler({ child, response }) {
        await pipeline(createChildArchive(pool, child), response.attachment('sureline-export.zip'));
      },
    },
  ];
  return routes.map((route) => ({
    ...route,
    params: z.object({ id: z.uuid() }),
    async handler(input) {
      const child = await getOwnedChild(pool, input.user.id, input.params.id);
      return route.handler({ ...input, child });
    },
  }));
}

export function createRoutes(context) {
  return [...createFamilyRoutes(context.pool), ...createChildRoutes(context)].map((route) => ({
    ...route,
    access: 'adult',
  }));
}
