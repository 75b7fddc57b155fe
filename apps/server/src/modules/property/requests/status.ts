import {
  canManageCommunity,
  getRequestClosingTime,
  isRequestReasonRequired,
  isRequestTransitionPermitted,
  MISSING_REQUEST_REASON_MESSAGES,
  REQUEST_EVENT_LABELS,
  REQUEST_REOPEN_DAYS,
  REQUEST_STATUS_LABELS,
  REQUEST_TRANSITIONS,
  type EndpointRequest,
  type endpoints,
  type RequestAction,
  type RequestCaller,
  type RequestDetail,
  type RequestEvent,
  type RequestStatus,
  type RequestStatusChange,
  type RequestTransition,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { ConflictError, ForbiddenError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockRequest, type RequestRecord } from './record';
import { getRequestDetail } from './detail';
import { notifyViewers, shouldNotifyBoard } from './notifications';

type StatusInput = EndpointRequest<typeof endpoints.changeRequestStatus>;

interface StatusChange {
  /** The caller holds its lock. */
  request: RequestRecord;
  event: RequestEvent;
  status: RequestStatus;
  reason: string;
  isBoardNotified: boolean;
}

/** Each completes "Grace Kim already". */
const EVENT_PREDICATES: Record<RequestEvent, string> = {
  submit: 'submitted this request',
  start: 'started work on this request',
  resolve: 'marked this request as resolved',
  undo_resolve: 'put this request back in progress',
  reopen: 'reopened this request',
  confirm: 'closed this request as fixed',
  withdraw: 'withdrew this request',
  close_duplicate: 'closed this request as a duplicate',
  decline: 'declined this request',
  undo_close: 'reopened this request',
  expire: `closed this request, ${REQUEST_REOPEN_DAYS} days after it was resolved`,
  assign: 'assigned a contractor',
  unassign: 'removed the contractor',
};

export async function applyStatusChange(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { request, event, status, reason, isBoardNotified }: StatusChange,
): Promise<void> {
  const { communityId, userId, now } = actor;
  const closesAt = status === 'resolved' ? getRequestClosingTime(now) : null;
  await transaction
    .updateTable('requests')
    .set({ status, closesAt, isDeclined: event === 'decline', updatedAt: now })
    .where('id', '=', request.id)
    .execute();
  await transaction
    .insertInto('requestStatusChanges')
    .values({ communityId, requestId: request.id, event, status, reason, createdBy: userId, createdAt: now })
    .execute();
  await notifyViewers(transaction, jobQueue, actor, {
    request,
    kind: 'request',
    pushTitle: `Request ${REQUEST_EVENT_LABELS[event].toLowerCase()}`,
    isBoardNotified,
  });
}

/** Returns the step that set the current status. */
function findLatestStatusChange({ timeline }: RequestDetail): RequestStatusChange | undefined {
  return timeline.findLast((step, index) => step.status !== timeline[index - 1]?.status);
}

/** True when the caller's own `input` set the current status: they are retrying after a lost response. */
function isRepeatedChange(request: RequestDetail, { status, action }: StatusInput): boolean {
  const change = findLatestStatusChange(request);
  return change?.status === status && change.isMine && (action === undefined || action === change.event);
}

/** Says why `caller` may apply none of `transitions`. */
function createTransitionError(
  request: RequestDetail,
  caller: RequestCaller,
  transitions: RequestTransition[],
  targetStatus: RequestStatus,
): Error {
  const change = findLatestStatusChange(request);
  const wasPermitted = request.timeline.some(({ status }) =>
    transitions.some((transition) => isRequestTransitionPermitted(transition, status, caller)),
  );
  if (wasPermitted && change !== undefined) {
    const subject = change.isMine ? 'You' : (change.authorName ?? 'The app');
    return new ConflictError(
      'invalid_status_change',
      `${subject} already ${EVENT_PREDICATES[change.event]}.`,
    );
  }
  if (transitions.some(({ from }) => from.includes(request.status))) {
    return new ForbiddenError();
  }
  return new ConflictError(
    'invalid_status_change',
    `This request is marked “${REQUEST_STATUS_LABELS[request.status]}”, so it can't be changed to “${REQUEST_STATUS_LABELS[targetStatus]}”.`,
  );
}

function getPermittedAction(member: Member, request: RequestDetail, input: StatusInput): RequestAction {
  const { status, isMine, isRequester, closesAt } = request;
  const caller = { isBoard: canManageCommunity(member), isCreator: isMine, isRequester };
  const transitions = REQUEST_TRANSITIONS.filter(
    ({ to, action }) => to === input.status && (input.action === undefined || action === input.action),
  );
  const action = transitions.find((transition) =>
    isRequestTransitionPermitted(transition, status, caller),
  )?.action;
  if (action === undefined) {
    throw createTransitionError(request, caller, transitions, input.status);
  }
  if (isRequestReasonRequired(action) && input.reason === '') {
    throw new ValidationError({ reason: MISSING_REQUEST_REASON_MESSAGES[action] });
  }
  // The closing job may not have run yet.
  if (action === 'reopen' && closesAt !== null && closesAt < member.now) {
    throw new ConflictError(
      'reopen_period_over',
      `This was resolved more than ${REQUEST_REOPEN_DAYS} days ago. Send a new request instead.`,
    );
  }
  return action;
}

export function changeRequestStatus(
  { database, jobQueue }: Context,
  member: Member,
  requestId: string,
  input: StatusInput,
): Promise<RequestDetail> {
  return database.transaction().execute(async (transaction) => {
    const request = await lockRequest(transaction, member, requestId);
    const detail = await getRequestDetail(transaction, member, requestId);
    if (isRepeatedChange(detail, input)) {
      return detail;
    }
    await applyStatusChange(transaction, jobQueue, member, {
      request,
      event: getPermittedAction(member, detail, input),
      status: input.status,
      reason: input.reason,
      isBoardNotified: shouldNotifyBoard(member, request),
    });
    return getRequestDetail(transaction, member, requestId);
  });
}
