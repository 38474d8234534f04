import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the device's network and foreground state to onlineManager and focusManager. */
export function watchConnectivity() {
  // On iOS, NetInfo otherwise polls a third-party host for isInternetReachable, which is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
