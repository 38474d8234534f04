import { exportDrawingPng } from '../components/canvas';
import { createId } from '../platform/createId';
import { listFileNames, moveFileToUser } from '../platform/fileStore';
import { getSession, startSession } from '../stores/sessionStore';
import { eraseDeviceData, signOut } from './accountLifecycle';
import { saveArtwork } from './artworkSync';
import { reassignDownloads } from './downloads';
import { listDraftLessonIds, openDraftStorage } from './lessonDrafts';
import { reassignOutboxItems } from './outbox';
import { isQueryFileName } from './queryCache';
import { createRecordStore } from './recordStore';

/**
 * A merge is `{ userId, email, createdAt }`: the guest `userId` is signing in as `email`. It is
 * stored before the request, because the server deletes the guest even if its response is lost.
 * The next sign-in as `email` then completes the merge.
 */
const guestMerges = createRecordStore('guestMerge/', (merge) => merge.userId);

/** Deletes the user's draft of `lessonId`, if there is one, after saving its picture as an artwork. */
async function archiveDraft(userId, lessonId) {
  const draftStorage = openDraftStorage(userId, lessonId);
  const draft = await draftStorage.readDraft();
  const drawing = draft?.work.drawing;
  if (drawing?.strokes.length > 0) {
    await saveArtwork(userId, {
      id: createId(),
      title: `${draft.lesson.title} (unfinished)`,
      drawing,
      pngBytes: await exportDrawingPng(drawing),
    });
  }
  if (draft) await draftStorage.deleteDraft();
}

/** A lesson has one draft. The guest's is the more recent, so it displaces the account's. */
async function moveGuestDrafts(guestId, userId) {
  for (const lessonId of await listDraftLessonIds(guestId)) {
    const guestStorage = openDraftStorage(guestId, lessonId);
    const draft = await guestStorage.readDraft();
    if (draft?.work.drawing.strokes.length > 0) {
      await archiveDraft(userId, lessonId);
      await openDraftStorage(userId, lessonId).writeDraft(draft);
    }
    await guestStorage.deleteDraft();
  }
}

async function moveGuestData(guestId, userId) {
  await moveGuestDrafts(guestId, userId);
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
export async function authenticateUser(requestSession, credentials) {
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
