import {
  counterField,
  getDebtCollectionNextStep,
  type EndpointResponse,
  type endpoints,
  type PageRequest,
} from '@hoa/contract';
import { partition, sumBy, unionBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor } from '../../../db/pagination';
import { listOverdueOwnerships } from '../ledger';
import { listDebtCollections, selectDebtors } from './queries';

/** The order and the summary need the next step of every debt, so the page is cut in memory. */
export async function getDebtCollectionPage(
  database: Database,
  member: Member,
  { cursor, limit }: PageRequest,
): Promise<EndpointResponse<typeof endpoints.listDebtCollections>> {
  const { communityId, today } = member;
  const offset = decodeCursor(counterField, cursor) ?? 0;
  const hasPlanOrHold = sql<SqlBool>`ownerships.id in (
    select ownership_id from payment_plans where community_id = ${communityId} and ended_on is null
    union select ownership_id from collection_holds where community_id = ${communityId} and lifted_on is null
  )`;
  const [overdueDebtors, otherDebtors] = await Promise.all([
    listOverdueOwnerships(database, member),
    selectDebtors(database, today).where(hasPlanOrHold).orderBy('label').execute(),
  ]);
  const debtors = unionBy(overdueDebtors, otherDebtors, (debtor) => debtor.ownershipId);
  const [dueCollections, waitingCollections] = partition(
    await listDebtCollections(database, today, debtors),
    (collection) => getDebtCollectionNextStep(collection, 'board')?.status === 'due',
  );
  const items = [...dueCollections, ...waitingCollections].map((collection) => ({
    ...collection,
    id: collection.ownershipId,
  }));
  return {
    ...createPage(items.slice(offset), limit, () => offset + limit),
    summary: {
      ownershipCount: items.length,
      dueStepCount: dueCollections.length,
      overdueCents: sumBy(items, (collection) => collection.overdueCents),
    },
  };
}
