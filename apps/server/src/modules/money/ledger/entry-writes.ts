// Every change of a balance goes through this file, and from here into the journal. The caller holds the ownership's lock.

import { randomUUID } from 'node:crypto';
import type { CalendarDate, ReversalType } from '@hoa/contract';
import { sql, type Insertable } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { LedgerEntries } from '../../../db/schema';
import { journalLedgerEntries } from '../ledger-journal';
import { allocateOpenCredits } from './allocations';
import { scheduleLateFeeReviews } from './late-fee-reviews';

export interface NewEntry {
  id?: string;
  unitId: string;
  ownershipId: string;
  amountCents: number;
  memo?: string;
  /** An entry that replaces another, as for a buyer, takes the other's, so that it is voided with the rest. */
  bulkChargeId?: string | null;
}

export interface Voiding {
  reason: string;
  /** For a late fee, true unless the board waives it. */
  isVoidedAutomatically?: boolean;
  /** For a late fee, the payment that turned out to have arrived in time. */
  timelyPaymentId?: string;
}

export interface EntryMove {
  entryId: string;
  target: { unitId: string; ownershipId: string };
  /** Added to a payment's selection. The earlier one stays, and applies again if the payment moves back. */
  chargeIds?: string[];
  memo?: string;
}

export function buildEntryRow(
  actor: Actor,
  entry: NewEntry,
): Omit<Insertable<LedgerEntries>, 'kind' | 'postedOn'> {
  return {
    id: entry.id ?? randomUUID(),
    communityId: actor.communityId,
    unitId: entry.unitId,
    ownershipId: entry.ownershipId,
    amountCents: entry.amountCents,
    outstandingCents: entry.amountCents,
    memo: entry.memo ?? '',
    bulkChargeId: entry.bulkChargeId,
    isAutomatic: actor.userId === null,
    createdBy: actor.userId,
    createdAt: actor.now,
  };
}

/** Inserts `rows`, and lets the unallocated money of their ownerships pay what it can. */
export async function insertEntries(
  transaction: Transaction,
  actor: Actor,
  rows: Insertable<LedgerEntries>[],
): Promise<void> {
  const entryIds = rows.map((row) => row.id);
  const ownershipIds = rows.map((row) => row.ownershipId);
  const backdatedIds = rows
    .filter((row) => (row.effectiveOn ?? row.postedOn) < actor.today)
    .map((row) => row.id);
  await insertRows(transaction, 'ledgerEntries', rows);
  await journalLedgerEntries(transaction, actor, entryIds);
  await scheduleLateFeeReviews(transaction, actor, backdatedIds);
  await allocateOpenCredits(transaction, actor, ownershipIds);
}

/** The entries must have no allocations left. */
export async function markEntriesVoid(
  transaction: Transaction,
  actor: Actor,
  entryIds: string[],
  { reason, isVoidedAutomatically, timelyPaymentId }: Voiding,
): Promise<void> {
  await transaction
    .updateTable('ledgerEntries')
    .set({
      outstandingCents: 0,
      lateFeeReviewOn: null,
      voidedAt: actor.now,
      voidedBy: actor.userId,
      voidReason: reason,
      isVoidedAutomatically,
      timelyPaymentId,
    })
    .where(isAnyOf('id', entryIds))
    .execute();
  await journalLedgerEntries(transaction, actor, entryIds);
  await scheduleLateFeeReviews(transaction, actor, entryIds);
}

/** Undoes the voiding of `chargeIds`. Dues get back the days of grace that they had left. */
export async function restoreCharges(
  transaction: Transaction,
  member: Member,
  chargeIds: string[],
): Promise<void> {
  const voidDate = sql`(voided_at at time zone ${member.timeZone})::date`;
  await transaction
    .updateTable('ledgerEntries')
    .set({
      outstandingCents: sql`amount_cents`,
      lateFeeDate: sql`late_fee_date
        + case when late_fee_date > ${voidDate} then ${member.today}::date - ${voidDate} else 0 end`,
      lateFeeReviewOn: sql`case
        when late_fee_cents is not null and legacy_payment_start is null then ${member.today}::date
      end`,
      voidedAt: null,
      voidedBy: null,
      voidReason: '',
    })
    .where(isAnyOf('id', chargeIds))
    .execute();
  await journalLedgerEntries(transaction, member, chargeIds);
  await scheduleLateFeeReviews(transaction, member, chargeIds);
}

/** Only for a fine, whose due date follows the delivery of its letter. */
export async function setChargeDueDate(
  transaction: Transaction,
  actor: Actor,
  { chargeId, ownershipId, dueDate }: { chargeId: string; ownershipId: string; dueDate: CalendarDate },
): Promise<void> {
  await transaction.updateTable('ledgerEntries').set({ dueDate }).where('id', '=', chargeId).execute();
  await journalLedgerEntries(transaction, actor, [chargeId]);
  await allocateOpenCredits(transaction, actor, [ownershipId]);
}

/** The entry must have no allocations left. */
export async function markEntryMoved(
  transaction: Transaction,
  actor: Actor,
  { entryId, target: { unitId, ownershipId }, chargeIds = [], memo }: EntryMove,
  previousOwnershipId: string,
): Promise<void> {
  // The first call covers the ledger that the entry leaves, and the second the one that it joins.
  await scheduleLateFeeReviews(transaction, actor, [entryId]);
  await transaction
    .updateTable('ledgerEntries')
    .set({ unitId, ownershipId, memo, selectedChargeIds: sql`selected_charge_ids || ${chargeIds}::uuid[]` })
    .where('id', '=', entryId)
    .execute();
  await journalLedgerEntries(transaction, actor, [entryId], [previousOwnershipId]);
  await scheduleLateFeeReviews(transaction, actor, [entryId]);
}

/** Takes `amountCents`, which must be unallocated, from the payment or credit `entryId`. */
export async function markEntryReversed(
  transaction: Transaction,
  actor: Actor,
  { entryId, type, amountCents }: { entryId: string; type: ReversalType; amountCents: number },
): Promise<void> {
  await transaction
    .updateTable('ledgerEntries')
    .set((builder) => ({
      outstandingCents: builder('outstandingCents', '-', amountCents),
      reversedCents: builder('reversedCents', '+', amountCents),
      reversalType: type,
    }))
    .where('id', '=', entryId)
    .execute();
  // A refund counts only from its own date, so it changes no earlier decision.
  if (type === 'return') {
    await scheduleLateFeeReviews(transaction, actor, [entryId]);
  }
}

/** Lets the months of the void `duesIds` be billed again, also where older void dues of the unit cover them. */
export async function markPeriodsBillable(transaction: Transaction, duesIds: string[]): Promise<void> {
  await transaction
    .updateTable('ledgerEntries')
    .from('ledgerEntries as dues')
    .set({ isPeriodBillable: true })
    .where(isAnyOf('dues.id', duesIds))
    .whereRef('ledgerEntries.unitId', '=', 'dues.unitId')
    .whereRef('ledgerEntries.periodEnd', '>', 'dues.periodStart')
    .whereRef('ledgerEntries.periodStart', '<', 'dues.periodEnd')
    .where('ledgerEntries.voidedAt', 'is not', null)
    .execute();
}

export async function setBulkChargeId(
  transaction: Transaction,
  entryIds: string[],
  bulkChargeId: string,
): Promise<void> {
  await transaction
    .updateTable('ledgerEntries')
    .set({ bulkChargeId })
    .where(isAnyOf('id', entryIds))
    .execute();
}
