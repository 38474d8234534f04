import { useEffect, useState } from 'react';
import { AppButton, Screen } from '../ui';
import { useAdSlot } from './useAdSlot';

const DURATION_MS = 4000;

/** Shows a free user one short ad, then `children`. Mount it after the work has been saved. */
export function InterstitialGate({ children }) {
  const adSlot = useAdSlot();
  const [isOpen, setIsOpen] = useState(adSlot !== null);
  const closeAd = () => setIsOpen(false);

  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setTimeout(() => setIsOpen(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!isOpen || !adSlot) return children;
  return (
    <Screen
      title="Your picture is saved"
      footer={<AppButton title="Skip ad" variant="outline" onPress={closeAd} />}
    >
      <adSlot.Interstitial onClose={closeAd} />
    </Screen>
  );
}
