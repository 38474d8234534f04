import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { getActiveUserId } from './sessionStore';

const usePendingRouteStore = create(() => ({ route: null }));

/** Opens a route in the active user's stack, which is not mounted yet just after a sign-in. */
export function navigateAfterSignIn(name, params) {
  usePendingRouteStore.setState({ route: { name, params, userId: getActiveUserId() } });
}

export function usePendingRoute(userId) {
  const navigation = useNavigation();
  const route = usePendingRouteStore((state) => state.route);
  useEffect(() => {
    if (route?.userId !== userId) return;
    usePendingRouteStore.setState({ route: null });
    navigation.navigate(route.name, route.params);
  }, [navigation, route, userId]);
}
