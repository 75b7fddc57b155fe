import { ALREADY_SAVED_CODE } from '@hoa/contract';
import { sql } from 'kysely';
import type { AuthenticatedUser, Member } from '../context';
import { ConflictError } from '../errors';
import type { Transaction } from './connection';
import type { DB } from './schema';

type AuthoredTable = {
  [Table in keyof DB]: DB[Table] extends { id: unknown; communityId: unknown; createdBy: unknown }
    ? Table
    : never;
}[keyof DB];

export function createIdConflictError(): ConflictError {
  return new ConflictError('id_in_use', "This couldn't be saved. Close the form and try again.");
}

/** Refuses a repeated create with edited fields, which the first record would not have. */
export function assertRetryUnedited({ isEditedRetry }: AuthenticatedUser): void {
  if (isEditedRetry) {
    throw new ConflictError(
      ALREADY_SAVED_CODE,
      'Your earlier try went through, so nothing that changed since was saved. Close this form to see it.',
    );
  }
}

/**
 * Returns true when `member` has already created the row of `table` with the client-generated `id`.
 * Call it first in the transaction: it holds a lock on `id`, so a concurrent repeat waits for this commit.
 */
export async function isRepeatedCreate(
  transaction: Transaction,
  member: Member,
  table: AuthoredTable,
  id: string | undefined,
): Promise<boolean> {
  if (id === undefined) {
    return false;
  }
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
  const { rows } = await sql<{ communityId: string; createdBy: string | null }>`
    select community_id, created_by from ${sql.table(table)} where id = ${id}
  `.execute(transaction);
  const [row] = rows;
  if (row === undefined) {
    return false;
  }
  if (row.communityId !== member.communityId || row.createdBy !== member.userId) {
    throw createIdConflictError();
  }
  assertRetryUnedited(member);
  return true;
}
