import {
  buildHttpRequest,
  endpoints,
  formatDate,
  type BookItem,
  type CalendarDate,
  type Reconciliation,
  type ReconciliationSummary,
} from '@hoa/contract';
import { groupBy, sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { listAttachments } from '../../platform/attachments';
import { getBankAccountKey } from '../bank-accounts';
import { listBookItems } from './book-items';
import {
  getPreviousStatement,
  getReconciliationSummary,
  listLateMatchParts,
  selectReconciliations,
} from './queries';

async function listClearedLineIds(
  database: Database,
  communityId: string,
  { bankAccountId, statementDate }: ReconciliationSummary,
): Promise<string[]> {
  const lines = await database
    .selectFrom('clearedLines')
    .innerJoin('journalLines', 'journalLines.id', 'clearedLines.journalLineId')
    .select('id')
    .where('clearedLines.communityId', '=', communityId)
    .where((builder) => builder.and({ bankAccountId, statementDate }))
    .execute();
  return lines.map(({ id }) => id);
}

/** Returns the lines that only one of the books and the statement has on `statementDate`, signed as book less bank. */
async function listOutstandingItems(
  database: Database,
  communityId: string,
  { bankAccountId, statementDate }: ReconciliationSummary,
): Promise<BookItem[]> {
  const { rows } = await sql<{ journalLineId: string; amountCents: number }>`
    select id as journal_line_id,
      case when posted_on <= ${statementDate} then amount_cents else -amount_cents end as amount_cents
    from journal_lines left join cleared_lines on journal_line_id = id
    where bank_account_id = ${bankAccountId} and reversed_line_id is null
      and (posted_on <= ${statementDate}) <> coalesce(statement_date <= ${statementDate}, false)
      and not exists (
        select from journal_lines as reversals
        where reversals.reversed_line_id = journal_lines.id and reversals.posted_on <= ${statementDate}
      )
  `.execute(database);
  const parts = [...rows, ...(await listLateMatchParts(database, bankAccountId, statementDate))];
  const partsByLine = groupBy(parts, (part) => part.journalLineId);
  const items = await listBookItems(database, communityId, Object.keys(partsByLine));
  return items.map((item) => ({
    ...item,
    amountCents: sumBy(partsByLine[item.id] ?? [], (part) => part.amountCents),
  }));
}

/** Returns null when `reconciliation` is its account's latest, and no closed month depends on it. */
async function findLockMessage(
  database: Database,
  communityId: string,
  { bankAccountId, statementDate, createdAt }: ReconciliationSummary,
): Promise<string | null> {
  const previous = await getPreviousStatement(database, { communityId, bankAccountId }, statementDate);
  const closedMonth = await database
    .selectFrom('closedMonths')
    .select('monthEnd')
    .where('communityId', '=', communityId)
    .where('monthEnd', '>', previous.date)
    .where('createdAt', '>=', createdAt)
    .orderBy('monthEnd')
    .limit(1)
    .executeTakeFirst();
  if (closedMonth !== undefined) {
    return `${formatDate(closedMonth.monthEnd, 'monthYear')} is closed. Reopen it to undo this.`;
  }
  const latest = await getPreviousStatement(database, { communityId, bankAccountId });
  return latest.date > statementDate
    ? `To undo this, first undo the reconciliation of ${formatDate(latest.date, 'medium')}.`
    : null;
}

export async function getReconciliation(
  database: Database,
  communityId: string,
  id: string,
): Promise<Reconciliation> {
  const summary = await getReconciliationSummary(database, communityId, id);
  const { bankAccountId, statementDate, statementBalanceCents } = summary;
  const previous = await getPreviousStatement(database, { communityId, bankAccountId }, statementDate);
  const outstandingItems = await listOutstandingItems(database, communityId, summary);
  const attachments = (await listAttachments(database, { column: 'reconciliationId', id })).map(
    (attachment) => {
      const parameters = { communityId, reconciliationId: id, attachmentId: attachment.id };
      return {
        ...attachment,
        url: buildHttpRequest(endpoints.downloadReconciliationAttachment, parameters).path,
      };
    },
  );
  return {
    ...summary,
    bankAccountName: (await getBankAccountKey(database, communityId, bankAccountId)).name,
    previousBalanceCents: previous.balanceCents,
    clearedItems: await listBookItems(
      database,
      communityId,
      await listClearedLineIds(database, communityId, summary),
    ),
    outstandingItems,
    bookBalanceCents: statementBalanceCents + sumBy(outstandingItems, (item) => item.amountCents),
    attachments,
    lockMessage: await findLockMessage(database, communityId, summary),
  };
}

/** Returns each account's reconciliations from `startDate` on, up to the first that reaches `endDate`, oldest first. */
export async function listCoveringReconciliations(
  database: Database,
  communityId: string,
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
): Promise<Reconciliation[]> {
  const summaries = await selectReconciliations(database, communityId)
    .where('statementDate', '>=', startDate)
    .where(
      sql<SqlBool>`not exists (
        select from reconciliations as earlier
        where earlier.bank_account_id = reconciliations.bank_account_id
          and earlier.statement_date >= ${endDate} and earlier.statement_date < reconciliations.statement_date
      )`,
    )
    .orderBy('statementDate')
    .orderBy(sql`(select sequence_number from bank_accounts where id = bank_account_id)`)
    .execute();
  const reconciliations: Reconciliation[] = [];
  for (const { id } of summaries) {
    reconciliations.push(await getReconciliation(database, communityId, id));
  }
  return reconciliations;
}
