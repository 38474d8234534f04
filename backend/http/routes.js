import zlib from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { findSession, parseBearerToken } from '../apps/accounts/tokens.js';
import { ApiError, createUnauthorizedError } from './errors.js';
import { createRateLimit } from './rateLimits.js';
import { parseInput } from './validation.js';

export const MAX_JSON_BODY_BYTES = 100 * 1024;
export const DEFAULT_ACCESS = 'adultOrGuest';

const FAST_COMPRESSION = {
  level: zlib.constants.Z_BEST_SPEED,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } },
  threshold: '8kb',
};

const USER_KINDS_BY_ACCESS = {
  anyUser: ['guest', 'adult', 'child'],
  adultOrGuest: ['guest', 'adult'],
  adult: ['adult'],
  child: ['child'],
};

/** Throws a 401 or 403 unless `user` meets the access level `access`. */
export function assertAccess(user, access = DEFAULT_ACCESS) {
  if (access === 'public') return;
  if (!user) throw createUnauthorizedError();
  if (USER_KINDS_BY_ACCESS[access].includes(user.kind)) return;
  if (user.kind === 'child') throw new ApiError(403, 'adults_only', 'Ask a grown-up to do this.');
  if (access === 'child')
    throw new ApiError(403, 'children_only', 'This is for a child’s profile.');
  throw new ApiError(403, 'account_required', 'Create an account to do this.');
}

/**
 * @typedef {object} Route
 * @property {'get'|'post'|'put'|'patch'|'delete'} method
 * @property {string} path
 * @property {'public'|'anyUser'|'adultOrGuest'|'adult'|'child'} [access] Default DEFAULT_ACCESS.
 * @property {import('zod').ZodType} [params]
 * @property {import('zod').ZodType} [query]
 * @property {import('zod').ZodType} [body]
 * @property {boolean} [isCacheable] The response holds no user data, so a client may store it.
 * @property {object} [rateLimit] Options of createRateLimit. Requests are counted for each user,
 *   or for each IP address on a public route.
 * @property {Function[]} [middleware] Runs after the rate limit and before validation.
 * @property {Function} handler Receives `{user, session, params, query, body, request, response}`.
 *   Its result is sent as JSON, or as a 204 if undefined, unless it has sent a response itself.
 */

/** @param {Route[]} routes */
export function createApiRouter(routes, pool) {
  const router = express.Router();
  const compressResponse = compression(FAST_COMPRESSION);
  for (const route of routes) {
    router[route.method](
      route.path,
      compressResponse,
      createAccessCheck(route, pool),
      route.rateLimit ? createRateLimitCheck(route, pool) : [],
      route.middleware ?? [],
      route.body ? createBodyParsers() : [],
      createRequestHandler(route),
    );
  }
  return router;
}

function createAccessCheck(route, pool) {
  return async (request, response, next) => {
    // A user's data must not stay in the HTTP cache of a shared device.
    response.set('Cache-Control', route.isCacheable ? 'private, no-cache' : 'no-store');
    request.session = await findSession(pool, parseBearerToken(request.headers.authorization));
    assertAccess(request.session?.user, route.access);
    next();
  };
}

function createRateLimitCheck(route, pool) {
  const rateLimit = createRateLimit(pool, route.rateLimit);
  return async (request, _response, next) => {
    await rateLimit.consume(route.access === 'public' ? request.ip : request.session.user.id);
    next();
  };
}

function createBodyParsers() {
  function rejectUnparsedBody(request, _response, next) {
    if (request.body === undefined && Number(request.get('Content-Length')) > 0) {
      throw new ApiError(415, 'unsupported_type', 'This route does not accept that Content-Type.');
    }
    next();
  }
  return [express.json({ limit: MAX_JSON_BODY_BYTES }), rejectUnparsedBody];
}

function createRequestHandler(route) {
  return async (request, response) => {
    const { session } = request;
    // A part of the request reaches the handler only through the route's schema for it.
    const parsePart = (part) => route[part] && parseInput(route[part], request[part] ?? {});
    const result = await route.handler({
      user: session?.user,
      session,
      params: parsePart('params'),
      query: parsePart('query'),
      body: parsePart('body'),
      request,
      response,
    });
    if (response.headersSent) return;
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
}
