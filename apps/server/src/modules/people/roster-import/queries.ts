import { getEarliestAsOfDate, type CalendarDate, type Resident } from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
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
  assessmentShare: string | null;
  residents: Resident[];
  hasDeletedResident: boolean;
  notes: string[];
  isSold: boolean;
  archivedOn: CalendarDate | null;
  openingBalanceCents: number | null;
  /** Leaves out the balances of an import that was voided as a whole, which a corrected file replaces. */
  voidBalanceCents: number | null;
  firstEntryDate: CalendarDate | null;
}

interface VoidImport {
  asOfDate: CalendarDate;
  /** Of its ledger entries. */
  lastSequenceNumber: number;
}

const isSold = sql<boolean>`exists (select from ownerships where unit_id = units.id and closed_on is not null)`;

function selectOpeningBalanceCents({ isVoid }: { isVoid: boolean }): RawBuilder<number | null> {
  return sql`(
    select sum(case when kind = 'charge' then amount_cents else -amount_cents end) from ledger_entries
    where ownership_id = ownerships.id and is_opening_balance and (voided_at is not null) = ${isVoid}
      and not exists (
        select from bulk_charges where id = bulk_charge_id and bulk_charges.voided_at >= ledger_entries.voided_at
      )
  )`;
}

/** Returns the latest import of opening balances if it was voided, and a file can still have its date. */
export async function findVoidImport(
  database: Database,
  { communityId, today }: Actor,
): Promise<VoidImport | undefined> {
  const lastSequenceNumber = sql<number>`(
    select max(sequence_number) from ledger_entries where bulk_charge_id = bulk_charges.id
  )`;
  const latestImport = await database
    .selectFrom('bulkCharges')
    .select(['date as asOfDate', 'voidedAt', lastSequenceNumber.as('lastSequenceNumber')])
    .where((builder) => builder.and({ communityId, kind: 'opening_balances' }))
    .where('date', '>=', getEarliestAsOfDate(today))
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latestImport?.voidedAt === null ? undefined : latestImport;
}

/** An entry that was recorded after `voidImport` was not in its balances, whatever the entry's date. */
function selectFirstEntryDate(voidImport: VoidImport | undefined): RawBuilder<CalendarDate | null> {
  const entryDate =
    voidImport === undefined
      ? sql`posted_on`
      : sql`case
          when sequence_number > ${voidImport.lastSequenceNumber} then greatest(posted_on, ${voidImport.asOfDate}::date + 1)
          else posted_on
        end`;
  return sql`(select min(${entryDate}) from ledger_entries where ownership_id = ownerships.id and voided_at is null)`;
}

export async function listExistingUnits(database: Database, actor: Actor): Promise<ExistingUnit[]> {
  const firstEntryDate = selectFirstEntryDate(await findVoidImport(database, actor));
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['unitId', 'ownerships.id as ownershipId', 'label', 'streetAddress', 'duesCents'])
    .select(['assessmentShare', 'formerLabels', 'hasDeletedResident', 'archivedOn'])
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
    .where('units.communityId', '=', actor.communityId)
    .where('closedOn', 'is', null)
    .orderBy('label')
    .execute();
}
