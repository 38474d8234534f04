import { fetchProfile, patchProfile } from '../api/accountService';
import { getSession, updateStoredUser } from '../stores/sessionStore';
import { defineOutboxType, getOutboxItems, removeOutboxItem } from './outbox';

const enqueueFields = defineOutboxType('profile', patchProfile);

function getUnsentFields(userId) {
  return Object.assign({}, ...getOutboxItems(userId, 'profile').map((item) => item.payload));
}

/** Queues profile `fields` for PATCH /me and applies them on the device. */
export async function saveProfileFields(userId, fields) {
  // The new item replaces the earlier ones, so that a late retry cannot restore an old value.
  const earlierItems = getOutboxItems(userId, 'profile');
  await enqueueFields(userId, { ...getUnsentFields(userId), ...fields });
  await Promise.all([updateStoredUser(userId, fields), ...earlierItems.map(removeOutboxItem)]);
}

/** Replaces the stored user with the server's, except for fields that the server has not seen. */
export async function refreshProfile(userId) {
  const sessionBeforeFetch = getSession(userId);
  const unsentFields = getUnsentFields(userId);
  const user = await fetchProfile(userId);
  // A daily, purchase or setting that was stored during the request may be missing from `user`.
  if (getSession(userId) !== sessionBeforeFetch) return refreshProfile(userId);
  await updateStoredUser(userId, { ...user, ...unsentFields });
  return user;
}
