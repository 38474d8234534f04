import { randomUUID } from 'node:crypto';
import { mergeProgress } from '@sureline/core/progress';
import { AxiosError } from 'axios';
import { apiClient } from '../../frontend/src/api/client';
import { configureServices } from '../../frontend/src/config/services';

export const PREMIUM_ENTITLEMENT = {
  isPro: true,
  plan: 'monthly',
  expiresAt: '2999-01-01T00:00:00.000Z',
};

export function createUser(fields) {
  return {
    id: randomUUID(),
    kind: 'guest',
    displayName: 'Guest',
    email: null,
    skillLevel: 'new',
    createdAt: '2020-01-01T00:00:00.000Z',
    pressureEnabled: true,
    leftHanded: false,
    dailyDates: [],
    streakDays: 0,
    entitlement: { isPro: false, plan: 'none', expiresAt: null },
    ...fields,
  };
}

/** Returns a route handler that answers with the API's error shape. */
export function createErrorHandler(status, code, message = code) {
  return ({ config }) => {
    throw new AxiosError(message, undefined, config, null, {
      status,
      data: { error: { code, message } },
    });
  };
}

/**
 * Answers the app's requests from memory, with one fixed user and token. `courses` hold complete
 * lessons. Tests read `requests`, and add or replace `routes` (keyed like 'GET /me').
 */
export function startMemoryApi({ user = createUser(), courses = [], dailyLessonId, vendors } = {}) {
  const session = { token: 'memory-token', user };
  const progressByLessonId = {};
  const profileChanges = {};
  const requests = [];
  const routes = {
    'POST /auth/signin': () => session,
    'POST /auth/signout': () => undefined,
    'GET /auth/options': () => ({ mailEnabled: true }),
    'GET /me': () => ({ ...user, ...profileChanges }),
    'PATCH /me': ({ body }) => ({ ...user, ...Object.assign(profileChanges, body) }),
    'DELETE /me': () => undefined,
    'GET /courses': () => courses,
    'GET /daily': ({ config }) => ({
      date: config.params.date,
      lessonId: dailyLessonId,
      upcoming: [],
    }),
    'GET /progress': () => Object.values(progressByLessonId),
    'PUT /progress': ({ body }) => {
      progressByLessonId[body.lessonId] = mergeProgress(progressByLessonId[body.lessonId], body);
      return progressByLessonId[body.lessonId];
    },
    'GET /artworks': () => ({ artworks: [], nextCursor: null, totalCount: 0 }),
    'POST /artworks': ({ body }) => ({ ...JSON.parse(body.get('metadata')), userId: user.id }),
  };
  for (const lesson of courses.flatMap((course) => course.lessons)) {
    routes[`GET /lessons/${lesson.id}`] = () => lesson;
    routes[`GET /lessons/${lesson.id}/picture`] = () => lesson.picture;
  }

  configureServices({ serverUrl: 'http://memory.test', ...vendors });
  apiClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body, authorization: config.headers.Authorization });
    const handleRequest = routes[route] ?? createErrorHandler(404, 'not_found');
    return { status: 200, headers: {}, config, data: await handleRequest({ config, body }) };
  };
  return { session, routes, requests };
}
