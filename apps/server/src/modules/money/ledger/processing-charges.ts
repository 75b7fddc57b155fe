import { getPaymentOrder, planAllocations } from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { getCommunity } from '../../people/communities';
import { listOpenCharges } from './entries';
import { findBankruptcyDate } from './plans-and-holds';

// A charge is not overdue while a payment that covers it is processing. The caller holds the ownership's lock.

/** Marks the charges that `payment` will pay in full when it clears. */
export async function markChargesProcessing(
  transaction: Transaction,
  { communityId, today }: Actor,
  payment: { ownershipId: string; amountCents: number; selectedChargeIds: string[] },
): Promise<void> {
  const charges = await listOpenCharges(transaction, [payment.ownershipId]);
  const paymentOrder = getPaymentOrder(await getCommunity(transaction, communityId));
  const bankruptcyDate = await findBankruptcyDate(transaction, payment.ownershipId);
  const coveredChargeIds = planAllocations({ ...payment, charges, today, paymentOrder, bankruptcyDate })
    .filter(({ charge, amountCents }) => amountCents === charge.outstandingCents)
    .map(({ charge }) => charge.id);
  await transaction
    .updateTable('ledgerEntries')
    .set({ isPaymentProcessing: true })
    .where(isAnyOf('id', coveredChargeIds))
    .execute();
}

export async function unmarkProcessingCharges(transaction: Transaction, ownershipId: string): Promise<void> {
  await transaction
    .updateTable('ledgerEntries')
    .set({ isPaymentProcessing: false })
    .where('ownershipId', '=', ownershipId)
    .where('isPaymentProcessing', '=', true)
    .execute();
}
