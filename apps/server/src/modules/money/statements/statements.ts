import type {
  CalendarDate,
  Resident,
  ReversalType,
  Statement,
  StatementLine,
  StatementRequest,
} from '@hoa/contract';
import { partition, sumBy } from 'es-toolkit';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { getOwnership, selectResidents } from '../../people/communities';
import { selectMailingAddress } from '../../platform/letters';
import {
  hasOutstandingAmount,
  LEDGER_ENTRY_COLUMNS,
  selectOwnershipBalances,
  selectBalanceCents,
  toLedgerEntry,
} from '../ledger';
import { resolveDateRange } from './date-range';

export interface PrintableStatement extends Statement {
  mailingAddress: string | null;
  /** The unpaid part of the charges that are not due yet. */
  upcomingCents: number;
}

interface LedgerActivity {
  unitLabel: string;
  mailingAddress: string | null;
  closedOn: CalendarDate | null;
  residents: Resident[];
  startDate: CalendarDate;
  openingBalanceCents: number;
  upcomingCents: number;
  entries: (Parameters<typeof toLedgerEntry>[0] & { balanceChangeCents: number })[];
}

/** One SQL statement reads the balance and the entries, so a concurrent payment cannot make them disagree. */
function selectLedgerActivity(
  database: Database,
  startDate: Expression<CalendarDate>,
  endDate: CalendarDate,
  today: CalendarDate,
): SelectQueryBuilder<DB, 'ownerships' | 'units', LedgerActivity> {
  const ownEntries = database
    .selectFrom('ledgerEntries')
    .where('ledgerEntries.ownershipId', '=', sql.ref<string>('ownerships.id'));
  const upcomingCents = ownEntries
    .select(sql`coalesce(sum(outstanding_cents), 0)`.as('cents'))
    .where(hasOutstandingAmount)
    .where('dueDate', '>', today);
  const entriesSinceStart = ownEntries.where('postedOn', '>=', startDate);
  const changeSinceStart = entriesSinceStart.select(sql`coalesce(sum(balance_change_cents), 0)`.as('cents'));
  const entries = entriesSinceStart
    .select([...LEDGER_ENTRY_COLUMNS, 'balanceChangeCents'])
    .where('postedOn', '<=', endDate)
    .where('voidedAt', 'is', null)
    .orderBy('postedOn')
    .orderBy('sequenceNumber');
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['label as unitLabel', 'closedOn', selectMailingAddress().as('mailingAddress')])
    .select([
      selectResidents('ownerships.id').as('residents'),
      sql<CalendarDate>`${startDate}`.as('startDate'),
      sql<number>`${selectBalanceCents(sql.ref('ownerships.id'))} - ${changeSinceStart}`.as(
        'openingBalanceCents',
      ),
      sql<number>`${upcomingCents}`.as('upcomingCents'),
      jsonArrayFrom(entries).as('entries'),
    ]);
}

/** Sums the reversals of `type`, less the money of those that came back. */
function sumReversedCents(lines: StatementLine[], type: ReversalType): number {
  const reversalLines = lines.filter(
    (line) => (line.kind === 'reversal' ? line.reversalType : line.reinstatedType) === type,
  );
  return sumBy(reversalLines, (line) => line.balanceChangeCents);
}

function buildStatement(activity: LedgerActivity, endDate: CalendarDate): PrintableStatement {
  const { residents, entries, ...ownership } = activity;
  const owners = residents.filter(({ residentType }) => residentType === 'owner');
  let runningBalanceCents = ownership.openingBalanceCents;
  const lines = entries.map((entry): StatementLine => {
    runningBalanceCents += entry.balanceChangeCents;
    return { ...toLedgerEntry(entry), runningBalanceCents };
  });
  const [chargeLines, moneyLines] = partition(lines, (line) => line.kind === 'charge');
  return {
    ...ownership,
    ownerNames: owners.map((owner) => owner.name),
    endDate,
    chargedCents: sumBy(chargeLines, (line) => line.amountCents),
    paidCents: sumBy(moneyLines, (line) => -line.balanceChangeCents),
    refundedCents: sumReversedCents(lines, 'refund'),
    returnedCents: sumReversedCents(lines, 'return'),
    closingBalanceCents: runningBalanceCents,
    lines,
  };
}

export async function getStatement(
  database: Database,
  member: Member,
  unitId: string,
  request: StatementRequest,
): Promise<PrintableStatement> {
  const { ownershipId } = await getOwnership(database, member, { unitId, ownershipId: request.ownershipId });
  return getStatementOfOwnership(database, { ...request, ownershipId }, member.today);
}

/** Checks no access. */
export async function getStatementOfOwnership(
  database: Database,
  { ownershipId, ...request }: StatementRequest & { ownershipId: string },
  today: CalendarDate,
): Promise<PrintableStatement> {
  const { startDate, endDate } = resolveDateRange(request, today);
  const activity = await selectLedgerActivity(database, sql`${startDate}::date`, endDate, today)
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  const firstDate = request.startDate ?? activity.entries[0]?.postedOn ?? endDate;
  return buildStatement({ ...activity, startDate: firstDate }, endDate);
}

/** Each statement starts with the month of the account's oldest unpaid charge, so it explains the whole balance. */
export async function listOwingStatements(database: Database, member: Member): Promise<PrintableStatement[]> {
  const startDate = sql<CalendarDate>`(
    select date_trunc('month', min(posted_on))::date from ledger_entries
    where ownership_id = ownerships.id and ${hasOutstandingAmount}
  )`;
  const activities = await selectLedgerActivity(database, startDate, member.today, member.today)
    .innerJoin(
      selectOwnershipBalances(database, member).as('balances'),
      'balances.ownershipId',
      'ownerships.id',
    )
    .where('balances.balanceCents', '>', 0)
    .orderBy('label')
    .orderBy('closedOn', 'desc')
    .execute();
  return activities.map((activity) => buildStatement(activity, member.today));
}
