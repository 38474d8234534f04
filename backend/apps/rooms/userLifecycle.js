// Locking a room advances its version, so its members learn of these changes from `room:sync`.
import { removeStrokes } from './logQueries.js';
import { lockUserRooms } from './queries.js';

export async function mergeGuest(client, { guestId, userId }) {
  await lockUserRooms(client, guestId);
  const values = [guestId, userId];
  await client.query(
    `INSERT INTO multiplayer_usage AS usage (user_id, date, count)
     SELECT $2, date, count FROM multiplayer_usage WHERE user_id = $1
     ON CONFLICT (user_id, date) DO UPDATE SET count = usage.count + excluded.count`,
    values,
  );
  await client.query(
    `UPDATE room_members SET user_id = $2, socket_id = NULL
     WHERE user_id = $1 AND room_id NOT IN (SELECT room_id FROM room_members WHERE user_id = $2)`,
    values,
  );
  await client.query('UPDATE room_log SET author_id = $2 WHERE author_id = $1', values);
  await client.query('UPDATE rooms SET winner_id = $2 WHERE winner_id = $1', values);
}

export async function prepareUserDeletion(client, userId) {
  for (const room of await lockUserRooms(client, userId)) {
    await removeStrokes(client, { roomId: room.id, authorId: userId });
  }
}
