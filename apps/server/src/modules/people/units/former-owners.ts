import type { FormerOwnership } from '@hoa/contract';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { matchesSearch } from '../../../db/search';
import { selectBalanceStatus } from '../../money/ledger';
import { selectOwnerNames, selectResidents } from '../communities';

/** The matches are shown above a list of units. A few more letters narrow them. */
const MAX_MATCH_COUNT = 10;

/** The latest sale comes first. */
function selectFormerOwnerships(
  database: Database,
  { communityId, today }: Member,
): SelectQueryBuilder<DB, 'ownerships' | 'units' | 'unitTransfers', FormerOwnership> {
  const balance = selectBalanceStatus(database, today).where(
    'ownershipId',
    '=',
    sql.ref<string>('ownerships.id'),
  );
  const isSoldAgain = sql`exists (
    select from unit_transfers as later where later.seller_ownership_id = unit_transfers.buyer_ownership_id
  )`;
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('unitTransfers', 'unitTransfers.sellerOwnershipId', 'ownerships.id')
    .innerJoinLateral(balance.as('balance'), (join) => join.onTrue())
    .select(['ownerships.id', 'closedOn', 'unitId', 'label as unitLabel', 'unitTransfers.id as transferId'])
    .select([
      selectOwnerNames('ownerships.id').as('ownerNames'),
      selectResidents('ownerships.id').as('residents'),
    ])
    .selectAll('balance')
    .where('ownerships.communityId', '=', communityId)
    .where('closedOn', 'is not', null)
    .$narrowType<{ closedOn: NotNull }>()
    .orderBy('closedOn', 'desc')
    .orderBy(isSoldAgain)
    .orderBy('ownerships.id');
}

export function listFormerOwnerships(
  database: Database,
  member: Member,
  unitId: string,
): Promise<FormerOwnership[]> {
  return selectFormerOwnerships(database, member).where('unitId', '=', unitId).execute();
}

/** Matches names only: a search for a unit's label means its current owner. */
export async function searchFormerOwnerships(
  database: Database,
  member: Member,
  search: string,
): Promise<FormerOwnership[]> {
  if (search === '') {
    return [];
  }
  const matchingIds = database
    .selectFrom('residents')
    .select('ownershipId')
    .where('communityId', '=', member.communityId)
    .where('residentType', '=', 'owner')
    .where(matchesSearch('normalizedName', search));
  return selectFormerOwnerships(database, member)
    .where('ownerships.id', 'in', matchingIds)
    .limit(MAX_MATCH_COUNT)
    .execute();
}
