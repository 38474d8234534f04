import { BackHandler } from 'react-native';

/** Ignores Android's back button and back gesture until the returned function is called. */
export function blockBackButton() {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}
