import { shouldShowAds } from '@sureline/core/access';
import { getServices } from '../../config/services';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../stores/sessionStore';

/**
 * An ad vendor, handed to startApp as `adSlot`.
 *
 * @typedef {object} AdSlot
 * @property {React.ComponentType} Banner A strip that sets its own height.
 * @property {React.ComponentType<{onClose: Function}>} Interstitial Fills its parent. It may call
 *   `onClose` early, for example when it has no ad to show.
 */

/** The AdSlot, or null when no ad may show: no vendor, no connection, premium or a child. */
export function useAdSlot() {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  return isOnline && shouldShowAds({ user, now: new Date() }) ? getServices().adSlot : null;
}
