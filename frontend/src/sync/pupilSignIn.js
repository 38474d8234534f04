import { addPasswordFailure, SIGN_IN_MESSAGES } from '@sureline/core/classroom';
import { createPinVerifier, NO_PIN_FAILURES, verifyPin } from '@sureline/core/family';
import { ApiError } from '../api/client';
import { createPupilSession } from '../api/classroomService';
import { createId } from '../platform/createId';
import { activateUser, addSession, findSignedInUser, getSession } from '../stores/sessionStore';
import { signOut } from './accountLifecycle';
import { devicePupils, saveStartClass } from './deviceClasses';
import { isSignedIn } from './familySync';

/** A device that can check the password itself waits only this long for the server. */
const FALLBACK_TIMEOUT_MS = 5000;

const formatSecret = (picturePassword) => picturePassword.join(' ');

const createSignInError = (code) =>
  new ApiError({ status: 400, code, message: SIGN_IN_MESSAGES[code] });

/** Returns the pupil's record if this device can sign them in offline. */
function findDevicePupil(pupilId) {
  const record = devicePupils.getRecords().find(({ userId }) => userId === pupilId);
  return record?.verifier && isSignedIn(pupilId) ? record : undefined;
}

async function recordFailure(devicePupil) {
  const failures = addPasswordFailure(devicePupil.failures, Date.now());
  await devicePupils.saveRecord({ ...devicePupil, failures });
  return failures;
}

async function signInOffline(roster, devicePupil, picturePassword) {
  if (!devicePupil) throw createSignInError('needs_connection');
  const { userId, verifier, failures } = devicePupil;
  if (failures.lockedUntil > Date.now()) throw createSignInError('locked_out');
  if (!verifyPin(formatSecret(picturePassword), verifier)) {
    const { lockedUntil } = await recordFailure(devicePupil);
    throw createSignInError(lockedUntil ? 'locked_out' : 'wrong_pictures');
  }
  await devicePupils.saveRecord({ ...devicePupil, failures: NO_PIN_FAILURES });
  await saveStartClass(roster, getSession(userId).user.ownerId);
  await activateUser(userId);
}

async function startPupilSession(roster, { passwordVersion, ...session }, picturePassword) {
  await devicePupils.saveRecord({
    userId: session.user.id,
    createdAt: Date.now(),
    classId: roster.id,
    passwordVersion,
    verifier: createPinVerifier(formatSecret(picturePassword), createId()),
    failures: NO_PIN_FAILURES,
  });
  await addSession(session);
  await saveStartClass(roster, session.user.ownerId);
  await activateUser(session.user.id);
}

/**
 * Makes `pupilId` the active user. The server checks `picturePassword`; while it is unreachable,
 * the device does so for a pupil who has signed in here before. An adult's session does not stay on
 * a device that pupils use. A guest's does, because a guest cannot sign in again.
 */
export async function signInPupil(roster, pupilId, picturePassword) {
  const devicePupil = findDevicePupil(pupilId);
  const adultId = findSignedInUser('adult')?.id;
  // Signing a teacher out also revokes the stored tokens of their pupils.
  const reusablePupil = adultId ? undefined : devicePupil;
  let response;
  try {
    response = await createPupilSession(
      { code: roster.code, pupilId, picturePassword },
      reusablePupil && { userId: pupilId, timeout: FALLBACK_TIMEOUT_MS },
    );
  } catch (error) {
    if (error.code === 'unreachable' || error.status >= 500)
      return signInOffline(roster, reusablePupil, picturePassword);
    // Counted here too, so that going offline gives no extra attempts.
    if (devicePupil && ['wrong_pictures', 'locked_out'].includes(error.code))
      await recordFailure(devicePupil);
    throw error;
  }
  if (adultId) await signOut(adultId);
  return startPupilSession(roster, response, picturePassword);
}
