import {
  formatCents,
  formatCount,
  formatDuesTitle,
  getBillingPeriod,
  getFollowingDueDate,
  getMonthStart,
  sumCents,
  type BillingPeriod,
  type CalendarDate,
} from '@hoa/contract';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { selectCommunityDate } from '../../../db/expressions';
import type { JobQueue } from '../../../jobs/job-queue';
import { runForCommunities } from '../../../jobs/run-for-communities';
import {
  listOpenOwnerships,
  listOwnershipsClosedSince,
  lockCommunity,
  lockOwnerships,
  setNextDueDate,
  type ClosedOwnership,
  type Ownership,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { notifyAutopayDuesChanges } from '../autopay';
import { listBilledChargeIds } from '../billed-dues';
import { completePaidPlans } from '../debt-collections';
import { allocateOpenCredits, notifyOfCharges, selectCreditForDueCharges, type NewCharge } from '../ledger';
import { applyDuesChanges } from '../scheduled-dues';
import { postDuesRun } from './posting';

function describeDuesRun(period: BillingPeriod, charges: NewCharge[]): string {
  const unitCount = new Set(charges.map((charge) => charge.unitId)).size;
  const total = formatCents(sumCents(charges.map((charge) => charge.amountCents)));
  return `Posted ${formatDuesTitle(period)} to ${formatCount(unitCount, 'unit')}: ${total}`;
}

/** Dues that fell due by a closing date are the seller's, even if the sale was recorded before they were posted. */
function listOwnershipsToBill(
  openOwnerships: Ownership[],
  sellers: ClosedOwnership[],
  dueDate: CalendarDate,
): Ownership[] {
  return openOwnerships
    .filter((ownership) => ownership.unitAddedOn < dueDate)
    .map((ownership) => ({
      ...ownership,
      ...sellers.find((seller) => seller.unitId === ownership.unitId && seller.closedOn >= dueDate),
    }));
}

/** Posts dues for every due date up to today, so that a run after downtime catches up. */
export async function postScheduledDues(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
): Promise<void> {
  // A sale holds the community lock too, so no ownership closes after it is listed here.
  const community = await lockCommunity(transaction, actor.communityId);
  if (community.nextDueDate > actor.today) {
    return;
  }
  const openOwnerships = await listOpenOwnerships(transaction, actor.communityId);
  const sellers = await listOwnershipsClosedSince(transaction, actor.communityId, community.nextDueDate);
  const ownershipIds = [...openOwnerships, ...sellers].map((ownership) => ownership.ownershipId);
  await lockOwnerships(transaction, ownershipIds);

  let dueDate = community.nextDueDate;
  let lastDueDate = dueDate;
  while (dueDate <= actor.today) {
    const ownerships = listOwnershipsToBill(openOwnerships, sellers, dueDate);
    const charges = await postDuesRun(transaction, actor, {
      community,
      ownerships,
      dueDate,
      notifiesOwners: true,
    });
    if (charges.length > 0) {
      const summary = describeDuesRun(getBillingPeriod(community, dueDate), charges);
      await recordAuditEvent(transaction, actor, 'money', summary, { type: 'bulk_charges' });
      const chargeIds = charges.map((charge) => charge.id);
      const billedIds = await listBilledChargeIds(transaction, chargeIds);
      await notifyOfCharges(transaction, jobQueue, actor, difference(chargeIds, billedIds));
    }
    lastDueDate = dueDate;
    dueDate = getFollowingDueDate(community, dueDate);
    await setNextDueDate(transaction, actor.communityId, dueDate);
    // Autopay announces a scheduled change once it concerns the next dues.
    await notifyAutopayDuesChanges(transaction, jobQueue, actor);
  }
  await applyDuesChanges(transaction, actor, getMonthStart(lastDueDate));
}

async function payChargesThatFellDue(transaction: Transaction, actor: Actor): Promise<void> {
  const rows = await selectCreditForDueCharges(transaction, actor.today)
    .select('ownershipId')
    .distinct()
    .where('communityId', '=', actor.communityId)
    .execute();
  const ownershipIds = rows.map((row) => row.ownershipId);
  await lockOwnerships(transaction, ownershipIds);
  await allocateOpenCredits(transaction, actor, ownershipIds);
}

/** Posts the dues that are due, and then lets the credit that is left pay other charges that are. */
export async function runDuesJob(context: Context): Promise<void> {
  const { database, jobQueue, clock } = context;
  // Otherwise the money that paid a plan off early would count toward the new dues.
  await completePaidPlans(context);
  const today = selectCommunityDate(clock.getNow());
  const waitingCredit = selectCreditForDueCharges(database, today)
    .select('ledgerEntries.id')
    .where('ledgerEntries.communityId', '=', sql.ref<string>('communities.id'));
  const communities = await database
    .selectFrom('communities')
    .select(['id', 'timeZone'])
    .where('archivedAt', 'is', null)
    .where(({ eb, or, exists }) => or([eb('nextDueDate', '<=', today), exists(waitingCredit)]))
    .execute();
  await runForCommunities(context, communities, (actor) =>
    database.transaction().execute(async (transaction) => {
      await postScheduledDues(transaction, jobQueue, actor);
      await payChargesThatFellDue(transaction, actor);
    }),
  );
}
