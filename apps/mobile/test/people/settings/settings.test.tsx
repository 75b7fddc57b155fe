import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildMembership,
  buildPage,
  buildSession,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  restartApp,
  UNIT_ID,
} from '../../support';
import { buildCommunity, createSignedInDevice, setAccount } from '../auth/support';

async function launchWithAccount(routeName, account) {
  const device = createSignedInDevice(account);
  device.server.setResponse(endpoints.getCommunity, buildCommunity());
  await launchApp(device, routeName);
  return device;
}

describe('More', () => {
  async function openMoreTab(role) {
    await launchApp(createDevice({ role }), 'Tabs', { screen: 'MoreTab' });
    await screen.findByRole('heading', { name: 'More' });
  }

  test.each([
    ['resident', /^Notices/, 'Notices'],
    ['board', /^My home/, 'MyHome'],
  ])('for the %s role links %s to %s', async (role, rowName, expectedRouteName) => {
    await openMoreTab(role);

    await pressButtonAndFlush(rowName);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  test("offers a resident none of the board's screens", async () => {
    await openMoreTab('resident');

    expect(
      screen.queryAllByRole('button', { name: /^(Meetings|Members|Reports|Activity|Community)/ }),
    ).toEqual([]);
  });
});

describe('Settings', () => {
  test('is reachable without a membership', async () => {
    await launchWithAccount('JoinOrCreate', { memberships: [] });

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeVisible();
  });

  test('opens the privacy policy', async () => {
    const { services } = await launchWithAccount('Settings');

    await pressButton('Privacy policy');

    expect(services.links.openUrl).toHaveBeenCalledWith(`${services.apiUrl}/privacy`);
  });

  test('shows a changed name', async () => {
    const device = await launchWithAccount('Settings');
    device.server.setResponse(endpoints.updateMe, (user) => {
      setAccount(device, { user });
      return buildSession(user).user;
    });
    await pressButton(/Dana Reyes/);
    await fillField('Your name', 'Dana Park');

    await pressButton('Save name');

    expect(await screen.findByRole('button', { name: /Dana Park/ })).toBeVisible();
  });

  test('switches the community', async () => {
    const otherMembership = buildMembership({
      communityId: 'community-2',
      communityName: 'Oak Ridge',
      units: [{ id: 'unit-2', label: '12' }],
    });
    await launchWithAccount('Settings', { memberships: [buildMembership(), otherMembership] });

    await chooseOption(/Oak Ridge/);

    expect(await screen.findByText('Oak Ridge · Unit 12')).toBeVisible();
  });

  test('keeps the selected unit after a restart', async () => {
    const units = [
      { id: UNIT_ID, label: '4B' },
      { id: 'unit-2', label: '7A' },
    ];
    const device = await launchWithAccount('Settings', { memberships: [buildMembership({ units })] });
    await chooseOption(/Unit 7A/);

    await restartApp(device);

    expect(await screen.findByText('Maple Court · Unit 7A')).toBeVisible();
  });

  test("leads a member to another community's refusal", async () => {
    const declinedJoins = [{ communityId: 'community-2', communityName: 'Oak Ridge' }];
    await launchWithAccount('Settings', { declinedJoins });

    await pressButton(/^Request not approved/);

    expect(await screen.findByText("Oak Ridge didn't approve your request.")).toBeVisible();
  });

  test('leaving the only community opens Join or Create', async () => {
    const device = await launchWithAccount('Settings');
    device.server.setResponse(endpoints.removeMember, () => setAccount(device, { memberships: [] }));

    await pressButton('Leave Maple Court');

    expect(await screen.findByRole('heading', { name: 'Join your neighbors' })).toBeVisible();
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

describe('archiving a community', () => {
  const PREVIEW = {
    canArchive: true,
    unitCount: 12,
    owedCents: 40000,
    joinRequestCount: 0,
    previewHash: 'hash-1',
  };

  async function launchAsBoardMember(memberIds) {
    const device = createSignedInDevice({ memberships: [buildMembership({ role: 'board' })] });
    const members = memberIds.map((id) => ({
      id,
      userId: id,
      name: 'Dana Reyes',
      role: 'board',
      isFounder: false,
    }));
    device.server.setResponse(endpoints.listMembers, buildPage(members));
    device.server.setResponse(endpoints.getArchivePreview, PREVIEW);
    device.server.setResponse(endpoints.archiveCommunity, () => setAccount(device, { memberships: [] }));
    await launchApp(device, 'Settings');
    await flushPendingWork();
    return device;
  }

  test('is not offered beside another member', async () => {
    await launchAsBoardMember(['membership-1', 'membership-2']);

    expect(screen.queryByRole('button', { name: 'Archive Maple Court' })).toBeNull();
  });

  test('warns of what is still owed', async () => {
    await launchAsBoardMember(['membership-1']);

    await pressButton('Archive Maple Court');

    expect(await screen.findByText('Owners still owe $400.00.')).toBeVisible();
  });

  test("sends the preview's hash, and opens Join or Create", async () => {
    const { server } = await launchAsBoardMember(['membership-1']);
    await pressButton('Archive Maple Court');

    await pressButton('Archive community');

    expect(await screen.findByRole('heading', { name: 'Join your neighbors' })).toBeVisible();
    expect(server.getRequests(endpoints.archiveCommunity)).toMatchObject([{ previewHash: 'hash-1' }]);
  });

  test('sends nothing when the user cancels', async () => {
    const { server, services } = await launchAsBoardMember(['membership-1']);
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton('Archive Maple Court');

    await pressButtonAndFlush('Archive community');

    expect(server.getRequests(endpoints.archiveCommunity)).toEqual([]);
  });

  test('has no button once someone else has joined', async () => {
    const { server } = await launchAsBoardMember(['membership-1']);
    server.setResponse(endpoints.getArchivePreview, { ...PREVIEW, canArchive: false });

    await pressButton('Archive Maple Court');

    await screen.findByText('Someone else has joined.');
    expect(screen.queryByRole('button', { name: 'Archive community' })).toBeNull();
  });
});

describe('deleting the account', () => {
  test('returns to Sign in', async () => {
    const { server } = await launchWithAccount('DeleteAccount');
    server.setResponse(endpoints.deleteAccount);

    await pressButton('Delete my account');

    expect(await screen.findByText('Your account was deleted.')).toBeVisible();
  });

  test("shows the server's refusal", async () => {
    const { server } = await launchWithAccount('DeleteAccount');
    server.setError(endpoints.deleteAccount, 409, { message: 'Promote someone else to the board first.' });

    await pressButton('Delete my account');

    expect(await screen.findByText('Promote someone else to the board first.')).toBeVisible();
  });
});

describe('Community', () => {
  const boardAccount = { memberships: [buildMembership({ role: 'board' })] };

  test('shows the billing settings in their rows', async () => {
    await launchWithAccount('Community', boardAccount);

    expect(await screen.findByRole('button', { name: /Monthly on the 1st/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /\$25.00 when over 15 days late/ })).toBeVisible();
  });

  test('saves an edited mailing address', async () => {
    const { server } = await launchWithAccount('Community', boardAccount);
    server.setResponse(endpoints.updateCommunity, buildCommunity());
    await pressButton(/Mailing address/);
    await fillField('Mailing address', 'PO Box 4127');

    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(server.getRequests(endpoints.updateCommunity)).toMatchObject([{ mailingAddress: 'PO Box 4127' }]);
  });
});
