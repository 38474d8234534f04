import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the device's network and foreground state to onlineManager and focusManager. */
export function watchConnectivity(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
