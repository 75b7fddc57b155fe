import { randomUUID } from 'node:crypto';
import {
  countMonthsBetween,
  formatBillingPeriod,
  getBillingPeriod,
  getFollowingDueDate,
  getLateFeeDate,
  getScheduledDueDate,
  isDateInPeriod,
  listUnbilledPeriods,
  prorateDuesCents,
  setDayOfMonth,
  type BillingPeriod,
  type CalendarDate,
  type Community,
  type RegularBill,
} from '@hoa/contract';
import { groupBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import type { LedgerEntryStatus } from '../../db/schema';
import type { Ownership } from '../communities';
import { postCharges, type NewCharge } from '../ledger';

type DuesCharge = NewCharge & { id: string };
type BillableOwnership = Pick<Ownership, 'ownershipId' | 'unitId' | 'duesCents'>;

interface DuesRun {
  community: Community;
  /** The caller must hold the lock of each. */
  ownerships: BillableOwnership[];
  dueDate: CalendarDate;
}

/**
 * Adds the community's current late-fee terms to `charge`. The grace period starts on the due date, or on
 * `billedOn` if that is later.
 */
export function buildDuesCharge(
  community: Community,
  charge: Omit<NewCharge, 'type'> & { period: BillingPeriod },
  billedOn: CalendarDate = charge.dueDate,
): DuesCharge {
  const graceStartDate = billedOn > charge.dueDate ? billedOn : charge.dueDate;
  const lateFee = {
    amountCents: community.lateFeeCents,
    date: getLateFeeDate(graceStartDate, community.gracePeriodDays),
  };
  return { ...charge, id: charge.id ?? randomUUID(), type: 'dues', lateFee };
}

/** Returns the dues charges of `unitIds`, forgiven ones included, whose period overlaps `period`. */
export function listDuesInPeriod(
  database: Database,
  unitIds: string[],
  period: BillingPeriod,
): Promise<(BillingPeriod & { unitId: string; status: LedgerEntryStatus })[]> {
  return database
    .selectFrom('ledgerEntries')
    .select(['unitId', 'status', 'periodStart', 'periodEnd'])
    .where(isAnyOf('unitId', unitIds))
    .where('periodEnd', '>', period.periodStart)
    .where('periodStart', '<', period.periodEnd)
    .where('isPeriodBillable', '=', false)
    .$narrowType<{ periodStart: NotNull; periodEnd: NotNull }>()
    .execute();
}

/** `period` is shorter than the community's when some months were billed by hand before the period was lengthened. */
function buildScheduledCharge(
  { community, dueDate }: DuesRun,
  { unitId, ownershipId, duesCents }: BillableOwnership,
  period: BillingPeriod,
  today: CalendarDate,
): DuesCharge {
  const monthCount = countMonthsBetween(period.periodStart, period.periodEnd);
  const charge = {
    unitId,
    ownershipId,
    period,
    amountCents: prorateDuesCents(duesCents, community.billingPeriodMonths, monthCount),
    dueDate: isDateInPeriod(dueDate, period) ? dueDate : setDayOfMonth(period.periodStart, community.dueDay),
  };
  return buildDuesCharge(community, charge, today);
}

/** Charges each unit for the months of the period that are neither billed nor forgiven. Returns the new charges. */
export async function postDuesForPeriod(
  transaction: Transaction,
  actor: Actor,
  run: DuesRun,
): Promise<DuesCharge[]> {
  const period = getBillingPeriod(run.community, run.dueDate);
  const unitIds = run.ownerships.map((ownership) => ownership.unitId);
  const duesByUnit = groupBy(await listDuesInPeriod(transaction, unitIds, period), (dues) => dues.unitId);
  const charges = run.ownerships
    .flatMap((ownership) =>
      listUnbilledPeriods(period, duesByUnit[ownership.unitId] ?? []).map((unbilledPeriod) =>
        buildScheduledCharge(run, ownership, unbilledPeriod, actor.today),
      ),
    )
    .filter((charge) => charge.amountCents > 0);
  await postCharges(transaction, actor, charges);
  return charges;
}

/** Returns the due dates on which the schedule bills `ownership` for the months of `period`. */
export function listRegularDueDates(
  community: Community,
  ownership: Ownership,
  period: BillingPeriod,
): CalendarDate[] {
  const { unitAddedOn, closedOn, duesCents } = ownership;
  const dueDates: CalendarDate[] = [];
  let dueDate = getScheduledDueDate(community, period.periodStart);
  while (dueDate < period.periodEnd) {
    dueDates.push(dueDate);
    dueDate = getFollowingDueDate(community, dueDate);
  }
  return dueDates.filter(
    (date) => duesCents > 0 && unitAddedOn < date && (closedOn === null || date <= closedOn),
  );
}

/** Returns what the schedule bills `ownership` for `period`, or null if it bills nothing. */
export function getRegularBill(
  community: Community,
  ownership: Ownership,
  period: BillingPeriod,
): RegularBill | null {
  const [dueDate] = listRegularDueDates(community, ownership, period);
  const monthCount = countMonthsBetween(period.periodStart, period.periodEnd);
  const amountCents = prorateDuesCents(ownership.duesCents, community.billingPeriodMonths, monthCount);
  return dueDate === undefined ? null : { periodName: formatBillingPeriod(period), dueDate, amountCents };
}
