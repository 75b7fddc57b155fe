import type { CalendarDate } from '@hoa/contract';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectCommunityDate } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import type { JobQueue } from '../../../jobs/job-queue';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { lockOwnerships } from '../../people/communities';
import { applyLateFees, selectDuesToReview } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

/** A processing payment defers a new fee, so its ledger need not be replayed on every run. */
function selectPendingDues(
  database: Database,
  today: CalendarDate | Expression<CalendarDate>,
): SelectQueryBuilder<DB, 'ledgerEntries', object> {
  return selectDuesToReview(database, today).where(
    selectProcessingPaymentCents('ledgerEntries.ownershipId'),
    '=',
    0,
  );
}

async function applyCommunityLateFees(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
): Promise<void> {
  const rows = await selectPendingDues(transaction, actor.today)
    .select('ownershipId')
    .distinct()
    .where('communityId', '=', actor.communityId)
    .execute();
  const ownershipIds = rows.map((row) => row.ownershipId);
  await lockOwnerships(transaction, ownershipIds);
  await applyLateFees(transaction, jobQueue, actor, { ownershipIds, includesUndecidedDues: true });
}

export async function runLateFeeJob(context: Context): Promise<void> {
  const { database, jobQueue, clock } = context;
  const communities = await selectPendingDues(database, selectCommunityDate(clock.getNow()))
    .innerJoin('communities', 'communities.id', 'ledgerEntries.communityId')
    .select(['communities.id', 'communities.timeZone'])
    .distinct()
    .where('communities.archivedAt', 'is', null)
    .execute();
  await runForCommunities(context, communities, (actor) =>
    database.transaction().execute((transaction) => applyCommunityLateFees(transaction, jobQueue, actor)),
  );
}
