import {
  endpoints,
  listPlanInstallments,
  type CalendarDate,
  type EndpointRequest,
  type PlanTerms,
  type Resident,
  type ReversalType,
  type Statement,
  type StatementLine,
  type StatementRequest,
} from '@hoa/contract';
import { partition, sumBy } from 'es-toolkit';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { parseJsonLines, selectJsonLines } from '../../../db/json-lines';
import type { DB } from '../../../db/schema';
import { getOwnership, selectResidents } from '../../people/communities';
import { listPaperAddressees, selectMailingAddress } from '../../platform/letters';
import {
  activePlanTerms,
  hasOutstandingAmount,
  LEDGER_ENTRY_COLUMNS,
  selectBalanceCents,
  selectIsOnHold,
  selectOwnershipBalances,
  toLedgerEntry,
} from '../ledger';
import { resolveDateRange } from './date-range';

/** A batch of statements takes about half a second to print. */
const BATCH_ROW_COUNT = 1000;
/** The rest of a statement takes as long to print as this many entries. */
const FIXED_ROW_COUNT = 15;

type OwingFilter = Pick<EndpointRequest<typeof endpoints.downloadOwingStatements>, 'isPaperOnly'>;

export interface PrintableStatement extends Statement {
  ownershipId: string;
  mailingAddress: string | null;
  /** The unpaid part of the charges that are not due yet, and the later installments of a payment plan. */
  upcomingCents: number;
}

type ActivityEntry = Parameters<typeof toLedgerEntry>[0] & { balanceChangeCents: number };

interface LedgerActivity {
  ownershipId: string;
  unitLabel: string;
  mailingAddress: string | null;
  closedOn: CalendarDate | null;
  residents: Resident[];
  startDate: CalendarDate;
  openingBalanceCents: number;
  upcomingCents: number;
  paymentPlan: PlanTerms | null;
  entriesJson: string | null;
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
    .select('ownerships.id as ownershipId')
    .select(['label as unitLabel', 'closedOn', selectMailingAddress().as('mailingAddress')])
    .select([
      selectResidents('ownerships.id').as('residents'),
      sql<CalendarDate>`${startDate}`.as('startDate'),
      sql<number>`${selectBalanceCents(sql.ref('ownerships.id'))} - ${changeSinceStart}`.as(
        'openingBalanceCents',
      ),
      sql<number>`${upcomingCents}`.as('upcomingCents'),
      activePlanTerms.as('paymentPlan'),
      selectJsonLines(entries).as('entriesJson'),
    ]);
}

/** Sums the reversals of `type`, less the money of those that came back. */
function sumReversedCents(lines: StatementLine[], type: ReversalType): number {
  const reversalLines = lines.filter(
    (line) => (line.kind === 'reversal' ? line.reversalType : line.reinstatedType) === type,
  );
  return sumBy(reversalLines, (line) => line.balanceChangeCents);
}

async function buildStatement(
  activity: LedgerActivity,
  endDate: CalendarDate,
  today: CalendarDate,
): Promise<PrintableStatement> {
  const { residents, entriesJson, paymentPlan, ...ownership } = activity;
  const installments = paymentPlan === null ? [] : listPlanInstallments(paymentPlan);
  const laterInstallments = installments.filter(({ dueDate }) => dueDate > today);
  const entries = await parseJsonLines<ActivityEntry>(entriesJson);
  const owners = residents.filter(({ residentType }) => residentType === 'owner');
  let runningBalanceCents = ownership.openingBalanceCents;
  const lines = await mapInSlices(entries, (entry): StatementLine => {
    runningBalanceCents += entry.balanceChangeCents;
    return { ...toLedgerEntry(entry), runningBalanceCents };
  });
  const [chargeLines, moneyLines] = partition(lines, (line) => line.kind === 'charge');
  return {
    ...ownership,
    ownerNames: owners.map((owner) => owner.name),
    endDate,
    upcomingCents: ownership.upcomingCents + sumBy(laterInstallments, ({ amountCents }) => amountCents),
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
  const statement = await buildStatement(activity, endDate, today);
  return { ...statement, startDate: request.startDate ?? statement.lines[0]?.postedOn ?? endDate };
}

/** The month of the ownership's oldest unpaid charge. A statement that starts there explains the whole balance. */
const firstUnpaidMonth = sql<CalendarDate>`(
  select date_trunc('month', min(posted_on))::date from ledger_entries
  where ownership_id = ownerships.id and ${hasOutstandingAmount}
)`;

/** Leaves out an ownership that is on hold, since a mailed statement asks for payment. */
function selectOwingIds(database: Database, member: Member): RawBuilder<string[]> {
  const balances = selectOwnershipBalances(database, member).where(({ not }) =>
    not(selectIsOnHold('ledgerEntries.ownershipId')),
  );
  return sql`array(select ownership_id from ${balances} as balances where balance_cents > 0)`;
}

/** Returns the ids of the ownerships that owe and get their bills on paper. */
export async function listOwingPaperIds(database: Database, member: Member): Promise<string[]> {
  const { owingIds } = await database
    .selectNoFrom(selectOwingIds(database, member).as('owingIds'))
    .executeTakeFirstOrThrow();
  const addressees = await listPaperAddressees(database, member.communityId, 'bill', owingIds);
  return addressees.map(({ ownershipId }) => ownershipId);
}

/** Returns the ids of the ownerships that owe, in the order of their units, in batches of similar printing time. */
export async function listOwingBatches(
  database: Database,
  member: Member,
  filter: OwingFilter,
): Promise<string[][]> {
  const entryCount = sql<number>`(
    select count(*) from ledger_entries where ownership_id = ownerships.id and posted_on >= ${firstUnpaidMonth}
  )`;
  const owingIds = filter.isPaperOnly
    ? await listOwingPaperIds(database, member)
    : selectOwingIds(database, member);
  const ownerships = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownerships.id', entryCount.as('entryCount')])
    .where(sql<SqlBool>`ownerships.id = any(${owingIds})`)
    .orderBy('label')
    .orderBy('closedOn', 'desc')
    .execute();
  const batches: string[][] = [];
  let rowCount = BATCH_ROW_COUNT;
  for (const ownership of ownerships) {
    if (rowCount >= BATCH_ROW_COUNT) {
      batches.push([]);
      rowCount = 0;
    }
    batches.at(-1)?.push(ownership.id);
    rowCount += FIXED_ROW_COUNT + ownership.entryCount;
  }
  return batches;
}

/** Returns the statements of those of `ownershipIds` that still owe. Checks no access. */
export async function listOwingStatements(
  database: Database,
  ownershipIds: string[],
  today: CalendarDate,
): Promise<PrintableStatement[]> {
  const activities = await selectLedgerActivity(database, firstUnpaidMonth, today, today)
    .where(isAnyOf('ownerships.id', ownershipIds))
    .where(selectBalanceCents(sql.ref('ownerships.id')), '>', 0)
    .orderBy('label')
    .orderBy('closedOn', 'desc')
    .execute();
  return Promise.all(activities.map((activity) => buildStatement(activity, today, today)));
}
