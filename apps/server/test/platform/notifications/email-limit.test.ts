import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { payOnline } from '../../../dev/payment-factories';
import { requestSignInLink } from '../../../dev/sign-in-links';
import { createNotice } from '../../../dev/violation-factories';
import { changeEmail } from '../../people/email-changes/support';
import { createUnconnectedStripeUnit } from '../../money/payments/support';
import {
  addRosterOwner,
  createBoardMember,
  createCharge,
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  getSentEmails,
  recordCheck,
  runJob,
  scopeToCommunity,
  setClock,
} from '../../support';
import {
  buildAddresses,
  enqueueMailing,
  enqueueTestNotification,
  getEmailedAddresses,
  listEmailedNonMembers,
  LOW_EMAIL_LIMITS,
  processQueue,
} from './support';

const LATER_TODAY = '2027-03-11T16:59:00Z';
const NEXT_DAY = '2027-03-11T17:00:00.000Z';
const NEXT_WEEK = '2027-03-17T17:00:00Z';
const ROSTER_EMAIL = 'marco@example.com';
const ANNOUNCEMENT = { title: 'Pool opens', text: 'Bring a towel.' };

/** The founder has not verified their address, so the limit is 2. */
async function createLimitedCommunity() {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z', settings: LOW_EMAIL_LIMITS });
  const community = await createCommunity(server, {
    founder: { email: 'grace@example.com', isEmailVerified: false },
  });
  return { server, community, board: community.board, unit: await createUnit(community) };
}

/** The day's allowance is used up, nothing is held, and `ROSTER_EMAIL` owns the unit. */
async function createExhaustedCommunity() {
  const fixture = await createLimitedCommunity();
  await enqueueMailing(fixture.community, 2, { prefix: 'earlier' });
  await drainQueues(fixture.server.context);
  return { ...fixture, owner: await addRosterOwner(fixture.unit, { email: ROSTER_EMAIL }) };
}

/** Of five e-mails, three are held. */
async function createHeldMailing() {
  const fixture = await createLimitedCommunity();
  await enqueueMailing(fixture.community, 5);
  await drainQueues(fixture.server.context);
  return fixture;
}

async function createSecondCommunity({ server, board }) {
  const fields = { name: 'Oak Row', timeZone: 'Asia/Tokyo', dueDay: 1, lateFeeCents: 0 };
  const { id } = await board.call(endpoints.createCommunity, fields);
  return { server, id, board: scopeToCommunity(server, board, id) };
}

describe('the limit', () => {
  test('lets only the allowance through', async () => {
    const { server } = await createHeldMailing();

    expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(2));
  });

  test('is shared by the communities of one founder', async () => {
    const { server, community } = await createExhaustedCommunity();

    await enqueueMailing(await createSecondCommunity(community), 1);

    expect(await listEmailedNonMembers(server)).toHaveLength(2);
  });

  test('stays shared after the founder deletes their account', async () => {
    const { server, community, board } = await createExhaustedCommunity();
    const secondCommunity = await createSecondCommunity(community);
    await createBoardMember(await createUnit(secondCommunity), { isEmailVerified: false });
    await board.call(endpoints.deleteAccount);

    await enqueueMailing(secondCommunity, 1);

    expect(await listEmailedNonMembers(server)).toHaveLength(2);
  });

  test("leaves another founder's community alone", async () => {
    const { server } = await createExhaustedCommunity();

    await enqueueMailing(await createCommunity(server, { founder: { isEmailVerified: false } }), 2);

    expect(await listEmailedNonMembers(server)).toHaveLength(4);
  });

  test('holds under concurrent requests', async () => {
    const { server, board, unit } = await createLimitedCommunity();
    const owners = await Promise.all(buildAddresses(5).map((email) => addRosterOwner(unit, { email })));

    await Promise.all(owners.map(({ id }) => board.call(endpoints.sendInvitations, { residentIds: [id] })));

    expect(await listEmailedNonMembers(server)).toHaveLength(2);
  });

  test('is not raised by a verified resident', async () => {
    const { server, community, unit } = await createLimitedCommunity();
    await createResident(unit, { isEmailVerified: true });

    await enqueueMailing(community, 5);

    expect(await listEmailedNonMembers(server)).toHaveLength(2);
  });

  test('does not apply to a member', async () => {
    const { server, community, unit } = await createExhaustedCommunity();
    await createResident(unit, { email: 'dana@example.com' });

    await enqueueTestNotification(community);

    expect(await getEmailedAddresses(server)).toContain('dana@example.com');
  });

  test("applies to another address on a member's roster row", async () => {
    const { server, community, board, unit } = await createExhaustedCommunity();
    const { residentId } = await createResident(unit);
    await board.call(endpoints.updateResident, {
      residentId,
      name: 'Dana Reyes',
      email: 'other@example.com',
    });

    await enqueueTestNotification(community);

    expect(await getEmailedAddresses(server)).not.toContain('other@example.com');
  });

  test('does not apply to a sign-in code', async () => {
    const { server } = await createExhaustedCommunity();

    await requestSignInLink(server, ROSTER_EMAIL);

    expect(await getEmailedAddresses(server)).toContain(ROSTER_EMAIL);
  });

  test('does not apply to the receipt of an online payment', async () => {
    const { server, unit } = await createExhaustedCommunity();
    await createCharge(unit, { amountCents: 20000 });

    await payOnline(unit, await createResident(unit));

    const emails = (await getSentEmails(server)).filter(({ to }) => to === ROSTER_EMAIL);
    expect(emails).toMatchObject([{ subject: 'Receipt for your $200.00 payment' }]);
  });

  test('applies to the receipt of a check', async () => {
    const { server, unit } = await createExhaustedCommunity();

    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

    expect(await getEmailedAddresses(server)).not.toContain(ROSTER_EMAIL);
  });
});

