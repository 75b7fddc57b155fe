import { EDIT_CONFLICT_CODE } from '@hoa/contract';
import { isEqual } from 'es-toolkit';
import { sql, type Updateable } from 'kysely';
import { ConflictError, NotFoundError } from '../errors';
import type { Transaction } from './connection';
import type { DB } from './schema';

/** A table that a migration has passed to `track_revisions`. */
type RevisedTable = {
  [Table in keyof DB]: DB[Table] extends { columnRevisions: unknown } ? Table : never;
}[keyof DB];

type RevisedRow = Record<string, unknown> & { columnRevisions: Record<string, number> };

interface Edit<Table extends RevisedTable> {
  id: string;
  baseRevision: number | undefined;
  changes: Updateable<DB[Table]>;
}

export function createEditConflictError(): ConflictError {
  return new ConflictError(EDIT_CONFLICT_CODE, 'Someone else just changed this. Check it, then save again.');
}

/**
 * Locks the row, and throws when one of `changes` would replace a value that was saved after `baseRevision`.
 * Call it after checking access to the row, and before updating it.
 */
export async function assertNoEditConflict<Table extends RevisedTable>(
  transaction: Transaction,
  table: Table,
  { id, baseRevision, changes }: Edit<Table>,
): Promise<void> {
  if (baseRevision === undefined) {
    return;
  }
  const row = await transaction
    .selectFrom(sql<RevisedRow>`${sql.table(table)}`.as('record'))
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .$castTo<RevisedRow>()
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const hasConflict = Object.entries(changes).some(([column, value]) => {
    const isChange = value !== undefined && !isEqual(value, row[column]);
    return isChange && (row.columnRevisions[column] ?? 0) > baseRevision;
  });
  if (hasConflict) {
    throw createEditConflictError();
  }
}
