import {
  calendarDateField,
  endpoints,
  getMonthStart,
  type EndpointResponse,
  type PageRequest,
} from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import { formatLineTitle, selectJournalLines, type JournalLine } from '../journal';
import { getBankAccount } from './queries';

const isOutstanding = sql<boolean>`is_active and clearing_status = 'uncleared' and exists (
  select from reconciliations
  where reconciliations.bank_account_id = lines.bank_account_id and reconciliations.statement_date >= lines.posted_on
)`;

/** A canceled line and its reversal share a date, so only the month of `line` can have one without the other. */
async function getBalanceAfter(database: Database, line: JournalLine): Promise<number> {
  const { communityId, bankAccountId, postedOn, sequenceNumber } = line;
  const monthStart = getMonthStart(postedOn);
  const earlierMonthsCents = sql`(
    select coalesce(sum(amount_cents), 0) from monthly_totals
    where bank_account_id = ${bankAccountId} and month_start < ${monthStart}
  )`;
  const { balanceCents } = await selectJournalLines(database, communityId)
    .select(sql<number>`(${earlierMonthsCents} + coalesce(sum(amount_cents), 0))::bigint`.as('balanceCents'))
    .where((builder) => builder.and({ bankAccountId, isCanceled: false }))
    .where('postedOn', '>=', monthStart)
    .where(sql<SqlBool>`(posted_on, sequence_number) <= (${postedOn}, ${sequenceNumber})`)
    .executeTakeFirstOrThrow();
  return balanceCents;
}

/** An edited record appears once, as it is now. A void record stays, so that its check number is accounted for. */
export async function getRegister(
  database: Database,
  communityId: string,
  bankAccountId: string,
  page: PageRequest,
): Promise<EndpointResponse<typeof endpoints.getRegister>> {
  const bankAccount = await getBankAccount(database, communityId, bankAccountId);
  const query = selectJournalLines(database, communityId)
    .selectAll()
    .select(isOutstanding.as('isOutstanding'))
    .where('bankAccountId', '=', bankAccountId)
    .where((builder) => builder.or({ isCanceled: false, reversalKind: 'void' }));
  const { items: lines, nextCursor } = await listPage(database, query, page, {
    direction: 'desc',
    columns: { postedOn: calendarDateField, sequenceNumber: sequenceNumberKey },
  });

  let balanceCents = lines[0] === undefined ? 0 : await getBalanceAfter(database, lines[0]);
  const items = lines.map((line) => {
    const runningBalanceCents = balanceCents;
    balanceCents -= line.isCanceled ? 0 : line.amountCents;
    const status = { isVoid: line.isCanceled, isReversal: line.reversedLineId !== null };
    return { ...line, ...status, title: formatLineTitle(line), runningBalanceCents };
  });
  return { items, nextCursor, bankAccount };
}
