import type { CalendarDate, Resident } from '@hoa/contract';
import type { NotNull } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';

/** Returns null for a unit that has never been sold. */
export async function findLastClosingDate(database: Database, unitId: string): Promise<CalendarDate | null> {
  const { closedOn } = await database
    .selectFrom('ownerships')
    .select(({ fn }) => fn.max('closedOn').as('closedOn'))
    .where('unitId', '=', unitId)
    .executeTakeFirstOrThrow();
  return closedOn;
}

export interface ClosedOwnership {
  ownershipId: string;
  unitId: string;
  closedOn: CalendarDate;
}

/** Returns the ownerships that closed on or after `date`, earliest first. */
export function listOwnershipsClosedSince(
  database: Database,
  communityId: string,
  date: CalendarDate,
): Promise<ClosedOwnership[]> {
  return database
    .selectFrom('ownerships')
    .select(['id as ownershipId', 'unitId', 'closedOn'])
    .where('communityId', '=', communityId)
    .where('closedOn', '>=', date)
    .$narrowType<{ closedOn: NotNull }>()
    .orderBy('closedOn')
    .orderBy('openedOn')
    .execute();
}

/** Closes the ownership, opens the next one of its unit and returns that one's id. The caller holds both locks. */
export async function replaceOwnership(
  transaction: Transaction,
  ownershipId: string,
  closingDate: CalendarDate,
): Promise<string> {
  const { communityId, unitId } = await transaction
    .updateTable('ownerships')
    .set({ closedOn: closingDate })
    .where('id', '=', ownershipId)
    .returning(['communityId', 'unitId'])
    .executeTakeFirstOrThrow();
  const { id } = await transaction
    .insertInto('ownerships')
    .values({ communityId, unitId, openedOn: closingDate })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Undoes `replaceOwnership`. The buyer's ownership is deleted with the residents that it still has. */
export async function reopenOwnership(
  transaction: Transaction,
  { sellerOwnershipId, buyerOwnershipId }: { sellerOwnershipId: string; buyerOwnershipId: string },
): Promise<void> {
  await transaction.deleteFrom('residents').where('ownershipId', '=', buyerOwnershipId).execute();
  await transaction.deleteFrom('ownerships').where('id', '=', buyerOwnershipId).execute();
  await transaction
    .updateTable('ownerships')
    .set({ closedOn: null })
    .where('id', '=', sellerOwnershipId)
    .execute();
  await transaction
    .updateTable('residents')
    .set({ formerMembershipId: null })
    .where('ownershipId', '=', sellerOwnershipId)
    .execute();
}

export function listResidents(database: Database, ownershipId: string): Promise<Resident[]> {
  return database
    .selectFrom('residents')
    .selectAll()
    .where('ownershipId', '=', ownershipId)
    .orderBy('sequenceNumber')
    .execute();
}

export async function moveResidents(
  transaction: Transaction,
  residentIds: string[],
  ownershipId: string,
): Promise<void> {
  await transaction.updateTable('residents').set({ ownershipId }).where(isAnyOf('id', residentIds)).execute();
}

export async function setMailingAddress(
  transaction: Transaction,
  residentId: string,
  mailingAddress: string | null,
): Promise<void> {
  await transaction.updateTable('residents').set({ mailingAddress }).where('id', '=', residentId).execute();
}
