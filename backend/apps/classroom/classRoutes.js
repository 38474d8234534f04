import {
  addPupilsSchema,
  assignmentSchema,
  dueDateSchema,
  groupsSchema,
  updateClassSchema,
} from '@sureline/core/classroom';
import { z } from 'zod';
import { runTransaction } from '../../database/pool.js';
import { pageQuerySchema } from '../artworks/schemas.js';
import { endClassRooms } from '../rooms/invitations.js';
import { getArtWallPage } from './artWall.js';
import { changeDueDate, deleteAssignment, saveAssignment } from './assignments.js';
import { emitClassChanged, getPupilChannel } from './channels.js';
import {
  deleteClass,
  getClass,
  getClassDetails,
  getOwnedClass,
  replaceClassCode,
  updateClass,
} from './classes.js';
import { startGroups } from './groups.js';
import { getClassProgress } from './progress.js';
import { addPupils, resetPicturePassword, unlockPupil } from './pupils.js';
import { saveClassAddress } from './signIn.js';

const paramsSchema = z.object({
  id: z.uuid(),
  pupilId: z.uuid().optional(),
  assignmentId: z.uuid().optional(),
});

function createReadRoutes({ pool }) {
  return [
    {
      method: 'get',
      path: '/classes/:id',
      async handler({ classId, request }) {
        await saveClassAddress(pool, classId, request.ip);
        return getClassDetails(pool, classId);
      },
    },
    {
      method: 'get',
      path: '/classes/:id/progress',
      handler: ({ classId }) => getClassProgress(pool, classId),
    },
    {
      method: 'get',
      path: '/classes/:id/artworks',
      query: pageQuerySchema.omit({ userId: true }),
      handler: ({ classId, query }) => getArtWallPage(pool, classId, query),
    },
  ];
}

/** Each of these routes answers the changed class, and notifies the teacher's other devices. */
function createUpdateRoutes(context) {
  const { pool, io } = context;
  const routes = [
    {
      method: 'patch',
      path: '/classes/:id',
      body: updateClassSchema,
      async handler({ classId, body }) {
        await updateClass(pool, classId, body);
        const { pensDownMs } = await getClass(pool, classId);
        io.to(getPupilChannel(classId)).emit('class:pensDown', { pensDownMs });
      },
    },
    {
      method: 'post',
      path: '/classes/:id/code',
      handler: ({ classId }) => replaceClassCode(pool, classId),
    },
    {
      method: 'post',
      path: '/classes/:id/pupils',
      body: addPupilsSchema,
      handler: ({ teacher, classId, body }) =>
        runTransaction(pool, (client) =>
          addPupils(client, { id: classId, teacherId: teacher.id }, body.pupilNames),
        ),
    },
    {
      method: 'post',
      path: '/classes/:id/pupils/:pupilId/password',
      handler: ({ classId, params }) => resetPicturePassword(pool, classId, params.pupilId),
    },
    {
      method: 'delete',
      path: '/classes/:id/pupils/:pupilId/lockout',
      handler: ({ classId, params }) => unlockPupil(pool, classId, params.pupilId),
    },
    {
      method: 'post',
      path: '/classes/:id/groups',
      body: groupsSchema,
      handler: ({ teacher, classId, body }) =>
        startGroups(context, { teacher, classId, prompt: body.prompt }),
    },
    {
      method: 'delete',
      path: '/classes/:id/groups',
      handler: ({ classId }) => endClassRooms(context, classId),
    },
  ];
  return routes.map((route) => ({
    ...route,
    async handler(input) {
      await route.handler(input);
      emitClassChanged(io, input.classId);
      return getClassDetails(pool, input.classId);
    },
  }));
}

/** Each of these routes tells the connected pupils to fetch their assignments again. */
function createAssignmentRoutes({ pool, io }) {
  const routes = [
    {
      method: 'post',
      path: '/classes/:id/assignments',
      body: assignmentSchema,
      handler: ({ teacher, classId, body }) =>
        saveAssignment(pool, { teacher, classId, assignment: body }),
    },
    {
      method: 'patch',
      path: '/classes/:id/assignments/:assignmentId',
      body: dueDateSchema,
      handler: ({ teacher, classId, params: { assignmentId }, body: { dueDate } }) =>
        changeDueDate(pool, { teacher, classId, assignmentId, dueDate }),
    },
    {
      method: 'delete',
      path: '/classes/:id/assignments/:assignmentId',
      handler: ({ classId, params }) => deleteAssignment(pool, classId, params.assignmentId),
    },
  ];
  return routes.map((route) => ({
    ...route,
    async handler(input) {
      const result = await route.handler(input);
      io.to(getPupilChannel(input.classId)).emit('class:assignments');
      return result;
    },
  }));
}

/** Routes for one class. Each handler also receives the `teacher` and their own class's `classId`. */
export function createClassRoutes(context) {
  const { pool } = context;
  const routes = [
    ...createReadRoutes(context),
    ...createUpdateRoutes(context),
    ...createAssignmentRoutes(context),
    {
      method: 'delete',
      path: '/classes/:id',
      handler: ({ classId }) => deleteClass(pool, classId),
    },
  ];
  return routes.map((route) => ({
    ...route,
    access: 'adult',
    params: paramsSchema,
    async handler(input) {
      const { id: classId } = await getOwnedClass(pool, input.user.id, input.params.id);
      return route.handler({ ...input, teacher: input.user, classId });
    },
  }));
}
