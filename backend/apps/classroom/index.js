import { millisecondsInMinute } from 'date-fns/constants';
import { listAssignedLessonIds } from './assignments.js';
import { deleteExpiredTiles } from './board.js';
import { createRoutes } from './routes.js';
import { attachSockets } from './sockets.js';

export const classroomDomain = {
  createRoutes,
  attachSockets,
  listAssignedLessonIds,
  jobs: [{ name: 'deleteExpiredTiles', intervalMs: millisecondsInMinute, run: deleteExpiredTiles }],
};
