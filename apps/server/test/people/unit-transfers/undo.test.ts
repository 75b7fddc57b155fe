import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { enrollInAutopay, submitPayment } from '../../../dev/payment-factories';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import { listCharges, runBillingJobs, setDate, voidEntry } from '../../money/ledger/support';
import { listEmails, listRecipients } from '../../money/payments/support';
import {
  createCharge,
  createCommunityWithResident,
  createCommunityWithUnit,
  createResident,
  createUnit,
  getBalanceCents,
  getLedger,
  getSentEmails,
  listResidents,
  recordCheck,
  sellUnit,
} from '../../support';
import { BUYER, createLateSale, createRequest, joinAsBuyer, listMemberships, SELLER_EMAIL } from './support';

const TODAY = '2027-03-10';

function undoSale(unit, sale, fields = {}) {
  return unit.community.board.call(endpoints.undoSale, {
    transferId: sale.id,
    reason: 'Wrong unit',
    ...fields,
  });
}

function previewUndo(unit, sale) {
  return unit.community.board.call(endpoints.previewSaleUndo, { transferId: sale.id });
}

async function listActiveEntries(unit) {
  return (await getLedger(unit)).items.filter(({ status }) => status !== 'void');
}

describe('the ledger', () => {
  test('has the entries and allocations that it had before the sale', async () => {
    const { unit, check, recordSale } = await createLateSale();
    const entries = await listActiveEntries(unit);
    const sale = await recordSale({ paymentIds: [check.id] });

    await undoSale(unit, sale);

    expect(await listActiveEntries(unit)).toEqual(entries);
  });

  test("shows the seller their own receipt again, not the buyer's", async () => {
    const { unit, seller, check, recordSale } = await createLateSale();
    const receipt = await seller.call(endpoints.getReceipt, { entryId: check.id });

    await undoSale(unit, await recordSale({ paymentIds: [check.id] }));

    expect(await seller.call(endpoints.getReceipt, { entryId: check.id })).toEqual(receipt);
  });

  test('does not get back a charge that the board voided for the buyer', async () => {
    const { unit } = await createCommunityWithResident();
    await createCharge(unit, { type: 'special_assessment', dueDate: '2027-10-01' });
    const sale = await sellUnit(unit, TODAY);
    await voidEntry(unit, (await listCharges(unit, 'special_assessment'))[0]);

    await undoSale(unit, sale);

    expect(await getBalanceCents(unit)).toBe(0);
  });

  test.each([
    { date: '2027-03-26', expectedCents: 20000 },
    { date: '2027-03-27', expectedCents: 22500 },
  ])('does not count 10 days as sold against the grace period: $date', async ({ date, expectedCents }) => {
    const { server, unit } = await createCommunityWithResident();
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
    const sale = await sellUnit(unit, '2027-02-15');
    setDate(server, '2027-03-20');
    await undoSale(unit, sale);

    await runBillingJobs(server, date);

    expect(await getBalanceCents(unit)).toBe(expectedCents);
  });
});

describe('the people', () => {
  test('are on the roster as before the sale', async () => {
    const { unit } = await createCommunityWithResident();
    const stayingTenant = await createResident(unit, { name: 'Theo Lund', residentType: 'tenant' });
    await createResident(unit, { name: 'Ivy Moss', residentType: 'tenant' });
    const residents = await listResidents(unit);
    const fields = { tenantIds: [stayingTenant.residentId], sellerMailingAddress: '8 Harbor Road' };

    await undoSale(unit, await sellUnit(unit, TODAY, fields));

    expect(await listResidents(unit)).toEqual(
      residents.map((resident) => ({ ...resident, revision: expect.any(Number) })),
    );
  });

  test('include the seller, whose request to join again is settled', async () => {
    const { community, unit, resident } = await createCommunityWithResident();
    const sale = await sellUnit(unit, TODAY);
    await resident.call(endpoints.joinCommunity, { inviteCode: community.inviteCode, unitId: unit.id });

    await undoSale(unit, sale);

    expect(await listMemberships(resident)).toMatchObject([
      { status: 'active', units: [{ label: '4B' }], joinRequests: [] },
    ]);
  });

  test("include, as an owner, a seller who had joined again as the buyer's tenant", async () => {
    const { community, board, unit, resident } = await createCommunityWithResident();
    const sale = await sellUnit(unit, TODAY);
    const tenant = { name: 'Dana Reyes', email: SELLER_EMAIL, residentType: 'tenant' };
    await board.call(endpoints.createResident, { ...tenant, unitId: unit.id });
    await resident.call(endpoints.joinCommunity, { inviteCode: community.inviteCode, unitId: unit.id });

    await undoSale(unit, sale);

    expect(await listResidents(unit)).toMatchObject([
      { residentType: 'owner', membershipId: resident.membershipId },
    ]);
  });

  test('do not include a seller whom the board has removed since', async () => {
    const { community, board, unit, resident } = await createCommunityWithResident();
    const { id: unitId } = await createUnit(community, { label: '7A' });
    await resident.call(endpoints.joinCommunity, { inviteCode: community.inviteCode, unitId });
    const sale = await sellUnit(unit, TODAY);
    await board.call(endpoints.removeMember, { membershipId: resident.membershipId });

    await undoSale(unit, sale);

    expect(await listMemberships(resident)).toEqual([]);
  });

  test('are both told', async () => {
    const { server, unit } = await createCommunityWithResident();
    const sale = await sellUnit(unit, TODAY, { buyer: BUYER });
    await getSentEmails(server);

    await undoSale(unit, sale);

    expect(await listRecipients(server, 'was undone')).toEqual([SELLER_EMAIL, BUYER.email]);
  });

  test('get no final statement that was still queued', async () => {
    const { server, unit } = await createCommunityWithResident();

    await undoSale(unit, await sellUnit(unit, TODAY));

    expect(await listEmails(server, 'Final statement')).toEqual([]);
  });
});

