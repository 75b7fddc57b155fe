import {
  calendarDateField,
  type LineFilter,
  type Page,
  type PageRequest,
  type ReportLine,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../../../db/expressions';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB, GlAccountType } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { getBankAccountKey } from '../bank-accounts';
import {
  formatLineTitle,
  listAccountTotals,
  selectJournalLines,
  type AccountTotal,
  type JournalLine,
} from '../journal';
import { getFigureSign, GROUP_TYPES } from './figures';
import { listOwnershipAmounts } from './owner-balances';
import { assertDatesInOrder, type ReportScope } from './scope';

/**
 * A condition on a line of Transfers. A reversal counts with the line that it reverses. A transfer
 * that names an assessment for reserves takes back that assessment's money, so it is no withdrawal.
 */
const isWithdrawalLine = sql<boolean>`(
  record_type = 'bank_transfer'
  and (case when reversed_line_id is null then amount_cents else -amount_cents end > 0) = (fund = 'reserve')
  and not exists (
    select from bank_transfers join special_assessments on special_assessments.id = special_assessment_id
    where bank_transfers.id = lines.record_id and is_for_reserves
  )
)`;

/** Leaves out a line and its reversal on the same day, which no figure has. */
export function selectFilteredLines(
  { database, communityId }: ReportScope,
  {
    startDate = '-infinity',
    endDate,
    group,
    glAccountId,
    bankAccountId,
    fund,
    isReserveWithdrawal,
  }: LineFilter,
): SelectQueryBuilder<DB & { lines: JournalLine }, 'lines', object> {
  const lines = selectJournalLines(database, communityId)
    .where((builder) => builder.and({ glAccountId, bankAccountId, fund, isCanceled: false }))
    .where('postedOn', '>=', startDate)
    .where('postedOn', '<=', endDate)
    .$if(group === 'transfers' && isReserveWithdrawal !== undefined, (query) =>
      query.where(isWithdrawalLine, '=', isReserveWithdrawal === true),
    );
  if (group === undefined) {
    return lines;
  }
  const glAccountIds = database
    .selectFrom('glAccounts')
    .select('id')
    .where('communityId', '=', communityId)
    .where(isAnyOf('type', GROUP_TYPES[group]));
  return lines.where('glAccountId', 'in', glAccountIds);
}

async function listFilteredTypes(
  { database, communityId }: ReportScope,
  { group, glAccountId }: LineFilter,
): Promise<GlAccountType[]> {
  if (glAccountId === undefined) {
    return group === undefined ? ['asset'] : GROUP_TYPES[group];
  }
  const { type } = await database
    .selectFrom('glAccounts')
    .select('type')
    .where((builder) => builder.and({ communityId, id: glAccountId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return [type];
}

function isInFilter(total: AccountTotal, filter: LineFilter): boolean {
  const keys = ['glAccountId', 'bankAccountId', 'fund'] as const;
  const isInGroup = filter.group === undefined || GROUP_TYPES[filter.group].includes(total.type);
  return isInGroup && keys.every((key) => filter[key] === undefined || filter[key] === total[key]);
}

/** Returns the journal's total for `filter`, in which a debit is positive. */
export async function sumFilteredLines(scope: ReportScope, filter: LineFilter): Promise<number> {
  // The stored totals are faster, but do not tell transfers apart.
  const amounts: { amountCents: number }[] =
    filter.isReserveWithdrawal === undefined
      ? (await listAccountTotals(scope.database, scope.communityId, filter)).filter((total) =>
          isInFilter(total, filter),
        )
      : await selectFilteredLines(scope, filter)
          .select(sql<number>`coalesce(sum(amount_cents), 0)::bigint`.as('amountCents'))
          .execute();
  return sumBy(amounts, ({ amountCents }) => amountCents);
}

/** An owner's prepayment is a liability, so total assets leave out that owner's lines of receivables. */
async function listExcludedPrepayments(
  scope: ReportScope,
  { group, fund, startDate, endDate, glAccountId, bankAccountId }: LineFilter,
): Promise<{ id: string; amountCents: number }[]> {
  const isTotalAssets = group === 'assets' && (startDate ?? glAccountId ?? bankAccountId) === undefined;
  return isTotalAssets && fund !== 'reserve'
    ? listOwnershipAmounts(scope, { date: endDate, balanceType: 'prepaid' })
    : [];
}

export async function listReportLines(
  scope: ReportScope,
  { cursor, limit, ...filter }: LineFilter & PageRequest,
): Promise<Page<ReportLine> & { totalCents: number }> {
  const { database, communityId } = scope;
  assertDatesInOrder(filter);
  if (filter.bankAccountId !== undefined) {
    await getBankAccountKey(database, communityId, filter.bankAccountId);
  }
  const sign = getFigureSign(await listFilteredTypes(scope, filter));
  const prepayments = await listExcludedPrepayments(scope, filter);
  const prepaidIds = prepayments.map(({ id }) => id);
  const isIncluded = sql<SqlBool>`(${isAnyOf('ownershipId', prepaidIds)}) is not true`;

  const { items: lines, nextCursor } = await listPage(
    database,
    selectFilteredLines(scope, filter).selectAll().where(isIncluded),
    { cursor, limit },
    {
      direction: 'desc',
      columns: { postedOn: calendarDateField, sequenceNumber: sequenceNumberKey },
    },
  );
  const items = lines.map((line) => ({
    ...line,
    title: formatLineTitle(line),
    amountCents: sign * line.amountCents,
    isReversal: line.reversedLineId !== null,
  }));
  const prepaidCents = sumBy(prepayments, ({ amountCents }) => amountCents);
  return { items, nextCursor, totalCents: sign * (await sumFilteredLines(scope, filter)) + prepaidCents };
}
