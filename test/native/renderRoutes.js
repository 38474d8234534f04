import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmationHost, ToastHost } from '../../frontend/src/components/ui';
import { startSession } from '../../frontend/src/stores/sessionStore';
import { getQueryClient } from '../../frontend/src/sync/queryCache';

const Stack = createStackNavigator();

/** Signs `session` in and renders a stack of `routes`, opened at the route `name` with `params`. */
export async function renderRoutes(routes, { session, name, params }) {
  await startSession(session);
  return render(
    <GestureHandlerRootView>
      <QueryClientProvider client={getQueryClient(session.user.id)}>
        <NavigationContainer initialState={{ routes: [{ name, params }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            {routes.map((route) => (
              <Stack.Screen key={route.name} name={route.name} component={route.component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
      <ConfirmationHost />
      <ToastHost />
    </GestureHandlerRootView>,
  );
}
