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
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { handleDisconnect, handleEvent } from '../../sockets/events.js';
import { readSocketRoom } from './channels.js';
import { resendInvitation } from './invitations.js';
import { createRoom, joinRoom, leaveRoom, markDisconnected, quickJoinRoom } from './joining.js';
import { EVENT_RATES } from './limits.js';
import { createLiveInkHandler } from './liveInk.js';
import { blockMember, removeMember, reportMember } from './moderation.js';
import { EVICTION_EVENT, verifyRoomSeats } from './presence.js';
import { completeRaceStep, requestRematch } from './race.js';
import { buildRoomRecord } from './records.js';
import { createStrokeWriter } from './strokeWriter.js';
import { addStroke, createEntryRelay, readLog, requestSave, undoStroke } from './strokes.js';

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
  const { io, pool, runTask } = serverContext;
  const context = {
    ...serverContext,
    writeStroke: createStrokeWriter(pool),
    relayEntry: createEntryRelay(io),
  };
  const handleLiveInk = createLiveInkHandler(context);
  const limiters = Object.fromEntries(
    Object.entries(EVENT_RATES).map(([rate, options]) => [rate, new RateLimiterMemory(options)]),
  );

  io.on(EVICTION_EVENT, (roomIds) =>
    runTask('verifyRoomSeats', () => verifyRoomSeats(context, roomIds)),
  );

  io.on('connection', (socket) => {
    const { user } = socket.data;
    for (const { name, schema, handler, access = 'anyUser', rate = 'control' } of EVENTS) {
      handleEvent(context, socket, {
        name,
        access,
        schema,
        rateLimiter: limiters[rate],
        handler: ({ payload }) => handler(context, socket, payload),
        onError: (apiError) => emitRefusal(socket, name, apiError),
      });
    }
    socket.on('stroke:live', (input) =>
      limiters.liveInk.consume(user.id).then(() => handleLiveInk(socket, input), ignoreRejection),
    );
    handleDisconnect(context, socket, () => markDisconnected(context, socket));
    if (user.kind === 'child') runTask('resendInvitation', () => resendInvitation(context, socket));
  });
}
