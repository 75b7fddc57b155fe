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
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { containsText } from '../../db/expressions';
import { createPage, decodeCursor } from '../../db/pagination';
import type { DB } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { selectIsAutopayEnrolled } from '../autopay';
import { selectResidents } from '../communities';
import { selectAccountBalances } from '../ledger';

type UnitQuery = SelectQueryBuilder<
  DB,
  'units',
  Omit<Unit, 'residents' | 'lastPaidOn' | 'isAutopayEnrolled'>
>;

const balanceCents = sql<number>`coalesce(balances.balance_cents, 0)`;
const daysOverdue = sql<number>`coalesce(balances.days_overdue, 0)`;

const FILTER_CONDITIONS: Record<UnitFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  overdue: sql`balances.days_overdue > 0`,
  paid_up: sql`balances.ownership_id is null`,
  credit: sql`balances.balance_cents < 0`,
};

const sortKeySchema = v.object({ daysOverdue: v.pipe(v.number(), v.safeInteger()), label: unitFields.label });

function selectUnits(database: Database, member: Member): UnitQuery {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .leftJoin(selectAccountBalances(database, member).as('balances'), 'balances.ownershipId', 'ownerships.id')
    .select(['units.id', 'ownerships.id as ownershipId', 'label', 'streetAddress', 'duesCents'])
    .select([balanceCents.as('balanceCents'), daysOverdue.as('daysOverdue')])
    .where('units.communityId', '=', member.communityId)
    .where('ownerships.communityId', '=', member.communityId)
    .where('ownerships.closedOn', 'is', null);
}

function selectUnitsWithResidents(database: Database, member: Member): SelectQueryBuilder<DB, 'units', Unit> {
  const lastPaidOn = sql<string | null>`(
    select max(posted_on) from ledger_entries
    where ownership_id = ownerships.id and kind = 'payment' and voided_at is null and reversed_cents < amount_cents
  )`;
  return selectUnits(database, member).select([
    selectResidents('ownerships.id').as('residents'),
    lastPaidOn.as('lastPaidOn'),
    selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'),
  ]);
}

function matchesSearch(search: string): RawBuilder<SqlBool> {
  return sql`(
    ${containsText('units.label', search.replace(/^(unit\s+|#)/i, ''))}
    or ${containsText('units.streetAddress', search)}
    or exists (select from residents where ownership_id = ownerships.id and ${containsText('residents.name', search)})
  )`;
}

export async function listUnits(
  database: Database,
  member: Member,
  { cursor, limit, search, filter, sort }: EndpointRequest<typeof endpoints.listUnits>,
): Promise<Page<Unit>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  let query = selectUnitsWithResidents(database, member).where(FILTER_CONDITIONS[filter]);
  if (search !== '') {
    query = query.where(matchesSearch(search));
  }
  if (sort === 'overdue') {
    query = query.orderBy(daysOverdue, 'desc');
  }
  if (sortKey !== undefined) {
    query = query.where(
      sort === 'overdue'
        ? sql<SqlBool>`(-${daysOverdue}, label) > (${-sortKey.daysOverdue}::bigint, ${sortKey.label})`
        : sql<SqlBool>`label > ${sortKey.label}`,
    );
  }
  const rows = await query
    .orderBy('label')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (unit) => ({ daysOverdue: unit.daysOverdue, label: unit.label }));
}

export async function countUnitsByFilter(database: Database, member: Member): Promise<UnitSummary['counts']> {
  const countMatches = (filter: UnitFilter): RawBuilder<number> =>
    sql`count(*) filter (where ${FILTER_CONDITIONS[filter]})`;
  const { paidUp, ...counts } = await selectUnits(database, member)
    .clearSelect()
    .select([
      countMatches('all').as('all'),
      countMatches('overdue').as('overdue'),
      countMatches('paid_up').as('paidUp'),
      countMatches('credit').as('credit'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, paid_up: paidUp };
}

export function getUnit(database: Database, member: Member, unitId: string): Promise<Unit> {
  return selectUnitsWithResidents(database, member)
    .where('units.id', '=', unitId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}
