import { addSecondsToInstant, getCalendarDate, getLatestDate, type Instant } from '@hoa/contract';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor, Context } from '../../../context';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { getPaymentProcessor } from '../payments';
import { recordBalanceTransactions } from './recording';

/** The processor can list a row some time after the time that it gives as its creation. */
const OVERLAP_SECONDS = 2 * secondsInHour;
const EPOCH = '1970-01-02T00:00:00.000Z';

interface DueSync {
  id: string;
  timeZone: string;
  accountRef: string;
  syncedThrough: Instant;
}

/** A community without accounting is read once a day, so that its set-up needs no call to the processor. */
function listDueSyncs({ database, clock }: Context, defaultAccountRef: string | null): Promise<DueSync[]> {
  const usesDefaultAccount =
    defaultAccountRef === null
      ? sql`false`
      : sql`communities.id in (select community_id from payment_attempts)`;
  const accountRef = sql<string>`coalesce(account_ref, case when ${usesDefaultAccount} then ${defaultAccountRef} end)`;
  const syncedThrough = sql<Instant>`coalesce(synced_through, ${EPOCH})`;
  const oneDayAgo = addSecondsToInstant(clock.getNow(), -secondsInDay);
  return database
    .selectFrom('communities')
    .leftJoin('paymentAccounts', 'paymentAccounts.communityId', 'communities.id')
    .leftJoin('accountingSetups', 'accountingSetups.communityId', 'communities.id')
    .leftJoin('processorSyncs', 'processorSyncs.communityId', 'communities.id')
    .select(['communities.id', 'timeZone', accountRef.as('accountRef'), syncedThrough.as('syncedThrough')])
    .where(accountRef, 'is not', null)
    .where((builder) => builder('accountingSetups.id', 'is not', null).or(syncedThrough, '<=', oneDayAgo))
    .execute();
}

async function syncCommunity(context: Context, actor: Actor, sync: DueSync): Promise<void> {
  const { communityId, now, today } = actor;
  const transactions = await getPaymentProcessor(context).listBalanceTransactions({
    communityId,
    accountRef: sync.accountRef,
    since: addSecondsToInstant(sync.syncedThrough, -OVERLAP_SECONDS),
  });
  const datedTransactions = transactions.map((item) => {
    const createdOn = getCalendarDate(item.createdAt, sync.timeZone);
    return { ...item, occurredOn: getLatestDate(createdOn, item.arrivalDate ?? createdOn) };
  });
  // A payout that is on its way is listed again by each run until it arrives.
  const [dueTransactions, futureTransactions] = partition(
    datedTransactions,
    (item) => item.occurredOn <= today,
  );
  const syncedThrough = futureTransactions[0]?.createdAt ?? now;
  await context.database.transaction().execute(async (transaction) => {
    await recordBalanceTransactions(transaction, actor, dueTransactions);
    await transaction
      .insertInto('processorSyncs')
      .values({ communityId, syncedThrough })
      .onConflict((conflict) => conflict.column('communityId').doUpdateSet({ syncedThrough }))
      .execute();
  });
}

/** Copies the processor's fees and payouts. It includes archived communities, whose money still moves. */
export async function runProcessorSyncJob(context: Context): Promise<void> {
  if (context.paymentProcessor !== null) {
    const syncs = await listDueSyncs(context, context.paymentProcessor.defaultAccountRef);
    await runForCommunities(context, syncs, (actor, sync) => syncCommunity(context, actor, sync));
  }
}
