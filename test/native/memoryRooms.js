// An in-process replacement for socket.io-client with the server's event names. To use it:
// jest.mock('socket.io-client', () => require('<path>/memoryRooms')).
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { ROOM_CAPACITIES, SEAT_COLORS } from '@sureline/core/rooms';

let activeServer;

class MemorySocket extends EventEmitter {
  connected = false;
  server = activeServer;

  receiveEvent(name, payload) {
    super.emit(name, payload);
  }

  emit(name, payload) {
    this.emitWithAck(name, payload);
  }

  timeout() {
    return this;
  }

  async emitWithAck(name, payload) {
    this.server.receivedEvents.push({ name, payload });
    return this.server.handlers[name]?.(payload) ?? {};
  }

  async connect() {
    this.server.sockets.add(this);
    // Like a real socket, it connects only after the caller has added its listeners.
    await Promise.resolve();
    if (!this.server.isReachable) return;
    Object.assign(this, { connected: true, id: randomUUID() });
    this.receiveEvent('connect');
  }

  closeConnection(reason) {
    if (!this.connected) return;
    this.connected = false;
    this.receiveEvent('disconnect', reason);
  }

  disconnect() {
    this.server.sockets.delete(this);
    this.closeConnection('io client disconnect');
  }
}

function createMember(id, name, seat, progress) {
  return {
    id,
    name,
    color: SEAT_COLORS[seat],
    status: 'seated',
    isConnected: true,
    saveSequence: 0,
    isReady: false,
    progress,
  };
}

/**
 * Serves one room that `user` shares with the member 'friend'. With `lesson` it is a running race.
 * Tests read `listEvents(name)`, play the friend with `broadcastEvent`, and replace `handlers`.
 */
export function startMemoryRooms({ user, lesson }) {
  const type = lesson ? 'race' : 'canvas';
  const progress = lesson ? { stepCount: 0, averageScore: 0, canWin: true } : null;
  const entries = [];
  const server = { sockets: new Set(), receivedEvents: [], isReachable: true };
  server.room = {
    id: randomUUID(),
    code: 'CDF234',
    type,
    state: 'live',
    hostId: user.id,
    participantIds: [user.id, 'friend'],
    capacity: ROOM_CAPACITIES[type],
    version: 1,
    round: lesson ? 1 : 0,
    startsInMs: 0,
    members: [
      createMember(user.id, 'Me', 0, progress),
      createMember('friend', 'Friend', 1, progress),
    ],
  };

  function broadcastEvent(name, payload) {
    for (const socket of server.sockets) if (socket.connected) socket.receiveEvent(name, payload);
  }

  function appendEntry(fields) {
    entries.push({ sequence: entries.length + 1, ...fields });
    broadcastEvent(fields.stroke ? 'stroke:added' : 'stroke:removed', entries.at(-1));
  }

  function updateMember(memberId, changes) {
    const { members, version } = server.room;
    server.room = {
      ...server.room,
      version: version + 1,
      members: members.map((member) =>
        member.id === memberId ? { ...member, ...changes } : member,
      ),
    };
    broadcastEvent('room:state', server.room);
  }

  function setReachable(isReachable) {
    server.isReachable = isReachable;
    for (const socket of server.sockets) {
      if (isReachable) socket.connect();
      else socket.closeConnection('transport close');
    }
  }

  const enterRoom = () => ({
    room: { ...server.room, sequence: entries.length },
    lesson,
    blockedUserIds: [],
  });
  server.handlers = {
    'room:create': enterRoom,
    'room:join': enterRoom,
    'room:log': ({ afterSequence }) => ({ entries: entries.slice(afterSequence) }),
    'stroke:add': appendEntry,
    'stroke:undo': appendEntry,
    'race:step': ({ index, score }) => {
      updateMember(user.id, {
        progress: { ...progress, stepCount: index + 1, averageScore: score },
      });
      broadcastEvent('race:progress', { userId: user.id, index, score });
    },
  };

  const listEvents = (eventName) =>
    server.receivedEvents.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  activeServer = Object.assign(server, {
    appendEntry,
    broadcastEvent,
    listEvents,
    setReachable,
    updateMember,
  });
  return server;
}

export function io() {
  const socket = new MemorySocket();
  socket.connect();
  return socket;
}
