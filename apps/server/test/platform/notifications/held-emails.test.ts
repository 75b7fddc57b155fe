import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { requestSignInLink } from '../../../dev/sign-in-links';
import { createNotice } from '../../../dev/violation-factories';
import { createUnconnectedStripeUnit } from '../../money/payments/support';
import { changeEmail } from '../../people/email-changes/support';
import { createCharge, getSentEmails, runJob, setClock } from '../../support';
import {
  ANNOUNCEMENT,
  createExhaustedCommunity,
  createHeldMailing,
  createSecondCommunity,
  LATER_TODAY,
  NEXT_DAY,
  NEXT_WEEK,
  ROSTER_EMAIL,
} from './email-limit-support';
import {
  buildAddresses,
  enqueueMailing,
  getEmailedAddresses,
  listEmailedNonMembers,
  LOW_EMAIL_LIMITS,
  processQueue,
} from './support';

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
