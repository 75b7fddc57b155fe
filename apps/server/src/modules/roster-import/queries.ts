import type { CalendarDate, Resident } from '@hoa/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { selectResidents } from '../communities';

export interface ExistingUnit {
  unitId: string;
  ownershipId: string;
  label: string;
  streetAddress: string | null;
  duesCents: number;
  residents: Resident[];
  isSold: boolean;
  /** Null if none was ever posted. A void one keeps its amount here. */
  openingBalanceCents: number | null;
  firstEntryDate: CalendarDate | null;
}

const isSold = sql<boolean>`exists (
  select from ownerships as former where former.unit_id = units.id and former.closed_on is not null
)`;

const openingBalanceCents = sql<number | null>`(
  select case when kind = 'charge' then amount_cents else -amount_cents end from ledger_entries
  where ownership_id = ownerships.id and is_opening_balance
  order by posted_on, sequence_number limit 1
)`;

const firstEntryDate = sql<CalendarDate | null>`(
  select min(posted_on) from ledger_entries where ownership_id = ownerships.id and voided_at is null
)`;

export function listExistingUnits(database: Database, communityId: string): Promise<ExistingUnit[]> {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['unitId', 'ownerships.id as ownershipId', 'label', 'streetAddress', 'duesCents'])
    .select([
      selectResidents('ownerships.id').as('residents'),
      isSold.as('isSold'),
      openingBalanceCents.as('openingBalanceCents'),
      firstEntryDate.as('firstEntryDate'),
    ])
    .where('units.communityId', '=', communityId)
    .where('closedOn', 'is', null)
    .execute();
}
