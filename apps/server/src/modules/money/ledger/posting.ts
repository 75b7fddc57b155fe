// The caller of each function in this file must hold the lock of every ownership that it posts to.

import type { BillingPeriod, CalendarDate, ChargeType, MethodDetails, ReversalType } from '@hoa/contract';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { getNextNumber } from '../../people/communities';
import { assertCategoriesExist } from '../gl-accounts';
import { takeSharedJournalLock } from '../journal';
import { buildEntryRow, insertEntries, type NewEntry } from './entry-writes';

export interface NewCharge extends NewEntry {
  type: ChargeType;
  dueDate: CalendarDate;
  isOpeningBalance?: boolean;
  /** Required for dues. */
  period?: BillingPeriod;
  /** Required for dues: the day after their grace period, and the fee that they can earn then, which may be 0. */
  lateFee?: { amountCents: number; date: CalendarDate };
  /** For a late fee, the dues that incurred it. */
  duesChargeId?: string;
  /** For a late fee, the day after the grace period, on which it would have posted at the earliest. */
  effectiveOn?: CalendarDate;
  violationId?: string;
  /** The category that replaces the one of `type`. */
  glAccountId?: string | null;
}

export interface NewCredit extends NewEntry {
  postedOn: CalendarDate;
  isOpeningBalance?: boolean;
  selectedChargeIds?: string[];
}

export interface NewPayment extends NewEntry, MethodDetails {
  receivedOn: CalendarDate;
  paymentRef?: string;
  selectedChargeIds: string[];
  /** For money that comes back after a reversal: that reversal's type, and the date from which it counts again. */
  reinstatement?: { type: ReversalType; effectiveOn: CalendarDate };
}

export async function postCharges(
  transaction: Transaction,
  actor: Actor,
  charges: NewCharge[],
): Promise<void> {
  await assertCategoriesExist(transaction, actor.communityId, charges);
  const rows = await mapInSlices(charges, (charge) => {
    const nonZeroFee = charge.lateFee?.amountCents === 0 ? undefined : charge.lateFee;
    return {
      ...buildEntryRow(actor, charge),
      kind: 'charge' as const,
      type: charge.type,
      // A charge counts toward the balance at once, so it never takes a ledger position in the future.
      postedOn: charge.dueDate < actor.today ? charge.dueDate : actor.today,
      dueDate: charge.dueDate,
      isOpeningBalance: charge.isOpeningBalance ?? false,
      periodStart: charge.period?.periodStart,
      periodEnd: charge.period?.periodEnd,
      lateFeeDate: charge.lateFee?.date,
      lateFeeCents: nonZeroFee?.amountCents,
      lateFeeReviewOn: nonZeroFee?.date,
      duesChargeId: charge.duesChargeId,
      effectiveOn: charge.effectiveOn,
      violationId: charge.violationId,
      glAccountId: charge.glAccountId,
    };
  });
  return insertEntries(transaction, actor, rows);
}

export function postCredits(transaction: Transaction, actor: Actor, credits: NewCredit[]): Promise<void> {
  const rows = credits.map((credit) => ({
    ...buildEntryRow(actor, credit),
    kind: 'credit' as const,
    postedOn: credit.postedOn,
    isOpeningBalance: credit.isOpeningBalance ?? false,
    selectedChargeIds: credit.selectedChargeIds ?? [],
  }));
  return insertEntries(transaction, actor, rows);
}

/** Returns the id of the new entry. */
export async function postPayment(
  transaction: Transaction,
  actor: Actor,
  payment: NewPayment,
): Promise<string> {
  // The lock order puts the journal before the receipt counter.
  await takeSharedJournalLock(transaction, actor.communityId);
  const row = {
    ...buildEntryRow(actor, payment),
    kind: 'payment' as const,
    postedOn: payment.receivedOn,
    paymentMethod: payment.paymentMethod,
    paymentDetail: payment.paymentDetail,
    paymentRef: payment.paymentRef,
    selectedChargeIds: payment.selectedChargeIds,
    reinstatedType: payment.reinstatement?.type,
    effectiveOn: payment.reinstatement?.effectiveOn,
    receiptNumber: await getNextNumber(transaction, actor.communityId, 'receipt'),
  };
  await insertEntries(transaction, actor, [row]);
  return row.id;
}
