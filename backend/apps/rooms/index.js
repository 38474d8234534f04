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
import { mergeGuest, prepareUserDeletion } from './userLifecycle.js';

async function deleteOldRoomRecords({ pool }) {
  await pool.query('DELETE FROM multiplayer_usage WHERE date < current_date - $1::int', [
    USAGE_RETENTION_DAYS,
  ]);
  await pool.query(
    'DELETE FROM room_reports WHERE created_at < now() - make_interval(days => $1)',
    [REPORT_RETENTION_DAYS],
  );
}

export const roomsDomain = {
  createRoutes,
  attachSockets,
  addCommands,
  mergeGuest,
  prepareUserDeletion,
  jobs: [
    { name: 'syncSockets', intervalMs: SYNC_INTERVAL_MS, run: syncSockets },
    { name: 'expireRooms', intervalMs: EXPIRY_INTERVAL_MS, run: expireRooms },
    { name: 'deleteOldRoomRecords', intervalMs: millisecondsInHour, run: deleteOldRoomRecords },
  ],
};
