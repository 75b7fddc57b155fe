import { canActAsOwner, isBoardMember } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { enqueueNotification } from '../../platform/notifications';
import type { RequestRecord } from './record';

type RequestHeader = Pick<RequestRecord, 'id' | 'title' | 'ownershipId' | 'createdBy'>;

interface RequestUpdate {
  request: RequestHeader;
  kind: 'request' | 'comment';
  pushTitle: string;
  isBoardNotified: boolean;
}

/** False when `author` acts for the board toward a unit, so that the board gets no push for its own replies. */
export function shouldNotifyBoard(author: Member, { ownershipId, createdBy }: RequestHeader): boolean {
  if (ownershipId === null || !isBoardMember(author)) {
    return true;
  }
  return createdBy === author.userId && canActAsOwner(author, ownershipId);
}

/** The second query mirrors `isVisibleToResident`. */
async function listViewerIds(
  transaction: Transaction,
  communityId: string,
  { request, isBoardNotified }: RequestUpdate,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from memberships where community_id = ${communityId} and role = 'board' and ${isBoardNotified}
    union
    select memberships.user_id from residents
    join ownerships on ownerships.id = residents.ownership_id and ownerships.closed_on is null
    join memberships on memberships.id = residents.membership_id
    where residents.ownership_id = ${request.ownershipId}
      and (residents.resident_type = 'owner' or memberships.user_id = ${request.createdBy})
  `.execute(transaction);
  return rows.map((row) => row.userId);
}

/** Pushes `update` to the residents who see the request and, with `isBoardNotified`, to the board. */
export async function notifyViewers(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId, userId }: Actor,
  update: RequestUpdate,
): Promise<void> {
  await enqueueNotification(transaction, jobQueue, {
    communityId,
    kind: update.kind,
    refId: update.request.id,
    audience: { type: 'users', userIds: await listViewerIds(transaction, communityId, update) },
    excludedUserId: userId,
    push: { title: update.pushTitle, body: update.request.title },
  });
}
