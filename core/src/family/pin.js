import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** Low, because phones run it without a JIT and no count protects a search of 10,000 PINs. */
const ITERATION_COUNT = 500;

export const MAX_PIN_ATTEMPTS = 5;
export const NO_PIN_FAILURES = { failureCount: 0, lockedUntil: 0 };

/** Returns `{salt, hash}`, with which a device checks `pin` offline without storing it. */
export function createPinVerifier(pin, salt) {
  return { salt, hash: bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT })) };
}

export function verifyPin(pin, { salt, hash }) {
  return createPinVerifier(pin, salt).hash === hash;
}

/**
 * Counts a wrong PIN entered at `now` (epoch ms). From MAX_PIN_ATTEMPTS on, each failure locks
 * entry: for one minute, then twice as long each time, up to an hour.
 */
export function addPinFailure(failures, now) {
  const failureCount = failures.failureCount + 1;
  if (failureCount < MAX_PIN_ATTEMPTS) return { failureCount, lockedUntil: 0 };
  const lockoutMs = millisecondsInMinute * 2 ** (failureCount - MAX_PIN_ATTEMPTS);
  return { failureCount, lockedUntil: now + Math.min(lockoutMs, millisecondsInHour) };
}
