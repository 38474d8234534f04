import { localDateSchema } from '@sureline/core/progress';
import { getRaceSteps, seatRequestSchema } from '@sureline/core/rooms';
import { z } from 'zod';
import { sendGzippedJson } from '../../http/gzippedJson.js';
import { getUtcDate } from '../../utcDate.js';
import { getCatalogue } from '../courses/catalogue.js';
import { inviteChild } from './invitations.js';
import { MAX_LISTED_ROOMS } from './limits.js';
import { deleteBlock, listBlocks } from './moderation.js';
import { listPublicRooms } from './publicRooms.js';
import { listUserRooms } from './queries.js';
import { selectOfferedLessons } from './raceLessons.js';
import { buildRoomSummary } from './records.js';
import { getUsedSessionCount } from './usage.js';

const invitationSchema = seatRequestSchema
  .pick({ utcOffsetMinutes: true })
  .extend({ childId: z.uuid(), type: z.enum(['canvas', 'race']) });

async function listRaceLessons(pool, catalogue) {
  const offered = await selectOfferedLessons(pool, [...catalogue.entriesByLessonId.values()]);
  return offered.map(({ lesson, course }) => ({
    id: lesson.id,
    title: lesson.title,
    category: course.category,
    stepCount: getRaceSteps(lesson).length,
    picture: lesson.picture,
  }));
}

export function createRoutes(context) {
  const { pool } = context;
  return [
    {
      method: 'get',
      path: '/rooms',
      access: 'anyUser',
      query: z.object({ date: localDateSchema.default(getUtcDate) }),
      handler: async ({ user, query }) => ({
        rooms: (await listUserRooms(pool, user.id, MAX_LISTED_ROOMS)).map(buildRoomSummary),
        usedSessionCount: await getUsedSessionCount(pool, user.id, query.date),
      }),
    },
    {
      method: 'get',
      path: '/rooms/public',
      access: 'adult',
      handler: async ({ user }) => ({
        rooms: (await listPublicRooms(pool, user)).map(buildRoomSummary),
        blocks: await listBlocks(pool, user.id),
      }),
    },
    {
      method: 'delete',
      path: '/rooms/blocks/:userId',
      access: 'adult',
      params: z.object({ userId: z.uuid() }),
      handler: ({ user, params }) => deleteBlock(pool, user.id, params.userId),
    },
    {
      method: 'get',
      path: '/rooms/race-lessons',
      isCacheable: true,
      async handler({ response }) {
        const catalogue = await getCatalogue(pool);
        const body = await catalogue.getGzippedJson('raceLessons', () =>
          listRaceLessons(pool, catalogue),
        );
        await sendGzippedJson(response, body);
      },
    },
    {
      method: 'post',
      path: '/rooms/invitations',
      access: 'adult',
      body: invitationSchema,
      handler: ({ user, body }) => inviteChild(context, { ...body, owner: user }),
    },
  ];
}
