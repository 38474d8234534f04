import assert from 'node:assert/strict';
import { test } from 'node:test';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { PASSWORD_LENGTH, generatePicturePassword } from './passwordPictures.js';
import { MAX_PASSWORD_FAILURES, addPasswordFailure } from './signIn.js';

test('a password never repeats a picture', () => {
  assert.equal(new Set(generatePicturePassword(() => 0)).size, PASSWORD_LENGTH);
});

test('a lockout stops expiring by itself at MAX_PASSWORD_FAILURES', () => {
  const failures = addPasswordFailure({ failureCount: MAX_PASSWORD_FAILURES - 2 }, 0);
  assert.ok(failures.lockedUntil <= millisecondsInHour);
  assert.ok(addPasswordFailure(failures, 0).lockedUntil > 300 * millisecondsInDay);
});
