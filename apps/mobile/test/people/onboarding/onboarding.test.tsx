import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import {
  buildMembership,
  buildSession,
  chooseOption,
  COMMUNITY_ID,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';
import { buildCommunity, createSignedInDevice, openLink, setAccount } from '../auth/support';

const JOIN_LINK = { type: 'join', inviteCode: 'K7MP4XQD' };
const POLL_INTERVAL_MS = 15_000;
const DASHBOARD_CAPTION = 'Maple Court · Unit 4B';
const INVITE = {
  communityName: 'Maple Court',
  units: [
    { id: UNIT_ID, label: '4B' },
    { id: 'unit-2', label: '7A' },
  ],
};
const JOIN_REQUESTS = [{ id: 'join-request-1', unitLabel: '4B' }];
const PENDING_MEMBERSHIP = buildMembership({ status: 'pending', units: [], joinRequests: JOIN_REQUESTS });

async function launchWithMemberships(memberships, routeName) {
  const device = createSignedInDevice({ user: { isEmailVerified: false }, memberships });
  device.server.setResponse(endpoints.getInvite, INVITE);
  device.server.setResponse(endpoints.createCommunity, buildCommunity());
  await launchApp(device, routeName);
  return device;
}

async function submitInviteCode(text) {
  await fillField('Invite code', text);
  await pressButton('Continue');
}

describe('creating a community', () => {
  test("proposes the phone's time zone", async () => {
    const { server } = await launchWithMemberships([], 'CreateCommunity');
    await fillField('Community name', 'Maple Court');

    await pressButtonAndFlush('Create community');

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    expect(server.getRequests(endpoints.createCommunity)).toMatchObject([{ timeZone }]);
  });

  test('sends the picked time zone and due day', async () => {
    const { server } = await launchWithMemberships([], 'CreateCommunity');
    await fillField('Community name', 'Maple Court');
    await pressButton(/^Time zone,/);
    await chooseOption(/Arizona Time/);
    await pressButton('Due day, 1st of the month');
    await chooseOption('22');

    await pressButtonAndFlush('Create community');

    expect(server.getRequests(endpoints.createCommunity)).toMatchObject([
      { timeZone: 'America/Phoenix', dueDay: 22 },
    ]);
  });

  test('asks for the type of association once a state is picked', async () => {
    await launchWithMemberships([], 'CreateCommunity');
    await fillField('Community name', 'Maple Court');
    await pressButton(/^State,/);
    await chooseOption('FL, Florida');

    await pressButtonAndFlush('Create community');

    expect(screen.getByText('Choose one.')).toBeVisible();
  });

  test('sends the picked state and type of association', async () => {
    const { server } = await launchWithMemberships([], 'CreateCommunity');
    await fillField('Community name', 'Maple Court');
    await pressButton(/^State,/);
    await chooseOption('FL, Florida');
    await chooseOption('Condominium');

    await pressButtonAndFlush('Create community');

    expect(server.getRequests(endpoints.createCommunity)).toMatchObject([
      { stateCode: 'FL', associationType: 'condominium' },
    ]);
  });
});

describe('joining', () => {
  test.each([
    ['an immediate join', [], 'active', buildMembership(), DASHBOARD_CAPTION],
    ['a pending join', [], 'pending', PENDING_MEMBERSHIP, 'Waiting for the board'],
    [
      "a member's pending join",
      [buildMembership()],
      'pending',
      buildMembership({ joinRequests: JOIN_REQUESTS }),
      'Waiting for the board',
    ],
  ])('%s leads to the next screen', async (_, memberships, status, newMembership, expectedText) => {
    const device = await launchWithMemberships(memberships, 'JoinCommunity');
    device.server.setResponse(endpoints.joinCommunity, () => {
      setAccount(device, { memberships: [newMembership] });
      return { communityId: COMMUNITY_ID, status };
    });
    await submitInviteCode('k7mp 4xqd');
    await chooseOption('Unit 4B');

    await pressButton('Join Unit 4B');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('a short code is refused under its field', async () => {
    await launchWithMemberships([], 'JoinCommunity');

    await submitInviteCode('K7MP');

    expect(await screen.findByText('An invite code has 8 letters and numbers.')).toBeVisible();
  });

  test('a pasted invitation works like its code', async () => {
    const { server } = await launchWithMemberships([], 'JoinCommunity');

    await submitInviteCode('Join Maple Court: https://hoa.example.com/open/join/K7MP4XQD');

    await flushPendingWork();
    expect(server.getRequests(endpoints.getInvite)).toEqual([{ inviteCode: 'K7MP4XQD' }]);
  });

  test('a search narrows the units', async () => {
    await launchWithMemberships([], 'JoinCommunity');
    await submitInviteCode('K7MP4XQD');

    await fillField('Search units', 'unit 7');

    await flushPendingWork();
    expect(screen.getByRole('radio')).toHaveTextContent('Unit 7A');
  });

  test('an invitation link opens the unit picker from a cold start', async () => {
    const device = createSignedInDevice();
    device.server.setResponse(endpoints.getInvite, INVITE);
    await openLink(device, JOIN_LINK);

    await launchApp(device);

    expect(await screen.findByRole('radio', { name: 'Unit 7A' })).toBeVisible();
  });

  test('an invitation link asks before it replaces an edited form', async () => {
    const device = await launchWithMemberships([buildMembership()], 'CreateCommunity');
    device.services.dialogs.requestConfirmation.mockResolvedValue(false);
    await fillField('Community name', 'Oak Ridge');

    await openLink(device, JOIN_LINK);

    await flushPendingWork();
    expect(screen.getByLabelText('Community name')).toHaveDisplayValue('Oak Ridge');
  });

  test('an invitation link survives signing in by e-mail link', async () => {
    const device = createDevice();
    setAccount(device, { memberships: [] });
    device.server.setResponse(endpoints.getInvite, INVITE);
    device.server.setResponse(endpoints.verifySignInLink, buildSession());
    await launchApp(device);
    await openLink(device, JOIN_LINK);
    await screen.findByText("You're invited");

    await openLink(device, { type: 'sign-in', token: 'link-token' });

    expect(await screen.findByRole('radio', { name: 'Unit 7A' })).toBeVisible();
  });
});

describe('the waiting screen', () => {
  test('opens the dashboard by itself after approval', async () => {
    const device = await launchWithMemberships([PENDING_MEMBERSHIP]);
    setAccount(device);

    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

    expect(await screen.findByText(DASHBOARD_CAPTION)).toBeVisible();
  });

  test.each([
    ['completes the join', buildMembership(), DASHBOARD_CAPTION],
    ['does not complete the join', PENDING_MEMBERSHIP, 'Waiting for the board'],
  ])('closes the code form after a verification that %s', async (_, membership, expectedText) => {
    const device = await launchWithMemberships([PENDING_MEMBERSHIP]);
    device.server.setResponse(endpoints.requestSignInLink);
    device.server.setResponse(endpoints.verifySignInLink, buildSession());
    await pressButton('Verify e-mail');
    await fillField('6-digit code', '123456');
    setAccount(device, { memberships: [membership] });

    await pressButton('Verify');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('says when the board has declined the request', async () => {
    const device = await launchWithMemberships([PENDING_MEMBERSHIP]);
    const declinedJoins = [{ communityId: COMMUNITY_ID, communityName: 'Maple Court' }];
    setAccount(device, { memberships: [], declinedJoins });

    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

    expect(await screen.findByText("Maple Court didn't approve your request.")).toBeVisible();
  });

  test('returns to Join or Create after canceling', async () => {
    const device = await launchWithMemberships([PENDING_MEMBERSHIP]);
    device.server.setResponse(endpoints.cancelJoinRequest, () => setAccount(device, { memberships: [] }));

    await pressButton('Cancel request');

    expect(await screen.findByRole('heading', { name: 'Join your neighbors' })).toBeVisible();
  });
});
