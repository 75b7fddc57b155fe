import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { listEmails, listRecipients } from '../../money/payments/support';
import {
  createBoardMember,
  createCharge,
  createCommunityWithResident,
  createResident,
  createUnit,
  listResidents,
  recordCheck,
  sellUnit,
} from '../../support';
import { extractPdfPages } from '../../support/pdf';
import { BUYER, listMemberships, SELLER_EMAIL } from './support';

const TODAY = '2027-03-10';

describe("the seller's membership", () => {
  test('ends with their last unit', async () => {
    const { unit, resident } = await createCommunityWithResident();

    await sellUnit(unit, TODAY);

    expect(await listMemberships(resident)).toEqual([]);
  });

  test('stays while they have another unit', async () => {
    const { community, unit, resident } = await createCommunityWithResident();
    const { id: unitId } = await createUnit(community, { label: '7A' });
    await resident.call(endpoints.joinCommunity, { inviteCode: community.inviteCode, unitId });

    await sellUnit(unit, TODAY);

    expect(await listMemberships(resident)).toMatchObject([{ units: [{ label: '7A' }] }]);
  });

  test('stays while they are on the board', async () => {
    const { unit } = await createCommunityWithResident();
    const boardMember = await createBoardMember(unit, { name: 'Marco Reyes' });

    await sellUnit(unit, TODAY);

    expect(await listMemberships(boardMember)).toMatchObject([{ role: 'board', units: [] }]);
  });
});

describe('the seller', () => {
  test('is told that their access has ended', async () => {
    const { server, unit } = await createCommunityWithResident();

    await sellUnit(unit, TODAY);

    expect(await listRecipients(server, 'Your access to Unit 4B has ended')).toEqual([SELLER_EMAIL]);
  });

  test('alone gets the final statement', async () => {
    const { server, unit } = await createCommunityWithResident();
    await createResident(unit, { name: 'Theo Lund', residentType: 'tenant' });

    await sellUnit(unit, TODAY, { buyer: BUYER, tenantIds: [] });

    expect(await listRecipients(server, 'Final statement')).toEqual([SELLER_EMAIL]);
  });

  test('finds their debt in the attached statement', async () => {
    const { server, unit } = await createCommunityWithResident();
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });

    await sellUnit(unit, TODAY);

    const [{ attachments }] = await listEmails(server, 'Final statement');
    expect(await extractPdfPages(attachments[0].content)).toEqual([
      expect.stringContaining('$200.00 is due now'),
    ]);
  });

  test('gets the receipt for a later check', async () => {
    const { server, unit } = await createCommunityWithResident();
    await sellUnit(unit, TODAY, { buyer: BUYER });

    await recordCheck(unit, { ownershipId: unit.ownershipId, amountCents: 20000, receivedOn: TODAY });

    expect(await listRecipients(server, 'Receipt')).toEqual([SELLER_EMAIL]);
  });

  test('gets mail at an address that the board enters later', async () => {
    const { server, board, unit, resident } = await createCommunityWithResident();
    await sellUnit(unit, TODAY);
    const email = 'dana@new.example.com';
    await board.call(endpoints.updateResident, {
      residentId: resident.residentId,
      name: 'Dana Reyes',
      email,
    });

    await recordCheck(unit, { ownershipId: unit.ownershipId, amountCents: 20000, receivedOn: TODAY });

    expect(await listRecipients(server, 'Receipt')).toEqual([email]);
  });

  test.each([
    { search: 'RÉYES dana', expectedCount: 1 },
    { search: 'Ines', expectedCount: 0 },
    { search: '4B', expectedCount: 0 },
    { search: '', expectedCount: 0 },
  ])('is listed $expectedCount times for the search "$search"', async ({ search, expectedCount }) => {
    const { board, unit } = await createCommunityWithResident();
    await sellUnit(unit, TODAY, { buyer: BUYER });

    const { formerOwnerships } = await board.call(endpoints.listUnits, { search });

    expect(formerOwnerships).toHaveLength(expectedCount);
  });
});

test('the buyer gets an invitation', async () => {
  const { server, unit } = await createCommunityWithResident();

  await sellUnit(unit, TODAY, { buyer: BUYER });

  expect(await listRecipients(server, 'Join Maple Court')).toEqual([BUYER.email]);
});

test('the latest of two sales on one day is listed first', async () => {
  const { board, unit } = await createCommunityWithResident();
  const firstSale = await sellUnit(unit, TODAY);
  const secondSale = await sellUnit(unit, TODAY);

  const { formerOwnerships } = await board.call(endpoints.getUnit, { unitId: unit.id });

  expect(formerOwnerships).toMatchObject([{ transferId: secondSale.id }, { transferId: firstSale.id }]);
});

describe('a tenant', () => {
  test("stays as the buyer's tenant by default", async () => {
    const { unit } = await createCommunityWithResident();
    const { membershipId } = await createResident(unit, { name: 'Theo Lund', residentType: 'tenant' });

    await sellUnit(unit, TODAY);

    expect(await listResidents(unit)).toMatchObject([
      { name: 'Theo Lund', residentType: 'tenant', membershipId },
      { name: 'Ines Duarte', residentType: 'owner' },
    ]);
  });

  test('who is not selected leaves with the seller', async () => {
    const { unit } = await createCommunityWithResident();
    const tenant = await createResident(unit, { name: 'Theo Lund', residentType: 'tenant' });

    await sellUnit(unit, TODAY, { tenantIds: [] });

    expect(await listMemberships(tenant)).toEqual([]);
  });
});
