import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  PREMIUM_ENTITLEMENT,
  createErrorHandler,
  createUser,
  startMemoryApi,
} from '../../../../test/native/memoryApi';
import { renderRoutes } from '../../../../test/native/renderRoutes';
import { AdBanner, InterstitialGate } from '../../components/ads';
import { AppText } from '../../components/ui';
import { accountRoutes } from '../../navigation/routes/accountRoutes';
import { getSession } from '../../stores/sessionStore';
import { saveArtwork } from '../../sync/artworkSync';
import { flushOutbox } from '../../sync/outbox';
import { GalleryScreen } from '../gallery/GalleryScreen';
import { ProfileScreen } from './ProfileScreen';

const FREE_ENTITLEMENT = createUser().entitlement;
const ARTWORK = {
  id: 'kite',
  title: 'Kite',
  drawing: { strokes: [], layers: [] },
  pngBytes: new Uint8Array(4),
};

function AdScreen() {
  return (
    <InterstitialGate>
      <AppText>Results</AppText>
      <AdBanner />
    </InterstitialGate>
  );
}

const ROUTES = [
  ...accountRoutes,
  { name: 'Ads', component: AdScreen },
  { name: 'Gallery', component: GalleryScreen },
  { name: 'Profile', component: ProfileScreen },
];

jest.useFakeTimers();

async function openRoute(name, api = startMemoryApi(), params = undefined) {
  await renderRoutes(ROUTES, { session: api.session, name, params });
  return api;
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

beforeEach(() => onlineManager.setOnline(true));

test('a server without mail offers guest access only', async () => {
  const api = startMemoryApi();
  api.routes['GET /auth/options'] = () => ({ mailEnabled: false });
  await openRoute('Main', api);
  await waitFor(() => expect(screen.queryAllByText('Sign in').length).toBe(0));
  await pressText('Me');
  expect(screen.getByText('Start drawing')).toBeOnTheScreen();
  expect(screen.queryByText(/Create an account/)).toBeNull();
});

test('a code sign-in sends the normalised address and code, and shows a refusal', async () => {
  const api = await openRoute('SignIn');
  api.routes['POST /auth/codes'] = () => undefined;
  api.routes['POST /auth/signin'] = createErrorHandler(400, 'invalid_code', 'That code is wrong.');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), ' Adult@Sureline.test ');
  await pressText('E-mail me a code instead');
  await pressText('Send code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');
  await pressText('Sign in');
  expect(api.requests.at(-1).body).toEqual({ email: 'adult@sureline.test', code: '123456' });
  expect(screen.getByText('That code is wrong.')).toBeOnTheScreen();
});

test('a guest is warned before signing out, and can stay', async () => {
  const { session } = await openRoute('Profile');
  await pressText('Sign out');
  expect(screen.getByText('Sign out and lose your work?')).toBeOnTheScreen();
  await pressText('Keep my work');
  expect(getSession()).toEqual(session);
});

describe('an upload', () => {
  async function uploadWithError(routeName, handleUpload) {
    const api = await openRoute(routeName);
    api.routes['POST /artworks'] = jest
      .fn(api.routes['POST /artworks'])
      .mockImplementationOnce(handleUpload);
    await act(() => saveArtwork(api.session.user.id, ARTWORK).then(flushOutbox));
  }

  test('that is refused shows its reason and can be retried', async () => {
    await uploadWithError('Sync', createErrorHandler(409, 'gallery_full', 'Your gallery is full.'));
    expect(screen.getByText('Your gallery is full.')).toBeOnTheScreen();
    await pressText('Try again');
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('of a picture deleted on another device leaves the Gallery', async () => {
    await uploadWithError('Gallery', createErrorHandler(410, 'artwork_deleted'));
    expect(await screen.findByText('Finish a lesson to see your art here')).toBeOnTheScreen();
  });
});

test.each([
  ['adult', 2],
  ['child', 0],
])('a picture shows the %s %i actions', async (kind, actionCount) => {
  const api = startMemoryApi({ user: createUser({ kind }) });
  api.routes['GET /artworks/kite/drawing'] = () => ARTWORK.drawing;
  await openRoute('Artwork', api, { id: 'kite', title: 'Kite' });
  await screen.findByLabelText('Kite');
  expect(screen.queryAllByText(/Share|Delete/)).toHaveLength(actionCount);
});

describe('the Paywall', () => {
  const billing = {
    getPlans: async () => [{ id: 'monthly', price: '7,99 €', amount: 7.99 }],
    purchase: () => Promise.reject(new Error('Your card was declined.')),
    restore: async () => FREE_ENTITLEMENT,
    getEntitlement: async () => FREE_ENTITLEMENT,
  };

  /** Opens offline and then connects, so that the store's responses arrive inside act(). */
  async function openPaywall(overrides) {
    onlineManager.setOnline(false);
    await openRoute(
      'Paywall',
      startMemoryApi({ vendors: { billing: { ...billing, ...overrides } } }),
    );
    await act(async () => onlineManager.setOnline(true));
  }

  test('says that the device is offline', async () => {
    await openPaywall();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('reports a failed purchase', async () => {
    await openPaywall();
    await pressText('Subscribe for 7,99 € a month');
    expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressText('Restore purchases');
    expect(await screen.findByText('Nothing was restored')).toBeOnTheScreen();
  });

  test('does not sell to a user who subscribed on another device', async () => {
    await openPaywall({ getEntitlement: async () => PREMIUM_ENTITLEMENT });
    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });
});

describe('ads', () => {
  const adSlot = {
    Banner: () => <AppText>Banner ad</AppText>,
    Interstitial: () => <AppText>Interstitial ad</AppText>,
  };

  test('delay the results of a free user by at most five seconds', async () => {
    await openRoute('Ads', startMemoryApi({ vendors: { adSlot } }));
    expect(screen.getByText('Interstitial ad')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getAllByText(/Results|Banner ad/)).toHaveLength(2);
  });

  test.each([
    [
      'to a subscriber',
      { user: createUser({ entitlement: PREMIUM_ENTITLEMENT }), vendors: { adSlot } },
    ],
    ['to a child', { user: createUser({ kind: 'child' }), vendors: { adSlot } }],
    ['without a vendor', {}],
  ])('are not shown %s', async (_condition, apiOptions) => {
    await openRoute('Ads', startMemoryApi(apiOptions));
    expect(screen.getByText('Results')).toBeOnTheScreen();
    expect(screen.queryByText(/ ad$/)).toBeNull();
  });
});
