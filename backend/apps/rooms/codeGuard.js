import proxyAddress from 'proxy-addr';
import { ApiError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { LIMITS } from './limits.js';

/** Runs `attemptJoin`, and limits how often it may fail with room_not_found per user and address. */
export async function limitWrongCodes({ pool, settings }, socket, attemptJoin) {
  const ipAddress = proxyAddress(socket.request, (_address, hop) => hop < settings.trustProxyHops);
  const counters = [
    { rateLimit: createRateLimit(pool, LIMITS.wrongCodes), key: socket.data.user.id },
    { rateLimit: createRateLimit(pool, LIMITS.wrongCodesPerIp), key: ipAddress },
  ];
  const refundAttempt = () =>
    Promise.all(counters.map(({ rateLimit, key }) => rateLimit.refund(key)));

  // Counting before the attempt keeps simultaneous guesses within the limit.
  try {
    for (const { rateLimit, key } of counters) await rateLimit.consume(key);
  } catch (error) {
    throw error.code === 'rate_limited'
      ? new ApiError(429, 'too_many_codes', error.message)
      : error;
  }

  const result = await attemptJoin().catch(async (error) => {
    if (error.code !== 'room_not_found') await refundAttempt();
    throw error;
  });
  await refundAttempt();
  return result;
}
