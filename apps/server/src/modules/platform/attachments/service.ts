import { randomUUID } from 'node:crypto';
import type { Actor, Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { createIdConflictError, isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import type { UploadedFile } from '../../../http/file-transfer';
import { readPhotoUpload, releaseFiles, storeFile, type FileDirectory } from '../files';
import { listAttachments, type AttachmentParent } from './queries';

interface AttachmentUpload<Parent> {
  /** Client-generated. A repeat adds nothing. */
  id: string | undefined;
  file: UploadedFile;
  directory: FileDirectory;
  parent: AttachmentParent;
  maxCount: number;
  limitMessage: string;
  /** Checks access, and serializes the parent's uploads. */
  lockParent: (transaction: Transaction) => Promise<Parent>;
  /** Runs unless the upload is a repeat. It can throw to refuse it. */
  onAdd?: (transaction: Transaction, parent: Parent) => Promise<void>;
}

/** Adds a photo to a saved record, and returns the attachment's id. */
export async function uploadAttachment<Parent>(
  { database, fileStore }: Context,
  member: Member,
  upload: AttachmentUpload<Parent>,
): Promise<string> {
  const { communityId, userId: createdBy } = member;
  const { id = randomUUID(), parent } = upload;
  const photo = await readPhotoUpload(upload.file);
  await database.transaction().execute(async (transaction) => {
    const isRepeat = await isRepeatedCreate(transaction, member, 'attachments', upload.id);
    const parentRecord = await upload.lockParent(transaction);
    const attachments = await listAttachments(transaction, parent);
    if (attachments.some((attachment) => attachment.id === id)) {
      return;
    }
    if (isRepeat) {
      throw createIdConflictError();
    }
    await upload.onAdd?.(transaction, parentRecord);
    if (attachments.length >= upload.maxCount) {
      throw new ConflictError('too_many_photos', upload.limitMessage);
    }
    const file = await storeFile(transaction, fileStore, member, upload.directory, photo);
    await transaction
      .insertInto('attachments')
      .values({ id, communityId, fileId: file.id, [parent.column]: parent.id, createdBy })
      .execute();
  });
  return id;
}

/** A letter that shows one of the files keeps it. */
export async function deleteAttachments(
  transaction: Transaction,
  actor: Pick<Actor, 'now'>,
  attachmentIds: string[],
): Promise<void> {
  const rows = await transaction
    .deleteFrom('attachments')
    .where(isAnyOf('id', attachmentIds))
    .returning('fileId')
    .execute();
  const fileIds = rows.map((row) => row.fileId);
  await releaseFiles(transaction, actor, fileIds);
}
