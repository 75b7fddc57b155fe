import {
  getLedgerEntryTitle,
  type BillingPeriod,
  type CalendarDate,
  type LedgerEntry,
  type OpenCharge,
} from '@hoa/contract';
import { sql, type NotNull, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { mapInSlices } from '../../../concurrency/slices';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { LedgerEntries } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import { lockOwnership, type Ownership } from '../../people/communities';

export const LEDGER_ENTRY_COLUMNS = [
  'id',
  'unitId',
  'ownershipId',
  'kind',
  'type',
  'status',
  'memo',
  'amountCents',
  'outstandingCents',
  'reversedCents',
  'reversalType',
  'reinstatedType',
  'postedOn',
  'isOpeningBalance',
  'dueDate',
  'overdueOn',
  'periodStart',
  'periodEnd',
  'violationId',
  'bulkChargeId',
  'glAccountId',
  'paymentRef',
  'paymentMethod',
  'paymentDetail',
  'receiptNumber',
] as const;

type LedgerEntryRow = Pick<Selectable<LedgerEntries>, (typeof LEDGER_ENTRY_COLUMNS)[number]>;

/** A `LedgerEntry` with the columns that only the server uses. */
export type StoredLedgerEntry = LedgerEntryRow & { title: string };

/** A literal, not a parameter, so that a prepared statement can use the partial indexes on open entries. */
export const hasOutstandingAmount = sql<SqlBool>`ledger_entries.outstanding_cents > 0`;

/** A condition on a `ledger_entries` row. Autopay never debits the wrong owner, and a reversal pins its payment. */
export const isMovablePayment = sql<boolean>`(
  kind = 'payment' and voided_at is null and reversed_cents = 0 and reinstated_type is null
  and not exists (
    select from payment_attempts
    where payment_attempts.payment_ref = ledger_entries.payment_ref and autopay_period_start is not null
  )
  and not exists (
    select from refund_requests where refund_requests.payment_ref = ledger_entries.payment_ref and recorded_at is null
  )
)`;

export function toLedgerEntry<Row extends LedgerEntryRow>(row: Row): Row & { title: string } {
  return { ...row, title: getLedgerEntryTitle(row) };
}

export async function getLedgerEntry(
  database: Database,
  communityId: string,
  entryId: string,
): Promise<StoredLedgerEntry> {
  const row = await database
    .selectFrom('ledgerEntries')
    .select(LEDGER_ENTRY_COLUMNS)
    .where('communityId', '=', communityId)
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return toLedgerEntry(row);
}

/** Takes the lock of the ownership that `entry` was read with. Throws if the entry has left that ledger since. */
export async function lockOwnershipOfEntry(
  transaction: Transaction,
  member: Member,
  entry: LedgerEntry,
): Promise<Ownership> {
  const ownership = await lockOwnership(transaction, member, entry);
  const { ownershipId } = await getLedgerEntry(transaction, member.communityId, entry.id);
  if (ownershipId !== entry.ownershipId) {
    throw new ConflictError(
      'payment_moved',
      'This payment was just moved to another ledger, so nothing was done.',
    );
  }
  return ownership;
}

/** Returns the late fee of dues and the reversals of a payment, or for those the dues or the payment. */
export async function listRelatedEntries(database: Database, entryId: string): Promise<LedgerEntry[]> {
  const parentId = sql<string>`(
    select coalesce(dues_charge_id, reversed_payment_id) from ledger_entries where id = ${entryId}
  )`;
  const rows = await database
    .selectFrom('ledgerEntries')
    .select(LEDGER_ENTRY_COLUMNS)
    .where((builder) => builder.or({ duesChargeId: entryId, reversedPaymentId: entryId, id: parentId }))
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(toLedgerEntry);
}

/** Returns the open charges of `ownershipIds`, earliest due date first. */
export async function listOpenCharges(database: Database, ownershipIds: string[]): Promise<OpenCharge[]> {
  const rows = await database
    .selectFrom('ledgerEntries')
    .select(LEDGER_ENTRY_COLUMNS)
    .where(isAnyOf('ownershipId', ownershipIds))
    .where(hasOutstandingAmount)
    .where('kind', '=', 'charge')
    .$narrowType<{ dueDate: NotNull }>()
    .orderBy('dueDate')
    .orderBy('sequenceNumber')
    .execute();
  return mapInSlices(rows, toLedgerEntry);
}

export type OpenChargeRow = LedgerEntryRow & { dueDate: CalendarDate };

/** Like `listOpenCharges`, for the joined `ownerships` row. Pass each row to `toLedgerEntry`. */
export function selectOpenCharges(): RawBuilder<OpenChargeRow[]> {
  return sql`(
    select coalesce(json_agg(charges), '[]') from (
      select ${sql.join(LEDGER_ENTRY_COLUMNS.map((column) => sql.ref(column)))} from ledger_entries
      where ownership_id = ownerships.id and ${hasOutstandingAmount} and kind = 'charge'
      order by due_date, sequence_number
    ) as charges
  )`;
}

/** The periods of the joined unit, from the joined community's next due date on, that have dues or were forgiven. */
export function selectBilledPeriods(): RawBuilder<BillingPeriod[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('periodStart', period_start, 'periodEnd', period_end)), '[]')
    from ledger_entries
    where unit_id = units.id and period_end > communities.next_due_date and not is_period_billable
  )`;
}

export interface LaterCharge extends StoredLedgerEntry {
  dueDate: CalendarDate;
  /** Null unless the charge is dues with a late fee that is not void. */
  lateFee: { id: string; amountCents: number } | null;
}

/** Returns the charges that a sale can move. A late fee follows its dues, and a fine stays with whoever got the notice. */
export async function listChargesDueAfter(
  transaction: Transaction,
  ownershipId: string,
  closingDate: CalendarDate,
): Promise<LaterCharge[]> {
  const lateFee = transaction
    .selectFrom('ledgerEntries as fee')
    .select(['fee.id', 'fee.amountCents'])
    .where('fee.duesChargeId', '=', sql.ref<string>('ledgerEntries.id'))
    .where('fee.voidedAt', 'is', null);
  const rows = await transaction
    .selectFrom('ledgerEntries')
    .select([...LEDGER_ENTRY_COLUMNS, jsonObjectFrom(lateFee).as('lateFee')])
    .where('ownershipId', '=', ownershipId)
    .where('dueDate', '>', closingDate)
    .where('voidedAt', 'is', null)
    .where('duesChargeId', 'is', null)
    .where('violationId', 'is', null)
    .$narrowType<{ dueDate: NotNull }>()
    .orderBy('dueDate')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(toLedgerEntry);
}
