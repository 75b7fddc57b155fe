import {
  endpoints,
  normalizeText,
  OPEN_REQUEST_STATUSES,
  REQUEST_EVENT_LABELS,
  type EndpointRequest,
  type RequestDetail,
} from '@hoa/contract';
import { uniqBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockRequest, type RequestRecord } from './record';
import { getRequestDetail } from './detail';
import { notifyViewers, shouldNotifyBoard } from './notifications';

const RECENT_ASSIGNMENT_COUNT = 200;

export async function applyAssignment(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  request: RequestRecord,
  assignee: string | null,
): Promise<void> {
  const { communityId, userId, now } = member;
  const event = assignee === null ? 'unassign' : 'assign';
  await transaction
    .updateTable('requests')
    .set({ assignee, updatedAt: now })
    .where('id', '=', request.id)
    .execute();
  await transaction
    .insertInto('requestStatusChanges')
    .values({
      communityId,
      requestId: request.id,
      event,
      status: request.status,
      assignee: assignee ?? request.assignee,
      createdBy: userId,
      createdAt: now,
    })
    .execute();
  await notifyViewers(transaction, jobQueue, member, {
    request,
    kind: 'request',
    pushTitle: REQUEST_EVENT_LABELS[event],
    isBoardNotified: shouldNotifyBoard(member, request),
  });
}

export function assignRequest(
  { database, jobQueue }: Context,
  member: Member,
  requestId: string,
  { assignee, baseRevision }: EndpointRequest<typeof endpoints.assignRequest>,
): Promise<RequestDetail> {
  return database.transaction().execute(async (transaction) => {
    const request = await lockRequest(transaction, member, requestId);
    if (!OPEN_REQUEST_STATUSES.includes(request.status)) {
      throw new ConflictError('request_not_open', 'This request is no longer open.');
    }
    await assertNoEditConflict(transaction, 'requests', {
      id: requestId,
      baseRevision,
      changes: { assignee },
    });
    if (assignee !== request.assignee) {
      await applyAssignment(transaction, jobQueue, member, request, assignee);
    }
    return getRequestDetail(transaction, member, requestId);
  });
}

/** Returns the distinct contractor names of recent requests, newest request first. */
export async function listAssigneeNames(database: Database, communityId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('requests')
    .select('assignee')
    .where('communityId', '=', communityId)
    .where('assignee', 'is not', null)
    .$narrowType<{ assignee: NotNull }>()
    .orderBy('sequenceNumber', 'desc')
    .limit(RECENT_ASSIGNMENT_COUNT)
    .execute();
  const names = rows.map((row) => row.assignee);
  return uniqBy(names, normalizeText);
}
