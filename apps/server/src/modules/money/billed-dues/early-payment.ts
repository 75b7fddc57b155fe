import { formatDuesTitle, planAllocations, type PayableCharge } from '@hoa/contract';
import { pick } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isCurrentOwnership } from '../../people/communities';
import { findBankruptcyDate, listOpenCharges, postCharges } from '../ledger';
import { selectPendingBill, type PendingBill } from './queries';

/** Returns the dues of `bill` as they would be once posted, or null when there is nothing to pay. */
export function toBilledDues(bill: PendingBill | null): PayableCharge | null {
  if (bill === null || bill.chargeId === null || bill.creditCents >= bill.amountCents) {
    return null;
  }
  return {
    ...pick(bill, ['dueDate', 'amountCents']),
    id: bill.chargeId,
    type: 'dues',
    title: formatDuesTitle(bill),
    memo: '',
    outstandingCents: bill.amountCents - bill.creditCents,
    overdueOn: bill.lateFeeDate,
  };
}

/** A seller's bill falls due after the sale, and an archived unit's never does, so neither can be paid. */
export function selectPayableBill(): RawBuilder<PendingBill | null> {
  return sql`case when ${isCurrentOwnership} then ${selectPendingBill()} end`;
}

async function findPayableBill(database: Database, ownershipId: string): Promise<PendingBill | null> {
  const { bill } = await database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(selectPayableBill().as('bill'))
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  return bill;
}

export async function findBilledDues(database: Database, ownershipId: string): Promise<PayableCharge | null> {
  return toBilledDues(await findPayableBill(database, ownershipId));
}

/** Posts the ownership's billed dues if any of `payment` will go to them. The caller holds the ownership's lock. */
export async function postBilledDuesPaidBy(
  transaction: Transaction,
  actor: Actor,
  payment: { unitId: string; ownershipId: string; amountCents: number; chargeIds: string[] },
): Promise<void> {
  const { unitId, ownershipId, amountCents, chargeIds: selectedChargeIds } = payment;
  const bill = await findPayableBill(transaction, ownershipId);
  const dues = toBilledDues(bill);
  if (bill === null || dues === null) {
    return;
  }
  const allocations = planAllocations({
    amountCents,
    selectedChargeIds,
    charges: [...(await listOpenCharges(transaction, [ownershipId])), dues],
    today: actor.today,
    bankruptcyDate: await findBankruptcyDate(transaction, ownershipId),
  });
  if (allocations.some(({ charge }) => charge === dues)) {
    const lateFee = { amountCents: bill.lateFeeCents, date: bill.lateFeeDate };
    await postCharges(transaction, actor, [{ ...dues, unitId, ownershipId, period: bill, lateFee }]);
  }
}
