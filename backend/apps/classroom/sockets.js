import { boardReportSchema } from '@sureline/core/classroom';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { createRateLimitError } from '../../http/rateLimits.js';
import { handleEvent } from '../../sockets/events.js';
import { listTiles, markTileOffline, saveTile } from './board.js';
import { getBoardChannel, getPupilChannel } from './channels.js';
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
  const emitTile = (tile) => io.to(getBoardChannel(classId)).emit('board:tile', tile);

  function assertIsPupil() {
    if (!classId) throw createNotFoundError('class');
  }

  async function recordDisconnect() {
    const tile = await markTileOffline(pool, connection);
    if (tile) emitTile(tile);
  }

  handleEvent(context, socket, {
    name: 'class:join',
    access: 'child',
    async handler() {
      assertIsPupil();
      socket.join(getPupilChannel(classId));
      return { pensDownMs: (await findClass(pool, classId))?.pensDownMs ?? 0 };
    },
  });

  handleEvent(context, socket, {
    name: 'board:report',
    access: 'child',
    schema: boardReportSchema,
    async handler({ payload }) {
      assertIsPupil();
      await reportLimiter.consume(socket.id).catch((rejection) => {
        throw createRateLimitError(rejection);
      });
      emitTile(await saveTile(pool, { ...payload, ...connection }));
      // A disconnect during the write may have been recorded before it.
      if (socket.disconnected) await recordDisconnect();
    },
  });

  if (classId) socket.on('disconnect', () => context.runTask('recordDisconnect', recordDisconnect));
}

export function attachSockets(context) {
  const reportLimiter = new RateLimiterMemory({ points: MAX_REPORTS_PER_SECOND, duration: 1 });
  context.io.on('connection', (socket) => {
    attachTeacherEvents(context, socket);
    attachPupilEvents(context, socket, reportLimiter);
  });
}
