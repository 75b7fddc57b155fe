import { canManageCommunity, type CommunityMember } from '@hoa/contract';
import type { Actor, Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { ForbiddenError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { endAutopayOfUser } from '../autopay';
import {
  assertBoardRemains,
  deactivateMembership,
  getActiveMember,
  lockCommunity,
  unlinkResidents,
} from '../communities';
import { deleteRsvpsOfUser } from '../events';
import { deleteJoinRequestsOf, recordRemoval } from '../join-requests';

/** Ends the member's access, autopay, RSVPs and e-mails. Their resident rows and their units' debt stay. */
export async function endMembership(
  transaction: Transaction,
  { communityId, now }: Actor,
  { id: membershipId, userId }: CommunityMember,
): Promise<void> {
  await endAutopayOfUser(transaction, { userId, communityId });
  await deleteRsvpsOfUser(transaction, communityId, userId);
  await unlinkResidents(transaction, membershipId, now);
  await deleteJoinRequestsOf(transaction, { membershipId });
  await deactivateMembership(transaction, membershipId);
}

export async function removeMember(database: Database, member: Member, membershipId: string): Promise<void> {
  const isLeaving = membershipId === member.membershipId;
  if (!isLeaving && !canManageCommunity(member)) {
    throw new ForbiddenError();
  }
  await database.transaction().execute(async (transaction) => {
    const community = await lockCommunity(transaction, member.communityId);
    const target = await getActiveMember(transaction, community.id, membershipId);
    await assertBoardRemains(transaction, community, target);
    await endMembership(transaction, member, target);
    if (!isLeaving) {
      await recordRemoval(transaction, { communityId: community.id, userId: target.userId });
    }
    const summary = isLeaving ? 'Left the community' : `Removed ${target.name} from the community`;
    await recordAuditEvent(transaction, member, 'members', summary);
  });
}
