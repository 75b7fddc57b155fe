import { screen } from '@testing-library/react-native';
import { buildMembership, launchApp, pressButton } from '../../support';
import { createSignedInDevice } from './support';

const OFFER_NAME = /^Forgot your password\?/;

function launchWithAccount(account) {
  return launchApp(createSignedInDevice(account));
}

test.each([
  ['a resident', [buildMembership()]],
  ['a board member', [buildMembership({ role: 'board' })]],
  ['a user without a community', []],
])(
  'after a sign-in by link, offers %s a new password without the current one',
  async (_description, memberships) => {
    await launchWithAccount({ memberships, isLinkSession: true, canResetPassword: true });

    await pressButton(OFFER_NAME);

    expect(await screen.findByLabelText('New password')).toBeVisible();
    expect(screen.queryByLabelText('Current password')).toBeNull();
  },
);

test.each([
  ['after only verifying the address', { isLinkSession: false, canResetPassword: true }],
  ['once the password can no longer be reset', { isLinkSession: true, canResetPassword: false }],
])('offers no new password %s', async (_description, account) => {
  await launchWithAccount({ memberships: [], ...account });

  await screen.findByRole('heading', { name: 'Join your neighbors' });
  expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
});
