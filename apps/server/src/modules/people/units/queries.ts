import {
  unitFields,
  type EndpointRequest,
  type endpoints,
  type Page,
  type Unit,
  type UnitFilter,
  type UnitSummary,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch, matchesUnitLabel } from '../../../db/search';
import { NotFoundError } from '../../../errors';
import { selectIsAutopayEnrolled } from '../../money/autopay';
import { selectOwnershipBalances } from '../../money/ledger';
import { selectProcessingPaymentCents } from '../../money/payments';
import { selectResidents } from '../communities';

type UnitQuery = SelectQueryBuilder<DB, 'units' | 'ownerships', Unit>;

const balanceCents = sql<number>`coalesce(balances.balance_cents, 0)`;
const overdueCents = sql<number>`coalesce(balances.overdue_cents, 0)`;
const daysOverdue = sql<number>`coalesce(balances.days_overdue, 0)`;
const earliestDueDate = sql<string | null>`balances.earliest_due_date`;

const FILTER_CONDITIONS: Record<UnitFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  overdue: sql`balances.days_overdue > 0`,
  paid_up: sql`balances.ownership_id is null`,
  credit: sql`balances.balance_cents < 0`,
  archived: sql`true`,
};
const isNotOverdue = sql<SqlBool>`${FILTER_CONDITIONS.overdue} is not true`;

const sortKeySchema = v.object({ daysOverdue: v.pipe(v.number(), v.safeInteger()), label: unitFields.label });
const START_OF_LIST = { daysOverdue: Number.MAX_SAFE_INTEGER, label: '' };

const lastPaidOn = sql<string | null>`(
  select max(posted_on) from ledger_entries
  where ownership_id = ownerships.id and kind = 'payment' and voided_at is null and reversed_cents < amount_cents
    and reinstated_type is null
)`;

/** The caller joins `balances`. */
function selectUnitColumns(database: Database): UnitQuery {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['units.id', 'ownerships.id as ownershipId', 'label', 'streetAddress', 'duesCents', 'revision'])
    .select([balanceCents.as('balanceCents'), daysOverdue.as('daysOverdue'), lastPaidOn.as('lastPaidOn')])
    .select([overdueCents.as('overdueCents'), earliestDueDate.as('earliestDueDate')])
    .select(['archivedOn', 'archiveReason'])
    .select(selectResidents('ownerships.id').as('residents'))
    .select(selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'))
    .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
    .where('ownerships.closedOn', 'is', null);
}

function matchesUnit(search: string, hasMatchingResident: RawBuilder<SqlBool>): RawBuilder<SqlBool> {
  if (search === '') {
    return sql`true`;
  }
  return sql`(
    ${matchesUnitLabel('units.normalizedLabel', search)}
    or ${matchesSearch('units.normalizedStreetAddress', search)}
    or ${hasMatchingResident}
  )`;
}

/** With a plain join, a plan made for a small community would sum every balance again for each unit. */
function selectAllUnits(database: Database, member: Member, search = ''): UnitQuery {
  const balance = selectOwnershipBalances(database, member).where(
    'ownershipId',
    '=',
    sql.ref<string>('ownerships.id'),
  );
  // One pass over the community's residents, so that a unit without a match is joined to nothing.
  const hasMatchingResident = sql<SqlBool>`units.id in (
    select unit_id from residents join ownerships on ownerships.id = residents.ownership_id
    where residents.community_id = ${member.communityId} and closed_on is null and ${matchesSearch('normalizedName', search)}
  )`;
  return selectUnitColumns(database)
    .leftJoinLateral(balance.as('balances'), (join) => join.onTrue())
    .where('units.communityId', '=', member.communityId)
    .where(matchesUnit(search, hasMatchingResident));
}

