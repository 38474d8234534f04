import { canOpenLesson } from '@sureline/core/access';
import { ApiError, createNotFoundError } from '../../http/errors.js';

/** Returns `{lesson, course}` for a published lesson, or throws a 404. */
export function getPublishedEntry(catalogue, lessonId) {
  const entry = catalogue.entriesByLessonId.get(lessonId);
  if (!entry) throw createNotFoundError('lesson');
  return entry;
}

/** Throws a 404 if `lessonId` is not published, and a 403 if it is locked for `user`. */
export async function assertCanOpenLesson({ pool, domains }, { catalogue, user, lessonId }) {
  const facts = {
    ...getPublishedEntry(catalogue, lessonId),
    entitlement: user.entitlement,
    dailyLessonIds: catalogue.dailyLessonIds,
  };
  if (canOpenLesson(facts)) return;

  const assignedLessonIds = (
    await Promise.all(domains.map((domain) => domain.listAssignedLessonIds?.(pool, user) ?? []))
  ).flat();
  if (canOpenLesson({ ...facts, assignedLessonIds })) return;
  throw new ApiError(403, 'premium_required', 'This lesson is part of Sureline Premium.');
}
