import { formatUnitName, type EndpointResponse, type endpoints } from '@hoa/contract';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueNotification } from '../../platform/notifications';
import { linkMemberToOwnership, upsertMembership } from '../communities';
import { canJoinByVerifying, listEligibleOwnershipIds } from './eligibility';
import { getInvitingCommunity, type InviteAttempt } from './invite-codes';
import { lockJoinAttempt, type JoinAttempt } from './join-attempt';
import { buildJoinedNotification, buildRequestedNotification } from './notifications';
import { deleteFulfilledJoinRequests, selectJoinRequestKeys } from './queries';

async function hasJoined(transaction: Transaction, { userId, ownershipId }: JoinAttempt): Promise<boolean> {
  const resident = await transaction
    .selectFrom('residents')
    .innerJoin('memberships', 'memberships.id', 'residents.membershipId')
    .select('residents.id')
    .where('ownershipId', '=', ownershipId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return resident !== undefined;
}

/** Returns false, and changes nothing, when `attempt` needs the board's approval. */
async function joinIfEligible(
  transaction: Transaction,
  jobQueue: JobQueue,
  attempt: JoinAttempt,
): Promise<boolean> {
  if (await hasJoined(transaction, attempt)) {
    return true;
  }
  const ownershipIds = await listEligibleOwnershipIds(transaction, attempt);
  if (ownershipIds.length === 0) {
    return false;
  }
  const membershipId = await upsertMembership(transaction, attempt, 'active');
  for (const ownershipId of ownershipIds) {
    await linkMemberToOwnership(transaction, { ...attempt, membershipId }, ownershipId);
  }
  await deleteFulfilledJoinRequests(transaction, membershipId);
  await recordAuditEvent(transaction, attempt, 'members', `Joined ${formatUnitName(attempt.unitLabel)}`, {
    type: 'unit',
    id: attempt.unitId,
  });
  await enqueueNotification(transaction, jobQueue, buildJoinedNotification(attempt));
  return true;
}

async function requestApproval(
  transaction: Transaction,
  jobQueue: JobQueue,
  attempt: JoinAttempt,
): Promise<void> {
  const { communityId, unitId, now } = attempt;
  const membershipId = await upsertMembership(transaction, attempt, 'pending');
  const newRequest = await transaction
    .insertInto('joinRequests')
    .values({ communityId, membershipId, unitId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  // Most invited owners verify within a minute. The daily report lists the request of one who does not.
  if (newRequest !== undefined && !(await canJoinByVerifying(transaction, attempt))) {
    await enqueueNotification(transaction, jobQueue, buildRequestedNotification(attempt));
  }
}

export async function joinCommunity(
  context: Context,
  inviteAttempt: InviteAttempt,
  unitId: string,
): Promise<EndpointResponse<typeof endpoints.joinCommunity>> {
  const { database, jobQueue, clock } = context;
  const { id: communityId } = await getInvitingCommunity(context, inviteAttempt);
  const key = { communityId, userId: inviteAttempt.userId, unitId };
  return database.transaction().execute(async (transaction) => {
    const attempt = await lockJoinAttempt(transaction, key, clock.getNow());
    if (await joinIfEligible(transaction, jobQueue, attempt)) {
      return { communityId, status: 'active' };
    }
    await requestApproval(transaction, jobQueue, attempt);
    return { communityId, status: 'pending' };
  });
}

/** Call after verifying the user's address, which can make their waiting requests eligible. */
export async function completeEligibleJoinRequests(
  { database, jobQueue, clock }: Context,
  userId: string,
): Promise<void> {
  const keys = await selectJoinRequestKeys(database).where('userId', '=', userId).execute();
  for (const key of keys) {
    await database.transaction().execute(async (transaction) => {
      const attempt = await lockJoinAttempt(transaction, key, clock.getNow());
      const waitingRequest = await selectJoinRequestKeys(transaction)
        .where('joinRequests.id', '=', key.id)
        .executeTakeFirst();
      if (waitingRequest !== undefined) {
        await joinIfEligible(transaction, jobQueue, attempt);
      }
    });
  }
}
