import type { BookItem } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { formatLineTitle, selectJournalLines, type JournalLine } from '../journal';

/** A condition on a journal line whose id is in `idColumn`. A line that was ticked by hand satisfies it. */
export function isUnmatchedLine(idColumn: string): RawBuilder<SqlBool> {
  return sql`not exists (
    select from cleared_lines where journal_line_id = ${sql.ref(idColumn)} and bank_match_id is not null
  )`;
}

export function toBookItem<Line extends BookItem & Pick<JournalLine, 'unitLabel'>>(line: Line): Line {
  return { ...line, title: formatLineTitle(line) };
}

/** Describes `lineIds`, oldest first, without a starting balance: that comes from a statement, so it never clears. */
export async function listBookItems(
  database: Database,
  communityId: string,
  lineIds: string[],
): Promise<BookItem[]> {
  const lines = await selectJournalLines(database, communityId)
    .selectAll()
    .where(isAnyOf('id', lineIds))
    .where('recordType', '!=', 'accounting_setup')
    .orderBy('occurredOn')
    .orderBy('sequenceNumber')
    .execute();
  return lines.map(toBookItem);
}
