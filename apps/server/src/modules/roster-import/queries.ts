import type { CalendarDate, Resident } from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/connection';
import { selectResidents } from '../communities';

export interface ExistingUnit {
  unitId: string;
  ownershipId: string;
  label: string;
  formerLabels: string[];
  /** The columns of `units` that have changed since the unit was created. */
  editedColumns: string[];
  streetAddress: string | null;
  duesCents: number;
  residents: Resident[];
  hasDeletedResident: boolean;
  notes: string[];
  isSold: boolean;
  openingBalanceCents: number | null;
  voidBalanceCents: number | null;
  firstEntryDate: CalendarDate | null;
}

const isSold = sql<boolean>`exists (select from ownerships where unit_id = units.id and closed_on is not null)`;

function selectOpeningBalanceCents({ isVoid }: { isVoid: boolean }): RawBuilder<number | null> {
  return sql`(
    select sum(case when kind = 'charge' then amount_cents else -amount_cents end) from ledger_entries
    where ownership_id = ownerships.id and is_opening_balance and (voided_at is not null) = ${isVoid}
  )`;
}

const firstEntryDate = sql<CalendarDate | null>`(
  select min(posted_on) from ledger_entries where ownership_id = ownerships.id and voided_at is null
)`;

export function listExistingUnits(database: Database, communityId: string): Promise<ExistingUnit[]> {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['unitId', 'ownerships.id as ownershipId', 'label', 'streetAddress', 'duesCents'])
    .select(['formerLabels', 'hasDeletedResident'])
    .select([
      sql<string[]>`array(select jsonb_object_keys(units.column_revisions))`.as('editedColumns'),
      sql<string[]>`array(
        select text from unit_notes where community_id = units.community_id and unit_id = units.id
      )`.as('notes'),
      selectResidents('ownerships.id').as('residents'),
      isSold.as('isSold'),
      selectOpeningBalanceCents({ isVoid: false }).as('openingBalanceCents'),
      selectOpeningBalanceCents({ isVoid: true }).as('voidBalanceCents'),
      firstEntryDate.as('firstEntryDate'),
    ])
    .where('units.communityId', '=', communityId)
    .where('closedOn', 'is', null)
    .orderBy('label')
    .execute();
}
