import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { importLines } from '../../people/roster-import/support';
import { listAuditEvents } from '../../platform/audit-log/support';
import {
  archiveUnit,
  createBulkCharge,
  createResident,
  createUnit,
  getBalanceCents,
  getSentEmails,
  recordCheck,
  sellUnit,
} from '../../support';
import { countQueries } from '../../support/count-queries';
import {
  createUnitFixture,
  getEntry,
  listBulkCharges,
  listCharges,
  runBillingJobs,
  setAllDues,
  updateBillingSettings,
  voidEntry,
  voidLatestBulkCharge,
} from '../ledger/support';
import { createAutopayUnit, listDebits, runMoneyJobs } from '../payments/support';

const BILL_AGAIN = { shouldForgivePeriod: false };

/** On March 10, creates 4B with dues of $200 and 7A with dues of $175. */
async function createTwoUnits() {
  const fixture = await createUnitFixture();
  return { ...fixture, otherUnit: await createUnit(fixture.community, { label: '7A', duesCents: 17500 }) };
}

async function listBalancesCents({ board }) {
  return (await board.call(endpoints.listUnits)).items.map((unit) => unit.balanceCents);
}

async function previewLatestVoid(community, fields) {
  const [{ id: bulkChargeId }] = await listBulkCharges(community);
  return community.board.call(endpoints.previewBulkVoid, { bulkChargeId, ...fields });
}

describe('a charge to many units', () => {
  test('is voided for all of them, and no other charge is', async () => {
    const { community, board } = await createTwoUnits();
    const { id: bulkChargeId } = await createBulkCharge(community, { amountCents: 50000 });
    await createBulkCharge(community, { amountCents: 3500 });

    await board.call(endpoints.voidBulkCharge, { bulkChargeId, reason: 'Never approved' });

    expect(await listBalancesCents(community)).toEqual([3500, 3500]);
  });

  test('stays on each ledger with its author and reason', async () => {
    const { community, unit } = await createTwoUnits();
    const { id: bulkChargeId } = await createBulkCharge(community);

    await voidLatestBulkCharge(community, { reason: 'Never approved' });

    const [charge] = await listCharges(unit, 'other');
    expect(await getEntry(unit, charge)).toMatchObject({
      bulkChargeId,
      voiding: { authorName: 'Grace Kim', reason: 'Never approved' },
    });
  });

  test('is logged once when it is voided', async () => {
    const { community } = await createTwoUnits();
    await createBulkCharge(community, { memo: 'Roof', amountCents: 50000 });

    await voidLatestBulkCharge(community, { reason: 'Never approved' });

    expect(await listAuditEvents(community, { search: 'voided' })).toMatchObject([
      { summary: 'Voided Roof ($1,000.00) for 2 units: Never approved' },
    ]);
  });

  test('frees the money that had paid it for the next dues', async () => {
    const { server, community, board, unit } = await createTwoUnits();
    const { id: bulkChargeId } = await createBulkCharge(community, {
      amountCents: 50000,
      dueDate: '2027-03-10',
    });
    await recordCheck(unit, { amountCents: 50000, receivedOn: '2027-03-10' });
    await runBillingJobs(server, '2027-04-01');

    await board.call(endpoints.voidBulkCharge, { bulkChargeId, reason: 'Never approved' });

    expect(await listCharges(unit, 'dues')).toMatchObject([{ status: 'paid' }]);
  });

  test('has a preview that leaves out a unit for which it is already void', async () => {
    const { community, unit, otherUnit } = await createTwoUnits();
    await createBulkCharge(community, { amountCents: 50000, dueDate: '2027-03-10' });
    await voidEntry(unit, (await listCharges(unit, 'other'))[0]);
    await recordCheck(otherUnit, { amountCents: 10000, receivedOn: '2027-03-10' });

    const preview = await previewLatestVoid(community);

    expect(preview).toMatchObject({ unitCount: 1, chargeCents: 50000, paidUnitCount: 1, paidCents: 10000 });
  });

  test('is voided once when two board members do so at once', async () => {
    const { community, board } = await createTwoUnits();
    const { id: bulkChargeId } = await createBulkCharge(community);
    const sendVoid = () => board.send(endpoints.voidBulkCharge, { bulkChargeId, reason: 'Mistake' });

    const responses = await Promise.all([sendVoid(), sendVoid()]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['already_void', undefined]);
  });

  test('stays on an archived unit, which the preview names', async () => {
    const { community, unit } = await createTwoUnits();
    await createBulkCharge(community, { amountCents: 50000 });
    await recordCheck(unit, { amountCents: 50000, receivedOn: '2027-03-10' });
    await archiveUnit(unit);
    const { skippedUnits, previewHash } = await previewLatestVoid(community);

    await voidLatestBulkCharge(community, { previewHash });

    expect(skippedUnits).toEqual([{ label: '4B', reason: 'archived' }]);
    expect(await getBalanceCents(unit)).toBe(0);
  });

  test('is voided with as many queries for 3 units as for 2', async () => {
    const { community } = await createTwoUnits();
    await createBulkCharge(community);
    const expectedCount = await countQueries(() => voidLatestBulkCharge(community));
    await createUnit(community, { label: '9C' });
    await createBulkCharge(community);

    expect(await countQueries(() => voidLatestBulkCharge(community))).toBe(expectedCount);
  });
});

