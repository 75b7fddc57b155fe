import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createMailedNotice } from '../../../dev/violation-factories';
import { listCharges, reversePayment, setDate } from '../../money/ledger/support';
import { listRecipients } from '../../money/payments/support';
import { createCharge, getLedger, recordCheck } from '../../support';
import { BUYER, createLateSale, joinAsBuyer } from './support';

const ASSESSMENT = {
  type: 'special_assessment',
  amountCents: 150000,
  dueDate: '2027-10-01',
  memo: 'New roof',
};

describe('the preview', () => {
  test('offers only the payments received after closing', async () => {
    const { unit, check, previewSale } = await createLateSale();
    await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-04-10' });

    expect((await previewSale()).payments).toMatchObject([{ id: check.id, isSelected: false }]);
  });

  test('does not offer a check that was returned', async () => {
    const { unit, check, previewSale } = await createLateSale();
    await reversePayment(unit, check);

    expect((await previewSale()).payments).toEqual([]);
  });

  test('offers the charges due after closing, and selects dues and assessments', async () => {
    const { unit, previewSale } = await createLateSale();
    await createCharge(unit, { type: 'other', dueDate: '2027-05-10', memo: 'Pool key' });
    await createCharge(unit, ASSESSMENT);

    expect((await previewSale()).charges).toMatchObject([
      { title: 'May dues', isSelected: true },
      { title: 'Pool key', isSelected: false },
      { title: 'New roof', isSelected: true },
    ]);
  });

  test('does not select an assessment that is paid', async () => {
    const { unit, previewSale } = await createLateSale();
    const { id } = await createCharge(unit, ASSESSMENT);
    await recordCheck(unit, { amountCents: 150000, receivedOn: '2027-04-10', chargeIds: [id] });

    expect((await previewSale()).charges.at(-1)).toMatchObject({ id, isSelected: false });
  });

  test("does not offer the fine for the seller's violation", async () => {
    const { server, board, unit, previewSale } = await createLateSale();
    const { violationId } = await createMailedNotice(unit);
    setDate(server, '2027-06-20');
    await board.call(endpoints.setViolationStatus, { violationId, status: 'escalated', fineCents: 5000 });

    expect((await previewSale()).charges).toMatchObject([{ title: 'May dues' }]);
  });

  test("names the fee that the seller's dues earn without the buyer's check", async () => {
    const { unit, previewSale } = await createLateSale();
    const { id } = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-04-12' });

    expect(await previewSale({ paymentIds: [id] })).toMatchObject({ addedLateFeeCents: 2500 });
  });

  test('changes nothing', async () => {
    const { unit, check, previewSale } = await createLateSale();
    const ledger = await getLedger(unit);

    await previewSale({ paymentIds: [check.id] });

    expect(await getLedger(unit)).toEqual(ledger);
  });

  test('has the balances that the sale then gives', async () => {
    const { check, previewSale, recordSale } = await createLateSale();
    const paymentIds = [check.id];
    const { previewHash, sellerBalanceCents, buyerBalanceCents } = await previewSale({ paymentIds });

    const sale = await recordSale({ paymentIds, previewHash });

    expect(sale).toMatchObject({ sellerBalanceCents, buyerBalanceCents });
  });

  test('is outdated by a new payment', async () => {
    const { unit, previewSale, recordSale } = await createLateSale();
    const { previewHash } = await previewSale();
    await recordCheck(unit, { amountCents: 2500, receivedOn: '2027-05-17' });

    await expect(recordSale({ previewHash })).rejects.toThrow('Something just changed');
  });

  test('does not cover another selection', async () => {
    const { check, previewSale, recordSale } = await createLateSale();
    const { previewHash } = await previewSale();

    await expect(recordSale({ previewHash, paymentIds: [check.id] })).rejects.toThrow(
      'Something just changed',
    );
  });
});

test("the buyer's check pays the buyer's dues, and the seller keeps their debt", async () => {
  const { check, recordSale } = await createLateSale();

  const sale = await recordSale({ paymentIds: [check.id] });

  expect(sale).toMatchObject({ sellerBalanceCents: 22500, buyerBalanceCents: 0 });
});

test("the buyer's receipt has nothing of the seller", async () => {
  const { unit, check, recordSale } = await createLateSale();
  const buyer = await joinAsBuyer(unit, await recordSale({ paymentIds: [check.id] }));

  const receipt = await buyer.call(endpoints.getReceipt, { entryId: check.id });

  expect(receipt).toMatchObject({
    ownerNames: [BUYER.name],
    balanceCents: 0,
    paidCharges: [{ title: 'May dues' }],
  });
});

test('a check that was meant for an assessment still pays it after both move', async () => {
  const { unit, recordSale } = await createLateSale();
  const chargeIds = [(await createCharge(unit, ASSESSMENT)).id];
  const check = await recordCheck(unit, { amountCents: 150000, receivedOn: '2027-05-10', chargeIds });

  await recordSale({ chargeIds, paymentIds: [check.id] });

  expect(await listCharges(unit, 'special_assessment')).toMatchObject([{ outstandingCents: 0 }]);
});

test('dues that are not selected stay with the seller', async () => {
  const { recordSale } = await createLateSale();

  const sale = await recordSale({ chargeIds: [] });

  expect(sale).toMatchObject({ sellerBalanceCents: 25000, buyerBalanceCents: 0 });
});

test('the buyer is sent the bill for dues that move', async () => {
  const { server, recordSale } = await createLateSale();

  await recordSale();

  expect(await listRecipients(server, 'May dues')).toContain(BUYER.email);
});

test('a payment received before closing is refused', async () => {
  const { unit, recordSale } = await createLateSale();
  const { id } = await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-04-09' });

  await expect(recordSale({ paymentIds: [id] })).rejects.toThrow("can't go to the buyer");
});
