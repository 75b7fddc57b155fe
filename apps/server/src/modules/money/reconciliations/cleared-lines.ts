import type { CalendarDate } from '@hoa/contract';
import { sql } from 'kysely';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { JournalScope } from '../journal';

// A row of `cleared_lines` exists while its journal line is matched, reconciled or both.

export function markLinesMatched(
  { transaction, actor: { communityId } }: JournalScope,
  lines: { journalLineId: string; bankMatchId: string }[],
): Promise<void> {
  const rows = lines.map((line) => ({ ...line, communityId }));
  const upsertClause = sql`on conflict (journal_line_id) do update set bank_match_id = excluded.bank_match_id`;
  return insertRows(transaction, 'clearedLines', rows, upsertClause);
}

export async function unmarkMatchedLines(
  { transaction }: JournalScope,
  bankMatchIds: string[],
): Promise<void> {
  const isInMatch = isAnyOf('bankMatchId', bankMatchIds);
  await transaction.deleteFrom('clearedLines').where(isInMatch).where('statementDate', 'is', null).execute();
  await transaction.updateTable('clearedLines').set({ bankMatchId: null }).where(isInMatch).execute();
}

export function markLinesReconciled(
  { transaction, actor: { communityId } }: JournalScope,
  lineIds: string[],
  statementDate: CalendarDate,
): Promise<void> {
  const rows = lineIds.map((journalLineId) => ({ journalLineId, communityId, statementDate }));
  const upsertClause = sql`on conflict (journal_line_id) do update set statement_date = excluded.statement_date`;
  return insertRows(transaction, 'clearedLines', rows, upsertClause);
}

export async function unmarkReconciledLines({ transaction }: JournalScope, lineIds: string[]): Promise<void> {
  const isListed = isAnyOf('journalLineId', lineIds);
  await transaction.deleteFrom('clearedLines').where(isListed).where('bankMatchId', 'is', null).execute();
  await transaction.updateTable('clearedLines').set({ statementDate: null }).where(isListed).execute();
}
