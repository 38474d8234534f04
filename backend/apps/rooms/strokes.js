import { MAIN_LAYER_ID } from '@sureline/core/drawing';
import { runTransaction } from '../../database/pool.js';
import { getRoomChannel, getSeat, readSocketRoom, updateSocketRoom } from './channels.js';
import { createRoomError } from './errors.js';
import { findStrokeEntry, readLogPage, readStrokeEntries, removeStrokes } from './logQueries.js';
import { createRelay } from './relay.js';

export const SHARED_CANVAS_TYPES = ['canvas', 'public'];

const RELAY_OPTIONS = { name: 'rooms:logEntries', batchIntervalMs: 20 };

/** Returns `relayEntry(roomId, entry)`, which sends a log entry to the room's sockets. */
export function createEntryRelay(io) {
  return createRelay(io, RELAY_OPTIONS, (roomId, entry) => {
    const eventName = entry.stroke ? 'stroke:added' : 'stroke:removed';
    io.local.to(getRoomChannel(roomId)).emit(eventName, entry);
  });
}

/** Acknowledges a stroke only once it is committed. A repeat returns the first one's sequence. */
export async function addStroke(context, socket, payload) {
  const { pool, writeStroke, relayEntry } = context;
  const { roomId, color } = getSeat(socket, SHARED_CANVAS_TYPES);
  const authorId = socket.data.user.id;
  const stroke = { ...payload.stroke, color, layerId: MAIN_LAYER_ID };

  const sequence = await writeStroke({ roomId, authorId, socketId: socket.id, stroke });
  if (sequence !== null) {
    relayEntry(roomId, { sequence, stroke: { ...stroke, authorId } });
    return { sequence };
  }

  const { room } = await readSocketRoom(context, socket);
  const entry = await findStrokeEntry(pool, room.id, stroke.id);
  if (!entry) throw createRoomError('canvas_full');
  if (entry.authorId !== authorId) throw createRoomError('not_your_stroke');
  return { sequence: entry.sequence };
}

export async function undoStroke(context, socket, { strokeId }) {
  const { pool, relayEntry } = context;
  const { room, member } = await readSocketRoom(context, socket, SHARED_CANVAS_TYPES);
  const addedEntry = await findStrokeEntry(pool, room.id, strokeId);
  if (addedEntry?.authorId !== member.id) throw createRoomError('not_your_stroke');

  const [entry] = await runTransaction(pool, (client) =>
    removeStrokes(client, { roomId: room.id, authorId: member.id, strokeId }),
  );
  if (entry) relayEntry(room.id, entry);
}

export async function readLog(context, socket, { afterSequence }) {
  const { room } = await readSocketRoom(context, socket);
  return { entries: await readLogPage(context.pool, room.id, afterSequence) };
}

/** Sends the whole picture to a client that does not read the log itself. */
export async function replayStrokes({ pool }, socket, room) {
  for await (const entry of readStrokeEntries(pool, room.id)) socket.emit('stroke:added', entry);
}

/** Asks the other members' devices to save the picture. Strangers cannot, so not in public rooms. */
export async function requestSave(context, socket) {
  await updateSocketRoom(context, socket, ['canvas'], (client, room, member) =>
    client.query(
      `UPDATE room_members SET save_sequence = $3
       WHERE room_id = $1 AND user_id <> $2 AND status = 'seated'`,
      [room.id, member.id, room.sequence],
    ),
  );
}
