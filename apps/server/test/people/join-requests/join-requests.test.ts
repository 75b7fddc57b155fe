import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { requestSignInLink } from '../../../dev/sign-in-links';
import {
  addRosterOwner,
  createBoardMember,
  createCommunityWithUnit,
  createUnit,
  getSentEmails,
  getSentPushes,
  listResidents,
} from '../../support';
import {
  canReadLedger,
  createApplicant,
  EMAIL,
  getSortedStatusCodes,
  joinUnit,
  listJoinRequests,
} from '../members/support';

const DECISIONS = ['approveJoinRequest', 'declineJoinRequest'];

async function createPendingJoin(ownerFields) {
  const fixture = await createCommunityWithUnit();
  await fixture.board.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[board]' });
  await addRosterOwner(fixture.unit, ownerFields);
  const applicant = await createApplicant(fixture.community, {
    name: 'Dana Reyes',
    email: EMAIL,
    isEmailVerified: false,
  });
  await joinUnit(applicant, fixture.unit);
  const [{ id: joinRequestId }] = await listJoinRequests(fixture.community);
  return { ...fixture, applicant, joinRequestId };
}

async function verifyEmail(server, applicant) {
  await applicant.call(endpoints.verifySignInLink, { token: (await requestSignInLink(server, EMAIL)).token });
}

test('a pending user sees their request and no ledger', async () => {
  const { applicant, unit } = await createPendingJoin();

  const { memberships } = await applicant.call(endpoints.getMe);

  expect(memberships).toMatchObject([{ status: 'pending', units: [], joinRequests: [{ unitLabel: '4B' }] }]);
  expect(await canReadLedger(applicant, unit)).toBe(false);
});

test('the board sees who asks and who owns the unit', async () => {
  const { community } = await createPendingJoin({ name: 'Marco Reyes' });

  expect(await listJoinRequests(community)).toMatchObject([
    {
      name: 'Dana Reyes',
      email: EMAIL,
      isEmailVerified: false,
      unitLabel: '4B',
      ownerNames: ['Marco Reyes'],
    },
  ]);
});

test('the board is notified once of a repeated request', async () => {
  const { server, applicant, unit } = await createPendingJoin();

  await joinUnit(applicant, unit);

  expect(await getSentPushes(server)).toMatchObject([
    { body: 'Dana Reyes asked to join Unit 4B', data: { kind: 'join', refId: unit.id } },
  ]);
});

test('the board is not notified of a request that verifying the address would complete', async () => {
  const { server } = await createPendingJoin({ email: EMAIL });

  expect(await getSentPushes(server)).toEqual([]);
});

test('the board is notified of an immediate join', async () => {
  const { server, community, board, unit } = await createCommunityWithUnit();
  await board.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[board]' });

  await joinUnit(await createApplicant(community, { name: 'Dana Reyes' }), unit);

  expect(await getSentPushes(server)).toMatchObject([{ body: 'Dana Reyes joined Unit 4B' }]);
});

test('approval opens the unit', async () => {
  const { board, applicant, unit, joinRequestId } = await createPendingJoin();

  await board.call(endpoints.approveJoinRequest, { joinRequestId });

  expect(await canReadLedger(applicant, unit)).toBe(true);
});

test("approval links the roster row with the user's address instead of adding a second", async () => {
  const { board, unit, joinRequestId } = await createPendingJoin({ email: EMAIL });

  await board.call(endpoints.approveJoinRequest, { joinRequestId });

  expect(await listResidents(unit)).toMatchObject([{ email: EMAIL, membershipId: expect.any(String) }]);
});

test('a removed board member is approved as a resident', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const member = await createBoardMember(unit);
  await board.call(endpoints.removeMember, { membershipId: member.membershipId });
  await joinUnit(member, unit);
  const [{ id: joinRequestId }] = await listJoinRequests(community);

  await board.call(endpoints.approveJoinRequest, { joinRequestId });

  expect((await member.call(endpoints.getMe)).memberships).toMatchObject([
    { status: 'active', role: 'resident' },
  ]);
});

test('declining leaves the user without a membership', async () => {
  const { board, applicant, joinRequestId } = await createPendingJoin();

  await board.call(endpoints.declineJoinRequest, { joinRequestId });

  expect((await applicant.call(endpoints.getMe)).memberships).toEqual([]);
});

