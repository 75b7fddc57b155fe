// After an entry joins or leaves a ledger, the money that came later pays what it would have paid at the time.

import { getPaymentOrder, planAllocations, type CalendarDate, type ChargeType } from '@hoa/contract';
import { sortBy, union } from 'es-toolkit';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { getCommunity } from '../../people/communities';
import { insertAllocations, reopenEntries, type Allocation } from './allocations';
import { hasOutstandingAmount } from './entries';
import { bankruptcyOfPayment, getBankruptcyDateOn, type Bankruptcy } from './plans-and-holds';

interface OpenEntry {
  id: string;
  type: ChargeType;
  outstandingCents: number;
  postedOn: CalendarDate;
  recordedOn: CalendarDate;
  /** Null for a payment or credit. */
  dueDate: CalendarDate | null;
  periodStart: CalendarDate | null;
  periodEnd: CalendarDate | null;
  selectedChargeIds: string[];
  bankruptcy: Bankruptcy | null;
}

function isCharge(entry: OpenEntry): entry is OpenEntry & { dueDate: CalendarDate } {
  return entry.dueDate !== null;
}

/** Stops at the latest reversal, because autopay relies on the charges that it reopened staying open. */
async function releaseLaterAllocations(
  transaction: Transaction,
  member: Member,
  ownershipId: string,
  entryIds: string[],
): Promise<void> {
  const { rows } = await sql<Allocation>`
    with later_entries as (
      select id from ledger_entries
      where ownership_id = ${ownershipId} and sequence_number >= greatest(
        (select min(sequence_number) from ledger_entries where ${isAnyOf('id', entryIds)}),
        (select max(sequence_number) from ledger_entries where ownership_id = ${ownershipId} and kind = 'reversal')
      )
    )
    delete from allocations
    where source_entry_id = any(array(table later_entries)) or charge_id = any(array(table later_entries))
    returning source_entry_id, charge_id, amount_cents
  `.execute(transaction);
  await reopenEntries(transaction, member, rows);
}

/** A late fee counts as recorded, and due, on the first day on which the job could have posted it. */
function listOpenEntries(
  transaction: Transaction,
  { timeZone, today }: Member,
  ownershipId: string,
): Promise<OpenEntry[]> {
  const feeDate = sql`(
    select greatest(ledger_entries.effective_on, (dues.created_at at time zone ${timeZone})::date)
    from ledger_entries as dues
    where dues.id = ledger_entries.dues_charge_id and ledger_entries.effective_on is not null
  )`;
  const creationDate = sql`least((created_at at time zone ${timeZone})::date, ${today}::date)`;
  return transaction
    .selectFrom('ledgerEntries')
    .select(['id', 'type', 'outstandingCents', 'postedOn', 'periodStart', 'periodEnd', 'selectedChargeIds'])
    .select([
      sql<CalendarDate>`coalesce(${feeDate}, ${creationDate})`.as('recordedOn'),
      sql<CalendarDate | null>`coalesce(${feeDate}, due_date)`.as('dueDate'),
      bankruptcyOfPayment.as('bankruptcy'),
    ])
    .where('ownershipId', '=', ownershipId)
    .where(hasOutstandingAmount)
    .orderBy('sequenceNumber')
    .execute();
}

/** Does in memory what `allocateOpenCredits` does on `date`, and lowers the outstanding amounts of `entries`. */
function allocateOnDate(
  entries: OpenEntry[],
  date: CalendarDate,
  paymentOrder: readonly ChargeType[],
): Allocation[] {
  const openEntries = entries.filter((entry) => entry.outstandingCents > 0);
  const sources = openEntries.filter((entry) => !isCharge(entry));
  const allocations: Allocation[] = [];
  for (const source of sortBy(sources, [(entry) => entry.selectedChargeIds.length === 0])) {
    const plan = planAllocations({
      amountCents: source.outstandingCents,
      charges: openEntries.filter(isCharge),
      selectedChargeIds: source.selectedChargeIds,
      receivedOn: source.postedOn,
      today: date,
      bankruptcyDate: getBankruptcyDateOn(source.bankruptcy, date),
      paymentOrder,
    });
    for (const { charge, amountCents } of plan) {
      source.outstandingCents -= amountCents;
      charge.outstandingCents -= amountCents;
      allocations.push({ sourceEntryId: source.id, chargeId: charge.id, amountCents });
    }
  }
  return allocations;
}

/** Allocates as each of `entries` is recorded, as each charge falls due, and as a bankruptcy ends. */
function replayAllocations(
  entries: OpenEntry[],
  today: CalendarDate,
  paymentOrder: readonly ChargeType[],
): Allocation[] {
  // A move can select a charge that is newer than the payment.
  const recordings = entries.map((entry) => ({
    date: entry.recordedOn,
    newEntries: [entry, ...entries.filter(({ id }) => entry.selectedChargeIds.includes(id))],
  }));
  const dueDates = entries
    .filter(isCharge)
    .filter(({ recordedOn, dueDate }) => recordedOn < dueDate && dueDate <= today)
    .map(({ dueDate }) => ({ date: dueDate, newEntries: [] }));
  const liftDates = entries.flatMap(({ bankruptcy }) =>
    bankruptcy?.liftedOn ? { date: bankruptcy.liftedOn, newEntries: [] } : [],
  );
  let recordedEntries: OpenEntry[] = [];
  const allocations: Allocation[] = [];
  for (const { date, newEntries } of sortBy([...recordings, ...dueDates, ...liftDates], ['date'])) {
    recordedEntries = union(recordedEntries, newEntries);
    allocations.push(...allocateOnDate(recordedEntries, date, paymentOrder));
  }
  return allocations;
}

/** Redoes the allocations of `ownershipId`, whose lock the caller holds, from the oldest of `entryIds` on. */
export async function reallocateMoney(
  transaction: Transaction,
  member: Member,
  ownershipId: string,
  entryIds: string[],
): Promise<void> {
  if (entryIds.length === 0) {
    return;
  }
  await releaseLaterAllocations(transaction, member, ownershipId, entryIds);
  const openEntries = await listOpenEntries(transaction, member, ownershipId);
  const paymentOrder = getPaymentOrder(await getCommunity(transaction, member.communityId));
  await insertAllocations(transaction, member, replayAllocations(openEntries, member.today, paymentOrder));
}
