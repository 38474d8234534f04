import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPinFailure, createPinVerifier, NO_PIN_FAILURES, verifyPin } from './pin.js';

test('a verifier accepts only its own PIN', () => {
  const verifier = createPinVerifier('0042', 'salt');
  assert.deepEqual(
    ['0042', '0043', '42', ''].map((pin) => verifyPin(pin, verifier)),
    [true, false, false, false],
  );
});

test('equal PINs with different salts have different hashes', () => {
  assert.notEqual(createPinVerifier('0042', 'one').hash, createPinVerifier('0042', 'two').hash);
});

test('the lockout starts at the fifth failure and doubles up to an hour', () => {
  let failures = NO_PIN_FAILURES;
  const lockoutMinutes = Array.from({ length: 12 }, () => {
    failures = addPinFailure(failures, 0);
    return failures.lockedUntil / 60_000;
  });
  assert.deepEqual(lockoutMinutes, [0, 0, 0, 0, 1, 2, 4, 8, 16, 32, 60, 60]);
});
