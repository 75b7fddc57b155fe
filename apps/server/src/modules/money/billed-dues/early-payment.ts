import { formatDuesTitle, planAllocations, type PayableCharge, type PayableLedger } from '@hoa/contract';
import { compact, groupBy, pick, sortBy, uniqBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { isCurrentOwnership } from '../../people/communities';
import { listOpenCharges, postCharges, selectCreditCents } from '../ledger';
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
function selectPayableBills(
  database: Database,
  ownershipIds: string[],
): SelectQueryBuilder<DB, 'ownerships' | 'communities', { bill: PendingBill | null }> {
  return database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(
      sql<PendingBill | null>`case when ${isCurrentOwnership} then ${selectPendingBill()} end`.as('bill'),
    )
    .where(isAnyOf('ownerships.id', ownershipIds));
}

export async function findBilledDues(database: Database, ownershipId: string): Promise<PayableCharge | null> {
  const { bill } = await selectPayableBills(database, [ownershipId]).executeTakeFirstOrThrow();
  return toBilledDues(bill);
}

/** Returns all that each of `ownershipIds` can pay online, by ownership. */
export async function listPayableLedgers(
  database: Database,
  ownershipIds: string[],
): Promise<Map<string, PayableLedger>> {
  const rows = await selectPayableBills(database, ownershipIds)
    .select(['ownerships.id', selectCreditCents(sql.ref('ownerships.id')).as('creditCents')])
    .execute();
  const openCharges = groupBy(await listOpenCharges(database, ownershipIds), (charge) => charge.ownershipId);
  return new Map(
    rows.map(({ id, bill, creditCents }) => {
      // Dues that were posted between the two queries are in both results.
      const charges = uniqBy(
        compact([...(openCharges[id] ?? []), toBilledDues(bill)]),
        (charge) => charge.id,
      );
      const remainingCents = Math.max(0, creditCents - (bill?.amountCents ?? 0));
      return [id, { charges: sortBy(charges, ['dueDate']), creditCents: remainingCents }];
    }),
  );
}

export async function getPayableLedger(database: Database, ownershipId: string): Promise<PayableLedger> {
  const ledger = (await listPayableLedgers(database, [ownershipId])).get(ownershipId);
  if (ledger === undefined) {
    throw new NotFoundError();
  }
  return ledger;
}

/** Posts the ownership's billed dues if any of `payment` will go to them. The caller holds the ownership's lock. */
export async function postBilledDuesPaidBy(
  transaction: Transaction,
  actor: Actor,
  payment: { unitId: string; ownershipId: string; amountCents: number; chargeIds: string[] },
): Promise<void> {
  const { unitId, ownershipId, amountCents, chargeIds: selectedChargeIds } = payment;
  const { bill } = await selectPayableBills(transaction, [ownershipId]).executeTakeFirstOrThrow();
  const dues = toBilledDues(bill);
  if (bill === null || dues === null) {
    return;
  }
  const charges = [...(await listOpenCharges(transaction, [ownershipId])), dues];
  const allocations = planAllocations({ amountCents, selectedChargeIds, charges, today: actor.today });
  if (allocations.some(({ charge }) => charge === dues)) {
    const lateFee = { amountCents: bill.lateFeeCents, date: bill.lateFeeDate };
    await postCharges(transaction, actor, [{ ...dues, unitId, ownershipId, period: bill, lateFee }]);
  }
}
