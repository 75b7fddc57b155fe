// A plan is paid off, ended for being behind, or canceled. Resuming it undoes any of the three.

import {
  formatCents,
  formatCount,
  formatDate,
  formatUnitName,
  getPlanProgress,
  type CalendarDate,
  type DebtCollection,
  type MatterStatus,
  type PlanStatus,
  type PlanSummary,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { setMatterStatus } from '../../platform/letters';
import { applyLateFees, scheduleFeeReviewsSince } from '../ledger';
import { sendAccountUpdate, type AccountUpdate } from './account-updates';
import { listActivePlans, type ActivePlan } from './active-plans';
import { assertActionAllowed, getDebtorOfRecord, lockDebtCollection } from './queries';

interface PlanChange {
  planId: string;
  unitLabel: string;
  status: PlanStatus;
  endedOn: CalendarDate | null;
  /** For Activity. */
  summary: string;
  /** For the owners. */
  update: AccountUpdate | null;
}

const AGREEMENT_STATUSES: Record<PlanStatus, MatterStatus> = {
  active: 'open',
  paid: 'paid',
  ended: 'closed',
  canceled: 'closed',
};

const LATER_FEES_TEXT =
  'No late fee is added for the time that the plan lasted. From now on, late fees apply again.';

async function savePlanChange(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  { planId, unitLabel, status, endedOn, summary, update }: PlanChange,
): Promise<void> {
  const { communityId, ownershipId, letterId } = await transaction
    .updateTable('paymentPlans')
    .set({ status, endedOn })
    .where('id', '=', planId)
    .returning(['communityId', 'ownershipId', 'letterId'])
    .executeTakeFirstOrThrow();
  await setMatterStatus(
    transaction,
    { communityId, kind: 'payment_plan', matterId: ownershipId },
    AGREEMENT_STATUSES[status],
  );
  await recordAuditEvent(transaction, actor, 'money', summary, { type: 'payment_plan', id: planId });
  if (update !== null) {
    const retractedLetterId = status === 'canceled' ? letterId : undefined;
    await sendAccountUpdate(transaction, context, actor, {
      ...update,
      ownershipId,
      unitLabel,
      matterId: planId,
      retractedLetterId,
    });
  }
}

/** Returns the date of the latest payment, credit or void, so that the end does not depend on when a job ran. */
async function getPayoffDate(
  database: Database,
  { ownershipId, timeZone, plan }: ActivePlan,
): Promise<CalendarDate> {
  const { date } = await database
    .selectFrom('ledgerEntries')
    .select(
      sql<CalendarDate>`greatest(
        ${plan.startDate}::date,
        max(posted_on) filter (where kind in ('payment', 'credit') and voided_at is null),
        (max(voided_at) filter (where kind = 'charge') at time zone ${timeZone})::date
      )`.as('date'),
    )
    .where('ownershipId', '=', ownershipId)
    .executeTakeFirstOrThrow();
  return date;
}

function isPaidOff({ ledger, plan }: ActivePlan, today: CalendarDate): boolean {
  return getPlanProgress(ledger.charges, plan, today).remainingCents === 0;
}

/** The caller holds the lock of `ownershipId`. */
export async function completePlanIfPaid(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  ownershipId: string,
): Promise<void> {
  const [activePlan] = await listActivePlans(transaction, sql`ownerships.id = ${ownershipId}`);
  if (activePlan === undefined || !isPaidOff(activePlan, actor.today)) {
    return;
  }
  const { plan, unitLabel, isOnHold } = activePlan;
  const update = {
    subject: 'Your payment plan is paid off',
    paragraphs: [
      `Thank you. Nothing is left of the ${formatCents(plan.totalCents)} in your plan, so it has ended.`,
      'From now on, the usual due dates and late fees apply.',
    ],
  };
  await savePlanChange(
    transaction,
    context,
    { ...actor, userId: null },
    {
      planId: plan.id,
      unitLabel,
      status: 'paid',
      endedOn: await getPayoffDate(transaction, activePlan),
      summary: `${formatUnitName(unitLabel)} paid off its payment plan: ${formatCents(plan.totalCents)}`,
      update: isOnHold ? null : update,
    },
  );
}

export async function completePaidPlans(context: Context): Promise<void> {
  const { database } = context;
  await runForCommunities(context, await listActivePlans(database), async (actor, activePlan) => {
    if (isPaidOff(activePlan, actor.today)) {
      await database.transaction().execute(async (transaction) => {
        await lockOwnerships(transaction, [activePlan.ownershipId]);
        await completePlanIfPaid(transaction, context, actor, activePlan.ownershipId);
      });
    }
  });
}

/** Throws unless `action` is allowed on `planId`. */
async function lockPlan(
  transaction: Transaction,
  member: Member,
  planId: string,
  action: 'end_plan' | 'cancel_plan' | 'resume_plan',
): Promise<DebtCollection & { plan: PlanSummary }> {
  const debtor = await getDebtorOfRecord(transaction, member, 'paymentPlans', planId);
  const collection = await lockDebtCollection(transaction, member, debtor);
  const { plan } = collection;
  if (plan?.id !== planId || (action !== 'resume_plan' && plan.status !== 'active')) {
    throw new ConflictError('plan_not_active', 'This plan is already over.');
  }
  if (action === 'resume_plan' && plan.status === 'active') {
    throw new ConflictError('plan_active', 'This plan is already running.');
  }
  assertActionAllowed(collection, action);
  return { ...collection, plan };
}

export function endPaymentPlan(context: Context, member: Member, planId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { plan, unitLabel, overdueCents } = await lockPlan(transaction, member, planId, 'end_plan');
    const delay = `${formatCount(plan.daysBehind, 'day')} behind`;
    await savePlanChange(transaction, context, member, {
      planId,
      unitLabel,
      status: 'ended',
      endedOn: member.today,
      summary: `Ended the payment plan for ${formatUnitName(unitLabel)}: ${delay}`,
      update: {
        subject: 'Your payment plan has ended',
        details: [{ label: 'Past due', value: formatCents(overdueCents) }],
        paragraphs: [
          `Your plan was ${delay}, by ${formatCents(plan.behindCents)}, so the board has ended it. All that is past due is now payable.`,
          LATER_FEES_TEXT,
          "If you can't pay, or this looks wrong, please talk to the board.",
        ],
      },
    });
  });
}

