import { scoreLesson } from '@sureline/core';
import { ROOM_CAPACITIES, SEAT_COLORS } from '@sureline/core/rooms';

export const findMember = (room, userId) => room.members.find(({ id }) => id === userId);

export const getSeatedMembers = (room) => room.members.filter(({ status }) => status === 'seated');

/** The host is whoever has held a seat the longest, so hosting passes on when they leave. */
export const getHostId = (room) => getSeatedMembers(room)[0]?.id ?? null;

export function buildMemberRecord({
  id,
  name,
  avatar,
  seat,
  status,
  socketId,
  saveSequence,
  isReady,
  stepResults,
}) {
  return {
    id,
    name,
    avatar,
    color: SEAT_COLORS[seat] ?? null,
    status,
    isConnected: socketId !== null,
    saveSequence,
    isReady,
    progress: stepResults && {
      stepCount: stepResults.length,
      averageScore: scoreLesson(stepResults).score,
      canWin: stepResults.every(({ isDrawn }) => isDrawn),
    },
  };
}

/** Builds the MultiplayerSession record that `room:state` carries. */
export function buildRoomRecord(room) {
  const { ownerId, classId, isClassRoom, members, ...fields } = room;
  const participantIds = getSeatedMembers(room).map(({ id }) => id);
  const isLive = room.type === 'race' ? room.round > 0 : participantIds.length > 1;
  return {
    ...fields,
    hostId: getHostId(room),
    participantIds,
    state: isLive ? 'live' : 'waiting',
    capacity: ROOM_CAPACITIES[room.type],
    isRestricted: ownerId !== null,
    members: members.map(buildMemberRecord),
  };
}

/** Builds a list entry, which names no user id. */
export function buildRoomSummary(room) {
  const { code, type, prompt, lessonId, createdAt } = room;
  const participants = getSeatedMembers(room).map(({ name, seat }) => ({
    name,
    color: SEAT_COLORS[seat],
  }));
  return { code, type, prompt, lessonId, createdAt, participants, capacity: ROOM_CAPACITIES[type] };
}
