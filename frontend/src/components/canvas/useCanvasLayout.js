import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';

const COMPACT_MAX_HEIGHT = 780;

/** Adds `toolbarEdge` ('bottom', 'left' or 'right'), `isLeftHanded` and `isCompact` to useLayout. */
export function useCanvasLayout() {
  const layout = useLayout();
  const isLeftHanded = Boolean(useCurrentUser()?.leftHanded);
  const sideEdge = isLeftHanded ? 'left' : 'right';
  return {
    ...layout,
    isLeftHanded,
    isCompact: layout.height < COMPACT_MAX_HEIGHT,
    toolbarEdge: layout.isTablet || layout.isLandscape ? sideEdge : 'bottom',
  };
}
