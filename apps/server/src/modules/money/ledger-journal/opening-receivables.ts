import { getOpeningDate, type CalendarDate } from '@hoa/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { buildRoleLine, postRecords, type JournalScope } from '../journal';

// The ledger entries from before accounting started are journaled together, as one record for each ownership.

interface OpeningBalance {
  ownershipId: string;
  balanceCents: number;
  /** Online payments, less their refunds and disputes. */
  onlineCents: number;
}

/** The date on which a `ledger_entries` row counts in accounting. An imported balance counts on its as-of date. */
export const accountingDate = sql<CalendarDate>`coalesce(
  case when is_opening_balance then (select date from bulk_charges where id = bulk_charge_id) end,
  bank_date, due_date, posted_on
)`;

/** Returns one item for each of `ownershipIds`, or without them for each ownership of the community. */
export async function listOpeningBalances(
  database: Database,
  { communityId, startDate }: { communityId: string; startDate: CalendarDate },
  ownershipIds?: string[],
): Promise<OpeningBalance[]> {
  const { rows } = await sql<OpeningBalance>`
    select ownerships.id as ownership_id, totals.*
    from ownerships
    cross join lateral (
      select coalesce(sum(balance_change_cents), 0) as balance_cents,
        coalesce(-sum(balance_change_cents) filter (where payment_ref is not null), 0) as online_cents
      from ledger_entries where ownership_id = ownerships.id and ${accountingDate} < ${startDate}
    ) as totals
    where community_id = ${communityId} and ${ownershipIds ? isAnyOf('id', ownershipIds) : sql`true`}
  `.execute(database);
  return rows;
}

export async function postOpeningReceivables(journal: JournalScope, ownershipIds?: string[]): Promise<void> {
  const { transaction, actor, startDate } = journal;
  const balances = await listOpeningBalances(transaction, { ...actor, startDate }, ownershipIds);
  const postings = balances.map(({ ownershipId, balanceCents, onlineCents }) => ({
    recordId: ownershipId,
    date: getOpeningDate(startDate),
    lines: [
      { ...buildRoleLine(journal, 'receivables', balanceCents), ownershipId },
      buildRoleLine(journal, 'processor_balance', onlineCents),
      buildRoleLine(journal, 'fund_balance', -balanceCents - onlineCents),
    ],
  }));
  await postRecords(journal, 'opening_receivable', postings);
}
