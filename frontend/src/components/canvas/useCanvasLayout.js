import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';

const COMPACT_MAX_HEIGHT = 780;

/** Adds `toolbarEdge` ('bottom', 'left' or 'right'), `isLeftHanded` and `isCompact` to useLayout. */
export function useCanvasLayout() {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const isLeftHanded = Boolean(useCurrentUser()?.leftHanded);
  const sideEdge = isLeftHanded ? 'left' : 'right';
  return {
    ...layout,
    isLeftHanded,
    isCompact: layout.height - insets.top - insets.bottom < COMPACT_MAX_HEIGHT,
    toolbarEdge: layout.isTablet || layout.isLandscape ? sideEdge : 'bottom',
  };
}
