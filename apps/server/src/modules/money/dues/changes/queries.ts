import {
  calendarDateField,
  formatBillingPeriod,
  getBillingPeriod,
  getFirstDueDateFrom,
  getPeriodDuesCents,
  getScheduledDueDate,
  listUnpostedDues,
  setDayOfMonth,
  type BillingPeriod,
  type CalendarDate,
  type ChangedUnit,
  type Community,
  type DuesChangeDetail,
  type DuesChangeRecord,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../../db/connection';
import { listPage, sequenceNumberKey, textKey } from '../../../../db/pagination';
import type { DB, DuesChanges } from '../../../../db/schema';
import { NotFoundError } from '../../../../errors';
import { getCommunity, selectOwnerNames } from '../../../people/communities';
import { findBilledPeriod, selectPendingBill } from '../../billed-dues';
import { selectBilledPeriods } from '../../ledger';
import { isScheduledChange, selectPeriodDuesCents, selectScheduledChanges } from '../../scheduled-dues';

type DuesChangeRow = Selectable<DuesChanges> & { unitCount: number };

interface FutureDues extends BillingPeriod {
  dueDate: CalendarDate;
  /** The unit's regular dues for the period, after every scheduled change. */
  duesCents: number;
  /** What the job will still post for the period: a bill fixes it, and dues that are posted or forgiven reduce it. */
  unpostedCents: number;
}

/** Whether the joined `dues_change_units` row's unit has a newer, or an older, scheduled change for the same month. */
function hasChangeForSameMonth(age: 'newer' | 'older'): RawBuilder<boolean> {
  return sql`exists (
    select from dues_change_units as other_units join dues_changes as others on others.id = other_units.dues_change_id
    where other_units.unit_id = dues_change_units.unit_id and others.status = 'scheduled'
      and others.first_month = dues_changes.first_month
      and others.sequence_number ${age === 'newer' ? sql`>` : sql`<`} dues_changes.sequence_number
  )`;
}

function countUnits(condition: RawBuilder<SqlBool>): RawBuilder<number> {
  return sql`(select count(*) from dues_change_units where dues_change_id = dues_changes.id and ${condition})`;
}

const isEffective = sql<SqlBool>`not ${hasChangeForSameMonth('newer')}`;

function selectDuesChanges(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'duesChanges', DuesChangeRow> {
  return database
    .selectFrom('duesChanges')
    .selectAll()
    .select(countUnits(isEffective).as('unitCount'))
    .where('communityId', '=', communityId);
}

function toDuesChangeRecord(community: Community, row: DuesChangeRow): DuesChangeRow & DuesChangeRecord {
  const effectiveDate =
    row.status === 'scheduled'
      ? getFirstDueDateFrom(community, row.firstMonth)
      : setDayOfMonth(row.firstMonth, community.dueDay);
  return { ...row, effectiveDate };
}

/** Leaves out a change while newer ones replace it for all of its units. */
export async function listDuesChanges(
  database: Database,
  communityId: string,
  pageRequest: PageRequest,
): Promise<Page<DuesChangeRecord>> {
  const query = selectDuesChanges(database, communityId)
    .where(isScheduledChange)
    .where(countUnits(isEffective), '>', 0);
  const [community, page] = await Promise.all([
    getCommunity(database, communityId),
    listPage(database, query, pageRequest, {
      direction: 'asc',
      columns: { firstMonth: calendarDateField, sequenceNumber: sequenceNumberKey },
    }),
  ]);
  return { ...page, items: page.items.map((row) => toDuesChangeRecord(community, row)) };
}

export async function getDuesChangeRecord(
  database: Database,
  community: Community,
  id: string,
): Promise<Omit<DuesChangeDetail, keyof Page<ChangedUnit>>> {
  const row = await selectDuesChanges(database, community.id)
    .select(countUnits(sql`${isEffective} and ${hasChangeForSameMonth('older')}`).as('overriddenUnitCount'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const billedPeriod = await findBilledPeriod(database, community.id);
  const isBilled = billedPeriod !== undefined && billedPeriod.periodStart >= row.firstMonth;
  return {
    ...row,
    ...toDuesChangeRecord(community, row),
    billingPeriodMonths: community.billingPeriodMonths,
    billedPeriodName: isBilled ? formatBillingPeriod(billedPeriod) : null,
  };
}

export async function getDuesChange(
  database: Database,
  communityId: string,
  id: string,
  pageRequest: PageRequest,
): Promise<DuesChangeDetail> {
  const record = await getDuesChangeRecord(database, await getCommunity(database, communityId), id);
  const precedingDuesCents = selectPeriodDuesCents(sql`dues_changes.first_month - 1`);
  const query = database
    .selectFrom('duesChanges')
    .innerJoin('duesChangeUnits', 'duesChangeId', 'duesChanges.id')
    .innerJoin('units', 'units.id', 'duesChangeUnits.unitId')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select([
      'units.id',
      'label',
      'newDuesCents as duesCents',
      selectOwnerNames('ownerships.id').as('ownerNames'),
    ])
    .select(sql<number>`coalesce(previous_dues_cents, ${precedingDuesCents})`.as('previousDuesCents'))
    .select(hasChangeForSameMonth('newer').as('isReplaced'))
    .where('duesChanges.id', '=', id)
    .where('closedOn', 'is', null);
  const page = await listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { label: textKey },
  });
  return { ...record, ...page };
}

/** Returns the units of every scheduled change, or only those of the change `id`. */
export async function listScheduledUnitIds(
  database: Database,
  communityId: string,
  id?: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('duesChanges')
    .innerJoin('duesChangeUnits', 'duesChangeId', 'duesChanges.id')
    .select('unitId')
    .distinct()
    .where((builder) => builder.and({ 'duesChanges.communityId': communityId, id }))
    .where(isScheduledChange)
    .execute();
  return rows.map((row) => row.unitId);
}

/** Returns the dues of `unitId` for the billing period that contains `date`, which is the current period or a later one. */
export async function getFutureDues(
  database: Database,
  communityId: string,
  unitId: string,
  date: CalendarDate,
): Promise<FutureDues> {
  const schedule = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'units.communityId')
    .select(['duesCents', 'nextDueDate', 'dueDay', 'billingPeriodMonths'])
    .select([selectBilledPeriods().as('billedPeriods'), selectPendingBill().as('pendingBill')])
    .select(selectScheduledChanges().as('scheduledChanges'))
    .where('communities.id', '=', communityId)
    .where('unitId', '=', unitId)
    .where('closedOn', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const period = getBillingPeriod(schedule, date);
  const dueDate = getScheduledDueDate(schedule, date);
  const unpostedDues = dueDate < schedule.nextDueDate ? [] : listUnpostedDues(schedule, dueDate);
  return {
    ...period,
    dueDate,
    duesCents: getPeriodDuesCents(schedule, period.periodStart),
    unpostedCents: sumBy(unpostedDues, (dues) => dues.amountCents),
  };
}
