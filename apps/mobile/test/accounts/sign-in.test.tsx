import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { SESSION_STORAGE_KEY } from '../../src/session/storage-key';
import { createUserSession } from '../../src/session/user-session';
import {
  buildMembership,
  buildSession,
  createDeferred,
  createDevice,
  ErrorResponse,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButton,
  restartApp,
  setOnline,
} from '../support';
import { createSignedInDevice, openLink, setAccount, submitSignIn } from './support';

const SIGN_IN_LINK = { type: 'sign-in', token: 'link-token' };
const OTHER_USER = { id: 'user-2', name: 'Sam Okafor', email: 'sam@example.com' };
const SESSION_EXPIRED = { code: 'session_expired' };

function createSignedOutDevice(user) {
  const device = createDevice();
  for (const endpoint of [endpoints.signIn, endpoints.signUp, endpoints.verifySignInLink]) {
    device.server.setResponse(endpoint, buildSession(user));
  }
  device.server.setResponse(endpoints.requestSignInLink);
  setAccount(device, { user });
  return device;
}

/** Makes `GET /me` accept only the access token that a refresh returns. */
function expireAccessToken({ server }) {
  const session = { ...buildSession(), accessToken: 'new-access', refreshToken: 'new-refresh' };
  server.setResponse(endpoints.refreshSession, session);
  server.setResponse(endpoints.getMe, (_, headers) => {
    if (headers.authorization !== 'Bearer new-access') {
      throw new ErrorResponse(401, SESSION_EXPIRED);
    }
    return { user: session.user, memberships: [buildMembership()] };
  });
}

describe('signing in', () => {
  test('a password opens the dashboard', async () => {
    await launchApp(createSignedOutDevice());

    await submitSignIn();

    expect(await screen.findByRole('heading', { name: 'Hello, Dana' })).toBeVisible();
  });

  test('an unreachable server keeps what was typed and says to retry', async () => {
    await launchApp(createDevice());

    await submitSignIn();

    expect(await screen.findByText("Can't sign in, retry")).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });

  test('signing up leads to Join or Create', async () => {
    const device = createSignedOutDevice();
    setAccount(device, { memberships: [] });
    await launchApp(device, 'SignUp');
    await fillField('Your name', 'Dana Reyes');
    await fillField('E-mail', 'dana@example.com');
    await fillField('Password', 'maple-court');

    await pressButton('Create account');

    expect(await screen.findByRole('button', { name: 'Enter an invite code' })).toBeVisible();
  });

  test('asking for a link needs an address', async () => {
    await launchApp(createSignedOutDevice());

    await pressButton('E-mail me a sign-in link');

    expect(await screen.findByText('Enter an e-mail address.')).toBeVisible();
  });

  test('an e-mailed code opens the dashboard', async () => {
    await launchApp(createSignedOutDevice());
    await fillField('E-mail', 'dana@example.com');
    await pressButton('E-mail me a sign-in link');
    await fillField('6-digit code', '123 456');

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Hello, Dana' })).toBeVisible();
  });

  test('an account without a password sets one before the dashboard opens', async () => {
    const device = createSignedInDevice({ user: { hasPassword: false } });
    device.server.setResponse(endpoints.updateMe, buildSession().user);
    device.server.setResponse(endpoints.setPassword, () => setAccount(device));
    await launchApp(device);
    await fillField('New password', 'a new password');

    await pressButton('Save and continue');

    expect(await screen.findByRole('heading', { name: 'Hello, Dana' })).toBeVisible();
  });
});

describe('a sign-in link', () => {
  test('signs in from a cold start', async () => {
    const device = createSignedOutDevice();
    await openLink(device, SIGN_IN_LINK);

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'Hello, Dana' })).toBeVisible();
  });

  test('signs in when the stored session has expired', async () => {
    const device = createSignedInDevice();
    expireAccessToken(device);
    device.server.setError(endpoints.refreshSession, 401, SESSION_EXPIRED);
    device.server.setResponse(endpoints.verifySignInLink, (_, { authorization }) =>
      authorization
        ? Promise.reject(new ErrorResponse(401, SESSION_EXPIRED))
        : { ...buildSession(), accessToken: 'new-access' },
    );
    await openLink(device, SIGN_IN_LINK);

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'Hello, Dana' })).toBeVisible();
  });

  test("shows the server's refusal", async () => {
    const device = createSignedOutDevice();
    device.server.setError(endpoints.verifySignInLink, 400, { message: 'That link has expired.' });
    await launchApp(device);

    await openLink(device, SIGN_IN_LINK);

    expect(await screen.findByText('That link has expired.')).toBeVisible();
  });

  test("is sent with the signed-in user's token", async () => {
    const device = createSignedInDevice();
    const handleVerification = jest.fn(() => buildSession());
    device.server.setResponse(endpoints.verifySignInLink, handleVerification);
    await launchApp(device);

    await openLink(device, SIGN_IN_LINK);

    await flushPendingWork();
    expect(handleVerification.mock.calls).toMatchObject([
      [{ token: 'link-token' }, { authorization: 'Bearer access-user-1' }],
    ]);
  });

  test.each([
    [true, 'Hello, Sam'],
    [false, 'Hello, Dana'],
  ])('for another account, with isConfirmed=%s, shows "%s"', async (isConfirmed, greeting) => {
    const device = createSignedInDevice();
    await launchApp(device);
    device.services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    device.server.setResponse(endpoints.verifySignInLink, buildSession(OTHER_USER));
    setAccount(device, { user: OTHER_USER });

    await openLink(device, SIGN_IN_LINK);

    await flushPendingWork();
    expect(await screen.findByRole('heading', { name: greeting })).toBeVisible();
  });
});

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
