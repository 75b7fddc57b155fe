import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { enqueueTestNotification } from '../../platform/notifications/support';
import {
  addRosterOwner,
  createCommunityWithUnit,
  createResident,
  getSentEmails,
  listResidents,
} from '../../support';
import {
  canReadLedger,
  createApplicant,
  EMAIL,
  getMembershipId,
  joinUnit,
  listJoinRequests,
} from '../members/support';

const ROSTER_EMAIL = 'old@example.com';

/** Dana Reyes is on the roster with `rosterEmail`, and asks to join with `EMAIL`. */
async function createNamesakeRequest(rosterEmail = ROSTER_EMAIL) {
  const fixture = await createCommunityWithUnit();
  const { id: residentId } = await addRosterOwner(fixture.unit, { name: 'Dana Reyes', email: rosterEmail });
  const applicant = await createApplicant(fixture.community, { name: 'Dana Reyes', email: EMAIL });
  await joinUnit(applicant, fixture.unit);
  const [{ id: joinRequestId }] = await listJoinRequests(fixture.community);
  const sendApproval = (choice) =>
    fixture.board.send(endpoints.approveJoinRequest, { joinRequestId, ...choice });
  return { ...fixture, applicant, residentId, sendApproval };
}

async function listBilledAddresses(unit) {
  const email = { subject: 'Bill', heading: 'Bill', paragraphs: [] };
  const audience = { type: 'ownership', ownershipId: unit.ownershipId };
  await enqueueTestNotification(unit.community, { kind: 'dues', audience, email });
  const emails = await getSentEmails(unit.community.server);
  return emails.filter(({ subject }) => subject === 'Bill').map(({ to }) => to);
}

test('a request shows the address on file', async () => {
  const { community } = await createNamesakeRequest();

  expect(await listJoinRequests(community)).toMatchObject([
    { email: EMAIL, residents: [{ name: 'Dana Reyes', email: ROSTER_EMAIL }] },
  ]);
});

test.each([ROSTER_EMAIL, null])('approval does not take a row with email=%s by name alone', async (email) => {
  const { unit, sendApproval } = await createNamesakeRequest(email);

  await sendApproval({});

  expect(await listResidents(unit)).toMatchObject([
    { email, membershipId: null },
    { email: EMAIL, residentType: 'owner' },
  ]);
});

test("a board member's own link does not take a row by name alone", async () => {
  const { board, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit, { name: 'Grace Kim', email: ROSTER_EMAIL });

  await board.call(endpoints.linkMyUnit, { unitId: unit.id });

  expect((await listResidents(unit))[0].membershipId).toBeNull();
});

test.each([
  ['owner', true],
  ['tenant', false],
])('approval as a new %s gives canReadLedger=%s', async (residentType, expectedAccess) => {
  const { applicant, unit, sendApproval } = await createNamesakeRequest();

  const { statusCode } = await sendApproval({ residentId: null, residentType });

  expect(statusCode).toBe(204);
  expect(await canReadLedger(applicant, unit)).toBe(expectedAccess);
});

describe('approving the same person', () => {
  test('gives a row without an address theirs', async () => {
    const { unit, residentId, sendApproval } = await createNamesakeRequest(null);

    await sendApproval({ residentId });

    expect(await listResidents(unit)).toMatchObject([{ email: EMAIL, membershipId: expect.any(String) }]);
  });

  test('with another address leaves the request waiting until the board chooses one', async () => {
    const { community, residentId, sendApproval } = await createNamesakeRequest();

    const { body } = await sendApproval({ residentId });

    expect(body.fieldErrors).toEqual({ emailSource: 'Choose which address gets the mail.' });
    expect(await listJoinRequests(community)).toHaveLength(1);
  });

  test.each([
    ['user', EMAIL],
    ['roster', ROSTER_EMAIL],
  ])('with emailSource=%s sends bills to %s', async (emailSource, expectedEmail) => {
    const { unit, residentId, sendApproval } = await createNamesakeRequest();

    await sendApproval({ residentId, emailSource });

    expect(await listBilledAddresses(unit)).toEqual([expectedEmail]);
  });

  test('and later removing them keeps bills going to the address on file', async () => {
    const { board, applicant, unit, residentId, sendApproval } = await createNamesakeRequest();
    await sendApproval({ residentId, emailSource: 'roster' });

    await board.call(endpoints.removeMember, { membershipId: await getMembershipId(applicant) });

    expect(await listBilledAddresses(unit)).toEqual([ROSTER_EMAIL]);
  });

  test('does not replace an address that the approver has not seen', async () => {
    const { board, residentId, sendApproval } = await createNamesakeRequest();
    await board.call(endpoints.updateResident, { residentId, name: 'Dana Reyes', email: 'work@example.com' });

    const { body } = await sendApproval({ residentId, emailSource: 'user', baseRevision: 0 });

    expect(body.code).toBe('edit_conflict');
  });

  test('is refused once another member has the row', async () => {
    const { unit, residentId, sendApproval } = await createNamesakeRequest();
    await createResident(unit, { email: ROSTER_EMAIL });

    const { body } = await sendApproval({ residentId, emailSource: 'user' });

    expect(body.code).toBe('resident_unavailable');
  });
});
