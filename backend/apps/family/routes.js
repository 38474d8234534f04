import { pipeline } from 'node:stream/promises';
import {
  MAX_FAMILY_CHILDREN,
  createChildSchema,
  setPinSchema,
  updateChildSchema,
} from '@sureline/core/family';
import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { acquireLock, transaction } from '../../database/pool.js';
import { ApiError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { createSession } from '../accounts/signIn.js';
import { deleteUser, findUserProfile, updateUser } from '../accounts/users.js';
import { createChild, getOwnedChild, listFamilyChildren } from './children.js';
import { createChildArchive } from './exportChild.js';
import { findPinVerifier, setPin } from './pins.js';
import { getChildOverview, getChildSummary } from './summary.js';

const EXPORT_LIMIT = { name: 'childExports', limit: 60, windowSeconds: secondsInHour };

async function getFamily(pool, adultId) {
  const children = await listFamilyChildren(pool, adultId);
  return {
    pinVerifier: await findPinVerifier(pool, adultId),
    overviews: await Promise.all(children.map((child) => getChildOverview(pool, child))),
  };
}

async function addFamilyChild(client, ownerId, { displayName, avatar, leftHanded }) {
  await acquireLock(client, `family:${ownerId}`);
  if (!(await findPinVerifier(client, ownerId))) {
    throw new ApiError(409, 'pin_required', 'Choose a PIN before you add a child.');
  }
  if ((await listFamilyChildren(client, ownerId)).length >= MAX_FAMILY_CHILDREN) {
    throw new ApiError(
      409,
      'family_full',
      `A family can have up to ${MAX_FAMILY_CHILDREN} children.`,
    );
  }
  const childId = await createChild(client, {
    ownerId,
    displayName,
    avatar,
    consentRole: 'parent',
  });
  await updateUser(client, childId, { leftHanded });
  return findUserProfile(client, childId);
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
      handler: ({ user, body }) =>
        transaction(pool, (client) => addFamilyChild(client, user.id, body)),
    },
  ];
}

/** Routes for one family child or pupil. Each handler also receives the caller's own `child`. */
function createChildRoutes(pool) {
  const exportLimit = createRateLimit(pool, EXPORT_LIMIT);
  const routes = [
    { method: 'get', path: '/children/:id', handler: ({ child }) => getChildSummary(pool, child) },
    {
      method: 'patch',
      path: '/children/:id',
      body: updateChildSchema,
      async handler({ child, body }) {
        await updateUser(pool, child.id, body);
        return findUserProfile(pool, child.id);
      },
    },
    { method: 'delete', path: '/children/:id', handler: ({ child }) => deleteUser(pool, child.id) },
    {
      method: 'post',
      path: '/children/:id/sessions',
      handler: ({ child, session }) =>
        createSession(pool, child.id, { parentTokenId: session.tokenId }),
    },
    {
      method: 'get',
      path: '/children/:id/export',
      async handler({ user, child, response }) {
        await exportLimit.consume(user.id);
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

export function createRoutes({ pool }) {
  return [...createFamilyRoutes(pool), ...createChildRoutes(pool)].map((route) => ({
    ...route,
    access: 'adult',
  }));
}
