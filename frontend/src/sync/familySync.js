import { canOpenLesson } from '@sureline/core/access';
import { listChildLessons } from '@sureline/core/family';
import { fetchCourses } from '../api/courseService';
import { createChildSession, fetchFamily } from '../api/familyService';
import { deleteFile, listFileNames, readJsonFile } from '../platform/fileStore';
import { addSession, getSession } from '../stores/sessionStore';
import { eraseDeviceData } from './accountLifecycle';
import { deleteArtworkFiles } from './artworkFiles';
import { downloadLessons, getDownloads } from './downloads';
import { getFamilyRecord, updateFamilyRecord } from './familyRecords';
import { refreshProfile } from './profileSync';
import { getQueryClient, isQueryFileName } from './queryCache';

export function isSignedIn(userId) {
  const session = getSession(userId);
  return session !== null && !session.user.isSignedOut;
}

/** The id of the adult who heads the family of `user`. Guests and pupils have none. */
export function getFamilyAdultId(user) {
  if (user?.kind === 'adult') return user.id;
  return user?.kind === 'child' && !user.classId ? user.ownerId : null;
}

/** Gives this device a session for `childId`, unless it has one. */
export async function ensureChildSession(adultId, childId) {
  if (isSignedIn(childId)) return;
  const session = await createChildSession(adultId, childId);
  if (isSignedIn(adultId)) await addSession(session);
}

/** Keeps the lessons of a child's home on the device. */
export async function downloadChildLessons({ id, entitlement }) {
  const courses = await getQueryClient(id).ensureQueryData({
    queryKey: ['courses'],
    queryFn: fetchCourses,
  });
  const downloadedIds = getDownloads(id).map(({ lessonId }) => lessonId);
  const missingIds = listChildLessons(courses)
    .filter((lesson) => canOpenLesson({ lesson, course: lesson.course, entitlement }))
    .map((lesson) => lesson.id)
    .filter((lessonId) => !downloadedIds.includes(lessonId));
  await downloadLessons(id, missingIds);
}

/** Erases a deleted child from this device, with the pages and pictures of theirs that the adult cached. */
export async function eraseChildData(adultId, childId) {
  await eraseDeviceData(childId);
  const queryFileNames = (await listFileNames(adultId)).filter(isQueryFileName);
  for (const fileName of queryFileNames.filter((name) => name.includes(childId))) {
    const galleryPages = (await readJsonFile(adultId, fileName))?.state.data.pages ?? [];
    for (const { id } of galleryPages.flatMap((page) => page.artworks))
      await deleteArtworkFiles(adultId, id);
    await deleteFile(adultId, fileName);
  }
}

async function prepareChildProfile(adultId, child) {
  if (isSignedIn(child.id)) {
    // A 401 removes the stored session, which the next call replaces.
    await refreshProfile(child.id).catch((error) => {
      if (error.status !== 401) throw error;
    });
  }
  await ensureChildSession(adultId, child.id);
}

/**
 * Fetches the family of `adultId` and prepares this device to switch profiles offline: it stores
 * the PIN verifier and a session for each child, and erases children that were deleted elsewhere.
 */
export async function refreshFamily(adultId) {
  const { pinVerifier, overviews } = await fetchFamily(adultId);
  const childIds = overviews.map(({ child }) => child.id);
  for (const childId of getFamilyRecord(adultId).childIds) {
    if (!childIds.includes(childId)) await eraseChildData(adultId, childId);
  }
  if (pinVerifier && isSignedIn(adultId))
    await updateFamilyRecord(adultId, { pinVerifier, childIds });
  await Promise.all(overviews.map(({ child }) => prepareChildProfile(adultId, child)));
  return { hasPin: pinVerifier !== null, overviews };
}
