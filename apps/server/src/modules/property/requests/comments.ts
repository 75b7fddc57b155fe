import { randomUUID } from 'node:crypto';
import { isBoardMember, type EndpointRequest, type endpoints, type RequestComment } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { createIdConflictError, isRepeatedCreate } from '../../../db/idempotency';
import { lockRequest } from './access';
import { selectComments } from './detail';
import { notifyViewers, shouldNotifyBoard } from './notifications';

/** A closed request still takes comments, because one may have been queued before it closed. */
export function createComment(
  { database, jobQueue }: Context,
  member: Member,
  requestId: string,
  input: EndpointRequest<typeof endpoints.createRequestComment>,
): Promise<RequestComment> {
  const { communityId, userId, now } = member;
  const { id = randomUUID(), text } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'requestComments', input.id))) {
      const request = await lockRequest(transaction, member, requestId);
      const isFromBoard = isBoardMember(member);
      await transaction
        .insertInto('requestComments')
        .values({ id, communityId, requestId, text, isFromBoard, createdBy: userId, createdAt: now })
        .execute();
      await transaction.updateTable('requests').set({ updatedAt: now }).where('id', '=', requestId).execute();
      await notifyViewers(transaction, jobQueue, member, {
        request,
        kind: 'comment',
        pushTitle: 'New comment',
        isBoardNotified: shouldNotifyBoard(member, request),
      });
    }
    return selectComments(transaction, member)
      .where('id', '=', id)
      .where('requestId', '=', requestId)
      .executeTakeFirstOrThrow(() => createIdConflictError());
  });
}
