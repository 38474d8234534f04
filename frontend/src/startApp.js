import './config/zodConfig';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';
import { App } from './App';
import { configureServices } from './config/services';
import { watchConnectivity } from './platform/connectivity';
import { getServerUrl } from './platform/serverUrl';

/** Starts the app with an entry point's vendors: `{ billing?, adSlot? }`. */
export function startApp(vendors = {}) {
  SplashScreen.preventAutoHideAsync();
  // On by default on phones. On the web it keeps hidden tabs out of the keyboard's focus order.
  enableScreens();
  configureServices({ serverUrl: getServerUrl(), ...vendors });
  watchConnectivity();
  registerRootComponent(App);
}
