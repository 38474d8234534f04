import { boardReportSchema } from '@sureline/core/classroom';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { handleDisconnect, handleEvent } from '../../sockets/events.js';
import { inviteLatePupil } from '../rooms/invitations.js';
import { listTiles, markTileOffline, saveTile } from './board.js';
import { emitTile, getBoardChannel, getPupilChannel } from './channels.js';
import { findClass, getOwnedClass } from './classes.js';

const MAX_REPORTS_PER_SECOND = 10;

function attachTeacherEvents(context, socket) {
  handleEvent(context, socket, {
    name: 'board:watch',
    access: 'adult',
    schema: z.object({ classId: z.uuid() }),
    async handler({ user, payload }) {
      const { id: classId } = await getOwnedClass(context.pool, user.id, payload.classId);
      socket.join(getBoardChannel(classId));
      return { tiles: await listTiles(context.pool, classId) };
    },
  });
}

function attachPupilEvents(context, socket, reportLimiter) {
  const { pool, io } = context;
  const { id: pupilId, classId } = socket.data.user;
  const connection = { pupilId, socketId: socket.id };

  function assertIsPupil() {
    if (!classId) throw createNotFoundError('class');
  }

  async function recordDisconnect() {
    const tile = await markTileOffline(pool, connection);
    if (tile) emitTile(io, classId, tile);
  }

  handleEvent(context, socket, {
    name: 'class:join',
    access: 'child',
    async handler() {
      assertIsPupil();
      socket.join(getPupilChannel(classId));
      await inviteLatePupil(context, socket.data.user);
      return { pensDownMs: (await findClass(pool, classId))?.pensDownMs ?? 0 };
    },
  });

  handleEvent(context, socket, {
    name: 'board:report',
    access: 'child',
    schema: boardReportSchema,
    rateLimiter: reportLimiter,
    async handler({ payload }) {
      assertIsPupil();
      emitTile(io, classId, await saveTile(pool, { ...payload, ...connection }));
      // The disconnect can overtake a report that is waiting for the rate limiter.
      if (socket.disconnected) await recordDisconnect();
    },
  });

  if (classId) handleDisconnect(context, socket, recordDisconnect);
}

export function attachSockets(context) {
  const reportLimiter = new RateLimiterMemory({ points: MAX_REPORTS_PER_SECOND, duration: 1 });
  context.io.on('connection', (socket) => {
    attachTeacherEvents(context, socket);
    attachPupilEvents(context, socket, reportLimiter);
  });
}
