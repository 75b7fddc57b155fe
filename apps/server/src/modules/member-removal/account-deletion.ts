import { getCalendarDate, type Instant } from '@hoa/contract';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { deleteUser, lockUser } from '../auth';
import { archiveCommunity, assertBoardRemains, lockCommunity, selectActiveMembers } from '../communities';
import { deleteJoinRequestsOf } from '../join-requests';
import { endMembership } from './removal';

/** Archives the community when `userId` is its only member. */
async function endMembershipOfDeletedUser(
  transaction: Transaction,
  { communityId, userId }: { communityId: string; userId: string },
  now: Instant,
): Promise<void> {
  const community = await lockCommunity(transaction, communityId);
  const actor = { communityId, userId, now, today: getCalendarDate(now, community.timeZone) };
  // Read under the lock, because the board may be approving or removing the user at the same time.
  const member = await selectActiveMembers(transaction, communityId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (member === undefined) {
    return;
  }
  const otherMember = await selectActiveMembers(transaction, communityId)
    .where('userId', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  if (otherMember === undefined) {
    await deleteJoinRequestsOf(transaction, { communityId });
    await archiveCommunity(transaction, actor);
  } else {
    await assertBoardRemains(transaction, community, member);
  }
  await endMembership(transaction, actor, member);
  await recordAuditEvent(transaction, actor, 'members', 'Deleted their account');
}

export function deleteAccount({ database, clock }: Context, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    // Locking communities in id order prevents a deadlock between two deletions.
    const memberships = await transaction
      .selectFrom('memberships')
      .select(['communityId', 'userId'])
      .where('userId', '=', userId)
      .where('status', '!=', 'removed')
      .orderBy('communityId')
      .execute();
    for (const membership of memberships) {
      await endMembershipOfDeletedUser(transaction, membership, clock.getNow());
    }
    await deleteUser(transaction, userId);
  });
}
