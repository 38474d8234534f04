import { ApiError } from '../../http/errors.js';

const ERRORS = {
  room_not_found: [404, 'No open room has that code. Check it with your friend.'],
  room_full: [409, 'Room full'],
  session_limit: [403, 'You’ve used today’s free session.'],
  removed: [403, 'The host removed you from this room.'],
  banned: [403, 'This account can no longer use public rooms.'],
  not_in_room: [409, 'Join a room first.'],
  wrong_room_type: [409, 'That isn’t possible in this kind of room.'],
  host_only: [403, 'Only the host can do this.'],
  member_not_found: [404, 'We couldn’t find that person in this room.'],
  not_your_stroke: [403, 'You can only change your own lines.'],
  canvas_full: [409, 'This picture is full. Save it and start a new canvas.'],
  lesson_not_raceable: [400, 'This lesson has no lines to race.'],
  race_not_started: [409, 'The race hasn’t started yet.'],
  race_over: [409, 'That race is over.'],
  race_not_finished: [409, 'Finish this race first.'],
  step_out_of_order: [409, 'The steps have to be drawn in order.'],
};

export function createRoomError(code) {
  const [status, message] = ERRORS[code];
  return new ApiError(status, code, message);
}