describe('a run of the dues job', () => {
  test('is forgiven by default, and the next period is billed', async () => {
    const { server, community } = await createTwoUnits();
    await runBillingJobs(server, '2027-04-01');

    await voidLatestBulkCharge(community);

    await runBillingJobs(server, '2027-05-01');
    expect(await listBalancesCents(community)).toEqual([20000, 17500]);
  });

  test('is billed again at the current dues, without its late fees, as previewed', async () => {
    const { server, community } = await createTwoUnits();
    await runBillingJobs(server, '2027-04-01');
    await runBillingJobs(server, '2027-04-17');
    await setAllDues(community, 15000);
    const preview = await previewLatestVoid(community, BILL_AGAIN);

    await voidLatestBulkCharge(community, { ...BILL_AGAIN, previewHash: preview.previewHash });

    expect(preview).toMatchObject({
      chargeCents: 37500,
      lateFeeChangeCents: -5000,
      newDues: { title: 'April dues', totalCents: 30000 },
      balanceChangeCents: -12500,
    });
    expect(await listBalancesCents(community)).toEqual([15000, 15000]);
  });

  test('is not billed again when the dues changed after the preview', async () => {
    const { server, community } = await createTwoUnits();
    await runBillingJobs(server, '2027-04-01');
    const { previewHash } = await previewLatestVoid(community, BILL_AGAIN);
    await setAllDues(community, 15000);

    const voiding = voidLatestBulkCharge(community, { ...BILL_AGAIN, previewHash });

    await expect(voiding).rejects.toThrow('preview_outdated');
  });

  test.each([
    ['2027-04-25', 20000],
    ['2027-04-26', 22500],
  ])('billed again on April 10 has a whole grace period: %s', async (date, expectedCents) => {
    const { server, community, unit } = await createUnitFixture();
    await runBillingJobs(server, '2027-04-01');
    await runBillingJobs(server, '2027-04-10');

    await voidLatestBulkCharge(community, BILL_AGAIN);

    await runBillingJobs(server, date);
    expect(await getBalanceCents(unit)).toBe(expectedCents);
  });

  test('is not billed again to a unit whose dues were forgiven', async () => {
    const { server, community, unit } = await createTwoUnits();
    await runBillingJobs(server, '2027-04-01');
    await voidEntry(unit, (await listCharges(unit, 'dues'))[0], { shouldForgivePeriod: true });

    await voidLatestBulkCharge(community, BILL_AGAIN);

    expect(await listBalancesCents(community)).toEqual([0, 17500]);
  });

  test('includes dues that were billed again for one unit', async () => {
    const { server, community, unit } = await createTwoUnits();
    await runBillingJobs(server, '2027-04-01');
    await voidEntry(unit, (await listCharges(unit, 'dues'))[0], BILL_AGAIN);

    await voidLatestBulkCharge(community);

    expect(await listBalancesCents(community)).toEqual([0, 0]);
  });

  test.each([
    [true, [0, 0]],
    [false, [15000, 15000]],
  ])(
    'includes dues that a sale moved to the buyer (forgiven: %s)',
    async (shouldForgivePeriod, expectedCents) => {
      const { server, community, unit } = await createTwoUnits();
      await runBillingJobs(server, '2027-04-01');
      await sellUnit(unit, '2027-03-20');
      await setAllDues(community, 15000);

      await voidLatestBulkCharge(community, { shouldForgivePeriod });

      expect(await listBalancesCents(community)).toEqual(expectedCents);
    },
  );

  test('for a year is billed again month by month once the period is monthly again', async () => {
    const { server, community, board, unit } = await createUnitFixture();
    await updateBillingSettings(board, { billingPeriodMonths: 12 });
    await runBillingJobs(server, '2027-04-01');
    await updateBillingSettings(board, { billingPeriodMonths: 1 });

    await voidLatestBulkCharge(community, BILL_AGAIN);

    await runBillingJobs(server, '2027-05-01');
    expect(await listCharges(unit, 'dues')).toMatchObject([
      { amountCents: 240000, status: 'void' },
      { amountCents: 20000, title: 'April dues' },
      { amountCents: 20000, title: 'May dues' },
    ]);
  });

  test('for a month is billed again for that month after the period was lengthened', async () => {
    const { server, community, board, unit } = await createUnitFixture();
    await runBillingJobs(server, '2027-04-01');
    await updateBillingSettings(board, { billingPeriodMonths: 3 });

    await voidLatestBulkCharge(community, BILL_AGAIN);

    expect((await listCharges(unit, 'dues')).slice(1)).toMatchObject([
      { amountCents: 20000, title: 'April dues' },
    ]);
  });

  test('that autopay has paid is not debited again', async () => {
    const { server, community, unit } = await createAutopayUnit();
    await runMoneyJobs(server, '2027-04-01');
    await setAllDues(community, 25000);

    await voidLatestBulkCharge(community, BILL_AGAIN);

    await runMoneyJobs(server, '2027-04-02', '2027-04-30');
    expect(await listDebits(unit)).toEqual([{ date: '2027-04-01', amountCents: 20000 }]);
  });
});

