import { getPaymentOrder, planAllocations, type CalendarDate } from '@hoa/contract';
import { groupBy, uniq } from 'es-toolkit';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { DB } from '../../../db/schema';
import { getCommunity } from '../../people/communities';
import { hasOutstandingAmount, listOpenCharges } from './entries';
import { bankruptcyOfPayment, getBankruptcyDateOn, type Bankruptcy } from './plans-and-holds';

export interface Allocation {
  sourceEntryId: string;
  chargeId: string;
  amountCents: number;
}

/** A payment or credit with an unallocated amount. */
interface AllocationSource {
  id: string;
  ownershipId: string;
  outstandingCents: number;
  postedOn: CalendarDate;
  selectedChargeIds: string[];
  bankruptcy: Bankruptcy | null;
}

/** Adds `sign` times the amount of each allocation to the outstanding amount of both of its entries. */
async function adjustOutstandingAmounts(
  transaction: Transaction,
  allocations: Allocation[],
  sign: 1 | -1,
): Promise<void> {
  const entryIds = allocations.flatMap(({ sourceEntryId, chargeId }) => [sourceEntryId, chargeId]);
  const changesCents = allocations.flatMap(({ amountCents }) => [sign * amountCents, sign * amountCents]);
  await sql`
    update ledger_entries set outstanding_cents = outstanding_cents + totals.change_cents
    from (
      select entry_id, sum(change_cents) as change_cents
      from unnest(${entryIds}::uuid[], ${changesCents}::integer[]) as changes (entry_id, change_cents)
      group by entry_id
    ) as totals
    where ledger_entries.id = totals.entry_id
  `.execute(transaction);
}

export async function insertAllocations(
  transaction: Transaction,
  { communityId }: Actor,
  allocations: Allocation[],
): Promise<void> {
  if (allocations.length > 0) {
    const rows = allocations.map((allocation) => ({ ...allocation, communityId }));
    await insertRows(transaction, 'allocations', rows);
    await adjustOutstandingAmounts(transaction, allocations, -1);
  }
}

/** Gives the amount of each of the deleted `allocations` back to both of its entries. */
export async function reopenEntries(
  transaction: Transaction,
  { today }: Actor,
  allocations: Allocation[],
): Promise<void> {
  const chargeIds = allocations.map((allocation) => allocation.chargeId);
  await adjustOutstandingAmounts(transaction, allocations, 1);
  await transaction
    .updateTable('ledgerEntries')
    .set({ reopenedOn: today })
    .where(isAnyOf('id', chargeIds))
    .execute();
}

/** Allocates each of `sources`, in order, to the open charges of its ownership. */
async function allocateSources(
  transaction: Transaction,
  actor: Actor,
  sources: AllocationSource[],
): Promise<void> {
  const ownershipIds = sources.map((source) => source.ownershipId);
  const openCharges = await listOpenCharges(transaction, ownershipIds);
  const chargesByOwnership = groupBy(openCharges, (charge) => charge.ownershipId);
  const paymentOrder = getPaymentOrder(await getCommunity(transaction, actor.communityId));

  const allocations: Allocation[] = [];
  for (const source of sources) {
    const plan = planAllocations({
      amountCents: source.outstandingCents,
      charges: chargesByOwnership[source.ownershipId] ?? [],
      selectedChargeIds: source.selectedChargeIds,
      receivedOn: source.postedOn,
      today: actor.today,
      paymentOrder,
      bankruptcyDate: getBankruptcyDateOn(source.bankruptcy, actor.today),
    });
    for (const { charge, amountCents } of plan) {
      charge.outstandingCents -= amountCents;
      allocations.push({ sourceEntryId: source.id, chargeId: charge.id, amountCents });
    }
  }
  await insertAllocations(transaction, actor, allocations);
}

/** Restores the invariant that unallocated money is left only beside charges that it must be told to pay. */
export async function allocateOpenCredits(
  transaction: Transaction,
  actor: Actor,
  ownershipIds: string[],
): Promise<void> {
  const sources = await transaction
    .selectFrom('ledgerEntries')
    .select(['id', 'ownershipId', 'outstandingCents', 'postedOn', 'selectedChargeIds'])
    .select(bankruptcyOfPayment.as('bankruptcy'))
    .where(isAnyOf('ownershipId', ownershipIds))
    .where(hasOutstandingAmount)
    .where('kind', '!=', 'charge')
    // Money that was meant for a charge reaches it before older credit does.
    .orderBy(sql`selected_charge_ids = '{}'`)
    .orderBy('sequenceNumber')
    .execute();
  if (sources.length > 0) {
    await allocateSources(transaction, actor, sources);
  }
}

/** The unallocated money, in every community, that waited for a charge that is due by `today`. */
export function selectCreditForDueCharges(
  database: Database,
  today: CalendarDate | Expression<CalendarDate>,
): SelectQueryBuilder<DB, 'ledgerEntries', object> {
  const hasDueCharge = sql<SqlBool>`exists (
    select from ledger_entries as charges
    where charges.ownership_id = ledger_entries.ownership_id
      and charges.outstanding_cents > 0 and charges.due_date <= ${today}
  )`;
  return database
    .selectFrom('ledgerEntries')
    .where(hasOutstandingAmount)
    .where('ledgerEntries.kind', '!=', 'charge')
    .where(hasDueCharge);
}

/** Undoes every allocation from or to any of `entryIds`. */
export async function releaseAllAllocations(
  transaction: Transaction,
  actor: Actor,
  entryIds: string[],
): Promise<void> {
  const allocations = await transaction
    .deleteFrom('allocations')
    .where(({ or }) => or([isAnyOf('sourceEntryId', entryIds), isAnyOf('chargeId', entryIds)]))
    .returning(['sourceEntryId', 'chargeId', 'amountCents'])
    .execute();
  await reopenEntries(transaction, actor, allocations);
}

/** Undoes `amountCents` of the allocations from or to `entryId`, newest first. Returns the ids of their charges. */
export async function releaseAllocations(
  transaction: Transaction,
  actor: Actor,
  entryId: string,
  amountCents: number,
): Promise<string[]> {
  const allocations = await transaction
    .selectFrom('allocations')
    .selectAll()
    .where((builder) => builder.or({ sourceEntryId: entryId, chargeId: entryId }))
    .orderBy('id', 'desc')
    .execute();

  const releases: Allocation[] = [];
  let remainingCents = amountCents;
  for (const allocation of allocations) {
    const releasedCents = Math.min(remainingCents, allocation.amountCents);
    if (releasedCents === allocation.amountCents) {
      await transaction.deleteFrom('allocations').where('id', '=', allocation.id).execute();
    } else if (releasedCents > 0) {
      await transaction
        .updateTable('allocations')
        .set({ amountCents: allocation.amountCents - releasedCents })
        .where('id', '=', allocation.id)
        .execute();
    }
    releases.push({ ...allocation, amountCents: releasedCents });
    remainingCents -= releasedCents;
  }
  const nonZeroReleases = releases.filter((release) => release.amountCents > 0);
  await reopenEntries(transaction, actor, nonZeroReleases);
  return uniq(nonZeroReleases.map((release) => release.chargeId));
}
