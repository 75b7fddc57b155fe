import {
  canManageCommunity,
  endpoints,
  formatUnitName,
  isBoardMember,
  type CommunityMember,
  type PathParameters,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { unassignDeadlines } from '../../governance/deadlines';
import { deleteRsvpsOfUser } from '../../governance/events';
import { endAutopayOfUser } from '../../money/autopay';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  assertBoardRemains,
  deactivateMembership,
  getActiveMember,
  hasLinkedUnit,
  hasUnitLink,
  linkMemberToOwnership,
  listOpenOwnerships,
  lockCommunity,
  lockOwnerships,
  unlinkResident,
  unlinkResidentsOfMembership,
  unlinkAndKeepResident,
  upsertMembership,
  type Ownership,
} from '../communities';
import {
  deleteFulfilledJoinRequests,
  deleteJoinRequests,
  hasJoinRequest,
  recordRemoval,
  selectWasRemoved,
} from '../join-requests';
import { notifyAccessChange } from './notifications';

/** `sold` and `archived` leave the member on the ownership's roster. `unlinked` ends that too. */
interface UnitRevocation {
  reason: 'unlinked' | 'sold' | 'archived';
  ownership: Pick<Ownership, 'ownershipId' | 'unitLabel'>;
}

type AccessRevocation = { target: CommunityMember } & ({ reason: 'removed' } | UnitRevocation);

const MISTAKE_ADVICE = 'If this is a mistake, get in touch with a board member.';

/** Ends the member's access, autopay, RSVPs and e-mails. Their units' debt stays. */
export async function endMembership(
  transaction: Transaction,
  actor: Actor,
  target: CommunityMember,
): Promise<void> {
  const { communityId, now } = actor;
  const { id: membershipId, userId } = target;
  await unassignDeadlines(transaction, actor, target);
  await endAutopayOfUser(transaction, { userId, communityId });
  await deleteRsvpsOfUser(transaction, communityId, userId);
  await unlinkResidentsOfMembership(transaction, membershipId, now);
  await deleteJoinRequests(transaction, { membershipId });
  await deactivateMembership(transaction, membershipId);
}

/** Off the board, a membership ends with its last unit. A request for another unit keeps waiting. */
async function endUnitLink(
  transaction: Transaction,
  { communityId, now }: Actor,
  target: CommunityMember,
  { reason, ownership: { ownershipId } }: UnitRevocation,
): Promise<void> {
  const { id: membershipId, userId } = target;
  await endAutopayOfUser(transaction, { userId, ownershipId });
  if (reason === 'sold' || reason === 'archived') {
    await unlinkAndKeepResident(transaction, { membershipId, ownershipId });
  } else {
    await unlinkResident(transaction, { membershipId, ownershipId }, now);
  }
  if (isBoardMember(target) || (await hasLinkedUnit(transaction, membershipId))) {
    return;
  }
  await deleteRsvpsOfUser(transaction, communityId, userId);
  await deactivateMembership(transaction, membershipId);
  if (await hasJoinRequest(transaction, membershipId)) {
    await upsertMembership(transaction, { communityId, userId, now }, 'pending');
  }
}

/**
 * Ends the membership of `revocation.target`, or its link to one unit, and tells them with the push on which their
 * phones delete the community's data. The caller holds the community lock and records the audit event.
 */
export async function revokeAccess(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  revocation: AccessRevocation,
): Promise<void> {
  const { target } = revocation;
  if (revocation.reason === 'removed') {
    await endMembership(transaction, actor, target);
  } else {
    await endUnitLink(transaction, actor, target, revocation);
  }
  const subject =
    revocation.reason === 'removed' ? 'this community' : formatUnitName(revocation.ownership.unitLabel);
  await notifyAccessChange(transaction, jobQueue, actor, {
    kind: 'access_revoked',
    userId: target.userId,
    headline: `Your access to ${subject} has ended`,
    message: `The app no longer shows ${subject}. ${MISTAKE_ADVICE}`,
    autopayMessage: `Any autopay of yours for ${subject} has ended.`,
  });
}

/**
 * Undoes `revokeAccess` for a sale or archiving; `ownership` must be open. Returns false, and changes nothing, when the
 * account has been deleted since or the board has removed it. The caller holds the community and ownership locks.
 */
export async function restoreAccess(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { membershipId, residentId, ownership }: { membershipId: string; residentId: string; ownership: Ownership },
): Promise<boolean> {
  const { communityId, now } = actor;
  const membership = await transaction
    .selectFrom('memberships')
    .select(['userId', selectWasRemoved(communityId, sql.ref('memberships.userId')).as('wasRemoved')])
    .where('id', '=', membershipId)
    .executeTakeFirst();
  if (membership === undefined || membership.wasRemoved) {
    return false;
  }
  const { userId } = membership;
  await upsertMembership(transaction, { communityId, userId, now }, 'active');
  await linkMemberToOwnership(transaction, { communityId, userId, membershipId }, ownership.ownershipId, {
    residentId,
    emailSource: 'roster',
  });
  await deleteFulfilledJoinRequests(transaction, membershipId);
  await notifyAccessChange(transaction, jobQueue, actor, {
    kind: 'access_granted',
    userId,
    headline: `Your access to ${formatUnitName(ownership.unitLabel)} is back`,
    message: 'The app shows your home again.',
    autopayMessage: 'If you used autopay for it, please set that up again.',
  });
  return true;
}

function assertSelfOrBoard(member: Member, membershipId: string): void {
  if (membershipId !== member.membershipId && !canManageCommunity(member)) {
    throw new ForbiddenError();
  }
}

export async function removeMember(
  { database, jobQueue }: Context,
  member: Member,
  membershipId: string,
): Promise<void> {
  assertSelfOrBoard(member, membershipId);
  const isLeaving = membershipId === member.membershipId;
  await database.transaction().execute(async (transaction) => {
    const community = await lockCommunity(transaction, member.communityId);
    const target = await getActiveMember(transaction, community.id, membershipId);
    await assertBoardRemains(transaction, community, target);
    await revokeAccess(transaction, jobQueue, member, { target, reason: 'removed' });
    if (!isLeaving) {
      await recordRemoval(transaction, { communityId: community.id, userId: target.userId });
    }
    const summary = isLeaving ? 'Left the community' : `Removed ${target.name} from the community`;
    await recordAuditEvent(transaction, member, 'members', summary, { type: 'members' });
  });
}

export async function unlinkUnit(
  { database, jobQueue }: Context,
  member: Member,
  { membershipId, unitId }: PathParameters<typeof endpoints.unlinkUnit>,
): Promise<void> {
  assertSelfOrBoard(member, membershipId);
  await database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const [ownership] = await listOpenOwnerships(transaction, member.communityId, [unitId]);
    if (ownership === undefined) {
      throw new NotFoundError();
    }
    const { ownershipId } = ownership;
    const unitName = formatUnitName(ownership.unitLabel);
    await lockOwnerships(transaction, [ownershipId]);
    if (!(await hasUnitLink(transaction, { membershipId, ownershipId }))) {
      throw new ConflictError('unit_not_linked', `${unitName} has already been unlinked.`);
    }
    const target = await getActiveMember(transaction, member.communityId, membershipId);
    await revokeAccess(transaction, jobQueue, member, { target, reason: 'unlinked', ownership });
    await recordAuditEvent(transaction, member, 'members', `Unlinked ${target.name} from ${unitName}`, {
      type: 'unit',
      id: unitId,
    });
  });
}
