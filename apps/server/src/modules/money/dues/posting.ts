import { randomUUID } from 'node:crypto';
import {
  formatBillingPeriod,
  getBillingPeriod,
  getFollowingDueDate,
  getGracePeriodDays,
  getLateFeeDate,
  getLatestDate,
  getScheduledDueDate,
  listUnpostedDues,
  type BillingPeriod,
  type CalendarDate,
  type Community,
  type RegularBill,
} from '@hoa/contract';
import { groupBy, keyBy, sumBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { LedgerEntryStatus } from '../../../db/schema';
import { getCommunity, type Ownership } from '../../people/communities';
import { findUnpostedBill, listEarlyPostedDues, listPendingBills, type PendingBill } from '../billed-dues';
import { postCharges, type NewCharge } from '../ledger';
import { listUnitDuesAmounts, listHistoricalDues } from '../scheduled-dues';
import { listDuesRunsSince, postBulkCharge } from './bulk-charge-records';

export type DuesCharge = NewCharge & Required<Pick<NewCharge, 'id' | 'period' | 'lateFee'>>;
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
    date: getLateFeeDate(graceStartDate, getGracePeriodDays(community)),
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

/** Dues keep the id of their bill, and the last day without a fee that it promised. */
function applyBill(charge: DuesCharge, bill: PendingBill): DuesCharge {
  const lateFee = { ...charge.lateFee, date: getLatestDate(charge.lateFee.date, bill.lateFeeDate) };
  return { ...charge, id: bill.chargeId ?? charge.id, lateFee };
}

function getRunPeriod({ community, dueDate, period }: DuesRun): BillingPeriod {
  return period ?? getBillingPeriod(community, dueDate);
}

/** Returns each unit's charges for the months of the period that are neither billed nor forgiven. */
async function planDues(transaction: Transaction, actor: Actor, run: DuesRun): Promise<DuesCharge[]> {
  const period = getRunPeriod(run);
  const unitIds = run.ownerships.map((ownership) => ownership.unitId);
  const duesByUnit = groupBy(await listDuesInPeriod(transaction, unitIds, period), (dues) => dues.unitId);
  const bills = await listPendingBills(
    transaction,
    run.ownerships.map((ownership) => ownership.ownershipId),
  );
  const units = keyBy(
    await listUnitDuesAmounts(transaction, actor.communityId, unitIds),
    (unit) => unit.unitId,
  );
  const ownerships = await listHistoricalDues(
    transaction,
    actor.communityId,
    run.ownerships,
    period.periodStart,
  );
  return ownerships
    .flatMap(({ unitId, ownershipId, duesCents }) => {
      const pendingBill = bills.get(ownershipId) ?? null;
      const scheduledChanges = units[unitId]?.scheduledChanges ?? [];
      const billedPeriods = duesByUnit[unitId] ?? [];
      const schedule = { ...run.community, duesCents, scheduledChanges, billedPeriods, pendingBill };
      return listUnpostedDues(schedule, run.dueDate, period).map((dues) => {
        const { amountCents, dueDate, periodStart, periodEnd } = dues;
        const fields = { unitId, ownershipId, amountCents, dueDate, period: { periodStart, periodEnd } };
        const charge = buildDuesCharge(run.community, fields, actor.today);
        return pendingBill !== null && dues === pendingBill ? applyBill(charge, pendingBill) : charge;
      });
    })
    .filter((charge) => charge.amountCents > 0);
}

/** Returns the dues that the job has yet to post to `ownership` and that fall due by `endDate`. It writes nothing. */
export async function forecastDues(
  transaction: Transaction,
  actor: Actor,
  ownership: Ownership,
  endDate: CalendarDate,
): Promise<DuesCharge[]> {
  const community = await getCommunity(transaction, actor.communityId);
  const charges: DuesCharge[] = [];
  for (
    let dueDate = community.nextDueDate;
    dueDate <= endDate;
    dueDate = getFollowingDueDate(community, dueDate)
  ) {
    if (ownership.unitAddedOn < dueDate) {
      charges.push(...(await planDues(transaction, actor, { community, ownerships: [ownership], dueDate })));
    }
  }
  return charges.filter((charge) => charge.dueDate <= endDate);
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
    postedCharges: await listEarlyPostedDues(transaction, actor.communityId, period.periodStart),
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
  const { unitAddedOn, closedOn } = ownership;
  const dueDates: CalendarDate[] = [];
  let dueDate = getScheduledDueDate(community, period.periodStart);
  while (dueDate < period.periodEnd) {
    dueDates.push(dueDate);
    dueDate = getFollowingDueDate(community, dueDate);
  }
  return dueDates.filter((date) => unitAddedOn < date && (closedOn === null || date <= closedOn));
}

/** Returns what the schedule bills `ownership` for `period`, or null if it bills nothing. */
export async function getRegularBill(
  database: Database,
  community: Community,
  ownership: Ownership,
  period: BillingPeriod,
): Promise<RegularBill | null> {
  const units = await listUnitDuesAmounts(database, community.id, [ownership.unitId]);
  const [unit] = await listHistoricalDues(database, community.id, units, period.periodStart);
  const [dueDate] = listRegularDueDates(community, ownership, period);
  if (unit === undefined || dueDate === undefined) {
    return null;
  }
  const pendingBill = await findUnpostedBill(database, ownership.unitId);
  const schedule = { ...community, ...unit, billedPeriods: [], pendingBill };
  const amountCents = sumBy(listUnpostedDues(schedule, dueDate, period), (dues) => dues.amountCents);
  return amountCents === 0 ? null : { periodName: formatBillingPeriod(period), dueDate, amountCents };
}
