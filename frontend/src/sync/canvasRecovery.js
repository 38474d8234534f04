import { fetchOwnRooms } from '../api/roomService';
import { listDraftRoomCodes, openCanvasDraftStorage } from './canvasDrafts';
import { saveCanvas } from './savedCanvases';

const lockedRoomCodes = new Set();

/** Excludes the draft of a room on screen from recovery. Returns the function that unlocks it. */
export function lockCanvasDraft(roomCode) {
  lockedRoomCodes.add(roomCode);
  return () => {
    lockedRoomCodes.delete(roomCode);
  };
}

/** No room can be rejoined while the server is unreachable. */
async function fetchJoinableRoomCodes(userId) {
  const { rooms } = await fetchOwnRooms(userId).catch(() => ({ rooms: [] }));
  return rooms.map((room) => room.code);
}

/**
 * Moves the drafts of rooms that the user cannot rejoin to their Gallery.
 * Resolves to the number of artworks added.
 */
export async function recoverCanvasDrafts(userId) {
  const draftRoomCodes = await listDraftRoomCodes(userId);
  if (draftRoomCodes.every((roomCode) => lockedRoomCodes.has(roomCode))) return 0;
  const joinableRoomCodes = await fetchJoinableRoomCodes(userId);

  let artworkCount = 0;
  for (const roomCode of draftRoomCodes) {
    if (lockedRoomCodes.has(roomCode) || joinableRoomCodes.includes(roomCode)) continue;
    const storage = openCanvasDraftStorage(userId, roomCode);
    const draft = await storage.readDraft();
    if (draft && (await saveCanvas(userId, draft))) artworkCount += 1;
    await storage.deleteDraft();
  }
  return artworkCount;
}
