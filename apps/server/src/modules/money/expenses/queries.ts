import {
  buildHttpRequest,
  calendarDateField,
  endpoints,
  listSearchWords,
  type EndpointRequest,
  type Expense,
  type ExpenseSummary,
  type Page,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch } from '../../../db/search';
import type { FileResponse } from '../../../http/file-transfer';
import { listAttachments, openAttachment } from '../../platform/attachments';
import { selectBankAccountName } from '../bank-accounts';
import { getBankRecord } from '../bank-records';

/** The lines of the enclosing query's expense, each with the name of its category. */
export const namedExpenseLines = sql<ExpenseSummary['lines']>`(
  select jsonb_agg(line || jsonb_build_object('name', (
    select name from gl_accounts where gl_accounts.id = (line ->> 'glAccountId')::uuid
  )))
  from jsonb_array_elements(expenses.lines) as line
)`;

function selectSummaries(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'expenses' | 'vendors', ExpenseSummary> {
  return database
    .selectFrom('expenses')
    .innerJoin('vendors', 'vendors.id', 'expenses.vendorId')
    .select(['expenses.id', 'paidOn', 'vendorId', 'vendors.name as payeeName', 'amountCents', 'checkNumber'])
    .select([
      'isOutstandingCheck',
      namedExpenseLines.as('lines'),
      sql<boolean>`voided_at is not null`.as('isVoid'),
    ])
    .where('expenses.communityId', '=', communityId);
}

/** Each word of `search` can be in the payee's name, or in the memo, check number or amount. */
function matchesExpense(search: string): RawBuilder<SqlBool> {
  const conditions = listSearchWords(search).map(
    (word) => sql`(${matchesSearch('vendors.normalizedName', word)} or ${matchesSearch('searchText', word)})`,
  );
  return sql`${sql.join([sql`true`, ...conditions], sql` and `)}`;
}

export function listExpenses(
  database: Database,
  communityId: string,
  { search, vendorId, requestId, ...page }: EndpointRequest<typeof endpoints.listExpenses>,
): Promise<Page<ExpenseSummary>> {
  const query = selectSummaries(database, communityId)
    .select('sequenceNumber')
    .where((builder) => builder.and({ vendorId, requestId }))
    .where(matchesExpense(search));
  return listPage(database, query, page, {
    direction: 'desc',
    columns: { paidOn: calendarDateField, sequenceNumber: sequenceNumberKey },
  });
}

export async function getExpense(
  database: Database,
  communityId: string,
  expenseId: string,
): Promise<Expense> {
  const record = await getBankRecord(database, communityId, { recordType: 'expense', recordId: expenseId });
  const request = database
    .selectFrom('requests')
    .select(['id', 'title'])
    .where('id', '=', sql.ref<string>('expenses.requestId'));
  const expense = await selectSummaries(database, communityId)
    .select(['bankAccountId', selectBankAccountName('bankAccountId').as('bankAccountName')])
    .select(['paymentMethod', 'purpose', jsonObjectFrom(request).as('request')])
    .where('expenses.id', '=', expenseId)
    .executeTakeFirstOrThrow();
  const attachments = (await listAttachments(database, { column: 'expenseId', id: expenseId })).map(
    (attachment) => {
      const parameters = { communityId, expenseId, attachmentId: attachment.id };
      return { ...attachment, url: buildHttpRequest(endpoints.downloadExpenseAttachment, parameters).path };
    },
  );
  return { ...record, ...expense, attachments };
}

export async function downloadExpenseAttachment(
  context: Context,
  communityId: string,
  { expenseId, attachmentId }: { expenseId: string; attachmentId: string },
): Promise<FileResponse> {
  const { id } = await getBankRecord(context.database, communityId, {
    recordType: 'expense',
    recordId: expenseId,
  });
  return openAttachment(context, { column: 'expenseId', id }, attachmentId);
}