describe('a release', () => {
  test.each([
    [LATER_TODAY, 2],
    [NEXT_DAY, 4],
    [NEXT_WEEK, 4],
  ])('by the job at %s brings the total to %i', async (now, expectedCount) => {
    const { server } = await createHeldMailing();

    await runJob(server, 'held-emails', now);

    expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(expectedCount));
  });

  test('sends each e-mail once when two workers run it', async () => {
    const { server } = await createHeldMailing();
    server.context.settings.dailyEmailLimit = 100;
    await runJob(server, 'held-emails');
    const firstRelease = processQueue(server, 'email-releases');
    await runJob(server, 'held-emails');

    await Promise.all([firstRelease, processQueue(server, 'email-releases')]);

    expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(5));
  });

  test('follows at once when a board member verifies their address', async () => {
    const { server, board } = await createHeldMailing();
    const { token } = await requestSignInLink(server, 'grace@example.com');

    await board.call(endpoints.verifySignInLink, { token });

    expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(4));
  });

  test('follows at once when a board member confirms a new address', async () => {
    const { server, board } = await createHeldMailing();

    await changeEmail(server, board, 'grace.kim@example.com');

    expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(4));
  });

  test.each([
    ['pending', 4],
    ['active', 6],
  ])('after an onboarding that is %s brings the total to %i', async (capabilityStatus, expectedCount) => {
    const { server, community, board, stripe } = await createUnconnectedStripeUnit();
    Object.assign(server.context.settings, LOW_EMAIL_LIMITS);
    await enqueueMailing(community, 6);
    await drainQueues(server.context);
    await board.call(endpoints.createOnboardingLink);
    stripe.setCapabilityStatus(stripe.listObjects('v2.core.account')[0].id, capabilityStatus);

    await board.call(endpoints.getPaymentAccount);

    expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(expectedCount));
  });

  test("sends a receipt and a letter before the earlier bulk mail of the founder's other community", async () => {
    const { server, community } = await createHeldMailing();
    const secondCommunity = await createSecondCommunity(community);
    await enqueueMailing(secondCommunity, 1, { kind: 'notice', prefix: 'notice' });
    await enqueueMailing(secondCommunity, 1, { kind: 'receipt', prefix: 'receipt' });
    await drainQueues(server.context);

    await runJob(server, 'held-emails', NEXT_DAY);

    expect(await listEmailedNonMembers(server)).toEqual([
      'notice0@example.org',
      ...buildAddresses(2),
      'receipt0@example.org',
    ]);
  });

  test('on a later day says when the e-mail was written', async () => {
    const { server } = await createHeldMailing();

    await runJob(server, 'held-emails', NEXT_DAY);

    expect((await getSentEmails(server)).at(-1).text).toContain('written on March 10, 2027 and delayed');
  });

  test('sends a notice with its PDF', async () => {
    const { server, unit } = await createExhaustedCommunity();
    await createNotice(unit);
    await drainQueues(server.context);

    await runJob(server, 'held-emails', NEXT_DAY);

    expect((await getSentEmails(server)).at(-1)).toMatchObject({
      to: ROSTER_EMAIL,
      attachments: [{ fileName: 'Notice 1.pdf' }],
    });
  });

  test('moves a notice to paper when its address has been corrected', async () => {
    const { server, board, unit, owner } = await createExhaustedCommunity();
    const { id: noticeId } = await createNotice(unit);
    await drainQueues(server.context);
    await board.call(endpoints.updateResident, {
      residentId: owner.id,
      name: owner.name,
      email: 'new@example.com',
    });

    await runJob(server, 'held-emails', NEXT_DAY);

    expect(await getEmailedAddresses(server)).not.toContain(ROSTER_EMAIL);
    expect((await board.call(endpoints.getNotice, { noticeId })).needsMailing).toBe(true);
  });

  test.each(['deleteAnnouncement', 'archiveCommunity'])('sends nothing after %s', async (endpointName) => {
    const { server, board } = await createExhaustedCommunity();
    const { id: announcementId } = await board.call(endpoints.createAnnouncement, ANNOUNCEMENT);
    await drainQueues(server.context);
    await board.call(endpoints[endpointName], { announcementId });

    await runJob(server, 'held-emails', NEXT_DAY);

    expect(await getEmailedAddresses(server)).not.toContain(ROSTER_EMAIL);
  });
});

