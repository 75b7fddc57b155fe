import {
  DUPLICATE_REASON_MESSAGE,
  findRequestTransition,
  getRequestClosingTime,
  isBoardMember,
  REQUEST_EVENT_LABELS,
  REQUEST_REOPEN_DAYS,
  REQUEST_STATUS_LABELS,
  type EndpointRequest,
  type endpoints,
  type RequestDetail,
  type RequestEvent,
  type RequestStatus,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../context';
import type { Transaction } from '../../db/connection';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors';
import type { JobQueue } from '../../jobs/job-queue';
import { enqueueNotification, type Audience } from '../notifications';
import { lockRequest, type RequestRecord } from './access';
import { getAudience } from './audience';
import { getRequestDetail } from './detail';

type StatusInput = EndpointRequest<typeof endpoints.changeRequestStatus>;

interface StatusChange extends StatusInput {
  /** The caller holds its lock. */
  request: RequestRecord;
  event: RequestEvent;
  audience: Audience;
}

export async function applyStatusChange(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId, userId, now }: Actor,
  { request, event, status, reason, audience }: StatusChange,
): Promise<void> {
  await transaction
    .updateTable('requests')
    .set({ status, closesAt: status === 'resolved' ? getRequestClosingTime(now) : null, updatedAt: now })
    .where('id', '=', request.id)
    .execute();
  await transaction
    .insertInto('requestStatusChanges')
    .values({ communityId, requestId: request.id, event, status, reason, createdBy: userId, createdAt: now })
    .execute();
  await enqueueNotification(transaction, jobQueue, {
    communityId,
    kind: 'request',
    refId: request.id,
    audience,
    excludedUserId: userId,
    push: { title: `Request ${REQUEST_EVENT_LABELS[event].toLowerCase()}`, body: request.title },
  });
}

function createTransitionError(from: RequestStatus, to: RequestStatus): Error {
  if (findRequestTransition(from, to, { isBoard: true, isCreator: true }) !== undefined) {
    return new ForbiddenError();
  }
  return new ConflictError(
    'invalid_status_change',
    `This request is marked “${REQUEST_STATUS_LABELS[from]}”, so it can't be changed to “${REQUEST_STATUS_LABELS[to]}”.`,
  );
}

function getPermittedEvent(
  member: Member,
  request: RequestRecord,
  { status, reason }: StatusInput,
): RequestEvent {
  const caller = { isBoard: isBoardMember(member), isCreator: request.createdBy === member.userId };
  const event = findRequestTransition(request.status, status, caller)?.event;
  if (event === undefined) {
    throw createTransitionError(request.status, status);
  }
  if (event === 'close_duplicate' && reason === '') {
    throw new ValidationError({ reason: DUPLICATE_REASON_MESSAGE });
  }
  // The closing job may not have run yet.
  if (event === 'reopen' && request.closesAt !== null && request.closesAt < member.now) {
    throw new ConflictError(
      'reopen_period_over',
      `This was resolved more than ${REQUEST_REOPEN_DAYS} days ago. Send a new request instead.`,
    );
  }
  return event;
}

/** True when `member` made the latest change, and it set `status`: they are retrying after a lost response. */
async function isRepeatedChange(
  transaction: Transaction,
  member: Member,
  request: RequestRecord,
  status: RequestStatus,
): Promise<boolean> {
  if (request.status !== status) {
    return false;
  }
  const { timeline } = await getRequestDetail(transaction, member, request.id);
  return timeline.at(-1)?.isMine === true;
}

export function changeRequestStatus(
  { database, jobQueue }: Context,
  member: Member,
  requestId: string,
  input: StatusInput,
): Promise<RequestDetail> {
  return database.transaction().execute(async (transaction) => {
    const request = await lockRequest(transaction, member, requestId);
    if (!(await isRepeatedChange(transaction, member, request, input.status))) {
      const event = getPermittedEvent(member, request, input);
      const audience = getAudience(member, request);
      await applyStatusChange(transaction, jobQueue, member, { ...input, request, event, audience });
    }
    return getRequestDetail(transaction, member, requestId);
  });
}
