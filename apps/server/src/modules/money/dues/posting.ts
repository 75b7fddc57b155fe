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
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { LedgerEntryStatus } from '../../../db/schema';
import { getCommunity, type Ownership } from '../../people/communities';
import { postCharges, type NewCharge } from '../ledger';
import { listDuesRunsSince, postBulkCharge } from './bulk-charge-records';

export type DuesCharge = NewCharge & { id: string; period: BillingPeriod };
type BillableOwnership = Pick<Ownership, 'ownershipId' | 'unitId' | 'duesCents'>;

interface DuesRun {
  community: Community;
  /** The caller must hold the lock of each. */
  ownerships: BillableOwnership[];
  dueDate: CalendarDate;
  /** Defaults to the billing period of `dueDate`. */
  period?: BillingPeriod;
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

function getRunPeriod({ community, dueDate, period }: DuesRun): BillingPeriod {
  return period ?? getBillingPeriod(community, dueDate);
}

/** Returns each unit's charges for the months of the period that are neither billed nor forgiven. */
async function planDues(transaction: Transaction, actor: Actor, run: DuesRun): Promise<DuesCharge[]> {
  const period = getRunPeriod(run);
  const unitIds = run.ownerships.map((ownership) => ownership.unitId);
  const duesByUnit = groupBy(await listDuesInPeriod(transaction, unitIds, period), (dues) => dues.unitId);
  return run.ownerships
    .flatMap((ownership) =>
      listUnbilledPeriods(period, duesByUnit[ownership.unitId] ?? []).map((unbilledPeriod) =>
        buildScheduledCharge(run, ownership, unbilledPeriod, actor.today),
      ),
    )
    .filter((charge) => charge.amountCents > 0);
}

/** Posts the unbilled dues of `run`, as part of the earlier run `bulkChargeId` if there is one. Returns them. */
export async function postDuesForPeriod(
  transaction: Transaction,
  actor: Actor,
  { bulkChargeId, ...run }: DuesRun & Pick<NewCharge, 'bulkChargeId'>,
): Promise<DuesCharge[]> {
  const charges = await planDues(transaction, actor, run);
  await postCharges(
    transaction,
    actor,
    charges.map((charge) => ({ ...charge, bulkChargeId })),
  );
  return charges;
}

/** Posts the unbilled dues of `run` as a new bulk charge, and returns them. The caller sends any notifications. */
export async function postDuesRun(
  transaction: Transaction,
  actor: Actor,
  { notifiesOwners, ...run }: DuesRun & { notifiesOwners: boolean },
): Promise<DuesCharge[]> {
  const charges = await planDues(transaction, actor, run);
  const period = getRunPeriod(run);
  await postBulkCharge(transaction, actor, {
    kind: 'dues',
    date: run.dueDate,
    period,
    notifiesOwners,
    charges,
  });
  return charges;
}

/** Adds `ownership`, whose lock the caller holds, to the dues runs that fell due from `startDate` on. */
export async function postMissedDues(
  transaction: Transaction,
  actor: Actor,
  ownership: Ownership,
  startDate: CalendarDate,
): Promise<DuesCharge[]> {
  const community = await getCommunity(transaction, actor.communityId);
  const runs = await listDuesRunsSince(transaction, actor.communityId, startDate);
  const charges: DuesCharge[] = [];
  for (const run of runs.filter(({ dueDate }) => dueDate > ownership.unitAddedOn)) {
    charges.push(
      ...(await postDuesForPeriod(transaction, actor, { ...run, community, ownerships: [ownership] })),
    );
  }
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
