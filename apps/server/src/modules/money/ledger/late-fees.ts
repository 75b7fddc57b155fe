import { randomUUID } from 'node:crypto';
import {
  formatCents,
  formatDate,
  formatDuesTitle,
  formatUnitName,
  sumCents,
  type BillingPeriod,
  type CalendarDate,
  type LateFeeDecision,
} from '@hoa/contract';
import { sql, type NotNull } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { JobQueue } from '../../../jobs/job-queue';
import { recordAuditEvent, recordAuditEvents, type NewAuditEvent } from '../../platform/audit-log';
import { notifyOfCharges } from './charge-notifications';
import { voidLedgerEntry } from './corrections';
import { listLateFeeDecisions } from './late-fee-inputs';
import { completeLateFeeReviews, selectDuesToReview } from './late-fee-reviews';
import { postCharges } from './posting';

interface ReviewedDues extends LateFeeDecision, BillingPeriod {
  unitId: string;
  unitLabel: string;
  ownershipId: string;
  lateFeeDate: CalendarDate;
}

interface LateFeeScope {
  ownershipIds: string[];
  /** Only the job makes a first decision, so a change never posts a fee that it did not cause. */
  includesUndecidedDues?: boolean;
  /** The payment that was just recorded, which is then named as the reason for removing a fee. */
  payment?: { id: string; receivedOn: CalendarDate };
  /** Why a fee is removed, when a plan or a hold is the cause. */
  removalReason?: string;
}

async function reviewLateFees(
  database: Database,
  actor: Actor,
  { ownershipIds, includesUndecidedDues = false }: LateFeeScope,
): Promise<ReviewedDues[]> {
  const dues = await selectDuesToReview(database, actor.today)
    .select(['id', 'unitId', 'ownershipId', 'periodStart', 'periodEnd', 'lateFeeDate'])
    .select(sql<string>`(select label from units where units.id = ledger_entries.unit_id)`.as('unitLabel'))
    .where('communityId', '=', actor.communityId)
    .where(isAnyOf('ownershipId', ownershipIds))
    .$if(!includesUndecidedDues, (query) => query.where('decidedSequenceNumber', 'is not', null))
    .$narrowType<{ periodStart: NotNull; periodEnd: NotNull; lateFeeDate: NotNull }>()
    .orderBy('dueDate')
    .execute();
  return listLateFeeDecisions(database, dues, actor.today);
}

function isFeeChanged({ feeCents, postedFee }: LateFeeDecision): boolean {
  return feeCents !== (postedFee?.amountCents ?? 0);
}

/** A fee that a state limits to a share of the unpaid dues can change, and is then replaced. */
function describeRemoval(dues: ReviewedDues, timelyPayment: LateFeeScope['payment']): string {
  if (timelyPayment !== undefined) {
    return `The payment arrived on time, on ${formatDate(timelyPayment.receivedOn, 'medium')}.`;
  }
  return dues.feeCents > 0
    ? `The fee for ${formatDuesTitle(dues)} is now ${formatCents(dues.feeCents)}.`
    : `${formatDuesTitle(dues)} were not late.`;
}

async function removePostedFee(
  transaction: Transaction,
  actor: Actor,
  dues: ReviewedDues,
  { payment, removalReason }: LateFeeScope,
): Promise<void> {
  if (dues.postedFee === undefined) {
    return;
  }
  const timelyPayment = dues.feeCents === 0 ? payment : undefined;
  const reason = removalReason ?? describeRemoval(dues, timelyPayment);
  await voidLedgerEntry(transaction, actor, {
    entryId: dues.postedFee.id,
    reason,
    isVoidedAutomatically: true,
    timelyPaymentId: timelyPayment?.id,
  });
  const description = `a ${formatCents(dues.postedFee.amountCents)} late fee from ${formatUnitName(dues.unitLabel)}`;
  await recordAuditEvent(transaction, actor, 'money', `Removed ${description}: ${reason}`, {
    type: 'ledger_entry',
    id: dues.postedFee.id,
  });
}

async function postFees(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  lateDues: ReviewedDues[],
): Promise<void> {
  if (lateDues.length === 0) {
    return;
  }
  const fees = lateDues.map((dues) => ({
    id: randomUUID(),
    type: 'late_fee' as const,
    unitId: dues.unitId,
    unitLabel: dues.unitLabel,
    ownershipId: dues.ownershipId,
    duesChargeId: dues.duesId,
    amountCents: dues.feeCents,
    dueDate: actor.today,
    effectiveOn: dues.lateFeeDate,
    memo: `For ${formatDuesTitle(dues)}`,
    isReduction: dues.feeCents < (dues.postedFee?.amountCents ?? 0),
  }));
  const newFeeIds = fees.filter((fee) => !fee.isReduction).map((fee) => fee.id);
  await postCharges(transaction, actor, fees);
  await notifyOfCharges(transaction, jobQueue, actor, newFeeIds);
  const events = fees.map(({ id, amountCents, unitLabel }): NewAuditEvent => ({
    summary: `Added a ${formatCents(amountCents)} late fee to ${formatUnitName(unitLabel)}`,
    record: { type: 'ledger_entry', id },
  }));
  await recordAuditEvents(transaction, actor, 'money', events);
}

/**
 * Makes the ledgers of `scope` agree with `decideLateFees`. A fee that comes back is posted as a new entry.
 * Call it under the ownership locks, after the last write of a change. What a caller leaves, the job applies.
 */
export async function applyLateFees(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  scope: LateFeeScope,
): Promise<void> {
  const reviewedDues = await reviewLateFees(transaction, actor, scope);
  if (reviewedDues.length === 0) {
    return;
  }
  const systemActor = { ...actor, userId: null };
  const changedDues = reviewedDues.filter(isFeeChanged);
  const lateDues = changedDues.filter((dues) => dues.feeCents > 0);
  for (const dues of changedDues) {
    await removePostedFee(transaction, systemActor, dues, scope);
  }
  await postFees(transaction, jobQueue, systemActor, lateDues);
  await completeLateFeeReviews(transaction, reviewedDues);
}

/** Returns the total of the fees that `applyLateFees` would post now. */
export async function getPendingLateFeeCents(
  database: Database,
  actor: Actor,
  ownershipId: string,
): Promise<number> {
  const reviewedDues = await reviewLateFees(database, actor, {
    ownershipIds: [ownershipId],
    includesUndecidedDues: true,
  });
  return sumCents(reviewedDues.filter(isFeeChanged).map((dues) => dues.feeCents));
}

/** Returns the total of the fees that recording `paymentId` removed. */
export async function getVoidedLateFeeCents(database: Database, paymentId: string): Promise<number> {
  const { totalCents } = await database
    .selectFrom('ledgerEntries')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('totalCents'))
    .where('timelyPaymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  return totalCents;
}
