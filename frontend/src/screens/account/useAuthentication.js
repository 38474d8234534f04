import { useNavigation } from '@react-navigation/native';
import { navigateAfterSignIn } from '../../stores/pendingRoute';
import { getActiveUserId } from '../../stores/sessionStore';
import { authenticateUser } from '../../sync/authentication';

const SIGN_IN_ROUTE_NAMES = ['FamilyIntro', 'ClassIntro', 'Register', 'SignIn'];
const NEXT_ROUTE_NAMES = ['Family', 'Classes', 'Multiplayer'];

/** The route to open after a sign-in. `params.next` can come from a link, so it is validated. */
export function getNextRouteName(route) {
  return NEXT_ROUTE_NAMES.find((name) => name === route.params?.next);
}

/**
 * Returns `submitCredentials(requestSession, credentials)`. It signs in, closes the sign-in
 * screens and opens the route `nextName`, if given.
 */
export function useAuthentication(nextName, nextParams) {
  const navigation = useNavigation();
  return async function submitCredentials(requestSession, credentials) {
    const previousUserId = getActiveUserId();
    await authenticateUser(requestSession, credentials);
    // A different user gets a new stack, but a guest who registers keeps this one.
    if (getActiveUserId() === previousUserId) {
      const { routes } = navigation.getState();
      navigation.pop(routes.filter(({ name }) => SIGN_IN_ROUTE_NAMES.includes(name)).length);
    }
    if (nextName) navigateAfterSignIn(nextName, nextParams);
  };
}
