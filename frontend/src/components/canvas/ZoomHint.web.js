import { AppText } from '../ui';

/** Tells a mouse user how to zoom the canvas. */
export function ZoomHint() {
  if (!window.matchMedia('(pointer: fine)').matches) return null;
  return (
    <AppText variant="caption" muted centered>
      To zoom, hold Ctrl and scroll over your drawing.
    </AppText>
  );
}