describe('the board', () => {
  test('sees on its dashboard what is held and what releases it', async () => {
    const { board } = await createHeldMailing();

    const { heldEmails } = await board.call(endpoints.getBoardDashboard);

    expect(heldEmails).toEqual({
      heldCount: 3,
      dailyLimit: 2,
      verifiedDailyLimit: 4,
      exhaustedUntil: NEXT_DAY,
    });
  });

  test('sees nothing on its dashboard while nothing is held', async () => {
    const { board } = await createExhaustedCommunity();

    expect((await board.call(endpoints.getBoardDashboard)).heldEmails).toBeNull();
  });

  test('sees the held kinds in the order of their release', async () => {
    const { server, community, board } = await createHeldMailing();
    await enqueueMailing(community, 1, { kind: 'notice' });
    await drainQueues(server.context);

    const { kinds } = await board.call(endpoints.getHeldEmails);

    expect(kinds).toEqual([
      { kind: 'notice', heldCount: 1 },
      { kind: 'announcement', heldCount: 3 },
    ]);
  });

  test('gets one e-mail that names the limit, however much is held', async () => {
    const { server, community } = await createHeldMailing();

    await enqueueMailing(community, 1);

    const emails = (await getSentEmails(server)).filter(({ to }) => to === 'grace@example.com');
    expect(emails).toMatchObject([{ text: expect.stringMatching(/2 e-mails a day.*limit to 4 a day/s) }]);
  });

  test("sees an announcement's held e-mail apart from the sent ones", async () => {
    const { server, board } = await createExhaustedCommunity();
    const { id: announcementId } = await board.call(endpoints.createAnnouncement, ANNOUNCEMENT);
    await drainQueues(server.context);

    const { delivery } = await board.call(endpoints.getAnnouncement, { announcementId });

    expect(delivery).toMatchObject({
      emailCount: 1,
      heldEmailCount: 1,
      sendingEmailCount: 0,
      unreachedUnitCount: 0,
    });
  });

  test('is told how many invitations are held', async () => {
    const { board } = await createExhaustedCommunity();

    expect(await board.call(endpoints.sendInvitations)).toEqual({ sentCount: 1, heldCount: 1 });
  });

  test('sees an invitation as held for longer than a delivery is retried', async () => {
    const { server, community, board, owner } = await createExhaustedCommunity();
    await board.call(endpoints.sendInvitations);
    setClock(server, NEXT_WEEK);
    await enqueueMailing(community, 1);
    await drainQueues(server.context);

    const { invitationStatus } = await board.call(endpoints.getPerson, { personId: owner.id });

    expect(invitationStatus).toBe('held');
  });

  test('sees a reminder as held', async () => {
    const { server, board, unit } = await createExhaustedCommunity();
    await createCharge(unit, { dueDate: '2027-02-01' });
    await board.call(endpoints.remindAllUnits);
    await drainQueues(server.context);

    const { items } = await board.call(endpoints.listReminderAccounts);

    expect(items).toMatchObject([{ deliveryStatus: 'held' }]);
  });
});