export function cancelPaymentPlan(
  context: Context,
  member: Member,
  planId: string,
  reason: string,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { plan, unitLabel, overdueCents } = await lockPlan(transaction, member, planId, 'cancel_plan');
    await savePlanChange(transaction, context, member, {
      planId,
      unitLabel,
      status: 'canceled',
      endedOn: member.today,
      summary: `Canceled the payment plan for ${formatUnitName(unitLabel)}: ${reason}`,
      update: {
        subject: 'Your payment plan is canceled',
        details: [{ label: 'Past due', value: formatCents(overdueCents) }],
        paragraphs: [
          `The board has canceled the plan of ${formatDate(plan.startDate, 'long')}, so its payment dates no longer apply.`,
          `The reason: ${reason}`,
          LATER_FEES_TEXT,
        ],
      },
    });
  });
}

export function resumePaymentPlan(context: Context, member: Member, planId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { plan, unitLabel, ownershipId } = await lockPlan(transaction, member, planId, 'resume_plan');
    await savePlanChange(transaction, context, member, {
      planId,
      unitLabel,
      status: 'active',
      endedOn: null,
      summary: `Resumed the payment plan for ${formatUnitName(unitLabel)}`,
      update: null,
    });
    await scheduleFeeReviewsSince(transaction, member, { ownershipId, startDate: plan.startDate });
    await applyLateFees(transaction, context.jobQueue, member, {
      ownershipIds: [ownershipId],
      removalReason: 'The payment plan was resumed.',
    });
    // The lock order puts the journal, which a removed fee changes, before the letter's number.
    await sendAccountUpdate(transaction, context, member, {
      ownershipId,
      unitLabel,
      matterId: planId,
      subject: 'Your payment plan is back on',
      paragraphs: [
        `The board has resumed your plan of ${formatDate(plan.startDate, 'long')}, with the same dates and amounts.`,
        'Any late fee from the time in between has been removed.',
      ],
    });
  });
}
