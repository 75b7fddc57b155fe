import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { SESSION_STORAGE_KEY } from '../../../src/session/storage-key';
import { createUserSession } from '../../../src/session/user-session';
import {
  buildMembership,
  buildSession,
  COMMUNITY_ID,
  createDeferred,
  createDevice,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  openScreen,
  pressButton,
  restartApp,
  setOnline,
} from '../../support';
import {
  createSignedInDevice,
  expireAccessToken,
  openLink,
  OTHER_USER,
  SESSION_EXPIRED,
  setAccount,
  submitSignIn,
} from './support';

describe('the session', () => {
  test('returns to Sign in when the refresh token is rejected', async () => {
    const device = createSignedInDevice();
    expireAccessToken(device);
    device.server.setError(endpoints.refreshSession, 401, SESSION_EXPIRED);

    await launchApp(device);

    expect(await screen.findByText('You were signed out.')).toBeVisible();
  });

  test('survives a network error during a refresh', async () => {
    const device = createSignedInDevice();
    expireAccessToken(device);
    device.server.setNetworkError(endpoints.refreshSession);

    await launchApp(device);

    expect(await screen.findByText("Couldn't load your account.")).toBeVisible();
    expect(await device.services.secureStorage.getItem(SESSION_STORAGE_KEY)).toContain('refresh-user-1');
  });

  test('stores the rotated refresh token', async () => {
    const device = createSignedInDevice();
    expireAccessToken(device);

    await launchApp(device);

    expect(await device.services.secureStorage.getItem(SESSION_STORAGE_KEY)).toContain('new-refresh');
  });

  test('refreshes once for concurrent 401 responses', async () => {
    const device = createDevice();
    expireAccessToken(device);
    const session = createUserSession(device.services, buildSession(), { onRefresh: jest.fn() });
    const request = { method: 'GET', path: endpoints.getMe.url };

    await Promise.all([session.sendRequest(request), session.sendRequest(request)]);

    expect(device.server.getRequests(endpoints.refreshSession)).toHaveLength(1);
  });

  test("leaves the next user none of the first user's data, with a request in flight at sign-out", async () => {
    const device = createSignedInDevice();
    await launchApp(device);
    const lateResponse = createDeferred();
    device.server.setResponse(endpoints.getMe, () => lateResponse.promise);
    await openScreen('Settings');
    await pressButton('Sign out');
    device.server.setResponse(endpoints.signIn, buildSession(OTHER_USER));
    device.server.setNetworkError(endpoints.getMe);
    await submitSignIn();
    await flushPendingWork();
    await setOnline(device, false);

    lateResponse.resolve({ user: buildSession().user, memberships: [buildMembership()] });

    await restartApp(device);
    expect(await screen.findByText('Connect to the internet to see your account.')).toBeVisible();
    expect([...device.services.keyValueStorage.entries.values()].join()).not.toContain('Dana');
  });
});

describe('signing out offline', () => {
  const REVOCATION = { refreshToken: buildSession().refreshToken };

  async function signOutOffline() {
    const device = createSignedInDevice();
    device.server.setResponse(endpoints.signOut);
    await launchApp(device, 'Settings');
    await setOnline(device, false);
    await pressButton('Sign out');
    await screen.findByRole('heading', { name: 'Welcome home' });
    return device;
  }

  test('revokes the session on reconnect', async () => {
    const device = await signOutOffline();

    await setOnline(device, true);

    expect(device.server.getRequests(endpoints.signOut)).toEqual([REVOCATION]);
  });

  test('revokes the session at the next launch', async () => {
    const device = await signOutOffline();
    await screen.unmount();
    await setOnline(device, true);

    await launchApp(device);

    expect(device.server.getRequests(endpoints.signOut)).toEqual([REVOCATION]);
  });

  test('repeats a revocation that failed', async () => {
    const device = await signOutOffline();
    device.server.setError(endpoints.signOut, 503);
    await setOnline(device, true);

    await restartApp(device);

    expect(device.server.getRequests(endpoints.signOut)).toEqual([REVOCATION, REVOCATION]);
  });

  test('does not repeat a revocation that the server confirmed', async () => {
    const device = await signOutOffline();
    await setOnline(device, true);

    await restartApp(device);

    expect(device.server.getRequests(endpoints.signOut)).toEqual([REVOCATION]);
  });
});

describe.each([
  {
    link: { type: 'record', communityId: COMMUNITY_ID, kind: 'event', refId: 'event-1' },
    routeName: 'Event',
  },
  { link: { type: 'join', inviteCode: 'K7MP4XQD' }, routeName: 'JoinCommunity' },
])('a $link.type link that launches the app', ({ link, routeName }) => {
  async function launchAndSignIn(device) {
    await openLink(device, link);
    await launchApp(device);
    device.server.setResponse(endpoints.signIn, buildSession());
    setAccount(device);
    await submitSignIn();
    await flushPendingWork();
  }

  test('opens after the user signs in', async () => {
    await launchAndSignIn(createDevice());

    expect(getCurrentRoute().name).toBe(routeName);
  });

  test('outlasts a stored session that has expired', async () => {
    const device = createSignedInDevice();
    await launchApp(device);
    await flushPendingWork();
    await screen.unmount();
    device.server.setError(endpoints.getMe, 401, SESSION_EXPIRED);
    device.server.setError(endpoints.refreshSession, 401, SESSION_EXPIRED);

    await launchAndSignIn(device);

    expect(getCurrentRoute().name).toBe(routeName);
  });
});
