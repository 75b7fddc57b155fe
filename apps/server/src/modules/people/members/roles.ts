import {
  endpoints,
  formatUnitName,
  isBoardMember,
  type CommunityMember,
  type EndpointRequest,
  type Resident,
  type ResidentType,
  type Role,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { unassignDeadlines } from '../../governance/deadlines';
import { endAutopayOfUser } from '../../money/autopay';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  assertBoardRemains,
  getActiveMember,
  getOwnershipOfResident,
  lockCommunity,
  lockOwnerships,
  setMembershipRole,
  updateResidentFields,
  type Ownership,
} from '../communities';
import { notifyAccessChange } from './notifications';

const ROLE_CHANGES = {
  board: {
    kind: 'access_granted',
    headline: "You're now on the board",
    message: "In the app you can now see and manage every unit's dues, requests and violations.",
  },
  resident: {
    kind: 'access_revoked',
    headline: "You're no longer on the board",
    message: "The app now shows only your own home, and removes the board's records from your phone.",
  },
} as const;

export function updateMemberRole(
  { database, jobQueue }: Context,
  member: Member,
  membershipId: string,
  role: Role,
): Promise<CommunityMember> {
  return database.transaction().execute(async (transaction) => {
    const community = await lockCommunity(transaction, member.communityId);
    const target = await getActiveMember(transaction, community.id, membershipId);
    if (target.role === role) {
      return target;
    }
    await assertBoardRemains(transaction, community, target);
    await setMembershipRole(transaction, membershipId, role);
    await unassignDeadlines(transaction, member, target);
    const summary = isBoardMember({ role })
      ? `Promoted ${target.name} to the board`
      : `Took ${target.name} off the board`;
    await recordAuditEvent(transaction, member, 'members', summary, { type: 'members' });
    await notifyAccessChange(transaction, jobQueue, member, { ...ROLE_CHANGES[role], userId: target.userId });
    return { ...target, role };
  });
}

interface ResidentTypeChange {
  userId: string;
  ownership: Ownership;
  residentType: ResidentType;
}

async function applyResidentType(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { userId, ownership, residentType }: ResidentTypeChange,
): Promise<void> {
  const unitName = formatUnitName(ownership.unitLabel);
  if (residentType === 'owner') {
    await notifyAccessChange(transaction, jobQueue, actor, {
      kind: 'access_granted',
      userId,
      headline: `You're now listed as an owner of ${unitName}`,
      message: 'In the app you can now see its dues and letters.',
    });
    return;
  }
  await endAutopayOfUser(transaction, { userId, ownershipId: ownership.ownershipId });
  await notifyAccessChange(transaction, jobQueue, actor, {
    kind: 'access_revoked',
    userId,
    headline: `You're now listed as a tenant of ${unitName}`,
    message:
      'Its dues and letters now go only to its owners. If you own this home, get in touch with a board member.',
    autopayMessage: `Any autopay of yours for ${unitName} has ended.`,
  });
}

/** Updates the resident and, when one who is on the app becomes a tenant or an owner, their access. */
export function updateResident(
  { database, jobQueue }: Context,
  member: Member,
  residentId: string,
  input: EndpointRequest<typeof endpoints.updateResident>,
): Promise<Resident> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, communityId);
    const ownership = await getOwnershipOfResident(transaction, communityId, residentId);
    await lockOwnerships(transaction, [ownership.ownershipId]);
    const { resident, hasTypeChanged } = await updateResidentFields(transaction, member, residentId, input);
    const { membershipId, residentType } = resident;
    if (hasTypeChanged && membershipId !== null && ownership.closedOn === null) {
      const { userId } = await getActiveMember(transaction, communityId, membershipId);
      await applyResidentType(transaction, jobQueue, member, { userId, ownership, residentType });
    }
    return resident;
  });
}
