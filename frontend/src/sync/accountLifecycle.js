import { deleteProfile, fetchProfile, revokeToken } from '../api/accountService';
import { deleteFile, listFileNames } from '../platform/fileStore';
import {
  activateUser,
  getActiveUserId,
  getSession,
  listDeviceChildIds,
  removeDeviceChild,
  removeSession,
  updateStoredUser,
} from '../stores/sessionStore';
import { defineOutboxType, getOutboxItems } from './outbox';
import { getQueryClient } from './queryCache';
import { removeUserRecords } from './recordStore';

/** Children come first, because revoking an adult's token also revokes theirs. */
async function listDependentUserIds(userId) {
  return [...(await listDeviceChildIds(userId)), userId];
}

/** Counts the items that `userId` and their signed-in children can still send. */
export async function countUnsentItems(userId) {
  const userIds = (await listDependentUserIds(userId)).filter((id) => getSession(id));
  const items = userIds.flatMap((id) => getOutboxItems(id));
  return items.filter((item) => item.type !== 'signOut' && !item.refusalMessage).length;
}

/** Removes the sessions, outbox items, downloads and files of `userId` and their children. */
export async function eraseDeviceData(userId) {
  for (const id of await listDependentUserIds(userId)) {
    if (id === getActiveUserId()) await activateUser(null);
    await removeSession(id);
    await removeUserRecords(id);
    getQueryClient(id).clear();
    await Promise.all((await listFileNames(id)).map((fileName) => deleteFile(id, fileName)));
    await removeDeviceChild(id);
  }
}

/** Deletes the account on the server, then on the device. */
export async function deleteAccount(userId) {
  try {
    await deleteProfile(userId);
  } catch (error) {
    // A 401 is also the answer to a repeated deletion whose first response was lost.
    if (error.status === 401) await eraseDeviceData(userId);
    throw error;
  }
  await eraseDeviceData(userId);
}

async function sendSignOut(userId) {
  // Signing in again replaces the stored user, which clears `isSignedOut`.
  const isSignedOut = () => getSession(userId)?.user.isSignedOut;
  // The stored kind is out of date if the response to a guest's registration was lost.
  const { kind } = await fetchProfile(userId);
  const unsentCount = await countUnsentItems(userId);
  if (!isSignedOut()) return;
  // A guest has no credentials, so nobody could reach their data again.
  if (kind === 'guest') return deleteAccount(userId);
  if (unsentCount > 0)
    throw new Error(`Sign-out deferred: ${unsentCount} outbox items are unsent.`);
  await revokeToken(userId);
  if (isSignedOut()) await removeSession(userId);
}

const enqueueSignOut = defineOutboxType('signOut', (userId) =>
  sendSignOut(userId).catch((error) => {
    if (error.status !== 401) throw error;
  }),
);

/**
 * Signs out `userId` and their children, online or not. Each token stays on the device until its
 * queued work has been sent, and is then revoked.
 */
export async function signOut(userId) {
  const userIds = (await listDependentUserIds(userId)).filter((id) => getSession(id));
  if (userIds.includes(getActiveUserId())) await activateUser(null);
  for (const id of userIds) {
    try {
      await updateStoredUser(id, { isSignedOut: true });
      await enqueueSignOut(id);
    } catch {
      // A full device cannot queue the revocation, but must still forget the token.
      await removeSession(id);
    }
  }
}
