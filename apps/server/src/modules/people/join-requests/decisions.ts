import { formatUnitName, type RosterChoice } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { NotFoundError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueNotification } from '../../platform/notifications';
import {
  linkMemberToOwnership,
  lockCommunity,
  lockOwnerships,
  markJoinDeclined,
  requireJoinApproval,
  upsertMembership,
} from '../communities';
import { lockJoinAttempt, type JoinAttempt } from './join-attempt';
import { buildApprovedNotification, buildDeclinedNotification } from './notifications';
import { assertJoinRequestUndecided } from './outcomes';
import { deleteJoinRequest, selectJoinRequestKeys } from './queries';
import { deleteRemoval } from './removals';

/** Deletes the request and returns what it asked for. Of two concurrent decisions, the second throws. */
async function consumeJoinRequest(
  transaction: Transaction,
  member: Member,
  joinRequestId: string,
  outcome: 'approved' | 'declined',
): Promise<JoinAttempt> {
  await lockCommunity(transaction, member.communityId);
  await assertJoinRequestUndecided(transaction, joinRequestId, { communityId: member.communityId });
  const key = await selectJoinRequestKeys(transaction)
    .where('joinRequests.communityId', '=', member.communityId)
    .where('joinRequests.id', '=', joinRequestId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const attempt = await lockJoinAttempt(transaction, key, member.now);
  await deleteJoinRequest(transaction, joinRequestId, { outcome, createdBy: member.userId });
  return attempt;
}

function describeAttempt({ user, unitLabel }: JoinAttempt): string {
  return `${user.name}'s request to join ${formatUnitName(unitLabel)}`;
}

export function approveJoinRequest(
  context: Context,
  member: Member,
  joinRequestId: string,
  choice: RosterChoice,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const attempt = await consumeJoinRequest(transaction, member, joinRequestId, 'approved');
    await lockOwnerships(transaction, [attempt.ownershipId]);
    const membershipId = await upsertMembership(transaction, attempt, 'active');
    const identity = { ...attempt, membershipId };
    const residentType = await linkMemberToOwnership(transaction, identity, attempt.ownershipId, choice);
    if (await deleteRemoval(transaction, attempt)) {
      // The board has approved one unit, not those from which it removed the user.
      await requireJoinApproval(transaction, { membershipId });
    }
    const summary = `Approved ${describeAttempt(attempt)}${residentType === 'tenant' ? ' as a tenant' : ''}`;
    await recordAuditEvent(transaction, member, 'members', summary, { type: 'unit', id: attempt.unitId });
    await enqueueNotification(
      transaction,
      context.jobQueue,
      buildApprovedNotification(attempt, residentType),
    );
  });
}

export async function declineJoinRequest(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  joinRequestId: string,
): Promise<void> {
  const attempt = await consumeJoinRequest(transaction, member, joinRequestId, 'declined');
  await markJoinDeclined(transaction, attempt);
  await recordAuditEvent(transaction, member, 'members', `Declined ${describeAttempt(attempt)}`, {
    type: 'unit',
    id: attempt.unitId,
  });
  await enqueueNotification(transaction, jobQueue, buildDeclinedNotification(attempt));
}

export async function declineJoinRequestsOfUnit(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  unitId: string,
): Promise<void> {
  for (const { id } of await selectJoinRequestKeys(transaction).where('unitId', '=', unitId).execute()) {
    await declineJoinRequest(transaction, jobQueue, member, id);
  }
}

export function cancelJoinRequest(database: Database, userId: string, joinRequestId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const key = await selectJoinRequestKeys(transaction)
      .where('userId', '=', userId)
      .where('joinRequests.id', '=', joinRequestId)
      .executeTakeFirst();
    if (key !== undefined) {
      await lockCommunity(transaction, key.communityId);
    }
    await assertJoinRequestUndecided(transaction, joinRequestId, { userId });
    if (key === undefined) {
      throw new NotFoundError();
    }
    await deleteJoinRequest(transaction, joinRequestId, { outcome: 'canceled', createdBy: userId });
  });
}
