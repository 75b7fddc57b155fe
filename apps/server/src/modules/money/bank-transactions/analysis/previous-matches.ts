import type { BankLine, BankResolution, CalendarDate, JournalRecordType } from '@hoa/contract';
import { maxBy, takeWhile } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { isCurrentOwnership } from '../../../people/communities';
import { listDistinctiveWords } from './descriptions';
import type { Payer } from './owner-names';

/** Several payees can share a key, as "City of Dublin water" and "City of Dublin trash" do. */
const MATCH_COUNT_PER_KEY = 12;

/** The record, as it is now, that an earlier line with a similar description was matched to. */
export interface PreviousMatch {
  descriptionKey: string;
  description: string;
  postedOn: CalendarDate;
  amountCents: number;
  recordType: JournalRecordType;
  expense: Pick<Extract<BankResolution, { kind: 'expense' }>, 'payeeName' | 'lines' | 'purpose'> | null;
  income: { glAccountId: string; payerName: string } | null;
  otherBankAccountId: string | null;
  /** Set for a deposit of one payment from a current owner. */
  payer: Payer | null;
}

/** Returns the latest matched lines of each of `descriptionKeys`, newest first. */
export async function listPreviousMatches(
  database: Database,
  communityId: string,
  descriptionKeys: string[],
): Promise<(PreviousMatch & { words: string[] })[]> {
  const { rows } = await sql<PreviousMatch>`
    select matched.description_key, matched.description, matched.posted_on, matched.amount_cents, record_type,
      (
        select json_build_object('payeeName', vendors.name, 'lines', lines, 'purpose', purpose)
        from expenses join vendors on vendors.id = vendor_id where expenses.id = record_id
      ) as expense,
      (
        select json_build_object('glAccountId', gl_account_id, 'payerName', payer_name)
        from other_income where id = record_id
      ) as income,
      (
        select case when matched.amount_cents > 0 then from_bank_account_id else to_bank_account_id end
        from bank_transfers where id = record_id
      ) as other_bank_account_id,
      (
        select json_build_object(
          'ownershipId', ownerships.id, 'unitId', units.id, 'unitLabel', units.label, 'duesCents', units.dues_cents
        )
        from deposits
        join ledger_entries on ledger_entries.id = payment_ids[1]
        join ownerships on ownerships.id = ledger_entries.ownership_id
        join units on units.id = ownerships.unit_id
        where deposits.id = record_id and cardinality(payment_ids) = 1 and ${isCurrentOwnership}
      ) as payer
    from unnest(${descriptionKeys}::text[]) as keys (description_key)
    cross join lateral (
      select * from bank_transactions
      where community_id = ${communityId} and description_key = keys.description_key and status = 'matched'
      order by posted_on desc, sequence_number desc limit ${sql.lit(MATCH_COUNT_PER_KEY)}
    ) as matched
    cross join lateral (
      select record_type, record_id from cleared_lines
      join journal_lines on journal_lines.id = journal_line_id
      join journal_entries on journal_entries.id = journal_entry_id
      where cleared_lines.bank_match_id = matched.bank_match_id
      order by abs(journal_lines.amount_cents) desc, journal_lines.sequence_number limit 1
    ) as records
    order by matched.posted_on desc, matched.sequence_number desc
  `.execute(database);
  return rows.map((row) => ({ ...row, words: listDistinctiveWords(row.description) }));
}

/** Returns the newest of those `previousMatches`, in the direction of `line`, that share the most leading words with it. */
export function selectPreviousMatch(
  line: BankLine & { words: string[] },
  previousMatches: (PreviousMatch & { words: string[] })[],
): PreviousMatch | undefined {
  return maxBy(
    previousMatches.filter(({ amountCents }) => Math.sign(amountCents) === Math.sign(line.amountCents)),
    ({ words }) => takeWhile(line.words, (word, index) => word === words[index]).length,
  );
}
