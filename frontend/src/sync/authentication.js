import { listFileNames, moveFileToUser } from '../platform/fileStore';
import { getSession, startSession } from '../stores/sessionStore';
import { eraseDeviceData, signOut } from './accountLifecycle';
import { reassignDownloads } from './downloads';
import { reassignOutboxItems } from './outbox';
import { isQueryFileName } from './queryCache';
import { createRecordStore } from './recordStore';

/**
 * A merge is `{ userId, email, createdAt }`: the guest `userId` is signing in as `email`. It is
 * stored before the request, because the server deletes the guest even if its response is lost.
 * The next sign-in as `email` then completes the merge.
 */
const guestMerges = createRecordStore('guestMerge/', (merge) => merge.userId);

async function moveGuestData(guestId, userId) {
  // Cached responses describe the guest, so they are not moved.
  const fileNames = (await listFileNames(guestId)).filter((name) => !isQueryFileName(name));
  for (const fileName of fileNames) await moveFileToUser(guestId, fileName, userId);
  await reassignDownloads(guestId, userId);
  await reassignOutboxItems(guestId, userId);
}

/**
 * Starts the session that `requestSession(credentials)` resolves to. An active guest's outbox,
 * drafts and downloads pass to that account. `credentials.email` must be normalised.
 */
export async function authenticate(requestSession, credentials) {
  const { email } = credentials;
  const previousUser = getSession()?.user;
  if (previousUser?.kind === 'guest') {
    await guestMerges.saveRecord({ userId: previousUser.id, email, createdAt: Date.now() });
  }

  const session = await requestSession(credentials);
  const userId = session.user.id;
  // A guest who registers keeps their id, so there is nothing to move.
  await guestMerges.removeRecord({ userId });
  const merges = guestMerges.getRecords().filter((merge) => merge.email === email);
  for (const merge of merges) await moveGuestData(merge.userId, userId);
  await startSession(session);
  for (const merge of merges) await eraseDeviceData(merge.userId);
  if (previousUser?.kind === 'adult' && previousUser.id !== userId) await signOut(previousUser.id);
}
