import { randomUUID } from 'node:crypto';
import type { ThreadComment } from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectIsCreatedBy, selectJsonInstant } from '../../../db/expressions';
import { createIdConflictError, isRepeatedCreate } from '../../../db/idempotency';
import type { DB } from '../../../db/schema';
import { selectAuthorName } from '../../people/auth';

type ParentColumn = Exclude<Extract<keyof DB['comments'], `${string}Id`>, 'communityId'>;

/** The record that a comment belongs to. Whoever passes one checks the member's access to it. */
interface CommentParent {
  column: ParentColumn;
  id: string;
}

type NewComment = Pick<ThreadComment, 'id' | 'text' | 'isFromBoard'>;

/** Oldest first. It can be nested in JSON. */
export function selectComments(
  database: Database,
  member: Member,
  parent: CommentParent,
): SelectQueryBuilder<DB, 'comments', ThreadComment> {
  return database
    .selectFrom('comments')
    .select(['id', 'text', 'isFromBoard', selectJsonInstant('createdAt').as('createdAt')])
    .select([
      selectIsCreatedBy(member.userId).as('isMine'),
      selectAuthorName('comments.createdBy').as('authorName'),
    ])
    .where(parent.column, '=', parent.id)
    .orderBy('sequenceNumber');
}

export async function insertComment(
  transaction: Transaction,
  { communityId, userId: createdBy, now: createdAt }: Member,
  parent: CommentParent,
  comment: NewComment,
): Promise<void> {
  await transaction
    .insertInto('comments')
    .values({ ...comment, communityId, [parent.column]: parent.id, createdBy, createdAt })
    .execute();
}

interface CommentCreation<Parent> {
  /** Client-generated. A repeat adds nothing. */
  id?: string;
  text: string;
  parent: CommentParent;
  /** Checks access. It can throw to refuse the comment. */
  lockParent: (transaction: Transaction) => Promise<Parent>;
  isFromBoard: (parent: Parent) => boolean;
  onAdd: (transaction: Transaction, parent: Parent, comment: NewComment) => Promise<void>;
}

export function createComment<Parent>(
  database: Database,
  member: Member,
  creation: CommentCreation<Parent>,
): Promise<ThreadComment> {
  const { id = randomUUID(), text, parent } = creation;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'comments', creation.id))) {
      const parentRecord = await creation.lockParent(transaction);
      const comment = { id, text, isFromBoard: creation.isFromBoard(parentRecord) };
      await insertComment(transaction, member, parent, comment);
      await creation.onAdd(transaction, parentRecord, comment);
    }
    return selectComments(transaction, member, parent)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => createIdConflictError());
  });
}
