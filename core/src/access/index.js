export const PLAN_DURATION_DAYS = { weekly: 7, monthly: 30, yearly: 365 };
export const PLAN_IDS = Object.keys(PLAN_DURATION_DAYS);
export const FREE_TRAINER_IDS = ['dotToDot', 'circles', 'hatching'];
const FREE_SESSIONS_PER_DAY = 1;

/** Returns whether `entitlement` is active at `now`. A null `expiresAt` never expires. */
export function isPremium(entitlement, now = new Date()) {
  if (!entitlement?.isPro) return false;
  return entitlement.expiresAt == null || new Date(entitlement.expiresAt) > new Date(now);
}

/** Returns whether `lesson` is open to every user on every day. */
export function isLessonFree({ lesson, course }) {
  const isStartLesson = Boolean(course?.startFor) && course.lessons[0]?.id === lesson.id;
  return Boolean(course?.isFree || lesson.isFree || isStartLesson);
}

export function canOpenLesson({
  lesson,
  course,
  entitlement,
  dailyLessonIds = [],
  assignedLessonIds = [],
  now,
}) {
  return (
    isLessonFree({ lesson, course }) ||
    isPremium(entitlement, now) ||
    dailyLessonIds.includes(lesson.id) ||
    assignedLessonIds.includes(lesson.id)
  );
}

export function canOpenTrainer({ trainerId, entitlement, assignedTrainerIds = [], now }) {
  return (
    FREE_TRAINER_IDS.includes(trainerId) ||
    isPremium(entitlement, now) ||
    assignedTrainerIds.includes(trainerId)
  );
}

/** `usedSessionCount` is the number of sessions that the user created or joined today. */
export function canStartSession({ entitlement, usedSessionCount, isClassRoom = false, now }) {
  return isClassRoom || isPremium(entitlement, now) || usedSessionCount < FREE_SESSIONS_PER_DAY;
}

export function shouldShowAds({ user, now }) {
  return user != null && user.kind !== 'child' && !isPremium(user.entitlement, now);
}
