import type { CalendarDate } from '@hoa/contract';
import type { NotNull } from 'kysely';
import type { Database, Transaction } from '../../db/connection';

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

export async function setOwnersMailingAddress(
  transaction: Transaction,
  ownershipId: string,
  mailingAddress: string,
): Promise<void> {
  await transaction
    .updateTable('residents')
    .set({ mailingAddress })
    .where('ownershipId', '=', ownershipId)
    .where('residentType', '=', 'owner')
    .execute();
}
