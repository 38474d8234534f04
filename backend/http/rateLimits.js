import { hash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

/** Allows `limit` uses of each key per `windowSeconds`, counted across all server processes. */
export function createRateLimit(pool, { name, limit, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });
  // Keys are e-mail addresses, IP addresses and user ids, which must not outlive an account.
  const hashKey = (key) => hash('sha256', String(key), 'base64url');

  return {
    /** Counts one use, or throws a 429. Call it outside of transactions: it uses the pool. */
    consume: (key) => consumeRateLimit(limiter, hashKey(key)),
    /** Throws a 429 if `key` has no uses left, without counting one. */
    async assertAvailable(key) {
      const usage = await limiter.get(hashKey(key));
      if (usage?.remainingPoints === 0) throw createRateLimitError(usage);
    },
    refund: (key) => limiter.reward(hashKey(key)),
    reset: (key) => limiter.delete(hashKey(key)),
  };
}

/** Counts one use of `key` in a rate-limiter-flexible `limiter`, or throws a 429. */
export async function consumeRateLimit(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
  }
}

function createRateLimitError({ msBeforeNext }) {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const delay = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
  return new ApiError(429, 'rate_limited', `Too many tries. Please try again in ${delay}.`, {
    retryAfterSeconds,
  });
}

export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
