import { randomUUID } from 'node:crypto';
import {
  canActAsOwner,
  canCreateRequest,
  canManageCommunity,
  type EndpointRequest,
  type endpoints,
  type RequestDetail,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ForbiddenError, NotFoundError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { listOpenOwnerships } from '../../people/communities';
import { enqueueNotification } from '../../platform/notifications';
import { getRequestDetail } from './detail';
import { notifyViewers } from './notifications';

type NewRequest = EndpointRequest<typeof endpoints.createRequest>;
type RequestFields = Omit<NewRequest, 'unitId'> & { id: string; ownershipId: string | null };

async function getOwnershipIdOfUnit(
  transaction: Transaction,
  member: Member,
  unitId: string,
): Promise<string> {
  const [ownership] = await listOpenOwnerships(transaction, member.communityId, [unitId]);
  if (ownership === undefined) {
    throw new NotFoundError();
  }
  if (!canCreateRequest(member, ownership.ownershipId)) {
    throw new ForbiddenError();
  }
  return ownership.ownershipId;
}

/** Returns the only ownership of a resident, or null (a common area) for the board. */
function getDefaultOwnershipId(member: Member): string | null {
  if (canManageCommunity(member)) {
    return null;
  }
  const [ownershipId, ...otherIds] = [...member.ownershipIds, ...member.rentedOwnershipIds];
  if (ownershipId === undefined) {
    throw new ForbiddenError();
  }
  if (otherIds.length > 0) {
    throw new ValidationError({ unitId: 'Choose which of your homes this is for.' });
  }
  return ownershipId;
}

/** Also inserts the first step of the request's timeline. */
export async function insertRequest(
  transaction: Transaction,
  member: Member,
  fields: RequestFields,
): Promise<void> {
  const { communityId, userId, now } = member;
  const submission = { communityId, status: 'submitted', createdBy: userId, createdAt: now } as const;
  await transaction
    .insertInto('requests')
    .values({ ...fields, ...submission, updatedAt: now })
    .execute();
  await transaction
    .insertInto('requestStatusChanges')
    .values({ ...submission, requestId: fields.id, event: 'submit' })
    .execute();
}

/** Notifies the board, and also the unit's owners unless one of them filed the request. */
async function notifyOfNewRequest(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { id, title, ownershipId }: RequestFields,
): Promise<void> {
  await enqueueNotification(transaction, jobQueue, {
    communityId: member.communityId,
    kind: 'new_request',
    refId: id,
    audience: { type: 'board' },
    excludedUserId: member.userId,
    push: { title: 'New request', body: title },
  });
  if (ownershipId !== null && !canActAsOwner(member, ownershipId)) {
    await notifyViewers(transaction, jobQueue, member, {
      request: { id, title, ownershipId, createdBy: member.userId },
      kind: 'request',
      pushTitle: 'New request for your unit',
      isBoardNotified: false,
    });
  }
}

export function createRequest(
  { database, jobQueue }: Context,
  member: Member,
  { unitId, ...input }: NewRequest,
): Promise<RequestDetail> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'requests', input.id))) {
      const ownershipId = unitId
        ? await getOwnershipIdOfUnit(transaction, member, unitId)
        : getDefaultOwnershipId(member);
      const fields = { ...input, id, ownershipId };
      await insertRequest(transaction, member, fields);
      await notifyOfNewRequest(transaction, jobQueue, member, fields);
    }
    return getRequestDetail(transaction, member, id);
  });
}
