import { endpoints } from '@hoa/contract';
import { runJob } from '../../support';
import { listRegisterItems, setUpAccounting } from '../journal/support';
import { getNoonInstant } from '../ledger/support';
import { createPaidStripeUnit } from '../payments/support';

export function syncProcessor(server, date) {
  return runJob(server, 'processor-sync', getNoonInstant(date));
}

/** Returns the processor's lines in the register of a bank account, newest first. */
export async function listPayouts(accounting, bankAccountId) {
  return (await listRegisterItems(accounting, bankAccountId))
    .filter(({ recordType, isVoid }) => recordType === 'processor_transaction' && !isVoid)
    .map(({ postedOn, amountCents }) => ({ postedOn, amountCents }));
}

/** On March 10, Stripe holds $193.90 of a $200.00 card payment. */
export async function createStripeFixture(createUnitFixture = createPaidStripeUnit) {
  const fixture = await createUnitFixture();
  return { ...fixture, accounting: await setUpAccounting(fixture.community) };
}

/** Like `createStripeFixture`, on March 12, when the payout has arrived. */
export async function createPaidOutFixture() {
  const fixture = await createStripeFixture();
  const { id: payoutRef } = fixture.stripe.createPayout(fixture.accountRef, '2027-03-12');
  await syncProcessor(fixture.server, '2027-03-12');
  const [payout] = await listTransactions(fixture.board, 'payouts');
  return { ...fixture, payoutRef, payout };
}

export async function listTransactions(board, filter) {
  return (await board.call(endpoints.listProcessorTransactions, { filter })).items;
}

export function sendUpdate(board, { id }, changes) {
  return board.send(endpoints.updateProcessorTransaction, { processorTransactionId: id, ...changes });
}
