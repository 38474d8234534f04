import { PIN_LENGTH } from '@sureline/core/family';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useEffect, useState } from 'react';
import { submitPin, useFamilyRecord } from '../../sync/familyRecords';
import { AppButton, AppText, Dialog, showErrorToast } from '../ui';
import { PinPad } from './PinPad';
import { PinResetForm } from './PinResetForm';

const CLOCK_INTERVAL_MS = 1000;

function useIsBefore(deadline) {
  const [now, setNow] = useState(Date.now);
  const isBefore = now < deadline;
  useEffect(() => {
    if (!isBefore) return undefined;
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isBefore]);
  return isBefore;
}

function PinEntry({ adultId, lockedUntil, onAccepted }) {
  const [pin, setPin] = useState('');
  const [wasRefused, setWasRefused] = useState(false);
  const isLocked = useIsBefore(lockedUntil);

  async function changePin(nextPin) {
    setPin(nextPin);
    setWasRefused(false);
    if (nextPin.length !== PIN_LENGTH) return;
    const isAccepted = await submitPin(adultId, nextPin).catch((error) =>
      showErrorToast("We couldn't check the PIN", error),
    );
    setPin('');
    setWasRefused(!isAccepted);
    if (isAccepted) onAccepted();
  }

  function getMessage() {
    if (!isLocked)
      return wasRefused ? "That's not the PIN. Try again." : 'Enter your PIN to switch.';
    return `Too many tries. Try again in ${formatDistanceToNowStrict(lockedUntil, { roundingMethod: 'ceil', unit: 'minute' })}.`;
  }

  return (
    <>
      <AppText aria-live="polite" variant={isLocked || wasRefused ? 'strong' : 'body'} centered>
        {getMessage()}
      </AppText>
      <PinPad value={pin} disabled={isLocked} onChange={changePin} />
    </>
  );
}

/** Asks for the PIN of `adultId`, or for the password that resets it, then calls `onAccepted`. */
export function PinDialog({ adultId, onAccepted, onClose }) {
  const { pinVerifier, pinFailures } = useFamilyRecord(adultId);
  const [isResetting, setIsResetting] = useState(false);

  if (isResetting || !pinVerifier) {
    return (
      <Dialog title="Choose a new PIN" onClose={onClose}>
        <PinResetForm adultId={adultId} onSaved={onAccepted} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Ask a grown-up" onClose={onClose}>
      <PinEntry adultId={adultId} lockedUntil={pinFailures.lockedUntil} onAccepted={onAccepted} />
      <AppButton title="Forgotten your PIN?" variant="text" onPress={() => setIsResetting(true)} />
    </Dialog>
  );
}
