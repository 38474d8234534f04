import { addPinFailure, NO_PIN_FAILURES, verifyPin } from '@sureline/core/family';
import { putPin } from '../api/familyService';
import { createRecordStore } from './recordStore';

const EMPTY_RECORD = {
  createdAt: 0,
  childIds: [],
  pinVerifier: null,
  pinFailures: NO_PIN_FAILURES,
};

/** What this device knows of each adult's family. It is readable offline and from a child's profile. */
const familyRecords = createRecordStore('family/', ({ userId }) => userId);

function findRecord(records, adultId) {
  return records.find(({ userId }) => userId === adultId) ?? EMPTY_RECORD;
}

export function getFamilyRecord(adultId) {
  return findRecord(familyRecords.getRecords(), adultId);
}

export function useFamilyRecord(adultId) {
  return familyRecords.useStore(({ records }) => findRecord(records, adultId));
}

export function updateFamilyRecord(adultId, fields) {
  return familyRecords.saveRecord({ ...getFamilyRecord(adultId), ...fields, userId: adultId });
}

/** Sets the PIN on the server and on this device. Replacing a PIN requires `password`. */
export async function savePin(adultId, { pin, password }) {
  const pinVerifier = await putPin(adultId, { pin, password });
  await updateFamilyRecord(adultId, { pinVerifier, pinFailures: NO_PIN_FAILURES });
}

/** Resolves to whether `pin` is accepted. Failures outlive a restart, and a lockout refuses any PIN. */
export async function submitPin(adultId, pin) {
  const { pinVerifier, pinFailures } = getFamilyRecord(adultId);
  if (!pinVerifier || pinFailures.lockedUntil > Date.now()) return false;
  if (!verifyPin(pin, pinVerifier)) {
    await updateFamilyRecord(adultId, { pinFailures: addPinFailure(pinFailures, Date.now()) });
    return false;
  }
  if (pinFailures.failureCount > 0)
    await updateFamilyRecord(adultId, { pinFailures: NO_PIN_FAILURES });
  return true;
}
