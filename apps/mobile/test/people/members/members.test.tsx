import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildPerson,
  chooseOption,
  createDevice,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';
import { buildCommunity } from '../auth/support';

const MEMBER = {
  id: 'membership-2',
  userId: 'user-2',
  name: 'Sam Okafor',
  role: 'resident',
  isFounder: false,
};
const PERSON = buildPerson({ name: 'Sam Okafor', phone: '614-555-0105', member: MEMBER });
const SUMMARY = {
  inviteCode: 'K7MP4XQD',
  joinRequestCount: 1,
  invitableCount: 3,
  counts: { all: 4, board: 1, on_app: 1, not_on_app: 3 },
};
const JOIN_REQUEST = {
  id: 'join-request-1',
  name: 'Walter Boyd',
  email: 'walter@example.com',
  isEmailVerified: false,
  wasRemoved: false,
  unitId: UNIT_ID,
  unitLabel: '9D',
  ownerNames: ['Walt Boyd'],
  residents: [
    {
      id: 'resident-9',
      revision: 3,
      name: 'Walt Boyd',
      email: 'old@example.com',
      phone: null,
      mailingAddress: null,
      residentType: 'owner',
      deliveryPreference: 'electronic',
      membershipId: null,
    },
  ],
  createdAt: '2027-03-09T17:00:00Z',
};

async function launchWithPerson(routeName, personFields) {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  server.setResponse(endpoints.listPeople, ({ search }) => buildPage(search === '' ? [PERSON] : []));
  server.setResponse(endpoints.getPerson, { ...PERSON, ...personFields });
  server.setResponse(endpoints.getMemberSummary, SUMMARY);
  server.setResponse(endpoints.listJoinRequests, buildPage([JOIN_REQUEST]));
  await launchApp(device, routeName, routeName === 'Person' ? { personId: PERSON.id } : undefined);
  return device;
}

describe('Members', () => {
  test('opens a person', async () => {
    await launchWithPerson('Members');

    await pressButton(/Sam Okafor/);

    expect(await screen.findByRole('heading', { name: 'Sam Okafor' })).toBeVisible();
  });

  test('opens the join requests, which flag an unverified address', async () => {
    await launchWithPerson('Members');

    await pressButton(/1 request to join/);

    expect(await screen.findByText("This e-mail isn't verified.")).toBeVisible();
  });
});

describe('a person', () => {
  test('is called with one tap', async () => {
    const { services } = await launchWithPerson('Person');

    await pressButton(/^Call/);

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:614-555-0105');
  });

  test.each([
    ['resident', 'Promote to the board', 'board'],
    ['board', 'Take off the board', 'resident'],
  ])('with the role %s changes it through "%s"', async (role, buttonName, expectedRole) => {
    const { server } = await launchWithPerson('Person', { member: { ...MEMBER, role } });
    server.setResponse(endpoints.updateMember, MEMBER);

    await pressButtonAndFlush(buttonName);

    expect(server.getRequests(endpoints.updateMember)).toMatchObject([
      { membershipId: MEMBER.id, role: expectedRole },
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isConfirmed=%s is removed %i times', async (isConfirmed, requestCount) => {
    const { server, services } = await launchWithPerson('Person');
    server.setResponse(endpoints.removeMember);
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButtonAndFlush('Remove from the community');

    expect(server.getRequests(endpoints.removeMember)).toHaveLength(requestCount);
  });

  test('is unlinked from one unit', async () => {
    const { server } = await launchWithPerson('Person');
    server.setResponse(endpoints.unlinkUnit);

    await pressButtonAndFlush(/^Unlink from Unit 2B/);

    expect(server.getRequests(endpoints.unlinkUnit)).toMatchObject([
      { membershipId: MEMBER.id, unitId: UNIT_ID },
    ]);
  });

  test('who is not on the app is invited alone', async () => {
    const { server } = await launchWithPerson('Person', { member: null, isInvitable: true });
    server.setResponse(endpoints.sendInvitations, { sentCount: 1, heldCount: 0 });

    await pressButton('E-mail an invitation');

    await screen.findByText('Sending 1 invitation.');
    expect(server.getRequests(endpoints.sendInvitations)).toMatchObject([{ residentIds: [PERSON.id] }]);
  });
});

describe('Invite', () => {
  test('shares the code with its link', async () => {
    const { services } = await launchWithPerson('Invite');

    await pressButton('Share invite');

    expect(services.dialogs.shareText).toHaveBeenCalledWith(
      'Join Maple Court on HOA Board with invite code K7MP 4XQD: https://hoa.example.com/open/join/K7MP4XQD',
    );
  });

  test('e-mails everyone who is not on the app', async () => {
    const { server } = await launchWithPerson('Invite');
    server.setResponse(endpoints.sendInvitations, { sentCount: 3, heldCount: 0 });

    await pressButton('E-mail 3 invitations');

    expect(await screen.findByText('Sending 3 invitations.')).toBeVisible();
  });

  test('repeats the same id after a lost response', async () => {
    const { server } = await launchWithPerson('Invite');
    server.setNetworkError(endpoints.sendInvitations);
    await pressButton('E-mail 3 invitations');

    await pressButtonAndFlush('Retry');

    const [firstRequest, secondRequest] = server.getRequests(endpoints.sendInvitations);
    expect(secondRequest.id).toMatch(firstRequest.id);
  });

  test('rotates the code', async () => {
    const { server } = await launchWithPerson('Invite');
    server.setResponse(endpoints.rotateInviteCode, buildCommunity({ inviteCode: 'ABCD2345' }));

    await pressButton(/Get a new code/);

    expect(await screen.findByText('The new code is ABCD 2345.')).toBeVisible();
  });
});

describe('approving a join', () => {
  async function submitApproval(...answers) {
    const { server } = await launchWithPerson('JoinRequests');
    server.setResponse(endpoints.approveJoinRequest, () =>
      server.setResponse(endpoints.listJoinRequests, buildPage([])),
    );
    await pressButton('Approve Walter Boyd');
    for (const answer of answers) {
      await chooseOption(answer);
    }
    await pressButtonAndFlush('Approve');
    return server.getRequests(endpoints.approveJoinRequest);
  }

  test('removes the request from the list', async () => {
    await submitApproval(/someone new/, 'Owner');

    expect(await screen.findByText('Nobody is waiting to join.')).toBeVisible();
  });

  test('adds someone new as a tenant', async () => {
    expect(await submitApproval(/someone new/, 'Tenant')).toMatchObject([
      { residentId: null, residentType: 'tenant' },
    ]);
  });

  test('links the person on file with the chosen address', async () => {
    expect(await submitApproval(/Walt Boyd.*old@example.com/, /walter@example.com/)).toMatchObject([
      { residentId: 'resident-9', baseRevision: 3, residentType: 'owner', emailSource: 'user' },
    ]);
  });

  test.each([
    [['Owner'], 'Choose one.'],
    [[/someone new/], 'Choose owner or tenant.'],
    [[/Walt Boyd/], 'Choose which address gets the mail.'],
  ])('with only the answers %s says "%s"', async (answers, expectedMessage) => {
    expect(await submitApproval(...answers)).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

test('declining removes a join request from the list', async () => {
  const { server } = await launchWithPerson('JoinRequests');
  server.setResponse(endpoints.declineJoinRequest, () =>
    server.setResponse(endpoints.listJoinRequests, buildPage([])),
  );

  await pressButton('Decline Walter Boyd');

  expect(await screen.findByText('Nobody is waiting to join.')).toBeVisible();
});