describe('owners', () => {
  test('are told that a charge was canceled, and why', async () => {
    const { server, community, unit } = await createTwoUnits();
    await createResident(unit);
    await createBulkCharge(community, { memo: 'Roof' });
    await getSentEmails(server);

    await voidLatestBulkCharge(community, { reason: 'Never approved' });

    expect((await getSentEmails(server)).slice(1)).toMatchObject([
      { subject: 'Canceled: Roof for Unit 4B', text: expect.stringContaining('Never approved') },
    ]);
  });

  test('get one message with the new amount when dues are billed again', async () => {
    const { server, community, unit } = await createTwoUnits();
    await createResident(unit);
    await runBillingJobs(server, '2027-04-01');
    await setAllDues(community, 15000);
    await getSentEmails(server);

    await voidLatestBulkCharge(community, BILL_AGAIN);

    expect((await getSentEmails(server)).slice(1)).toMatchObject([
      { subject: 'Corrected: April dues for Unit 4B', text: expect.stringContaining('$150.00') },
    ]);
  });

  test("hear nothing when an import's past dues, of which they were not told, are voided", async () => {
    const { server, community } = await createUnitFixture();
    await importLines(community, ['1,Ana,ana@example.com,200,0'], {
      asOfDate: '2027-02-28',
      unbilledDuesAction: 'post',
    });

    await voidLatestBulkCharge(community);

    expect(await getSentEmails(server)).toEqual([]);
  });
});

test('lists what was posted to many units, newest first', async () => {
  const { server, community } = await createUnitFixture();
  await importLines(community, ['1,Ana,,100,90', '2,Bo,,100,-20']);
  await createBulkCharge(community, { memo: 'Roof', amountCents: 50000 });
  await voidLatestBulkCharge(community, { reason: 'Never approved' });
  await runBillingJobs(server, '2027-04-01');

  expect(await listBulkCharges(community)).toMatchObject([
    { title: 'April dues', date: '2027-04-01', unitCount: 3, totalCents: 40000, isVoid: false },
    { title: 'Roof', unitCount: 3, totalCents: 150000, isVoid: true, voidReason: 'Never approved' },
    { title: 'Opening balances', date: '2027-03-10', unitCount: 2, totalCents: 7000, isVoid: false },
  ]);
});
