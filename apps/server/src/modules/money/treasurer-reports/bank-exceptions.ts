import type { CalendarDate, DateRange } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../../../db/expressions';
import { listBankAccountKeys, selectBankAccountName } from '../bank-accounts';
import { describeLine, selectFilteredLines, type ReportScope } from '../financial-reports';
import { describedLines } from '../journal';
import type { ExceptionItem } from './exceptions';

/** A larger jump is another checkbook, or the numbers of the bank's bill pay. */
const MAX_MISSING_CHECK_COUNT = 100;

/** Returns the month's money out of bank accounts whose line, named `lines`, has `condition`. */
async function listWithdrawals(
  scope: ReportScope,
  range: DateRange,
  condition: RawBuilder<SqlBool>,
): Promise<ExceptionItem[]> {
  const lines = await selectFilteredLines(scope, range)
    .selectAll()
    .where('bankAccountId', 'is not', null)
    .where('amountCents', '<', 0)
    .where('isActive', '=', true)
    .where(condition)
    .orderBy('sequenceNumber')
    .execute();
  return lines.map((line) => ({
    date: line.postedOn,
    description: describeLine({ ...line, isReversal: false }),
    amountCents: -line.amountCents,
  }));
}

export function listNewPayees(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  const isToNewPayee = sql<SqlBool>`exists (
    select from expenses where id = lines.record_id
      and not exists (
        select from expenses as earlier
        where vendor_id = expenses.vendor_id and id <> expenses.id and paid_on < ${range.startDate} and voided_at is null
      )
      and not exists (
        select from accounting_setups where community_id = ${scope.communityId}
          and vendor_totals @> jsonb_build_array(jsonb_build_object('vendorId', expenses.vendor_id))
      )
  )`;
  return listWithdrawals(scope, range, isToNewPayee);
}

/** Covers a vendor marked as related, a payee with a board member's name, and a refund to a board member's unit. */
export function listBoardPayments(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  const boardMembers = sql`(
    select memberships.id, normalized_name from memberships join users on users.id = user_id
    where community_id = ${scope.communityId} and role = 'board' and status = 'active'
  )`;
  const isToBoardMember = sql<SqlBool>`(
    exists (
      select from expenses join vendors on vendors.id = vendor_id
      where expenses.id = lines.record_id and (is_board_related or exists (
        select from ${boardMembers} as members
        where regexp_split_to_array(members.normalized_name, '[\\s,.()]+')
          <@ regexp_split_to_array(vendors.normalized_name || ' ', '[\\s,.()]+')
      ))
    ) or exists (
      select from ledger_entries join residents using (ownership_id)
      where ledger_entries.id = lines.record_id and reversal_type = 'refund' and resident_type = 'owner'
        and membership_id in (select id from ${boardMembers} as members)
    )
  )`;
  return listWithdrawals(scope, range, isToBoardMember);
}

/** A transfer between two reserve accounts takes nothing from the fund. */
export function listReserveWithdrawals(scope: ReportScope, range: DateRange): Promise<ExceptionItem[]> {
  const isFromReserves = sql<SqlBool>`fund = 'reserve' and not exists (
    select from bank_transfers join bank_accounts on bank_accounts.id = to_bank_account_id
    where bank_transfers.id = lines.record_id and bank_accounts.fund = 'reserve'
  )`;
  return listWithdrawals(scope, range, isFromReserves);
}

/** Finds the numbers that no record has, a void one included, just below each of the month's checks. */
export async function listCheckGaps(
  { database, communityId }: ReportScope,
  { startDate, endDate }: DateRange,
): Promise<ExceptionItem[]> {
  const bankAccountIds = (await listBankAccountKeys(database, communityId)).map(({ id }) => id);
  const { rows } = await sql<{ date: CalendarDate; name: string; firstNumber: number; lastNumber: number }>`
    with checks as (
      select bank_account_id, ltrim(check_number, '# ')::bigint as number, min(posted_on) as date
      from ${describedLines} as lines
      where ${isAnyOf('bankAccountId', bankAccountIds)} and check_number ~ '^[# ]*[0-9]{1,12}$'
      group by bank_account_id, number
    ), gaps as (
      select bank_account_id, date, number - 1 as last_number,
        lag(number) over (partition by bank_account_id order by number) + 1 as first_number
      from checks
    )
    select date, first_number, last_number, ${selectBankAccountName('bankAccountId')} as name
    from gaps
    where date between ${startDate} and ${endDate}
      and last_number - first_number + 1 between 1 and ${MAX_MISSING_CHECK_COUNT}
    order by first_number
  `.execute(database);
  return rows.map(({ date, name, firstNumber, lastNumber }) => {
    const checks =
      firstNumber === lastNumber ? `check ${firstNumber}` : `checks ${firstNumber} to ${lastNumber}`;
    return { date, description: `${name} has no record of ${checks}`, amountCents: null };
  });
}
