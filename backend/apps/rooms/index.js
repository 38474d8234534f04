import { millisecondsInHour } from 'date-fns/constants';
import { addCommands } from './commands.js';
import {
  EXPIRY_INTERVAL_MS,
  REPORT_RETENTION_DAYS,
  SYNC_INTERVAL_MS,
  USAGE_RETENTION_DAYS,
} from './limits.js';
import { expireRooms, syncSockets } from './presence.js';
import { createRoutes } from './routes.js';
import { attachSockets } from './sockets.js';

async function deleteOldRoomRecords({ pool }) {
  await pool.query('DELETE FROM multiplayer_usage WHERE date < current_date - $1::int', [
    USAGE_RETENTION_DAYS,
  ]);
  await pool.query(
    'DELETE FROM room_reports WHERE created_at < now() - make_interval(days => $1)',
    [REPORT_RETENTION_DAYS],
  );
}

async function mergeGuest(client, { guestId, userId }) {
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

export const roomsDomain = {
  createRoutes,
  attachSockets,
  addCommands,
  mergeGuest,
  jobs: [
    { name: 'syncSockets', intervalMs: SYNC_INTERVAL_MS, run: syncSockets },
    { name: 'expireRooms', intervalMs: EXPIRY_INTERVAL_MS, run: expireRooms },
    { name: 'deleteOldRoomRecords', intervalMs: millisecondsInHour, run: deleteOldRoomRecords },
  ],
};
