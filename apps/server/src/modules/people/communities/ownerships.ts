import { canViewLedger, formatUnitName, type CalendarDate } from '@hoa/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors';

export interface Ownership {
  ownershipId: string;
  closedOn: CalendarDate | null;
  unitId: string;
  unitLabel: string;
  unitAddedOn: CalendarDate;
  duesCents: number;
  /** The date on which the unit was archived. */
  archivedOn: CalendarDate | null;
}

/** Without `ownershipId`, identifies the unit's open ownership. */
interface OwnershipKey {
  unitId: string;
  ownershipId?: string;
}

type OwnershipQuery = SelectQueryBuilder<DB, 'ownerships' | 'units', Ownership>;

/** A condition on an `ownerships` row: it is open, and its unit is not archived. */
export const isCurrentOwnership = sql<SqlBool>`(ownerships.closed_on is null and not exists (
  select from units as archived
  where archived.community_id = ownerships.community_id and archived.id = ownerships.unit_id
    and archived.archived_on is not null
))`;

function selectOwnerships(database: Database, communityId: string): OwnershipQuery {
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select([
      'ownerships.id as ownershipId',
      'closedOn',
      'unitId',
      'label as unitLabel',
      'addedOn as unitAddedOn',
      'duesCents',
      'archivedOn',
    ])
    .where('ownerships.communityId', '=', communityId);
}

async function getAccessibleOwnership(
  query: OwnershipQuery,
  member: Member,
  key: OwnershipKey,
): Promise<Ownership> {
  const ownership = await query
    .where('unitId', '=', key.unitId)
    .where((builder) =>
      key.ownershipId === undefined
        ? builder('closedOn', 'is', null)
        : builder('ownerships.id', '=', key.ownershipId),
    )
    .executeTakeFirstOrThrow(() => new NotFoundError());
  assertOwnershipAccess(member, ownership.ownershipId);
  return ownership;
}

/** The board reaches every ownership in its community; an owner reaches only their own open ones. */
export function assertOwnershipAccess(member: Member, ownershipId: string): void {
  if (!canViewLedger(member, ownershipId)) {
    throw new ForbiddenError();
  }
}

/** Throws unless the ownership exists and `member` may see it. */
export function getOwnership(database: Database, member: Member, key: OwnershipKey): Promise<Ownership> {
  return getAccessibleOwnership(selectOwnerships(database, member.communityId), member, key);
}

/** Like `getOwnership`, and takes the lock that every ledger write requires. It refuses an archived unit. */
export async function lockOwnership(
  transaction: Transaction,
  member: Member,
  key: OwnershipKey,
): Promise<Ownership> {
  const query = selectOwnerships(transaction, member.communityId).forNoKeyUpdate('ownerships');
  const ownership = await getAccessibleOwnership(query, member, key);
  // A statement that waited for the lock still has the unit as it was before the holder committed.
  const { archivedOn } = await transaction
    .selectFrom('units')
    .select('archivedOn')
    .where('id', '=', ownership.unitId)
    .executeTakeFirstOrThrow();
  if (archivedOn !== null) {
    throw new ConflictError(
      'unit_archived',
      `${formatUnitName(ownership.unitLabel)} is archived. Restore it first.`,
    );
  }
  return ownership;
}

export function getOwnershipOfResident(
  database: Database,
  communityId: string,
  residentId: string,
): Promise<Ownership> {
  const ownershipId = database.selectFrom('residents').select('ownershipId').where('id', '=', residentId);
  return selectOwnerships(database, communityId)
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Takes the ledger lock without an access check. Locking in id order prevents deadlocks. */
export async function lockOwnerships(transaction: Transaction, ownershipIds: string[]): Promise<void> {
  await transaction
    .selectFrom('ownerships')
    .select('id')
    .where(isAnyOf('id', ownershipIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Without `unitIds`, returns those of every unit. Archived units are always left out. */
export function listOpenOwnerships(
  database: Database,
  communityId: string,
  unitIds?: string[],
): Promise<Ownership[]> {
  const query = selectOwnerships(database, communityId)
    .where('closedOn', 'is', null)
    .where('archivedOn', 'is', null)
    .orderBy('label');
  return (unitIds === undefined ? query : query.where(isAnyOf('unitId', unitIds))).execute();
}
