import { canViewLedger, type CalendarDate } from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/schema';
import { ForbiddenError, NotFoundError } from '../../errors';

export interface Ownership {
  ownershipId: string;
  closedOn: CalendarDate | null;
  unitId: string;
  unitLabel: string;
  unitAddedOn: CalendarDate;
  duesCents: number;
}

/** Without `ownershipId`, identifies the unit's open ownership. */
interface OwnershipKey {
  unitId: string;
  ownershipId?: string;
}

type OwnershipQuery = SelectQueryBuilder<DB, 'ownerships' | 'units', Ownership>;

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

/** Like `getOwnership`, and takes the lock that every ledger write requires. */
export function lockOwnership(
  transaction: Transaction,
  member: Member,
  key: OwnershipKey,
): Promise<Ownership> {
  const query = selectOwnerships(transaction, member.communityId).forNoKeyUpdate('ownerships');
  return getAccessibleOwnership(query, member, key);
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

/** Without `unitIds`, returns those of every unit. */
export function listOpenOwnerships(
  database: Database,
  communityId: string,
  unitIds?: string[],
): Promise<Ownership[]> {
  const query = selectOwnerships(database, communityId).where('closedOn', 'is', null).orderBy('label');
  return (unitIds === undefined ? query : query.where(isAnyOf('unitId', unitIds))).execute();
}
