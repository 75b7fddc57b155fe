import type { CalendarDate } from '@hoa/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';
import type { DB } from '../../db/schema';
import { hasOutstandingAmount } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

/** A void fee counts, so a waived fee does not return. */
const hasLateFee = sql<SqlBool>`exists (
  select from ledger_entries as fees where fees.dues_charge_id = ledger_entries.id
)`;

/** Money that went to an earlier fee leaves the next dues short by that fee, which must not cause another. */
const isSmallRemainder = sql<SqlBool>`(
  ledger_entries.outstanding_cents < ledger_entries.amount_cents
  and ledger_entries.outstanding_cents <= ledger_entries.late_fee_cents
)`;

/** The dues, in every community, that get a late fee on or before `byDate` unless they are paid first. */
export function selectDuesIncurringLateFee(
  database: Database,
  byDate: CalendarDate | Expression<CalendarDate>,
): SelectQueryBuilder<DB, 'ledgerEntries' | 'communities', object> {
  return database
    .selectFrom('ledgerEntries')
    .innerJoin('communities', 'communities.id', 'ledgerEntries.communityId')
    .where('communities.archivedAt', 'is', null)
    .where('communities.lateFeeCents', '>', 0)
    .where('ledgerEntries.lateFeeCents', 'is not', null)
    .where(hasOutstandingAmount)
    .where('ledgerEntries.lateFeeDate', '<=', byDate)
    .where(({ not }) => not(hasLateFee))
    .where(({ not }) => not(isSmallRemainder))
    .where(selectProcessingPaymentCents('ledgerEntries.ownershipId'), '=', 0);
}
