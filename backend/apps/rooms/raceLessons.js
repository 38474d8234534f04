import { isLessonFree } from '@sureline/core/access';
import { CHILD_TOLERANCE_SCALE } from '@sureline/core/family';
import { scaleTolerance } from '@sureline/core/lessons';
import { buildRaceLesson, getRaceSteps, isOfferedForRace } from '@sureline/core/rooms';
import { findUser } from '../accounts/users.js';
import { assertCanOpenLesson } from '../courses/access.js';
import { getCatalogue } from '../courses/catalogue.js';
import { findLesson, listLessons } from '../courses/queries.js';
import { createRoomError } from './errors.js';
import { pickItem } from './names.js';

/** Returns the lesson as `user` races it. The server and the device score against this one copy. */
export async function loadRaceLesson(database, lessonId, user) {
  const lesson = buildRaceLesson(await findLesson(database, lessonId));
  return user?.kind === 'child' ? scaleTolerance(lesson, CHILD_TOLERANCE_SCALE) : lesson;
}

/** Returns `{lesson, course}` for those of the catalogue's `entries` that make a good race. */
export async function selectOfferedLessons(database, entries) {
  const lessons = await listLessons(
    database,
    entries.map(({ lesson }) => lesson.id),
  );
  return entries
    .map(({ course }, index) => ({ lesson: buildRaceLesson(lessons[index]), course }))
    .filter(({ lesson, course }) => isOfferedForRace(lesson, course));
}

/** Picks a free lesson, preferring offered ones, and among them those for `audience`. */
async function pickFreeLessonId(database, catalogue, audience) {
  const freeEntries = [...catalogue.entriesByLessonId.values()].filter(isLessonFree);
  const offered = await catalogue.getCachedValue('freeRaceLessons', () =>
    selectOfferedLessons(database, freeEntries),
  );
  const preferred = offered.filter(({ course }) => course.audience === audience);
  const candidates = [preferred, offered, freeEntries].find((entries) => entries.length > 0);
  if (!candidates) throw createRoomError('lesson_not_raceable');
  return pickItem(candidates).lesson.id;
}

/** Returns `requestedId` if `host` may race it, or a free lesson if none is requested. */
export async function resolveRaceLessonId(context, host, requestedId, audience = 'general') {
  const { pool } = context;
  const catalogue = await getCatalogue(pool);
  const lessonId = requestedId ?? (await pickFreeLessonId(pool, catalogue, audience));
  const user = await findUser(pool, host.id);
  await assertCanOpenLesson(context, { catalogue, user, lessonId });
  if (getRaceSteps(await loadRaceLesson(pool, lessonId)).length === 0)
    throw createRoomError('lesson_not_raceable');
  return lessonId;
}
