import { millisecondsInDay } from 'date-fns/constants';
import { addPinFailure } from '../family/index.js';

/** From this many consecutive failures, the lockout lasts until the teacher ends it. */
export const MAX_PASSWORD_FAILURES = 10;
const FINAL_LOCKOUT_MS = 365 * millisecondsInDay;

/** By error code. The server sends them, and a device that is offline shows the same ones. */
export const SIGN_IN_MESSAGES = {
  class_not_found: 'We can’t find that class. Check the code with your teacher.',
  class_deleted: 'This class has finished. Ask your teacher for a new code.',
  sign_in_closed: 'Sign-in is closed just now. Ask your teacher to open it.',
  needs_connection: 'This device needs the internet to sign you in. Ask your teacher.',
  wrong_pictures: 'Not quite. Look at your card and try again.',
  locked_out: 'That’s a lot of tries. Put your hand up and your teacher will help.',
};

/** Counts a wrong picture password entered at `now` (epoch ms). Early lockouts follow the PIN's rule. */
export function addPasswordFailure(failures, now) {
  const nextFailures = addPinFailure(failures, now);
  if (nextFailures.failureCount < MAX_PASSWORD_FAILURES) return nextFailures;
  return { ...nextFailures, lockedUntil: now + FINAL_LOCKOUT_MS };
}
