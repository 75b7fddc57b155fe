import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, createCommunityWithUnit, createResident, getLedger, recordCheck } from '../../support';

test('lists entries newest first with the balance after each', async () => {
  const { unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-01' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-02-10' });

  const ledger = await getLedger(unit);

  expect(ledger.items.map((item) => [item.title, item.runningBalanceCents])).toEqual([
    ['March dues', 25000],
    ['Payment', 5000],
    ['February dues', 20000],
  ]);
});

test('continues the running balance on the next page', async () => {
  const { board, unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 10000, dueDate: '2027-02-01' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  const firstPage = await board.call(endpoints.getLedger, { unitId: unit.id, limit: 1 });

  const secondPage = await board.call(endpoints.getLedger, {
    unitId: unit.id,
    cursor: firstPage.nextCursor,
  });

  expect(secondPage).toMatchObject({ items: [{ runningBalanceCents: 10000 }], nextCursor: null });
});

test('reports a processing bank payment apart from the balance', async () => {
  const { unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000 });
  await payOnline(unit, await createResident(unit), { testNumber: TEST_NUMBERS.approvedBank });

  expect(await getLedger(unit)).toMatchObject({ balanceCents: 20000, processingPaymentCents: 20000 });
});
