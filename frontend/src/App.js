import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ChildStatusView } from './components/child';
import {
  ConfirmationHost,
  ControlSizeContext,
  StatusViewContext,
  ToastHost,
} from './components/ui';
import { RootNavigator } from './navigation/RootNavigator';
import { restoreSessions, useCurrentUser } from './stores/sessionStore';
import { restoreOutbox, watchOutboxTriggers } from './sync/outbox';
import { getQueryClient } from './sync/queryCache';

const FONT_FILES = {
  Nunito_400Regular,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

export function App() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isStorageRestored, setIsStorageRestored] = useState(false);
  const user = useCurrentUser();
  const isChild = user?.kind === 'child';
  const isReady = isStorageRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    restoreSessions()
      .then(restoreOutbox)
      .finally(() => setIsStorageRestored(true));
    return watchOutboxTriggers();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ControlSizeContext value={isChild ? 'large' : 'medium'}>
          <QueryClientProvider client={getQueryClient(user?.id ?? null)}>
            <StatusViewContext value={isChild ? ChildStatusView : null}>
              <RootNavigator />
            </StatusViewContext>
          </QueryClientProvider>
          <ConfirmationHost />
        </ControlSizeContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
