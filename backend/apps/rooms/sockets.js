import {
  addStrokeSchema,
  createRoomSchema,
  joinRoomSchema,
  memberSchema,
  raceStepSchema,
  readLogSchema,
  rematchSchema,
  reportSchema,
  seatRequestSchema,
  undoStrokeSchema,
} from '@sureline/core/rooms';
import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { convertToApiError } from '../../http/errors.js';
import { createRateLimitError } from '../../http/rateLimits.js';
import { assertAccess } from '../../http/routes.js';
import { parseInput } from '../../http/validation.js';
import { handleEvent } from '../../sockets/events.js';
import { readSocketRoom } from './channels.js';
import { resendInvitation } from './invitations.js';
import { createRoom, joinRoom, leaveRoom, markDisconnected, quickJoinRoom } from './joining.js';
import { EVENT_RATES } from './limits.js';
import { createLiveInkHandler } from './liveInk.js';
import { blockMember, removeMember, reportMember } from './moderation.js';
import { EVICTION_EVENT, verifyRoomSeats } from './presence.js';
import { completeRaceStep, requestRematch } from './race.js';
import { buildRoomRecord } from './records.js';
import { createRelay } from './relay.js';
import { addStroke, readLog, requestSave, undoStroke } from './strokes.js';

const unparsedPayloadSchema = z.unknown();
const ignoreRejection = () => {};

async function resendRoomState(context, socket) {
  const { room } = await readSocketRoom(context, socket);
  socket.emit('room:state', buildRoomRecord(room));
}

/** `handler` is `(context, socket, payload)`, and `rate` is a key of EVENT_RATES. */
const EVENTS = [
  { name: 'room:create', schema: createRoomSchema, handler: createRoom },
  { name: 'room:join', schema: joinRoomSchema, handler: joinRoom },
  { name: 'room:quickJoin', schema: seatRequestSchema, handler: quickJoinRoom, access: 'adult' },
  { name: 'room:leave', handler: leaveRoom },
  { name: 'room:refresh', handler: resendRoomState },
  { name: 'room:log', schema: readLogSchema, handler: readLog, rate: 'logPage' },
  { name: 'room:save', handler: requestSave },
  { name: 'room:remove', schema: memberSchema, handler: removeMember, access: 'adultOrGuest' },
  { name: 'room:block', schema: memberSchema, handler: blockMember },
  { name: 'room:report', schema: reportSchema, handler: reportMember },
  { name: 'stroke:add', schema: addStrokeSchema, handler: addStroke, rate: 'stroke' },
  { name: 'stroke:undo', schema: undoStrokeSchema, handler: undoStroke, rate: 'stroke' },
  { name: 'race:step', schema: raceStepSchema, handler: completeRaceStep },
  { name: 'race:rematch', schema: rematchSchema, handler: requestRematch },
];

/** Reports a refusal as an event too, for clients that pass no acknowledgement callback. */
function emitRefusal(socket, eventName, apiError) {
  const name = apiError.code === 'room_full' ? 'room:full' : 'room:error';
  socket.emit(name, { event: eventName, ...apiError.toJSON() });
}

export function attachSockets(serverContext) {
  const { io, logger, runTask } = serverContext;
  const context = { ...serverContext, relayEvent: createRelay(io) };
  const handleLiveInk = createLiveInkHandler(context);
  const limiters = Object.fromEntries(
    Object.entries(EVENT_RATES).map(([rate, options]) => [rate, new RateLimiterMemory(options)]),
  );

  io.on(EVICTION_EVENT, (roomId) =>
    runTask('verifyRoomSeats', () => verifyRoomSeats(context, roomId)),
  );

  io.on('connection', (socket) => {
    const { user } = socket.data;
    // A socket's events take effect in the order sent, even if it does not wait for each.
    const runInOrder = pLimit(1);

    async function runEvent(
      { name, schema, handler, access = 'anyUser', rate = 'control' },
      input,
    ) {
      try {
        await limiters[rate]
          .consume(user.id)
          .catch((rejection) => Promise.reject(createRateLimitError(rejection)));
        assertAccess(user, access);
        const payload = schema && parseInput(schema, input);
        return await runInOrder(() => handler(context, socket, payload));
      } catch (error) {
        const apiError = convertToApiError(error, logger);
        emitRefusal(socket, name, apiError);
        throw apiError;
      }
    }

    for (const event of EVENTS) {
      handleEvent(context, socket, {
        name: event.name,
        access: 'anyUser',
        schema: unparsedPayloadSchema,
        handler: ({ payload }) => runEvent(event, payload),
      });
    }
    socket.on('stroke:live', (input) =>
      limiters.liveInk.consume(user.id).then(() => handleLiveInk(socket, input), ignoreRejection),
    );
    socket.on('disconnect', () =>
      runTask('markDisconnected', () => runInOrder(() => markDisconnected(context, socket))),
    );
    if (user.kind === 'child') runTask('resendInvitation', () => resendInvitation(context, socket));
  });
}
