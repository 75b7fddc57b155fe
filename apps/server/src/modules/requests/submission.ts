import { randomUUID } from 'node:crypto';
import { canManageCommunity, type EndpointRequest, type endpoints, type RequestDetail } from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Transaction } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { ForbiddenError, ValidationError } from '../../errors';
import { getOwnership } from '../communities';
import { enqueueNotification } from '../notifications';
import { getRequestDetail } from './detail';

type NewRequest = EndpointRequest<typeof endpoints.createRequest>;

/** Returns null for a common area. */
async function resolveOwnershipId(
  transaction: Transaction,
  member: Member,
  unitId: NewRequest['unitId'],
): Promise<string | null> {
  if (unitId) {
    return (await getOwnership(transaction, member, { unitId })).ownershipId;
  }
  if (canManageCommunity(member)) {
    return null;
  }
  const [ownershipId] = member.ownershipIds;
  if (ownershipId === undefined) {
    throw new ForbiddenError();
  }
  if (member.ownershipIds.length > 1) {
    throw new ValidationError({ unitId: 'Choose which of your homes this is for.' });
  }
  return ownershipId;
}

/** Inserts the request and the first step of its timeline with one statement. */
async function insertRequest(
  transaction: Transaction,
  member: Member,
  { unitId, ...fields }: NewRequest & { id: string },
): Promise<void> {
  const { communityId, userId, now } = member;
  const ownershipId = await resolveOwnershipId(transaction, member, unitId);
  const submission = { communityId, status: 'submitted', createdBy: userId, createdAt: now } as const;
  await transaction
    .with('insertedRequest', (creator) =>
      creator
        .insertInto('requests')
        .values({ ...fields, ...submission, ownershipId, updatedAt: now })
        .returning('id'),
    )
    .insertInto('requestStatusChanges')
    .values({ ...submission, requestId: fields.id, event: 'submit' })
    .execute();
}

export function createRequest(
  { database, jobQueue }: Context,
  member: Member,
  input: NewRequest,
): Promise<RequestDetail> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'requests', input.id))) {
      await insertRequest(transaction, member, { ...input, id });
      await enqueueNotification(transaction, jobQueue, {
        communityId: member.communityId,
        kind: 'new_request',
        refId: id,
        audience: { type: 'board' },
        excludedUserId: member.userId,
        push: { title: 'New request', body: input.title },
      });
    }
    return getRequestDetail(transaction, member, id);
  });
}
