import { canStartSession } from '@sureline/core/access';
import { addMinutes } from 'date-fns/addMinutes';
import { queryRow } from '../../database/pool.js';
import { getUtcDate } from '../../utcDate.js';
import { findUser } from '../accounts/users.js';
import { createRoomError } from './errors.js';

/** Counts one session in the user's local day. Over the limit it throws, to roll `client` back. */
export async function consumeSession(client, userId, utcOffsetMinutes) {
  const localDate = getUtcDate(addMinutes(new Date(), utcOffsetMinutes));
  // The upsert locks the row, so simultaneous requests are counted one after the other.
  const { count } = await queryRow(
    client,
    `INSERT INTO multiplayer_usage AS usage (user_id, date, count) VALUES ($1, $2, 1)
     ON CONFLICT (user_id, date) DO UPDATE SET count = usage.count + 1 RETURNING count`,
    [userId, localDate],
  );
  // A socket's copy of the user dates from its handshake.
  const { entitlement } = await findUser(client, userId);
  if (!canStartSession({ entitlement, usedSessionCount: count - 1 }))
    throw createRoomError('session_limit');
}

export async function getUsedSessionCount(database, userId, localDate) {
  const query = 'SELECT count FROM multiplayer_usage WHERE user_id = $1 AND date = $2';
  return (await queryRow(database, query, [userId, localDate]))?.count ?? 0;
}
