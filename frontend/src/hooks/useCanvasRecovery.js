import { useQuery } from '@tanstack/react-query';
import { showToast } from '../stores/toasts';
import { recoverCanvasDrafts } from '../sync/canvasRecovery';

const RECOVERY_INTERVAL_MS = 60_000;

/** Recovers shared pictures at sign-in, on return to the app, and as their rooms close. */
export function useCanvasRecovery(userId) {
  useQuery({
    queryKey: ['canvasRecovery', userId],
    async queryFn() {
      const artworkCount = await recoverCanvasDrafts(userId);
      if (artworkCount > 0) {
        showToast('Saved to your Gallery', {
          message: 'We kept what you drew together.',
          icon: 'images',
        });
      }
      return artworkCount;
    },
    persister: undefined,
    networkMode: 'always',
    staleTime: 0,
    retry: false,
    refetchInterval: RECOVERY_INTERVAL_MS,
  });
}