test("a declined user's account names the community", async () => {
  const { board, applicant, joinRequestId } = await createPendingJoin();

  await board.call(endpoints.declineJoinRequest, { joinRequestId });

  expect((await applicant.call(endpoints.getMe)).declinedJoins).toMatchObject([
    { communityName: 'Maple Court' },
  ]);
});

test('asking again clears the declined join', async () => {
  const { board, applicant, unit, joinRequestId } = await createPendingJoin();
  await board.call(endpoints.declineJoinRequest, { joinRequestId });

  await joinUnit(applicant, unit);

  expect((await applicant.call(endpoints.getMe)).declinedJoins).toEqual([]);
});

test("declining a second unit keeps the user's first", async () => {
  const { community, board, applicant, joinRequestId } = await createPendingJoin();
  const ownUnit = await createUnit(community, { label: '7A' });
  await joinUnit(applicant, ownUnit);

  await board.call(endpoints.declineJoinRequest, { joinRequestId });

  expect(await canReadLedger(applicant, ownUnit)).toBe(true);
});

test.each([
  ['approveJoinRequest', 'Welcome to Maple Court'],
  ['declineJoinRequest', 'Your request to join Maple Court'],
])('%s e-mails the user', async (endpointName, subject) => {
  const { server, board, joinRequestId } = await createPendingJoin();

  await board.call(endpoints[endpointName], { joinRequestId });

  expect(await getSentEmails(server)).toContainEqual(expect.objectContaining({ to: EMAIL, subject }));
});

test('of two concurrent decisions, one applies', async () => {
  const { board, joinRequestId } = await createPendingJoin();

  const responses = await Promise.all(
    DECISIONS.map((name) => board.send(endpoints[name], { joinRequestId })),
  );

  expect(getSortedStatusCodes(responses)).toEqual([204, 409]);
});

test.each([
  ['board', 'approveJoinRequest', 'board', 'declineJoinRequest', 'Grace Kim already approved this request.'],
  ['board', 'declineJoinRequest', 'board', 'approveJoinRequest', 'Grace Kim already declined this request.'],
  [
    'board',
    'approveJoinRequest',
    'applicant',
    'cancelJoinRequest',
    'Grace Kim already approved this request.',
  ],
  [
    'applicant',
    'cancelJoinRequest',
    'board',
    'approveJoinRequest',
    'Dana Reyes already canceled this request.',
  ],
])(
  "after the %s's %s, the %s's %s says what happened",
  async (firstRole, firstName, secondRole, secondName, message) => {
    const fixture = await createPendingJoin();
    const { joinRequestId } = fixture;
    await fixture[firstRole].call(endpoints[firstName], { joinRequestId });

    const response = await fixture[secondRole].send(endpoints[secondName], { joinRequestId });

    expect(response).toMatchObject({ statusCode: 409, body: { message } });
  },
);

test('declining a join that a verified address has completed says so', async () => {
  const { server, board, applicant, joinRequestId } = await createPendingJoin({ email: EMAIL });
  await verifyEmail(server, applicant);

  const { body } = await board.send(endpoints.declineJoinRequest, { joinRequestId });

  expect(body.message).toBe('This request was already approved automatically.');
});

test('canceling withdraws the request from the board', async () => {
  const { community, applicant, joinRequestId } = await createPendingJoin();

  await applicant.call(endpoints.cancelJoinRequest, { joinRequestId });

  expect(await listJoinRequests(community)).toEqual([]);
});

test('verifying an address that is on the roster completes the join', async () => {
  const { server, community, applicant, unit } = await createPendingJoin({ email: EMAIL });

  await verifyEmail(server, applicant);

  expect(await canReadLedger(applicant, unit)).toBe(true);
  expect(await listJoinRequests(community)).toEqual([]);
});

test('verifying another address leaves the request waiting', async () => {
  const { server, community, applicant } = await createPendingJoin({ email: 'marco@example.com' });

  await verifyEmail(server, applicant);

  expect(await listJoinRequests(community)).toMatchObject([{ isEmailVerified: true }]);
});
