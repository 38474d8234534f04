import { useAdSlot } from './useAdSlot';

/** Takes no space when no ad may show. It must not share a screen with a canvas. */
export function AdBanner() {
  const adSlot = useAdSlot();
  return adSlot && <adSlot.Banner />;
}
