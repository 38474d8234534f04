import {
  createClassSchema,
  pupilSignInSchema,
  rosterRequestSchema,
} from '@sureline/core/classroom';
import { createClass, getClassDetails, listClassOverviews } from './classes.js';
import { createClassRoutes } from './classRoutes.js';
import { listPupilAssignments } from './progress.js';
import { getSignInRoster, saveClassAddress, signInPupil } from './signIn.js';

export function createRoutes(context) {
  const { pool } = context;
  return [
    // A POST keeps the class code out of URLs and request logs.
    {
      method: 'post',
      path: '/auth/class',
      access: 'public',
      body: rosterRequestSchema,
      handler: ({ body, request }) => getSignInRoster(pool, body, request.ip),
    },
    {
      method: 'post',
      path: '/auth/pupil',
      access: 'public',
      body: pupilSignInSchema,
      handler: ({ body, session, request }) =>
        signInPupil(context, { ...body, ipAddress: request.ip, currentSession: session }),
    },
    {
      method: 'get',
      path: '/assignments',
      access: 'child',
      handler: ({ user }) => listPupilAssignments(pool, user),
    },
    {
      method: 'get',
      path: '/classes',
      access: 'adult',
      handler: ({ user }) => listClassOverviews(pool, user.id),
    },
    {
      method: 'post',
      path: '/classes',
      access: 'adult',
      body: createClassSchema,
      async handler({ user, body, request }) {
        const classId = await createClass(pool, user.id, body);
        await saveClassAddress(pool, classId, request.ip);
        return getClassDetails(pool, classId);
      },
    },
    ...createClassRoutes(context),
  ];
}
