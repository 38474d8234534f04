import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCourses } from '../../hooks/useCourses';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { getLessonQueryOptions, useLesson } from '../../hooks/useLesson';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useCurrentUser } from '../../stores/sessionStore';
import { openDraftStorage } from '../../sync/lessonDrafts';
import { LoadingView, QueryView, Screen } from '../ui';

const OFFLINE_MESSAGE = "This lesson isn't on this device yet. It will open once you're online.";

/**
 * Renders `children({lesson, draft, draftStorage})` once the lesson can start, its status until
 * then, and `lockedView` if it needs premium. Access is checked only here, and not for a draft, so
 * a lesson that has started can always be finished. Give it `key={lessonId}`.
 */
export function LessonLoader({ lessonId, lockedView, children }) {
  const userId = useCurrentUser()?.id;
  const [draftStorage] = useState(() => openDraftStorage(userId, lessonId));
  const draftQuery = useDeviceQuery(draftStorage.readDraft);
  const lessonQuery = useLesson(lessonId);
  const coursesQuery = useCourses();
  const isLockedOnDevice = useLessonAccess().isLessonLocked(lessonId);
  const isLocked = isLockedOnDevice || lessonQuery.error?.code === 'premium_required';
  const queryClient = useQueryClient();
  const [loaded, setLoaded] = useState(null);

  // Buying premium from `lockedView` makes the server's earlier refusal obsolete.
  useEffect(() => {
    if (isLockedOnDevice) return;
    const { queryKey } = getLessonQueryOptions(lessonId);
    queryClient.refetchQueries(
      { queryKey, predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }, [isLockedOnDevice, lessonId, queryClient]);

  if (loaded) return children(loaded);

  const draft = draftQuery.data;
  const isChecking = draftQuery.isPending || coursesQuery.isLoading;
  const lesson = draft?.lesson ?? (isChecking || isLocked ? null : lessonQuery.data);
  if (lesson) setLoaded({ lesson, draft, draftStorage });

  function renderStatus() {
    if (isChecking) return <LoadingView />;
    if (isLocked) return lockedView;
    return (
      <QueryView query={lessonQuery} offlineMessage={OFFLINE_MESSAGE}>
        {() => null}
      </QueryView>
    );
  }

  return (
    <Screen title={coursesQuery.data?.lessonsById.get(lessonId)?.title ?? 'Lesson'} back="close">
      {renderStatus()}
    </Screen>
  );
}
