import { act, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { createUser, startMemoryApi } from '../../../test/native/memoryApi';
import { activateUser, startSession } from '../stores/sessionStore';
import { leaveStartClass, saveStartClass } from '../sync/deviceClasses';
import { RootNavigator } from './RootNavigator';

jest.mock('expo-linking', () => ({ createURL: () => 'sureline:///', getLinkingURL: jest.fn() }));
jest.mock('./SessionEffects', () => ({ SessionEffects: () => null }));
jest.mock('./routes', () => {
  const { Text } = require('react-native');
  const RouteName = ({ route }) => <Text>{`${route.name} ${route.params?.code ?? ''}`}</Text>;
  const { routes } = jest.requireActual('./routes');
  return { routes: routes.map((route) => ({ ...route, component: RouteName })) };
});
jest.useFakeTimers();

const signIn = (userFields) =>
  act(() => startSession({ token: 'token', user: createUser(userFields) }));
const signOut = () => act(() => activateUser(null));

async function launchApp(url) {
  getLinkingURL.mockReturnValue(url);
  render(<RootNavigator />);
  await act(() => jest.runOnlyPendingTimersAsync());
}

beforeEach(async () => {
  startMemoryApi();
  await leaveStartClass();
  await signOut();
});

test.each(['sureline://app/join/CDF234', 'http://memory.test/app/join/CDF234'])(
  'a launch from %s opens the room after sign-in',
  async (url) => {
    await launchApp(url);
    await signIn();
    expect(await screen.findByText('Room CDF234')).toBeOnTheScreen();
  },
);

test('the launch link does not open again for the next user', async () => {
  await launchApp('sureline://app/join/CDF234');
  await signIn();
  await signOut();
  await signIn();
  expect(screen.queryByText('Room CDF234')).toBeNull();
});

test("a link does not take a child to an adult's screen", async () => {
  await signIn({ kind: 'child' });
  await launchApp('sureline://app/premium');
  expect(screen.getByText('Main')).toBeOnTheScreen();
});

test.each(['start', 'register', 'sign-in'])(
  'a class device does not open the link /app/%s between pupils',
  async (path) => {
    await saveStartClass({ id: 'class', code: 'CDF234', pupils: [] }, 'teacher');
    await launchApp(`sureline://app/${path}`);
    expect(screen.getByText('Main')).toBeOnTheScreen();
  },
);
