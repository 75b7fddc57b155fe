import type { ArchivePreview, CommunityMember } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { selectOwnershipBalances } from '../../money/ledger';
import { recordAuditEvent } from '../../platform/audit-log';
import { getActiveMember, lockCommunity, markCommunityArchived, selectActiveMembers } from '../communities';
import { countJoinRequests, deleteJoinRequests } from '../join-requests';
import { notifyAccessChange } from './notifications';
import { endMembership } from './removal';

export async function isOnlyMember(
  database: Database,
  communityId: string,
  userId: string,
): Promise<boolean> {
  const otherMember = await selectActiveMembers(database, communityId)
    .where('userId', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  return otherMember === undefined;
}

/** Ends the last membership, which archives its community. The caller holds the community lock. */
export async function endOnlyMembership(
  transaction: Transaction,
  actor: Actor,
  onlyMember: CommunityMember,
): Promise<void> {
  await deleteJoinRequests(transaction, { communityId: actor.communityId });
  await markCommunityArchived(transaction, actor);
  await endMembership(transaction, actor, onlyMember);
  await recordAuditEvent(transaction, actor, 'settings', 'Archived the community');
}

export async function getArchivePreview(database: Database, member: Member): Promise<ArchivePreview> {
  const { communityId, userId } = member;
  const { unitCount } = await database
    .selectFrom('units')
    .select(({ fn }) => fn.countAll<number>().as('unitCount'))
    .where('communityId', '=', communityId)
    .where('archivedOn', 'is', null)
    .executeTakeFirstOrThrow();
  const { owedCents } = await database
    .selectFrom(selectOwnershipBalances(database, member).as('balances'))
    .select(sql<number>`coalesce(sum(balance_cents), 0)::bigint`.as('owedCents'))
    .where('balanceCents', '>', 0)
    .executeTakeFirstOrThrow();
  return addPreviewHash({
    canArchive: await isOnlyMember(database, communityId, userId),
    unitCount,
    owedCents,
    joinRequestCount: await countJoinRequests(database, communityId),
  });
}

export function archiveCommunity(
  { database, jobQueue }: Context,
  member: Member,
  previewHash: string | undefined,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const community = await lockCommunity(transaction, member.communityId);
    const onlyMember = await getActiveMember(transaction, community.id, member.membershipId);
    const preview = await getArchivePreview(transaction, member);
    if (!preview.canArchive) {
      throw new ConflictError(
        'has_other_members',
        `${community.name} has other members, so it can't be archived.`,
      );
    }
    assertPreviewCurrent(preview, previewHash);
    await endOnlyMembership(transaction, member, onlyMember);
    await notifyAccessChange(transaction, jobQueue, member, {
      kind: 'access_revoked',
      userId: member.userId,
      headline: 'This community is archived',
      message: 'The app no longer shows it.',
    });
  });
}
