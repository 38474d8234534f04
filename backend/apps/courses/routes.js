import { lessonIdSchema, localDateSchema } from '@sureline/core/progress';
import { z } from 'zod';
import { sendGzippedJson } from '../../http/gzippedJson.js';
import { getUtcDate } from '../../utcDate.js';
import { assertCanOpenLesson, getPublishedEntry } from './access.js';
import { getCatalogue } from './catalogue.js';
import { selectDaily } from './daily.js';
import { findLesson } from './queries.js';

const lessonParamsSchema = z.object({ id: lessonIdSchema });

export function createRoutes(context) {
  const { pool } = context;
  return [
    {
      method: 'get',
      path: '/courses',
      access: 'anyUser',
      isCacheable: true,
      async handler({ response }) {
        const { courses, getGzippedJson } = await getCatalogue(pool);
        await sendGzippedJson(response, await getGzippedJson('courses', () => courses));
      },
    },
    {
      method: 'get',
      path: '/lessons/:id',
      access: 'anyUser',
      isCacheable: true,
      params: lessonParamsSchema,
      async handler({ user, params: { id }, response }) {
        const catalogue = await getCatalogue(pool);
        await assertCanOpenLesson(context, { catalogue, user, lessonId: id });
        const body = await catalogue.getGzippedJson(`lesson:${id}`, () => findLesson(pool, id));
        await sendGzippedJson(response, body);
      },
    },
    {
      method: 'get',
      path: '/lessons/:id/picture',
      access: 'anyUser',
      isCacheable: true,
      params: lessonParamsSchema,
      async handler({ params, response }) {
        const catalogue = await getCatalogue(pool);
        const { id } = getPublishedEntry(catalogue, params.id).lesson;
        const loadPicture = async () => (await findLesson(pool, id)).picture;
        await sendGzippedJson(
          response,
          await catalogue.getGzippedJson(`picture:${id}`, loadPicture),
        );
      },
    },
    {
      method: 'get',
      path: '/daily',
      access: 'anyUser',
      query: z.object({ date: localDateSchema.default(getUtcDate) }),
      async handler({ query }) {
        const { dailyAssignments } = await getCatalogue(pool);
        return selectDaily(dailyAssignments, query.date);
      },
    },
  ];
}