/** The balances are sorted before the join, so that for the same order it ends once the page is full. */
function selectUnitsWithBalance(database: Database, member: Member, search: string): UnitQuery {
  const balances = selectOwnershipBalances(database, member).orderBy('daysOverdue', 'desc');
  // Given a condition on `units` alone, PostgreSQL would test the units of every community before the join.
  const hasMatchingResident = sql<SqlBool>`(
    select bool_or(${matchesSearch('normalizedName', search)}) from residents where ownership_id = ownerships.id
  )`;
  return selectUnitColumns(database)
    .innerJoin(balances.as('balances'), 'balances.ownershipId', 'ownerships.id')
    .where(matchesUnit(search, hasMatchingResident));
}

/** Overdue units have their own query, so that the others are read from the label index and never sorted. */
export async function listUnits(
  database: Database,
  member: Member,
  { filter, search, sort, cursor, limit }: EndpointRequest<typeof endpoints.listUnits>,
): Promise<Page<Unit>> {
  const sortKey = decodeCursor(sortKeySchema, cursor) ?? START_OF_LIST;
  const rows: Unit[] = [];

  async function appendMatches(query: UnitQuery): Promise<void> {
    const matches = await query
      .where(FILTER_CONDITIONS[filter])
      .where('archivedOn', filter === 'archived' ? 'is not' : 'is', null)
      .orderBy('label')
      .limit(limit + 1 - rows.length)
      .execute();
    rows.push(...matches);
  }

  const isOverdueFirst = sort === 'overdue' && (filter === 'all' || filter === 'overdue');
  const startsWithOverdueUnits = isOverdueFirst && sortKey.daysOverdue > 0;
  if (startsWithOverdueUnits) {
    await appendMatches(
      selectUnitsWithBalance(database, member, search)
        .where(FILTER_CONDITIONS.overdue)
        .where(sql<SqlBool>`(-${daysOverdue}, label) > (${-sortKey.daysOverdue}::bigint, ${sortKey.label})`)
        .orderBy(sql`balances.days_overdue`, 'desc'),
    );
  }
  if (rows.length <= limit) {
    const selectUnits = filter === 'overdue' || filter === 'credit' ? selectUnitsWithBalance : selectAllUnits;
    const units = selectUnits(database, member, search).where(
      'label',
      '>',
      startsWithOverdueUnits ? '' : sortKey.label,
    );
    await appendMatches(isOverdueFirst ? units.where(isNotOverdue) : units);
  }
  return createPage(rows, limit, (unit) => ({ daysOverdue: unit.daysOverdue, label: unit.label }));
}

export async function countUnitsByFilter(database: Database, member: Member): Promise<UnitSummary['counts']> {
  const closedOwnershipIds = database
    .selectFrom('ownerships')
    .select('id')
    .where('communityId', '=', member.communityId)
    .where('closedOn', 'is not', null);
  const archivedOwnershipIds = database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select('ownerships.id')
    .where('units.communityId', '=', member.communityId)
    .where('archivedOn', 'is not', null)
    .where('closedOn', 'is', null);
  const { unitCount, withBalance, ...counts } = await database
    .selectFrom(selectOwnershipBalances(database, member).as('balances'))
    .select(({ fn }) => [
      sql<number>`(select count(*) from units where community_id = ${member.communityId})`.as('unitCount'),
      sql<number>`(select count(*) from ${archivedOwnershipIds} as archived)`.as('archived'),
      fn.countAll<number>().as('withBalance'),
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.overdue).as('overdue'),
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.credit).as('credit'),
    ])
    .where('ownershipId', 'not in', closedOwnershipIds)
    .where('ownershipId', 'not in', archivedOwnershipIds)
    .executeTakeFirstOrThrow();
  const activeCount = unitCount - counts.archived;
  return { ...counts, all: activeCount, paid_up: activeCount - withBalance };
}

export function getUnit(database: Database, member: Member, unitId: string): Promise<Unit> {
  return selectAllUnits(database, member)
    .where('units.id', '=', unitId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}
