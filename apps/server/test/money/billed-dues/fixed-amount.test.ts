import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createCharge, recordCheck } from '../../support';
import { createBilledUnit, createOwnedUnit, listDuesAmounts, runBillJob } from '../bills/support';
import {
  listCharges,
  runBillingJobs,
  setAllDues,
  updateBillingSettings,
  voidLatestBulkCharge,
} from '../ledger/support';
import { readPayPage } from '../pay-links/support';
import { listDebits, runMoneyJobs } from '../payments/support';

test.each([15000, 25000])(
  'a change to %i cents after the bill starts with the next period',
  async (duesCents) => {
    const { server, community, unit } = await createBilledUnit();

    await setAllDues(community, duesCents);
    await runBillingJobs(server, '2027-05-01');

    expect(await listDuesAmounts(unit)).toEqual([
      ['April dues', 20000],
      ['May dues', duesCents],
    ]);
  },
);

test("an owner whose credit covered the bill pays the neighbors' amount", async () => {
  const { server, community, unit } = await createOwnedUnit();
  await recordCheck(unit, { amountCents: 60000, receivedOn: '2027-03-10' });
  await runBillJob(server);

  await setAllDues(community, 25000);
  await runBillingJobs(server, '2027-04-01');

  expect(await listDuesAmounts(unit)).toEqual([['April dues', 20000]]);
});

test.each([15000, 25000])(
  'autopay takes the billed amount on time, and %i cents from the next period',
  async (duesCents) => {
    const { server, community, unit, resident } = await createOwnedUnit();
    await enrollInAutopay(unit, resident);
    await runBillJob(server);

    await setAllDues(community, duesCents);
    await runMoneyJobs(server, '2027-04-01', '2027-05-01');

    expect(await listDebits(unit)).toEqual([
      { date: '2027-04-01', amountCents: 20000 },
      { date: '2027-05-01', amountCents: duesCents },
    ]);
  },
);

test('the preview of a change names the first due date that it reaches', async () => {
  const { board } = await createBilledUnit();

  const preview = await board.call(endpoints.previewBulkDuesChange, {
    selection: { type: 'all' },
    change: { type: 'amount', duesCents: 25000 },
  });

  expect(preview.nextDueDate).toBe('2027-05-01');
});

test('Home shows the billed amount after a change', async () => {
  const { community, resident } = await createBilledUnit();

  await setAllDues(community, 25000);

  expect((await resident.call(endpoints.getResidentDashboard)).balances).toMatchObject([
    { nextDues: { amountCents: 20000 }, billedDues: { title: 'April dues', outstandingCents: 20000 } },
  ]);
});

test('a longer period starts after the billed month', async () => {
  const { server, board, unit } = await createBilledUnit();

  await updateBillingSettings(board, { billingPeriodMonths: 3, shouldProrateDues: true });
  await runBillingJobs(server, '2027-04-01');

  expect(await listDuesAmounts(unit)).toEqual([
    ['April dues', 20000],
    ['May–Jun dues', 40000],
  ]);
});

test('a shorter period starts after the billed quarter', async () => {
  const { server, board, unit } = await createOwnedUnit();
  await updateBillingSettings(board, { billingPeriodMonths: 3, shouldProrateDues: true });
  await runBillJob(server);

  await updateBillingSettings(board, { billingPeriodMonths: 1, shouldProrateDues: true });
  await runBillingJobs(server, '2027-07-01');

  expect(await listDuesAmounts(unit)).toEqual([
    ['Apr–Jun dues', 60000],
    ['July dues', 20000],
  ]);
});

test('a shorter grace period does not take back the last day that the bill gave', async () => {
  const { server, board, unit } = await createBilledUnit();

  await updateBillingSettings(board, { gracePeriodDays: 5 });
  await runBillingJobs(server, '2027-04-01');

  expect(await listCharges(unit, 'dues')).toMatchObject([{ overdueOn: '2027-04-17' }]);
});

test('a bill cannot be paid once the first month has moved past it', async () => {
  const { board, unit } = await createBilledUnit();

  await updateBillingSettings(board, { firstDueMonth: '2027-06-01' });

  expect(await readPayPage(unit)).toContain("You're all paid up.");
});

test('dues by hand replace the bill', async () => {
  const { server, unit } = await createBilledUnit();

  await createCharge(unit, { amountCents: 12000, dueDate: '2027-04-01' });
  await runBillingJobs(server, '2027-04-01');

  expect(await listDuesAmounts(unit)).toEqual([['April dues', 12000]]);
});

test('the preview of dues by hand names the billed amount that they replace', async () => {
  const { community, board, unit } = await createBilledUnit();
  await setAllDues(community, 25000);

  const preview = await board.call(endpoints.previewCharge, {
    unitId: unit.id,
    type: 'dues',
    amountCents: 12000,
    dueDate: '2027-04-01',
  });

  expect(preview.regularBill.amountCents).toBe(20000);
});

test('a wrong bill is corrected by voiding its run and billing the period again', async () => {
  const { server, community, unit } = await createBilledUnit();
  await setAllDues(community, 2000);
  await runBillingJobs(server, '2027-04-01');

  await voidLatestBulkCharge(community, { shouldForgivePeriod: false });

  expect(await listDuesAmounts(unit)).toEqual([['April dues', 2000]]);
});
