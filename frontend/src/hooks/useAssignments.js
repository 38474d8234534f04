import { orderPupilAssignments } from '@sureline/core/classroom';
import { useQuery } from '@tanstack/react-query';
import { fetchAssignments } from '../api/classroomService';
import { useCurrentUser } from '../stores/sessionStore';
import { downloadLessons } from '../sync/downloads';
import { useSkillProfile } from './useSkillProfile';
import { useToday } from './useToday';

export const ASSIGNMENTS_QUERY_KEY = ['assignments'];

function useServerAssignments() {
  const isPupil = Boolean(useCurrentUser().classId);
  return (
    useQuery({ queryKey: ASSIGNMENTS_QUERY_KEY, queryFn: fetchAssignments, enabled: isPupil })
      .data ?? []
  );
}

/** The active pupil's assignments in display order. Other users have none. */
export function useAssignments() {
  const { skills } = useSkillProfile().profile;
  // A round counts as soon as it is played, although the server may not have it yet.
  const hasNewRound = ({ kind, targetId, assignedAt }) =>
    kind === 'trainer' && new Date(skills[targetId]?.lastPlayedAt) >= new Date(assignedAt);
  const assignments = useServerAssignments().map((assignment) => ({
    ...assignment,
    isDone: assignment.isDone || hasNewRound(assignment),
  }));
  return orderPupilAssignments(assignments, useToday());
}

export function useAssignedLessonIds() {
  return useServerAssignments().flatMap(({ lessonIds }) => lessonIds);
}

/** Keeps the active pupil's unfinished assignments on the device. */
export function useAssignmentDownloads() {
  const pupilId = useCurrentUser().id;
  const lessonIds = useAssignments()
    .filter(({ isDone }) => !isDone)
    .flatMap((assignment) => assignment.lessonIds);
  useQuery({
    queryKey: ['assignmentDownloads', lessonIds],
    queryFn: () => downloadLessons(pupilId, lessonIds).then(() => null),
    persister: undefined,
  });
}
