import type { Insertable } from 'kysely';
import type { Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import type { JoinOutcome, JoinOutcomes } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import { selectAuthorName } from '../auth';

function describeOutcome(outcome: JoinOutcome, authorName: string): string {
  return outcome === 'fulfilled'
    ? 'This request was already approved automatically.'
    : `${authorName} already ${outcome} this request.`;
}

export function recordJoinOutcomes(
  transaction: Transaction,
  outcomes: Insertable<JoinOutcomes>[],
): Promise<void> {
  return insertRows(transaction, 'joinOutcomes', outcomes);
}

/** Throws, saying what happened, if the request has ended. `scope` is what the caller may know about. */
export async function assertJoinRequestUndecided(
  transaction: Transaction,
  joinRequestId: string,
  scope: { communityId: string } | { userId: string },
): Promise<void> {
  const membershipIds = transaction
    .selectFrom('memberships')
    .select('id')
    .where((builder) => builder.and(scope));
  const row = await transaction
    .selectFrom('joinOutcomes')
    .select(['outcome', selectAuthorName('joinOutcomes.createdBy').as('authorName')])
    .where('joinRequestId', '=', joinRequestId)
    .where('membershipId', 'in', membershipIds)
    .executeTakeFirst();
  if (row !== undefined) {
    throw new ConflictError('join_request_ended', describeOutcome(row.outcome, row.authorName));
  }
}
