import {
  endpoints,
  normalizeText,
  OPEN_REQUEST_STATUSES,
  type EndpointRequest,
  type RequestDetail,
} from '@hoa/contract';
import { uniqBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { assertNoEditConflict } from '../../db/edit-conflicts';
import { ConflictError } from '../../errors';
import { lockRequest } from './access';
import { getRequestDetail } from './detail';

const RECENT_ASSIGNMENT_COUNT = 200;

export function assignRequest(
  database: Database,
  member: Member,
  requestId: string,
  { assignee, baseRevision }: EndpointRequest<typeof endpoints.assignRequest>,
): Promise<RequestDetail> {
  return database.transaction().execute(async (transaction) => {
    const { status } = await lockRequest(transaction, member, requestId);
    if (!OPEN_REQUEST_STATUSES.includes(status)) {
      throw new ConflictError('request_not_open', 'This request is no longer open.');
    }
    await assertNoEditConflict(transaction, 'requests', {
      id: requestId,
      baseRevision,
      changes: { assignee },
    });
    await transaction
      .updateTable('requests')
      .set({ assignee, updatedAt: member.now })
      .where('id', '=', requestId)
      .execute();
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
