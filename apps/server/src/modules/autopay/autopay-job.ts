import { MIN_ONLINE_PAYMENT_CENTS, type Instant } from '@hoa/contract';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { selectCommunityDate } from '../../db/expressions';
import type { DB } from '../../db/schema';
import { runForCommunities } from '../../jobs/run-for-communities';
import {
  collectDues,
  hasAutopayAttempt,
  selectProcessingPaymentCents,
  type DuesCollection,
} from '../payments';
import { endOrphanedEnrollments, isActiveEnrollment } from './enrollments';

/** `id` is the community's, as `runForCommunities` requires. */
type CollectionQuery = SelectQueryBuilder<
  DB,
  'autopayEnrollments' | 'communities' | 'ledgerEntries' | 'units',
  DuesCollection & { id: string }
>;

function selectDueCollections(database: Database, now: Instant): CollectionQuery {
  return database
    .selectFrom('autopayEnrollments')
    .innerJoin('communities', 'communities.id', 'autopayEnrollments.communityId')
    .innerJoin('ledgerEntries', 'ledgerEntries.ownershipId', 'autopayEnrollments.ownershipId')
    .innerJoin('units', 'units.id', 'ledgerEntries.unitId')
    .select(['communities.id', 'timeZone', 'accountRef', 'customerRef', 'methodRef'])
    .select(['ledgerEntries.ownershipId', 'unitId', 'label as unitLabel'])
    .select(['ledgerEntries.id as chargeId', 'postedOn', 'outstandingCents as amountCents'])
    .where(isActiveEnrollment)
    .where('archivedAt', 'is', null)
    .where('type', '=', 'dues')
    .where('outstandingCents', '>=', sql.lit(MIN_ONLINE_PAYMENT_CENTS))
    .whereRef('dueDate', '>', 'enrolledOn')
    .where('dueDate', '<=', selectCommunityDate(now))
    .where(({ not }) => not(hasAutopayAttempt('ledgerEntries.id')))
    .where(selectProcessingPaymentCents('ledgerEntries.ownershipId'), '=', 0)
    .$narrowType<{ methodRef: NotNull }>();
}

/** False when the charge or the enrollment changed after the job listed `collection`. */
async function isStillDue(database: Database, collection: DuesCollection, now: Instant): Promise<boolean> {
  const current = await selectDueCollections(database, now)
    .where('ledgerEntries.id', '=', collection.chargeId)
    .executeTakeFirst();
  return current?.amountCents === collection.amountCents && current.methodRef === collection.methodRef;
}

/** Pays what is left of each dues charge that fell due after its ownership enrolled. */
export async function runAutopayJob(context: Context): Promise<void> {
  const { database, clock } = context;
  await endOrphanedEnrollments(database);
  const collections = await selectDueCollections(database, clock.getNow()).orderBy('dueDate').execute();
  await runForCommunities(context, collections, (actor, collection) =>
    collectDues(context, actor, collection, (transaction) => isStillDue(transaction, collection, actor.now)),
  );
}
