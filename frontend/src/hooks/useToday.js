import { getLocalDate } from '@sureline/core/streak';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribeFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFocus();
  };
}

/** The local date as YYYY-MM-DD. It changes at midnight and with the time zone. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}
