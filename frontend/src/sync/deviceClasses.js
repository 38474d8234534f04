import { fetchSignInRoster } from '../api/classroomService';
import { activateUser, findSignedInUser } from '../stores/sessionStore';
import { eraseDeviceData } from './accountLifecycle';
import { createRecordStore } from './recordStore';

/**
 * The classes whose pupils have signed in here, each `{ userId, createdAt, roster, isStartScreen }`.
 * `userId` is the teacher's. With `isStartScreen`, the device opens on the roster instead of Welcome.
 */
const deviceClasses = createRecordStore('class/', ({ roster }) => roster.id);

/** What checks a pupil's password offline: `{ userId, createdAt, classId, passwordVersion, verifier, failures }`. */
export const devicePupils = createRecordStore('pupil/', ({ userId }) => userId);

const findDeviceClass = (code) =>
  deviceClasses.getRecords().find(({ roster }) => roster.code === code);

const listDevicePupils = (classId) =>
  devicePupils.getRecords().filter((record) => record.classId === classId);

/** The stored roster for `code`, unless the server has since refused that code. */
export function findDeviceRoster(code) {
  const roster = findDeviceClass(code)?.roster;
  return roster?.pupils.length > 0 ? roster : undefined;
}

/** The record of the class that used this device last, or undefined. */
export function useLatestDeviceClass() {
  return deviceClasses.useStore(({ records }) => records.at(-1));
}

export function saveStartClass(roster, teacherId) {
  return deviceClasses.saveRecord({
    userId: teacherId,
    createdAt: Date.now(),
    roster,
    isStartScreen: true,
  });
}

/** Returns to Welcome, or to the guest who had the device before the first pupil. */
export async function leaveStartClass() {
  for (const record of deviceClasses.getRecords())
    await deviceClasses.saveRecord({ ...record, isStartScreen: false });
  await activateUser(findSignedInUser('guest')?.id ?? null);
}

/** Erases deleted pupils, and forgets passwords that the teacher has reset. */
async function applyRoster(roster) {
  const record = deviceClasses.getRecords().find((other) => other.roster.id === roster.id);
  if (record) await deviceClasses.saveRecord({ ...record, roster });
  for (const devicePupil of listDevicePupils(roster.id)) {
    const pupil = roster.pupils.find(({ id }) => id === devicePupil.userId);
    if (!pupil) await eraseDeviceData(devicePupil.userId);
    else if (pupil.passwordVersion > devicePupil.passwordVersion)
      await devicePupils.saveRecord({
        ...devicePupil,
        passwordVersion: pupil.passwordVersion,
        verifier: null,
      });
  }
}

/** Forgets the names behind a refused code. The pupils' work is erased only if their class is deleted. */
async function applyRefusal(record, { code }) {
  await deviceClasses.saveRecord({ ...record, roster: { ...record.roster, pupils: [] } });
  if (code !== 'class_deleted') return;
  for (const { userId } of listDevicePupils(record.roster.id)) await eraseDeviceData(userId);
}

/** Resolves to the roster for `code`: the server's, or this device's while the server is unreachable. */
export async function loadSignInRoster(code) {
  let roster;
  try {
    roster = await fetchSignInRoster({ code, classId: findDeviceClass(code)?.roster.id });
  } catch (error) {
    const record = findDeviceClass(code);
    if (record && error.isRefusal) await applyRefusal(record, error);
    const deviceRoster = findDeviceRoster(code);
    if (!deviceRoster) throw error;
    return deviceRoster;
  }
  await applyRoster(roster);
  return roster;
}
