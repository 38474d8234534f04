import { RETRY_DELAY_MS, createEventQueue } from './eventQueue.js';
import { RECONNECT_TIMEOUT_MS } from './limits.js';
import { isTransientError, sendEvent } from './sendEvent.js';
import {
  EMPTY_STROKE_LOG,
  addPendingStroke,
  addPendingUndo,
  applyLogEntries,
  discardPendingChanges,
} from './strokeLog.js';

/** `status` is 'joining', 'joined', 'reconnecting' or 'ended'. `ending` is `{code, message?}`. */
export const INITIAL_ROOM_STATE = {
  status: 'joining',
  ending: null,
  hasJoined: false,
  room: null,
  log: EMPTY_STROKE_LOG,
  blockedUserIds: [],
  lesson: null,
  /** When the current round of a race starts, on this device's clock. */
  raceStartTime: null,
};

/** Returns the fields that the app adds to `room:create`, `room:join` and `room:quickJoin`. */
export function getSeatRequestFields() {
  return { utcOffsetMinutes: -new Date().getTimezoneOffset(), skipReplay: true };
}

/**
 * Keeps a store (`getState`, `setState`) that starts as INITIAL_ROOM_STATE in sync with the room
 * `code`. The client owns `socket`. `onRefused(error)` reports a queued event that was refused.
 */
export function createRoomClient({ socket, code, store: { getState, setState }, onRefused }) {
  const isJoined = () => getState().status === 'joined';
  const { enqueueEvent, flushEvents } = createEventQueue(socket, isJoined);
  let latestSequence = 0;
  let isFetchingLog = false;
  let reconnectTimer;

  const updateLog = (update, argument) => setState({ log: update(getState().log, argument) });

  function endSession(ending) {
    globalThis.clearTimeout(reconnectTimer);
    setState({ status: 'ended', ending });
    socket.disconnect();
  }

  function awaitConnection() {
    setState({ status: getState().hasJoined ? 'reconnecting' : 'joining', ending: null });
    reconnectTimer = globalThis.setTimeout(
      () => endSession({ code: 'connection_lost' }),
      RECONNECT_TIMEOUT_MS,
    );
  }

  function applyRoom(room) {
    const { room: previousRoom, raceStartTime } = getState();
    if (previousRoom && room.version < previousRoom.version) return;
    const isNewRound = room.round !== previousRoom?.round;
    setState({ room, raceStartTime: isNewRound ? Date.now() + room.startsInMs : raceStartTime });
  }

  async function fetchLogThrough(sequence) {
    latestSequence = Math.max(latestSequence, sequence);
    if (isFetchingLog) return;
    isFetchingLog = true;
    while (isJoined() && getState().log.sequence < latestSequence) {
      const { entries } = await sendEvent(socket, 'room:log', {
        afterSequence: getState().log.sequence,
      });
      // After a failure, the next room:sync repeats the fetch.
      if (!entries?.length) break;
      updateLog(applyLogEntries, entries);
    }
    isFetchingLog = false;
  }

  async function joinRoom() {
    const socketId = socket.id;
    const { error, room, lesson, blockedUserIds } = await sendEvent(socket, 'room:join', {
      code,
      ...getSeatRequestFields(),
    });
    if (!socket.connected || socket.id !== socketId) return;
    if (error) {
      if (isTransientError(error)) globalThis.setTimeout(joinRoom, RETRY_DELAY_MS);
      else endSession(error);
      return;
    }
    globalThis.clearTimeout(reconnectTimer);
    applyRoom(room);
    setState({
      status: 'joined',
      hasJoined: true,
      lesson: getState().lesson ?? lesson,
      blockedUserIds,
    });
    fetchLogThrough(room.sequence);
    flushEvents();
  }

  function receiveEntry(entry) {
    updateLog(applyLogEntries, [entry]);
    fetchLogThrough(entry.sequence);
  }

  socket.on('connect', joinRoom);
  socket.on('disconnect', () => isJoined() && awaitConnection());
  socket.on('room:state', applyRoom);
  socket.on('room:ended', ({ reason }) => endSession({ code: reason }));
  socket.on('stroke:added', receiveEntry);
  socket.on('stroke:removed', receiveEntry);
  socket.on('room:sync', ({ sequence, version }) => {
    if (!isJoined()) return;
    fetchLogThrough(sequence);
    if (version > getState().room.version) socket.emit('room:refresh');
  });
  awaitConnection();

  /** Sends an idempotent event after those already queued. A refusal reverts `strokeId`, if any. */
  async function submitEvent(name, payload, strokeId) {
    const error = await enqueueEvent(name, payload);
    if (!error) return;
    updateLog(discardPendingChanges, strokeId);
    onRefused(error);
  }

  return {
    submitEvent,
    addStroke(stroke) {
      updateLog(addPendingStroke, stroke);
      return submitEvent('stroke:add', { stroke }, stroke.id);
    },
    undoStroke(strokeId) {
      updateLog(addPendingUndo, strokeId);
      return submitEvent('stroke:undo', { strokeId }, strokeId);
    },
    /** Restarts an ended session, and sends what it had buffered. */
    rejoinRoom() {
      if (getState().status !== 'ended') return;
      awaitConnection();
      socket.connect();
    },
    /** Sends what is queued, for as long as the current connection lasts, and frees the seat. */
    async leaveRoom() {
      if (isJoined()) {
        const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));
        await Promise.race([enqueueEvent('room:leave'), disconnection]);
      }
      endSession({ code: 'left' });
    },
  };
}
