import { millisecondsInMinute } from 'date-fns/constants';
import { listAssignedLessonIds } from './assignments.js';
import { PRESENCE_INTERVAL_MS, deleteExpiredTiles, syncTilePresence } from './board.js';
import { createRoutes } from './routes.js';
import { attachSockets } from './sockets.js';

export const classroomDomain = {
  createRoutes,
  attachSockets,
  listAssignedLessonIds,
  jobs: [
    { name: 'syncTilePresence', intervalMs: PRESENCE_INTERVAL_MS, run: syncTilePresence },
    { name: 'deleteExpiredTiles', intervalMs: millisecondsInMinute, run: deleteExpiredTiles },
  ],
};
