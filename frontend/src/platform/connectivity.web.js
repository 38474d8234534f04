import { onlineManager } from '@tanstack/react-query';

/** onlineManager and focusManager follow browser events already, but assume an online start. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
