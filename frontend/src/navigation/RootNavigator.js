import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { getLinkingURL } from 'expo-linking';
import { useMemo, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorScreen } from '../screens/ErrorScreen';
import { useCurrentUser } from '../stores/sessionStore';
import { colors } from '../styles';
import { useLatestDeviceClass } from '../sync/deviceClasses';
import { MAIN_STATE, createLinking } from './linking';
import { routes } from './routes';
import { SessionEffects } from './SessionEffects';

const Stack = createStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Sureline' };
const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    border: colors.track,
  },
};

function getRole(user, deviceClass) {
  if (!user) return deviceClass?.isStartScreen ? 'classDevice' : 'visitor';
  return user.kind === 'child' ? 'child' : 'learner';
}

function renderScreenLayout({ children }) {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}

/** Mounts a fresh stack for each user, so that no screen state passes from one person to the next. */
export function RootNavigator() {
  const user = useCurrentUser();
  const role = getRole(user, useLatestDeviceClass());
  const isMotionReduced = useReducedMotion();
  // Only the first stack opens the launch URL. Later ones start at Main or at a deferred link.
  const nextInitialStateRef = useRef(undefined);
  const linking = useMemo(
    () =>
      createLinking({
        role,
        getLaunchUrl: () => (nextInitialStateRef.current ? null : getLinkingURL()),
        onDeferredLink: (state) => (nextInitialStateRef.current = state),
      }),
    [role],
  );

  function handleReady() {
    if (role === 'visitor') nextInitialStateRef.current ??= MAIN_STATE;
    else nextInitialStateRef.current = MAIN_STATE;
  }

  return (
    <NavigationContainer
      key={user?.id ?? role}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      initialState={nextInitialStateRef.current}
      onReady={handleReady}
    >
      <Stack.Navigator
        initialRouteName="Main"
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        {routes
          .filter(({ roles }) => roles.includes(role))
          .map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
      </Stack.Navigator>
      {user && <SessionEffects user={user} />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
