import { randomUUID } from 'node:crypto';
import { MAX_PIN_ATTEMPTS } from '@sureline/core/family';
import { createErrorHandler, createUser, startMemoryApi } from '../../../test/native/memoryApi';
import {
  activateUser,
  addSession,
  getActiveUserId,
  getSession,
  startSession,
} from '../stores/sessionStore';
import { leaveStartClass, loadSignInRoster } from './deviceClasses';
import { isSignedIn } from './familySync';
import { signInPupil } from './pupilSignIn';

const PASSWORD = ['sun', 'boat', 'fish'];
const WRONG_PASSWORD = ['sun', 'fish', 'boat'];

jest.useFakeTimers();

/** Signs a pupil in online and hands the device on. */
async function setUpClassDevice() {
  const classId = randomUUID();
  const pupil = createUser({ kind: 'child', classId, ownerId: randomUUID() });
  const roster = {
    id: classId,
    code: classId,
    pupils: [
      { id: pupil.id, passwordVersion: 1 },
      { id: randomUUID(), passwordVersion: 1 },
    ],
  };
  const { routes, session } = startMemoryApi({ user: pupil });
  routes['POST /auth/pupil'] = () => ({ ...session, passwordVersion: 1 });
  const submitPassword = (password) => signInPupil(roster, pupil.id, password);
  await submitPassword(PASSWORD);
  await activateUser(null);

  function stopServer() {
    routes['POST /auth/class'] = createErrorHandler(503, 'unreachable');
    routes['POST /auth/pupil'] = createErrorHandler(503, 'unreachable');
  }

  function receiveRoster(pupils) {
    routes['POST /auth/class'] = () => ({ ...roster, pupils });
    return loadSignInRoster(roster.code);
  }

  return { pupil, roster, routes, submitPassword, stopServer, receiveRoster };
}

test('offline, the correct password activates a pupil who has signed in before', async () => {
  const { pupil, submitPassword, stopServer } = await setUpClassDevice();
  stopServer();
  await submitPassword(PASSWORD);
  expect(getActiveUserId()).toBe(pupil.id);
});

test('offline, a wrong password activates nobody', async () => {
  const { submitPassword, stopServer } = await setUpClassDevice();
  stopServer();
  await expect(submitPassword(WRONG_PASSWORD)).rejects.toMatchObject({ code: 'wrong_pictures' });
  expect(getActiveUserId()).toBeNull();
});

test('offline, a pupil who is new to the device is told to connect', async () => {
  const { roster, stopServer } = await setUpClassDevice();
  stopServer();
  await expect(signInPupil(roster, roster.pupils[1].id, PASSWORD)).rejects.toMatchObject({
    code: 'needs_connection',
  });
});

test('failures made online count towards the offline lockout', async () => {
  const { routes, submitPassword, stopServer } = await setUpClassDevice();
  routes['POST /auth/pupil'] = createErrorHandler(400, 'wrong_pictures');
  for (let count = 0; count < MAX_PIN_ATTEMPTS; count++)
    await expect(submitPassword(WRONG_PASSWORD)).rejects.toThrow();
  stopServer();
  await expect(submitPassword(PASSWORD)).rejects.toMatchObject({ code: 'locked_out' });
});

test('the device does not override a refusal by the server', async () => {
  const { routes, submitPassword } = await setUpClassDevice();
  routes['POST /auth/pupil'] = createErrorHandler(403, 'sign_in_closed');
  await expect(submitPassword(PASSWORD)).rejects.toMatchObject({ code: 'sign_in_closed' });
});

test('a password that the teacher has reset stops working offline', async () => {
  const { pupil, receiveRoster, submitPassword, stopServer } = await setUpClassDevice();
  await receiveRoster([{ id: pupil.id, passwordVersion: 2 }]);
  stopServer();
  await expect(submitPassword(PASSWORD)).rejects.toMatchObject({ code: 'needs_connection' });
});

test('a pupil who is no longer on the roster is erased from the device', async () => {
  const { pupil, roster, receiveRoster } = await setUpClassDevice();
  await receiveRoster(roster.pupils.slice(1));
  expect(getSession(pupil.id)).toBeNull();
});

test('a changed class code keeps the sessions that send queued work', async () => {
  const { pupil, roster, routes } = await setUpClassDevice();
  routes['POST /auth/class'] = createErrorHandler(404, 'class_not_found');
  await expect(loadSignInRoster(roster.code)).rejects.toMatchObject({ code: 'class_not_found' });
  expect(isSignedIn(pupil.id)).toBe(true);
});

test('the pupils of a deleted class are erased from the device', async () => {
  const { pupil, roster, routes } = await setUpClassDevice();
  routes['POST /auth/class'] = createErrorHandler(410, 'class_deleted');
  await expect(loadSignInRoster(roster.code)).rejects.toMatchObject({ code: 'class_deleted' });
  expect(getSession(pupil.id)).toBeNull();
});

test('a pupil’s sign-in signs the adult out', async () => {
  const adult = createUser({ kind: 'adult' });
  await startSession({ token: 'adult-token', user: adult });
  await setUpClassDevice();
  expect(isSignedIn(adult.id)).toBe(false);
});

test('leaving the class returns to the guest who had the device', async () => {
  const guest = createUser();
  await startSession({ token: 'guest-token', user: guest });
  await setUpClassDevice();
  await leaveStartClass();
  expect(getActiveUserId()).toBe(guest.id);
});

test('a pupil’s sign-in also signs out an adult who is not the active user', async () => {
  const adult = createUser({ kind: 'adult' });
  await addSession({ token: 'adult-token', user: adult });
  await setUpClassDevice();
  expect(isSignedIn(adult.id)).toBe(false);
});