test('leaves autopay off', async () => {
  const { unit, resident } = await createCommunityWithResident();
  await enrollInAutopay(unit, resident);

  await undoSale(unit, await sellUnit(unit, TODAY));

  expect(await getLedger(unit)).toMatchObject({ isAutopayEnrolled: false });
});

test("reopens the seller's request in place of the buyer's", async () => {
  const { unit, resident } = await createCommunityWithResident();
  const { id } = await createRequest(resident, unit);

  await undoSale(unit, await sellUnit(unit, TODAY, { requestIds: [id] }));

  expect((await resident.call(endpoints.listRequests, { filter: 'open' })).items).toMatchObject([{ id }]);
});

test("reopens the seller's violation with its unmailed notice", async () => {
  const { board, unit } = await createCommunityWithUnit();
  const { violationId } = await createNotice(unit);

  await undoSale(unit, await sellUnit(unit, TODAY, { violationIds: [violationId] }));

  expect(await board.call(endpoints.getViolation, { violationId })).toMatchObject({
    status: 'noticed',
    notices: [{ needsMailing: true }],
  });
});

test('succeeds after the buyer was reminded, reported and missed by an announcement', async () => {
  const { server, board, unit } = await createCommunityWithResident();
  const { id } = await createCharge(unit, { type: 'other', dueDate: '2027-01-05' });
  const sale = await sellUnit(unit, '2027-01-01', { chargeIds: [id] });
  await board.call(endpoints.remindAllUnits, {});
  await board.call(endpoints.rebuildDailyReport);
  await board.call(endpoints.createAnnouncement, { title: 'Paving', text: 'On Monday.' });
  await getSentEmails(server);

  await undoSale(unit, sale);

  expect(await getLedger(unit)).toMatchObject({ ownershipId: unit.ownershipId });
});

test('allows the sale to be recorded again', async () => {
  const { unit, check, recordSale } = await createLateSale();
  await undoSale(unit, await recordSale());

  const sale = await recordSale({ paymentIds: [check.id] });

  expect(sale).toMatchObject({ sellerBalanceCents: 22500, buyerBalanceCents: 0 });
});

test('logs the reason', async () => {
  const { board, unit } = await createCommunityWithResident();

  await undoSale(unit, await sellUnit(unit, TODAY));

  expect((await board.call(endpoints.listAuditEvents, {})).items[0].summary).toBe(
    'Undid the sale of Unit 4B to Ines Duarte: Wrong unit',
  );
});

describe('the preview', () => {
  test("has the seller's balance and access", async () => {
    const { unit, recordSale } = await createLateSale();

    expect(await previewUndo(unit, await recordSale())).toMatchObject({
      ledger: { previousBalanceCents: 2500, balanceCents: 25000 },
      restoredMemberNames: ['Dana Reyes'],
    });
  });

  test('names the later records that the seller will get', async () => {
    const { board, unit } = await createCommunityWithResident();
    const sale = await sellUnit(unit, TODAY);
    await createRequest(board, unit, { title: 'Roof leak' });
    await createViolation(unit, { category: 'Trash bins' });

    expect((await previewUndo(unit, sale)).addedRecordTitles).toEqual(['Roof leak', 'Trash bins']);
  });

  test('is what the undo then does', async () => {
    const { unit, recordSale } = await createLateSale();
    const sale = await recordSale();
    const { previewHash, ledger } = await previewUndo(unit, sale);

    await undoSale(unit, sale, { previewHash });

    expect(await getBalanceCents(unit)).toBe(ledger.balanceCents);
  });

  test('is outdated by a payment from the seller', async () => {
    const { unit } = await createCommunityWithResident();
    const sale = await sellUnit(unit, TODAY);
    const { previewHash } = await previewUndo(unit, sale);
    await recordCheck(unit, { ownershipId: unit.ownershipId, amountCents: 100, receivedOn: TODAY });

    await expect(undoSale(unit, sale, { previewHash })).rejects.toThrow('Something just changed');
  });
});

test.each([
  ['has joined the app', joinAsBuyer],
  ['entries from after the sale', (unit) => recordCheck(unit, { amountCents: 100, receivedOn: TODAY })],
  ['online payment was started', (unit) => submitPayment(unit, unit.community.board)],
  ['sent a notice', (unit) => createNotice(unit)],
  ['sold again', (unit) => sellUnit(unit, TODAY)],
])('is refused with "%s"', async (message, addBuyerRecord) => {
  const { unit } = await createCommunityWithResident();
  await createCharge(unit, { dueDate: '2027-03-01' });
  const sale = await sellUnit(unit, '2027-02-15');
  await addBuyerRecord(unit, sale);

  await expect(undoSale(unit, sale)).rejects.toThrow(message);
});

test('undoes a sale once when two people try together', async () => {
  const { unit } = await createCommunityWithResident();
  await sellUnit(unit, TODAY);
  const sale = await sellUnit(unit, TODAY, { buyer: { name: 'Lee Park' } });

  await Promise.allSettled([undoSale(unit, sale), undoSale(unit, sale)]);

  expect(await listResidents(unit)).toMatchObject([{ name: 'Ines Duarte' }]);
});
