import {
  formatCents,
  formatCount,
  formatUnitName,
  getPlanProgress,
  PLAN_DELINQUENCY_DAYS,
  type LetterKind,
  type PlanProgress,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { lockOwnerships } from '../../people/communities';
import { isCurrentLetter, setMatterStatus } from '../../platform/letters';
import { enqueueNotification, type Notification } from '../../platform/notifications';
import { listPlansToFollowUp, type ActivePlan } from './active-plans';
import { hasUnpaidCharge } from './queries';

function buildDelinquencyNotification(
  { id: communityId, unitLabel }: ActivePlan,
  { id, behindCents, daysBehind, remainingCents }: PlanProgress,
): Notification {
  const heading = `A payment plan is ${formatCount(daysBehind, 'day')} behind`;
  return {
    communityId,
    kind: 'plan_behind',
    refId: id,
    audience: { type: 'board' },
    push: { title: heading, body: 'Decide whether to end it.' },
    email: {
      subject: heading,
      heading,
      paragraphs: ['The board can now end this plan. It goes on, without late fees, until you do.'],
      details: [
        { label: 'Home', value: formatUnitName(unitLabel) },
        { label: 'Behind by', value: formatCents(behindCents) },
        { label: 'Left in the plan', value: formatCents(remainingCents) },
      ],
    },
  };
}

/** Tells the board once, and again only if the plan has caught up in between. */
async function reportDelinquency(
  { database, jobQueue }: Context,
  { today }: Actor,
  activePlan: ActivePlan,
): Promise<void> {
  const { plan, ledger } = activePlan;
  const progress = getPlanProgress(ledger.charges, plan, today);
  const isBoardNotified = plan.isBoardNotified
    ? progress.behindCents > 0
    : progress.daysBehind >= PLAN_DELINQUENCY_DAYS;
  if (isBoardNotified === plan.isBoardNotified) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('paymentPlans')
      .set({ isBoardNotified })
      .where((builder) => builder.and({ id: plan.id, isBoardNotified: plan.isBoardNotified }))
      .executeTakeFirstOrThrow();
    if (isBoardNotified && numUpdatedRows > 0) {
      await enqueueNotification(transaction, jobQueue, buildDelinquencyNotification(activePlan, progress));
    }
  });
}

interface OutdatedLetter {
  communityId: string;
  matterId: string;
  kind: LetterKind;
  isUnpaid: boolean;
}

/** Returns the letters that say "paid" although a charge of theirs is open, or the reverse. */
function listOutdatedLetters(database: Database, matterId?: string): Promise<OutdatedLetter[]> {
  return database
    .selectFrom('collectionSteps')
    .innerJoin('letters', 'letters.id', 'collectionSteps.letterId')
    .select(['letters.communityId', 'matterId', 'letters.kind', hasUnpaidCharge.as('isUnpaid')])
    .where((builder) => builder.and({ matterId, withdrawnOn: null }))
    .where(isCurrentLetter)
    .where(hasUnpaidCharge, '=', sql<boolean>`(matter_status = 'paid')`)
    .$narrowType<{ kind: LetterKind }>()
    .execute();
}

/** A paid letter leaves To mail. A returned payment opens it again. */
async function updateLetterStatuses(database: Database): Promise<void> {
  const ownershipIds = new Set((await listOutdatedLetters(database)).map(({ matterId }) => matterId));
  for (const ownershipId of ownershipIds) {
    await database.transaction().execute(async (transaction) => {
      await lockOwnerships(transaction, [ownershipId]);
      for (const { isUnpaid, ...matter } of await listOutdatedLetters(transaction, ownershipId)) {
        await setMatterStatus(transaction, matter, isUnpaid ? 'open' : 'paid');
      }
    });
  }
}

/** Sends no letter: each of those is the board's decision. */
export async function runDebtCollectionJob(context: Context): Promise<void> {
  const activePlans = await listPlansToFollowUp(context.database, context.clock.getNow());
  await runForCommunities(context, activePlans, (actor, activePlan) =>
    reportDelinquency(context, actor, activePlan),
  );
  await updateLetterStatuses(context.database);
}
