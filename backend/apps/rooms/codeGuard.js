import proxyAddress from 'proxy-addr';
import { ApiError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { createRoomError } from './errors.js';
import { LIMITS } from './limits.js';

/**
 * Runs `attemptJoin`, and limits how often it may fail with room_not_found per user and address.
 * Over the limit a right code is refused like a wrong one, so that guessing reveals nothing.
 */
export async function limitWrongCodes({ pool, settings }, socket, room, attemptJoin) {
  const ipAddress = proxyAddress(socket.request, (_address, hop) => hop < settings.trustProxyHops);
  const counters = [
    { rateLimit: createRateLimit(pool, LIMITS.wrongCodes), key: socket.data.user.id },
    { rateLimit: createRateLimit(pool, LIMITS.wrongCodesPerIp), key: ipAddress },
  ];

  async function attemptCountedJoin() {
    try {
      if (!room) throw createRoomError('room_not_found');
      for (const { rateLimit, key } of counters) await rateLimit.assertAvailable(key);
      return await attemptJoin();
    } catch (error) {
      if (error.code === 'room_not_found') {
        for (const { rateLimit, key } of counters) await rateLimit.consume(key);
      }
      throw error;
    }
  }

  // Clients retry a rate_limited event at once, which suits only the short per-event windows.
  return attemptCountedJoin().catch((error) => {
    throw error.code === 'rate_limited'
      ? new ApiError(429, 'too_many_codes', error.message)
      : error;
  });
}
