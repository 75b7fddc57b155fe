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
import { createSignedInDevice, launchWithAccount, setAccount } from '../auth/support';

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
