import { useMutation } from '@tanstack/react-query';
import { useCurrentUser } from '../stores/sessionStore';
import { showErrorToast } from '../stores/toasts';
import { downloadLessons, removeDownloads, useDownloads } from '../sync/downloads';

/** The user's own downloads among `lessonIds`, with actions that report their errors. */
export function useLessonDownloads(lessonIds) {
  const userId = useCurrentUser().id;
  const downloads = useDownloads().filter(
    ({ lessonId, isAutomatic }) => !isAutomatic && lessonIds.includes(lessonId),
  );
  const downloading = useMutation({
    mutationFn: () => downloadLessons(userId, lessonIds),
    onError: (error) => showErrorToast("The download didn't finish", error),
  });
  const removal = useMutation({
    mutationFn: () =>
      removeDownloads(
        userId,
        downloads.map(({ lessonId }) => lessonId),
      ),
    onError: () => showErrorToast("We couldn't remove that download"),
  });
  return {
    downloadedCount: downloads.length,
    isDownloaded: downloads.length === lessonIds.length,
    isDownloading: downloading.isPending,
    startDownload: () => downloading.mutate(),
    removeDownload: () => removal.mutate(),
  };
}
