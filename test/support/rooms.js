import { randomUUID } from 'node:crypto';
import { INITIAL_ROOM_STATE, createRoomClient } from '@sureline/core/rooms';
import pWaitFor from 'p-wait-for';
import { io } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

const WAIT_TIMEOUT_MS = 40_000;

export const waitUntil = (condition) =>
  pWaitFor(async () => Boolean(await condition()), { timeout: WAIT_TIMEOUT_MS });

/** Builds a stroke with only the fields that every client must send. */
export function buildStroke({ pointCount = 3, ...fields } = {}) {
  const points = Array.from({ length: pointCount }, (_value, index) => ({
    x: 100.25 + (index % 800),
    y: 500.75,
    t: index * 8,
    p: 0.625,
  }));
  return { id: randomUUID(), points, width: 8, color: '#000000', layerId: 'main', ...fields };
}

/** Repeats `ink` until the peer `receiver` has any live ink, because a busy server drops it. */
export function deliverLiveInk(sender, receiver, ink) {
  return waitUntil(() => {
    sender.socket.emit('stroke:live', ink);
    return receiver.listEvents('stroke:live').length > 0;
  });
}

/** Returns factories of room clients for `server`. `closeClients()` disconnects all of them. */
export function createRoomHelpers(server) {
  const closeFunctions = [];

  function openSocket({ token }, url) {
    return io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 100,
      reconnectionDelayMax: 500,
    });
  }

  /** Connects a bare socket as `session` or a new guest, and records every event it receives. */
  async function connectPeer(session, url = server.url) {
    const { token, user } = session ?? (await server.createGuest());
    const socket = openSocket({ token }, url);
    closeFunctions.push(() => socket.disconnect());
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise((resolve) => socket.once('connect', resolve));

    const listEvents = (eventName) =>
      events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
    const sendEvent = (name, payload) => socket.timeout(WAIT_TIMEOUT_MS).emitWithAck(name, payload);
    return {
      token,
      user,
      socket,
      listEvents,
      sendEvent,
      /** Resolves to the code of the refusal, or to undefined if the event is accepted. */
      getErrorCode: async (name, payload) => (await sendEvent(name, payload)).error?.code,
      async waitForEvent(name, isMatch = () => true) {
        await waitUntil(() => listEvents(name).some(isMatch));
        return listEvents(name).findLast(isMatch);
      },
    };
  }

  /** The first of `sessions` creates a room and the others join. Undefined ones are new guests. */
  async function openRoom({ sessions = [undefined, undefined], ...request } = {}) {
    const peers = await Promise.all(sessions.map((session) => connectPeer(session)));
    let response = await peers[0].sendEvent('room:create', { type: 'canvas', ...request });
    for (const peer of peers.slice(1))
      response = await peer.sendEvent('room:join', { code: response.room.code });
    return { ...response, code: response.room.code, peers };
  }

  /** Joins `code` with the client that the app uses. */
  async function connectRoomClient(session, code, url = server.url) {
    const socket = openSocket(session, url);
    const store = createStore(() => INITIAL_ROOM_STATE);
    const refusals = [];
    const client = createRoomClient({
      socket,
      code,
      store,
      onRefused: (error) => refusals.push(error),
    });
    closeFunctions.push(() => {
      socket.disconnect();
      client.leaveRoom();
    });
    await waitUntil(() => store.getState().status !== 'joining');
    const listStrokeIds = () => store.getState().log.strokes.map(({ id }) => id);
    return { ...client, ...store, socket, refusals, listStrokeIds };
  }

  const closeClients = () => closeFunctions.splice(0).forEach((close) => close());
  return { connectPeer, openRoom, connectRoomClient, closeClients };
}
