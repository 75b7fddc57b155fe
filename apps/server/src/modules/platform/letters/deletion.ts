import { LETTER_KINDS, LETTER_POLICIES } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { deleteAttachments, selectAttachmentIds } from '../attachments';
import { releaseFiles } from '../files';
import { deleteLetterMailings } from './mailings';

const ROUTINE_KINDS = LETTER_KINDS.filter((kind) => !LETTER_POLICIES[kind].isFormal);

/** For an ownership that was recorded by mistake. A formal letter stays, and so does one that has a response. */
export async function deleteRoutineLetters(
  transaction: Transaction,
  actor: Actor,
  ownershipId: string,
): Promise<void> {
  const letters = await transaction
    .selectFrom('letters')
    .select(['id', 'fileId', selectAttachmentIds('letterId', 'letters.id').as('attachmentIds')])
    .where('ownershipId', '=', ownershipId)
    .where(isAnyOf('kind', ROUTINE_KINDS))
    .where(sql<SqlBool>`not exists (select from letter_responses where letter_id = letters.id)`)
    .orderBy('id')
    .forUpdate()
    .execute();
  const letterIds = letters.map(({ id }) => id);
  const attachmentIds = letters.flatMap((letter) => letter.attachmentIds);
  const fileIds = letters.flatMap(({ fileId }) => fileId ?? []);

  await deleteLetterMailings(transaction, letterIds);
  await deleteAttachments(transaction, actor, attachmentIds);
  for (const table of ['letterEvents', 'letterPhotos', 'letterReads'] as const) {
    await transaction.deleteFrom(table).where(isAnyOf('letterId', letterIds)).execute();
  }
  await transaction.deleteFrom('letters').where(isAnyOf('id', letterIds)).execute();
  await releaseFiles(transaction, actor, fileIds);
}
