import { ROOM_CAPACITIES } from '@sureline/core/rooms';
import { enforceCircle } from './circles.js';
import { createRoomError } from './errors.js';
import { pickMemberName } from './names.js';
import { assertCanJoinPublicRoom } from './publicRooms.js';
import { findMember, getSeatedMembers } from './records.js';
import { consumeSession } from './usage.js';

/** Prefers the member's previous seat, then one whose colour nobody has drawn in. */
function findFreeSeat(room, member) {
  const occupiedSeats = getSeatedMembers(room)
    .filter((other) => other !== member)
    .map(({ seat }) => seat);
  const freeSeats = [...Array(ROOM_CAPACITIES[room.type]).keys()].filter(
    (seat) => !occupiedSeats.includes(seat),
  );
  if (freeSeats.includes(member?.seat)) return member.seat;
  return (
    freeSeats.find((seat) => room.members.every((other) => other.seat !== seat)) ?? freeSeats[0]
  );
}

/**
 * Gives `user` a seat in the locked `room`, or throws the reason for refusing. Without `socketId`
 * the seat is held as for a member who is reconnecting.
 */
export async function assignSeat(client, room, { user, socketId, utcOffsetMinutes }) {
  const member = findMember(room, user.id);
  await enforceCircle(client, room, user);
  if (room.type === 'public') await assertCanJoinPublicRoom(client, room, user);
  if (member?.status === 'removed') throw createRoomError('removed');

  const seat = findFreeSeat(room, member);
  if (seat === undefined) throw createRoomError('room_full');
  if (!member && !room.isClassRoom) await consumeSession(client, user.id, utcOffsetMinutes);

  await client.query(
    `INSERT INTO room_members AS member (room_id, user_id, name, status, seat, socket_id, seated_at, seen_at)
     VALUES ($1, $2, $3, 'seated', $4, $5, clock_timestamp(), now())
     ON CONFLICT (room_id, user_id) DO UPDATE SET
       status = 'seated', seat = $4, socket_id = $5, seen_at = now(),
       seated_at = CASE member.status WHEN 'seated' THEN member.seated_at ELSE excluded.seated_at END`,
    [room.id, user.id, pickMemberName(user, room), seat, socketId],
  );
}
