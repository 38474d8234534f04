import { fetchProfile, patchProfile } from '../api/accountService';
import { getSession, updateStoredUser } from '../stores/sessionStore';
import { defineOutboxType, getOutboxItems } from './outbox';

function pickStoredFields(userId, fieldNames) {
  const user = getSession(userId)?.user;
  return Object.fromEntries(fieldNames.map((name) => [name, user?.[name]]));
}

// Items name fields instead of holding values, so that they can be sent in any order.
const enqueueFieldNames = defineOutboxType('profile', (userId, fieldNames) =>
  patchProfile(userId, pickStoredFields(userId, fieldNames)),
);

/** Applies profile `fields` at once and queues them for PATCH /me. */
export async function saveProfileFields(userId, fields) {
  await updateStoredUser(userId, fields);
  await enqueueFieldNames(userId, Object.keys(fields));
}

function getUnsentFieldNames(userId) {
  return getOutboxItems(userId, 'profile').flatMap((item) => item.payload);
}

/** Replaces the stored user with the server's, except for fields that the server has not seen. */
export async function refreshProfile(userId) {
  const unsentBeforeFetch = getUnsentFieldNames(userId);
  const user = await fetchProfile(userId);
  const unsentFieldNames = [...unsentBeforeFetch, ...getUnsentFieldNames(userId)];
  await updateStoredUser(userId, { ...user, ...pickStoredFields(userId, unsentFieldNames) });
  return user;
}
