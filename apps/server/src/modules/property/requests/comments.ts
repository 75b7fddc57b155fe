import { isBoardMember, type EndpointRequest, type endpoints, type ThreadComment } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { createComment } from '../../platform/comments';
import { lockRequest } from './record';
import { notifyViewers, shouldNotifyBoard } from './notifications';

/** A closed request still takes comments, because one may have been queued before it closed. */
export function createRequestComment(
  { database, jobQueue }: Context,
  member: Member,
  requestId: string,
  input: EndpointRequest<typeof endpoints.createRequestComment>,
): Promise<ThreadComment> {
  return createComment(database, member, {
    ...input,
    parent: { column: 'requestId', id: requestId },
    lockParent: (transaction: Transaction) => lockRequest(transaction, member, requestId),
    isFromBoard: () => isBoardMember(member),
    async onAdd(transaction, request) {
      await transaction
        .updateTable('requests')
        .set({ updatedAt: member.now })
        .where('id', '=', requestId)
        .execute();
      await notifyViewers(transaction, jobQueue, member, {
        request,
        kind: 'comment',
        pushTitle: 'New comment',
        isBoardNotified: shouldNotifyBoard(member, request),
      });
    },
  });
}
