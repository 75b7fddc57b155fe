import { randomUUID } from 'node:crypto';
import type { BillingPeriod, CalendarDate, ChargeType, MethodDetails } from '@hoa/contract';
import type { Insertable } from 'kysely';
import type { Actor } from '../../context';
import type { Transaction } from '../../db/connection';
import { insertRows } from '../../db/insert-rows';
import type { LedgerEntries } from '../../db/schema';
import { getNextNumber } from '../communities';
import { allocateOpenCredits, allocateSources } from './allocations';

// The caller of each function in this file must hold the lock of every ownership that it posts to.

interface NewEntry {
  id?: string;
  unitId: string;
  ownershipId: string;
  amountCents: number;
  memo?: string;
}

export interface NewCharge extends NewEntry {
  type: ChargeType;
  dueDate: CalendarDate;
  isOpeningBalance?: boolean;
  /** Required for dues. */
  period?: BillingPeriod;
  /** The fee that these dues incur if they are still open on `date`. */
  lateFee?: { amountCents: number; date: CalendarDate };
  /** For a late fee, the dues that incurred it. */
  duesChargeId?: string;
  violationId?: string;
}

interface NewCredit extends NewEntry {
  postedOn: CalendarDate;
  isOpeningBalance?: boolean;
}

interface NewPayment extends NewEntry, MethodDetails {
  receivedOn: CalendarDate;
  paymentRef?: string;
  selectedChargeIds: string[];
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
    isAutomatic: actor.userId === null,
    createdBy: actor.userId,
    createdAt: actor.now,
  };
}

async function insertAndAllocate(
  transaction: Transaction,
  actor: Actor,
  rows: Insertable<LedgerEntries>[],
): Promise<void> {
  const ownershipIds = rows.map((row) => row.ownershipId);
  await insertRows(transaction, 'ledgerEntries', rows);
  await allocateOpenCredits(transaction, actor, ownershipIds);
}

export function postCharges(transaction: Transaction, actor: Actor, charges: NewCharge[]): Promise<void> {
  const rows = charges.map((charge) => ({
    ...buildEntryRow(actor, charge),
    kind: 'charge' as const,
    type: charge.type,
    // A charge counts toward the balance at once, so it never takes a ledger position in the future.
    postedOn: charge.dueDate < actor.today ? charge.dueDate : actor.today,
    dueDate: charge.dueDate,
    isOpeningBalance: charge.isOpeningBalance ?? false,
    periodStart: charge.period?.periodStart,
    periodEnd: charge.period?.periodEnd,
    lateFeeCents: charge.lateFee?.amountCents || null,
    lateFeeDate: charge.lateFee?.date,
    duesChargeId: charge.duesChargeId,
    violationId: charge.violationId,
  }));
  return insertAndAllocate(transaction, actor, rows);
}

export function postCredits(transaction: Transaction, actor: Actor, credits: NewCredit[]): Promise<void> {
  const rows = credits.map((credit) => ({
    ...buildEntryRow(actor, credit),
    kind: 'credit' as const,
    postedOn: credit.postedOn,
    isOpeningBalance: credit.isOpeningBalance ?? false,
  }));
  return insertAndAllocate(transaction, actor, rows);
}

/** Returns the id of the new entry. */
export async function postPayment(
  transaction: Transaction,
  actor: Actor,
  payment: NewPayment,
): Promise<string> {
  const row = buildEntryRow(actor, payment);
  await transaction
    .insertInto('ledgerEntries')
    .values({
      ...row,
      kind: 'payment',
      postedOn: payment.receivedOn,
      paymentMethod: payment.paymentMethod,
      paymentDetail: payment.paymentDetail,
      paymentRef: payment.paymentRef,
      receiptNumber: await getNextNumber(transaction, actor.communityId, 'receipt'),
    })
    .execute();
  await allocateSources(transaction, actor, [{ ...row, selectedChargeIds: payment.selectedChargeIds }]);
  return row.id;
}
