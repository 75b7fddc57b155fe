// What the sale of a unit, and its undo, do to requests.

import { randomUUID } from 'node:crypto';
import { OPEN_REQUEST_STATUSES } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockRequest, type RequestRecord } from './record';
import { applyAssignment } from './assignees';
import { isOpenRequest } from './open-requests';
import { applyStatusChange } from './status';
import { insertRequest } from './submission';

export interface UnfinishedRequest extends RequestRecord {
  /** The creator's row on the roster of the request's ownership, if they have one. */
  creatorResidentId: string | null;
}

export interface RequestCopy {
  originalId: string;
  copyId: string;
}

interface Buyer {
  ownershipId: string;
  /** The residents who stay as the buyer's tenants. */
  tenantIds: string[];
}

interface UndoneSale {
  sellerOwnershipId: string;
  buyerOwnershipId: string;
  copies: RequestCopy[];
}

export function lockUnfinishedRequests(
  transaction: Transaction,
  ownershipId: string,
): Promise<UnfinishedRequest[]> {
  const creatorResidentId = sql<string | null>`(
    select residents.id from residents join memberships on memberships.id = residents.membership_id
    where residents.ownership_id = requests.ownership_id and memberships.user_id = requests.created_by
  )`;
  return transaction
    .selectFrom('requests')
    .selectAll()
    .select(creatorResidentId.as('creatorResidentId'))
    .where('ownershipId', '=', ownershipId)
    .where(isOpenRequest)
    .orderBy('sequenceNumber')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Closes `request` and opens it anew for the buyer, without its comments and photos.
 * Only a tenant who stays keeps the authorship, and with it their own description.
 */
export async function copyRequestToBuyer(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { request, buyer }: { request: UnfinishedRequest; buyer: Buyer },
): Promise<RequestCopy> {
  const { title, category, location, status, assignee } = request;
  const tenantUserId = buyer.tenantIds.some((id) => id === request.creatorResidentId)
    ? request.createdBy
    : null;
  const author = { ...member, userId: tenantUserId ?? member.userId };
  const description = tenantUserId === null ? 'Reported before this home was sold.' : request.description;
  const fields = { id: randomUUID(), ownershipId: buyer.ownershipId, title, category, location, description };
  await insertRequest(transaction, author, fields);

  const copy = await lockRequest(transaction, member, fields.id);
  if (assignee !== null) {
    await applyAssignment(transaction, jobQueue, member, copy, assignee);
  }
  if (status === 'in_progress') {
    const change = { event: 'start', status, reason: '', isBoardNotified: false } as const;
    await applyStatusChange(transaction, jobQueue, member, { ...change, request: copy });
  }
  await applyStatusChange(transaction, jobQueue, member, {
    request,
    event: 'close_duplicate',
    status: 'closed',
    reason: 'Opened anew for the buyer.',
    isBoardNotified: false,
  });
  return { originalId: request.id, copyId: copy.id };
}

/** The original stays closed when the work on its copy is over. */
async function reopenOriginal(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { originalId, copyId }: RequestCopy,
): Promise<void> {
  const copy = await lockRequest(transaction, member, copyId);
  const original = await lockRequest(transaction, member, originalId);
  const change = { reason: 'The sale was undone.', isBoardNotified: false };
  if (!OPEN_REQUEST_STATUSES.includes(copy.status)) {
    return;
  }
  await applyStatusChange(transaction, jobQueue, member, {
    ...change,
    request: copy,
    event: 'close_duplicate',
    status: 'closed',
  });
  if (original.status === 'closed') {
    await applyStatusChange(transaction, jobQueue, member, {
      ...change,
      request: original,
      event: 'undo_close',
      status: copy.status,
    });
  }
}

/** Gives the seller every request of the buyer's ownership. Returns the titles of those added after the sale. */
export async function returnRequestsToSeller(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { sellerOwnershipId, buyerOwnershipId, copies }: UndoneSale,
): Promise<string[]> {
  const requests = await transaction
    .updateTable('requests')
    .set({ ownershipId: sellerOwnershipId })
    .where('ownershipId', '=', buyerOwnershipId)
    .returning(['id', 'title'])
    .execute();
  for (const copy of copies) {
    await reopenOriginal(transaction, jobQueue, member, copy);
  }
  return requests.filter(({ id }) => !copies.some(({ copyId }) => copyId === id)).map(({ title }) => title);
}
