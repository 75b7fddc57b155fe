import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildSession,
  createDevice,
  ErrorResponse,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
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

const SIGN_IN_LINK = { type: 'sign-in', token: 'link-token' };

function createSignedOutDevice(user) {
  const device = createDevice();
  for (const endpoint of [endpoints.signIn, endpoints.signUp, endpoints.verifySignInLink]) {
    device.server.setResponse(endpoint, buildSession(user));
  }
  device.server.setResponse(endpoints.requestSignInLink);
  setAccount(device, { user });
  return device;
}

/** Dana is signed in, and the next sign-in link is for `linkUser`. */
async function launchWithLinkFor(linkUser) {
  const device = createSignedInDevice();
  const session = buildSession(linkUser);
  device.server.setResponse(endpoints.previewSignInLink, {
    linkEmail: session.user.email,
    userEmail: 'dana@example.com',
  });
  device.server.setResponse(endpoints.verifySignInLink, session);
  await launchApp(device);
  return device;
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

  test('asking for a link needs an address', async () => {
    await launchApp(createSignedOutDevice());

    await pressButton('E-mail me a sign-in link');

    expect(await screen.findByText('Enter an e-mail address.')).toBeVisible();
  });

  test('a link that could not be e-mailed gives that cause', async () => {
    const device = createSignedOutDevice();
    const message = "We couldn't send the e-mail.";
    device.server.setError(endpoints.requestSignInLink, 503, { code: 'email_unavailable', message });
    await launchApp(device);
    await fillField('E-mail', 'dana@example.com');

    await pressButton('E-mail me a sign-in link');

    expect(await screen.findByText(message)).toBeVisible();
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

describe('signing up', () => {
  async function submitSignUp() {
    await pressButton('Create an account');
    await fillField('Your name', 'Dana Reyes');
    await fillField('E-mail', 'dana@example.com');
    await fillField('Password', 'maple-court');
    await pressButton('Create account');
  }

  test('leads to Join or Create', async () => {
    const device = createSignedOutDevice();
    setAccount(device, { memberships: [] });
    await launchApp(device);

    await submitSignUp();

    expect(await screen.findByRole('button', { name: 'Enter an invite code' })).toBeVisible();
  });

  test('starts with the address typed on Sign in', async () => {
    await launchApp(createDevice());
    await fillField('E-mail', 'dana@example.com');

    await pressButton('Create an account');

    await screen.findByLabelText('Your name');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });

  test('links to the privacy policy', async () => {
    const device = createDevice();
    await launchApp(device);
    await pressButton('Create an account');

    await pressButton('Privacy policy');

    expect(device.services.links.openUrl).toHaveBeenCalledWith(`${device.services.apiUrl}/privacy`);
  });

  test('says that the account was not created when the server is unreachable', async () => {
    await launchApp(createDevice());

    await submitSignUp();

    expect(await screen.findByText("We couldn't connect to create your account.")).toBeVisible();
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
    device.server.setError(endpoints.previewSignInLink, 401, SESSION_EXPIRED);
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
    const device = await launchWithLinkFor({ email: 'dana@example.com' });
    const handleVerification = jest.fn(() => buildSession());
    device.server.setResponse(endpoints.verifySignInLink, handleVerification);

    await openLink(device, SIGN_IN_LINK);

    await flushPendingWork();
    expect(handleVerification.mock.calls).toMatchObject([
      [{ token: 'link-token' }, { authorization: 'Bearer access-user-1' }],
    ]);
  });

  test("for the signed-in user's own account asks nothing", async () => {
    const device = await launchWithLinkFor({ email: 'dana@example.com' });

    await openLink(device, SIGN_IN_LINK);

    await screen.findByText('Your e-mail address is verified.');
    expect(device.services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  test('for another account switches to it once the user agrees', async () => {
    const device = await launchWithLinkFor(OTHER_USER);
    setAccount(device, { user: OTHER_USER });

    await openLink(device, SIGN_IN_LINK);

    await flushPendingWork();
    expect(await screen.findByRole('heading', { name: 'Hello, Sam' })).toBeVisible();
  });

  test('for another account stays unused when the user cancels', async () => {
    const device = await launchWithLinkFor(OTHER_USER);
    device.services.dialogs.requestConfirmation.mockResolvedValue(false);

    await openLink(device, SIGN_IN_LINK);

    await flushPendingWork();
    expect(device.services.dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ title: 'Switch to sam@example.com?' }],
    ]);
    expect(device.server.getRequests(endpoints.verifySignInLink)).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Hello, Dana' })).toBeVisible();
  });
});
