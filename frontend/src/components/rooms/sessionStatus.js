export const ENDINGS = {
  connection_lost: {
    icon: 'cloud-offline',
    title: 'Session ended',
    message: 'The connection was lost for too long.',
    canRejoin: true,
  },
  replaced: {
    icon: 'phone-portrait',
    title: 'Session moved',
    message: 'You joined this room on another device.',
    canRejoin: true,
  },
  closed: {
    icon: 'checkmark-done',
    title: 'This room has closed',
    message: 'Thank you for drawing.',
  },
  removed: {
    icon: 'exit',
    title: 'You were removed',
    message: 'The host removed you from this room.',
  },
  banned: {
    icon: 'exit',
    title: 'Public rooms are closed to you',
    message: 'You can still draw with friends.',
  },
  room_not_found: {
    icon: 'search',
    title: "This room isn't open",
    message: 'It may have closed, or the code may be wrong.',
  },
  room_full: {
    icon: 'people',
    title: 'Room full',
    message: 'Every seat is taken. Try again when someone leaves.',
    canRejoin: true,
  },
  session_limit: {
    icon: 'time',
    title: "That's today's session done",
    message: 'You can draw together again tomorrow.',
    canRejoin: true,
  },
  account_required: {
    icon: 'person-circle',
    title: 'Public rooms need an account',
    message: 'It is free, and helps us keep the rooms friendly.',
    canRejoin: true,
  },
};

const UNREACHABLE_ENDING = {
  icon: 'cloud-offline',
  title: "We couldn't reach the room",
  message: 'Check your connection and try again.',
  canRejoin: true,
};

/** Returns `{icon, title, message, canRejoin?}` for a session that is reconnecting or has ended. */
export function describeInterruption({ status, ending, hasJoined }) {
  if (status === 'reconnecting') {
    return {
      icon: 'sync',
      title: 'Reconnecting…',
      message: 'Keep drawing. Your lines will catch up.',
    };
  }
  if (status !== 'ended') return null;
  if (!hasJoined && ending.code === 'connection_lost') return UNREACHABLE_ENDING;
  if (ending.code === 'invalid_input') return ENDINGS.room_not_found;
  return (
    ENDINGS[ending.code] ?? {
      icon: 'alert-circle',
      title: "We couldn't open that room",
      message: ending.message,
      canRejoin: true,
    }
  );
}
