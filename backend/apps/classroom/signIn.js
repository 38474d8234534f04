import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { SIGN_IN_MESSAGES, addPasswordFailure } from '@sureline/core/classroom';
import { NO_PIN_FAILURES } from '@sureline/core/family';
import { secondsInMinute } from 'date-fns/constants';
import { queryRow, runTransaction } from '../../database/pool.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { issueToken } from '../accounts/tokens.js';
import { findUserProfile } from '../accounts/users.js';
import { emitClassChanged } from './channels.js';
import { CLASS_COLUMNS, findClass } from './classes.js';
import { listPupils, lockCredentials, saveFailures } from './pupils.js';

export const WRONG_CODE_LIMIT = {
  name: 'wrongClassCodes',
  limit: 100,
  windowSeconds: 15 * secondsInMinute,
};

const hashAddress = (classId, ipAddress) => hash('sha256', `${classId}:${ipAddress}`);

/** Exempts `ipAddress` from the wrong-code limit for this class, in place of the previous address. */
export async function saveClassAddress(database, classId, ipAddress) {
  await database.query(
    'UPDATE classes SET address_hash = $2 WHERE id = $1 AND address_hash IS DISTINCT FROM $2',
    [classId, hashAddress(classId, ipAddress)],
  );
}

/**
 * Returns the class with `code` if its sign-in is open. Wrong codes are limited per IP address. The
 * class's own address is exempt, so one pupil's wrong codes cannot lock out a school.
 */
async function getOpenClass(pool, code, ipAddress) {
  const schoolClass = await queryRow(
    pool,
    `SELECT ${CLASS_COLUMNS}, address_hash AS "addressHash" FROM classes WHERE code = $1`,
    [code],
  );
  const isExempt =
    schoolClass && schoolClass.addressHash === hashAddress(schoolClass.id, ipAddress);
  if (!isExempt) {
    const wrongCodeLimit = createRateLimit(pool, WRONG_CODE_LIMIT);
    await wrongCodeLimit.consume(ipAddress);
    if (!schoolClass)
      throw createFieldError(404, 'class_not_found', 'code', SIGN_IN_MESSAGES.class_not_found);
    await wrongCodeLimit.refund(ipAddress);
    await saveClassAddress(pool, schoolClass.id, ipAddress);
  }
  if (!schoolClass.isSignInOpen)
    throw new ApiError(403, 'sign_in_closed', SIGN_IN_MESSAGES.sign_in_closed);
  return schoolClass;
}

/** Returns what the sign-in screen shows to anyone who has the class's `code`. */
export async function getSignInRoster(pool, { code, classId }, ipAddress) {
  // A class tablet erases its copies of the pupils' work on this error, and on no other.
  if (classId && !(await findClass(pool, classId)))
    throw new ApiError(410, 'class_deleted', SIGN_IN_MESSAGES.class_deleted);
  const { id, name } = await getOpenClass(pool, code, ipAddress);
  const pupils = (await listPupils(pool, id)).map((pupil) => ({
    id: pupil.id,
    displayName: pupil.displayName,
    avatar: pupil.avatar,
    passwordVersion: pupil.passwordVersion,
  }));
  return { id, name, code, pupils };
}

/** Returns `{session}` or `{errorCode}`. A throw would roll back the failure count. */
async function attemptSignIn(client, { classId, pupilId, picturePassword, currentSession }) {
  const credentials = await lockCredentials(client, classId, pupilId);
  if (credentials.isLockedOut) return { errorCode: 'locked_out' };
  if (!isDeepStrictEqual(picturePassword, credentials.picturePassword)) {
    const failures = addPasswordFailure(credentials, Date.now());
    await saveFailures(client, pupilId, failures);
    return { errorCode: failures.lockedUntil ? 'locked_out' : 'wrong_pictures' };
  }
  await saveFailures(client, pupilId, NO_PIN_FAILURES);
  // A shared tablet keeps one token for each pupil, however often they take a turn.
  const token =
    currentSession?.user.id === pupilId ? currentSession.token : await issueToken(client, pupilId);
  const user = await findUserProfile(client, pupilId);
  return { session: { token, user, passwordVersion: credentials.passwordVersion } };
}

/** Returns the pupil's `{token, user, passwordVersion}`. Failures count against that pupil only. */
export async function signInPupil({ pool, io }, { code, ipAddress, ...attempt }) {
  const { id: classId } = await getOpenClass(pool, code, ipAddress);
  const { session, errorCode } = await runTransaction(pool, (client) =>
    attemptSignIn(client, { ...attempt, classId }),
  );
  if (session) return session;
  const isLockedOut = errorCode === 'locked_out';
  if (isLockedOut) emitClassChanged(io, classId);
  throw new ApiError(isLockedOut ? 403 : 400, errorCode, SIGN_IN_MESSAGES[errorCode]);
}
