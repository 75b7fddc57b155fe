import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildMembership,
  buildSession,
  fillField,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
} from '../../support';
import { createSignedInDevice, launchWithAccount, setAccount } from './support';

describe('the offer of a new password', () => {
  const OFFER_NAME = /^Forgot your password\?/;

  test.each([
    ['a resident', [buildMembership()]],
    ['a board member', [buildMembership({ role: 'board' })]],
    ['a user without a community', []],
  ])(
    'after a sign-in by link, offers %s a new password without the current one',
    async (_description, memberships) => {
      await launchApp(createSignedInDevice({ memberships, isLinkSession: true, canResetPassword: true }));

      await pressButton(OFFER_NAME);

      expect(await screen.findByLabelText('New password')).toBeVisible();
      expect(screen.queryByLabelText('Current password')).toBeNull();
    },
  );

  test.each([
    ['after only verifying the address', { isLinkSession: false, canResetPassword: true }],
    ['once the password can no longer be reset', { isLinkSession: true, canResetPassword: false }],
  ])('offers no new password %s', async (_description, account) => {
    await launchApp(createSignedInDevice({ memberships: [], ...account }));

    await screen.findByRole('heading', { name: 'Join your neighbors' });
    expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
  });
});

describe('changing the password', () => {
  test('sends the current and the new one', async () => {
    const { server } = await launchWithAccount('ChangePassword');
    server.setResponse(endpoints.setPassword);
    await fillField('Current password', 'maple-court');
    await fillField('New password', 'a new password');

    await pressButton('Save password');

    await screen.findByText('Password changed.');
    expect(server.getRequests(endpoints.setPassword)).toEqual([
      { currentPassword: 'maple-court', password: 'a new password' },
    ]);
  });

  test('takes an e-mailed code instead of a forgotten one', async () => {
    const device = await launchWithAccount('ChangePassword');
    device.server.setResponse(endpoints.requestSignInLink);
    device.server.setResponse(endpoints.verifySignInLink, buildSession());
    await pressButton('E-mail me a code');
    await fillField('6-digit code', '123456');
    setAccount(device, { canResetPassword: true });

    await pressButton('Continue');

    expect(await screen.findByLabelText('New password')).toBeVisible();
    expect(screen.queryByLabelText('Current password')).toBeNull();
  });

  test('reports a lost connection at the code as such, not as a failed sign-in', async () => {
    const { server } = await launchWithAccount('ChangePassword');
    server.setResponse(endpoints.requestSignInLink);
    server.setNetworkError(endpoints.verifySignInLink);
    await pressButton('E-mail me a code');
    await fillField('6-digit code', '123456');

    await pressButton('Continue');

    expect(await screen.findByText(/^Couldn't connect/)).toBeVisible();
  });
});

describe('changing the e-mail address', () => {
  const REQUEST = { email: 'dana@example.org', password: 'maple-court' };

  async function submitNewEmail() {
    await fillField('New e-mail', REQUEST.email);
    await fillField('Your password', REQUEST.password);
    await pressButton('E-mail me a code');
  }

  async function openCodeStep() {
    const device = await launchWithAccount('Settings');
    device.server.setResponse(endpoints.requestEmailChange);
    await pressButton('E-mail address');
    await submitNewEmail();
    return device;
  }

  test('shows the new address in Settings once its code is accepted', async () => {
    const device = await openCodeStep();
    device.server.setResponse(endpoints.confirmEmailChange, ({ email }) => {
      setAccount(device, { user: { email } });
      return buildSession({ email }).user;
    });
    await fillField('6-digit code', '123456');

    await pressButton('Change my e-mail');

    expect(await screen.findByRole('button', { name: /dana@example\.org/ })).toBeVisible();
    expect(device.services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  test('shows a wrong password under its field', async () => {
    const { server } = await launchWithAccount('ChangeEmail');
    server.setError(endpoints.requestEmailChange, 400, {
      fieldErrors: { password: "That isn't your password." },
    });

    await submitNewEmail();

    expect(await screen.findByText("That isn't your password.")).toBeVisible();
  });

  test('sends a new code without asking for the password again', async () => {
    const { server } = await openCodeStep();

    await pressButtonAndFlush('Send a new code');

    expect(server.getRequests(endpoints.requestEmailChange)).toEqual([REQUEST, REQUEST]);
  });

  test('returns from the code to the typed address', async () => {
    await openCodeStep();

    await pressButton('Correct it');

    expect(await screen.findByLabelText('New e-mail')).toHaveDisplayValue(REQUEST.email);
  });

  test('is offered while a mistyped address waits for its code', async () => {
    await launchWithAccount('VerifyEmail', { user: { isEmailVerified: false } });

    await pressButtonAndFlush('Correct it');

    expect(getCurrentRoute().name).toBe('ChangeEmail');
  });
});
