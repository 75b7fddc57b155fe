import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { payOnline } from '../../../dev/payment-factories';
import { requestSignInLink } from '../../../dev/sign-in-links';
import {
  addRosterOwner,
  createBoardMember,
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  getSentEmails,
  recordCheck,
} from '../../support';
import {
  createExhaustedCommunity,
  createHeldMailing,
  createLimitedCommunity,
  createSecondCommunity,
  ROSTER_EMAIL,
} from './email-limit-support';
import {
  buildAddresses,
  enqueueMailing,
  enqueueTestNotification,
  getEmailedAddresses,
  listEmailedNonMembers,
} from './support';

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
