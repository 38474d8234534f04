import { canOpenLesson, canOpenTrainer } from '../access/index.js';
import { getMean } from '../geometry/index.js';
import { getStars } from '../scoring/index.js';
import { getTrainerInfo } from '../trainers/index.js';

/** The latest due date, in days from today. */
export const MAX_DUE_DAYS = 42;

/**
 * Returns `{title, course, lessons}` for what an assignment refers to, or undefined if `courses`
 * does not have it. A trainer has no course and no lessons.
 */
export function findAssignmentTarget({ kind, targetId }, courses) {
  if (kind === 'trainer') {
    const trainer = getTrainerInfo(targetId);
    return trainer && { title: trainer.title, lessons: [] };
  }
  for (const course of courses) {
    if (kind === 'course' && course.id === targetId)
      return { title: course.title, course, lessons: course.lessons };
    const lesson = kind === 'lesson' && course.lessons.find(({ id }) => id === targetId);
    if (lesson) return { title: lesson.title, course, lessons: [lesson] };
  }
  return undefined;
}

/** Returns whether an account with `entitlement` can open everything in the published `assignment`. */
export function canOpenAssignment(assignment, { courses, entitlement, dailyLessonIds }) {
  if (assignment.kind === 'trainer')
    return canOpenTrainer({ trainerId: assignment.targetId, entitlement });
  const { course, lessons = [] } = findAssignmentTarget(assignment, courses) ?? {};
  return lessons.every((lesson) => canOpenLesson({ lesson, course, entitlement, dailyLessonIds }));
}

/**
 * Summarises one pupil's work on an assignment of `totalCount` lessons or trainer rounds.
 * `scores` has the best score of each finished one.
 */
export function buildAssignmentResult({ scores, totalCount, isStarted }) {
  const doneCount = scores.length;
  const score = doneCount > 0 ? Math.round(getMean(scores)) : null;
  const unfinishedStatus = isStarted ? 'in_progress' : 'not_started';
  return {
    status: doneCount >= totalCount ? 'completed' : unfinishedStatus,
    doneCount,
    totalCount,
    score,
    stars: score === null ? 0 : getStars(score),
  };
}

/**
 * Orders a pupil's `assignments`, given newest first, for their home: the earliest due date first,
 * then overdue ones, which are dropped once they are done.
 */
export function orderPupilAssignments(assignments, today) {
  const currentAssignments = assignments
    .filter(({ dueDate }) => dueDate >= today)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  return [
    ...currentAssignments,
    ...assignments.filter(({ dueDate, isDone }) => dueDate < today && !isDone),
  ];
}
