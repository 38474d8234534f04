import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { getServices } from '../config/services';
import { routes } from './routes';

const TAB_PATHS = {
  Home: 'home',
  Courses: 'courses',
  Train: 'train',
  Gallery: 'gallery',
  Profile: 'profile',
  Games: 'games',
  Stickers: 'stickers',
};

const LINKING_CONFIG = {
  initialRouteName: 'Main',
  screens: {
    Main: { path: 'app', screens: TAB_PATHS },
    ...Object.fromEntries(
      routes.filter(({ path }) => path).map(({ name, path }) => [name, `app/${path}`]),
    ),
  },
};

export const MAIN_STATE = { routes: [{ name: 'Main' }] };

// Phones ignore a link that the user cannot open. A browser has already moved to it, for example
// with Back to the previous user's page, and needs a state to show.
const FALLBACK_STATE = Platform.select({ web: MAIN_STATE });

/**
 * `getLaunchUrl()` gives the link that a new stack opens on phones.
 * `onDeferredLink(state)` receives a visitor's link to an `opensAfterSignIn` route.
 */
export function createLinking({ role, getLaunchUrl, onDeferredLink }) {
  return {
    prefixes: [createURL('/'), getServices().serverUrl],
    config: LINKING_CONFIG,
    getInitialURL: getLaunchUrl,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const matches = routes.filter(({ name }) => name === state?.routes.at(-1).name);
      if (matches.some(({ roles }) => roles.includes(role))) return state;
      if (role !== 'visitor' || !matches.some((route) => route.opensAfterSignIn))
        return FALLBACK_STATE;
      onDeferredLink(state);
      // `path` stays in the browser's address bar, so the link also survives a reload.
      return { routes: [{ name: 'Main', path, params: { isInvited: true } }] };
    },
  };
}
