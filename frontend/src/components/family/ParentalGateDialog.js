import { createRandom } from '@sureline/core/random';
import { useEffect, useState } from 'react';
import { createId } from '../../platform/createId';
import { speakText } from '../../platform/speech';
import { AppText, Dialog } from '../ui';
import { PinPad } from './PinPad';

const PRODUCT_LENGTH = 3;

/** Returns two factors whose product has PRODUCT_LENGTH digits. */
function pickFactors() {
  const random = createRandom(createId());
  return [random.nextInteger(26, 49), random.nextInteger(4, 9)];
}

/**
 * Stops a young child where there is no PIN to ask for. Calls `onAccepted` once a multiplication
 * is solved; a wrong answer replaces it. `message` says what lies behind the gate.
 */
export function ParentalGateDialog({ message, onAccepted, onClose }) {
  const [[multiplicand, multiplier], setFactors] = useState(pickFactors);
  const [answer, setAnswer] = useState('');
  const [wasRefused, setWasRefused] = useState(false);
  useEffect(() => speakText('Ask a grown-up to help.'), []);

  function changeAnswer(nextAnswer) {
    if (nextAnswer.length < PRODUCT_LENGTH) return setAnswer(nextAnswer);
    setAnswer('');
    if (Number(nextAnswer) === multiplicand * multiplier) return onAccepted();
    setWasRefused(true);
    setFactors(pickFactors());
  }

  return (
    <Dialog title="Ask a grown-up" onClose={onClose}>
      <AppText aria-live="polite" variant={wasRefused ? 'strong' : 'body'} centered>
        {wasRefused ? 'Not quite. Try this one.' : message}
      </AppText>
      <AppText aria-live="polite" variant="display" centered>
        {`${multiplicand} × ${multiplier}`}
      </AppText>
      <PinPad value={answer} length={PRODUCT_LENGTH} onChange={changeAnswer} />
    </Dialog>
  );
}
