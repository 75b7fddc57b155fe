import type { BulkVoidPreview, LedgerEntry } from '@hoa/contract';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { lockOwnerships, type Ownership } from '../../people/communities';
import { selectBalanceCents } from '../ledger';

export interface BulkEntry
  extends
    Pick<LedgerEntry, 'id' | 'kind' | 'amountCents' | 'outstandingCents'>,
    Pick<Ownership, 'ownershipId' | 'unitId' | 'unitLabel' | 'duesCents'> {
  /** Null for an entry that can be voided. */
  skipReason: BulkVoidPreview['skippedUnits'][number]['reason'] | null;
}

const skipReason = sql<BulkEntry['skipReason']>`
  case when archived_on is not null then 'archived' when reversed_cents > 0 then 'refunded' end
`;

function listBulkEntries(database: Database, bulkChargeIds: string[]): Promise<BulkEntry[]> {
  return database
    .selectFrom('ledgerEntries')
    .innerJoin('units', 'units.id', 'ledgerEntries.unitId')
    .select(['ledgerEntries.id', 'kind', 'amountCents', 'outstandingCents'])
    .select(['ownershipId', 'unitId', 'label as unitLabel', 'duesCents', skipReason.as('skipReason')])
    .where(isAnyOf('bulkChargeId', bulkChargeIds))
    .where('voidedAt', 'is', null)
    .orderBy('label')
    .orderBy('sequenceNumber')
    .execute();
}

/** Returns the entries that are not void, read again once their ownerships are locked. */
export async function lockBulkEntries(
  transaction: Transaction,
  bulkChargeIds: string[],
): Promise<BulkEntry[]> {
  const ownershipIds = (await listBulkEntries(transaction, bulkChargeIds)).map((entry) => entry.ownershipId);
  await lockOwnerships(transaction, ownershipIds);
  return listBulkEntries(transaction, bulkChargeIds);
}

export function listLateFees(
  database: Database,
  duesIds: string[],
): Promise<Pick<LedgerEntry, 'id' | 'ownershipId'>[]> {
  return database
    .selectFrom('ledgerEntries')
    .select(['id', 'ownershipId'])
    .where(isAnyOf('duesChargeId', duesIds))
    .where('voidedAt', 'is', null)
    .execute();
}

export function listBalances(
  database: Database,
  ownershipIds: string[],
): Promise<{ ownershipId: string; unitId: string; unitLabel: string; balanceCents: number }[]> {
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownerships.id as ownershipId', 'unitId', 'label as unitLabel'])
    .select(selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'))
    .where(isAnyOf('ownerships.id', ownershipIds))
    .execute();
}
