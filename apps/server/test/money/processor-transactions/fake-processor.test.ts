import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, createCommunity, createResident, createUnit, runJob, setClock } from '../../support';
import { getBalanceSheet } from '../financial-reports/support';
import { getTotals, insertClosedMonth, listRegisterItems, setUpAccounting } from '../journal/support';
import { getNoonInstant } from '../ledger/support';
import { createOwingUnit } from '../payments/support';
import { listPayouts, syncProcessor } from './support';

/** On March 10, Unit 4B pays $200.00. Accounting starts on March 1. */
async function createPaidUnit(testNumber) {
  const fixture = await createOwingUnit();
  const accounting = await setUpAccounting(fixture.community);
  const { entryId } = await payOnline(fixture.unit, fixture.resident, { testNumber });
  return { ...fixture, accounting, entryId };
}

test.each([
  ['a card', TEST_NUMBERS.approvedCard, 20000, 610],
  ['a bank debit', TEST_NUMBERS.approvedBank, 20000, 160],
  ['a large bank debit', TEST_NUMBERS.approvedBank, 100000, 500],
])('records the fee of %s', async (_description, testNumber, amountCents, expectedCents) => {
  const { server, community, unit, resident } = await createOwingUnit();
  await createCharge(unit, { type: 'other', amountCents: 100000 });
  await setUpAccounting(community);
  await payOnline(unit, resident, { testNumber, amountCents });

  await syncProcessor(server, '2027-03-15');

  expect(await getTotals(community)).toMatchObject({ 'Processing fees': expectedCents });
});

test('keeps a payment at the processor until its payout', async () => {
  const { server, community } = await createPaidUnit();

  await syncProcessor(server, '2027-03-11');

  expect(await getBalanceSheet(community)).toMatchObject({
    processorBalanceCents: 19390,
    bankCents: 6000000,
  });
});

test("pays out each day's total two days later", async () => {
  const { server, unit, resident, accounting } = await createPaidUnit();
  await createCharge(unit, { type: 'other', amountCents: 10000 });
  await payOnline(unit, resident);

  await syncProcessor(server, '2027-03-20');

  expect(await listPayouts(accounting)).toEqual([{ postedOn: '2027-03-12', amountCents: 29070 }]);
});

test('records nothing twice when runs overlap', async () => {
  const { server, community } = await createPaidUnit();

  await Promise.all([syncProcessor(server, '2027-03-12'), syncProcessor(server, '2027-03-12')]);
  await syncProcessor(server, '2027-03-12');

  expect(await getBalanceSheet(community)).toMatchObject({ processorBalanceCents: 0, bankCents: 6019390 });
});

test('takes a refund after the payout from the bank account', async () => {
  const { server, board, accounting, entryId } = await createPaidUnit();
  await syncProcessor(server, '2027-03-15');
  await board.call(endpoints.refundPayment, { entryId, amountCents: 5000, reason: 'Overcharged' });

  await syncProcessor(server, '2027-03-17');

  expect(await listPayouts(accounting)).toContainEqual({ postedOn: '2027-03-17', amountCents: -5000 });
});

test('does not call money that left the bank account a payout', async () => {
  const { server, board, accounting, entryId } = await createPaidUnit();
  await syncProcessor(server, '2027-03-15');
  await board.call(endpoints.refundPayment, { entryId, amountCents: 5000, reason: 'Overcharged' });
  await syncProcessor(server, '2027-03-17');

  const [withdrawal, payout] = await listRegisterItems(accounting);

  expect([withdrawal.title, payout.title]).toEqual(['Taken by Stripe', 'Stripe payout']);
});

test('leaves nothing at the processor after a returned bank debit', async () => {
  const { server, community } = await createPaidUnit(TEST_NUMBERS.returnedBank);

  for (const date of ['2027-03-15', '2027-03-18', '2027-03-25']) {
    await runJob(server, 'payment-reconciliation', getNoonInstant(date));
    await syncProcessor(server, date);
  }

  expect(await getBalanceSheet(community)).toMatchObject({ processorBalanceCents: 0, bankCents: 5999840 });
});

test('keeps apart two communities that share the default account', async () => {
  const { server, accounting } = await createPaidUnit();
  const otherUnit = await createUnit(await createCommunity(server));
  await createCharge(otherUnit);
  await payOnline(otherUnit, await createResident(otherUnit));

  await syncProcessor(server, '2027-03-12');

  expect(await listPayouts(accounting)).toEqual([{ postedOn: '2027-03-12', amountCents: 19390 }]);
});

test('posts a fee of a closed month on the first open day', async () => {
  const { server, community } = await createPaidUnit();
  await insertClosedMonth(community, '2027-03-01');

  await syncProcessor(server, '2027-04-02');

  expect(await getTotals(community, { startDate: '2027-04-01' })).toMatchObject({ 'Processing fees': 610 });
});

describe('with payments on March 10 and 31', () => {
  async function createTwicePaidUnit() {
    const fixture = await createOwingUnit();
    await payOnline(fixture.unit, fixture.resident, { amountCents: 10000 });
    setClock(fixture.server, getNoonInstant('2027-03-31'));
    await payOnline(fixture.unit, fixture.resident);
    setClock(fixture.server, getNoonInstant('2027-04-05'));
    return fixture;
  }

  test('set-up opens with what the processor still held', async () => {
    const { server, community } = await createTwicePaidUnit();
    await syncProcessor(server, '2027-04-05');

    await setUpAccounting(community, { startDate: '2027-04-01' });

    expect(await getBalanceSheet(community, '2027-03-31')).toMatchObject({
      processorBalanceCents: 9680,
      operatingFundCents: 1009680,
    });
  });

  test('a first run after set-up gives the same opening balance', async () => {
    const { server, community } = await createTwicePaidUnit();
    await setUpAccounting(community, { startDate: '2027-04-01' });

    await syncProcessor(server, '2027-04-05');

    expect(await getBalanceSheet(community, '2027-03-31')).toMatchObject({
      processorBalanceCents: 9680,
      operatingFundCents: 1009680,
    });
  });

  test('an earlier start journals the payouts in between', async () => {
    const { server, community, board } = await createTwicePaidUnit();
    const accounting = await setUpAccounting(community, { startDate: '2027-04-01' });
    await syncProcessor(server, '2027-04-05');

    await board.call(endpoints.updateAccountingSetup, { startDate: '2027-03-01' });

    expect((await listPayouts(accounting)).map(({ postedOn }) => postedOn)).toEqual([
      '2027-04-02',
      '2027-03-12',
    ]);
  });

  test('a later start takes them out', async () => {
    const { server, community, board } = await createTwicePaidUnit();
    await setUpAccounting(community);
    await syncProcessor(server, '2027-04-05');

    await board.call(endpoints.updateAccountingSetup, { startDate: '2027-04-01' });

    expect(await getBalanceSheet(community)).toMatchObject({
      processorBalanceCents: 0,
      operatingFundCents: 1009680,
    });
  });
});
